import { setImmediate } from 'node:timers/promises';

/**
 * Works through people in order of id, until `next` finds no more. SQLite answers without returning to the
 * event loop, so requests get their turn only because this stops between batches.
 */
export async function inBatches(
  next: (afterUserId: string) => Promise<{ userId: string }[]>,
  work: (userIds: string[]) => Promise<void>,
): Promise<void> {
  let after = '';
  for (;;) {
    await setImmediate();
    const userIds = (await next(after)).map(({ userId }) => userId);
    const last = userIds.at(-1);
    if (last === undefined) return;
    await work(userIds);
    after = last;
  }
}
