// UNWRITTEN
import type { PrivacyRelation } from '@treejobs/domain/privacy/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function privacyRelations(_services: Services): Relations<PrivacyRelation> {
  return {};
}
