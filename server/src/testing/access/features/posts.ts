import type { postContract } from '@treejobs/domain/posts/contract';
import type { AccessCases } from '../cases';
import { type Cast, SIGNED_IN, WORKER } from '../cast';

const body = { text: 'Oak reduced today' };

async function workersPost({ worker }: Cast) {
  const { id } = await worker.api('POST /posts', { body });
  return { params: { id } };
}

export const cases: AccessCases<typeof postContract> = {
  'GET /posts': { allowed: SIGNED_IN },
  'POST /posts': { request: () => ({ body }), allowed: SIGNED_IN },
  'DELETE /posts/{id}': { request: workersPost, allowed: WORKER },
  'PUT /posts/{id}/like': { request: workersPost, allowed: SIGNED_IN },
  'DELETE /posts/{id}/like': { request: workersPost, allowed: SIGNED_IN },
};
