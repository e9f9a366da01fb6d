import type { Point } from '@treejobs/domain/geo/distance';

export const RADIANS = Math.PI / 180;

/** Each band of latitude is 0.05°, about three and a half miles. */
const BANDS_PER_DEGREE = 20;

/** The columns that a table needs for `findNearby`. */
export interface Position extends Point {
  band: number;
  /** The unit vector from the Earth's centre, which lets plain SQL compare distances with no trigonometry. */
  x: number;
  y: number;
  z: number;
}

export function bandOf(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

export function toPosition({ lat, lng }: Point): Position {
  const fromAxis = Math.cos(lat * RADIANS);
  return {
    lat,
    lng,
    band: bandOf(lat),
    x: fromAxis * Math.cos(lng * RADIANS),
    y: fromAxis * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}
