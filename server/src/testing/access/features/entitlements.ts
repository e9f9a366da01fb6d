import type { entitlementContract } from '@treejobs/domain/entitlements/contract';
import type { AccessCases } from '../cases';
import { EVERYONE, SIGNED_IN, WORKER } from '../cast';

export const cases: AccessCases<typeof entitlementContract> = {
  'GET /entitlements': { allowed: SIGNED_IN },
  'GET /entitlements/plans': { allowed: EVERYONE },
  'POST /entitlements/test-purchase': {
    request: () => ({ body: { tier: 'business', period: 'monthly' } }),
    allowed: ['free', 'stranger', 'otherBusiness', ...WORKER, 'owner', 'lapsedOwner'],
    refused: { not_permitted: ['poster', 'manager'] },
  },
};
