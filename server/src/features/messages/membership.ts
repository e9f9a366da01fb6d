import { type SqlBool, sql } from 'kysely';
import type { Db, Row } from '../../platform/database/database';
import type { Caller } from '../access/caller';
import { isNotBlockedWith, isNotBlockedWithBusiness } from '../moderation/blocks';

export type Sides = Pick<Row<'threads'>, 'personId' | 'otherPersonId' | 'businessId'>;
export type Reader = Pick<Caller, 'id' | 'business'>;
export type Heard = { personId: string; hearers: string | null };

export const SIDES = ['threads.personId', 'threads.otherPersonId', 'threads.businessId'] as const;
export const [PERSON, OTHER_PERSON, BUSINESS] = [
  sql.ref<string>(SIDES[0]),
  sql.ref<string | null>(SIDES[1]),
  sql.ref<string | null>(SIDES[2]),
];

/** The business whose threads this person shares, if any. */
export const sharedBusinessOf = ({ business }: Reader) =>
  business?.permissions.message ? business.id : null;

/** Someone who joins the business that they were writing to keeps their own side of that thread. */
export const isOnBusinessSide = ({ personId, businessId }: Sides, userId: string) =>
  businessId !== null && personId !== userId;

/** A condition on `threads`: the ones that this person has, or shares through this business. */
export const isThreadOf = (userId: string, businessId: string | null) =>
  sql<SqlBool>`(${PERSON} = ${userId} or ${OTHER_PERSON} = ${userId} or ${BUSINESS} = ${businessId})`;

export const isReadableBy = (caller: Reader) => isThreadOf(caller.id, sharedBusinessOf(caller));

export const readableThreads = (db: Db, caller: Reader) =>
  db.selectFrom('threads').where(isReadableBy(caller));

/**
 * A column of `threads`: who hears it across from its person. Seats and blocks are read afresh every time, so a
 * removed member hears nothing more, even on a socket that is still open. A block between the sides makes it null.
 */
export const HEARERS = sql<string | null>`case
  when ${BUSINESS} is null then case when ${isNotBlockedWith(PERSON, OTHER_PERSON)} then ${OTHER_PERSON} end
  when ${isNotBlockedWithBusiness(BUSINESS, PERSON)} then (
    select coalesce(string_agg(seat."userId", ' '), '')
    from "teamMembers" as seat join businesses on businesses.id = seat."businessId"
    where seat."businessId" = ${BUSINESS} and seat."userId" <> ${PERSON}
      and (seat.message = 1 or seat."userId" = businesses."ownerId")
      and ${isNotBlockedWith(PERSON, sql.ref('seat.userId'))})
  end`.as('hearers');

export function membersOf({ personId, hearers }: Heard): string[] {
  if (hearers === null) return [];
  return hearers === '' ? [personId] : [personId, ...hearers.split(' ')];
}

/** The members who are not on this person's own side. */
export function oppositeMembers(thread: Sides & Heard, userId: string): string[] {
  const memberIds = membersOf(thread);
  if (!memberIds.includes(userId)) return [];
  return isOnBusinessSide(thread, userId) ? [thread.personId] : memberIds.filter((id) => id !== userId);
}
