import { toPin } from '@treejobs/domain/geo/distance';
import fc from 'fast-check';
import { extentOf, MIN_ZOOM, worldWidth } from './camera';
import { Clusters } from './clusters';

const WORLD = { left: 0, top: 0, right: 1, bottom: 1 };
const PHONE = { width: 320, height: 400 };
const SEEDED = { seed: 8, numRuns: 40 };

/** Crowds of pins on a grid of the given step, from the Scillies to Shetland. */
const crowds = (step, round = (point) => point) =>
  fc
    .tuple(
      fc.integer({ min: 50, max: 60 }),
      fc.uniqueArray(fc.tuple(fc.nat(20), fc.nat(20), fc.integer({ min: 1, max: 9 })), {
        minLength: 1,
        maxLength: 60,
        size: 'max',
        selector: ([north, east]) => `${north} ${east}`,
      }),
    )
    .map(([lat, cells]) =>
      cells.map(([north, east, count]) => ({
        ...round({ lat: lat + north * step, lng: (east - 10) * step }),
        count,
      })),
    );

const total = (things) => things.reduce((sum, { count }) => sum + count, 0);

describe.each([
  ['0.01° apart', crowds(0.01, toPin)],
  ['a street apart', crowds(0.0003)],
])('pins %s', (_, crowd) => {
  test('are counted in full at every zoom', () => {
    fc.assert(
      fc.property(crowd, fc.integer({ min: MIN_ZOOM, max: 20 }), (pins, zoom) => {
        expect(total(new Clusters(pins).within(WORLD, zoom))).toBe(total(pins));
      }),
      SEEDED,
    );
  });

  test('can each be reached on a small phone by tapping clusters, and then stand clear', () => {
    fc.assert(
      fc.property(crowd, (pins) => {
        const clusters = new Clusters(pins);
        const reached = new Map();
        const opened = new Set();
        function tap({ clusterId, point, count }, zoom) {
          if (clusterId === null) return reached.set(JSON.stringify(point), { ...point, count });
          if (opened.has(clusterId)) return;
          opened.add(clusterId);
          const view = clusters.splitView(clusterId, PHONE);
          expect(view.zoom).toBeGreaterThan(zoom);
          for (const marker of clusters.within(extentOf({ ...view, ...PHONE }, 0), view.zoom))
            tap(marker, view.zoom);
        }
        for (const marker of clusters.within(WORLD, MIN_ZOOM)) tap(marker, MIN_ZOOM);
        expect(new Set(reached.values())).toEqual(new Set(pins));

        const places = clusters.within(WORLD, clusters.splitZoom).map(({ place }) => place);
        const gaps = places.flatMap((a, at) =>
          places.slice(at + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
        );
        expect(Math.min(...gaps) * worldWidth(clusters.splitZoom)).toBeGreaterThanOrEqual(48);
      }),
      SEEDED,
    );
  });
});

test('no pins make no markers', () => {
  expect(new Clusters([]).within(WORLD, 8)).toEqual([]);
});
