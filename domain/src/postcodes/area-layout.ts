/** Coordinates are stored in whole steps of 0.0001°, about 11 metres. */
export const STEPS_PER_DEGREE = 10_000;

/** A place as stored: coordinates in steps, and an index into the area's districts. */
export type Place = [lat: number, lng: number, district: number];

export interface AreaHeader {
  districts: string[];
  /** Each outward code's centre, and the bytes of the body that hold its units. */
  outwards: Record<string, [start: number, end: number, ...centre: Place]>;
}

const A = 'A'.charCodeAt(0);

/** Numbers the inward codes in order, from 0 for 0AA to 6759 for 9ZZ. */
export function inwardToNumber(inward: string): number {
  return (Number(inward[0]) * 26 + inward.charCodeAt(1) - A) * 26 + inward.charCodeAt(2) - A;
}

export function numberToInward(number: number): string {
  const sector = Math.floor(number / 26 / 26);
  return sector + String.fromCharCode(A + (Math.floor(number / 26) % 26), A + (number % 26));
}
