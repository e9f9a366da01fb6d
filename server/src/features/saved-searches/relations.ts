import type { SavedSearchRelation } from '@treejobs/domain/saved-searches/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { ownedBy } from '../access/owned-by';

export function savedSearchRelations({ db }: Pick<Services, 'db'>): Relations<SavedSearchRelation> {
  return {
    searchOwner: ownedBy(db, 'savedSearches', 'userId'),
  };
}
