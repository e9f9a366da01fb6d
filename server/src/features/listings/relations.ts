import type { ListingRelation } from '@treejobs/domain/listings/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { ownedBy } from '../access/owned-by';
import { canReach } from '../moderation/blocks';

export function listingRelations({ db }: Services): Relations<ListingRelation> {
  return {
    listingOwner: ownedBy(db, 'listings', 'ownerId'),
    async listingViewer(caller, id) {
      const listing = await db
        .selectFrom('listings')
        .select(['ownerId', 'status'])
        .where('id', '=', id)
        .executeTakeFirst();
      if (listing?.ownerId === caller.id) return true;
      return listing?.status === 'active' && canReach(db, { userId: caller.id }, listing.ownerId);
    },
  };
}
