import type { BusinessRelation } from '@treejobs/domain/businesses/contract';
import type { Relations } from '../access/gate';

export const businessRelations: Relations<BusinessRelation> = {
  businessMember: ({ business }, id) => business?.id === id,
  businessOwner: ({ business }, id) => business?.id === id && business.isOwner,
};
