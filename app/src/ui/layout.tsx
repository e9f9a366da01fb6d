import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColours } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the space that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: Props) {
  return <View {...rest} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column gap={gap} {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function useCardStyle(isSelected = false) {
  const { surface, line, brand } = useColours();
  const borderWidth = isSelected ? 2 : 1;
  return {
    backgroundColor: surface,
    borderColor: isSelected ? brand : line,
    borderWidth,
    borderRadius: radius.lg,
    padding: space.lg - borderWidth,
  };
}

export function Card({ gap = 'md', style, ...rest }: Props) {
  return <Column gap={gap} {...rest} style={[useCardStyle(), style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColours().line }} />;
}

// In a browser these become classes, where a plain object is worked out afresh for every view.
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([size, gap]) => [size, { gap }])),
);
