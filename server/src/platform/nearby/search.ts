/**
 * Search by distance for any table with `Position` columns. The table needs two partial indexes over its
 * listed rows, one leading on (band, lng) and one on (date, id). Both go on to hold the position, the id
 * and every column that is filtered, so that a search reads no rows until it has chosen its page.
 */
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Pin } from '@treejobs/domain/geo/contract';
import type { NearbySort, Point } from '@treejobs/domain/geo/distance';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Db, Tables } from '../database/database';
import { isSqlite } from '../database/sqlite';
import type { Keyset } from '../http/cursor';
import { atPin, closenessAt, closenessTo, inSlabsAround, milesAt, stripsAround } from './geometry';
import { dateRowsBack } from './pace';
import { toPosition } from './position';
import { guessSpread, nextSpread } from './spread';

type Condition = Expression<SqlBool>;

export interface Search {
  table: keyof Tables;
  dateColumn: string;
  /** The indexes' own condition, written with literals so that the planners can match it. */
  isIndexed: Condition;
  filters: Condition[];
  origin: Point;
  maxMiles: number;
  /** Only the rows under this pin. */
  pin?: Point;
  /** A subquery for a few ids that include every match. They are looked up, and the area is not read. */
  among?: Expression<unknown>;
}

interface Paging<Columns = unknown> {
  after: Keyset | undefined;
  count: number;
  /** A list of the table's columns to read as well. */
  columns?: Expression<Columns>;
}

/** Below this, so few of the newest rows are in range that sorting the whole area is quicker. */
const WIDE_AREA_MILES = 20;
const LONGEST_WALK_ROWS = 20_000;

/** The filter compares the rounded figure on a card: at 10 miles, 10.4 is in and 10.5 is out. */
const reachOf = ({ maxMiles }: Pick<Search, 'maxMiles'>) => maxMiles + 0.5;

/** The columns that store a search's area: its centre, and the closeness of its edge. */
export type Circle = Record<'x' | 'y' | 'z' | 'edge', number>;

export function toCircle(area: Point & Pick<Search, 'maxMiles'>): Circle {
  const { x, y, z } = toPosition(area);
  return { x, y, z, edge: closenessAt(reachOf(area)) };
}

/** The search turned round: the stored circles whose own search would reach this point. */
export const circleHolds = (point: Point) => sql<SqlBool>`${closenessTo(point)} > edge`;

const AND = sql` and `;

/** SQLite tests in this order, and most rows in the box are in the circle too. */
function matchesWithin(search: Search, miles: number): Condition[] {
  return [...search.filters, sql`${closenessTo(search.origin)} > ${closenessAt(miles)}`];
}

/** The `from` and `where` of a query that reads the position index. */
function fromArea({ table, isIndexed }: Search, area: Condition, conditions: Condition[]) {
  return sql`${sql.raw(`from "${table}" where`)} ${sql.join([isIndexed, area, ...conditions], AND)}`;
}

function stripsOf({ pin, among, origin }: Search, miles: number): Condition[] {
  if (pin) return [atPin(pin)];
  return among ? [sql`id in ${among}`] : stripsAround(origin, miles);
}

/** Runs a query on each strip of an area in turn, so that a wide one does not keep SQLite from other requests. */
async function readStrips<Row>(
  search: Search,
  miles: number,
  narrowing: Condition[],
  readStrip: (from: Expression<unknown>) => Promise<Row[]>,
): Promise<Row[]> {
  const conditions = [...narrowing, ...matchesWithin(search, miles)];
  const found: Row[] = [];
  const strips = stripsOf(search, miles);
  for (const strip of strips) {
    found.push(...(await readStrip(fromArea(search, strip, conditions))));
    if (strips.length > 1) await letOthersRun();
  }
  return found;
}

/** The order of every query here. Ids are UUIDs, which each collation sorts as JavaScript does. */
const highestFirst = (a: Keyset, b: Keyset) => b.value - a.value || (a.id < b.id ? 1 : -1);

/** What a query is ordered by. Without a date, that is closeness. */
interface Order {
  closeness: Expression<number>;
  date?: Expression<number>;
}

/** Chooses the first rows from an index, and adds the wanted columns to those few, which may leave them out of order. */
async function read<Found extends Keyset>(
  db: Db,
  { table }: Search,
  { columns, count }: Paging,
  { closeness, date }: Order,
  from: Expression<unknown>,
): Promise<Found[]> {
  const values = date ? sql`${date} as value, ${closeness} as closeness` : sql`${closeness} as value`;
  // On SQLite a row's own number spares a second look-up.
  const key = isSqlite(db) ? 'rowid' : 'id';
  const chosen = sql<Found>`select id, ${values}${sql.raw(columns ? `, ${key} as key` : '')} ${from}
    order by value desc, id desc limit ${count}`;
  const query = columns
    ? sql<Found>`select chosen.id, value, ${sql.raw(date ? 'closeness,' : '')} ${columns}
        from (${chosen}) as chosen ${sql.raw(`join "${table}" on "${table}".${key} = key`)}`
    : chosen;
  return (await query.execute(db)).rows;
}

/** Reads ever wider rings until the page is full. Rings never overlap, so their rows are already in order. */
async function findNearest<Found extends Keyset>(db: Db, search: Search, paging: Paging): Promise<Found[]> {
  const { after, count } = paging;
  const closeness = closenessTo(search.origin);
  const reach = reachOf(search);
  const start = after ? milesAt(after.value) : 0;
  const found: Found[] = [];
  const guess = search.pin || search.among ? undefined : guessSpread(search);
  let spread = guess?.first ?? reach;
  let beyond: Condition[] = after ? [sql`(${closeness}, id) < (${after.value}, ${after.id})`] : [];
  for (;;) {
    const miles = Math.min(Math.hypot(start, spread), reach);
    const ring = await readStrips(search, miles, beyond, (from) =>
      read<Found>(db, search, { ...paging, count: count - found.length }, { closeness }, from),
    );
    found.push(...ring.sort(highestFirst).slice(0, count - found.length));
    if (found.length === count || miles === reach) break;
    beyond = [sql`${closeness} <= ${closenessAt(miles)}`];
    spread = nextSpread(spread, found.length / count);
  }
  const last = found[count - 1];
  if (!after) guess?.learn(last ? milesAt(last.value) : reach);
  return found;
}

async function findNewest<Found extends Keyset>(db: Db, search: Search, paging: Paging): Promise<Found[]> {
  const { after, count } = paging;
  const date = sql.raw<number>(`"${search.dateColumn}"`);
  const closeness = closenessTo(search.origin);
  const reach = reachOf(search);
  const older: Condition[] = after ? [sql`(${date}, id) < (${Math.trunc(after.value)}, ${after.id})`] : [];

  if (!search.pin && search.maxMiles >= WIDE_AREA_MILES) {
    // In an empty part of the country the walk would read every row, so it gives up after about as many
    // as the area holds on a busy marketplace: one to the square mile.
    const patience = Math.min((2 * search.maxMiles) ** 2, LONGEST_WALK_ROWS);
    const since = await dateRowsBack(db, search, patience, after?.value);
    const walk = fromArea(search, sql`${date} >= ${since}`, [
      ...older,
      inSlabsAround(search.origin, reach),
      ...matchesWithin(search, reach),
    ]);
    const rows = await read<Found>(db, search, paging, { closeness, date }, walk);
    if (rows.length === count) return rows.sort(highestFirst);
  }
  // Adding zero keeps the planners off the date index.
  const area = await readStrips(search, reach, older, (from) =>
    read<Found>(db, search, paging, { closeness, date: sql`${date} + 0` }, from),
  );
  return area.sort(highestFirst).slice(0, count);
}

/** Closeness is given apart only where it is not the value. */
type Found<Columns> = Keyset & Columns & { closeness?: number };

export const milesTo = ({ value, closeness = value }: Found<unknown>) => Math.round(milesAt(closeness));

/** The next rows in order, each with its id and the value that a cursor needs to carry on after it. */
export function findNearby<Columns = unknown>(
  db: Db,
  search: Search,
  sort: NearbySort,
  paging: Paging<Columns>,
) {
  return (sort === 'nearest' ? findNearest : findNewest)<Found<Columns>>(db, search, paging);
}

/** Runs a query on everything that a search finds, given as a `from` and `where`. It may run once for each strip. */
export function readAllFound<Row>(
  db: Db,
  search: Search,
  query: (from: Expression<unknown>) => RawBuilder<Row>,
): Promise<Row[]> {
  return readStrips(search, reachOf(search), [], async (from) => (await query(from).execute(db)).rows);
}

export const countByPin = (db: Db, search: Search) =>
  readAllFound(
    db,
    search,
    (from) => sql<Pin>`select lat, lng, count(*) as count ${from} group by band, lng, lat`,
  );
