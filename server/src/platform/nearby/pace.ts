/** How quickly a table gains rows, which turns "the newest few thousand" into dates. Only the speed depends on this. */
import { sql } from 'kysely';
import { MINUTE_MS } from '../clock';
import type { Db } from '../database/database';
import type { Search } from './search';

const SAMPLE_ROWS = 1000;

/** Undefined for a table too small to sample. */
type Pace = { newest: number; msPerRow: number } | undefined;

const paces = new WeakMap<Db, Map<string, { takenAt: number; pace: Promise<Pace> }>>();

async function sample(db: Db, { table, dateColumn, isIndexed }: Search): Promise<Pace> {
  const date = sql.ref(dateColumn);
  const dateAt = (place: number) => sql`(select ${date} from ${sql.table(table)} where ${isIndexed}
    order by ${date} desc limit 1 offset ${sql.lit(place)})`;
  const { rows } = await sql<{ newest: number; oldest: number | null }>`
    select ${dateAt(0)} as newest, ${dateAt(SAMPLE_ROWS)} as oldest`.execute(db);
  const [{ newest = 0, oldest = null } = {}] = rows;
  return oldest === null ? undefined : { newest, msPerRow: (newest - oldest) / SAMPLE_ROWS };
}

/** The date about this many rows back from `from`, or else from the newest. */
export async function dateRowsBack(db: Db, search: Search, rows: number, from?: number): Promise<number> {
  const byTable = paces.get(db) ?? new Map();
  let known = byTable.get(search.table);
  if (!known || performance.now() - known.takenAt > MINUTE_MS) {
    // If the database is down, the search itself will say so.
    known = { takenAt: performance.now(), pace: sample(db, search).catch(() => undefined) };
    paces.set(db, byTable.set(search.table, known));
  }
  const pace: Pace = await known.pace;
  return pace ? Math.max(0, Math.floor((from ?? pace.newest) - rows * pace.msPerRow)) : 0;
}
