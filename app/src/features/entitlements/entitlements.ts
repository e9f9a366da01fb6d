import type { ApiClient } from '@treejobs/domain/api/client';
import type { Entitlement, Paywall, Plan } from '@treejobs/domain/entitlements/contract';

/** All that the screens know of buying a plan, whoever takes the money. */
export interface Entitlements {
  getPaywall(): Promise<Paywall>;
  makePurchase(plan: Plan): Promise<Entitlement>;
  restorePurchases(): Promise<Entitlement>;
  getProfile(): Promise<Entitlement>;
}

/** Test purchases, which take no money. The server still records them, because it enforces every gate. */
export function localEntitlements(api: ApiClient): Entitlements {
  const getProfile = () => api('GET /entitlements');
  return {
    getPaywall: () => api('GET /entitlements/plans'),
    makePurchase: ({ tier, period }) => api('POST /entitlements/test-purchase', { body: { tier, period } }),
    restorePurchases: getProfile,
    getProfile,
  };
}
