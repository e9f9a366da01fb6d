import fs, { fstatSync, statSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../../testing/fixtures';
import { sqliteDialect } from './sqlite';

/** Holds each sync until the test lets it reach the disk. */
function holdSyncs() {
  const syncs = [];
  const { fdatasync } = fs;
  const spy = vi.spyOn(fs, 'fdatasync').mockImplementation((file, done) => {
    syncs.push({ file, finish: () => fdatasync(file, done) });
  });
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
  return { syncs, nextSync: () => vi.waitUntil(() => syncs.shift(), { interval: 1, timeout: 20_000 }) };
}

test('a write is answered only after a sync that began after it, and reads go on meanwhile', async () => {
  const file = join(await scratchFolder(), 'trees.sqlite');
  const db = new Kysely({ dialect: sqliteDialect(file) });
  const { syncs, nextSync } = holdSyncs();
  const answered = [];
  const write = (name, run) => run.then(() => answered.push(name));
  const names = async () => (await sql`select name from trees`.execute(db)).rows.map(({ name }) => name);

  const first = write('table', sql`create table trees (name text)`.execute(db));
  const firstSync = await nextSync();
  expect(fstatSync(firstSync.file).ino).toBe(statSync(`${file}-wal`).ino);
  const later = [
    write('oak', sql`insert into trees values ('oak') returning name`.execute(db)),
    write(
      'ash',
      db.transaction().execute((trx) => sql`insert into trees values ('ash')`.execute(trx)),
    ),
  ];
  await expect.poll(names).toEqual(['oak', 'ash']);
  expect(answered).toEqual([]);

  firstSync.finish();
  await first;
  const secondSync = await nextSync();
  expect(answered).toEqual(['table']);
  secondSync.finish();
  await Promise.all(later);
  expect(answered.toSorted()).toEqual(['ash', 'oak', 'table']);
  await db.destroy();
  expect(syncs).toEqual([]);
});
