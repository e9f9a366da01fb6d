import type { Point } from '@treejobs/domain/geo/distance';

export interface Town extends Point {
  county: string;
}

/** A degree of longitude against one of latitude, in the middle of Britain. Close enough to rank towns. */
const LONGITUDE_SCALE = 0.6;
const CELLS_PER_DEGREE = 100;

/** Stands in for the district where the data names none: the county of the nearest town. */
export function createCountyFinder(towns: Town[]): (point: Point) => string {
  const byCell = new Map<number, string>();

  function search(north: number, east: number): string {
    let county = '';
    let least = Number.POSITIVE_INFINITY;
    for (const town of towns) {
      const squared = (town.lat - north) ** 2 + (town.lng * LONGITUDE_SCALE - east) ** 2;
      if (squared < least) {
        least = squared;
        county = town.county;
      }
    }
    return county;
  }

  // Postcodes within a kilometre square share one search.
  return ({ lat, lng }) => {
    const row = Math.round(lat * CELLS_PER_DEGREE);
    const column = Math.round(lng * LONGITUDE_SCALE * CELLS_PER_DEGREE);
    const cell = row * 100_000 + column;
    const county = byCell.get(cell) ?? search(row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE);
    byCell.set(cell, county);
    return county;
  };
}
