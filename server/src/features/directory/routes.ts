import type { directoryContract } from '@treejobs/domain/directory/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function directoryHandlers(_services: Services): Handlers<typeof directoryContract> {
  return {}; // UNWRITTEN
}
