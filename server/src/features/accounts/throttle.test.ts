import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../platform/clock';
import { productionSettings, serverForTest } from '../../testing/fixtures';
import { rawHttp } from '../../testing/raw-http';
import { freshEmail, latestCode, PASSWORD, register } from '../../testing/registration';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { countAttempt, LIMITS } from './throttle';

const server = serverForFile();
const post = (route, body) => server.client()(`POST /auth/${route}`, { body });
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const isAllowed = (email, ip) =>
  countAttempt(server.services, { action: 'passwordGuess', email, ip }).then(
    () => true,
    (refusal) => refusal.code !== 'too_many_attempts',
  );
const countTrue = (answers) => answers.filter(Boolean).length;

test('ten of many parallel guesses are judged, and the wait is a quarter of an hour', async () => {
  const { email } = await register(server);
  const problems = await times(30, (n) => refusalOf(post('sign-in', { email, password: `guess ${n}` })));
  expect(problems.filter(({ code }) => code === 'wrong_credentials')).toHaveLength(10);

  const rightOne = () => post('sign-in', { email, password: PASSWORD });
  expect(await refusalOf(rightOne())).toMatchObject({
    status: 429,
    detail: expect.stringMatching(/15 minutes/),
  });
  server.setTime(TEST_START + 15 * MINUTE_MS);
  expect(await rightOne()).toHaveProperty('token');
});

test('right passwords are not counted', async () => {
  const { email } = await register(server);
  for (let count = 0; count < 12; count++) {
    expect(await post('sign-in', { email, password: PASSWORD })).toHaveProperty('token');
  }
});

test('a stranger who never stops does not lock the owner out', async () => {
  const { email } = await register(server);
  await times(200, () => isAllowed(email, '203.0.113.9'));
  expect(await post('sign-in', { email, password: PASSWORD })).toHaveProperty('token');
});

test('guesses from many networks share one limit, which a reset lifts', async () => {
  const { email } = await register(server);
  expect(countTrue(await times(80, (n) => isAllowed(email, `198.51.100.${n}`)))).toBe(50);
  expect(await refusalOf(post('sign-in', { email, password: PASSWORD }))).toMatchObject({ status: 429 });

  const { challengeId } = await post('forgot-password', { email });
  await post('reset-password', { challengeId, code: await latestCode(server, email), password: PASSWORD });
  expect(await post('sign-in', { email, password: PASSWORD })).toHaveProperty('token');
});

test('one network cannot try a password against endless addresses', async () => {
  const { network } = LIMITS.passwordGuess;
  expect(countTrue(await times(network + 5, () => isAllowed(freshEmail(), '203.0.113.50')))).toBe(network);
});

test('an IPv6 /64 is one network', async () => {
  const email = freshEmail();
  expect(countTrue(await times(15, (n) => isAllowed(email, `2001:db8:0:1::${n + 1}`)))).toBe(10);
  expect(await isAllowed(email, '2001:db8:0:2::1')).toBe(true);
});

test('fresh challenges do not buy endless guesses at a code', async () => {
  const email = freshEmail();
  const codes = [];
  for (let round = 0; round < 5; round++) {
    const { challengeId } = await post('forgot-password', { email });
    const guess = () =>
      refusalOf(post('reset-password', { challengeId, code: '123456', password: PASSWORD }));
    codes.push(...(await times(5, guess)).map(({ code }) => code));
  }
  expect(codes.filter((code) => code === 'wrong_code')).toHaveLength(20);
});

test('one address cannot be flooded with email, but a whole firm can register from one office', async () => {
  const email = freshEmail();
  await times(15, () => post('forgot-password', { email }).catch(() => {}));
  expect(await server.mailTo(email)).toHaveLength(10);

  const body = { password: PASSWORD, acceptTerms: true };
  for (let batch = 0; batch < 20; batch++) {
    await times(10, () => post('register', { ...body, email: freshEmail() }));
  }
  expect((await register(server)).token).toBeTruthy();
});

test.each([
  [['loopback'], 401],
  [['10.0.0.5'], 429],
])('with %j trusted, a changed X-Forwarded-For gets %i', async (trustedProxies, status) => {
  const { url } = await serverForTest({ ...(await productionSettings()), trustedProxies });
  const guessFrom = (ip) =>
    rawHttp(url, '/api/v1/auth/sign-in', {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': ip },
      body: JSON.stringify({ email: 'a@example.com', password: 'a guess' }),
    });
  await times(10, () => guessFrom('203.0.113.1'));
  expect(await guessFrom('203.0.113.1')).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
  expect(await guessFrom('203.0.113.2')).toMatchObject({ status });
});
