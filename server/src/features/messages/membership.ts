import { type Expression, expressionBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../platform/database/database';
import { padded } from '../../platform/database/group-commit';
import type { Caller } from '../access/caller';
import { blocksAround } from '../moderation/blocks';

export type ThreadRow = Row<'threads'>;
export type Sides = Pick<ThreadRow, 'personId' | 'otherPersonId' | 'businessId'>;
export type Members = (thread: Sides) => string[];

/** The business whose threads this person shares, if any. */
export const sharedBusinessOf = ({ business }: Caller) =>
  business?.permissions.message ? business.id : null;

/** Someone who joins the business that they were writing to keeps their own side of that thread. */
export const isOnBusinessSide = ({ personId, businessId }: Sides, userId: string) =>
  businessId !== null && personId !== userId;

/** A condition on `threads`: the ones that this person may read. */
export function isReadableBy(caller: Caller): Expression<boolean | 0 | 1> {
  const thread = expressionBuilder<Tables, 'threads'>();
  const businessId = sharedBusinessOf(caller);
  return thread.or([
    thread('threads.personId', '=', caller.id),
    thread('threads.otherPersonId', '=', caller.id),
    ...(businessId ? [thread('threads.businessId', '=', businessId)] : []),
  ]);
}

export function findReadableThread(db: Db, caller: Caller, id: string): Promise<ThreadRow | undefined> {
  return db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', id)
    .where(isReadableBy(caller))
    .executeTakeFirst();
}

async function seatsAt(db: Db, businessIds: string[]) {
  if (businessIds.length === 0) return [];
  return db
    .selectFrom('teamMembers as seat')
    .innerJoin('businesses', 'businesses.id', 'seat.businessId')
    .select(['seat.businessId', 'seat.userId', 'businesses.ownerId'])
    .where('seat.businessId', 'in', businessIds)
    .where((row) => row('seat.message', '=', 1).or('seat.userId', '=', row.ref('businesses.ownerId')))
    .execute();
}

/**
 * Gives a lookup of who hears each of these threads. Seats and blocks are read afresh every time, so a removed
 * member hears nothing more, even on a socket that is still open. A block between the two sides leaves nobody.
 */
export async function membersOf(db: Db, threads: Sides[]): Promise<Members> {
  const seats = await seatsAt(
    db,
    padded([...new Set(threads.flatMap(({ businessId }) => businessId ?? []))]),
  );
  const areApart = await blocksAround(db, padded([...new Set(threads.map(({ personId }) => personId))]));
  return ({ personId, otherPersonId, businessId }) => {
    if (otherPersonId) return areApart(personId, otherPersonId) ? [] : [personId, otherPersonId];
    const team = seats.filter((seat) => seat.businessId === businessId);
    if (areApart(personId, businessId) || areApart(personId, team[0]?.ownerId)) return [];
    const hearing = team.map(({ userId }) => userId).filter((userId) => !areApart(personId, userId));
    return [...new Set([personId, ...hearing])];
  };
}

export const membersOfThread = async (db: Db, thread: Sides) => (await membersOf(db, [thread]))(thread);

/** The members who are not on this person's own side. */
export function oppositeMembers(thread: Sides, memberIds: string[], userId: string): string[] {
  if (!memberIds.includes(userId)) return [];
  return isOnBusinessSide(thread, userId) ? [thread.personId] : memberIds.filter((id) => id !== userId);
}
