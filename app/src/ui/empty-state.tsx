import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Rings } from './rings';
import { Text } from './text';
import { radius, space, useColours } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Column gap="sm" style={styles.state}>
      <View style={styles.centred}>
        <Rings size={132} count={6} colour="line" />
        <View style={[styles.centred, styles.badge, { backgroundColor: useColours().brandTint }]}>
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
  centred: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', width: 60, height: 60, borderRadius: radius.round },
  words: { textAlign: 'center', maxWidth: 380 },
  actions: { justifyContent: 'center', marginTop: space.sm },
});
