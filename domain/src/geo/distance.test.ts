import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceMiles, EARTH_RADIUS_MILES, greatCircleMiles, type Point, toPin } from './distance';

const degrees = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((scaled) => scaled / 1e5);
const inBritain = fc.record({ lat: degrees(49, 61), lng: degrees(-9, 2) });
const RUNS = { seed: 52, numRuns: 500 };

/** By the chord between two points in space, which shares no formula with the haversine. */
function milesByChord(from: Point, to: Point): number {
  const [a = [], b = []] = [from, to].map((point) => {
    const [lat, lng] = [(point.lat * Math.PI) / 180, (point.lng * Math.PI) / 180];
    return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  });
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.hypot(...a.map((axis, i) => axis - (b[i] ?? 0))) / 2);
}

it('puts Edinburgh 332 miles from London', () => {
  expect(distanceMiles({ lat: 51.5074, lng: -0.1278 }, { lat: 55.9533, lng: -3.1883 })).toBe(332);
});

it('agrees with plain geometry in both directions, and is zero from a place to itself', () => {
  fc.assert(
    fc.property(inBritain, inBritain, (a, b) => {
      expect(greatCircleMiles(a, b)).toBeCloseTo(milesByChord(a, b), 6);
      expect(distanceMiles(b, a)).toBe(distanceMiles(a, b));
      expect(distanceMiles(a, a)).toBe(0);
    }),
    RUNS,
  );
});

it('rounds to the nearest mile', () => {
  fc.assert(
    fc.property(inBritain, fc.nat(200), (from, miles) => {
      const north = (by: number) => ({
        ...from,
        lat: from.lat + ((by / EARTH_RADIUS_MILES) * 180) / Math.PI,
      });
      expect(distanceMiles(from, north(miles + 0.499))).toBe(miles);
      expect(distanceMiles(from, north(miles + 0.501))).toBe(miles + 1);
    }),
    RUNS,
  );
});

it('pins within half a mile, and leaves a pin where it is', () => {
  expect(toPin({ lat: 51.4779, lng: -0.0015 })).toEqual({ lat: 51.48, lng: 0 });
  fc.assert(
    fc.property(inBritain, (point) => {
      expect(greatCircleMiles(point, toPin(point))).toBeLessThan(0.5);
      expect(toPin(toPin(point))).toEqual(toPin(point));
    }),
    RUNS,
  );
});
