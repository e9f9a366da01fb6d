import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { productionEntitlements } from '@/features/entitlements/entitlements';
import { billing } from './billing';

/** A store written from expo-iap's types. Outcomes arrive through its listeners. */
jest.mock('expo-iap', () => {
  const listeners = { updated: new Set(), failed: new Set() };
  const listenTo = (set) => (listener) => set.add(listener) && { remove: () => set.delete(listener) };
  return {
    listeners,
    ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
    initConnection: async () => true,
    purchaseUpdatedListener: listenTo(listeners.updated),
    purchaseErrorListener: listenTo(listeners.failed),
    fetchProducts: jest.fn(),
    getAvailablePurchases: jest.fn(),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
    finishTransaction: jest.fn(),
  };
});

const isIos = Platform.OS === 'ios';
const store = isIos ? 'apple' : 'google';
const sku = 'treejobs_business_monthly';
const order = { tier: 'business', period: 'monthly', userId: 'user-1' };
const bought = { productId: sku, purchaseState: 'purchased', purchaseToken: 'new' };
const held = { productId: 'treejobs_subscriber_monthly', purchaseState: 'purchased', purchaseToken: 'old' };

const googleOffer = (offerTokenAndroid, price, ...modes) => ({
  offerTokenAndroid,
  price,
  displayPrice: `£${price}`,
  pricingPhasesAndroid: { pricingPhaseList: modes.map((recurrenceMode) => ({ recurrenceMode })) },
});
const product = isIos
  ? { displayPrice: '£32.99', price: 32.99 }
  : {
      displayPrice: '£1',
      price: 1,
      subscriptionOffers: [googleOffer('intro', 1, 2, 1), googleOffer('base', 32.99, 1)],
    };

function emit(kind, event) {
  for (const listener of [...iap.listeners[kind]]) listener(event);
}
const storeAnswers = (kind, event) =>
  iap.requestPurchase.mockImplementation(async () => void setTimeout(emit, 0, kind, event));
const settle = () => new Promise((resolve) => setTimeout(resolve));

function serverThat(refusals = {}, providers = [store]) {
  const plans = ['monthly', 'yearly'].map((period) => ({ tier: 'business', period, pricePence: 2900 }));
  const api = jest.fn(async (key) => {
    if (refusals[key]) throw new Error(refusals[key]);
    return key === 'GET /entitlements/plans' ? { plans, checkout: 'live', providers } : { tier: 'business' };
  });
  const receipts = () =>
    api.mock.calls.filter(([key]) => key.endsWith('receipts')).map(([, { body }]) => body);
  return { api, receipts, ...productionEntitlements(api) };
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.fetchProducts.mockResolvedValue([{ id: sku, currency: 'GBP', ...product }]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue();
});

test("Plans shows the store's own renewing price, for only what the store sells", async () => {
  expect(await serverThat().getPaywall()).toEqual({
    checkout: 'live',
    offers: [{ tier: 'business', period: 'monthly', price: '£32.99', pricePence: 3299 }],
  });
  expect(await serverThat({}, ['stripe']).getPaywall()).toMatchObject({ checkout: 'unavailable' });
});

test('a purchase names its buyer, replaces the plan already held, and is claimed once', async () => {
  const server = serverThat();
  const stop = billing.watch(server.api, jest.fn());
  await settle();
  iap.getAvailablePurchases.mockResolvedValue([held]);
  storeAnswers('updated', bought);
  expect(await server.makePurchase(order)).toEqual({ tier: 'business' });
  stop();

  const google = {
    subscriptionOffers: [{ sku, offerToken: 'base' }],
    obfuscatedAccountId: 'user-1',
    purchaseToken: 'old',
    subscriptionProductReplacementParams: { oldProductId: held.productId },
  };
  expect(iap.requestPurchase.mock.calls).toMatchObject([
    [{ type: 'subs', request: isIos ? { apple: { sku, appAccountToken: 'user-1' } } : { google } }],
  ]);
  expect(server.receipts()).toEqual(['old', 'new'].map((receipt) => ({ store, receipt })));
  expect(iap.finishTransaction).toHaveBeenLastCalledWith({ purchase: bought });
  expect(iap.listeners.updated.size + iap.listeners.failed.size).toBe(0);
});

test.each([
  ['left', 'failed', { code: 'user-cancelled' }],
  ['pending', 'failed', { code: 'deferred-payment' }],
  ['pending', 'updated', { ...bought, purchaseState: 'pending' }],
])('a purchase that is %s claims nothing', async (result, kind, event) => {
  const server = serverThat();
  storeAnswers(kind, event);
  expect([await server.makePurchase(order), server.receipts()]).toEqual([result, []]);
});

test('the payment sheet stays shut when the server says that it would mean paying twice', async () => {
  const server = serverThat({ 'POST /payments/store-check': 'You already pay' });
  await expect(server.makePurchase(order)).rejects.toThrow('You already pay');
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

test('a purchase that the server never heard of stays unfinished, and is claimed at the next launch', async () => {
  storeAnswers('updated', bought);
  await expect(serverThat({ 'POST /payments/receipts': 'No signal' }).makePurchase(order)).rejects.toThrow(
    'No signal',
  );
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  const onClaimed = jest.fn();
  if (!isIos) iap.getAvailablePurchases.mockResolvedValue([{ ...bought, isAcknowledgedAndroid: false }]);
  const stop = billing.watch(serverThat().api, onClaimed);
  await settle();
  if (isIos) emit('updated', bought);
  await settle();
  stop();
  expect([onClaimed.mock.calls.length, iap.finishTransaction.mock.calls.length]).toEqual([1, 1]);
});

test('Restore purchases sends what the store holds', async () => {
  const server = serverThat();
  iap.restorePurchases.mockImplementation(async () => iap.getAvailablePurchases.mockResolvedValue([held]));
  expect(await server.restorePurchases()).toEqual({ tier: 'business' });
  expect(server.receipts()).toEqual([{ store, receipt: 'old' }]);
});
