import { randomUUID } from 'node:crypto';
import { MAX_CREDENTIALS } from '@treejobs/domain/credentials/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { applyTo, move, openApplication, openJob, postJob } from '../../testing/jobs';
import { addOwner, addSubscriber, type Member } from '../../testing/members';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { download, PDF, upload } from '../../testing/uploads';

const server = serverForFile();
let climber: Member;
beforeEach(async () => {
  climber = await addSubscriber(server);
});

const add = (body) => climber.api('POST /credentials', { body });
const addList = (body) => climber.api('POST /credentials/batch', { body });
const edit = ({ id }, body) => climber.api('PATCH /credentials/{id}', { params: { id }, body });
const read = ({ id }) => climber.api('GET /credentials/{id}', { params: { id } });
const remove = ({ id }) => climber.api('DELETE /credentials/{id}', { params: { id } });
const list = async () => (await climber.api('GET /credentials')).items;

const POLICY = { type: 'public_liability', expiresOn: '2028-01-01' };

it('keeps a sum insured given in pence or as people write it, even past 32 bits', async () => {
  const policy = await add({ ...POLICY, sumInsuredPence: '£50m' });
  expect(policy.sumInsuredPence).toBe(5_000_000_000);
  expect(await edit(policy, { issuer: 'Oak Mutual' })).toMatchObject({ sumInsuredPence: 5_000_000_000 });
  expect(await edit(policy, { sumInsuredPence: 200_000_000 })).toMatchObject({
    sumInsuredPence: 200_000_000,
  });
  expect(await edit(policy, { sumInsuredPence: '' })).toMatchObject({ sumInsuredPence: null });
});

it.each([
  [{ ...POLICY, sumInsuredPence: '5' }, 'sumInsuredPence', 'like 5m'],
  [{ ...POLICY, sumInsuredPence: '5000m' }, 'sumInsuredPence', 'or less'],
  [{ type: 'cs38', sumInsuredPence: '5m' }, 'sumInsuredPence', 'Only insurance'],
  [{ type: 'cs38', serialNumber: 'A1' }, 'serialNumber', 'Only equipment'],
  [{ type: 'rope', examinedOn: '2027-07-02' }, 'examinedOn', 'future'],
  [{ type: 'rope', examinedOn: '2027-06-01', lolerDueOn: '2027-06-01' }, 'lolerDueOn', 'after the last'],
  [{ type: 'cs38', refreshedOn: '2027-07-02' }, 'refreshedOn', 'future'],
  [{ type: 'cs38', issuedOn: '2020-01-02', refreshedOn: '2020-01-01' }, 'refreshedOn', 'before the issue'],
  [{ ...POLICY, refreshedOn: '2027-01-01' }, 'refreshedOn', 'Renew it'],
])('refuses %j', async (body, field, words) => {
  expect(await refusalOf(add(body))).toMatchObject({
    errors: [{ field, message: expect.stringContaining(words) }],
  });
});

it('shows a hirer the serial number and examiner only while their access lasts', async () => {
  const kit = { serialNumber: '19K0042', examiner: 'R. Vaughan' };
  await add({ type: 'harness', examinedOn: '2027-06-01', lolerDueOn: '2027-12-01', ...kit });
  const hirer = await addOwner(server);
  const application = await applyTo(climber, await postJob(hirer));
  expect((await openApplication(hirer, application)).credentials).toMatchObject([kit]);
  await move(hirer, application, 'rejected');
  expect((await openApplication(hirer, application)).credentials).toMatchObject([
    { serialNumber: null, examiner: null, examinedOn: '2027-06-01' },
  ]);
});

describe('a list of tickets', () => {
  it('is saved with one scan, which stays until the last of them goes', async () => {
    const { url } = await upload(climber, 'scan', PDF);
    const shared = { issuedOn: '2024-03-01', fileUrl: url };
    const { items } = await addList({ type: 'CS30/31/38/39', ...shared });
    expect(items).toMatchObject(
      ['cs30', 'cs31', 'cs38', 'cs39'].map((type) => ({ type, writtenAs: 'CS30/31/38/39', ...shared })),
    );

    for (const ticket of items.slice(1)) await remove(ticket);
    expect((await download(server, url, climber)).status).toBe(200);
    await remove(items[0]);
    expect((await download(server, url, climber)).status).toBe(404);
  });

  it.each([
    ['CS30, CS31, EFAW', 'expiresOn'],
    ['CS30-32', 'type'],
    ['CS30, basket weaving', 'type'],
  ])('saves none of "%s"', async (type, field) => {
    expect(await refusalOf(addList({ type }))).toMatchObject({ errors: [{ field }] });
    expect(await list()).toEqual([]);
  });

  it('saves none when only some would fit', async () => {
    const { db } = server.services;
    const { id } = await add({ type: 'rope' });
    const row = await db.selectFrom('credentials').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const copies = Array.from({ length: MAX_CREDENTIALS - 3 }, () => ({ ...row, id: randomUUID() }));
    await db.insertInto('credentials').values(copies).execute();
    expect(await refusalOf(addList({ type: 'CS38/39/41' }))).toMatchObject({ code: 'conflict' });
    expect((await addList({ type: 'CS38/39' })).items).toHaveLength(2);
  });
});

describe('a refresher', () => {
  it('falls due after five years, and fails neither the status nor the badge', async () => {
    const ticket = await add({ type: 'cs38', issuedOn: '2011-05-20' });
    expect(ticket).toMatchObject({ refresherDueOn: '2016-05-20', status: 'valid' });
    const job = await postJob(await addOwner(server), { requiredCertTypes: ['cs38'] });
    expect((await openJob(climber, job)).compliance.ok).toBe(true);
    expect(await edit(ticket, { refreshedOn: '2027-06-01' })).toMatchObject({ refresherDueOn: '2032-06-01' });
  });

  it('is put back by later ground-based training, but only for ground-based tickets', async () => {
    const { items } = await addList({ type: 'CS30/31/38', issuedOn: '2015-01-01' });
    const dueDays = async () =>
      (await Promise.all(items.map(read))).map(({ refresherDueOn }) => refresherDueOn);
    await add({ type: 'cs32', issuedOn: '2020-02-29' });
    expect(await dueDays()).toEqual(['2025-02-28', '2025-02-28', '2020-01-01']);
    await add({
      type: 'fisa_refresher',
      route: 'attendance',
      issuedOn: '2025-01-01',
      expiresOn: '2028-01-01',
    });
    expect(await dueDays()).toEqual(['2025-02-28', '2025-02-28', '2020-01-01']);
    await add({ type: 'fisa_refresher', issuedOn: '2026-04-01', expiresOn: '2029-04-01' });
    expect(await dueDays()).toEqual(['2031-04-01', '2031-04-01', '2020-01-01']);
  });

  it('that was logged on an earlier record of the ticket still counts', async () => {
    await add({ type: 'cs38', issuedOn: '2010-01-01', refreshedOn: '2025-01-01' });
    expect(await add({ type: 'cs38', issuedOn: '2015-01-01' })).toMatchObject({
      refresherDueOn: '2030-01-01',
    });
  });

  it('is not asked of a ticket with no issue date, a printed expiry, a replacement or no such custom', async () => {
    await add({ type: 'cs39' });
    await add({ type: 'chipper', issuedOn: '2015-01-01' });
    await add({ type: 'chipper', issuedOn: '2016-01-01' });
    await add({ type: 'cs38', issuedOn: '2015-01-01', expiresOn: '2030-01-01' });
    await add({ type: 'pa1', issuedOn: '2015-01-01' });
    expect((await list()).flatMap(({ refresherDueOn }) => refresherDueOn ?? [])).toEqual(['2021-01-01']);
  });
});
