import type { OwnerKind } from '@treejobs/domain/credentials/kinds';
import { usePagedQuery } from '@/platform/api';
import { useEveryPage } from '@/platform/use-every-page';

/** Every page, because the list is grouped and a group may span pages. */
export function useCredentials(ownerKind: OwnerKind) {
  const query = { limit: 100, ...(ownerKind === 'business' && { ownerKind }) };
  return useEveryPage(usePagedQuery('GET /credentials', { query }, { isSaved: true }));
}
