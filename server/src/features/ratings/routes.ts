import type { ratingContract } from '@treejobs/domain/ratings/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function ratingHandlers(_services: Services): Handlers<typeof ratingContract> {
  return {}; // UNWRITTEN
}
