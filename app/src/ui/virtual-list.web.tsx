import { FlatList, type FlatListProps } from 'react-native';
import type { VirtualListProps } from './recycling-list';

const SCREENS_MOUNTED = 5;
/** Enough cards to fill a phone. The rest follow once these are on screen. */
const FIRST_ROWS = 3;

/** FlashList reuses rows out of order in the page, which is the order that Tab and screen readers follow. */
export function VirtualList<Item>(list: VirtualListProps<Item>) {
  return (
    <FlatList
      windowSize={SCREENS_MOUNTED}
      initialNumToRender={FIRST_ROWS}
      {...(list as FlatListProps<Item>)}
    />
  );
}
