import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useColours } from './theme';

interface Props {
  label: string;
  detail?: string;
  isTicked: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function TickBox({ isTicked, role }: Pick<Props, 'isTicked' | 'role'>) {
  const { brand, control, surface } = useColours();
  const box = {
    backgroundColor: isTicked ? brand : surface,
    borderColor: isTicked ? brand : control,
    borderRadius: role === 'radio' ? radius.round : radius.sm,
  };
  return (
    <View style={[styles.box, box]}>{isTicked && <Icon name="check" size={18} colour="onBrand" />}</View>
  );
}

export function TickRow({ label, detail, isTicked, role = 'checkbox', onPress }: Props) {
  return (
    <Tappable role={role} aria-checked={isTicked} onPress={onPress} style={styles.row}>
      <TickBox isTicked={isTicked} role={role} />
      <Column grow>
        <Text>{label}</Text>
        {detail && <Text variant="detail">{detail}</Text>}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  box: { width: 26, height: 26, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
