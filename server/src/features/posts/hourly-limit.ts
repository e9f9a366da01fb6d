import { LIKES_PER_HOUR, POSTS_PER_HOUR } from '@treejobs/domain/posts/rules';
import { plural } from '@treejobs/domain/text/plural';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';

const LIMITS = {
  posts: { by: 'authorId', most: POSTS_PER_HOUR },
  likes: { by: 'userId', most: LIKES_PER_HOUR },
} as const;

/** Call it after adding a row, in the same transaction: a refusal takes the row back out. */
export async function requireWithinHourlyLimit(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  table: keyof typeof LIMITS,
  userId: string,
): Promise<void> {
  const { by, most } = LIMITS[table];
  const hourAgo = clock.now() - HOUR_MS;
  const oneTooMany = await db
    .selectFrom(table)
    .select('createdAt')
    .where(by, '=', userId)
    .where('createdAt', '>', hourAgo)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(most)
    .executeTakeFirst();
  if (!oneTooMany) return;

  const waitMs = oneTooMany.createdAt - hourAgo;
  const wait = plural(Math.ceil(waitMs / MINUTE_MS), 'minute');
  throw new Refusal('too_many_attempts', `The limit is ${most} ${table} an hour. Try again in ${wait}.`, {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}
