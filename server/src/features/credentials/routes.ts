import type { credentialContract } from '@treejobs/domain/credentials/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function credentialHandlers(_services: Services): Handlers<typeof credentialContract> {
  return {} as never; // UNWRITTEN
}
