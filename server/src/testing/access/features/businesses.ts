import type { businessContract } from '@treejobs/domain/businesses/contract';
import type { AccessCases } from '../cases';
import { type Cast, EVERYONE, SIGNED_IN, TEAM, WORKER } from '../cast';

const body = { name: 'New Name Trees' };

const card = ({ owner }: Cast) => ({ params: { slug: owner.cardSlug } });

export const cases: AccessCases<typeof businessContract> = {
  'POST /businesses': {
    request: () => ({ body }),
    allowed: ['free', 'stranger', ...WORKER],
    refused: { conflict: ['otherBusiness', ...TEAM] },
  },
  'GET /cards/{slug}': { request: card, allowed: EVERYONE },
  'GET /cards/{slug}/vcard': { request: card, allowed: EVERYONE },
  'GET /businesses/{id}': {
    request: ({ owner }) => ({ params: { id: owner.businessId } }),
    allowed: SIGNED_IN,
  },
  'PATCH /businesses/{id}': {
    request: ({ owner }) => ({ params: { id: owner.businessId }, body }),
    allowed: ['owner', 'lapsedOwner'],
  },
};
