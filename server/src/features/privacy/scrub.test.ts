import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { serverForTest } from '../../testing/fixtures';
import { addMember } from '../../testing/members';
import { givePasswords } from '../../testing/passwords';
import { deleteAccount } from '../../testing/privacy';

test.runIf(!inject('postgresUrl'))(
  'a large SQLite file is rewritten once, in the night after its deletions',
  async () => {
    const server = await serverForTest();
    const { db } = server.services;
    await sql`create table ballast as select zeroblob(17000000)`.execute(db);
    await sql`drop table ballast`.execute(db);
    const freePages = async () => (await sql`pragma freelist_count`.execute(db)).rows[0].freelist_count;

    const members = [await addMember(server), await addMember(server)];
    await givePasswords(server, ...members);
    for (const member of members) await deleteAccount(member);
    await server.drainTasks();
    const queued = await db.selectFrom('tasks').select(['kind', 'runAt']).execute();
    expect(queued).toEqual([{ kind: 'rewriteSqlite', runAt: Date.parse('2027-07-02T02:00:00Z') }]);
    expect(await freePages()).toBeGreaterThan(1000);

    server.setTime(queued[0].runAt);
    await server.drainTasks();
    expect(await freePages()).toBe(0);
  },
);
