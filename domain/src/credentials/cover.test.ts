import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCover, MAX_COVER_PENCE, parseCover } from './cover';

it.each([
  [5_000_000, ['5m', '£5M', ' 5 million ', '5mil', '£5,000,000', '5000000', '5,000k', '£ 5,000,000.00']],
  [2_500_000, ['2.5m', '£2.50 m']],
  [1_100_000, ['1.1m']],
  [500_000, ['500k', '0.5m']],
])('reads every way of typing £%i', (pounds, spellings) => {
  for (const typed of spellings) expect(parseCover(typed), typed).toBe(pounds * 100);
});

it.each(['', 'm', 'five million', '2,5m', '5.000.000', '-5m', '5bn', '5mm'])(
  'does not guess at "%s"',
  (typed) => {
    expect(parseCover(typed)).toBeUndefined();
  },
);

it('refuses a megabyte of spaces without hanging', () => {
  expect(parseCover(`5${' '.repeat(1_000_000)}x`)).toBeUndefined();
});

it('shortens a sum only where nothing is lost', () => {
  expect([500_000_000, 125_000_000, 50_000_000, 199_999_900].map(formatCover)).toEqual([
    '£5m',
    '£1.25m',
    '£500,000',
    '£1,999,999',
  ]);
  const sums = fc.oneof(
    fc.integer({ min: 1, max: MAX_COVER_PENCE }),
    fc.integer({ min: 1, max: 100_000 }).map((step) => step * 1_000_000),
  );
  fc.assert(
    fc.property(sums, (pence) => parseCover(formatCover(pence)) === pence),
    { seed: 1, numRuns: 500 },
  );
});
