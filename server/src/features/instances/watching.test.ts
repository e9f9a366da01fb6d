/** What an operator sees, and what the public must not: logs, metrics and rate limits. */
import { sql } from 'kysely';
import { describe, expect, inject, test } from 'vitest';
import { MINUTE_MS } from '../../platform/clock';
import { readConfig } from '../../platform/config';
import { networkOf } from '../../platform/http/network';
import { productionSettings, serverForTest } from '../../testing/fixtures';
import { eventually } from '../../testing/instances';
import { addMember } from '../../testing/members';
import { addPair, goOnline, say } from '../../testing/messages';
import { rawHttp } from '../../testing/raw-http';
import { serverForFile, TEST_START } from '../../testing/test-server';

const TOKEN = 'm'.repeat(32);
const SECRET = 'gate code 4417';

const server = serverForFile({
  running: readConfig({ TREEJOBS_LOG_LEVEL: 'info', TREEJOBS_METRICS_TOKEN: TOKEN }).running,
});

describe('the log', () => {
  test('has a line for each request, with its pattern and nothing that was sent', async () => {
    const { ann, thread } = await addPair(server);
    await say(ann, thread, SECRET);
    for (const path of [
      '/api/v1/postcodes/SY231AA?lat=52.41',
      '/connect/SY231AA',
      '/SY231AA.png',
      '/SY231AA%E0',
    ]) {
      await rawHttp(server.url, path);
    }
    await eventually(() => server.logged.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/api/v1/threads/:id/messages', status: 201 }),
    );
    for (const text of [SECRET, thread.id, ann.token, 'SY231AA', 'lat='])
      expect(server.logged.join()).not.toContain(text);
  });

  test('keeps the cause of an error, and none of the values that it quotes', async () => {
    const { db, log } = server.services;
    const { id, email } = await addMember(server);
    const other = await addMember(server);
    const failures = [
      () => db.updateTable('users').set({ email }).where('id', '=', other.id).execute(),
      () => db.updateTable('users').set({ displayName: SECRET, email: null }).where('id', '=', id).execute(),
      async () => JSON.parse(SECRET),
      () =>
        Promise.reject(
          new Error('Refused', { cause: new Error(`No "it's\n    at "${SECRET}" for <${email}>`) }),
        ),
      () => Promise.reject(new Error('GET https://example.com/4417 failed')),
      () => Promise.reject(SECRET),
      ...(inject('postgresUrl') ? [() => sql`select ${SECRET}::integer`.execute(db)] : []),
    ];
    const before = server.logged.length;
    for (const fail of failures) await fail().catch((err) => log.error({ err }, 'Failed'));

    const errors = server.logged.slice(before).flatMap((line) => JSON.parse(line).err ?? []);
    expect(errors).toHaveLength(failures.length);
    expect(errors[0]).toMatchObject({
      code: expect.stringMatching(/23505|UNIQUE/),
      stack: expect.any(String),
    });
    expect(JSON.stringify(errors)).not.toMatch(/gate code|example\.com/);
  });
});

describe('metrics', () => {
  const scrape = ({ url }, token) =>
    rawHttp(url, '/metrics', { headers: token && { authorization: `Bearer ${token}` } });

  test('count requests by pattern, sockets and tasks', async () => {
    const { ann, thread } = await addPair(server);
    await goOnline(server, ann);
    await ann.api('GET /threads/{id}', { params: { id: thread.id } });
    const { text } = await scrape(server, TOKEN);
    expect(text).toContain('_count{method="GET",route="/api/v1/threads/:id",status="200"} 1');
    expect(text.split('\n')).toEqual(
      expect.arrayContaining([
        'treejobs_sockets 1',
        'treejobs_database_up 1',
        'treejobs_tasks{lane="mail",state="due"} 0',
      ]),
    );
    expect(text).not.toContain(thread.id);
  });

  test("are hidden without the token, even from a member or from the server's own machine", async () => {
    for (const token of [undefined, 'guess', (await addMember(server)).token]) {
      expect(await scrape(server, token)).toMatchObject({ status: 404 });
    }
  });
});

test('production limits each account and each network behind its proxy, and hides metrics by default', async () => {
  const own = await serverForTest({
    ...(await productionSettings()),
    running: readConfig({ TREEJOBS_ACCOUNT_RATE: '5', TREEJOBS_NETWORK_RATE: '3' }).running,
  });
  const [ann, bob, cai] = [await addMember(own), await addMember(own), await addMember(own)];
  const ask = (from, token, path = token ? '/api/v1/me' : '/api/v1/site') =>
    rawHttp(own.url, path, { headers: { 'x-forwarded-for': from, authorization: `Bearer ${token}` } });
  async function statuses(times, from, token) {
    const answers = [];
    for (let time = 0; time < times; time++) answers.push((await ask(from(time), token)).status);
    return answers;
  }
  const office = () => '203.0.113.1';

  // People who are signed in don't use up their network's share.
  expect(await statuses(5, office, ann.token)).toEqual([200, 200, 200, 200, 200]);
  expect(await statuses(5, office, bob.token)).toEqual([200, 200, 200, 200, 200]);
  await ann.signInAgain();
  expect(await ask('203.0.113.2', ann.token)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '60' },
  });

  // The proxy adds the last address. Any before it are the visitor's own invention.
  expect(await statuses(4, (time) => `198.51.100.${time}, ${office()}`)).toEqual([200, 200, 200, 429]);
  expect(await statuses(1, office, 'forged')).toEqual([429]);
  expect(await statuses(1, office, cai.token)).toEqual([200]);
  expect(await ask(office(), undefined, '/readyz')).toMatchObject({ status: 200 });
  expect(await statuses(1, () => '203.0.113.3')).toEqual([200]);

  own.setTime(TEST_START + MINUTE_MS);
  expect([...(await statuses(1, office)), ...(await statuses(1, office, ann.token))]).toEqual([200, 200]);
  const { status, headers } = await ask('203.0.113.4', undefined, '/metrics');
  expect(status).toBe(404);
  expect(headers['content-security-policy']).toMatch(
    /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
  );
});

test.each([
  ['203.0.113.9', '::ffff:203.0.113.9'],
  ['203.0.113.9', '203.0.113.9:51234'],
  ['2001:db8:1:2::1', '2001:db8:1:2:ffff::9'],
  ['2001:db8:1:2::1', '[2001:db8:1:2::7]:443'],
])('%s and %s are one network', (one, other) => {
  expect(networkOf(other)).toBe(networkOf(one));
  expect(networkOf(other)).not.toBe(networkOf('2001:db8:1:3::1'));
});

test('production has limits and a request log unless they are turned off', () => {
  const production = { TREEJOBS_PUBLIC_URL: 'https://jobs.example.com' };
  expect(readConfig(production).running).toMatchObject({
    logLevel: 'info',
    accountRate: 6000,
    networkRate: 30_000,
  });
  const changed = readConfig({
    ...production,
    TREEJOBS_ACCOUNT_RATE: 'Off',
    TREEJOBS_NETWORK_RATE: '120,000',
  });
  expect(changed.running).toMatchObject({ accountRate: Number.POSITIVE_INFINITY, networkRate: 120_000 });
  expect(() => readConfig({ TREEJOBS_ACCOUNT_RATE: '0' })).toThrow('TREEJOBS_ACCOUNT_RATE must be');
});
