import type { PackRelation } from '@treejobs/domain/packs/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function packRelations({ db }: Pick<Services, 'db'>): Relations<PackRelation> {
  const ownersOf = (id: string) =>
    db.selectFrom('packs').select(['userId', 'businessId']).where('id', '=', id).executeTakeFirst();
  return {
    packOwner: async (caller, id) => (await ownersOf(id))?.userId === caller.id,
    packTeam: async ({ business }, id) =>
      business !== null && (await ownersOf(id))?.businessId === business.id,
  };
}
