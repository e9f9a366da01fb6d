import type { TeamRelation } from '@treejobs/domain/teams/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { invitationsTo } from './views';

export function teamRelations(services: Services): Relations<TeamRelation> {
  return {
    async invitationSender({ business }, id) {
      if (!business?.isOwner) return false;
      const sent = services.db.selectFrom('teamInvitations').select('businessId').where('id', '=', id);
      return (await sent.executeTakeFirst())?.businessId === business.id;
    },
    async invitee(caller, id) {
      const received = invitationsTo(services, caller.id).where('teamInvitations.id', '=', id);
      return (await received.executeTakeFirst()) !== undefined;
    },
  };
}
