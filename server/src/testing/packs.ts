import type { OwnerKind } from '@treejobs/domain/credentials/kinds';
import type { Member } from './members';

/** A pack of new credentials with these fields. */
export async function addPack({ api }: Member, ownerKind: OwnerKind = 'user', records = [{ type: 'cs38' }]) {
  const credentialIds: string[] = [];
  for (const record of records) {
    credentialIds.push((await api('POST /credentials', { body: { ...record, ownerKind } })).id);
  }
  return api('POST /packs', { body: { name: 'Gate 2', expiresOn: '2027-07-31', credentialIds, ownerKind } });
}
