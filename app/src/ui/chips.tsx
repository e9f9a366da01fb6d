import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useColours } from './theme';

export interface Option<Id extends string = string> {
  id: Id;
  label: string;
}

interface Props<Id extends string> {
  label: string;
  options: readonly Option<Id>[];
  chosen: readonly string[];
  isMultiple?: boolean;
  onPress: (id: Id) => void;
}

export function toggled<Id>(ids: readonly Id[], id: Id): Id[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/** A few options, all in view. */
export function Chips<Id extends string>({ label, options, chosen, isMultiple, onPress }: Props<Id>) {
  const { brand, control, surface } = useColours();
  return (
    <Row wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const isChosen = chosen.includes(option.id);
        const paint = {
          backgroundColor: isChosen ? brand : surface,
          borderColor: isChosen ? brand : control,
        };
        return (
          <Tappable
            key={option.id}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onPress={() => onPress(option.id)}
            style={[styles.chip, paint]}
          >
            {isChosen && isMultiple && <Icon name="check" size={16} colour="onBrand" />}
            <Text variant="label" colour={isChosen ? 'onBrand' : 'ink'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md + 2,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
