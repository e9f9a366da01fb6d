import { SITE_LIMITS } from '@treejobs/domain/tip-sites/kinds';
import { TIP_MATERIALS } from '@treejobs/domain/tip-sites/materials';
import { expect, test } from 'vitest';
import { createRandom } from '../../demo/random';
import { DAY_MS } from '../../platform/clock';
import { expectNearestFirst, OUTWARD_CODES, someArea, someOf } from '../../testing/brute-force';
import { serverForTest } from '../../testing/fixtures';
import { addMember } from '../../testing/members';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { addTipSite } from '../../testing/tip-sites';

const server = serverForFile();

const correct = ({ api }, { id }, body) => api('PATCH /tip-sites/{id}', { params: { id }, body });
const say = ({ api }, { id }, state) =>
  api('PUT /tip-sites/{id}/confirmation', { params: { id }, body: { state } });
const edits = ({ api }, { id }, query = {}) => api('GET /tip-sites/{id}/edits', { params: { id }, query });
const succeeded = async (requests) =>
  (await Promise.allSettled(requests)).filter(({ value }) => value).length;

test('a member adds a site, and cannot mark it verified', async () => {
  const member = await addMember(server);
  const site = await addTipSite(member, {
    postcode: 'sy231aa',
    accepts: ['Rings', 'clean woodchip', 'rings'],
    verified: true,
  });
  expect(site).toMatchObject({
    postcode: 'SY23 1AA',
    accepts: ['cleanWoodchip', 'rings'],
    addedBy: member.id,
    verified: false,
  });
  expect((await correct(member, site, { verified: true })).verified).toBe(false);

  for (const fields of [
    { accepts: [] },
    { accepts: ['asbestos'] },
    { name: ' ' },
    { postcode: 'SY23 IAA' },
  ]) {
    expect((await refusalOf(addTipSite(member, fields))).errors).toMatchObject([
      { field: Object.keys(fields)[0] },
    ]);
  }
  const missing = { id: 'missing' };
  for (const request of [
    () => correct(member, missing, {}),
    () => say(member, missing, 'open'),
    () => edits(member, missing),
  ]) {
    expect((await refusalOf(request())).code).toBe('not_found');
  }
});

test('a correction clears verified and keeps who changed what; saving no change does neither', async () => {
  const [ann, bob] = [await addMember(server, 'Ann'), await addMember(server, 'Bob')];
  const site = await addTipSite(ann, { name: 'Nanteos Stables', fee: 'Free' });
  await server.services.db.updateTable('tipSites').set({ verified: 1 }).where('id', '=', site.id).execute();
  expect((await correct(bob, site, { fee: 'Free', postcode: 'sy23 1aa' })).verified).toBe(true);

  const corrected = await correct(bob, site, { fee: '', accepts: ['brash'], postcode: 'EH10' });
  expect(corrected).toMatchObject({ verified: false, name: 'Nanteos Stables', fee: '', addedBy: ann.id });
  expect(corrected.lat).toBeCloseTo(55.9, 1);
  const newest = await edits(ann, site, { limit: 1 });
  expect(newest.items).toMatchObject([{ kind: 'corrected', editorName: 'Bob' }]);
  expect(newest.items[0].changes).toEqual([
    { field: 'postcode', from: 'SY23 1AA', to: 'EH10' },
    { field: 'accepts', from: 'Clean woodchip', to: 'Brash' },
    { field: 'fee', from: 'Free', to: '' },
  ]);
  const older = await edits(ann, site, { cursor: newest.nextCursor });
  expect(older).toMatchObject({ items: [{ kind: 'added', editorName: 'Ann' }], nextCursor: null });
});

test('people at once: one site is added, and both corrections stand', async () => {
  const [ann, bob] = [await addMember(server), await addMember(server)];
  const names = ['Oak & Ash Farm', 'OAK AND ASH FARM', 'Oak and Ash-Farm'];
  expect(await succeeded(names.map((name, index) => addTipSite(index ? ann : bob, { name })))).toBe(1);

  const site = await addTipSite(ann, { name: 'Glanyrafon Yard' });
  await Promise.all([correct(ann, site, { fee: '£5' }), correct(bob, site, { notes: 'Ring first' })]);
  expect(await ann.api('GET /tip-sites/{id}', { params: site })).toMatchObject({
    fee: '£5',
    notes: 'Ring first',
  });
  expect((await edits(ann, site)).items).toHaveLength(3);
  expect(await refusalOf(correct(bob, site, { name: names[0] }))).toMatchObject({
    code: 'conflict',
    errors: [{ field: 'name' }],
  });
});

test('likely duplicates are next door, or share a telling word a few miles off', async () => {
  const member = await addMember(server);
  await addTipSite(member, { name: "Hartley's Farm", postcode: 'LS6' });
  const similar = async (name, postcode) =>
    (await member.api('GET /tip-sites/similar', { query: { name, postcode } })).items.length;
  expect(await similar('The muck heap', 'ls6')).toBe(1);
  expect(await similar('Hartleys wood yard', 'LS8')).toBe(1);
  expect(await similar('Manor Farm', 'LS8')).toBe(0);
  expect(await similar("Hartley's Farm", 'YO24')).toBe(0);
});

test("confirmations show their date, newest first, and a member's last word replaces their first", async () => {
  const [ann, bob] = [await addMember(server), await addMember(server)];
  const site = await addTipSite(ann, { name: 'Clarach Compost' });
  await say(ann, site, 'open');
  server.setTime(TEST_START + DAY_MS);
  expect((await say(bob, site, 'closed')).confirmations).toEqual([
    { state: 'closed', at: '2027-07-02T09:00:00.000Z' },
    { state: 'open', at: '2027-07-01T09:00:00.000Z' },
  ]);
  expect((await say(bob, site, 'open')).confirmations).toEqual([
    { state: 'open', at: '2027-07-02T09:00:00.000Z' },
  ]);
});

test('changes sent together stop at the daily limit, which lifts a day later', async () => {
  const member = await addMember(server);
  const site = await addTipSite(member, { name: 'Busy' });
  const fees = Array.from({ length: SITE_LIMITS.changes + 3 }, (_, pounds) => `£${pounds}`);
  expect(await succeeded(fees.map((fee) => correct(member, site, { fee })))).toBe(SITE_LIMITS.changes - 1);
  expect((await refusalOf(addTipSite(member, { name: 'One more' }))).code).toBe('too_many_attempts');
  await say(member, site, 'open');
  server.setTime(TEST_START + DAY_MS);
  await addTipSite(member, { name: 'One more' });
});

test('any search finds what brute force does, in order and on the map', async () => {
  const empty = await serverForTest();
  const random = createRandom(12);
  const [materials, words] = [Object.keys(TIP_MATERIALS), ['weekdays', 'weighbridge', 'tractor']];
  const members = [await addMember(empty), await addMember(empty), await addMember(empty)];
  const sites = [];
  for (let index = 0; index < 75; index++) {
    const accepts = [random.pick(materials), ...someOf(random, materials, 0.5)];
    const fields = {
      name: `Site ${index}`,
      postcode: random.pick(OUTWARD_CODES),
      notes: someOf(random, words, 0.5).join(' '),
    };
    sites.push(await addTipSite(members[index % 3], { ...fields, accepts }));
  }

  let total = 0;
  for (let search = 0; search < 40; search++) {
    const [load, typed] = [someOf(random, materials, 0.12), someOf(random, words, 0.15)];
    const matches = sites.filter(
      ({ accepts, notes }) =>
        load.every((id) => accepts.includes(id)) && typed.every((word) => notes.includes(word)),
    );
    const query = { ...someArea(random), accepts: load.join(), q: typed.join(' ') };
    total += (await expectNearestFirst(members[0], 'GET /tip-sites', query, matches)).length;
  }
  expect(total).toBeGreaterThan(100);
});
