import { expect, test } from 'vitest';
import { DAY_MS } from '../../platform/clock';
import { addMember, addOwner, addTeamMember, lapse } from '../../testing/members';
import { addAdministrator } from '../../testing/moderation';
import { tierOf } from '../../testing/payments/providers';
import { serverForFile, TEST_START } from '../../testing/test-server';
import { handOver } from '../teams/members';
import { remindOfEndingGrants } from './grant-reminders';
import { grantPlan, grantsOf, revokeGrant } from './grants';

const server = serverForFile();
const grant = ({ id }, tier, until) => grantPlan(server.services, id, { tier, until });

test.each([
  ['2027-07-01', '2027-07-01T22:59:59.999Z'],
  ['2027-12-31', '2027-12-31T23:59:59.999Z'],
])('a grant until %s lasts to the end of that day in Britain', async (until, tierExpiresAt) => {
  const member = await addMember(server);
  await grant(member, 'subscriber', until);
  expect(await member.api('GET /entitlements')).toMatchObject({ tier: 'subscriber', tierExpiresAt });
});

test('Business covers the team, a second grant replaces the first, and revoking it locks at once', async () => {
  const owner = await addOwner(server);
  const colleague = await addTeamMember(server, owner, {});
  await lapse(server, owner);
  await grant(owner, 'business', '2028-03-31');
  const second = await grant(owner, 'business', '2027-09-30');
  expect([await tierOf(colleague), await grantsOf(server.services, owner.id)]).toEqual([
    'business',
    [second],
  ]);
  await revokeGrant(server.services, second.id);
  expect(await tierOf(colleague)).toBe('free');

  await expect(grant(colleague, 'business', '2028-03-31')).rejects.toThrow("business's owner");
  await expect(grant(owner, 'business', '2027-06-30')).rejects.toThrow('today or a later day');
});

test("a grant's end is announced once, 30 days ahead, to whoever owns the business by then", async () => {
  const [admin, founder] = [await addAdministrator(server), await addOwner(server)];
  const heir = await addTeamMember(server, founder, {});
  const { id } = await grant(founder, 'business', '2027-08-10');
  await handOver(server.services, founder.id, { businessId: founder.businessId, userId: heir.id });
  const warningsOf = async ({ api }) =>
    (await api('GET /notifications')).items.filter(({ title }) => title.includes('plan ends on 10 Aug'))
      .length;

  for (const [days, warnings] of [
    [10, 0],
    [11, 1],
    [12, 1],
  ]) {
    server.setTime(TEST_START + days * DAY_MS);
    await remindOfEndingGrants(server.services);
    expect(await Promise.all([heir, admin, founder].map(warningsOf))).toEqual([warnings, warnings, 0]);
  }
  expect(await revokeGrant(server.services, id)).toMatchObject({ userId: heir.id });
});
