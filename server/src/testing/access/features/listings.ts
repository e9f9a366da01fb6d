import type { listingContract } from '@treejobs/domain/listings/contract';
import { A_LISTING, postListing } from '../../listings';
import type { AccessCases } from '../cases';
import { type Cast, ON_A_PLAN, SIGNED_IN, WITH_NO_PLAN, WORKER } from '../cast';

const listed = async ({ worker }: Cast) => ({ params: { id: (await postListing(worker)).id } });

async function withdrawn(cast: Cast) {
  const request = await listed(cast);
  await cast.worker.api('PATCH /listings/{id}', { ...request, body: { status: 'withdrawn' } });
  return request;
}

export const cases: AccessCases<typeof listingContract> = {
  'GET /listings': { allowed: SIGNED_IN },
  'GET /listings/pins': { allowed: SIGNED_IN },
  'GET /listings/mine': { allowed: SIGNED_IN },
  'POST /listings': {
    request: () => ({ body: A_LISTING }),
    allowed: ON_A_PLAN,
    refused: { plan_required: WITH_NO_PLAN },
  },
  'GET /listings/{id}': [
    { about: 'listed', request: listed, allowed: SIGNED_IN },
    { about: 'withdrawn', request: withdrawn, allowed: WORKER },
  ],
  'PATCH /listings/{id}': [
    {
      about: 'editing while withdrawing',
      request: async (cast) => ({
        ...(await listed(cast)),
        body: { title: 'New title', status: 'withdrawn' },
      }),
      allowed: ['worker'],
      refused: { plan_required: ['lapsedWorker'] },
    },
    {
      about: 'withdrawing',
      request: async (cast) => ({ ...(await listed(cast)), body: { status: 'withdrawn' } }),
      allowed: WORKER,
    },
    {
      about: 'relisting',
      request: async (cast) => ({ ...(await withdrawn(cast)), body: { status: 'active' } }),
      allowed: ['worker'],
      refused: { plan_required: ['lapsedWorker'] },
    },
  ],
};
