import type { ListingRelation } from '@treejobs/domain/listings/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { canReach } from '../moderation/blocks';

export function listingRelations({ db }: Services): Relations<ListingRelation> {
  const find = (id: string) =>
    db.selectFrom('listings').select(['ownerId', 'status']).where('id', '=', id).executeTakeFirst();
  return {
    listingOwner: async (caller, id) => (await find(id))?.ownerId === caller.id,
    async listingViewer(caller, id) {
      const listing = await find(id);
      if (listing?.ownerId === caller.id) return true;
      return listing?.status === 'active' && canReach(db, { userId: caller.id }, listing.ownerId);
    },
  };
}
