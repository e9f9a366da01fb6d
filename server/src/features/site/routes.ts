import type { siteContract } from '@treejobs/domain/site/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function siteHandlers(_services: Services): Handlers<typeof siteContract> {
  return {} as never; // UNWRITTEN
}
