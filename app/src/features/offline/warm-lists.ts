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

/** The search that a list's screen last made, with the filters and order that it remembers. */
function lastSearch(queries: QueryClient, key: ListKey): Point | undefined {
  const [latest] = queries
    .getQueryCache()
    .findAll({ queryKey: [key], predicate: ({ meta }) => meta?.isSaved === true })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return (latest?.queryKey[1] as { query: Point } | undefined)?.query;
}

/** Each request is the one that its screen will next make, or the screen would not find it. */
function mainLists(queries: QueryClient, point: Point): List[] {
  const search = <Query>(key: ListKey, first: Query) => ({
    query: { ...first, ...lastSearch(queries, key), ...point, q: '' },
  });
  const sort = 'nearest' as const;
  return [
    ['GET /jobs', search('GET /jobs', { ...toJobQuery(ANY_JOB), sort })],
    ['GET /threads', {}],
    ['GET /posts', {}],
    ['GET /listings', search('GET /listings', { ...toKitQuery(ANY_KIT), sort })],
    ['GET /tip-sites', search('GET /tip-sites', { maxMiles: TRAVEL_MILES.usual, accepts: '' })],
    ['GET /applications', {}],
    ['GET /connections', CONTACTS_REQUEST],
  ];
}

/** Where the job list was last measured from, which may be the device's position, and otherwise home. */
function originOf(queries: QueryClient): Point | undefined {
  const { lat, lng } = lastSearch(queries, 'GET /jobs') ?? queries.getQueryData<Me>(['GET /me', {}]) ?? {};
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

/** Saves the first page of each main list, so that a tab that was never opened isn't empty with no signal. */
export async function warmLists(queries: QueryClient, api: ApiClient): Promise<void> {
  const origin = originOf(queries);
  if (!origin) return;
  const read = api as (...list: List) => Promise<Page<unknown>>;
  for (const list of mainLists(queries, origin)) {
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
