import type { CpdRelation } from '@treejobs/domain/cpd/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { ownedBy } from '../access/owned-by';

export function cpdRelations({ db }: Pick<Services, 'db'>): Relations<CpdRelation> {
  return {
    cpdAuthor: ownedBy(db, 'cpdEntries', 'userId'),
  };
}
