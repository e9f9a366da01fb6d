import type { Plan } from '@treejobs/domain/entitlements/contract';
import { TIER_RANK } from '@treejobs/domain/entitlements/tiers';
import { formatPence } from '@treejobs/domain/money/pence';
import type { PlanChoice } from '@treejobs/domain/payments/subscriptions';
import type Stripe from 'stripe';
import { siteUrl } from '../../../platform/config';
import { Refusal } from '../../../platform/http/refusal';
import type { Services } from '../../../services';
import type { Caller } from '../../access/caller';
import { planOnSale } from '../../entitlements/on-sale';
import { settingsOf } from '../adapters';
import { checkPurchase } from '../purchase-check';
import { refreshMine } from '../restore';
import { connectStripe } from './client';
import { ensureCustomer, findCustomer } from './customers';
import { periodOf } from './standing';

/** Nobody is charged an amount other than the one that Plans showed them. */
async function findPrice(stripe: Stripe, product: string, { period, pricePence }: Plan): Promise<string> {
  const { data } = await stripe.prices.list({ product, active: true, currency: 'gbp', limit: 100 });
  const price = data.find(
    (candidate) => periodOf(candidate) === period && candidate.unit_amount === pricePence,
  );
  if (!price)
    throw new Error(`Stripe's ${product} has no active ${period} price of ${formatPence(pricePence)}`);
  return price.id;
}

/** Leaves only the newest open, so that a forgotten tab can't be paid as well. */
async function expireOlderCheckouts(stripe: Stripe, customer: string): Promise<void> {
  const { data } = await stripe.checkout.sessions.list({ customer, status: 'open' });
  // One may be paid or expired meanwhile. Should two be paid, the older subscription is cancelled.
  await Promise.allSettled(data.slice(1).map(({ id }) => stripe.checkout.sessions.expire(id)));
}

export async function startCheckout(
  services: Services,
  caller: Caller,
  { returnTo, ...wanted }: PlanChoice & { returnTo?: string },
): Promise<{ url: string }> {
  const { db, config } = services;
  const settings = settingsOf(config, 'stripe');
  const plan = planOnSale(config, wanted);
  await refreshMine(services, caller);
  const current = await checkPurchase(services, caller, 'stripe', plan);

  const stripe = await connectStripe(settings);
  const [price, customer] = await Promise.all([
    findPrice(stripe, settings[plan.tier], plan),
    ensureCustomer(db, stripe, caller.id),
  ]);
  const plansUrl = (paid?: string) => {
    const url = new URL(siteUrl(config, '/plans'));
    if (paid) url.searchParams.set('paid', paid);
    if (returnTo) url.searchParams.set('then', returnTo);
    return url.href;
  };

  if (current) {
    const { items } = await stripe.subscriptions.retrieve(current.reference);
    const isUpgrade = TIER_RANK[plan.tier] > TIER_RANK[current.tier];
    return stripe.billingPortal.sessions.create({
      customer,
      return_url: plansUrl(),
      flow_data: {
        type: 'subscription_update_confirm',
        subscription_update_confirm: {
          subscription: current.reference,
          items: items.data.map(({ id }) => ({ id, price, quantity: 1 })),
        },
        after_completion: {
          type: 'redirect',
          redirect: { return_url: plansUrl(isUpgrade ? plan.tier : undefined) },
        },
      },
    });
  }

  const { url } = await stripe.checkout.sessions.create({
    mode: 'subscription',
    customer,
    client_reference_id: caller.id,
    line_items: [{ price, quantity: 1 }],
    subscription_data: { metadata: { accountId: caller.id } },
    success_url: plansUrl(plan.tier),
    cancel_url: plansUrl(),
  });
  if (!url) throw new Error('Stripe made a checkout with no address');
  await expireOlderCheckouts(stripe, customer);
  return { url };
}

/** Always the caller's own, so a business's new owner never sees the last one's card. */
export async function openPortal({ db, config }: Services, userId: string): Promise<{ url: string }> {
  const stripe = await connectStripe(settingsOf(config, 'stripe'));
  if (!(await findCustomer(db, userId))) {
    throw new Refusal(
      'conflict',
      'You have never paid on this website. Only whoever pays for a plan can manage it.',
    );
  }
  const customer = await ensureCustomer(db, stripe, userId);
  return stripe.billingPortal.sessions.create({ customer, return_url: siteUrl(config, '/plans') });
}
