// UNWRITTEN
import type { savedSearchContract } from '@treejobs/domain/saved-searches/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function savedSearchHandlers(_services: Services): Handlers<typeof savedSearchContract> {
  return {};
}
