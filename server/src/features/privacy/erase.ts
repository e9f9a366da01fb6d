import { randomUUID } from 'node:crypto';
import { STAND_IN_PREFIX } from '@treejobs/domain/privacy/stand-in';
import type { Kysely } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../services';
import { HOLDINGS } from './holdings';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

const LINKS = Object.entries(HOLDINGS).flatMap(([table, { erased = {} }]) =>
  Object.entries(erased).map(([column, fate]) => ({ table, column, fate })),
);

export const newStandInId = () => STAND_IN_PREFIX + randomUUID();

/** Nobody can sign in as one or write to it, since its address is not an email address. */
export async function addStandInUser({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<string> {
  const [id, now] = [newStandInId(), clock.now()];
  const blank = { email: id, passwordHash: '', tradeRoles: '[]', termsAcceptedAt: now, createdAt: now };
  await db
    .insertInto('users')
    .values({ id, displayName: 'Deleted account', ...blank })
    .execute();
  return id;
}

/** Drops the queued work, such as a push that quotes a message, which mentions any of these ids or addresses. */
export async function dropTasksAbout(trx: Db, marks: ReadonlySet<unknown>): Promise<void> {
  for (const { id, payload } of await trx.selectFrom('tasks').select(['id', 'payload']).execute()) {
    const mentioned = [JSON.parse(payload).to, ...(payload.match(UUID) ?? [])];
    if (mentioned.some((mark) => mark && marks.has(mark))) {
      await trx.deleteFrom('tasks').where('id', '=', id).execute();
    }
  }
}

/** Does what `HOLDINGS` says to every row that holds this person's or business's id, their own row last. */
export async function erase(trx: Db, id: string, standInId: string): Promise<void> {
  const db = trx as unknown as AnyDb;
  const gone = new Set<unknown>([id]);

  for (const { table, column, fate } of LINKS) {
    if (fate === 'deleted') continue;
    const changes = { [column]: standInId, ...fate };
    const rows = await db.updateTable(table).set(changes).where(column, '=', id).returningAll().execute();
    // A row that lost its words must not live on in a push.
    if (Object.keys(changes).length > 1) for (const row of rows) gone.add(row.id);
  }
  for (const { table, column, fate } of LINKS) {
    if (fate !== 'deleted') continue;
    for (const row of await db.deleteFrom(table).where(column, '=', id).returningAll().execute())
      gone.add(row.id);
  }

  await trx.deleteFrom('throttles').where('id', 'like', `%${id}%`).execute();
  await dropTasksAbout(trx, gone);
}
