/** Distance and area as SQL over the `Position` columns. Both databases run it with no extension. */
import { EARTH_RADIUS_MILES, type Point } from '@treejobs/domain/geo/distance';
import { type SqlBool, sql } from 'kysely';
import { bandOf, RADIANS, toPosition } from './position';

/** PostgreSQL raises an error where a product underflows, as one with 1e-320° would. */
const withoutDust = (value: number) => (Math.abs(value) < 1e-20 ? 0 : value);

/** The cosine of the angle between a row and the origin: 1 on the spot, and less with every mile. */
export function closenessTo(origin: Point) {
  const { x, y, z } = toPosition(origin);
  return sql<number>`(x * ${withoutDust(x)} + y * ${withoutDust(y)} + z * ${withoutDust(z)})`;
}

export const closenessAt = (miles: number) => Math.cos(miles / EARTH_RADIUS_MILES);

export const milesAt = (closeness: number) =>
  Math.acos(Math.max(-1, Math.min(1, closeness))) * EARTH_RADIUS_MILES;

const LARGEST_WHOLE_MILES = 20;
const BANDS_A_STRIP = 4;

interface Box {
  bands: number[];
  west: number;
  east: number;
}

/** The margin keeps rounding from leaving out a row that the circle holds. */
const angleOf = (miles: number) => (miles + 0.001) / EARTH_RADIUS_MILES;

function boxAround({ lat, lng }: Point, miles: number): Box {
  const angle = angleOf(miles);
  const south = bandOf(lat - angle / RADIANS);
  const bands = Array.from({ length: bandOf(lat + angle / RADIANS) - south + 1 }, (_, step) => south + step);

  const halfWidth = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  // False for a circle that crosses the date line, and for one that holds a pole, where the width is NaN.
  const fits = Math.abs(lng) + halfWidth <= 180;
  return fits ? { bands, west: lng - halfWidth, east: lng + halfWidth } : { bands, west: -180, east: 180 };
}

/** One short stretch of the position index for each band. */
function inBox({ bands, west, east }: Box) {
  return sql<SqlBool>`band in (${sql.join(bands)}) and lng between ${west} and ${east}`;
}

/** A box for the date index, which holds no latitude. It is far quicker to test than closeness. */
export function inSlabsAround(centre: Point, miles: number) {
  const angle = angleOf(miles);
  const zAt = (lat: number) => Math.sin(Math.max(-Math.PI / 2, Math.min(lat, Math.PI / 2)));
  const [{ y }, lat] = [toPosition(centre), centre.lat * RADIANS];
  return sql<SqlBool>`z between ${zAt(lat - angle)} and ${zAt(lat + angle)} and y between ${y - angle} and ${y + angle}`;
}

/** The box around a circle, cut across into strips if it is a large one. */
export function stripsAround(centre: Point, miles: number) {
  const box = boxAround(centre, miles);
  if (miles <= LARGEST_WHOLE_MILES) return [inBox(box)];
  return Array.from({ length: Math.ceil(box.bands.length / BANDS_A_STRIP) }, (_, strip) =>
    inBox({ ...box, bands: box.bands.slice(strip * BANDS_A_STRIP, (strip + 1) * BANDS_A_STRIP) }),
  );
}

export function atPin({ lat, lng }: Point) {
  return sql<SqlBool>`band = ${bandOf(lat)} and lng = ${lng} and lat = ${lat}`;
}
