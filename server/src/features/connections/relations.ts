import type { ConnectionRelation } from '@treejobs/domain/connections/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function connectionRelations(_services: Services): Relations<ConnectionRelation> {
  return {}; // UNWRITTEN
}
