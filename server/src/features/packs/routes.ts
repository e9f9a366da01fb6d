// UNWRITTEN
import type { packContract } from '@treejobs/domain/packs/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function packHandlers(_services: Services): Handlers<typeof packContract> {
  return {};
}
