import type { Relations } from '../access/gate';

export const businessRelations: Relations<'businessMember' | 'businessOwner'> = {
  businessMember: ({ business }, id) => business?.id === id,
  businessOwner: ({ business }, id) => business?.id === id && business.isOwner,
};
