import type { Point } from '@treejobs/domain/geo/distance';
import type { Ref } from 'react';
import type { Camera, Sheet, Size } from './camera';
import type { Marker } from './clusters';

export interface NamedMarker extends Marker {
  name: string;
  isSelected: boolean;
}

export interface SurfaceHandle {
  moveTo(camera: Camera): void;
}

/** What PinMap asks of whichever map draws the ground. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  size: Size;
  /** Where the map opens, and then whatever it last gave to onMove. */
  camera: Camera;
  sheet: Sheet;
  /** The least that the map must be able to zoom in to, for every pin to stand alone. */
  splitZoom: number;
  centre: Point;
  radiusMiles: number;
  markers: NamedMarker[];
  onMove(camera: Camera): void;
  onPressMarker(marker: Marker): void;
  onPressGround(): void;
  onUnavailable(): void;
}
