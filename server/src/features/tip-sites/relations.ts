import type { TipSiteRelation } from '@treejobs/domain/tip-sites/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function tipSiteRelations(_services: Services): Relations<TipSiteRelation> {
  return {}; // UNWRITTEN
}
