import { Pressable, StyleSheet } from 'react-native';

/** Everything behind a sheet, which closes it when tapped. */
export function Backdrop({ onPress }: { onPress(): void }) {
  return <Pressable aria-hidden onPress={onPress} style={StyleSheet.absoluteFill} />;
}
