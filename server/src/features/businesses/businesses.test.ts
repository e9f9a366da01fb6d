import { expect, test } from 'vitest';
import { addMember, addOwner, addTeamMember } from '../../testing/members';
import { outcomesOf } from '../../testing/teams';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();
const start = (member, name = 'Teifi Trees') => member.api('POST /businesses', { body: { name } });
const buy = (member, tier) =>
  member.api('POST /entitlements/test-purchase', { body: { tier, period: 'monthly' } });

test('a free member starts a business and keeps their profile', async () => {
  const member = await addMember(server, 'Rhian');
  const business = await start(member, ' Teifi  Trees ');
  expect(business).toMatchObject({ name: 'Teifi Trees', ownerId: member.id, district: 'Ceredigion' });
  expect(await member.api('GET /me')).toMatchObject({
    displayName: 'Rhian',
    tier: 'free',
    businessId: business.id,
    business: { name: 'Teifi Trees', permissions: { postJobs: true, manageApplicants: true } },
  });
});

test('a double submit makes one business, and a team member cannot start another', async () => {
  const member = await addMember(server);
  expect(await outcomesOf(start(member), start(member))).toEqual(['conflict', 'ok']);
  const owned = server.services.db.selectFrom('businesses').select('id').where('ownerId', '=', member.id);
  expect(await owned.execute()).toHaveLength(1);

  const colleague = await addTeamMember(server, await addOwner(server), {});
  expect(await refusalOf(start(colleague))).toMatchObject({ status: 409 });
});

test.each([
  ['before', async (member) => (await buy(member, 'business')) && start(member)],
  ['after', async (member) => (await start(member)) && buy(member, 'business')],
  ['at the same moment as', (member) => Promise.all([start(member), buy(member, 'business')])],
])('a Business plan bought %s the business is started covers its team', async (_when, setUp) => {
  const owner = await addMember(server);
  await setUp(owner);
  const colleague = await addTeamMember(server, await owner.api('GET /me'), {});
  expect(await colleague.api('GET /me')).toMatchObject({ tier: 'business' });
});

test('a Subscriber plan stays with the person', async () => {
  const owner = await addMember(server);
  await buy(owner, 'subscriber');
  const colleague = await addTeamMember(server, { businessId: (await start(owner)).id }, {});
  expect(await owner.api('GET /me')).toMatchObject({ tier: 'subscriber' });
  expect(await colleague.api('GET /me')).toMatchObject({ tier: 'free' });
});

test('only the owner renames it', async () => {
  const owner = await addOwner(server);
  const colleague = await addTeamMember(server, owner, { postJobs: true });
  const rename = (member) =>
    member.api('PATCH /businesses/{id}', { params: { id: owner.businessId }, body: { name: 'Renamed' } });
  expect(await refusalOf(rename(colleague))).toMatchObject({ status: 404 });
  await rename(owner);
  expect(await colleague.api('GET /me')).toMatchObject({ business: { name: 'Renamed' } });
});
