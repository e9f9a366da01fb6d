import { addMember, addOwner, addSubscriber, addTeamMember } from '../members';
import type { TestServer } from '../test-server';

/** The people that every route is tried with. The records in a request are the `worker`'s or the `owner`'s. */
export async function addCast(server: TestServer) {
  const owner = await addOwner(server);
  return {
    free: await addMember(server),
    stranger: await addSubscriber(server),
    otherBusiness: await addOwner(server),
    worker: await addSubscriber(server),
    owner,
    // Each holds every permission but the other's, so neither can get in on the wrong one.
    poster: await addTeamMember(server, owner, { postJobs: true, message: true, editCredentials: true }),
    manager: await addTeamMember(server, owner, {
      manageApplicants: true,
      message: true,
      editCredentials: true,
    }),
  };
}
export type Cast = Awaited<ReturnType<typeof addCast>>;

/** The lapsed are the same people with the same records, once their plans have run out. */
export const LAPSED = { lapsedWorker: 'worker', lapsedOwner: 'owner' } as const;
export type Role = keyof Cast | keyof typeof LAPSED | 'signedOut';

export const WORKER: Role[] = ['worker', 'lapsedWorker'];
export const TEAM: Role[] = ['owner', 'lapsedOwner', 'poster', 'manager'];
export const WITH_NO_PLAN: Role[] = ['free', 'lapsedWorker', 'lapsedOwner'];
export const ON_A_PLAN: Role[] = ['stranger', 'otherBusiness', 'worker', 'owner', 'poster', 'manager'];
export const SIGNED_IN: Role[] = [...WITH_NO_PLAN, ...ON_A_PLAN];
export const EVERYONE: Role[] = ['signedOut', ...SIGNED_IN];
