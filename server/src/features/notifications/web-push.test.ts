import { createPublicKey } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../../platform/clock';
import { readConfig } from '../../platform/config';
import { loadKeys } from '../../platform/keys';
import { isPushService, vapidKeys } from '../../platform/push/web';
import { addMember } from '../../testing/members';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { startWebPushMock } from '../../testing/web-push-mock';
import { notify } from './notify';

const service = await startWebPushMock();
const server = serverForFile({ webPushHosts: [service.host] });

const NOTICE = { topic: 'team', title: '🌳'.repeat(500), body: '🌳'.repeat(2000), href: '/business' };
const register = ({ api }, { address, keys }) => api('PUT /push/device', { body: { address, keys } });

async function pushToBrowser(status = 201) {
  const member = await addMember(server);
  const browser = Object.assign(service.subscribe(), { status });
  await register(member, browser);
  await notify(server.services, [member.id], NOTICE);
  await server.drainTasks();
  return { member, browser };
}

test('a push is encrypted for its browser, under 3 KB, and signed with the published key', async () => {
  const { member, browser } = await pushToBrowser();
  const [{ push, headers, bytes }] = browser.received;
  expect(push).toMatchObject({ title: `${'🌳'.repeat(119)}…`, href: '/business' });
  expect(bytes).toBeLessThan(3000);

  const { key } = await member.api('GET /push/key');
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  const [, jwt, sentKey] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization);
  const { payload } = await jwtVerify(
    jwt,
    createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } }),
  );
  expect([sentKey, payload.aud, payload.sub]).toEqual([
    key,
    `http://${service.host}`,
    'mailto:no-reply@localhost',
  ]);
  // What a restart would find in the data folder.
  expect(vapidKeys(await loadKeys(server.services.config)).publicKey).toBe(key);
});

test.each([
  { status: 403, isRetried: false, emails: 1 },
  { status: 404, isRetried: false, emails: 1 },
  { status: 410, isRetried: false, emails: 1 },
  { status: 400, isRetried: false, emails: 0 },
  { status: 429, isRetried: true, emails: 0 },
  { status: 503, isRetried: true, emails: 0 },
])(
  'an answer of $status: retried $isRetried, with $emails email instead',
  async ({ status, isRetried, emails }) => {
    const { member, browser } = await pushToBrowser(status);
    expect(server.logged.at(-1)).toContain(`answered ${status}`);
    browser.status = 201;
    server.setTime(TEST_START + MINUTE_MS);
    expect(await server.mailTo(member.email)).toHaveLength(emails);
    expect(browser.attempts).toBe(isRetried ? 2 : 1);
  },
);

test('a service that never answers is given up on, and tried again later', async () => {
  const member = await addMember(server);
  const browser = Object.assign(service.subscribe(), { status: null });
  await register(member, browser);
  const timeout = AbortSignal.timeout.bind(AbortSignal);
  const hurried = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => timeout(50));
  onTestFinished(() => hurried.mockRestore());
  await notify(server.services, [member.id], NOTICE);
  await server.drainTasks();
  expect(server.logged.at(-1)).toMatch(/timeout.*will be tried again/);

  hurried.mockRestore();
  browser.status = 201;
  server.setTime(TEST_START + MINUTE_MS);
  await server.drainTasks();
  expect(browser.received).not.toEqual([]);
});

test('a subscription is refused for an unlisted service, or for keys that cannot be used', async () => {
  const member = await addMember(server);
  const unlisted = (await startWebPushMock()).subscribe();
  expect(await refusalOf(register(member, unlisted))).toMatchObject({
    status: 422,
    errors: [{ field: 'address' }],
  });

  const { address, keys } = service.subscribe();
  for (const fault of [{ auth: 'short' }, { p256dh: `B${'A'.repeat(86)}` }]) {
    const refusal = await refusalOf(register(member, { address, keys: { ...keys, ...fault } }));
    expect(refusal).toMatchObject({ status: 422, errors: [{ field: 'keys' }] });
  }
});

test.each([
  ['https://push.example/a', true],
  ['https://PUSH.example:443/a', true],
  ['https://eu.wild.example/a', true],
  ['http://push.example/a', false],
  ['https://push.example:8443/a', false],
  ['https://push.example.other.example/a', false],
  ['https://notwild.example/a', false],
  ['https://push.example@other.example/a', false],
  ['push.example', false],
])('the list of hosts reads %s as %s', (endpoint, isAllowed) => {
  const config = readConfig({ TREEJOBS_WEB_PUSH_HOSTS: 'Push.example, *.wild.example' });
  expect(isPushService(config, endpoint)).toBe(isAllowed);
});
