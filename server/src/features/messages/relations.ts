import type { MessageRelation } from '@treejobs/domain/messages/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { findReadableThread } from './membership';

export function messageRelations({ db }: Services): Relations<MessageRelation> {
  return { threadMember: async (caller, id) => (await findReadableThread(db, caller, id)) !== undefined };
}
