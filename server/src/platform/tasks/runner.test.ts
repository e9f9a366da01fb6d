import { expect, onTestFinished, test } from 'vitest';
import { serverForFile, TEST_START } from '../../testing/test-server';
import { createClock, DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';
import { enqueueSealedMail } from '../mail/tasks';
import { enqueue } from './queue';
import { PermanentFailure, startTaskRunner } from './runner';

const server = serverForFile();
/** These runners live in the future, so the server's own never finds their tasks due. */
const LATER = TEST_START + 100 * DAY_MS;

function runnerAt(time, mail) {
  const runner = startTaskRunner({ ...server.services, clock: createClock(() => time.now) }, { mail });
  onTestFinished(runner.stop);
  return runner;
}
const add = (to, db = server.services.db) => enqueue(db, LATER, 'mail', { to, subject: '', text: '' });
const waiting = () => server.services.db.selectFrom('tasks').selectAll().execute();

test('three runners share the tasks, run each once and delete it', async () => {
  const names = Array.from({ length: 60 }, (_, index) => `task ${index}`);
  for (const name of names) await add(name);
  const done = [];
  const runners = [1, 2, 3].map(() => runnerAt({ now: LATER }, async ({ to }) => void done.push(to)));
  await Promise.all(runners.map(({ drain }) => drain()));
  expect(done.sort()).toEqual(names.sort());
  expect(await waiting()).toEqual([]);
});

test('a sign-in code goes ahead of a backlog', async () => {
  for (let index = 0; index < 20; index++) await add('backlog');
  const services = { ...server.services, clock: createClock(() => LATER + HOUR_MS) };
  await enqueueSealedMail(services, services.db, { to: 'waiting', subject: '', text: '' }, HOUR_MS);
  const started = [];
  const runner = startTaskRunner(services, {
    mail: async () => void started.push('backlog'),
    sealedMail: async () => void started.push('code'),
  });
  await runner.drain().finally(runner.stop);
  expect(started.indexOf('code')).toBe(0);
});

test('a task goes when its transaction is rolled back', async () => {
  const change = async (trx) => {
    await add('never', trx);
    throw new Error('Changed my mind');
  };
  await expect(server.services.db.transaction().execute(change)).rejects.toThrow('Changed my mind');
  expect(await waiting()).toEqual([]);
});

test('a failing task waits longer each time, keeps its id, and is given up after about a day', async () => {
  const time = { now: LATER };
  const ids = new Set();
  const runner = runnerAt(time, async (_mail, id) => {
    ids.add(id);
    throw new Error('Not now');
  });
  await add('unlucky');
  const waits = [];
  for (;;) {
    await runner.drain();
    const [task] = await waiting();
    if (!task) break;
    waits.push(task.runAt - time.now);
    time.now = task.runAt;
  }
  expect(waits.slice(0, 3)).toEqual([5000, 10_000, 20_000]);
  expect(Math.max(...waits)).toBe(HOUR_MS);
  expect(Math.round((time.now - LATER) / DAY_MS)).toBe(1);
  expect(ids.size).toBe(1);
  expect(server.logged.at(-1)).toContain('failed for good');
});

test('a permanent failure is not tried again', async () => {
  await add('hopeless');
  await runnerAt({ now: LATER }, () => Promise.reject(new PermanentFailure('No'))).drain();
  expect(await waiting()).toEqual([]);
});

test('a stuck task holds up no other, and another runner takes it over when its lease ends', async () => {
  let release: (value?: unknown) => void;
  const done = [];
  const stuck = runnerAt(
    { now: LATER },
    ({ to }) =>
      new Promise((resolve) => {
        if (to === 'stuck') release = resolve;
        else resolve(done.push(to));
      }),
  );
  await add('stuck');
  await expect.poll(() => release, { timeout: 30_000 }).toBeDefined();
  await add('next');
  stuck.wake();
  await expect.poll(waiting, { timeout: 30_000 }).toHaveLength(1);

  const time = { now: LATER + 4 * MINUTE_MS };
  const other = runnerAt(time, async ({ to }) => void done.push(to));
  await other.drain();
  expect(done).toEqual(['next']);
  time.now += MINUTE_MS;
  await other.drain();
  expect(done).toEqual(['next', 'stuck']);
  release();
});

test('stalled mail, however much, holds up no push', async () => {
  const releases = [];
  const pushed = [];
  const runner = startTaskRunner(
    { ...server.services, clock: createClock(() => LATER) },
    {
      mail: () => new Promise((resolve) => releases.push(resolve)),
      push: async ({ deviceId }) => void pushed.push(deviceId),
    },
  );
  for (let index = 0; index < 12; index++) await add('stalled');
  await enqueue(server.services.db, LATER, 'push', { deviceId: 'phone' });
  runner.wake();
  await expect.poll(() => pushed, { timeout: 30_000 }).toEqual(['phone']);
  expect(releases).toHaveLength(8);

  const stopped = runner.stop();
  for (const release of releases) release();
  await stopped;
  expect(await server.services.db.deleteFrom('tasks').returning('id').execute()).toHaveLength(4);
});
