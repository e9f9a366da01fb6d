import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DETAIL_PANE, focusDetail } from '@/platform/keyboard-focus';
import { READING_WIDTH } from './screen';
import { useColours, useIsWide } from './theme';

const LIST_WIDTH = 420;

/**
 * Which item of a list is open. On a wide screen it is in the address and opens beside the list,
 * starting with the first; on a phone nothing is, and an item's own link opens it.
 */
export function useSelection(items: { id: string }[] = []) {
  const isWide = useIsWide();
  const { open } = useLocalSearchParams<{ open?: string }>();
  const selectedId = isWide ? (items.find(({ id }) => id === open) ?? items[0])?.id : undefined;

  function select(id: string) {
    focusDetail();
    router.setParams({ open: id });
  }
  return {
    selectedId,
    itemProps: (id: string) => ({
      isSelected: id === selectedId,
      onPress: isWide ? () => select(id) : undefined,
    }),
  };
}
export type SelectableProps = Partial<ReturnType<ReturnType<typeof useSelection>['itemProps']>>;

export function SplitView({ detail, children }: { detail: ReactNode; children: ReactNode }) {
  const borderColor = useColours().line;
  const beside = { width: LIST_WIDTH, maxWidth: '48%', borderRightWidth: 1, borderColor } as const;
  // A list that is loading or empty has no detail, and its controls would stretch across a desk.
  const alone = { flex: 1, maxWidth: READING_WIDTH };
  return (
    <View style={{ flex: 1, flexDirection: 'row', justifyContent: 'center' }}>
      <View style={detail ? beside : alone}>{children}</View>
      {detail && (
        <View {...DETAIL_PANE} style={{ flex: 1, outlineOffset: -2 }}>
          {detail}
        </View>
      )}
    </View>
  );
}
