import type { listingContract } from '@treejobs/domain/listings/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function listingHandlers(_services: Services): Handlers<typeof listingContract> {
  return {}; // UNWRITTEN
}
