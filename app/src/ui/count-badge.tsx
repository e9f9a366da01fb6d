import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { radius, useColours } from './theme';

/** How many things are waiting. Draws nothing for none. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { bad, surface } = useColours();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: bad, borderColor: surface }, style]}>
      <Text variant="tab" colour="surface" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

/** The name of a link that carries a badge, for screen readers. */
export const withUnread = (label: string, count: number) => (count > 0 ? `${label}, ${count} unread` : label);

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
