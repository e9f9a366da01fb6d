import { plural } from '@treejobs/domain/text/plural';
import { DAY_MS, HOUR_MS } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { invalidInput, Refusal } from '../../platform/http/refusal';

/** The other person has to be able to see who this is. */
export async function requireName(db: Db, userId: string): Promise<void> {
  const user = await db.selectFrom('users').select('displayName').where('id', '=', userId).executeTakeFirst();
  if (!user?.displayName) {
    throw invalidInput({
      field: 'displayName',
      message: 'Add your name to your profile before you connect.',
    });
  }
}

/** `madeAt` holds the instants of the last day's rows. Room is made when the earliest is a day old. */
export function refusePastDailyLimit(madeAt: number[], limit: number, things: string, now: number): void {
  if (madeAt.length < limit) return;
  const waitMs = Math.min(...madeAt) + DAY_MS - now;
  const wait = plural(Math.ceil(waitMs / HOUR_MS), 'hour');
  throw new Refusal('too_many_attempts', `That's ${limit} ${things} in a day. Try again in ${wait}.`, {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}
