import { randomUUID } from 'node:crypto';
import type { messageContract } from '@treejobs/domain/messages/contract';
import { applyTo, postJob } from '../../jobs';
import { openThread } from '../../messages';
import type { AccessCases } from '../cases';
import { type Cast, SIGNED_IN, TEAM, WITH_NO_PLAN, WORKER } from '../cast';

async function thread({ worker, owner }: Cast) {
  return { params: { id: (await openThread(worker, { businessId: owner.businessId })).id } };
}

const MEMBERS = [...WORKER, ...TEAM];

export const cases: AccessCases<typeof messageContract> = {
  'POST /threads': [
    {
      about: 'with a business',
      request: ({ owner }) => ({ body: { businessId: owner.businessId } }),
      allowed: ['stranger', 'otherBusiness', 'worker'],
      refused: { plan_required: WITH_NO_PLAN.filter((role) => !TEAM.includes(role)), not_permitted: TEAM },
    },
    {
      about: 'about an application',
      request: async ({ owner, worker }) => ({
        body: { applicationId: (await applyTo(worker, await postJob(owner))).id },
      }),
      allowed: ['worker', 'owner', 'poster', 'manager'],
      refused: { plan_required: ['lapsedWorker', 'lapsedOwner'] },
    },
  ],
  'GET /threads': { allowed: SIGNED_IN },
  'GET /threads/unread': { allowed: SIGNED_IN },
  'GET /threads/{id}': { request: thread, allowed: MEMBERS },
  'GET /threads/{id}/messages': { request: thread, allowed: MEMBERS },
  'POST /threads/{id}/messages': {
    request: async (cast) => ({ ...(await thread(cast)), body: { id: randomUUID(), text: 'On site at 8' } }),
    allowed: ['worker', 'owner', 'poster', 'manager'],
    refused: { plan_required: ['lapsedWorker', 'lapsedOwner'] },
  },
  'PUT /threads/{id}/read': {
    request: async (cast) => ({ ...(await thread(cast)), body: { seq: 0 } }),
    allowed: MEMBERS,
  },
  'DELETE /threads/{id}/topic': { request: thread, allowed: MEMBERS },
};
