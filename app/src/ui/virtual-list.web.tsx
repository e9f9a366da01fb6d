import { FlatList, type FlatListProps } from 'react-native';
import type { VirtualListProps } from './virtual-list';

const SCREENS_MOUNTED = 5;

/** FlashList reuses rows out of order in the page, which is the order that Tab and screen readers follow. */
export function VirtualList<Item>(list: VirtualListProps<Item>) {
  return <FlatList windowSize={SCREENS_MOUNTED} initialNumToRender={8} {...(list as FlatListProps<Item>)} />;
}
