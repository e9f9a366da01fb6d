import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createTurns } from './turns';

it('runs two at once, refuses past its limits, and has room again afterwards', async () => {
  const takeTurn = createTurns();
  let started = 0;
  let finish = () => {};
  const finished = new Promise<void>((resolve) => {
    finish = resolve;
  });
  const work = async () => {
    started++;
    await finished;
    throw new Error('Unreadable');
  };

  const admitted = ['a', 'b', 'c', 'd'].flatMap((user) =>
    Array.from({ length: 8 }, () => takeTurn(user, work)),
  );
  await expect(takeTurn('a', work)).rejects.toMatchObject({ code: 'too_many_attempts' });
  await expect(takeTurn('e', work)).rejects.toMatchObject({ code: 'busy' });
  await setImmediate();
  expect(started).toBe(2);

  finish();
  await Promise.allSettled(admitted);
  expect(started).toBe(32);
  expect(await takeTurn('a', async () => 'done')).toBe('done');
});
