import type { teamContract } from '@treejobs/domain/teams/contract';
import type { AccessCases } from '../cases';
import { type Cast, type Role, SIGNED_IN, TEAM, WORKER } from '../cast';

const OWNER: Role[] = ['owner', 'lapsedOwner'];
const ON_THE_PLAN = { allowed: ['owner'] as Role[], refused: { plan_required: ['lapsedOwner'] as Role[] } };

const team = ({ owner }: Cast) => ({ params: { id: owner.businessId } });
const seat = ({ owner, poster }: Cast) => ({ params: { id: owner.businessId, userId: poster.id } });

async function invitation(cast: Cast) {
  const body = { email: cast.worker.email };
  const { id } = await cast.owner.api('POST /businesses/{id}/invitations', { ...team(cast), body });
  return { params: { id } };
}

export const cases: AccessCases<typeof teamContract> = {
  'GET /businesses/{id}/team': { request: team, allowed: TEAM },
  'PATCH /businesses/{id}/members/{userId}': {
    request: (cast) => ({ ...seat(cast), body: { permissions: { manageApplicants: true } } }),
    ...ON_THE_PLAN,
  },
  'DELETE /businesses/{id}/members/{userId}': { request: seat, allowed: OWNER },
  'POST /businesses/{id}/leave': {
    request: team,
    allowed: ['poster', 'manager'],
    refused: { conflict: OWNER },
  },
  'POST /businesses/{id}/handover': {
    request: (cast) => ({ ...team(cast), body: { userId: cast.poster.id } }),
    allowed: OWNER,
  },
  'POST /businesses/{id}/invitations': {
    request: (cast) => ({ ...team(cast), body: { email: 'someone@example.com' } }),
    ...ON_THE_PLAN,
  },
  'GET /team-invitations': { allowed: SIGNED_IN },
  'POST /team-invitations/{id}/resend': { request: invitation, ...ON_THE_PLAN },
  'POST /team-invitations/{id}/accept': { request: invitation, allowed: WORKER },
  'DELETE /team-invitations/{id}': { request: invitation, allowed: [...OWNER, ...WORKER] },
};
