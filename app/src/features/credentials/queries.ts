import type { OwnerKind } from '@treejobs/domain/credentials/kinds';
import { useEffect } from 'react';
import { usePagedQuery } from '@/platform/api';

/** Every page, because the list is grouped and a group may span pages. */
export function useCredentials(ownerKind: OwnerKind) {
  const whose = ownerKind === 'business' && { ownerKind };
  const query = usePagedQuery('GET /credentials', { query: { limit: 100, ...whose } }, { isSaved: true });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}
