import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { OrderedCell } from './ordered-cell';

const SPARE_ROWS = 6;

export type VirtualListRef = Pick<FlashListRef<unknown>, 'scrollToOffset'>;
export type VirtualListProps<Item> = FlashListProps<Item> & { ref: Ref<VirtualListRef> };

/** Reuses a few mounted rows however long the list is, and can jump anywhere in it. */
export function RecyclingList<Item>({ ref, ...list }: VirtualListProps<Item>) {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      // Or every row that a hard fling drew would stay mounted for good.
      maxItemsInRecyclePool={SPARE_ROWS}
      // New items belong at the top, in view, not scrolled away above what was first before.
      maintainVisibleContentPosition={{ disabled: true }}
      CellRendererComponent={OrderedCell}
      {...list}
    />
  );
}
