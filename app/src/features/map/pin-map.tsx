import type { Point } from '@treejobs/domain/geo/distance';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET, useColours, useIsWide } from '@/ui/theme';
import {
  type Camera,
  confine,
  extentOf,
  fit,
  MIN_ZOOM,
  panBy,
  type Size,
  sheetAround,
  toScreen,
  travelRing,
} from './camera';
import { Clusters, type Marker, type Pin } from './clusters';
import { Controls } from './controls';
import { GoogleMap, useHasGoogleMaps } from './google/google-map';
import { OutlineMap } from './outline/outline-map';
import type { SurfaceHandle } from './surface';

interface Props {
  /** One for each place. They are indexed again whenever this is a new array. */
  pins: readonly Pin[];
  centre: Point;
  radiusMiles: number;
  selected: Point | null;
  onSelect(pin: Point | null): void;
  /** Names a marker: "3 jobs". */
  describe(count: number): string;
  /** Google Maps was refused or never drew. Mounting the map again tries again. */
  onUnavailable(): void;
}

const GOOGLE_MAX_ZOOM = 20;
/** A tapped pin moves clear of the caller's panel: over the bottom on a phone, down the left on a wide screen. */
const CLEAR_OF_PANEL = { shareOfHeight: 0.3, fromLeft: 460 };

/** Clustered pins around a travel circle: on Google Maps where there is a key, otherwise on the outline. */
export default function PinMap(props: Props) {
  const colours = useColours();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="pin-map"
      style={[styles.frame, { backgroundColor: colours.mapSea }]}
      // A tab that is out of sight measures nothing; the map keeps its place until it is back.
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap(props: Props & { size: Size }) {
  const { pins, radiusMiles, selected, size, describe, onSelect, onUnavailable } = props;
  const { lat, lng } = props.centre;
  const centre = useMemo(() => ({ lat, lng }), [lat, lng]);
  const clusters = useMemo(() => new Clusters(pins), [pins]);
  const isWide = useIsWide();
  const hasGoogle = useHasGoogleMaps();
  const Surface = hasGoogle ? GoogleMap : OutlineMap;
  const maxZoom = hasGoogle ? GOOGLE_MAX_ZOOM : clusters.splitZoom;
  const surface = useRef<SurfaceHandle>(null);
  const frame = useRef<View>(null);

  const ring = useMemo(() => travelRing(centre, radiusMiles), [centre, radiusMiles]);
  const wholeCircle = () => confine(fit(ring, size, TARGET / 2), maxZoom);
  const [camera, setCamera] = useState(wholeCircle);
  const moveTo = (next: Camera) => surface.current?.moveTo(confine(next, maxZoom));

  const fitted = useRef(ring);
  const recentre = useEffectEvent(() => moveTo(wholeCircle()));
  useEffect(() => {
    if (fitted.current !== ring) recentre();
    fitted.current = ring;
  }, [ring]);

  const { x, y, zoom, width, height } = sheetAround(camera, size);
  const sheet = useMemo(() => ({ x, y, zoom, width, height }), [x, y, zoom, width, height]);
  const markers = useMemo(
    () =>
      clusters.within(extentOf(sheet, TARGET), sheet.zoom).map((marker) => {
        const isPin = marker.clusterId === null;
        return {
          ...marker,
          name: isPin ? describe(marker.count) : `${describe(marker.count)}, zoom in`,
          isSelected: isPin && marker.point.lat === selected?.lat && marker.point.lng === selected.lng,
        };
      }),
    [clusters, sheet, describe, selected],
  );

  function pressMarker({ clusterId, point, place }: Marker) {
    if (clusterId !== null) {
      // The cluster's button is about to go, and would take a keyboard's place in the page with it.
      frame.current?.focus();
      return moveTo(clusters.splitView(clusterId, size));
    }
    onSelect(point);
    const at = toScreen(place, camera, size);
    const right = isWide ? Math.min(0, at.x - CLEAR_OF_PANEL.fromLeft) : 0;
    const down = isWide ? 0 : Math.max(0, at.y - size.height * CLEAR_OF_PANEL.shareOfHeight);
    if (right || down) moveTo(panBy(camera, right, down));
  }
  // The same function on every frame of a drag, so that the markers need not render again.
  const latestPress = useRef(pressMarker);
  useEffect(() => {
    latestPress.current = pressMarker;
  });
  const onPressMarker = useCallback((marker: Marker) => latestPress.current(marker), []);

  return (
    <View ref={frame} role="region" aria-label="Map" tabIndex={-1} style={styles.frame}>
      <Surface
        ref={surface}
        size={size}
        camera={camera}
        sheet={sheet}
        splitZoom={clusters.splitZoom}
        centre={centre}
        radiusMiles={radiusMiles}
        markers={markers}
        onMove={setCamera}
        onPressMarker={onPressMarker}
        onPressGround={() => onSelect(null)}
        onUnavailable={onUnavailable}
      />
      <Controls
        canZoomIn={camera.zoom < maxZoom}
        canZoomOut={camera.zoom > MIN_ZOOM}
        onZoom={(levels) => moveTo({ ...camera, zoom: Math.round(camera.zoom) + levels })}
        onRecentre={() => moveTo(wholeCircle())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
