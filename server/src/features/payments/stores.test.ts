import { decodeJwt } from 'jose';
import { beforeAll, describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../platform/clock';
import { addMember } from '../../testing/members';
import { makeChain } from '../../testing/payments/apple-chain';
import {
  BUSINESS,
  connectProviders,
  type Providers,
  SUBSCRIBER,
  tierOf,
} from '../../testing/payments/providers';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { readSigned } from './apple/signed-data';
import { NotGenuine } from './provider';

const server = serverForFile();
let providers: Providers;
beforeAll(async () => {
  providers = await connectProviders(server);
});

const claim = ({ api }, store, receipt) => api('POST /payments/receipts', { body: { store, receipt } });

describe.each(['apple', 'google'])('%s', (store) => {
  test('a receipt that names no account goes to exactly one of two who offer it at once', async () => {
    const members = [await addMember(server), await addMember(server)];
    const { receipt } = await providers[store].buy(BUSINESS, {});
    const outcomes = await Promise.allSettled(members.map((member) => claim(member, store, receipt)));
    expect(outcomes.map(({ value, reason }) => value?.tier ?? reason.problem.code).sort()).toEqual([
      'business',
      'conflict',
    ]);
    expect((await Promise.all(members.map(tierOf))).sort()).toEqual(['business', 'free']);
  });

  test.each(['made.up', '..', 'a/b?c', ' '])('%j is not a receipt', async (receipt) => {
    expect(await refusalOf(claim(await addMember(server), store, receipt))).toMatchObject({ status: 422 });
  });
});

describe('the App Store', () => {
  test('a receipt is refused under another root, with borrowed certificates, or from another app', async () => {
    const { chain, forgers } = providers.apple;
    const member = await addMember(server);
    const real = decodeJwt((await providers.buy('apple', member, BUSINESS)).receipt);
    const forgeries = await Promise.all([
      forgers.sign(real),
      forgers.sign(real, chain.certificates),
      forgers.sign(real, [forgers.certificates[0], ...chain.certificates.slice(1)]),
      forgers.sign(real, [...forgers.certificates.slice(0, 2), chain.root]),
      chain.sign({ ...real, bundleId: 'com.example.other' }),
      chain.sign({ ...real, environment: 'Xcode' }),
    ]);
    for (const receipt of forgeries) {
      expect(await refusalOf(claim(member, 'apple', receipt))).toMatchObject({ status: 422 });
    }
    expect(await tierOf(member)).toBe('free');
  });

  test.each(['unmarkedLeaf', 'unmarkedIntermediate', 'expiredLeaf'])(
    'the right root is not enough: %s',
    async (flaw) => {
      const { sign, root } = await makeChain(flaw);
      await expect(readSigned(await sign({ signedDate: TEST_START }), root)).rejects.toThrow(NotGenuine);
    },
  );

  test('an Apple ID that subscribes again from another account takes the plan there', async () => {
    const [first, second] = [await addMember(server), await addMember(server)];
    const purchase = await providers.subscribe('apple', first);
    purchase.expire();
    purchase.resubscribeAs(second.id.toUpperCase());
    await purchase.notify();
    expect([await tierOf(first), await tierOf(second)]).toEqual(['free', 'subscriber']);
  });
});

describe('Google Play', () => {
  test('a purchase is acknowledged, later if Google refuses at first', async () => {
    const member = await addMember(server);
    providers.google.quirks.refusesAcknowledgement = true;
    const purchase = await providers.buy('google', member, SUBSCRIBER);
    expect(await purchase.claimAs(member)).toMatchObject({ tier: 'subscriber' });
    expect(purchase.isAcknowledged()).toBe(false);
    providers.google.quirks.refusesAcknowledgement = false;
    await providers.wait(5 * MINUTE_MS);
    expect(purchase.isAcknowledged()).toBe(true);
  });

  test('a change of plan that is not yet paid for gives nothing, and leaves the old plan running', async () => {
    const member = await addMember(server);
    const { receipt: linkedPurchaseToken } = await providers.subscribe('google', member);
    const extras = { linkedPurchaseToken, subscriptionState: 'SUBSCRIPTION_STATE_PENDING' };
    const pending = await providers.google.buy(BUSINESS, { accountId: member.id }, extras);
    expect(await claim(member, 'google', pending.receipt)).toMatchObject({ tier: 'subscriber' });
    expect(pending.isAcknowledged()).toBe(false);
  });

  test('subscribing again in the Play Store, outside the app, finds the account', async () => {
    const member = await addMember(server);
    const lapsed = await providers.subscribe('google', member);
    lapsed.expire();
    await lapsed.notify();
    const again = await providers.google.buy(
      SUBSCRIBER,
      {},
      { outOfAppPurchaseContext: { expiredPurchaseToken: lapsed.receipt } },
    );
    await providers.post('google', await again.outbox[0]());
    await server.drainTasks();
    expect([await tierOf(member), again.isAcknowledged()]).toEqual(['subscriber', true]);
  });

  test.each([
    { email: 'stranger@example.com' },
    { email_verified: false },
    { aud: 'other' },
    { iss: 'other' },
    { exp: 1 },
  ])('a push that Google signed with %j is refused', async (claims) => {
    const { body } = await (await providers.google.buy(SUBSCRIBER, {})).outbox[0]();
    const headers = { authorization: `Bearer ${await providers.google.pushToken(claims)}` };
    expect(await providers.post('google', { headers, body })).toBe(400);
  });
});

test('one account can make only so many calls to the providers', async () => {
  const { api } = await addMember(server);
  await Promise.all(Array.from({ length: 60 }, () => api('POST /payments/restore')));
  expect(await refusalOf(api('POST /payments/restore'))).toMatchObject({ status: 429 });
});

test("a push from Google that isn't a Pub/Sub message is refused", async () => {
  const { outbox } = await providers.buy('google', await addMember(server), SUBSCRIBER);
  const { headers, body } = await outbox[0]();
  const { message } = JSON.parse(body);
  for (const sent of [null, { message: {} }, { message: { ...message, messageId: '\0' } }]) {
    expect(await providers.post('google', { headers, body: JSON.stringify(sent) })).toBe(400);
  }
});
