// UNWRITTEN
import type { ModerationRelation } from '@treejobs/domain/moderation/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function moderationRelations(_services: Services): Relations<ModerationRelation> {
  return {};
}
