import type { businessContract } from '@treejobs/domain/businesses/contract';
import type { Handlers } from '../../platform/http/handlers';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { isTakenDown } from '../moderation/standing';
import { requireDecent } from '../moderation/wording';
import { bySlug, editCard, readBusiness } from './card';
import { startBusiness } from './start-business';
import { downloadVCard } from './vcard';

export function businessHandlers(services: Services): Handlers<typeof businessContract> {
  return {
    async 'POST /businesses'({ caller, body }) {
      await requireDecent(body, 'name');
      const { id } = await startBusiness(services, caller.id, body.name);
      return readBusiness(services, { id }, caller.id);
    },
    async 'GET /businesses/{id}'({ caller, params: { id } }) {
      if (caller.business?.id !== id && (await isTakenDown(services.db, 'business', id))) throw notFound();
      return readBusiness(services, { id }, caller.id);
    },
    async 'PATCH /businesses/{id}'({ caller, params: { id }, body }) {
      await requireDecent(body, 'name', 'services', 'areaText');
      await editCard(services, caller.id, id, body);
      return readBusiness(services, { id }, caller.id);
    },
    'GET /cards/{slug}': ({ params }) => readBusiness(services, bySlug(params.slug)),
    'GET /cards/{slug}/vcard': ({ params }) => downloadVCard(services, params.slug),
  };
}
