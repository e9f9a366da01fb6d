import type { RouteKey } from '@treejobs/domain/api/contract';
import type { NearbySort, Point } from '@treejobs/domain/geo/distance';
import type { ReactElement } from 'react';
import type { ItemOf, ListKey } from '@/platform/api';
import type { IconName } from '@/ui/icon';
import type { SelectableProps } from '@/ui/split-view';

/** What differs between searching for jobs and for anything else that has a place. */
export interface Subject<Key extends ListKey> {
  /** In the singular: "job". */
  noun: string;
  icon: IconName;
  listRoute: Key;
  /** Left out for a subject that is never put on a map. */
  pinsRoute?: RouteKey & `${string}/pins`;
  /** Left out where nearest first is the only order. */
  hasNewest?: boolean;
  renderCard(item: ItemOf<Key>, selection: SelectableProps): ReactElement;
  /** Beside the list, on a wide screen. */
  renderDetail(id: string): ReactElement;
}

export type Search = Point & { maxMiles: number; q: string };

export const FIRST_SORT: NearbySort = 'nearest';
