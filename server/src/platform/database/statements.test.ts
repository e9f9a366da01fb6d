import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForFile, TEST_START } from '../../testing/test-server';
import { DAY_MS } from '../clock';
import { template } from './template';

const server = serverForFile();

test('a template is built once, and reads the clock and its values on each use', async () => {
  let builds = 0;
  const echo = template(({ clock }, { word }) => {
    builds++;
    return sql`select cast(${clock.now()} as bigint) as now, ${clock.today()} as today, ${word} as word, ${'fixed'} as fixed`;
  });
  const read = async (word) => (await echo(server.services, { word }).execute(server.services.db)).rows;

  for (const [now, word] of [
    [TEST_START, "it's $1 or ?"],
    [TEST_START + DAY_MS, 'oak'],
  ]) {
    server.setTime(now);
    expect(await read(word)).toEqual([{ now, today: server.services.clock.today(), word, fixed: 'fixed' }]);
  }
  expect(builds).toBe(1);
});

test("arithmetic on a template's blank throws", () => {
  const yesterday = template(({ clock }) => sql`select ${clock.now() - DAY_MS}`);
  expect(() => yesterday(server.services)).toThrow(TypeError);
});

test('a statement that has run before follows a table that has since gained a column', () =>
  server.services.db.connection().execute(async (db) => {
    await sql`create table trees (name text)`.execute(db);
    await sql`insert into trees values ('oak')`.execute(db);
    const read = () => db.selectFrom('trees').selectAll().where('name', '=', 'oak').limit(1).execute();
    expect(await read()).toEqual([{ name: 'oak' }]);
    await sql`alter table trees add column height integer default 20`.execute(db);
    expect(await read()).toEqual([{ name: 'oak', height: 20 }]);
  }));

test('queries go on working after more kinds of them than a connection keeps', async () => {
  for (let kind = 0; kind < 520; kind++) {
    const { rows } = await sql`select ${sql.lit(kind)} as kind, ${'ash'} as word`.execute(server.services.db);
    expect(rows).toEqual([{ kind, word: 'ash' }]);
  }
});
