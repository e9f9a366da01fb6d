import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { findOwnRow } from './queries';

export function credentialRelations({
  db,
}: Pick<Services, 'db'>): Relations<'credentialOwner' | 'credentialTeam'> {
  const isHeldBy = async (ownerId: string, id: string) => (await findOwnRow(db, ownerId, id)) !== undefined;
  return {
    credentialOwner: (caller, id) => isHeldBy(caller.id, id),
    credentialTeam: ({ business }, id) => business !== null && isHeldBy(business.id, id),
  };
}
