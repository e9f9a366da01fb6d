import type { moderationContract } from '@treejobs/domain/moderation/contract';
import { addMember } from '../../members';
import { openThread, say } from '../../messages';
import type { TestServer } from '../../test-server';
import type { AccessCases } from '../cases';
import { type Cast, SIGNED_IN, TEAM, WORKER } from '../cast';

const someone = async (_: Cast, server: TestServer) => ({ params: { id: (await addMember(server)).id } });

export const cases: AccessCases<typeof moderationContract> = {
  'POST /reports': {
    async request({ worker, owner }) {
      const message = await say(
        worker,
        await openThread(worker, { businessId: owner.businessId }),
        'Pay first',
      );
      return { body: { kind: 'message', targetId: message.id, reason: 'scam' } };
    },
    allowed: TEAM,
    refused: { conflict: WORKER },
  },
  'GET /blocks': { allowed: SIGNED_IN },
  'GET /blocks/{id}': { request: someone, allowed: SIGNED_IN },
  'PUT /blocks/{id}': { request: someone, allowed: SIGNED_IN },
  'DELETE /blocks/{id}': { request: someone, allowed: SIGNED_IN },
};
