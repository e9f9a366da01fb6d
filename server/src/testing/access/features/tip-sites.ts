import { randomUUID } from 'node:crypto';
import type { tipSiteContract } from '@treejobs/domain/tip-sites/contract';
import { A_TIP_SITE, addTipSite } from '../../tip-sites';
import type { AccessCases } from '../cases';
import { type Cast, SIGNED_IN } from '../cast';

const site = async ({ worker }: Cast) => ({
  params: { id: (await addTipSite(worker, { name: randomUUID() })).id },
});

export const cases: AccessCases<typeof tipSiteContract> = {
  'GET /tip-sites': { allowed: SIGNED_IN },
  'GET /tip-sites/pins': { allowed: SIGNED_IN },
  'GET /tip-sites/similar': { request: () => ({ query: { postcode: 'SY23 1AA' } }), allowed: SIGNED_IN },
  'POST /tip-sites': { request: () => ({ body: { ...A_TIP_SITE, name: randomUUID() } }), allowed: SIGNED_IN },
  'GET /tip-sites/{id}': { request: site, allowed: SIGNED_IN },
  'PATCH /tip-sites/{id}': {
    request: async (cast) => ({ ...(await site(cast)), body: { fee: 'Free' } }),
    allowed: SIGNED_IN,
  },
  'PUT /tip-sites/{id}/confirmation': {
    request: async (cast) => ({ ...(await site(cast)), body: { state: 'open' } }),
    allowed: SIGNED_IN,
  },
  'GET /tip-sites/{id}/edits': { request: site, allowed: SIGNED_IN },
};
