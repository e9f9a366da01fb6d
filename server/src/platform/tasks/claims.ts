import { sql } from 'kysely';
import type { Services } from '../../services';
import { MINUTE_MS } from '../clock';
import type { Row } from '../database/database';
import { RUNNING_SERVERS } from '../instances/channel';
import { LANES, type Lane } from './queue';

const LEASE_MS = 5 * MINUTE_MS;
/** A task that has been tried this often may be what kills its server, so it waits out its lease. */
const SUSPECT_ATTEMPTS = 5;

export type ClaimNeeds = Pick<Services, 'db' | 'clock' | 'config' | 'peers'>;

/** One read that takes no lock, since most looks find nothing. */
export async function lanesWithDueTasks({ db, clock }: ClaimNeeds): Promise<Lane[]> {
  const earliest = await db
    .selectNoFrom(({ selectFrom, fn }) =>
      LANES.map((lane) =>
        selectFrom('tasks')
          .select(fn.min<number | null>(sql.ref('runAt')).as('runAt'))
          .where('lane', '=', lane)
          .as(lane),
      ),
    )
    .executeTakeFirstOrThrow();
  return LANES.filter((lane) => (earliest[lane] ?? Number.POSITIVE_INFINITY) <= clock.now());
}

/** Takes the tasks that have been due longest, passing over any that another server is taking. */
export async function claim(
  { db, clock, config, peers }: ClaimNeeds,
  lane: Lane,
  limit: number,
): Promise<Row<'tasks'>[]> {
  const now = clock.now();
  const claimed = await db
    .with('due', (tables) =>
      tables
        .selectFrom('tasks')
        .select('id')
        .where('lane', '=', lane)
        .where('runAt', '<=', now)
        .orderBy('runAt')
        .limit(limit)
        // SQLite has one writer at a time, and no row locks.
        .$if(config.databaseUrl !== undefined, (due) => due.forUpdate().skipLocked()),
    )
    .updateTable('tasks')
    .set((row) => ({ runAt: now + LEASE_MS, attempts: row('attempts', '+', 1), claimedBy: peers.ownName }))
    .where('id', 'in', (row) => row.selectFrom('due').select('due.id'))
    .returningAll()
    .execute();
  return claimed.sort((one, other) => one.createdAt - other.createdAt);
}

const releasing = ({ db, clock }: ClaimNeeds) =>
  db.updateTable('tasks').set({ runAt: clock.now(), claimedBy: null }).where('claimedBy', 'is not', null);

/** Makes a dead server's tasks due at once. SQLite has one server, so there this is only for its start. */
export async function releaseAbandoned(services: ClaimNeeds): Promise<void> {
  await releasing(services)
    .where('attempts', '<', SUSPECT_ATTEMPTS)
    .$if(services.config.databaseUrl !== undefined, (tasks) =>
      tasks.where('claimedBy', 'not in', sql<string>`(${sql.raw(RUNNING_SERVERS)})`),
    )
    .execute();
}

/** Gives up this server's claims, apart from those on the tasks that it is running. */
export async function releaseOwn(services: ClaimNeeds, runningIds: string[]): Promise<void> {
  await releasing(services)
    .where('claimedBy', '=', services.peers.ownName)
    .$if(runningIds.length > 0, (tasks) => tasks.where('id', 'not in', runningIds))
    .execute();
}
