import { EARTH_RADIUS_MILES, type Point } from '@treejobs/domain/geo/distance';

/** A place on the Web Mercator square, 0 to 1 from the north-west, or a position on screen in points. */
export interface XY {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The place in the middle of the map. Zoom is on Google's scale, so one camera suits every map. */
export interface Camera extends XY {
  zoom: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const MIN_ZOOM = 5;
export const TILE = 256;
export const METRES_PER_MILE = 1609.344;

const RADIANS = Math.PI / 180;

export function project({ lat, lng }: Point): XY {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI) };
}

export function unproject({ x, y }: XY): Point {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: (x - 0.5) * 360 };
}

/** How many points wide the whole world is. */
export function worldWidth(zoom: number): number {
  return TILE * 2 ** zoom;
}

export function toScreen(place: XY, camera: Camera, size: Size): XY {
  const scale = worldWidth(camera.zoom);
  return {
    x: (place.x - camera.x) * scale + size.width / 2,
    y: (place.y - camera.y) * scale + size.height / 2,
  };
}

export function fromScreen(position: XY, camera: Camera, size: Size): XY {
  return panBy(camera, position.x - size.width / 2, position.y - size.height / 2);
}

export function panBy(camera: Camera, right: number, down: number): Camera {
  const scale = worldWidth(camera.zoom);
  return { x: camera.x + right / scale, y: camera.y + down / scale, zoom: camera.zoom };
}

/** The camera that shows a place at a position on screen. */
export function aim(place: XY, position: XY, zoom: number, size: Size): Camera {
  return panBy({ x: place.x, y: place.y, zoom }, size.width / 2 - position.x, size.height / 2 - position.y);
}

export function fit(places: XY[], size: Size, padding: number): Camera {
  const box = { left: 1, top: 1, right: 0, bottom: 0 };
  for (const { x, y } of places) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  const scale = Math.min(
    Math.max(1, size.width - 2 * padding) / (box.right - box.left),
    Math.max(1, size.height - 2 * padding) / (box.bottom - box.top),
  );
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, zoom: Math.log2(scale / TILE) };
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

const NORTH_WEST = project({ lat: 61, lng: -11 });
const SOUTH_EAST = project({ lat: 49, lng: 2.5 });

/** Keeps Britain and Ireland in view, so that nobody is lost at sea. */
export function confine({ x, y, zoom }: Camera, maxZoom: number): Camera {
  return {
    x: clamp(x, NORTH_WEST.x, SOUTH_EAST.x),
    y: clamp(y, NORTH_WEST.y, SOUTH_EAST.y),
    zoom: clamp(zoom, MIN_ZOOM, maxZoom),
  };
}

export function milesPerPoint(camera: Camera): number {
  return (
    (2 * Math.PI * EARTH_RADIUS_MILES * Math.cos(unproject(camera).lat * RADIANS)) / worldWidth(camera.zoom)
  );
}

/** The places at a distance from the centre. Mercator stretches the north, so they are not quite a circle. */
export function travelRing(centre: Point, miles: number): XY[] {
  const arc = miles / EARTH_RADIUS_MILES;
  const from = centre.lat * RADIANS;
  return Array.from({ length: 180 }, (_, step) => {
    const bearing = step * 2 * RADIANS;
    const sinLat = Math.sin(from) * Math.cos(arc) + Math.cos(from) * Math.sin(arc) * Math.cos(bearing);
    const east = Math.atan2(
      Math.sin(bearing) * Math.sin(arc) * Math.cos(from),
      Math.cos(arc) - Math.sin(from) * sinLat,
    );
    return project({ lat: Math.asin(sinLat) / RADIANS, lng: centre.lng + east / RADIANS });
  });
}

/**
 * A view a little larger than the screen that moves only in whole tiles. Markers and drawing are worked
 * out for the sheet, so most frames of a drag just slide what is already there.
 */
export function sheetAround(camera: Camera, size: Size): Sheet {
  const tiles = 2 ** camera.zoom;
  return {
    x: Math.round(camera.x * tiles) / tiles,
    y: Math.round(camera.y * tiles) / tiles,
    zoom: camera.zoom,
    width: size.width + TILE,
    height: size.height + TILE,
  };
}

export interface Sheet extends Camera, Size {}

/** The part of the world on a sheet, with a margin in points for things that hang over its edge. */
export function extentOf(sheet: Sheet, margin: number): Box {
  const start = fromScreen({ x: -margin, y: -margin }, sheet, sheet);
  return { left: start.x, top: start.y, right: 2 * sheet.x - start.x, bottom: 2 * sheet.y - start.y };
}

export function contains(box: Box, { x, y }: XY): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}
