/**
 * How much ground a search by distance reads at a time, as the radius in miles of a circle with that area.
 * A page fills within half a mile in London and twenty in the Highlands. Only the speed depends on this.
 */
import type { Point } from '@treejobs/domain/geo/distance';

const FIRST_MILES = { least: 0.5, unknown: 2, most: 16 };
/** Twice the area that should do, since reading a few rows too many is cheaper than another query. */
const MARGIN = Math.SQRT2;
const MAX_GROWTH = 4;
const CELLS_PER_DEGREE = 20;
const MAX_CELLS = 100_000;

interface Searching {
  table: string;
  origin: Point;
  filters: unknown[];
}

/** How far the last search from each neighbourhood had to go. One with more filters goes further. */
const lastMiles = new Map<string, number>();

const cellOf = ({ table, filters, origin: { lat, lng } }: Searching) =>
  `${table} ${filters.length} ${Math.floor(lat * CELLS_PER_DEGREE)} ${Math.floor(lng * CELLS_PER_DEGREE)}`;

export function firstSpread(search: Searching): number {
  const miles = (lastMiles.get(cellOf(search)) ?? FIRST_MILES.unknown) * MARGIN;
  return Math.max(FIRST_MILES.least, Math.min(miles, FIRST_MILES.most));
}

/** What would fill the page if the rows went on as densely as they have so far. */
export function nextSpread(spread: number, shareFilled: number): number {
  return spread * Math.min(MARGIN / Math.sqrt(shareFilled), MAX_GROWTH);
}

export function rememberSpread(search: Searching, miles: number): void {
  if (lastMiles.size >= MAX_CELLS) lastMiles.clear();
  lastMiles.set(cellOf(search), miles);
}
