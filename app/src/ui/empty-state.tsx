import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Rings } from './rings';
import { Text } from './text';
import { radius, space, useColours, useIsShort } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const isShort = useIsShort();
  const badge = [styles.centred, styles.badge, { backgroundColor: useColours().brandTint }];
  return (
    <Column gap="sm" testID="empty-state" style={[styles.state, isShort && styles.short]}>
      <View style={styles.centred}>
        <Rings size={isShort ? 76 : 132} count={isShort ? 4 : 6} colour="line" />
        <View style={badge}>
          <Icon name={icon} size={28} colour="brand" />
        </View>
      </View>
      <Text variant="heading" level={2} style={styles.words}>
        {title}
      </Text>
      <Text colour="inkSoft" style={styles.words}>
        {message}
      </Text>
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  short: { paddingVertical: space.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', width: 60, height: 60, borderRadius: radius.round },
  words: { textAlign: 'center', maxWidth: 380 },
  actions: { justifyContent: 'center', marginTop: space.sm },
});
