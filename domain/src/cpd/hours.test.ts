import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatHours, readHours, toHours, toMinutes } from './hours';

it.each([
  ['1.5', '1:30', ' 01:30 ', '1h30', '1 hr 30 mins', '90 min', '1.50', '1.5 Hours'],
  ['2', '2h', '2:00', '120m'],
  ['.25', '0.25', '0:15', '15 minutes'],
])('reads every way of typing %s hours', (...spellings) => {
  for (const typed of spellings) expect(readHours(typed), typed).toEqual({ hours: Number(spellings[0]) });
});

it.each(['', 'all day', '1:75', '-1', '1,5', '1e2', '1.2.3', '.'])('refuses "%s"', (typed) => {
  expect(readHours(typed)).toEqual({ message: expect.stringContaining('like 1.5') });
});

it('asks about 1.30, which could be 78 minutes or 90', () => {
  expect(readHours('1.30')).toEqual({ message: expect.stringContaining('type 1:30') });
});

it('loses no minute between the log, the screen and the form', () => {
  const roundTrip = (minutes: number) =>
    toMinutes(readHours(formatHours(toHours(minutes))).hours) === minutes;
  fc.assert(fc.property(fc.integer({ min: 1, max: 6000 }), roundTrip), { seed: 1, numRuns: 500 });
});
