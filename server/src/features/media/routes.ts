import { explainGate, type Feature } from '@treejobs/domain/entitlements/tiers';
import type { mediaContract } from '@treejobs/domain/media/contract';
import type { MediaPurpose } from '@treejobs/domain/media/limits';
import type { Handlers } from '../../platform/http/handlers';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { downloadMedia } from './download';
import { storeMedia } from './store';
import { createTurns } from './turns';

const NEEDED_FOR: Partial<Record<MediaPurpose, Feature>> = { scan: 'trackCredentials', document: 'postJobs' };

export function mediaHandlers(services: Services): Handlers<typeof mediaContract> {
  const takeTurn = createTurns();
  return {
    'POST /media': ({ caller, body: { purpose }, file }) => {
      // The gate runs before a multipart body is read, so it can't know the purpose.
      const feature = NEEDED_FOR[purpose];
      if (feature && !caller.features.includes(feature))
        throw new Refusal('plan_required', explainGate(feature));
      return takeTurn(caller.id, () => storeMedia(services, caller.id, purpose, file));
    },
    'GET /photos/{id}': ({ params, query }) => downloadMedia(services, 'photo', params.id, query.size),
    'GET /attachments/{id}': ({ params, query }) =>
      downloadMedia(services, 'attachment', params.id, query.size),
    'GET /documents/{id}': ({ params, query }) => downloadMedia(services, 'document', params.id, query.size),
    'GET /scans/{id}': ({ params, query }) => downloadMedia(services, 'scan', params.id, query.size),
  };
}
