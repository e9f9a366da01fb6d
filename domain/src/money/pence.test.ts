import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatPence, parsePounds } from './pence';

it.each([
  ['£1,250.50', 125050, '£1,250.50'],
  ['8.20', 820, '£8.20'],
  ['8.2', 820, '£8.20'],
  ['19.99', 1999, '£19.99'],
  [' £ 180.00 ', 18000, '£180'],
  ['0.05', 5, '£0.05'],
  ['1000000', 100000000, '£1,000,000'],
])('reads %j as %i pence, shown as %s', (typed, pence, shown) => {
  expect(parsePounds(typed)).toBe(pence);
  expect(formatPence(pence)).toBe(shown);
});

it.each(['', '£', '12,50', '0,500', '1.250,50', '1e3', '-5', '1.005', '$5', '180pd'])(
  'does not read %j',
  (typed) => {
    expect(parsePounds(typed)).toBeUndefined();
  },
);

it('never loses a penny between showing an amount and reading it back', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (pence) => parsePounds(formatPence(pence)) === pence),
    { seed: 3, numRuns: 2000 },
  );
});
