import type { ConnectionRelation } from '@treejobs/domain/connections/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function connectionRelations({ db }: Services): Relations<ConnectionRelation> {
  return {
    async connectionOwner(caller, id) {
      const row = await db
        .selectFrom('connections')
        .select('ownerId')
        .where('id', '=', id)
        .executeTakeFirst();
      return row?.ownerId === caller.id;
    },

    async askedToConnect(caller, id) {
      const row = await db
        .selectFrom('connectionRequests')
        .select('toId')
        .where('id', '=', id)
        .executeTakeFirst();
      return row?.toId === caller.id;
    },
  };
}
