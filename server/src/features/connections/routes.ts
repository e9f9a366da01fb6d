import type { connectionContract } from '@treejobs/domain/connections/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function connectionHandlers(_services: Services): Handlers<typeof connectionContract> {
  return {}; // UNWRITTEN
}
