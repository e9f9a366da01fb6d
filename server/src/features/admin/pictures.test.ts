import { beforeAll, expect, test } from 'vitest';
import { postListing } from '../../testing/listings';
import { addMember, addOwner, addSubscriber, type Member } from '../../testing/members';
import { addAdministrator, putBack, report, reportsOf, takeDown } from '../../testing/moderation';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { download, picture, upload } from '../../testing/uploads';

const server = serverForFile();
let admin: Member;
beforeAll(async () => {
  admin = await addAdministrator(server);
});

const photoBy = async (member) => (await upload(member, 'photo', await picture().png().toBuffer())).url;
const statusOf = async (url, reader?) => (await download(server, url, reader)).status;
const clear = ({ id }, ...parts) =>
  admin.api('POST /admin/accounts/{id}/clearings', { params: { id }, body: { parts, reason: 'Obscene' } });

async function evidenceOf(target) {
  const [{ id }] = await reportsOf(server, target);
  return (await admin.api('GET /admin/reports/{id}', { params: { id } })).photoUrls[0];
}

test('a photo loses its address for as long as what it is on is down', async () => {
  const owner = await addOwner(server);
  const urls = [await photoBy(owner), await photoBy(owner), await photoBy(owner), await photoBy(owner)];
  const [onPost, onListing, logoUrl, photoUrl] = urls;
  const business = { id: owner.businessId };
  await owner.api('PATCH /businesses/{id}', { params: business, body: { logoUrl } });
  await owner.api('PATCH /me', { body: { photoUrl } });
  const cases = [
    ['post', await owner.api('POST /posts', { body: { text: 'Look', photoUrls: [onPost] } }), [onPost]],
    ['listing', await postListing(owner, { photoUrls: [onListing] }), [onListing]],
    ['business', business, [logoUrl]],
    ['person', owner, urls],
  ];
  for (const [kind, target, lost] of cases) {
    const down = await takeDown(admin, kind, target);
    for (const url of urls) expect(await statusOf(url), kind).toBe(lost.includes(url) ? 404 : 200);
    await putBack(admin, down);
  }
  expect(await statusOf(photoUrl)).toBe(200);
});

test("a person's photo and name can be cleared, and only administrators then see the reported photo", async () => {
  const [member, reporter] = [await addSubscriber(server, 'Rude Name'), await addMember(server)];
  const photoUrl = await photoBy(member);
  await member.api('PATCH /me', { body: { photoUrl, isListed: true } });
  await report(reporter, 'person', member);
  const found = async () => (await admin.api('GET /workers', { query: { q: 'rude' } })).items;

  await clear(member, 'picture');
  expect(await member.api('GET /me')).toMatchObject({ photoUrl: null, displayName: 'Rude Name' });
  expect(await reportsOf(server, member)).toMatchObject([{ status: 'upheld' }]);
  const evidence = await evidenceOf(member);
  expect([
    await statusOf(photoUrl),
    await statusOf(evidence, reporter),
    await statusOf(evidence, admin),
  ]).toEqual([404, 404, 200]);
  expect((await member.api('GET /notifications')).items).toMatchObject([
    { title: 'We have removed your photo', body: expect.stringContaining('Obscene') },
  ]);

  expect(await found()).toHaveLength(1);
  await clear(member, 'name');
  expect(await member.api('GET /me')).toMatchObject({ displayName: 'Member', isListed: true });
  expect(await found()).toEqual([]);
});

test("a business loses its name from its card's address too, and goes on trading", async () => {
  const owner = await addOwner(server, 'Rude Trees');
  const params = { id: owner.businessId };
  const logoUrl = await photoBy(owner);
  await owner.api('PATCH /businesses/{id}', { params, body: { logoUrl } });
  expect((await refusalOf(clear(params))).errors).toEqual([
    { field: 'parts', message: 'Choose what to remove.' },
  ]);
  await clear(params, 'picture', 'name');

  const card = await owner.api('GET /businesses/{id}', { params });
  expect(card).toMatchObject({ name: 'Unnamed business', logoUrl: null });
  expect(JSON.stringify(card)).not.toMatch(/rude/i);
  expect(await statusOf(logoUrl)).toBe(404);
  await owner.api('PATCH /businesses/{id}', { params, body: { name: 'Polite Trees' } });
});
