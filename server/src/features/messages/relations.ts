import type { MessageRelation } from '@treejobs/domain/messages/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function messageRelations(_services: Services): Relations<MessageRelation> {
  return {}; // UNWRITTEN
}
