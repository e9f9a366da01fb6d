import { isStandIn } from '@treejobs/domain/privacy/stand-in';
import type { Db } from '../../platform/database/database';
import { padded } from '../../platform/database/group-commit';
import { Refusal } from '../../platform/http/refusal';
import { hasBlocked } from '../moderation/block-list';
import { type Members, membersOf, type Sides } from './membership';

async function suspendedIn(db: Db, threads: Sides[]): Promise<Set<string | null>> {
  if (threads.length === 0) return new Set();
  const ids = threads.flatMap((thread) => [thread.personId, thread.otherPersonId ?? thread.businessId ?? '']);
  const rows = await db
    .selectFrom('takeDowns')
    .select('targetId')
    .where('kind', 'in', ['person', 'business'])
    .where('targetId', 'in', padded(ids))
    .execute();
  return new Set(rows.map(({ targetId }) => targetId));
}

/**
 * Gives a lookup of why no plan would let someone write in one of these threads. Being blocked reads the same
 * as the other side being suspended.
 */
export async function closuresOf(db: Db, threads: Sides[], members: Members) {
  const suspended = await suspendedIn(db, threads);
  return async (userId: string, thread: Sides): Promise<string | null> => {
    const { personId, otherPersonId, businessId } = thread;
    const otherId = personId === userId ? (otherPersonId ?? businessId ?? '') : personId;
    if (isStandIn(otherId)) return 'This account has been deleted, so you can no longer write here.';
    const isSuspended = suspended.has(otherId) || suspended.has(businessId);
    if (!isSuspended && members(thread).includes(userId)) return null;
    return (await hasBlocked(db, userId, otherId))
      ? 'You have blocked them. Unblock them to write again.'
      : "You can't write in this conversation at the moment.";
  };
}

export async function closedBecause(db: Db, userId: string, thread: Sides): Promise<string | null> {
  return (await closuresOf(db, [thread], await membersOf(db, [thread])))(userId, thread);
}

export async function requireOpen(db: Db, userId: string, thread: Sides): Promise<void> {
  const reason = await closedBecause(db, userId, thread);
  if (reason) throw new Refusal('not_permitted', reason);
}
