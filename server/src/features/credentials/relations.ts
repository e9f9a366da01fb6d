import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { findOwnRow } from './queries';

export function credentialRelations({ db }: Pick<Services, 'db'>): Relations<'credentialOwner'> {
  return { credentialOwner: async (caller, id) => (await findOwnRow(db, caller.id, id)) !== undefined };
}
