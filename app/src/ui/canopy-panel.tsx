import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Column } from './layout';
import { Rings } from './rings';
import { radius, space, useColours } from './theme';

/** A deep green card with rings behind it, for the one thing on a screen that sells. */
export function CanopyPanel({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const panel = { backgroundColor: useColours().canopy, borderRadius: radius.lg, padding: space.xl };
  return (
    <Column gap="md" style={[panel, { overflow: 'hidden' }, style]}>
      <View style={{ position: 'absolute', top: -110, right: -110, zIndex: -1 }}>
        <Rings size={300} count={9} colour="canopyRaised" />
      </View>
      {children}
    </Column>
  );
}
