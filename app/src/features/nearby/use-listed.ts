import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import type { Page } from '@treejobs/domain/api/paging';
import type { ItemOf, ListKey } from '@/platform/api';

/** The card that was tapped, which can be drawn while the rest is on its way, or with no signal. */
export function useListed<Key extends ListKey>(listRoute: Key, id: string): ItemOf<Key> | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<Page<ItemOf<Key>>>>({ queryKey: [listRoute] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .findLast((card) => card.id === id);
}
