import { describe, expect, test } from 'vitest';
import { serverForTest } from '../../testing/fixtures';
import { addMember, addOwner, addSubscriber, addTeamMember, lapse } from '../../testing/members';
import { finishedJob, rate } from '../../testing/ratings';
import { register } from '../../testing/registration';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();

const edit = (member, body) => member.api('PATCH /me', { body });
const workers = async (member, query = {}) =>
  (await member.api('GET /workers', { query: { limit: 100, ...query } })).items;
const finds = async (member, { id }, query) =>
  (await workers(member, query)).some((found) => found.id === id);
const profileOf = (member, { id }) => member.api('GET /users/{id}', { params: { id } });

async function addListed(profile = {}) {
  const worker = await addSubscriber(server);
  await edit(worker, { isListed: true, ...profile });
  return worker;
}

describe('being listed', () => {
  test('is off until chosen, follows the profile, and can be taken back', async () => {
    const worker = await addSubscriber(server);
    expect(await edit(worker, { displayName: 'Siân O’Neill' })).toMatchObject({ isListed: false });
    expect(await finds(worker, worker)).toBe(false);

    expect(await edit(worker, { isListed: true })).toMatchObject({ isListed: true });
    expect(await finds(worker, worker, { q: ' ONEILL  sian', tradeRoles: 'Climber' })).toBe(true);

    await edit(worker, { displayName: 'Siân Rees', tradeRoles: ['surveyor'], postcode: 'IV1' });
    expect(await finds(worker, worker, { q: 'rees', tradeRoles: 'groundie,surveyor' })).toBe(true);
    for (const stale of [{ q: 'oneill' }, { tradeRoles: 'climber' }, { lat: 52.41, lng: -4.08 }]) {
      expect(await finds(worker, worker, stale)).toBe(false);
    }

    await edit(worker, { isListed: false });
    expect(await finds(worker, worker)).toBe(false);
  });

  test('needs a name and a postcode, and saves nothing without them', async () => {
    const member = await register(server);
    const refusal = await refusalOf(edit(member, { displayName: 'Dai', isListed: true }));
    expect(refusal.errors).toMatchObject([{ field: 'isListed' }]);
    expect(await member.api('GET /me')).toMatchObject({ displayName: null, isListed: false });
  });

  test("ends at once with the plan, whether one's own or the team's, and keeps the choice", async () => {
    const [owner, worker] = [await addOwner(server), await addListed()];
    const member = await addTeamMember(server, owner, {});
    await edit(member, { isListed: true });
    expect([await finds(owner, worker), await finds(owner, member)]).toEqual([true, true]);
    await Promise.all([lapse(server, worker), lapse(server, owner)]);
    expect([await finds(owner, worker), await finds(owner, member)]).toEqual([false, false]);
    expect(await profileOf(owner, worker)).toMatchObject({ isListed: false });
    expect(await worker.api('GET /me')).toMatchObject({ isListed: true });
  });

  test('needs no plan where the operator has made work-seeking free', async () => {
    const member = await addMember(await serverForTest({ isWorkSeekingFree: true }));
    await edit(member, { isListed: true });
    expect(await finds(member, member)).toBe(true);
  });
});

test('two homes in one outward code are the same distance from everywhere', async () => {
  const [town, valley] = [
    await addListed({ postcode: 'SY23 1AA' }),
    await addListed({ postcode: 'SY23 4AB' }),
  ];
  const homes = await Promise.all([town, valley].map(({ api }) => api('GET /me')));
  expect(Math.abs(homes[0].lng - homes[1].lng)).toBeGreaterThan(0.03);
  for (const { lat, lng } of [...homes, { lat: 52.6, lng: -3.6 }]) {
    const found = await workers(town, { lat, lng });
    const [near, far] = [town, valley].map(
      ({ id }) => found.find((worker) => worker.id === id).distanceMiles,
    );
    expect(near).toBe(far);
  }
});

test('tickets are read as people write them, and count until midnight in London', async () => {
  const worker = await addListed();
  await worker.api('POST /credentials', { body: { type: 'CS30/31' } });
  await worker.api('POST /credentials', { body: { type: 'cs38', expiresOn: '2027-07-05' } });
  server.setTime('2027-07-05T22:30Z');
  expect(await finds(worker, worker, { tickets: 'cs 30/31, CS38,' })).toBe(true);
  expect(await finds(worker, worker, { tickets: 'cs30,cs39' })).toBe(false);
  server.setTime('2027-07-05T23:30Z');
  expect(await finds(worker, worker, { tickets: 'cs38' })).toBe(false);
  expect((await workers(worker)).find(({ id }) => id === worker.id).heldTypes).toEqual(['cs30_31']);
  expect((await refusalOf(workers(worker, { tickets: 'juggling' }))).errors).toMatchObject([
    { field: 'tickets' },
  ]);
});

test('a profile shows standing, and never an address, a reference or a serial number', async () => {
  const [worker, reader] = [await addListed({ displayName: 'Cerys' }), await addMember(server)];
  const policy = { type: 'public_liability', expiresOn: '2028-01-01', sumInsuredPence: 500_000_000 };
  await worker.api('POST /credentials', { body: { ...policy, reference: 'SECRET-1' } });
  await worker.api('POST /credentials', { body: { type: 'harness', serialNumber: 'SECRET-2' } });
  await worker.api('POST /cpd', { body: { date: '2027-06-01', hours: 2.5, topic: 'SECRET-3' } });

  const profile = await profileOf(reader, worker);
  expect(profile).toMatchObject({
    displayName: 'Cerys',
    district: 'Ceredigion',
    cpd: { lastYearHours: 2.5 },
  });
  expect(profile.credentials).toContainEqual(
    expect.objectContaining({ ...policy, status: 'valid', fileUrl: null }),
  );
  expect(await profileOf(worker, worker)).toEqual(profile);
  expect(JSON.stringify([profile, await workers(reader)])).not.toMatch(/SECRET|@example|SY23|"lat"|"lng"/);
});

test('there is no profile before setup, or for a business', async () => {
  const owner = await addOwner(server);
  const { id } = await (await register(server)).api('GET /me');
  for (const nobody of [{ id }, { id: owner.businessId }]) {
    expect(await refusalOf(profileOf(owner, nobody))).toMatchObject({ status: 404 });
  }
});

test('businesses are found by distance, name, service and rating while they are on a plan', async () => {
  async function addFirm(name, postcode, services) {
    const owner = await addOwner(server, name);
    await owner.api('PATCH /businesses/{id}', {
      params: { id: owner.businessId },
      body: { postcode, services },
    });
    return owner;
  }
  const near = await addFirm('Stump Lane Trees', 'TR1', ['Hedge cutting']);
  const far = await addFirm('Penwith Arb', 'TR18', ['Planting', 'stump Grinding']);
  const worker = await addSubscriber(server);
  await edit(worker, { postcode: 'TR1' });
  await rate(worker, await finishedJob(server, far, worker), { stars: 4 });
  const names = async (query) =>
    (await worker.api('GET /businesses', { query })).items.map(({ name }) => name);

  expect(await names()).toEqual(['Stump Lane Trees', 'Penwith Arb']);
  expect(await names({ maxMiles: 10 })).toEqual(['Stump Lane Trees']);
  for (const query of [
    { q: 'penw' },
    { service: 'Stump grinding' },
    { service: 'STUMP' },
    { minRating: 4 },
  ]) {
    expect(await names(query)).toEqual(['Penwith Arb']);
  }
  expect([await names({ service: '%' }), await names({ minRating: 4.1 })]).toEqual([[], []]);
  await lapse(server, near);
  expect(await names()).toEqual(['Penwith Arb']);
});
