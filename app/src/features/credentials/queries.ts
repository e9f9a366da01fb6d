import { useEffect } from 'react';
import { usePagedQuery } from '@/platform/api';

/** Every page, because the list is grouped and a group may span pages. */
export function useMyCredentials() {
  const query = usePagedQuery('GET /credentials', { query: { limit: 100 } }, { isSaved: true });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}
