import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import { extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { toStoredCard } from '../../features/jobs/stored-card';
import { scratchFolder, serverForTest } from '../../testing/fixtures';
import { everyRow, everyUpload } from '../../testing/stored-data';
import { freshDatabaseUrl } from '../../testing/test-server';
import { download } from '../../testing/uploads';
import { openDatabase, sqliteFile } from '../database/database';
import { sqliteDialect } from '../database/sqlite';
import { createLog } from '../log';
import { restore } from './restore';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const log = createLog({ write() {} });

async function unpack(format: string) {
  const dataDir = await scratchFolder();
  await extract({ file: join(FIXTURES, format, 'folder.tar.gz'), cwd: dataDir });
  return { dataDir, databaseUrl: undefined };
}

const OPENINGS = {
  'its data folder': unpack,
  async 'its backup'(format: string) {
    const place = { dataDir: await scratchFolder(), databaseUrl: await freshDatabaseUrl() };
    await restore(place, join(FIXTURES, format, 'backup.tar.gz'), log);
    return place;
  },
};

async function rowsOf(db) {
  return everyRow(db).finally(() => db.destroy());
}

/** A migration that moves a value elsewhere has to say so here. */
const asText = (rows: object[], columns: string[]) => rows.map((row) => JSON.stringify(row, columns)).sort();

describe.each(readdirSync(FIXTURES))('stored data in %s', (format) => {
  test.each(Object.keys(OPENINGS))('%s opens whole', async (opening) => {
    const original = await unpack(format);
    const stored = await rowsOf(new Kysely({ dialect: sqliteDialect(sqliteFile(original.dataDir)) }));
    const place = await OPENINGS[opening](format);
    const opened = await rowsOf(await openDatabase(place, log));

    expect(stored.jobs.length).toBeGreaterThan(300);
    for (const [table, rows] of Object.entries(stored)) {
      const columns = Object.keys(rows[0] ?? {});
      if (rows.length > 0) expect(asText(opened[table], columns), table).toEqual(asText(rows, columns));
    }
    for (const job of opened.jobs) expect(job.card).toBe(toStoredCard(job));
    expect(new Set(opened.auditEntries.map(({ isOwnStaff }) => isOwnStaff))).toEqual(new Set([0]));
    expect(await everyUpload(place.dataDir)).toEqual(await everyUpload(original.dataDir));

    const server = await serverForTest(place);
    const body = { email: 'climber@example.com', password: 'demo-oak-and-ash' };
    const { token } = await server.client()('POST /auth/sign-in', { body });
    const api = server.client(token);
    const { id } = await api('GET /me');
    const { items: credentials } = await api('GET /credentials', { query: { limit: 100 } });
    expect(credentials).toHaveLength(stored.credentials.filter(({ ownerId }) => ownerId === id).length);
    const { fileUrl } = credentials.find((credential) => credential.fileUrl);
    expect((await download(server, fileUrl, { token })).status).toBe(200);
    for (const list of ['/jobs', '/applications', '/threads', '/cpd', '/posts', '/listings', '/tip-sites'])
      expect((await api(`GET ${list}`)).items.length, list).toBeGreaterThan(0);
  });
});
