import { beforeAll, expect, test } from 'vitest';
import { HOUR_MS } from '../../platform/clock';
import { allPages, applyTo, postJob } from '../../testing/jobs';
import { addMember, addOwner, addSubscriber, lapse, type Member } from '../../testing/members';
import { addAdministrator, putBack, report, reportsOf, takeDown } from '../../testing/moderation';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { addTipSite } from '../../testing/tip-sites';
import { setAdministrator } from './administrators';
import { CLOSED_REPORTS_KEPT_MS } from './decisions';

const server = serverForFile();
let admin: Member;
beforeAll(async () => {
  admin = await addAdministrator(server);
});

const decide = ({ id }, status) =>
  admin.api('PATCH /admin/reports/{id}', { params: { id }, body: { status } });
const trail = () => allPages((cursor) => admin.api('GET /admin/actions', { query: { cursor, limit: 3 } }));

test('the headline numbers count what is there', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  await applyTo(worker, await postJob(owner));
  await postJob(owner, { status: 'draft' });
  await report(worker, 'tipSite', await addTipSite(owner));
  await takeDown(admin, 'person', await addMember(server));
  expect(await admin.api('GET /admin/numbers')).toEqual({
    openReports: 1,
    oldestOpenReportAt: new Date(TEST_START).toISOString(),
    unverifiedTipSites: 1,
    people: 4,
    businesses: 1,
    onSubscriberPlan: 1,
    onBusinessPlan: 1,
    liveJobs: 1,
    suspended: 1,
    lastWeek: { joined: 4, jobs: 1, applications: 1, reports: 1 },
  });
});

test('the queue is oldest first, a report is decided once, and a closed one goes after a year', async () => {
  const [target, first, second] = [await addMember(server), await addMember(server), await addMember(server)];
  for (const [hour, reporter] of [first, second].entries()) {
    server.setTime(TEST_START + (hour + 1) * HOUR_MS);
    await report(reporter, 'person', target);
  }
  const [older, newer] = (await admin.api('GET /admin/reports')).items.filter(
    ({ targetId }) => targetId === target.id,
  );
  await Promise.all([decide(older, 'dismissed'), decide(older, 'dismissed')]);
  expect(await refusalOf(decide(older, 'upheld'))).toMatchObject({
    detail: 'This report has already been dismissed.',
  });
  expect((await first.api('GET /notifications')).items).toHaveLength(1);
  expect((await second.api('GET /notifications')).items).toEqual([]);
  expect(await admin.api('GET /admin/accounts/{id}', { params: target })).toMatchObject({
    reportCounts: { open: 1, dismissed: 1, upheld: 0 },
  });

  const closedAt = TEST_START - CLOSED_REPORTS_KEPT_MS;
  await server.services.db.updateTable('reports').set({ closedAt }).where('id', '=', older.id).execute();
  await decide(newer, 'upheld');
  expect(await reportsOf(server, target)).toMatchObject([{ id: newer.id }]);
});

test('accounts are found by words of a name, an email address or an id, and wildcards are only text', async () => {
  const [person, owner] = [await addMember(server, "Siân O'Neill"), await addOwner(server, '100% Trees')];
  const find = async (kind, q) =>
    (await admin.api('GET /admin/accounts', { query: { kind, q } })).items.map(({ id }) => id);
  for (const q of [" o'neill  SIâN ", 'sian oneill', 'SIÂN O’Neill', person.email.toUpperCase(), person.id]) {
    expect(await find('person', q)).toEqual([person.id]);
  }
  for (const q of ['%', owner.email]) expect(await find('business', q)).toEqual([owner.businessId]);
  expect(await find('person', '_')).toEqual([]);
});

test('a granted plan opens the features, and revoking it closes them', async () => {
  const owner = await addOwner(server, 'Powys Council');
  await lapse(server, owner);
  const body = { tier: 'Business', until: '31/03/2028', note: 'Invoice 41' };
  const grant = await admin.api('POST /admin/accounts/{id}/grants', { params: owner, body });
  expect(await admin.api('GET /admin/accounts/{id}', { params: { id: owner.businessId } })).toMatchObject({
    tier: 'business',
    grants: [{ id: grant.id, until: '2028-03-31' }],
    linked: { id: owner.id },
  });
  await postJob(owner);
  await admin.api('DELETE /admin/grants/{id}', { params: grant });
  expect(await refusalOf(postJob(owner))).toMatchObject({ code: 'plan_required' });
});

test('a tip site is verified only as the administrator saw it', async () => {
  const member = await addMember(server);
  const params = await addTipSite(member, { name: 'Nanteos Stables' });
  const find = async (status) =>
    (await admin.api('GET /admin/tip-sites', { query: { status, q: 'nanteos' } })).items;
  const verify = ({ version }) =>
    admin.api('PUT /admin/tip-sites/{id}/verification', { params, body: { verified: true, version } });
  const [seen] = await find('unverified');
  await member.api('PATCH /tip-sites/{id}', { params, body: { fee: '£50' } });
  expect(await refusalOf(verify(seen))).toMatchObject({ code: 'conflict' });
  await verify((await find('unverified'))[0]);
  expect(await find('verified')).toMatchObject([{ verified: true, fee: '£50' }]);
});

test('the trail has every action so far, once each, and forgets a name when its account goes', async () => {
  const [colleague, member] = [await addAdministrator(server), await addMember(server, 'Leaver')];
  await putBack(colleague, await takeDown(colleague, 'person', member));
  await setAdministrator(server.services, colleague.email, false);
  expect(await refusalOf(colleague.api('GET /admin/actions'))).toMatchObject({ code: 'not_found' });

  const entries = await trail();
  expect(
    entries
      .map(({ action }) => action)
      .sort()
      .join(' '),
  ).toBe('appoint appoint dismiss grantPlan lift revokePlan standDown suspend suspend uphold verify');
  expect(entries.find(({ action }) => action === 'lift')).toMatchObject({
    administrator: { id: colleague.id },
    about: [{ name: 'Leaver' }],
  });
  expect(entries.find(({ action }) => action === 'grantPlan').note).toMatch(
    /^Business plan until .*2028\. Invoice 41$/,
  );

  await server.services.db.deleteFrom('users').where('id', '=', member.id).execute();
  const after = await trail();
  expect(after).toHaveLength(entries.length);
  expect(JSON.stringify(after)).not.toMatch(new RegExp(`Leaver|${member.id}`));
});
