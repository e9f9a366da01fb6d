import type { Point } from '@treejobs/domain/geo/distance';
import { formatPostcode, parsePostcode } from '@treejobs/domain/postcodes/shape';

/** From Jersey to Shetland, and from St Kilda to Lowestoft. Catches swapped, blank and mangled coordinates. */
export function isInBritishIsles({ lat, lng }: Point): boolean {
  return lat > 49 && lat < 61 && lng > -9 && lng < 2;
}

/** A cell's postcode in its standard form. */
export function readFullPostcode(cell: string): string {
  const postcode = parsePostcode(cell);
  if (!postcode?.inward) throw new Error(`"${cell.slice(0, 40)}" is not a full postcode, like SY23 1AA.`);
  return formatPostcode(postcode);
}

export function readDegrees(latitude: string, longitude: string): Point {
  // `Number` alone would read a blank longitude as Greenwich.
  const degrees = (cell: string) => Number(cell.trim().replace('−', '-').replace(',', '.') || Number.NaN);
  const point = { lat: degrees(latitude), lng: degrees(longitude) };
  if (isInBritishIsles(point)) return point;
  throw new Error(
    `Latitude "${latitude}" and longitude "${longitude}" are not a place in the UK. Use decimal degrees, like 52.41 and -4.08.`,
  );
}
