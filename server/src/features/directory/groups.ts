/**
 * Searches the directory for people who are in every one of some groups, such as the holders of each ticket.
 * Neither planner knows how large a group is, so a sample decides how to look. Only the speed depends on it.
 */
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Db } from '../../platform/database/database';

/** A subquery that an index can answer for one person, or for all. */
export type Group = Expression<{ personId: string }>;

/** Ids are random, so those below this are a fair sample: one in 64. */
const SAMPLE_ENDS = '04';
const SAMPLED_ONE_IN = 64;
/** A search reaches roughly one part in this many of the directory for each of its miles. */
const MILES_TO_REACH_ALL = 300;
/** A group is tested in the order of its index. Rings jump about in it, and overshoot the page. */
const RING_COST = 4;
/** They are read in one query, which other requests wait for. */
const MOST_LISTED = 30_000;

const EVERYONE: Group = sql`(select id as "personId" from "directoryEntries")`;

export const isIn = (group: Group, personId: Expression<string>) =>
  // Left bare, PostgreSQL turns the test into a join, and may then start from the group.
  sql<SqlBool>`(exists (select 1 from ${group} as members where members."personId" = ${personId})) is true`;

function intersectionOf([first, ...others]: Group[]): Group {
  const tests = [sql`true`, ...others.map((group) => isIn(group, sql.ref('listed.personId')))];
  return sql`(select "personId" from ${first} as listed where ${sql.join(tests, sql` and `)})`;
}

async function estimateSizes(db: Db, groups: Group[]): Promise<number[]> {
  const samples = groups.map((group, place) =>
    sql<number>`(select count(*) from ${group} as members where "personId" < ${sql.lit(SAMPLE_ENDS)})`.as(
      `size${place}`,
    ),
  );
  const sizes = await db.selectNoFrom(samples).executeTakeFirstOrThrow();
  return Object.values(sizes).map((size) => (size + 0.5) * SAMPLED_ONE_IN);
}

/** Filters for a search, smallest group first, and the list to search `among` if making it is the quicker way. */
export async function inEveryGroup(db: Db, groups: Group[], wanted: { count: number; maxMiles: number }) {
  if (groups.length === 0) return { filters: [] };
  const [everyone = 0, ...sizes] = await estimateSizes(db, [EVERYONE, ...groups]);
  const sizeOf = (group: Group) => sizes[groups.indexOf(group)] ?? 0;
  const smallestFirst = groups.toSorted((a, b) => sizeOf(a) - sizeOf(b));
  const filters = smallestFirst.map((group) => isIn(group, sql.ref('directoryEntries.id')));
  const smallestSize = Math.min(...sizes);
  if (smallestSize > MOST_LISTED) return { filters };

  const among = intersectionOf(smallestFirst);
  const [inAll = smallestSize] = groups.length > 1 ? await estimateSizes(db, [among]) : [];
  const readInRings = everyone * Math.min(wanted.count / inAll, wanted.maxMiles / MILES_TO_REACH_ALL);
  return smallestSize < readInRings * RING_COST ? { filters, among } : { filters };
}
