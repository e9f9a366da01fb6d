import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { amend, askToShare, check, hold, markRegular, uncheck } from '../../testing/crew';
import { addOwner, addSubscriber, addTeamMember } from '../../testing/members';
import { outcomesOf, remove } from '../../testing/teams';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { download, PDF, upload } from '../../testing/uploads';

const server = serverForFile();

const pair = async () => ({ owner: await addOwner(server), worker: await addSubscriber(server, 'Wyn') });
const matrixOf = ({ api }) => api('GET /crew/matrix', {});
const namesOn = async (owner) => (await matrixOf(owner)).people.map(({ displayName }) => displayName);
const inboxOf = async ({ api }) => (await api('GET /notifications', {})).items.map(({ title }) => title);
const notesOn = ({ api }, { id }) => api('GET /users/{id}/crew-notes', { params: { id } });

describe('regulars', () => {
  test('are marked once, privately, and never from the team', async () => {
    const { owner, worker } = await pair();
    expect(await outcomesOf(markRegular(owner, worker), markRegular(owner, worker))).toEqual(['ok', 'ok']);
    expect((await owner.api('GET /regulars', {})).items).toMatchObject([
      { id: worker.id, sharing: 'unasked' },
    ]);
    expect((await notesOn(await addOwner(server), worker)).isRegular).toBe(false);
    expect((await worker.api('GET /crew-shares', {})).items).toEqual([]);
    expect(await inboxOf(worker)).toEqual([]);
    expect((await refusalOf(markRegular(owner, owner))).code).toBe('conflict');
    expect((await refusalOf(markRegular(owner, { id: 'nobody' }))).code).toBe('not_found');
  });

  test('are on the matrix only between agreeing and stopping, and are not asked twice', async () => {
    const { owner, worker } = await pair();
    const request = await askToShare(owner, worker);
    expect(await matrixOf(owner)).toMatchObject({ people: [{ id: owner.id }], notSharingCount: 1 });
    await worker.api('PUT /crew-shares/{id}', request);
    expect(await namesOn(owner)).toEqual(['Test Owner', 'Wyn']);
    expect(await inboxOf(owner)).toEqual(['Wyn now shares their tickets']);

    await worker.api('DELETE /crew-shares/{id}', request);
    expect(await namesOn(owner)).toEqual(['Test Owner']);
    expect((await refusalOf(askToShare(owner, worker))).detail).toMatch(/chose not to share/);
    await owner.api('DELETE /regulars/{id}', { params: { id: worker.id } });
    await askToShare(owner, worker);
    expect(await inboxOf(worker)).toEqual(['Test Trees Ltd asks you to share your tickets']);
  });
});

test('the matrix counts the best record, puts the soonest lapse first, and exports the same', async () => {
  const { owner, worker } = await pair();
  const member = await addTeamMember(server, owner, {});
  await worker.api('PUT /crew-shares/{id}', await askToShare(owner, worker));
  await hold(owner, 'efaw', { expiresOn: '2029-01-01' });
  await hold(owner, 'cs38', { issuedOn: '2020-01-01' });
  await hold(member, 'pts', { expiresOn: '2027-07-01' });
  await hold(member, 'QTRA', { category: 'ticket' });
  await hold(worker, 'efaw', { expiresOn: '2027-01-01' });
  await check(owner, await hold(worker, 'faw', { expiresOn: '2028-01-01' }));
  await hold(worker, 'pts', { expiresOn: '2027-06-30', reference: 'SECRET' });
  await hold(worker, 'Climbing rope', { category: 'equipment' });

  const matrix = await matrixOf(owner);
  expect(JSON.stringify(matrix)).not.toContain('SECRET');
  const csv = await download(server, '/api/v1/crew/matrix.csv', owner);
  const [heading, ...rows] = parse(csv.bytes, { bom: true });
  expect(heading.slice(3)).toEqual(matrix.tickets.map(({ label }) => label));
  expect(matrix.tickets.map(({ name }) => name)).toEqual(['PTS', 'EFAW', 'FAW', 'CS38', 'QTRA']);
  const firstAid = 'Valid until 2028-01-01, checked by us';
  expect(rows).toEqual([
    ['Wyn', 'Regular', '2027-06-30', 'Expired on 2027-06-30', firstAid, firstAid, '', ''],
    ['Test Team Member', 'Team', '2027-07-01', 'Expiring on 2027-07-01', '', '', '', 'Valid'],
    [
      'Test Owner',
      'Team',
      '2029-01-01',
      '',
      'Valid until 2029-01-01',
      '',
      'Refresher due since 2025-01-01',
      '',
    ],
  ]);
  await remove(owner, member);
  expect(await namesOn(owner)).toEqual(['Wyn', 'Test Owner']);
});

describe('a check', () => {
  test('says who and when, to that business alone, until it is undone', async () => {
    const { owner, worker } = await pair();
    const manager = await addTeamMember(server, owner, { manageApplicants: true });
    const ticket = await hold(worker, 'cs38');
    await check(manager, ticket);
    await check(owner, ticket);
    const rival = await addOwner(server);
    await uncheck(rival, ticket);
    expect((await notesOn(rival, worker)).checks).toEqual([]);
    expect((await notesOn(owner, worker)).checks).toEqual([
      { credentialId: ticket.id, checkedBy: 'Test Team Member', checkedAt: '2027-07-01T09:00:00.000Z' },
    ]);
    await uncheck(owner, ticket);
    expect((await notesOn(owner, worker)).checks).toEqual([]);
    expect((await refusalOf(check(owner, await hold(owner, 'cs38')))).detail).toMatch(/your own/);
  });

  test('survives a save that changes nothing, and is cleared by an edit or a scan', async () => {
    const { owner, worker } = await pair();
    const fields = { reference: 'A1', expiresOn: '2028-01-01', sumInsuredPence: 500_000_000 };
    const policy = await hold(worker, 'public_liability', fields);
    const checkCount = async () => (await notesOn(owner, worker)).checks.length;
    await check(owner, policy);
    await amend(worker, policy, {
      type: policy.type,
      reference: ' A1 ',
      expiresOn: '1/1/2028',
      sumInsuredPence: '5m',
      issuer: '',
      fileUrl: null,
    });
    expect(await checkCount()).toBe(1);

    for (const edit of [
      { reference: 'A2' },
      { fileUrl: (await upload(worker, 'scan', PDF)).url },
      { fileUrl: null },
    ]) {
      const edited = await amend(worker, policy, edit);
      expect(await checkCount()).toBe(0);
      await check(owner, edited);
    }
  });

  test('is refused for a version that has been edited, and never outlives an edit at the same moment', async () => {
    const { owner, worker } = await pair();
    let seen = await hold(worker, 'cs38');
    const first = seen;
    for (const reference of ['A', 'B', 'C', 'D', 'E']) {
      const checking = outcomesOf(check(owner, seen));
      seen = await amend(worker, seen, { reference });
      await checking;
      expect((await notesOn(owner, worker)).checks).toEqual([]);
    }
    expect((await refusalOf(check(owner, first))).detail).toMatch(/edited after you opened it/);
  });
});
