import type { businessContract } from '@treejobs/domain/businesses/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function businessHandlers(_services: Services): Handlers<typeof businessContract> {
  return {} as never; // UNWRITTEN
}
