import type { TeamRelation } from '@treejobs/domain/teams/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function teamRelations(_services: Services): Relations<TeamRelation> {
  return {}; // UNWRITTEN
}
