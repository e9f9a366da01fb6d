import type { businessContract } from '@treejobs/domain/businesses/contract';
import type { AccessCases } from '../cases';
import { TEAM, WORKER } from '../cast';

const body = { name: 'New Name Trees' };

export const cases: AccessCases<typeof businessContract> = {
  'POST /businesses': {
    request: () => ({ body }),
    allowed: ['free', 'stranger', ...WORKER],
    refused: { conflict: ['otherBusiness', ...TEAM] },
  },
  'PATCH /businesses/{id}': {
    request: ({ owner }) => ({ params: { id: owner.businessId }, body }),
    allowed: ['owner', 'lapsedOwner'],
  },
};
