import { CompiledQuery, type Kysely, sql } from 'kysely';
import type { Batch } from './format';

/** A database whose tables are those of whichever version wrote it. */
export type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

const BATCH_ROWS = 2000;
const FILLING_CACHE_KB = 200_000;

/** SQLite's limit, which is the lower. */
const MAX_PARAMETERS = 32_766;

export const tableNames = async (db: AnyDb, withInternalKyselyTables = false) =>
  (await db.introspection.getTables({ withInternalKyselyTables })).map(({ name }) => name);

export async function* sqliteBatches(snapshot: AnyDb, table: string) {
  let batch = [];
  for await (const row of snapshot.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

export async function* postgresBatches(snapshot: AnyDb, table: string) {
  await sql`declare batches no scroll cursor for select * from ${sql.table(table)}`.execute(snapshot);
  const next = () =>
    sql<Record<string, unknown>>`fetch ${sql.lit(BATCH_ROWS)} from batches`.execute(snapshot);
  for (let { rows } = await next(); rows.length > 0; { rows } = await next()) yield rows;
  await sql`close batches`.execute(snapshot);
}

/** The placeholders are written out here, because Kysely took longer to place the values than to store them. */
export async function insertBatch(
  db: AnyDb,
  { table, columns, rows }: Batch,
  isPostgres: boolean,
): Promise<void> {
  const into =
    sql`insert into ${sql.table(table)} (${sql.join(columns.map((name) => sql.id(name)))})`.compile(db).sql;

  const size = Math.floor(MAX_PARAMETERS / columns.length);
  for (let start = 0; start < rows.length; start += size) {
    const values: unknown[] = [];
    function place(value: unknown): string {
      values.push(value);
      return isPostgres ? `$${values.length}` : '?';
    }
    const tuples = rows.slice(start, start + size).map((row) => `(${row.map(place)})`);
    await db.executeQuery(CompiledQuery.raw(`${into} values ${tuples}`, values));
  }
}

/** Foreign keys form loops, so no order of tables suits them. These check them all once `fill` is done. */
export async function fillSqlite(db: AnyDb, fill: (trx: AnyDb) => Promise<void>): Promise<void> {
  await sql`pragma foreign_keys = off`.execute(db);
  await sql`pragma cache_size = ${sql.lit(-FILLING_CACHE_KB)}`.execute(db);
  await db.transaction().execute(async (trx) => {
    // An index is far quicker to sort once than to keep up row by row.
    const { rows: indexes } = await sql<{ name: string; sql: string }>`
      select name, sql from sqlite_master where type = 'index' and sql is not null`.execute(trx);
    for (const { name } of indexes) await trx.schema.dropIndex(name).execute();
    await fill(trx);
    for (const index of indexes) await sql.raw(index.sql).execute(trx);
    const [orphan] = (await sql<{ table: string }>`pragma foreign_key_check`.execute(trx)).rows;
    if (orphan) throw new Error(`The backup's ${orphan.table} refer to rows that it lacks.`);
  });
  await sql`pragma foreign_keys = on`.execute(db);
}

export async function fillPostgres(db: AnyDb, fill: (trx: AnyDb) => Promise<void>): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { rows: keys } = await sql<{ remove: string; restore: string }>`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
      from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(trx);
    for (const { remove } of keys) await sql.raw(remove).execute(trx);
    await fill(trx);
    // Or the planner would take every table for empty until autovacuum came round.
    await sql`analyze`.execute(trx);
    for (const { restore } of keys) await sql.raw(restore).execute(trx);
  });
}
