export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_MILES = 3958.7613;
export const TRAVEL_MILES = { min: 5, max: 200, usual: 50 } as const;

export const NEARBY_SORTS = { nearest: 'Nearest', newest: 'Newest' } as const;
export type NearbySort = keyof typeof NEARBY_SORTS;

const RADIANS = Math.PI / 180;

export function greatCircleMiles(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The figure on a card, and the one that the travel filter compares: 10.4 is 10 and 10.5 is 11. */
export function distanceMiles(from: Point, to: Point): number {
  return Math.round(greatCircleMiles(from, to));
}

/** Where something is searched and pinned: to 0.01°, about half a mile, so a pin is not an address. */
export function toPin({ lat, lng }: Point): Point {
  // Adding zero turns the -0 just west of Greenwich into 0.
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 + 0 };
}
