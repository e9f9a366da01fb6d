import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import type { Page } from '@treejobs/domain/api/paging';
import type { JobCard } from '@treejobs/domain/jobs/card';
import { useOrigin } from '@/features/nearby/use-origin';
import { useApiQuery } from '@/platform/api';

export function useJob(id: string) {
  return useApiQuery(
    'GET /jobs/{id}',
    { params: { id }, query: useOrigin().point },
    { isSaved: true, meanwhile: 'previous' },
  );
}

/** The card that was tapped, which can be drawn while the rest is on its way. */
export function useListedCard(id: string): JobCard | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<Page<JobCard>>>({ queryKey: ['GET /jobs'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .findLast((card) => card.id === id);
}
