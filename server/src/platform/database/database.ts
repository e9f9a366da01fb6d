import { join } from 'node:path';
import { Kysely, type Selectable } from 'kysely';
import type { Logger } from 'pino';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { AccountTables } from './tables/accounts';
import type { CalendarTables } from './tables/calendar';
import type { ConnectionTables } from './tables/connections';
import type { CpdTables } from './tables/cpd';
import type { CredentialTables } from './tables/credentials';
import type { CrewTables } from './tables/crew';
import type { DirectoryTables } from './tables/directory';
import type { InstanceTables } from './tables/instances';
import type { JobTables } from './tables/jobs';
import type { ListingTables } from './tables/listings';
import type { MessageTables } from './tables/messages';
import type { ModerationTables } from './tables/moderation';
import type { NotificationTables } from './tables/notifications';
import type { PackTables } from './tables/packs';
import type { PaymentTables } from './tables/payments';
import type { PostTables } from './tables/posts';
import type { PrivacyTables } from './tables/privacy';
import type { RatingTables } from './tables/ratings';
import type { SavedSearchTables } from './tables/saved-searches';
import type { StaffingTables } from './tables/staffing';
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
    PostTables,
    PaymentTables,
    ModerationTables,
    PrivacyTables,
    SavedSearchTables,
    CalendarTables,
    StaffingTables,
    CrewTables,
    PackTables,
    InstanceTables {}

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
