import type { PostRelation } from '@treejobs/domain/posts/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function postRelations(_services: Services): Relations<PostRelation> {
  return {}; // UNWRITTEN
}
