import type { CpdRelation } from '@treejobs/domain/cpd/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function cpdRelations({ db }: Pick<Services, 'db'>): Relations<CpdRelation> {
  return {
    async cpdAuthor(caller, id) {
      const entry = await db
        .selectFrom('cpdEntries')
        .select('userId')
        .where('id', '=', id)
        .executeTakeFirst();
      return entry?.userId === caller.id;
    },
  };
}
