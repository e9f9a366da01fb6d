import type { CpdRelation } from '@treejobs/domain/cpd/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function cpdRelations(_services: Services): Relations<CpdRelation> {
  return {}; // UNWRITTEN
}
