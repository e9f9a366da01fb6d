import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../platform/clock';
import { enqueue } from '../../platform/tasks/queue';
import type { Services } from '../../services';
import { removeMediaFiles } from '../media/files';

/** Rewriting holds up every request, which at this size is not noticed. */
const SMALL_FILE_BYTES = 16 * 1024 * 1024;
const QUIET_HOUR_UTC = 2;

const emptyLog = ({ db }: Services) => sql`pragma wal_checkpoint(truncate)`.execute(db);

/** `secure_delete` zeroes a deleted row, but not the copies left behind when its page was once split. */
export async function rewriteSqlite(services: Services): Promise<void> {
  if (services.config.databaseUrl) return;
  await services.db.connection().execute(async (db) => {
    // The working copy is as large as the database, so it can't be kept in memory as journals are.
    await sql`pragma temp_store = FILE`.execute(db);
    await sql`vacuum`.execute(db).finally(() => sql`pragma temp_store = MEMORY`.execute(db));
  });
  await emptyLog(services);
}

async function scrubSqlite(services: Services): Promise<void> {
  const { db, clock } = services;
  const { rows } = await sql<{ bytes: number }>`
    select page_count * page_size as bytes from pragma_page_count(), pragma_page_size()`.execute(db);
  if (rows.every(({ bytes }) => bytes <= SMALL_FILE_BYTES)) return rewriteSqlite(services);

  if (!(await db.selectFrom('tasks').select('id').where('kind', '=', 'rewriteSqlite').executeTakeFirst())) {
    const offset = QUIET_HOUR_UTC * HOUR_MS;
    await enqueue(db, Math.ceil((clock.now() - offset) / DAY_MS) * DAY_MS + offset, 'rewriteSqlite', {});
  }
  await emptyLog(services);
}

/** Clears the disk of what has just been deleted. That has committed, so a failure here is only logged. */
export async function scrub(services: Services, mediaIds: string[]): Promise<void> {
  await removeMediaFiles(services, mediaIds);
  if (services.config.databaseUrl) return;
  await scrubSqlite(services).catch((err: unknown) =>
    services.log.error({ err }, 'Could not scrub the database'),
  );
}
