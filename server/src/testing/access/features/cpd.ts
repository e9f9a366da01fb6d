import type { cpdContract } from '@treejobs/domain/cpd/contract';
import type { AccessCases } from '../cases';
import { type Cast, ON_A_PLAN, SIGNED_IN, WITH_NO_PLAN, WORKER } from '../cast';

const body = { date: '2020-01-07', hours: 1.5, topic: 'Aerial rescue practice' };

async function workersEntry({ worker }: Cast) {
  const { id } = await worker.api('POST /cpd', { body });
  return { params: { id } };
}

export const cases: AccessCases<typeof cpdContract> = {
  'GET /cpd': { allowed: SIGNED_IN },
  'GET /cpd/summary': { allowed: SIGNED_IN },
  'GET /cpd/export': { allowed: SIGNED_IN },
  'POST /cpd': { request: () => ({ body }), allowed: ON_A_PLAN, refused: { plan_required: WITH_NO_PLAN } },
  'GET /cpd/{id}': { request: workersEntry, allowed: WORKER },
  'PATCH /cpd/{id}': {
    request: async (cast) => ({ ...(await workersEntry(cast)), body: { hours: 2 } }),
    allowed: ['worker'],
    refused: { plan_required: ['lapsedWorker'] },
  },
  'DELETE /cpd/{id}': { request: workersEntry, allowed: WORKER },
};
