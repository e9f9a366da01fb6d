import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET, useColours } from '@/ui/theme';
import { contains, extentOf, project, toScreen } from '../camera';
import { HereMark, MarkerButton } from '../marker';
import type { NamedMarker, SurfaceProps } from '../surface';
import { createGestures } from './gestures';
import { Ground } from './ground';
import { Legend } from './legend';
import { useDesktopInput } from './use-desktop-input';
import { useMotion } from './use-motion';

/** The map that needs no key and no network. It has no streets, so it zooms only until the pins part. */
export function OutlineMap(props: SurfaceProps) {
  const { ref, size, camera, sheet, splitZoom, centre, radiusMiles, markers, onMove, onPressMarker } = props;
  const colours = useColours();
  const view = useRef<View>(null);
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  const motion = useMotion({ camera, size, maxZoom: splitZoom, onMove });
  useImperativeHandle(ref, () => ({ moveTo: motion.glideTo }), [motion]);
  useDesktopInput(view, motion);

  // A touch is lost if the view that it began on is removed, so a pinch keeps the markers it started with.
  const [held, setHeld] = useState<NamedMarker[]>([]);
  const [gestures] = useState(() =>
    createGestures({
      motion,
      view: () => view.current,
      onTap: () => latest.current.onPressGround(),
      onHold: (isHeld) => setHeld(isHeld ? latest.current.markers : []),
    }),
  );

  const extent = extentOf({ ...camera, ...size }, TARGET / 2);
  const shown = markers.filter((marker) => contains(extent, marker.place));
  const shownKeys = new Set(shown.map((marker) => marker.key));
  const middle = toScreen(sheet, camera, size);
  const slide = [
    { translateX: Math.round(middle.x - sheet.width / 2) },
    { translateY: Math.round(middle.y - sheet.height / 2) },
  ];

  return (
    <View
      ref={view}
      role="group"
      aria-label="Outline map"
      tabIndex={0}
      style={[styles.map, { backgroundColor: colours.mapSea }]}
      {...gestures}
    >
      <View style={[styles.sheet, { width: sheet.width, height: sheet.height, transform: slide }]}>
        <View aria-hidden style={styles.ground}>
          <Ground sheet={sheet} centre={centre} radiusMiles={radiusMiles} markers={markers} />
        </View>
        <HereMark at={toScreen(project(centre), sheet, sheet)} />
        {[...shown, ...held.filter(({ key }) => !shownKeys.has(key))].map((marker) => (
          <SheetMarker
            key={marker.key}
            marker={marker}
            sheet={sheet}
            isHidden={!shownKeys.has(marker.key)}
            onPressMarker={onPressMarker}
          />
        ))}
      </View>
      <Legend camera={camera} />
    </View>
  );
}

const SheetMarker = memo(function SheetMarker({
  marker,
  sheet,
  isHidden,
  onPressMarker,
}: { marker: NamedMarker; isHidden: boolean } & Pick<SurfaceProps, 'sheet' | 'onPressMarker'>) {
  return (
    <MarkerButton
      marker={marker}
      at={toScreen(marker.place, sheet, sheet)}
      isHidden={isHidden}
      onPress={onPressMarker}
    />
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', outlineOffset: -2 },
  sheet: { position: 'absolute', pointerEvents: 'box-none' },
  ground: { pointerEvents: 'none' },
});
