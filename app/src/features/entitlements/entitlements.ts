import type { ApiClient } from '@treejobs/domain/api/client';
import type { Entitlement, Paywall } from '@treejobs/domain/entitlements/contract';
import { formatPence } from '@treejobs/domain/money/pence';
import { billing } from '@/platform/billing';
import type { Offer, Order, PurchaseResult } from '@/platform/billing-types';

export interface Offers {
  checkout: Paywall['checkout'];
  offers: Offer[];
}

/** All that the screens know of buying a plan, whoever takes the money. */
export interface Entitlements {
  getPaywall(): Promise<Offers>;
  makePurchase(order: Order): Promise<PurchaseResult>;
  restorePurchases(): Promise<Entitlement>;
  getProfile(): Promise<Entitlement>;
}

export function productionEntitlements(api: ApiClient): Entitlements {
  async function getSales() {
    const { plans, checkout, providers } = await api('GET /entitlements/plans');
    const isSoldHere = providers?.includes(billing.provider);
    return { plans, checkout: checkout === 'live' && !isSoldHere ? 'unavailable' : checkout };
  }
  return {
    async getPaywall() {
      const { plans, checkout } = await getSales();
      const listed = plans.map((plan) => ({ ...plan, price: formatPence(plan.pricePence) }));
      const fromStore = checkout === 'live' ? await billing.offers?.(plans) : undefined;
      return { checkout, offers: fromStore ?? listed };
    },
    makePurchase: (order) => billing.buy(api, order),
    async restorePurchases() {
      if (billing.restore && (await getSales()).checkout === 'live') await billing.restore(api);
      return api('POST /payments/restore');
    },
    getProfile: () => api('GET /entitlements'),
  };
}

/** Test purchases, which take no money. The server still records them, because it enforces every gate. */
export function localEntitlements(api: ApiClient): Entitlements {
  return {
    ...productionEntitlements(api),
    makePurchase: ({ tier, period }) => api('POST /entitlements/test-purchase', { body: { tier, period } }),
  };
}
