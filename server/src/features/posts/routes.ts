import type { postContract } from '@treejobs/domain/posts/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function postHandlers(_services: Services): Handlers<typeof postContract> {
  return {}; // UNWRITTEN
}
