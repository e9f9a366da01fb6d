import type { applicationContract } from '@treejobs/domain/applications/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function applicationHandlers(_services: Services): Handlers<typeof applicationContract> {
  return {} as never; // UNWRITTEN
}
