import { StyleSheet, View } from 'react-native';
import { LinkedText } from '@/ui/linked-text';
import { Text } from '@/ui/text';

export interface ClampProps {
  text: string;
  lines: number;
  isOpen: boolean;
  /** Told whether the text, as drawn at this width and size, runs past `lines`. */
  onMeasured(isLonger: boolean): void;
}

/** Text that is cut short reports only the lines that it shows, so an unseen copy is what gets counted. */
export function ClampedText({ text, lines, isOpen, onMeasured }: ClampProps) {
  return (
    <View>
      <LinkedText text={text} numberOfLines={isOpen ? undefined : lines} />
      <View aria-hidden style={styles.unseen}>
        <Text
          key={text}
          numberOfLines={lines + 1}
          onTextLayout={({ nativeEvent }) => onMeasured(nativeEvent.lines.length > lines)}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
