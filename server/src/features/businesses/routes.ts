import type { businessContract } from '@treejobs/domain/businesses/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { bySlug, editCard, readBusiness } from './card';
import { startBusiness } from './start-business';
import { downloadVCard } from './vcard';

export function businessHandlers(services: Services): Handlers<typeof businessContract> {
  return {
    async 'POST /businesses'({ caller, body }) {
      const { id } = await startBusiness(services, caller.id, body.name);
      return readBusiness(services, { id }, caller.id);
    },
    'GET /businesses/{id}': ({ caller, params: { id } }) => readBusiness(services, { id }, caller.id),
    async 'PATCH /businesses/{id}'({ caller, params: { id }, body }) {
      await editCard(services, caller.id, id, body);
      return readBusiness(services, { id }, caller.id);
    },
    'GET /cards/{slug}': ({ params }) => readBusiness(services, bySlug(params.slug)),
    'GET /cards/{slug}/vcard': ({ params }) => downloadVCard(services, params.slug),
  };
}
