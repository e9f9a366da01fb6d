import { type Box, contains, worldWidth, type XY } from '../camera';
import type { Marker } from '../clusters';
import { markerBox } from '../marker';
import type { Town } from './data';

export interface Label {
  town: Town;
  /** What the text hangs from: the town, or the marker that covers the town. */
  place: XY;
  hasDot: boolean;
  /** The text's box, in points from the place. */
  box: Box;
  align: 'start' | 'middle' | 'end';
}

export const fontSizeOf = (town: Town) => (town.isCity ? 13 : 12);

const DOT: Box = { left: -3, top: -3, right: 3, bottom: 3 };
const HERE: Box = { left: -10, top: -10, right: 10, bottom: 10 };
const GAP = 3;

/** Text can't be measured before it is drawn on a phone, so this errs on the wide side. */
function widthOf(town: Town): number {
  const narrow = town.name.replace(/[^iljtfr '-]/g, '').length;
  const wide = town.name.replace(/[^A-Zmw]/g, '').length;
  return (town.name.length * 0.6 - narrow * 0.24 + wide * 0.2) * fontSizeOf(town) * (town.isCity ? 1.1 : 1);
}

function spotsAround(owner: Box, town: Town): Pick<Label, 'box' | 'align'>[] {
  const width = widthOf(town);
  const height = fontSizeOf(town) + 4;
  const spot = (left: number, top: number, align: Label['align']) => ({
    box: { left, top, right: left + width, bottom: top + height },
    align,
  });
  const below = spot(-width / 2, owner.bottom, 'middle');
  const above = spot(-width / 2, owner.top - height, 'middle');
  // With no dot to point at the town, a name to one side of a marker would seem to be somewhere else.
  if (owner !== DOT) return [below, above];
  return [
    spot(DOT.right + GAP, -height / 2, 'start'),
    spot(DOT.left - GAP - width, -height / 2, 'end'),
    below,
    above,
  ];
}

function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/**
 * Names as many towns as have room, first come first served. Most work is in towns, so one that a marker
 * covers is named under or over the marker instead of being dropped.
 */
export function placeLabels(towns: Town[], extent: Box, zoom: number, markers: Marker[], here: XY): Label[] {
  const scale = worldWidth(zoom);
  const at = ({ x, y }: XY, box: Box): Box => ({
    left: x * scale + box.left,
    top: y * scale + box.top,
    right: x * scale + box.right,
    bottom: y * scale + box.bottom,
  });
  const covers = [
    ...markers.map((marker) => ({ place: marker.place, box: markerBox(marker) })),
    { place: here, box: HERE },
  ].map((cover) => ({ ...cover, drawn: at(cover.place, cover.box), isNamed: false }));
  const taken = covers.map((cover) => cover.drawn);
  const isFree = (box: Box) => !taken.some((other) => overlap(box, other));

  const labels: Label[] = [];
  for (const town of towns) {
    if (town.fromZoom > zoom) break;
    if (!contains(extent, town)) continue;
    const dot = at(town, DOT);
    const cover = covers.find(({ drawn }) => overlap(drawn, dot));
    if (cover ? cover.isNamed : !isFree(dot)) continue;
    const place = cover?.place ?? town;
    const spot = spotsAround(cover?.box ?? DOT, town).find(({ box }) => isFree(at(place, box)));
    if (!spot) continue;
    if (cover) cover.isNamed = true;
    taken.push(dot, at(place, spot.box));
    labels.push({ town, place, hasDot: !cover, ...spot });
  }
  return labels;
}
