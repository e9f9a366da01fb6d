import { type Point, toPin } from '@treejobs/domain/geo/distance';
import Supercluster from 'supercluster';
import {
  type Box,
  type Camera,
  clamp,
  fit,
  MIN_ZOOM,
  project,
  type Size,
  TILE,
  unproject,
  type XY,
} from './camera';

export interface Pin extends Point {
  count: number;
}

export interface Marker {
  key: string;
  point: Point;
  place: XY;
  count: number;
  /** Null for a single pin. */
  clusterId: number | null;
}

/** Wider than a marker, and just under the 58 points between pins 0.01° apart at zoom 13. */
const CLUSTER_RADIUS = 56;
const NEIGHBOURHOOD_ZOOM = 13;
const DOORSTEP_ZOOM = 20;
const SPLIT_PADDING = 80;

export class Clusters {
  /** The zoom at which every pin stands alone, and at least that of a neighbourhood. */
  readonly splitZoom: number;
  private readonly index: Supercluster<Pin, { count: number }>;

  constructor(pins: readonly Pin[]) {
    this.splitZoom = zoomThatParts(pins);
    this.index = new Supercluster<Pin, { count: number }>({
      minZoom: MIN_ZOOM,
      maxZoom: this.splitZoom - 1,
      radius: CLUSTER_RADIUS,
      extent: TILE,
      map: ({ count }) => ({ count }),
      reduce: (total, { count }) => {
        total.count += count;
      },
    }).load(
      pins.map((pin, id) => ({
        type: 'Feature',
        id,
        properties: pin,
        geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      })),
    );
  }

  /** North to south, which is both the order to tab through and the order to paint. */
  within(extent: Box, zoom: number): Marker[] {
    const southWest = unproject({ x: extent.left, y: extent.bottom });
    const northEast = unproject({ x: extent.right, y: extent.top });
    return this.index
      .getClusters([southWest.lng, southWest.lat, northEast.lng, northEast.lat], zoom)
      .map(({ id, properties, geometry }): Marker => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        const isCluster = 'cluster_id' in properties;
        // A pin's own coordinates, not the index's: the caller looks up what is there by them.
        const point = isCluster ? { lat, lng } : { lat: properties.lat, lng: properties.lng };
        const clusterId = isCluster ? properties.cluster_id : null;
        return { key: String(id), point, place: project(point), count: properties.count, clusterId };
      })
      .sort((a, b) => a.place.y - b.place.y);
  }

  /** Close enough for the cluster to split, and closer while all of it still fits. */
  splitView(clusterId: number, size: Size): Camera {
    const places = this.index.getLeaves(clusterId, Infinity).map((leaf) => project(leaf.properties));
    const view = fit(places, size, SPLIT_PADDING);
    const splits = this.index.getClusterExpansionZoom(clusterId);
    return { ...view, zoom: clamp(view.zoom, splits, splits + 1.5) };
  }
}

function isRounded(pin: Pin): boolean {
  const { lat, lng } = toPin(pin);
  return lat === pin.lat && lng === pin.lng;
}

/** Each level of the index costs as much as the last, so only pins closer than 0.01° pay for deeper ones. */
function zoomThatParts(pins: readonly Pin[]): number {
  if (pins.every(isRounded)) return NEIGHBOURHOOD_ZOOM;
  const places = pins.map(project).sort((a, b) => a.y - b.y || a.x - b.x);
  let nearest = CLUSTER_RADIUS / TILE / 2 ** NEIGHBOURHOOD_ZOOM;
  places.forEach((place, at) => {
    for (let next = at + 1; ; next++) {
      const other = places[next];
      if (!other || other.y - place.y >= nearest) break;
      const apart = Math.hypot(other.x - place.x, other.y - place.y);
      if (apart > 0) nearest = Math.min(nearest, apart);
    }
  });
  return Math.min(DOORSTEP_ZOOM, Math.ceil(Math.log2(CLUSTER_RADIUS / TILE / nearest)));
}
