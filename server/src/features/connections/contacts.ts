import { randomUUID } from 'node:crypto';
import { type Db, lockRow } from '../../platform/database/database';
import type { Services } from '../../services';

export function findConnection(db: Db, ownerId: string, contactId: string) {
  return db
    .selectFrom('connections')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('contactId', '=', contactId)
    .executeTakeFirst();
}

/** Whether the second person is on the first one's list. Removing a contact changes only one's own list. */
export async function areContacts(db: Db, ownerId: string, contactId: string): Promise<boolean> {
  return (await findConnection(db, ownerId, contactId)) !== undefined;
}

/** By contact id, for those of these people whom the owner has given a nickname. */
export async function nicknamesOf(
  db: Db,
  ownerId: string,
  contactIds: string[],
): Promise<Map<string, string>> {
  if (contactIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('connections')
    .select(['contactId', 'nickname'])
    .where('ownerId', '=', ownerId)
    .where('contactId', 'in', contactIds)
    .execute();
  return new Map(rows.flatMap(({ contactId, nickname }) => (nickname ? [[contactId, nickname]] : [])));
}

/** Always in the same order, so that two people who act at once wait for each other and don't deadlock. */
export async function lockPair(trx: Db, ...pair: [string, string]): Promise<void> {
  for (const id of pair.sort()) await lockRow(trx, 'users', id);
}

/** Puts each on the other's list, which settles any request between them. */
export async function connectPair(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  one: string,
  other: string,
): Promise<void> {
  const entry = (ownerId: string, contactId: string) => ({
    id: randomUUID(),
    ownerId,
    contactId,
    createdAt: clock.now(),
  });
  await db
    .insertInto('connections')
    .values([entry(one, other), entry(other, one)])
    .onConflict((conflict) => conflict.columns(['contactId', 'ownerId']).doNothing())
    .execute();
  await db
    .deleteFrom('connectionRequests')
    .where('fromId', 'in', [one, other])
    .where('toId', 'in', [one, other])
    .execute();
}

/** Leaves the other person's own list as it was, and their request looking unanswered. Hold the pair's locks. */
export async function partFrom(trx: Db, myId: string, theirId: string): Promise<void> {
  await trx
    .deleteFrom('connections')
    .where((row) => row.and({ ownerId: myId, contactId: theirId }))
    .execute();
  const requests = (fromId: string, toId: string) =>
    trx.updateTable('connectionRequests').where((row) => row.and({ fromId, toId }));
  await requests(theirId, myId).set({ isDeclined: 1 }).execute();
  await requests(myId, theirId).set({ isWithdrawn: 1 }).execute();
}
