import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../platform/clock';
import { addMember } from '../../testing/members';
import { givePasswords } from '../../testing/passwords';
import { PASSWORD } from '../../testing/registration';
import { outcomesOf } from '../../testing/teams';
import { serverForFile, TEST_START } from '../../testing/test-server';
import { deviceName } from './device-name';

const server = serverForFile();

const WEBKIT = 'AppleWebKit/537.36 (KHTML, like Gecko)';

test.each([
  [
    `Mozilla/5.0 (Windows NT 10.0; Win64; x64) ${WEBKIT} Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0`,
    'Edge on Windows',
  ],
  [`Mozilla/5.0 (Linux; Android 10; K) ${WEBKIT} Chrome/140.0.0.0 Mobile Safari/537.36`, 'Chrome on Android'],
  [
    `Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) ${WEBKIT} Version/18.6 Safari/604.1`,
    'Safari on iPhone',
  ],
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10.15; rv:142.0) Gecko/20100101 Firefox/142.0', 'Firefox on Mac'],
  ['TreeJobs/1 CFNetwork/3826.500.131 Darwin/24.5.0', 'The app on iPhone or iPad'],
  ['<script>', null],
])('%s is %s', (userAgent, name) => expect(deviceName(userAgent)).toBe(name));

async function signInOnPhone({ email }) {
  const response = await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'user-agent': 'okhttp/4.12.0' },
    body: JSON.stringify({ email, password: PASSWORD }),
  });
  return server.client((await response.json()).token);
}

test('my sessions are listed with this one first, and I can end one or all the others', async () => {
  const member = await addMember(server);
  await givePasswords(server, member);
  const older = await signInOnPhone(member);
  server.setTime(TEST_START + 2 * HOUR_MS);
  const newer = await signInOnPhone(member);

  const { items } = await member.api('GET /me/sessions');
  expect(items).toMatchObject([
    { device: 'Unknown device', isCurrent: true },
    { device: 'The app on Android', isCurrent: false, lastSeenAt: '2027-07-01T11:00:00.000Z' },
    { device: 'The app on Android', isCurrent: false, lastSeenAt: '2027-07-01T09:00:00.000Z' },
  ]);
  await member.api('DELETE /me/sessions/{id}', { params: items[1] });
  expect([await outcomesOf(newer('GET /me')), await outcomesOf(older('GET /me'))]).toEqual([
    ['signed_out'],
    ['ok'],
  ]);
  await member.api('DELETE /me/sessions');
  expect(await outcomesOf(older('GET /me'))).toEqual(['signed_out']);
  expect((await member.api('GET /me/sessions')).items).toHaveLength(1);
});

test('a session that has run out is not listed', async () => {
  const member = await addMember(server);
  server.setTime(TEST_START + 31 * DAY_MS);
  await member.signInAgain();
  expect((await member.api('GET /me/sessions')).items).toHaveLength(1);
});
