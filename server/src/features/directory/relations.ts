import type { DirectoryRelation } from '@treejobs/domain/directory/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function directoryRelations(_services: Services): Relations<DirectoryRelation> {
  return {};
}
