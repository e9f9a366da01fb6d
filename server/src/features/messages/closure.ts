import { isStandIn } from '@treejobs/domain/privacy/stand-in';
import { type SqlBool, sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import { hasBlocked } from '../moderation/block-list';
import { holds, isNotBlockedWithBusiness, isReachableBy } from '../moderation/blocks';
import { isStanding } from '../moderation/standing';
import { isOnBusinessSide, type Sides } from './membership';

function isOpenTo(userId: string, thread: Sides, otherId: string) {
  const { businessId } = thread;
  if (!businessId) return isReachableBy({ userId }, otherId);
  const isWelcome = isOnBusinessSide(thread, userId)
    ? isReachableBy({ userId, businessId }, otherId)
    : isNotBlockedWithBusiness(businessId, userId);
  return sql<SqlBool>`${isStanding('business', businessId)} and ${isWelcome}`;
}

/** Why no plan would let this person write. Being blocked reads the same as the other side being suspended. */
export async function closedBecause(db: Db, userId: string, thread: Sides): Promise<string | null> {
  const { personId, otherPersonId, businessId } = thread;
  const otherId = personId === userId ? (otherPersonId ?? businessId ?? '') : personId;
  if (isStandIn(otherId)) return 'This account has been deleted, so you can no longer write here.';
  if (await holds(db, isOpenTo(userId, thread, otherId))) return null;
  return (await hasBlocked(db, userId, otherId))
    ? 'You have blocked them. Unblock them to write again.'
    : "You can't write in this conversation at the moment.";
}

export async function requireOpen(db: Db, userId: string, thread: Sides): Promise<void> {
  const reason = await closedBecause(db, userId, thread);
  if (reason) throw new Refusal('not_permitted', reason);
}
