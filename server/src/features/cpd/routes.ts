import type { cpdContract } from '@treejobs/domain/cpd/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function cpdHandlers(_services: Services): Handlers<typeof cpdContract> {
  return {}; // UNWRITTEN
}
