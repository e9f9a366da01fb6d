import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Db, Tables } from './database';

/** The condition that a column, named as the query knows it, lies in one stretch. */
export type Within = (column: string) => Expression<SqlBool>;

/**
 * Cuts a table into stretches of about `rows` rows, by an indexed column that is never null, and lets other
 * requests run between them. SQLite answers on the server's only thread, so whatever reads a whole table goes
 * through this. Rows may be changed or deleted on the way.
 */
export async function* stretchesOf<Table extends keyof Tables>(
  db: Db,
  table: Table,
  column: keyof Tables[Table] & string,
  rows: number,
  direction: 'asc' | 'desc' = 'asc',
): AsyncGenerator<Within> {
  const [beyond, upTo] = direction === 'asc' ? [sql`>`, sql`<=`] : [sql`<`, sql`>=`];
  const between = (start: unknown, end: unknown) => (name: string) =>
    sql<SqlBool>`(${start === undefined ? sql`true` : sql`${sql.ref(name)} ${beyond} ${start}`}
      and ${end === undefined ? sql`true` : sql`${sql.ref(name)} ${upTo} ${end}`})`;

  let start: unknown;
  for (;;) {
    const last = await sql<{ edge: unknown }>`select ${sql.ref(column)} as edge from ${sql.table(table)}
      where ${between(start, undefined)(column)}
      order by ${sql.ref(column)} ${sql.raw(direction)} limit 1 offset ${sql.lit(rows - 1)}`.execute(db);
    const end = last.rows[0]?.edge;
    yield between(start, end);
    if (end === undefined) return;
    start = end;
    await letOthersRun();
  }
}
