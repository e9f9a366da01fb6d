import type { RatingRelation } from '@treejobs/domain/ratings/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function ratingRelations(_services: Services): Relations<RatingRelation> {
  return {};
}
