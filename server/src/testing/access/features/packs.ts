import type { packContract } from '@treejobs/domain/packs/contract';
import { addPack } from '../../packs';
import type { AccessCases } from '../cases';
import { type Cast, SIGNED_IN, TEAM, WITH_NO_PLAN, WORKER } from '../cast';

const workersPack = async ({ worker }: Cast) => ({ params: { id: (await addPack(worker)).id }, body: {} });
const firmsPack = async ({ owner }: Cast) => ({
  params: { id: (await addPack(owner, 'business')).id },
  body: {},
});
const withNoBody = (request: typeof workersPack) => async (cast: Cast) => ({
  params: (await request(cast)).params,
});

const keepers = [
  { request: withNoBody(workersPack), allowed: WORKER },
  { about: "a business's", request: withNoBody(firmsPack), allowed: TEAM },
];

export const cases: AccessCases<typeof packContract> = {
  'GET /packs': [
    { allowed: SIGNED_IN },
    {
      about: "a business's",
      request: () => ({ query: { ownerKind: 'business' } }),
      allowed: [...TEAM, 'otherBusiness'],
      refused: { not_permitted: ['free', 'stranger', ...WORKER] },
    },
  ],
  'POST /packs': [
    {
      request: async ({ worker }) => ({ body: await addPack(worker) }),
      allowed: ['worker'],
      refused: {
        plan_required: WITH_NO_PLAN,
        invalid_input: ['stranger', 'otherBusiness', 'owner', 'poster', 'manager'],
      },
    },
    {
      about: "a business's",
      request: async ({ owner }) => ({ body: await addPack(owner, 'business') }),
      allowed: ['owner', 'poster', 'manager'],
      refused: { plan_required: [...WITH_NO_PLAN, 'stranger', 'worker'], invalid_input: ['otherBusiness'] },
    },
  ],
  'GET /packs/{id}': keepers,
  'PATCH /packs/{id}': [
    { request: workersPack, allowed: ['worker'], refused: { plan_required: ['lapsedWorker'] } },
    {
      about: "a business's",
      request: firmsPack,
      allowed: ['owner', 'poster', 'manager'],
      refused: { plan_required: ['lapsedOwner'] },
    },
  ],
  'POST /packs/{id}/revoke': keepers,
  'DELETE /packs/{id}': keepers,
  'GET /packs/{id}/pdf': keepers,
};
