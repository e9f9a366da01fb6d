import type { CredentialFields } from '@treejobs/domain/credentials/contract';
import { listedTypes } from '@treejobs/domain/credentials/names';
import { createOnce, derivedId } from '../../platform/database/create-once';
import { inTransaction } from '../../platform/database/transaction';
import type { Services } from '../../services';
import { addCredentials, deleteCredential, editCredential } from './changes';
import { type Holder, lockHolder } from './holder';
import { findOwnRow } from './queries';

/** A record for each ticket that `type` lists. Each keeps the list as its holder's wording. */
export function splitListed(fields: CredentialFields): CredentialFields[] {
  const listed = listedTypes(fields.type).map(({ id }) => ({ writtenAs: fields.type, ...fields, type: id }));
  return listed.length > 0 ? listed : [fields];
}

/** Adds all of these or none. The first has the chosen id, and a second try may list more or fewer. */
export function addOnce(
  services: Services,
  holder: Holder,
  chosenId: string | undefined,
  records: CredentialFields[],
): Promise<string[]> {
  const idAt = (firstId: string, index: number) =>
    index === 0 ? firstId : derivedId(services.keys, holder.ownerId, firstId, String(index));

  const save = (firstId: string) =>
    inTransaction(services, async (inside) => {
      await lockHolder(inside.db, holder);
      const isHeld = (id: string) => findOwnRow(inside.db, holder.ownerId, id);
      const unsaved = [];
      for (const [index, record] of records.entries()) {
        const id = idAt(firstId, index);
        if (await isHeld(id)) await editCredential(inside, holder, id, record);
        else unsaved.push({ ...record, id });
      }
      if (unsaved.length > 0) await addCredentials(inside, holder, unsaved);
      for (let spare = records.length; await isHeld(idAt(firstId, spare)); spare++) {
        await deleteCredential(inside, holder, idAt(firstId, spare));
      }
      return records.map((_, index) => idAt(firstId, index));
    });

  return createOnce(services.db, 'credentials', chosenId, {
    owner: { ownerId: holder.ownerId },
    create: save,
    revise: save,
  });
}
