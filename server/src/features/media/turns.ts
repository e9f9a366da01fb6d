import pLimit from 'p-limit';
import { Refusal } from '../../platform/http/refusal';

/** Two leave threads in Node's pool of four for files and password hashes. */
const AT_ONCE = 2;
const MAX_WAITING = 30;
const MAX_PER_PERSON = 8;

/** Bounds the memory and processor time that uploads take, and stops one person from filling the queue. */
export function createTurns(things = 'uploads') {
  const limit = pLimit(AT_ONCE);
  const inHand: string[] = [];

  return async <Result>(userId: string, work: () => Promise<Result>): Promise<Result> => {
    const retry = { retryAfterSeconds: 5 };
    if (inHand.filter((id) => id === userId).length >= MAX_PER_PERSON) {
      throw new Refusal(
        'too_many_attempts',
        `Wait for your other ${things} to finish, then try again.`,
        retry,
      );
    }
    if (inHand.length >= AT_ONCE + MAX_WAITING) {
      throw new Refusal('busy', `We have a lot of ${things} in hand just now. Try again in a moment.`, retry);
    }
    inHand.push(userId);
    try {
      return await limit(work);
    } finally {
      inHand.splice(inHand.indexOf(userId), 1);
    }
  };
}
