import type { teamContract } from '@treejobs/domain/teams/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { accept, withdraw } from './answers';
import { invite, resend } from './invitations';
import { handOver, leave, removeMember, setPermissions } from './members';
import { listReceived, readTeam } from './views';

export function teamHandlers(services: Services): Handlers<typeof teamContract> {
  return {
    'GET /businesses/{id}/team': ({ caller, params }) => readTeam(services, params.id, caller.id),
    'PATCH /businesses/{id}/members/{userId}': ({ caller, params: { id, userId }, body }) =>
      setPermissions(services, caller.id, { businessId: id, userId }, body.permissions),
    'DELETE /businesses/{id}/members/{userId}': ({ caller, params: { id, userId } }) =>
      removeMember(services, caller.id, { businessId: id, userId }),
    'POST /businesses/{id}/leave': ({ caller, params }) =>
      leave(services, { businessId: params.id, userId: caller.id }),
    'POST /businesses/{id}/handover': ({ caller, params, body }) =>
      handOver(services, caller.id, { businessId: params.id, userId: body.userId }),
    'POST /businesses/{id}/invitations': ({ caller, params, body }) =>
      invite(services, caller.id, params.id, body),
    'GET /team-invitations': async ({ caller }) => ({ items: await listReceived(services, caller.id) }),
    'POST /team-invitations/{id}/resend': ({ params }) => resend(services, params.id),
    'POST /team-invitations/{id}/accept': ({ caller, params }) => accept(services, caller.id, params.id),
    'DELETE /team-invitations/{id}': ({ params }) => withdraw(services, params.id),
  };
}
