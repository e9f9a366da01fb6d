import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../platform/clock';
import { serverForTest } from '../../testing/fixtures';
import { freshEmail, latestCode, PASSWORD, register, startRegistering } from '../../testing/registration';
import { startSmtpSink } from '../../testing/smtp-sink';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { sweepAccounts } from './sweep';

const server = serverForFile();
const post = (route, body) => server.client()(`POST /auth/${route}`, { body });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('registering, then the emailed code, gives a session whose subject is the new member', async () => {
  const email = freshEmail();
  const body = { email: `  ${email.toUpperCase()} `, password: PASSWORD, acceptTerms: true };
  const { challengeId } = await post('register', body);
  const code = await latestCode(server, email);
  const { token } = await post('verify', { challengeId, code: `${code.slice(0, 3)} ${code.slice(3)}` });

  const me = await server.client(token)('GET /me');
  expect(me).toMatchObject({ email, tier: 'free', accountType: null, displayName: null, business: null });
  expect(decodeJwt(token).sub).toBe(me.id);
  const row = await server.services.db.selectFrom('users').selectAll().where('id', '=', me.id).execute();
  expect(row[0].passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test("a stranger who registers an address first does not choose its owner's password", async () => {
  const { email } = await startRegistering(server, freshEmail(), "the stranger's choice");
  const strangers = { email, password: "the stranger's choice" };
  expect(await refusalOf(post('sign-in', strangers))).toMatchObject({ code: 'wrong_credentials' });

  await post('verify', await startRegistering(server, email));
  expect(await refusalOf(post('sign-in', strangers))).toMatchObject({ code: 'wrong_credentials' });
  expect(await post('sign-in', { email, password: PASSWORD })).toHaveProperty('token');
});

test.each([
  [{ email: 'rhian at example.com' }, 'email'],
  [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
  [{ password: 'too short' }, 'password'],
  [{ password: 'x'.repeat(129) }, 'password'],
  [{ password: 'qwertyuiop' }, 'password'],
  [{ password: 'Password123' }, 'password'],
  [{ acceptTerms: false }, 'acceptTerms'],
])('%j is refused beside its field', async (fault, field) => {
  const body = { email: freshEmail(), password: PASSWORD, acceptTerms: true, ...fault };
  expect(await refusalOf(post('register', body))).toMatchObject({ status: 422, errors: [{ field }] });
});

test('a code works once, even when sent several times at once', async () => {
  const challenge = await startRegistering(server);
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => post('verify', challenge)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await refusalOf(post('verify', challenge))).toMatchObject({ code: 'wrong_code' });
});

test('two registrations of one address make one account', async () => {
  const first = await startRegistering(server);
  const second = await startRegistering(server, first.email);
  const outcomes = await Promise.allSettled([post('verify', first), post('verify', second)]);
  expect(outcomes.map(({ reason }) => reason?.problem.code ?? 'ok').sort()).toEqual(['conflict', 'ok']);
});

test('a code lasts ten minutes, and Resend replaces it', async () => {
  const challenge = await startRegistering(server);
  server.setTime(TEST_START + 10 * MINUTE_MS);
  expect((await refusalOf(post('verify', challenge))).detail).toMatch(/run out/);

  await post('resend', challenge);
  const code = await latestCode(server, challenge.email);
  server.setTime(TEST_START + 20 * MINUTE_MS - 1);
  if (code !== challenge.code) await refusalOf(post('verify', challenge));
  expect(await post('verify', { ...challenge, code })).toHaveProperty('token');
});

test('only five of many parallel guesses are judged, and then even the right code fails', async () => {
  const challenge = await startRegistering(server);
  const guess = () => refusalOf(post('verify', { ...challenge, code: otherThan(challenge.code) }));
  const problems = await Promise.all(Array.from({ length: 20 }, guess));
  expect(problems.filter(({ code }) => code === 'wrong_code')).toHaveLength(5);
  expect(await refusalOf(post('verify', challenge))).toMatchObject({ status: 429 });

  await post('resend', challenge);
  const code = await latestCode(server, challenge.email);
  expect(await post('verify', { ...challenge, code })).toHaveProperty('token');
});

test('one registration sends five emails at most', async () => {
  const challenge = await startRegistering(server);
  await Promise.allSettled(Array.from({ length: 7 }, () => post('resend', challenge)));
  expect(await server.mailTo(challenge.email)).toHaveLength(5);
});

test('an address with an account answers like one without, and its owner is told', async () => {
  async function answersFor(email, start) {
    const { challengeId, ...rest } = await post(start, { email, password: PASSWORD, acceptTerms: true });
    const code = otherThan((await latestCode(server, email)) ?? '0');
    const finish = start === 'register' ? 'verify' : 'reset-password';
    const answers = [rest, challengeId.length];
    for (let tries = 0; tries < 6; tries++) {
      answers.push(await refusalOf(post(finish, { challengeId, code, password: PASSWORD })));
    }
    answers.push(await post('resend', { challengeId }));
    answers.push(await refusalOf(post('sign-in', { email, password: 'not the password' })));
    return answers;
  }
  const [{ email: known }, unknown] = [await register(server), freshEmail()];

  expect(await answersFor(known, 'register')).toEqual(await answersFor(unknown, 'register'));
  expect((await server.mailTo(known)).at(-1).subject).toMatch(/already have/);
  expect(await latestCode(server, known)).toBeUndefined();

  expect(await answersFor(known, 'forgot-password')).toEqual(await answersFor(unknown, 'forgot-password'));
  expect((await server.mailTo(unknown)).at(-1).subject).toMatch(/No Tree Jobs account/);
});

test('a code that is waiting to be sent cannot be read in the database, and is dropped once stale', async () => {
  const smtp = await startSmtpSink();
  const { client, services, drainTasks, setTime } = await serverForTest({ smtpUrl: smtp.url });
  smtp.answers.push(451);
  const body = { email: freshEmail(), password: PASSWORD, acceptTerms: true };
  await client()('POST /auth/register', { body });
  await drainTasks();

  const [code] = smtp.received[0].text.match(/\d{6}/);
  const rowsOf = (table) => services.db.selectFrom(table).selectAll().execute();
  expect(await rowsOf('tasks')).toHaveLength(1);
  const stored = JSON.stringify(await Promise.all(['tasks', 'challenges', 'throttles'].map(rowsOf)));
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${PASSWORD}|127\\.0\\.0\\.1`));

  setTime(TEST_START + HOUR_MS);
  await drainTasks();
  expect([smtp.received.length, await rowsOf('tasks')]).toEqual([1, []]);
  await smtp.stop();
});

test('the sweep deletes what has run out and nothing else', async () => {
  const own = await serverForTest();
  await register(own);
  await startRegistering(own);
  async function leftAfter(elapsed) {
    own.setTime(TEST_START + elapsed);
    await sweepAccounts(own.services);
    const has = async (table) => (await own.services.db.selectFrom(table).select('id').execute()).length > 0;
    return Promise.all(['challenges', 'throttles', 'sessions'].map(has));
  }
  expect(await leftAfter(30 * MINUTE_MS)).toEqual([true, true, true]);
  expect(await leftAfter(DAY_MS)).toEqual([false, false, true]);
  expect(await leftAfter(30 * DAY_MS)).toEqual([false, false, false]);
});
