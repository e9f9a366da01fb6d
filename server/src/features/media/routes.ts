import { explainGate } from '@treejobs/domain/entitlements/tiers';
import type { mediaContract } from '@treejobs/domain/media/contract';
import type { Handlers } from '../../platform/http/handlers';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { downloadMedia } from './download';
import { storeMedia } from './store';
import { createTurns } from './turns';

export function mediaHandlers(services: Services): Handlers<typeof mediaContract> {
  const takeTurn = createTurns();
  return {
    'POST /media': ({ caller, body: { purpose }, file }) => {
      // The gate runs before a multipart body is read, so it can't know the purpose.
      if (purpose === 'scan' && !caller.features.includes('trackCredentials')) {
        throw new Refusal('plan_required', explainGate('trackCredentials'));
      }
      return takeTurn(caller.id, () => storeMedia(services, caller.id, purpose, file));
    },
    'GET /photos/{id}': ({ params, query }) => downloadMedia(services, 'photo', params.id, query.size),
    'GET /attachments/{id}': ({ params, query }) =>
      downloadMedia(services, 'attachment', params.id, query.size),
    'GET /scans/{id}': ({ params, query }) => downloadMedia(services, 'scan', params.id, query.size),
  };
}
