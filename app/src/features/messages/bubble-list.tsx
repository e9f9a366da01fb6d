import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { Entry } from './entries';

const STAY_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export type BubbleListRef = Pick<FlashListRef<Entry>, 'scrollToEnd'>;

export interface BubbleListProps {
  ref: Ref<BubbleListRef>;
  entries: Entry[];
  renderEntry(entry: Entry): ReactElement;
  header: ReactElement | null;
  onNearStart(): void;
  /** How far the end is out of sight, in heights of the list. */
  onScroll(screensFromEnd: number): void;
}

/** Opens at its end and stays there as messages come, unless the reader has scrolled back. */
export function BubbleList({ ref, entries, renderEntry, header, onNearStart, onScroll }: BubbleListProps) {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Entry>>}
      data={entries}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header}
      onStartReached={onNearStart}
      onStartReachedThreshold={1}
      onScroll={({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) =>
        onScroll((contentSize.height - contentOffset.y) / layoutMeasurement.height - 1)
      }
      maintainVisibleContentPosition={STAY_AT_BOTTOM}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}
