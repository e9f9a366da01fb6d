import { expect, test } from 'vitest';
import { parseClockTime } from './clock-time';

test.each([
  ['07:30', '07:30'],
  ['7.30', '07:30'],
  ['730', '07:30'],
  ['0730', '07:30'],
  ['130', '01:30'],
  [' 8 ', '08:00'],
  ['8am', '08:00'],
  ['7.30 A.M.', '07:30'],
  ['10 pm', '22:00'],
  ['12am', '00:00'],
  ['12:15pm', '12:15'],
  ['23:59', '23:59'],
])('%j is %s', (typed, time) => expect(parseClockTime(typed)).toBe(time));

test.each(['', 'dawn', '24:00', '7:60', '7.5', '13pm', '0am', '7-8'])('%j is not a time', (typed) =>
  expect(parseClockTime(typed)).toBeUndefined(),
);
