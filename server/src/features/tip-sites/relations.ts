import type { TipSiteRelation } from '@treejobs/domain/tip-sites/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

/** No site belongs to anyone: every member may correct any of them. */
export function tipSiteRelations(_services: Services): Relations<TipSiteRelation> {
  return {};
}
