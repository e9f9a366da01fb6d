import type { SavedSearchRelation } from '@treejobs/domain/saved-searches/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function savedSearchRelations({ db }: Pick<Services, 'db'>): Relations<SavedSearchRelation> {
  return {
    async searchOwner(caller, id) {
      const search = await db
        .selectFrom('savedSearches')
        .select('userId')
        .where('id', '=', id)
        .executeTakeFirst();
      return search?.userId === caller.id;
    },
  };
}
