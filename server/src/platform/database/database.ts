import { join } from 'node:path';
import { Kysely, type Selectable } from 'kysely';
import type { Logger } from 'pino';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { AccountTables } from './tables/accounts';
import type { ConnectionTables } from './tables/connections';
import type { CpdTables } from './tables/cpd';
import type { CredentialTables } from './tables/credentials';
import type { DirectoryTables } from './tables/directory';
import type { JobTables } from './tables/jobs';
import type { ListingTables } from './tables/listings';
import type { MessageTables } from './tables/messages';
import type { NotificationTables } from './tables/notifications';
import type { PostTables } from './tables/posts';
import type { RatingTables } from './tables/ratings';
import type { TaskTables } from './tables/tasks';
import type { TeamTables } from './tables/teams';
import type { TipSiteTables } from './tables/tip-sites';

export interface Tables
  extends TaskTables,
    AccountTables,
    CredentialTables,
    JobTables,
    NotificationTables,
    CpdTables,
    TeamTables,
    DirectoryTables,
    RatingTables,
    ConnectionTables,
    ListingTables,
    MessageTables,
    TipSiteTables,
    PostTables {}

/**
 * The database or a transaction on it. Inside a transaction use only its handle: SQLite has one
 * connection, so the outer handle would wait for ever.
 */
export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export async function openDatabase(
  where: { databaseUrl?: string; dataDir: string },
  log: Logger,
): Promise<Db> {
  const dialect = where.databaseUrl
    ? postgresDialect(where.databaseUrl, log)
    : sqliteDialect(join(where.dataDir, 'treejobs.sqlite'));
  const db = new Kysely<Tables>({ dialect });
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return db;
}

type LockableTable = {
  [Table in keyof Tables]: Tables[Table] extends { id: string; createdAt: number } ? Table : never;
}[keyof Tables];

/** Holds a row until the transaction ends. It is a write because SQLite has no FOR UPDATE. */
export async function lockRow(trx: Db, table: LockableTable, id: string): Promise<void> {
  await trx
    .updateTable(table)
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', id)
    .execute();
}
