import { beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, toIso } from '../../platform/clock';
import { addMember, addTeamMember } from '../../testing/members';
import { addAdministrator, takeDown } from '../../testing/moderation';
import { givePasswords } from '../../testing/passwords';
import {
  BUSINESS,
  connectProviders,
  type Providers,
  SUBSCRIBER,
  tierOf,
} from '../../testing/payments/providers';
import { deleteAccount } from '../../testing/privacy';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { startBusiness } from '../businesses/start-business';
import { handOver, leave } from '../teams/members';
import { endBilling } from './end-billing';

const server = serverForFile();
let providers: Providers;
beforeAll(async () => {
  providers = await connectProviders(server);
});

const listed = async ({ api }) => (await api('GET /payments/subscriptions')).items;
const storeCheck = ({ api }, store, plan) => api('POST /payments/store-check', { body: { store, ...plan } });

/** The plan is bought first, and has to find the business. */
async function firm(provider) {
  const founder = await addMember(server);
  const purchase = await providers.subscribe(provider, founder, BUSINESS);
  const { id: businessId } = await startBusiness(server.services, founder.id, 'Teifi Trees');
  return { founder, purchase, businessId, heir: await addTeamMember(server, { businessId }, {}) };
}

async function handedOver(provider) {
  const scene = await firm(provider);
  const { founder, heir, businessId } = scene;
  await handOver(server.services, founder.id, { businessId, userId: heir.id });
  await leave(server.services, { businessId, userId: founder.id });
  return scene;
}

/** Answers with the stores that it warned of. */
async function warnAndDelete(member) {
  await givePasswords(server, member);
  const { stores } = await member.api('GET /me/deletion');
  await deleteAccount(member);
  return stores;
}

test('someone who pays in one place is stopped from buying in another, until they cancel', async () => {
  const member = await addMember(server);
  const purchase = await providers.subscribe('apple', member);
  const refused = { status: 409, detail: expect.stringContaining('You already pay through the App Store') };
  expect(await refusalOf(member.api('POST /payments/checkout', { body: BUSINESS }))).toMatchObject(refused);
  expect(await refusalOf(storeCheck(member, 'google', SUBSCRIBER))).toMatchObject(refused);
  await storeCheck(member, 'apple', BUSINESS);
  purchase.cancel();
  await purchase.notify();
  await storeCheck(member, 'google', SUBSCRIBER);
});

describe('after a handover', () => {
  test.each(['stripe', 'apple', 'google'])(
    'a plan from %s stays with the business as it renews',
    async (provider) => {
      const { founder, heir, purchase } = await handedOver(provider);
      purchase.renew();
      purchase.changeTo({ tier: 'business', period: 'yearly' });
      await purchase.notify();
      expect([await tierOf(heir), await tierOf(founder)]).toEqual(['business', 'free']);
      expect(await listed(founder)).toMatchObject([{ isPaidByMe: true, handedOver: 'Teifi Trees' }]);
      expect(await listed(heir)).toMatchObject([{ isPaidByMe: false, handedOver: null }]);
    },
  );

  test("only the payer opens the portal, and the new owner's purchase stops the old renewal", async () => {
    const { founder, heir, purchase } = await handedOver('stripe');
    expect(await founder.api('POST /payments/portal')).toEqual({ url: expect.any(String) });
    expect(await refusalOf(heir.api('POST /payments/portal'))).toMatchObject({ status: 409 });

    const own = await providers.subscribe('stripe', heir, BUSINESS);
    expect([purchase, own].map(({ resource }) => resource.cancel_at_period_end)).toEqual([true, false]);
    expect(await listed(founder)).toMatchObject([{ state: 'cancelled' }]);
  });

  test('a payer in a store is told to cancel, and is kept from buying over the top of it', async () => {
    const { founder, heir } = await handedOver('google');
    expect(await refusalOf(storeCheck(founder, 'google', SUBSCRIBER))).toMatchObject({ status: 409 });
    await providers.subscribe('stripe', heir, BUSINESS);
    const { items } = await founder.api('GET /notifications');
    expect(items.map(({ body }) => body).join()).toContain('Cancel the older one through Google Play');
  });
});

describe('a suspension', () => {
  const suspend = async (kind, target) => takeDown(await addAdministrator(server), kind, target);

  test('stops a renewal at Stripe, even of a payment that is heard of afterwards', async () => {
    const [payer, latecomer] = [await addMember(server), await addMember(server)];
    const purchases = [
      await providers.subscribe('stripe', payer),
      await providers.buy('stripe', latecomer, SUBSCRIBER),
    ];
    await suspend('person', payer);
    await suspend('person', latecomer);
    await purchases[1].notify();
    const stopping = { status: 'active', cancel_at_period_end: true };
    expect(purchases.map(({ resource }) => resource)).toMatchObject([stopping, stopping]);
  });

  test("stops a business's renewal, and sells it no other plan", async () => {
    const { founder, purchase, businessId } = await firm('stripe');
    await suspend('business', { id: businessId });
    await server.drainTasks();
    expect(purchase.resource.cancel_at_period_end).toBe(true);
    expect(await refusalOf(storeCheck(founder, 'apple', BUSINESS))).toMatchObject({ code: 'suspended' });
  });
});

describe('ending billing', () => {
  test("a deleted account's Stripe customer is closed, even after an outage that outlasts the task", async () => {
    const member = await addMember(server);
    const purchase = await providers.subscribe('stripe', member);
    providers.stripe.faults.isDown = true;
    expect(await warnAndDelete(member)).toEqual([]);
    await server.drainTasks();
    await server.services.db.deleteFrom('tasks').execute();
    providers.stripe.faults.isDown = false;
    expect(purchase.resource.status).toBe('active');

    await providers.reconcile();
    expect(purchase.resource.status).toBe('canceled');
    expect(providers.stripe.customers.has(purchase.resource.customer)).toBe(false);
    await purchase.notify();
    const left = server.services.db
      .selectFrom('subscriptions')
      .selectAll()
      .where('reference', '=', purchase.receipt);
    expect(await left.execute()).toEqual([]);
  });

  test('a store goes on billing a deleted account, whose next account can restore the purchase', async () => {
    const member = await addMember(server);
    const purchase = await providers.subscribe('apple', member);
    expect(await warnAndDelete(member)).toEqual(['apple']);
    expect(await purchase.claimAs(await addMember(server))).toMatchObject({ tier: 'subscriber' });
  });

  test.each([
    ['stripe', 30],
    ['apple', 32],
  ])('a business keeps what its deleted founder paid %s for', async (provider, days) => {
    const { founder, heir, purchase } = await handedOver(provider);
    await warnAndDelete(founder);
    await server.drainTasks();
    await purchase.notify();
    await providers.reconcile();
    const tierExpiresAt = toIso(TEST_START + days * DAY_MS);
    expect(await heir.api('GET /entitlements')).toMatchObject({ tier: 'business', tierExpiresAt });
  });

  test("closing a business cancels its Stripe plan, and leaves a store's with the buyer", async () => {
    const [web, phone] = [await firm('stripe'), await firm('google')];
    expect(await endBilling(server.services, { businessId: web.businessId })).toEqual([]);
    expect(await endBilling(server.services, { businessId: phone.businessId })).toEqual(['google']);
    await server.drainTasks();
    expect(web.purchase.resource.status).toBe('canceled');
    expect([await tierOf(web.founder), await tierOf(phone.founder), await tierOf(phone.heir)]).toEqual([
      'free',
      'business',
      'free',
    ]);
  });
});
