// UNWRITTEN
import type { PackRelation } from '@treejobs/domain/packs/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function packRelations(_services: Services): Relations<PackRelation> {
  return {};
}
