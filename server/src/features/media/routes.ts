import type { mediaContract } from '@treejobs/domain/media/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function mediaHandlers(_services: Services): Handlers<typeof mediaContract> {
  return {} as never; // UNWRITTEN
}
