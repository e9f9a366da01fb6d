import type { packContract } from '@treejobs/domain/packs/contract';
import type { Handlers } from '../../platform/http/handlers';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { holderFor } from '../credentials/holder';
import { downloadPack } from './pdf';
import { addPack, editPack, listPacks, requirePack, revokePack, viewPack } from './records';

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
    'POST /packs': async ({ caller, body: { ownerKind, ...fields } }) =>
      viewPack(services, await addPack(services, holderFor(caller, ownerKind), fields)),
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
