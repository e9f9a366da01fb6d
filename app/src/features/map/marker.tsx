import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { radius, TARGET, useColours } from '@/ui/theme';
import type { Box, XY } from './camera';
import type { Marker } from './clusters';
import type { NamedMarker } from './surface';

export const HERE_NAME = 'You are here';
export const TRAVEL_CIRCLE = { fillOpacity: 0.06, strokeOpacity: 0.7, strokeWeight: 1.5 };

const HEAD = 32;
const TAIL = 12;
/** How far down a pin's button its tip is. */
const TIP = 44;
const HERE = 28;

/** At most four characters, to fit on a marker. The accessible name has the whole number. */
function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

function diameterOf(count: number): number {
  if (count < 10) return 40;
  return count < 100 ? 44 : TARGET;
}

/** Where the marker's place is, as a share of its button: a cluster's middle, or a pin's tip. */
export function anchorOf({ clusterId }: Marker): XY {
  return { x: 0.5, y: clusterId === null ? TIP / TARGET : 0.5 };
}

/** What the marker covers, in points from its place. */
export function markerBox(marker: Marker): Box {
  const half = diameterOf(marker.count) / 2;
  return marker.clusterId === null
    ? { left: -half, top: -TIP + 4, right: half, bottom: 2 }
    : { left: -half, top: -half, right: half, bottom: half };
}

/** A cluster is a solid disc and a pin is a flag with a point, so they differ by more than colour. */
export function MarkerFace({ marker: { count, clusterId, isSelected } }: { marker: NamedMarker }) {
  return <Face count={count} isCluster={clusterId !== null} isSelected={isSelected} />;
}

/** Takes plain values, since every frame of a zoom makes the markers afresh. */
const Face = memo(function Face({
  count,
  isCluster,
  isSelected,
}: {
  count: number;
  isCluster: boolean;
  isSelected: boolean;
}) {
  const colours = useColours();
  const figure = (colour: 'onBrand' | 'onHiVis' | 'ink') => (
    <Text variant="heading" colour={colour} allowFontScaling={false} selectable={false} style={styles.count}>
      {shortCount(count)}
    </Text>
  );

  if (isCluster) {
    const diameter = diameterOf(count);
    return (
      <View collapsable={false} style={styles.face}>
        <View style={[styles.halo, { width: diameter, height: diameter, backgroundColor: colours.brand }]} />
        <View
          style={[styles.disc, { width: diameter - 8, height: diameter - 8, backgroundColor: colours.brand }]}
        >
          {figure('onBrand')}
        </View>
      </View>
    );
  }

  const backgroundColor = isSelected ? colours.hiVis : colours.surface;
  const borderColor = isSelected ? colours.onHiVis : colours.brand;
  return (
    <View collapsable={false} style={styles.face}>
      <View style={[styles.head, { backgroundColor, borderColor }]}>
        {figure(isSelected ? 'onHiVis' : 'ink')}
      </View>
      <View style={[styles.tail, { backgroundColor, borderColor }]} />
    </View>
  );
});

interface ButtonProps {
  marker: NamedMarker;
  at: XY;
  isHidden?: boolean;
  onPress(marker: Marker): void;
}

export function MarkerButton({ marker, at, isHidden, onPress }: ButtonProps) {
  const anchor = anchorOf(marker);
  return (
    <Pressable
      role="button"
      aria-label={marker.name}
      aria-expanded={marker.clusterId === null ? marker.isSelected : undefined}
      aria-hidden={isHidden}
      onPress={() => onPress(marker)}
      style={({ pressed }) => [
        styles.button,
        { left: Math.round(at.x - anchor.x * TARGET), top: Math.round(at.y - anchor.y * TARGET) },
        marker.isSelected && styles.selected,
        pressed && styles.pressed,
        isHidden && styles.hidden,
      ]}
    >
      <MarkerFace marker={marker} />
    </Pressable>
  );
}

export function HereFace() {
  const colours = useColours();
  return (
    <View collapsable={false} style={styles.here}>
      <View style={[styles.halo, { width: HERE, height: HERE, backgroundColor: colours.info }]} />
      <View style={[styles.hereDot, { backgroundColor: colours.info, borderColor: colours.surface }]} />
    </View>
  );
}

export function HereMark({ at }: { at: XY }) {
  return (
    <View
      role="img"
      aria-label={HERE_NAME}
      style={[styles.hereMark, { left: at.x - HERE / 2, top: at.y - HERE / 2 }]}
    >
      <HereFace />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: { position: 'absolute', width: TARGET, height: TARGET, borderRadius: radius.lg },
  selected: { zIndex: 1 },
  pressed: { transform: [{ scale: 0.92 }] },
  hidden: { opacity: 0 },
  face: { ...centred, width: TARGET, height: TARGET, pointerEvents: 'none' },
  count: { fontSize: 17, lineHeight: 20, flexShrink: 0 },
  halo: { position: 'absolute', borderRadius: radius.round, opacity: 0.22 },
  disc: { ...centred, borderRadius: radius.round },
  head: {
    ...centred,
    top: -4,
    minWidth: HEAD + 2,
    height: HEAD,
    paddingHorizontal: 5,
    borderRadius: radius.md,
    borderWidth: 2,
    boxShadow: '0 1px 4px rgba(6, 20, 14, 0.25)',
  },
  tail: {
    position: 'absolute',
    top: TIP - TAIL - 3,
    width: TAIL,
    height: TAIL,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  hereMark: { position: 'absolute', pointerEvents: 'none' },
  here: { ...centred, width: HERE, height: HERE },
  hereDot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 2.5 },
});
