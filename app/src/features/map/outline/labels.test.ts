import { extentOf, project, worldWidth } from '../camera';
import { Clusters } from '../clusters';
import { markerBox } from '../marker';
import { TOWNS } from './data';
import { placeLabels } from './labels';

const BIRMINGHAM = { lat: 52.48, lng: -1.9 };
const SHETLAND = project({ lat: 60.15, lng: -1.15 });

function layOut(zoom, pins) {
  const extent = extentOf({ ...project(BIRMINGHAM), zoom, width: 1280, height: 720 }, 0);
  const markers = new Clusters(pins).within(extent, zoom);
  return { markers, labels: placeLabels(TOWNS, extent, zoom, markers, SHETLAND) };
}

const names = (zoom, pins = []) => layOut(zoom, pins).labels.map(({ town }) => town.name);

test('smaller places appear as the map zooms in', () => {
  expect(names(5)).toEqual(expect.arrayContaining(['London', 'Birmingham']));
  expect(names(5)).not.toContain('Solihull');
  expect(names(11)).toContain('Solihull');
});

test('a town under a pin is still named', () => {
  expect(names(9, [{ ...BIRMINGHAM, count: 3 }])).toContain('Birmingham');
});

test.each([6, 7.5, 9, 10.5])('at zoom %d no name touches another name or a marker', (zoom) => {
  const pins = Array.from({ length: 200 }, (_, n) => ({
    lat: 52.48 + Math.sin(n) * 0.8,
    lng: -1.9 + Math.cos(n * 7),
    count: n + 1,
  }));
  const { markers, labels } = layOut(zoom, pins);
  const drawn = ({ x, y }, box) => {
    const scale = worldWidth(zoom);
    return [x * scale + box.left, y * scale + box.top, x * scale + box.right, y * scale + box.bottom];
  };
  const texts = labels.map(({ place, box }) => drawn(place, box));
  const all = [...texts, ...markers.map((marker) => drawn(marker.place, markerBox(marker)))];
  const touching = texts.filter((a) =>
    all.some((b) => a !== b && a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3]),
  );
  expect(texts.length).toBeGreaterThan(15);
  expect(touching).toEqual([]);
});
