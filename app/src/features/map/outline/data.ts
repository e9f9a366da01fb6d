import outline from '../../../../generated/map-outline.json';
import { project, type XY } from '../camera';

export interface Town extends XY {
  name: string;
  isCity: boolean;
  /** The zoom from which it has room beside the larger places near it. */
  fromZoom: number;
}

/** Paths are drawn in a world this wide, from ORIGIN: small numbers, since phones draw in 32-bit floats. */
export const PATH_WORLD = 2 ** 20;
export const ORIGIN = project({ lat: 54, lng: -3 });

export function toPathUnits({ x, y }: XY): string {
  return `${((x - ORIGIN.x) * PATH_WORLD).toFixed(1)} ${((y - ORIGIN.y) * PATH_WORLD).toFixed(1)}`;
}

/** Undoes the script's packing: steps east and north, in units of a fraction of a degree. */
function unpack(steps: number[]): XY[] {
  const places: XY[] = [];
  let [lng, lat] = [0, 0];
  for (let at = 0; at < steps.length; at += 2) {
    lng += steps[at] ?? 0;
    lat += steps[at + 1] ?? 0;
    places.push(project({ lng: lng / outline.unitsPerDegree, lat: lat / outline.unitsPerDegree }));
  }
  return places;
}

/** Curves through the middle of each edge: the coast has a point about every mile, and would look faceted. */
function smoothRing(steps: number[]): string {
  const ring = unpack(steps);
  const curves = ring.map((place, at) => {
    const next = ring[(at + 1) % ring.length] ?? place;
    return {
      corner: toPathUnits(place),
      end: toPathUnits({ x: (place.x + next.x) / 2, y: (place.y + next.y) / 2 }),
    };
  });
  return `M${curves.at(-1)?.end}${curves.map(({ corner, end }) => `Q${corner} ${end}`).join('')}Z`;
}

export const ISLES_PATH = outline.isles.map(smoothRing).join('');
export const ABROAD_PATH = outline.abroad.map(smoothRing).join('');
export const BORDERS_PATH = outline.borders
  .map((line) => `M${unpack(line).map(toPathUnits).join('L')}`)
  .join('');

/** In the order in which they appear as the map zooms in. */
export const TOWNS: Town[] = outline.towns.flatMap(({ fromZoom, isCity, names, steps }) =>
  unpack(steps).map((place, at) => ({ ...place, name: names[at] ?? '', isCity, fromZoom })),
);
