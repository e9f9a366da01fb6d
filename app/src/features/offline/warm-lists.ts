import type { QueryClient } from '@tanstack/react-query';
import type { Me } from '@treejobs/domain/accounts/contract';
import type { ApiClient, RequestOf } from '@treejobs/domain/api/client';
import type { Page } from '@treejobs/domain/api/paging';
import { type Point, TRAVEL_MILES } from '@treejobs/domain/geo/distance';
import { CONTACTS_REQUEST } from '@/features/connections/queries';
import { NO_FILTERS as ANY_JOB, toQuery as toJobQuery } from '@/features/jobs/filters';
import { NO_FILTERS as ANY_KIT, toQuery as toKitQuery } from '@/features/listings/filters';
import type { ListKey } from '@/platform/api';

const FRESH_ENOUGH_MS = 3_600_000;

type List = { [Key in ListKey]: [Key, RequestOf<Key>] }[ListKey];

/** Each request is the one that its screen makes when first opened, or the screen would not find it. */
function mainLists(point: Point): List[] {
  const nearest = { ...point, q: '', sort: 'nearest' } as const;
  return [
    ['GET /jobs', { query: { ...toJobQuery(ANY_JOB), ...nearest } }],
    ['GET /threads', {}],
    ['GET /posts', {}],
    ['GET /listings', { query: { ...toKitQuery(ANY_KIT), ...nearest } }],
    ['GET /tip-sites', { query: { ...point, q: '', maxMiles: TRAVEL_MILES.usual, accepts: '' } }],
    ['GET /applications', {}],
    ['GET /connections', CONTACTS_REQUEST],
  ];
}

/** Where the job list was last measured from, which may be the device's position, and otherwise home. */
function originOf(queries: QueryClient): Point | undefined {
  const searched = queries.getQueriesData({ queryKey: ['GET /jobs'] }).at(-1)?.[0][1] as
    | { query: Point }
    | undefined;
  const { lat, lng } = searched?.query ?? queries.getQueryData<Me>(['GET /me', {}]) ?? {};
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

/** Saves the first page of each main list, so that a tab that was never opened isn't empty with no signal. */
export async function warmLists(queries: QueryClient, api: ApiClient): Promise<void> {
  const origin = originOf(queries);
  if (!origin) return;
  const read = api as (...list: List) => Promise<Page<unknown>>;
  for (const list of mainLists(origin)) {
    // A list that is on screen is that screen's to refresh.
    const saved = queries.getQueryCache().find({ queryKey: list });
    if (saved?.isActive() || Date.now() - (saved?.state.dataUpdatedAt ?? 0) < FRESH_ENOUGH_MS) continue;
    await queries.prefetchInfiniteQuery({
      queryKey: list,
      queryFn: () => read(...list),
      initialPageParam: '',
      getNextPageParam: () => undefined,
      meta: { isSaved: true },
    });
  }
}
