import type { ListingRelation } from '@treejobs/domain/listings/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function listingRelations(_services: Services): Relations<ListingRelation> {
  return {}; // UNWRITTEN
}
