import type { Point } from '@treejobs/domain/geo/distance';
import Constants from 'expo-constants';
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import MapView, {
  Circle,
  type MapMarkerProps,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useColours } from '@/ui/theme';
import { type Camera, METRES_PER_MILE, MIN_ZOOM, project, TILE, unproject } from '../camera';
import { anchorOf, HERE_NAME, HereFace, MarkerFace, TRAVEL_CIRCLE } from '../marker';
import type { SurfaceProps } from '../surface';
import { useWatchdog } from './use-watchdog';

/** The key is fixed when the app is built, and Android crashes if the map is mounted without one. */
export function useHasGoogleMaps(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });
const toGoogle = (camera: Camera) => ({
  center: toLatLng(unproject(camera)),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});
const withOpacity = (hex: string, opacity: number) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export function GoogleMap(props: SurfaceProps) {
  const { ref, size, centre, radiusMiles, markers, onMove, onPressMarker, onPressGround } = props;
  const colours = useColours();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const map = useRef<MapView>(null);
  const [opening] = useState(() => toGoogle(props.camera));
  const onDrawn = useWatchdog(props.onUnavailable);
  useImperativeHandle(
    ref,
    () => ({ moveTo: (camera) => map.current?.animateCamera(toGoogle(camera), { duration: 350 }) }),
    [],
  );

  function onSettle({ latitude, longitude, longitudeDelta }: Region) {
    const zoom = Math.log2((360 * size.width) / (TILE * longitudeDelta));
    // Rounded, or a zoom of 9 could come back as 8.999 and leave a tapped cluster whole.
    onMove({ ...project({ lat: latitude, lng: longitude }), zoom: Math.round(zoom * 20) / 20 });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={opening}
      minZoomLevel={MIN_ZOOM}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={onDrawn}
      onRegionChangeComplete={onSettle}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPressGround()}
    >
      <Circle
        center={toLatLng(centre)}
        radius={radiusMiles * METRES_PER_MILE}
        fillColor={withOpacity(colours.brand, TRAVEL_CIRCLE.fillOpacity)}
        strokeColor={withOpacity(colours.brand, TRAVEL_CIRCLE.strokeOpacity)}
        strokeWidth={TRAVEL_CIRCLE.strokeWeight}
      />
      <StillMarker
        key={scheme}
        coordinate={toLatLng(centre)}
        anchor={{ x: 0.5, y: 0.5 }}
        accessibilityLabel={HERE_NAME}
      >
        <HereFace />
      </StillMarker>
      {markers.map((marker) => (
        <StillMarker
          key={`${marker.key} ${marker.count} ${marker.isSelected} ${scheme}`}
          coordinate={toLatLng(marker.point)}
          anchor={anchorOf(marker)}
          zIndex={marker.isSelected ? 2 : 1}
          accessibilityRole="button"
          accessibilityLabel={marker.name}
          onPress={() => onPressMarker(marker)}
        >
          <MarkerFace marker={marker} />
        </StillMarker>
      ))}
    </MapView>
  );
}

/** Google copies a marker's view to a bitmap on every frame until told to stop. A new look needs a new key. */
function StillMarker(props: MapMarkerProps & { children: ReactNode }) {
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), 500);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} tracksViewChanges={isFresh} />;
}
