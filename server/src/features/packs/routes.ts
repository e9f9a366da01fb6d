import type { packContract } from '@treejobs/domain/packs/contract';
import { createOnce, derivedId } from '../../platform/database/create-once';
import type { Handlers } from '../../platform/http/handlers';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { holderFor } from '../credentials/holder';
import { downloadPack } from './pdf';
import { addPack, editPack, listPacks, ownerColumn, requirePack, revokePack, viewPack } from './records';

export function packHandlers(services: Services): Handlers<typeof packContract> {
  const { db } = services;
  return {
    'GET /packs': ({ caller, query }) => {
      const holder = holderFor(caller, query.ownerKind);
      // A link opens the scans, which the rest of the team may not.
      if (holder.ownerKind === 'business' && !caller.business?.permissions.editCredentials) {
        throw new Refusal('not_permitted', `Ask the business's owner for the "Edit credentials" permission.`);
      }
      return listPacks(services, holder, query);
    },
    async 'POST /packs'({ caller, body: { id: chosenId, ownerKind, ...fields } }) {
      const holder = holderFor(caller, ownerKind);
      // A link follows from the id, so whoever could pick the id could take over a deleted pack's link.
      const id = await createOnce(db, 'packs', chosenId && derivedId(services.keys, caller.id, chosenId), {
        owner: { [ownerColumn(holder)]: holder.ownerId },
        create: (id) => addPack(services, holder, fields, id),
        revise: (id) => editPack(services, holder, id, fields).then(() => id),
      });
      return viewPack(services, id);
    },
    'GET /packs/{id}': ({ params }) => viewPack(services, params.id),
    async 'PATCH /packs/{id}'({ caller, relation, params: { id }, body }) {
      await editPack(services, holderFor(caller, relation === 'packTeam' ? 'business' : 'user'), id, body);
      return viewPack(services, id);
    },
    async 'POST /packs/{id}/revoke'({ params: { id } }) {
      await revokePack(services, id);
      return viewPack(services, id);
    },
    async 'DELETE /packs/{id}'({ params: { id } }) {
      await db.deleteFrom('packs').where('id', '=', id).execute();
    },
    'GET /packs/{id}/pdf': async ({ params }) =>
      downloadPack(services, await requirePack(db, params.id), 'owner'),
  };
}
