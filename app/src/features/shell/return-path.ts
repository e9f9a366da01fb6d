const HOME = '/jobs';
let path = HOME;

/** Where a link was leading when it met someone who was signed out. */
export const returnPath = {
  get: () => path,
  remember(asked: string) {
    path = asked;
  },
  forget() {
    path = HOME;
  },
};
