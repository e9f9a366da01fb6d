import type { PrivacyRelation } from '@treejobs/domain/privacy/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { ownedBy } from '../access/owned-by';

export function privacyRelations({ db }: Services): Relations<PrivacyRelation> {
  return {
    sessionOwner: ownedBy(db, 'sessions', 'userId'),
  };
}
