import type { ConnectionRelation } from '@treejobs/domain/connections/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { ownedBy } from '../access/owned-by';

export function connectionRelations({ db }: Services): Relations<ConnectionRelation> {
  return {
    connectionOwner: ownedBy(db, 'connections', 'ownerId'),
    askedToConnect: ownedBy(db, 'connectionRequests', 'toId'),
  };
}
