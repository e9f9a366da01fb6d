import { atom, getDefaultStore, useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useColours } from './theme';

const SHOWN_MS = 3500;
const ABOVE_FOOTER = 84;

const toastAtom = atom<{ message: string } | null>(null);

/** Says that something worked. Failures stay on the screen instead, beside what failed. */
export function toast(message: string): void {
  getDefaultStore().set(toastAtom, { message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const [shown, setShown] = useAtom(toastAtom);
  const backgroundColor = useColours().ink;
  const bottom = useSafeAreaInsets().bottom + ABOVE_FOOTER;

  useEffect(() => {
    const timer = shown ? setTimeout(() => setShown(null), SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [shown, setShown]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {shown && (
        <Row style={[styles.toast, { backgroundColor }]}>
          <Icon name="checkCircle" colour="surface" />
          <Text variant="strong" colour="surface">
            {shown.message}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    borderRadius: radius.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    maxWidth: '100%',
  },
});
