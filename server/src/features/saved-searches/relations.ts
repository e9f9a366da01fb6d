// UNWRITTEN
import type { SavedSearchRelation } from '@treejobs/domain/saved-searches/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function savedSearchRelations(_services: Services): Relations<SavedSearchRelation> {
  return {};
}
