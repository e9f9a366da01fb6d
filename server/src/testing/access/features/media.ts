import { basename } from 'node:path';
import type { mediaContract } from '@treejobs/domain/media/contract';
import type { MediaPurpose } from '@treejobs/domain/media/limits';
import { applyTo, postJob } from '../../jobs';
import { openThread, say } from '../../messages';
import { briefedJob } from '../../staffing';
import { PDF, picture, upload } from '../../uploads';
import type { AccessCases } from '../cases';
import { EVERYONE, ON_A_PLAN, SIGNED_IN, TEAM, WITH_NO_PLAN, WORKER } from '../cast';

const uploading = (purpose: MediaPurpose) => async () => {
  const body = new FormData();
  body.set('purpose', purpose);
  body.set('file', new Blob([await picture().png().toBuffer()]), 'picture.png');
  return { body };
};

export const cases: AccessCases<typeof mediaContract> = {
  'POST /media': [
    { about: 'a photo', request: uploading('photo'), allowed: SIGNED_IN },
    {
      about: 'a scan',
      request: uploading('scan'),
      allowed: ON_A_PLAN,
      refused: { plan_required: WITH_NO_PLAN },
    },
    {
      about: 'a document',
      request: uploading('document'),
      allowed: ['owner', 'poster', 'manager', 'otherBusiness'],
      refused: { plan_required: [...WITH_NO_PLAN, 'stranger', 'worker'] },
    },
  ],
  'GET /photos/{id}': {
    async request({ worker }) {
      const { url } = await upload(worker, 'photo', await picture().png().toBuffer());
      return { params: { id: basename(url) } };
    },
    allowed: EVERYONE,
  },
  'GET /attachments/{id}': {
    async request({ worker, owner }) {
      const { url } = await upload(worker, 'attachment', await picture().png().toBuffer());
      await say(worker, await openThread(worker, { businessId: owner.businessId }), '', { photoUrls: [url] });
      return { params: { id: basename(url) } };
    },
    allowed: [...WORKER, ...TEAM],
  },
  'GET /documents/{id}': {
    async request(cast) {
      const { riskAssessment } = await briefedJob(cast);
      return { params: { id: basename(riskAssessment?.url ?? '') } };
    },
    allowed: [...WORKER, ...TEAM],
  },
  'GET /scans/{id}': [
    {
      async request({ worker, owner }) {
        const { url } = await upload(worker, 'scan', PDF);
        await worker.api('POST /credentials', { body: { type: 'cs38', fileUrl: url } });
        await applyTo(worker, await postJob(owner));
        return { params: { id: basename(url) } };
      },
      allowed: [...WORKER, 'owner', 'manager'],
      refused: { not_permitted: ['poster'], plan_required: ['lapsedOwner'] },
    },
    {
      about: "a business's",
      async request({ poster }) {
        const { url } = await upload(poster, 'scan', PDF);
        await poster.api('POST /credentials', {
          body: { type: 'arb_ac', ownerKind: 'business', fileUrl: url },
        });
        return { params: { id: basename(url) } };
      },
      allowed: TEAM,
    },
  ],
};
