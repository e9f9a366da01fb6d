import type { Point } from '@treejobs/domain/geo/distance';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { ActivityIndicator, StyleSheet, useColorScheme } from 'react-native';
import { useSite } from '@/features/site/queries';
import { useColours } from '@/ui/theme';
import { type Camera, METRES_PER_MILE, MIN_ZOOM, project, unproject } from '../camera';
import { HereMark, MarkerButton, TRAVEL_CIRCLE } from '../marker';
import type { SurfaceProps } from '../surface';
import { loadGoogleMaps } from './load-api';
import { useWatchdog } from './use-watchdog';

const AT_OVERLAY = { x: 0, y: 0 };
const toGoogle = (camera: Camera) => ({ center: unproject(camera), zoom: camera.zoom });

function useKey(): string {
  return useSite().data?.googleMapsWebKey ?? '';
}

export function useHasGoogleMaps(): boolean {
  return useKey() !== '';
}

export function GoogleMap(props: SurfaceProps) {
  const { ref, centre, radiusMiles, markers, onMove, onPressMarker } = props;
  const key = useKey();
  const { brand } = useColours();
  const colorScheme = useColorScheme() === 'dark' ? 'DARK' : 'LIGHT';
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<google.maps.Map | null>(null);
  const onDrawn = useWatchdog(props.onUnavailable);
  const onFailure = useEffectEvent(props.onUnavailable);
  const onPressGround = useEffectEvent(props.onPressGround);

  const onLoad = useEffectEvent(() => {
    if (!element.current) return;
    const created = new google.maps.Map(element.current, {
      ...toGoogle(props.camera),
      colorScheme,
      minZoom: MIN_ZOOM,
      isFractionalZoomEnabled: true,
      disableDefaultUI: true,
      scaleControl: true,
      clickableIcons: false,
      gestureHandling: 'greedy',
    });
    created.addListener('tilesloaded', onDrawn);
    created.addListener('click', () => onPressGround());
    created.addListener('idle', () => {
      const middle = created.getCenter()?.toJSON();
      if (middle) onMove({ ...project(middle), zoom: created.getZoom() ?? MIN_ZOOM });
    });
    setMap(created);
  });

  useEffect(
    () =>
      loadGoogleMaps(
        key,
        () => onLoad(),
        () => onFailure(),
      ),
    [key],
  );

  useImperativeHandle(
    ref,
    () => ({
      moveTo(camera) {
        if (camera.zoom === map?.getZoom()) map.panTo(unproject(camera));
        else map?.setOptions(toGoogle(camera));
        // Without waiting for Google to settle, so that quick presses add up.
        onMove(camera);
      },
    }),
    [map, onMove],
  );

  useEffect(() => {
    if (!map) return;
    const circle = new google.maps.Circle({
      ...TRAVEL_CIRCLE,
      map,
      center: centre,
      radius: radiusMiles * METRES_PER_MILE,
      fillColor: brand,
      strokeColor: brand,
      clickable: false,
    });
    return () => circle.setMap(null);
  }, [map, centre, radiusMiles, brand]);

  return (
    <>
      <div ref={element} style={{ position: 'absolute', inset: 0 }} />
      {map ? (
        <>
          <Overlay map={map} point={centre} pane="markerLayer">
            <HereMark at={AT_OVERLAY} />
          </Overlay>
          {markers.map((marker) => (
            <Overlay key={marker.key} map={map} point={marker.point} pane="overlayMouseTarget">
              <MarkerButton marker={marker} at={AT_OVERLAY} onPress={onPressMarker} />
            </Overlay>
          ))}
        </>
      ) : (
        <ActivityIndicator
          aria-label="Loading the map"
          color={brand}
          size="large"
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

interface OverlayProps {
  map: google.maps.Map;
  point: Point;
  pane: keyof google.maps.MapPanes;
  children: ReactNode;
}

/** Holds our own views at a point on Google's map. Google's advanced markers would need a map ID as well as a key. */
function Overlay({ map, point: { lat, lng }, pane, children }: OverlayProps) {
  const [holder] = useState(() => document.createElement('div'));
  useEffect(() => {
    holder.style.position = 'absolute';
    google.maps.OverlayView.preventMapHitsFrom(holder);
    const overlay = new google.maps.OverlayView();
    overlay.onAdd = () => overlay.getPanes()?.[pane].append(holder);
    overlay.onRemove = () => holder.remove();
    overlay.draw = () => {
      const position = overlay.getProjection().fromLatLngToDivPixel({ lat, lng });
      if (position) Object.assign(holder.style, { left: `${position.x}px`, top: `${position.y}px` });
    };
    overlay.setMap(map);
    return () => overlay.setMap(null);
  }, [holder, map, lat, lng, pane]);
  return createPortal(children, holder);
}
