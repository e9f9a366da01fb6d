import { StyleSheet, View } from 'react-native';
import type { Option } from './chips';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useColours, useIsNarrow } from './theme';

interface Props<Id extends string> {
  label: string;
  options: readonly Option<Id>[];
  value: Id;
  onChange: (id: Id) => void;
}

/** Switches between views of the same thing. */
export function Segmented<Id extends string>({ label, options, value, onChange }: Props<Id>) {
  const { sunken, surface, control } = useColours();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: sunken }]}>
      {options.map(({ id, label: name }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[
            styles.segment,
            isNarrow && styles.tight,
            id === value && { backgroundColor: surface, borderColor: control },
          ]}
        >
          <Text variant="label" colour={id === value ? 'ink' : 'inkSoft'}>
            {name}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tight: { paddingHorizontal: 6 },
});
