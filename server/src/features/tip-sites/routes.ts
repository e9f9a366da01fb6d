import type { tipSiteContract } from '@treejobs/domain/tip-sites/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';

export function tipSiteHandlers(_services: Services): Handlers<typeof tipSiteContract> {
  return {}; // UNWRITTEN
}
