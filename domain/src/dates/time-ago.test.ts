import { expect, test } from 'vitest';
import { timeAgo } from './time-ago';

// 09:00 on 10 July in London.
const NOW = Date.parse('2027-07-10T08:00:00Z');

test.each([
  ['2027-07-10T08:03:00Z', 'Just now'],
  ['2027-07-10T07:59:01Z', 'Just now'],
  ['2027-07-10T07:59:00Z', '1 min ago'],
  ['2027-07-10T07:00:01Z', '59 min ago'],
  ['2027-07-10T07:00:00Z', '1 hour ago'],
  ['2027-07-09T08:00:01Z', '23 hours ago'],
  ['2027-07-08T23:30:00Z', 'Yesterday'],
  ['2027-07-08T22:30:00Z', '2 days ago'],
  ['2027-07-03T12:00:00Z', '3 Jul'],
  ['2026-12-31T12:00:00Z', '31 Dec 2026'],
])('%s is %s', (at, words) => {
  expect(timeAgo(Date.parse(at), NOW)).toBe(words);
});
