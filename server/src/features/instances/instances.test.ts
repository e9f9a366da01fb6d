import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from '@treejobs/domain/messages/frames';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../../platform/clock';
import { DatabaseUnavailable } from '../../platform/database/failures';
import { inTransaction } from '../../platform/database/transaction';
import { createPeers } from '../../platform/instances/peers';
import { claim, releaseAbandoned } from '../../platform/tasks/claims';
import { enqueue } from '../../platform/tasks/queue';
import { serverForTest } from '../../testing/fixtures';
import { eventually } from '../../testing/instances';
import { addMember } from '../../testing/members';
import { addPair, goOnline, say, viewThread } from '../../testing/messages';
import { addPhone } from '../../testing/push';
import { rawHttp } from '../../testing/raw-http';
import { freshEmail } from '../../testing/registration';
import {
  refusalOf,
  serverForFile,
  startTestServer,
  TEST_START,
  type TestServer,
} from '../../testing/test-server';
import { countAttempt, LIMITS } from '../accounts/throttle';

describe.runIf(inject('postgresUrl'))('two servers on one PostgreSQL', () => {
  const one = serverForFile();
  let two: TestServer;
  beforeAll(async () => {
    const { databaseUrl, dataDir } = one.services.config;
    two = await startTestServer({ databaseUrl, dataDir });
    await vi.waitUntil(
      () => [one, two].every(({ services }) => services.peers.census().servers === 2),
      20_000,
    );
  });
  afterAll(() => two.stop());

  test('a message crosses, however long, and whoever is online at the other server gets no push', async () => {
    const { ann, bob, thread } = await addPair(one);
    const phone = await addPhone(one, bob);
    const his = await goOnline(two, bob);
    await eventually(() => one.services.live.isOnline(bob.id)).toBe(true);

    // 16,000 bytes of the same character, so that some of its parts are equal.
    const sent = [await say(ann, thread, '🌳'.repeat(4000)), await say(ann, thread, 'On site at 8')];
    await eventually(() => his.heard('message').map(({ message }) => message)).toEqual(sent);
    expect(await one.pushesTo(phone)).toEqual([]);
    expect((await viewThread(ann, thread)).other.isOnline).toBe(true);

    his.socket.close();
    await eventually(async () => (await viewThread(ann, thread)).other.isOnline).toBe(false);
  });

  test('a burst of events crosses in order, once each', async () => {
    const [userId, heard] = [randomUUID(), []];
    onTestFinished(two.services.live.listen(userId, ({ seq }) => heard.push(seq)));
    const numbers = Array.from({ length: 3000 }, (_, seq) => seq);
    for (const seq of numbers) {
      one.services.live.publish(one.services.db, [userId], { type: 'read', threadId: 'x', seq });
      if (seq % 700 === 0) await new Promise(setImmediate);
    }
    await eventually(() => heard).toEqual(numbers);
  });

  test('signing out at one closes the socket at the other', async () => {
    const ann = await addMember(one);
    const device = await goOnline(two, ann);
    await ann.api('POST /auth/sign-out');
    expect(await device.closed).toBe(CLOSE_CODES.signedOut);
    expect((await refusalOf(two.client(ann.token)('GET /me'))).code).toBe('signed_out');
  });

  test('guesses at one count at the other', async () => {
    const body = { email: freshEmail(), password: 'not the password' };
    for (let guess = 0; guess < LIMITS.passwordGuess.pair; guess++) {
      await countAttempt(one.services, { action: 'passwordGuess', email: body.email, ip: '127.0.0.1' });
    }
    expect((await refusalOf(two.client()('POST /auth/sign-in', { body }))).code).toBe('too_many_attempts');
  });

  test('after a cut line, devices on both sides are told to catch up, and events cross again', async () => {
    const { ann, bob, thread } = await addPair(one);
    const [hers, his] = [await goOnline(one, ann), await goOnline(two, bob)];
    const { db, peers } = two.services;
    await sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = ${peers.ownName}`.execute(
      db,
    );
    for (const device of [hers, his]) await eventually(() => device.heard('ready').length).toBeGreaterThan(1);

    await eventually(() => one.services.live.isOnline(bob.id)).toBe(true);
    await say(ann, thread, 'Back again');
    await eventually(() => his.heard('message')).toHaveLength(1);
    expect(await rawHttp(two.url, '/readyz')).toMatchObject({ status: 200 });
  });

  test("a server that goes leaves nobody online, and its people's unread messages are pushed", async () => {
    const { ann, bob, thread } = await addPair(one);
    const phone = await addPhone(one, bob);
    const hers = await goOnline(one, ann);
    const third = createPeers(one.services.log, one.services.keys);
    third.setOwnDevices(bob.id, 1);
    await third.join(one.services.config.databaseUrl);
    await eventually(() => one.services.live.isOnline(bob.id)).toBe(true);
    await say(ann, thread, 'Chipper is here');
    expect(await one.pushesTo(phone)).toEqual([]);

    await third.leave();
    await eventually(() => hers.heard('presence')).toContainEqual({
      type: 'presence',
      userId: bob.id,
      isOnline: false,
    });
    await eventually(() => one.pushesTo(phone)).toMatchObject([{ body: 'Chipper is here' }]);
  });

  test('a claim passes over a locked task without waiting for it', async () => {
    const later = { ...one.services, clock: { now: () => TEST_START + MINUTE_MS } };
    const mail = (to) => ({ to, subject: '', text: '' });
    await enqueue(later.db, later.clock.now(), 'mail', mail('first'), mail('second'));
    await inTransaction(later, async (inside) => {
      const held = await claim(inside, 'mail', 1);
      const rest = await claim(later, 'mail', 8);
      expect([...held, ...rest].map(({ payload }) => JSON.parse(payload).to).sort()).toEqual([
        'first',
        'second',
      ]);
    });

    await releaseAbandoned(two.services);
    const left = await later.db
      .deleteFrom('tasks')
      .where('lane', '=', 'mail')
      .returning('claimedBy')
      .execute();
    expect(left).toEqual([1, 2].map(() => ({ claimedBy: one.services.peers.ownName })));
  });

  test('a connection lost in the middle of a transaction undoes it, and harms nothing else', async () => {
    const { id, api } = await addMember(one, 'Before');
    const change = inTransaction(one.services, async ({ db }) => {
      await db.updateTable('users').set({ displayName: 'After' }).where('id', '=', id).execute();
      const { rows } = await sql`select pg_backend_pid() as pid`.execute(db);
      await sql`select pg_terminate_backend(${rows[0].pid}, 10000)`.execute(two.services.db);
    });
    await expect(change).rejects.toBeInstanceOf(DatabaseUnavailable);
    expect(await api('GET /me')).toMatchObject({ displayName: 'Before' });
  });

  test('while the database takes no connections the answer is a 503 that says so, and then it heals', async () => {
    const own = await serverForTest();
    const { api } = await addMember(own);
    const name = new URL(own.services.config.databaseUrl).pathname.slice(1);
    const allow = (isAllowed) =>
      sql`alter database ${sql.id(name)} allow_connections ${sql.lit(isAllowed)}`.execute(one.services.db);
    await allow(false);
    // Until none is left, since one may have been opening at that moment.
    const dropAll = sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}`;
    await eventually(async () => (await dropAll.execute(one.services.db)).rows).toEqual([]);
    await eventually(async () => (await rawHttp(own.url, '/readyz')).status).toBe(503);
    await eventually(() => api('GET /me').catch(({ problem }) => problem)).toMatchObject({
      status: 503,
      detail: expect.stringContaining("database can't be reached"),
    });

    await allow(true);
    await eventually(async () => (await rawHttp(own.url, '/readyz')).status).toBe(200);
    await api('GET /me');
  });

  test('a server with another signing key is reported', async () => {
    const stranger = createPeers(one.services.log, { sessions: new Uint8Array(32) });
    await stranger.join(one.services.config.databaseUrl);
    onTestFinished(stranger.leave);
    await eventually(() => two.logged.join()).toContain('different signing key');
  });
});
