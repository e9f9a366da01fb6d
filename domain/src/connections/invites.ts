export const INVITE_DAYS = 7;
/** Large, because the app sorts and searches the whole list itself, so that both work with no signal. */
export const CONTACTS_A_PAGE = 500;

export const NOT_OUR_LINK =
  "That isn't a Tree Jobs invitation link. Paste the whole link that you were sent.";

export const INVITE_PROBLEMS = {
  unknown: "We don't know that invitation. Check that you have the whole link, or ask for a new one.",
  used: 'That invitation has already been used. Each works once, so ask for a new one.',
  expired: `That invitation has expired. They last ${INVITE_DAYS} days, so ask for a new one.`,
  own: "That's your own invitation. Send it to the person that you want to connect with.",
};

export const invitePath = (code: string) => `/connect/${code}`;

/** The code in an invitation link, which may come with the words that it was shared with. */
export function codeInLink(text: string): string | undefined {
  return /\/connect\/([0-9a-f]{32})\b/i.exec(text)?.[1]?.toLowerCase();
}
