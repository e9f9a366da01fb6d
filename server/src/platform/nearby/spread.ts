/**
 * How much ground a search by distance reads at a time, as the radius in miles of a circle with that area.
 * A page fills within half a mile in London and twenty in the Highlands. Only the speed depends on this.
 */
import type { Point } from '@treejobs/domain/geo/distance';

const FIRST_MILES = { least: 0.25, unknown: 2, most: 16 };
/** Twice the area that should do, since reading a few rows too many is cheaper than another query. */
const MARGIN = Math.SQRT2;
const MAX_GROWTH = 4;
/** A neighbourhood, a county and everywhere. */
const CELLS_PER_DEGREE = [20, 3, 0];
const MAX_CELLS = 100_000;

interface Searching {
  table: string;
  origin: Point;
  filters: unknown[];
}

/** How far searches from each cell have lately had to go. One with more filters goes further. */
const usualMiles = new Map<string, number>();

const cellsOf = ({ table, filters, origin: { lat, lng } }: Searching) =>
  CELLS_PER_DEGREE.map(
    (scale) => `${table} ${filters.length} ${scale} ${Math.floor(lat * scale)} ${Math.floor(lng * scale)}`,
  );

/** The spread to start with, and a way to say how far the search had to go in the end. */
export function guessSpread(search: Searching) {
  const cells = cellsOf(search);
  const known = cells.map((cell) => usualMiles.get(cell));
  const [here, county, everywhere] = known;
  // Too little costs one more query, and too much can cost thousands of rows.
  const guess = here ?? Math.min(county ?? everywhere ?? Infinity, FIRST_MILES.unknown);
  return {
    first: Math.min(guess * MARGIN, FIRST_MILES.most),
    learn(miles: number): void {
      if (usualMiles.size >= MAX_CELLS) usualMiles.clear();
      const latest = Math.max(miles, FIRST_MILES.least);
      for (const [at, cell] of cells.entries())
        usualMiles.set(cell, Math.sqrt(latest * (known[at] ?? latest)));
    },
  };
}

/** What would fill the page if the rows went on as densely as they have so far. */
export function nextSpread(spread: number, shareFilled: number): number {
  return spread * Math.min(MARGIN / Math.sqrt(shareFilled), MAX_GROWTH);
}
