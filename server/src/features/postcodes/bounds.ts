import type { Point } from '@treejobs/domain/geo/distance';

/** From Jersey to Shetland, and from St Kilda to Lowestoft. Catches swapped, blank and mangled coordinates. */
export function isInBritishIsles({ lat, lng }: Point): boolean {
  return lat > 49 && lat < 61 && lng > -9 && lng < 2;
}
