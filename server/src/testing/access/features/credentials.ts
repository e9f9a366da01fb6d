import type { credentialContract } from '@treejobs/domain/credentials/contract';
import { applyTo, postJob } from '../../jobs';
import type { AccessCases } from '../cases';
import { type Cast, ON_A_PLAN, SIGNED_IN, WITH_NO_PLAN, WORKER } from '../cast';

const body = { type: 'cs38' };

/** The worker has applied to the firm, which gives it no way in by these routes. */
async function workersCredential({ worker, owner }: Cast) {
  await applyTo(worker, await postJob(owner));
  const { id } = await worker.api('POST /credentials', { body });
  return { params: { id } };
}

export const cases: AccessCases<typeof credentialContract> = {
  'GET /credentials': { allowed: SIGNED_IN },
  'POST /credentials': {
    request: () => ({ body }),
    allowed: ON_A_PLAN,
    refused: { plan_required: WITH_NO_PLAN },
  },
  'GET /credentials/{id}': { request: workersCredential, allowed: WORKER },
  'PATCH /credentials/{id}': {
    request: async (cast) => ({ ...(await workersCredential(cast)), body: { reference: 'A/1' } }),
    allowed: ['worker'],
    refused: { plan_required: ['lapsedWorker'] },
  },
  'DELETE /credentials/{id}': { request: workersCredential, allowed: WORKER },
};
