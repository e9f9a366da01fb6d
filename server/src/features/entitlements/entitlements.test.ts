import { expect, test } from 'vitest';
import { DAY_MS } from '../../platform/clock';
import { productionSettings, serverForTest } from '../../testing/fixtures';
import { addMember, addOwner, addSubscriber, addTeamMember } from '../../testing/members';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';

const server = serverForFile();
const buy = (member, tier, period = 'monthly') =>
  member.api('POST /entitlements/test-purchase', { body: { tier, period } });

test('a purchase unlocks its features at once, and they lock again when it runs out', async () => {
  const member = await addMember(server);
  const free = await member.api('GET /entitlements');
  expect(free).toEqual({ tier: 'free', tierExpiresAt: null, period: null, features: [], freeFeatures: [] });

  const bought = await buy(member, 'subscriber');
  expect(bought).toMatchObject({ tier: 'subscriber', tierExpiresAt: '2027-07-31T09:00:00.000Z' });
  expect(bought.features).toContain('apply');
  expect(bought.features).not.toContain('postJobs');

  server.setTime(TEST_START + 30 * DAY_MS - 1);
  expect(await member.api('GET /entitlements')).toEqual(bought);
  server.setTime(TEST_START + 30 * DAY_MS);
  expect(await member.api('GET /entitlements')).toEqual(free);
});

test('the higher plan counts while it lasts', async () => {
  const member = await addMember(server);
  await buy(member, 'business');
  expect(await buy(member, 'subscriber', 'yearly')).toMatchObject({ tier: 'business', period: 'monthly' });
  server.setTime(TEST_START + 31 * DAY_MS);
  await member.signInAgain();
  expect(await member.api('GET /me')).toMatchObject({ tier: 'subscriber' });
});

test('buying again replaces the plan, and a double submit buys one', async () => {
  const member = await addMember(server);
  await buy(member, 'subscriber', 'yearly');
  await Promise.all([buy(member, 'subscriber'), buy(member, 'subscriber')]);
  const plans = server.services.db
    .selectFrom('entitlements')
    .select('period')
    .where('userId', '=', member.id);
  expect(await plans.execute()).toEqual([{ period: 'monthly' }]);
});

test("a team member may buy their own plan but not the business's", async () => {
  const colleague = await addTeamMember(server, await addOwner(server), { postJobs: true });
  expect(await refusalOf(buy(colleague, 'business'))).toMatchObject({ status: 403 });
  expect(await buy(colleague, 'subscriber')).toMatchObject({ tier: 'business' });
});

test('plans and free work-seeking follow the settings', async () => {
  const plans = [{ tier: 'business', period: 'yearly', pricePence: 12_345 }];
  const own = await serverForTest({ plans, isWorkSeekingFree: true });
  expect(await own.client()('GET /entitlements/plans')).toEqual({ plans, checkout: 'test' });

  const member = await addMember(own);
  expect(await refusalOf(buy(member, 'subscriber'))).toMatchObject({ status: 422 });
  const { tier, features, freeFeatures } = await member.api('GET /entitlements');
  expect([tier, features]).toEqual(['free', freeFeatures]);
  expect(features).toEqual(expect.arrayContaining(['jobDetails', 'apply', 'trackCredentials']));
  expect(features).not.toContain('postJobs');
});

test('in production a test purchase cannot be made, and an old one does not count', async () => {
  const production = await serverForTest(await productionSettings());
  const member = await addSubscriber(production);
  expect(await refusalOf(buy(member, 'subscriber'))).toMatchObject({ status: 404 });
  expect(await member.api('GET /me')).toMatchObject({ tier: 'free', tierExpiresAt: null });
  expect(await member.api('GET /entitlements/plans')).toMatchObject({ checkout: 'unavailable' });
});
