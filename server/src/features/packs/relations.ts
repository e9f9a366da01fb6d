import type { PackRelation } from '@treejobs/domain/packs/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { ownedBy } from '../access/owned-by';

export function packRelations({ db }: Pick<Services, 'db'>): Relations<PackRelation> {
  return {
    packOwner: ownedBy(db, 'packs', 'userId'),
    async packTeam({ business }, id) {
      const pack = await db.selectFrom('packs').select('businessId').where('id', '=', id).executeTakeFirst();
      return business !== null && pack?.businessId === business.id;
    },
  };
}
