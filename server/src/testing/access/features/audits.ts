import type { auditContract } from '@treejobs/domain/audits/contract';
import { postJob } from '../../jobs';
import type { AccessCases } from '../cases';
import type { Cast, Role } from '../cast';

const reading = {
  request: async ({ owner }: Cast) => ({ params: { id: (await postJob(owner)).id } }),
  allowed: ['owner', 'lapsedOwner', 'manager'] as Role[],
  refused: { not_permitted: ['poster'] as Role[] },
};

export const cases: AccessCases<typeof auditContract> = {
  'GET /jobs/{id}/audit': reading,
  'GET /jobs/{id}/audit.csv': reading,
  'GET /jobs/{id}/audit.pdf': reading,
};
