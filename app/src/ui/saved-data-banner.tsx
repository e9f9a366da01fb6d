import { useAtomValue } from 'jotai';
import { StyleSheet } from 'react-native';
import { hasRefreshFailedAtom, useIsShowingSavedData } from '@/platform/online';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { space, useColours } from './theme';

/** Under every header, for as long as what is on screen may be out of date. */
export function SavedDataBanner() {
  const backgroundColor = useColours().warnTint;
  const isOffline = useIsShowingSavedData();
  const hasRefreshFailed = useAtomValue(hasRefreshFailedAtom);
  if (!isOffline && !hasRefreshFailed) return null;
  return (
    <Row role="status" style={[styles.banner, { backgroundColor }]}>
      <Icon name={isOffline ? 'offline' : 'alert'} size={16} colour="warn" />
      <Text variant="label" colour="warn">
        {`${isOffline ? 'Offline' : "Couldn't refresh"}. Showing what was saved on this device.`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingVertical: space.sm, paddingHorizontal: space.lg },
});
