import type { savedSearchContract } from '@treejobs/domain/saved-searches/contract';
import type { AccessCases } from '../cases';
import { type Cast, ON_A_PLAN, SIGNED_IN, WITH_NO_PLAN, WORKER } from '../cast';

const body = { name: 'Rail work', frequency: 'never', sector: 'rail' };

async function workersSearch({ worker }: Cast) {
  const { id } = await worker.api('POST /saved-searches', { body });
  return { params: { id } };
}

export const cases: AccessCases<typeof savedSearchContract> = {
  'GET /jobs/openings': { allowed: ON_A_PLAN, refused: { plan_required: WITH_NO_PLAN } },
  'GET /saved-searches': { allowed: SIGNED_IN },
  'POST /saved-searches': { request: () => ({ body }), allowed: SIGNED_IN },
  'PATCH /saved-searches/{id}': {
    request: async (cast) => ({ ...(await workersSearch(cast)), body: { name: 'Railways' } }),
    allowed: WORKER,
  },
  'DELETE /saved-searches/{id}': { request: workersSearch, allowed: WORKER },
  'GET /saved-searches/jobs': { allowed: SIGNED_IN },
};
