// UNWRITTEN
import type { CrewRelation } from '@treejobs/domain/crew/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function crewRelations(_services: Services): Relations<CrewRelation> {
  return {};
}
