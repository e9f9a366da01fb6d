import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../platform/clock';
import { openDatabase } from '../../platform/database/database';
import { loadKeys } from '../../platform/keys';
import { createLog } from '../../platform/log';
import { enqueue } from '../../platform/tasks/queue';
import { scratchFolder, serverForTest } from '../../testing/fixtures';
import { addMember } from '../../testing/members';
import { goOnline } from '../../testing/messages';
import { rawHttp } from '../../testing/raw-http';
import { freshDatabaseUrl, startTestServer, TEST_START } from '../../testing/test-server';

const log = createLog({ write() {} });
const newPlace = async () => ({ dataDir: await scratchFolder(), databaseUrl: await freshDatabaseUrl() });

test('servers that start together agree on one generated key', async () => {
  const dataDir = await scratchFolder();
  const keys = await Promise.all(Array.from({ length: 12 }, () => loadKeys({ dataDir })));
  for (const loaded of keys) expect(loaded).toEqual(keys[0]);
  expect(readdirSync(dataDir)).toEqual(['signing-key']);
});

test('servers that start together migrate once, and an older one then refuses a newer database', async () => {
  const place = await newPlace();
  // SQLite blocks its whole process while it waits, so there the fault suite starts several processes.
  const opened = await Promise.all(
    (place.databaseUrl ? [1, 2, 3, 4] : [1]).map(() => openDatabase(place, log)),
  );
  await sql`insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')`.execute(
    opened[0],
  );
  await Promise.all(opened.map((db) => db.destroy()));
  await expect(openDatabase(place, log)).rejects.toThrow(/newer version of Tree Jobs.*9999-future/);
});

test("a start takes over a dead server's task without waiting for its lease", async () => {
  const place = await newPlace();
  const db = await openDatabase(place, log);
  await enqueue(db, TEST_START + HOUR_MS, 'mail', {
    to: 'rhian@example.com',
    subject: 'Left over',
    text: '',
  });
  await db.updateTable('tasks').set({ claimedBy: 'treejobs-dead', attempts: 1 }).execute();
  await db.destroy();
  const server = await serverForTest(place);
  expect(await server.mailTo('rhian@example.com')).toMatchObject([{ subject: 'Left over' }]);
});

test('a stop is first not ready but still serving, and then tells sockets to connect again', async () => {
  const server = await startTestServer();
  const member = await addMember(server);
  const device = await goOnline(server, member);
  expect(await rawHttp(server.url, '/readyz')).toMatchObject({ status: 200 });

  server.markStopping();
  expect(await rawHttp(server.url, '/readyz')).toMatchObject({
    status: 503,
    text: expect.stringContaining('stopping'),
  });
  expect(await member.api('GET /me')).toMatchObject({ id: member.id });
  await server.stop();
  expect(await device.closed).toBe(1012);
});
