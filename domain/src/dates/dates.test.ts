import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysBetween, formatDay, formatDayRange, londonDay } from './calendar-day';
import { parseTypedDay, toTypedDay } from './typed-day';

const anyDay = fc.integer({ min: 0, max: 50_000 }).map((days) => addDays('1950-01-01', days));

it.each([
  ['2027-07-31T22:59:59Z', '2027-07-31'],
  ['2027-07-31T23:00:00Z', '2027-08-01'],
  ['2027-12-31T23:59:59Z', '2027-12-31'],
  ['2028-01-01T00:00:00Z', '2028-01-01'],
])('at %s it is %s in London', (instant, day) => {
  expect(londonDay(Date.parse(instant))).toBe(day);
});

it('counts whole days, across leap days and clock changes', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -800, max: 800 }), (day, days) => {
      expect(daysBetween(day, addDays(day, days))).toBe(days);
    }),
    { seed: 1 },
  );
});

it.each([
  ['2027-01-07', '2027-01-07', '7 Jan'],
  ['2027-01-07', '2027-01-09', '7–9 Jan'],
  ['2027-01-28', '2027-02-02', '28 Jan – 2 Feb'],
  ['2027-12-28', '2028-01-02', '28 Dec – 2 Jan 2028'],
  ['2028-01-07', null, 'From 7 Jan 2028'],
])('in 2027, shows %s to %s as %s', (start, end, shown) => {
  expect(formatDayRange(start, end, '2027-07-01')).toBe(shown);
});

it.each([
  '2027-09-03',
  '2027/9/3',
  '03/09/2027',
  ' 3.9.27 ',
  '3 / 9 / 2027',
  '03092027',
  '3rd September 2027',
  '3rd of September 2027',
  '3 SEPT, 2027',
  '3-Sep-27',
  '03SEP2027',
])('reads %j as 3 September 2027', (typed) => {
  expect(parseTypedDay(typed)).toBe('2027-09-03');
});

it.each([
  '',
  '29/02/2027',
  '31/04/2027',
  '07/31/2027',
  '0/1/2027',
  '1/0/2027',
  '1 ju 2027',
  '1 foo 2027',
  '07/2027',
  '3927',
  '1/1/0027',
  '1/1/2207',
  '2027-07-31T23:30:00Z',
])('does not guess at %j', (typed) => {
  expect(parseTypedDay(typed)).toBeUndefined();
});

it('reads back every day that it shows', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      expect([day, toTypedDay(day), formatDay(day)].map(parseTypedDay)).toEqual([day, day, day]);
    }),
    { seed: 2, numRuns: 500 },
  );
});
