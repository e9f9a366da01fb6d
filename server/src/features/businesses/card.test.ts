import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { addMember, addOwner, addTeamMember } from '../../testing/members';
import { rawHttp } from '../../testing/raw-http';
import { register } from '../../testing/registration';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { download, PDF, picture, upload } from '../../testing/uploads';

const webDir = mkdtempSync(join(tmpdir(), 'treejobs-web-'));
const PAGE = '<html><head><title>Tree Jobs</title></head><body>app</body></html>';
writeFileSync(join(webDir, 'index.html'), PAGE);
afterAll(() => rmSync(webDir, { recursive: true }));

const server = serverForFile({ webDir });
const start = async (name) => (await addMember(server)).api('POST /businesses', { body: { name } });
const edit = ({ api, businessId: id }, body) => api('PATCH /businesses/{id}', { params: { id }, body });
const publicCard = (slug) => server.client()('GET /cards/{slug}', { params: { slug } });
const addLogo = async (owner) => (await upload(owner, 'photo', await picture().png().toBuffer())).url;

test.each([
  ["O'Neill & Sôn (Coed) Ltd.", /^oneill-and-son-coed-ltd$/],
  ['🌳🌳', /^business$/],
  [`${'a'.repeat(49)} bough`, /^a{49}$/],
])('%s gets a readable address', async (name, slug) => {
  expect((await start(name)).cardSlug).toMatch(slug);
});

test('namesakes started at once get an address each, and renaming keeps it', async () => {
  const slugs = (await Promise.all([start('Ash Ltd'), start('ASH LTD'), start('Ash, Ltd')])).map(
    (one) => one.cardSlug,
  );
  expect(new Set(slugs).size).toBe(3);
  expect(slugs).toContain('ash-ltd');

  const owner = await addOwner(server, 'Elm Ltd');
  const { cardSlug } = await edit(owner, { name: 'Renamed' });
  expect([cardSlug, (await publicCard(cardSlug.toUpperCase())).name]).toEqual(['elm-ltd', 'Renamed']);
});

test("a business starts at the centre of its owner's outward code, even if that is given later", async () => {
  const { api } = await register(server);
  const { id, district } = await api('POST /businesses', { body: { name: 'Early Trees' } });
  expect(district).toBeNull();
  await api('PATCH /me', { body: { postcode: 'SY23 1AA' } });
  await api('PATCH /me', { body: { postcode: 'IV2' } });

  const centre = await api('GET /postcodes/{postcode}', { params: { postcode: 'SY23' } });
  const row = server.services.db.selectFrom('businesses').selectAll().where('id', '=', id);
  expect(await row.executeTakeFirst()).toMatchObject({
    outwardCode: 'SY23',
    lat: centre.latitude,
    lng: centre.longitude,
  });
});

test('the public card has what the owner published, tidied, and nothing private', async () => {
  const owner = await addOwner(server);
  expect(await publicCard(owner.cardSlug)).toMatchObject({ phone: null, email: null, website: null });

  const saved = await edit(owner, {
    services: [' Stump  grinding', '', 'Stump grinding', 'Planting'],
    areaText: 'Mid Wales',
    postcode: 'sy231aa',
    phone: ' +44 (0)1632 960123 ',
    email: 'Office@Example.com',
    website: 'Example.com/trees',
  });
  expect(saved.postcode).toBe('SY23');
  const fileUrl = (await upload(owner, 'scan', PDF)).url;
  for (const body of [
    { type: 'public_liability', expiresOn: '2028-01-31', reference: 'SECRET-1', fileUrl },
    { type: 'harness', serialNumber: 'SECRET-2' },
  ]) {
    await owner.api('POST /credentials', { body: { ownerKind: 'business', ...body } });
  }

  const card = await publicCard(owner.cardSlug);
  expect(card).toMatchObject({
    services: ['Stump grinding', 'Planting'],
    district: 'Ceredigion',
    phone: '+44 (0)1632 960123',
    email: 'office@example.com',
    website: 'https://example.com/trees',
    rating: { average: null, count: 0 },
    credentials: [{ type: 'public_liability', status: 'valid', hasScan: true }],
  });
  const colleague = await addTeamMember(server, owner, {});
  const inside = await colleague.api('GET /businesses/{id}', { params: { id: owner.businessId } });
  expect(JSON.stringify([card, inside])).not.toMatch(/SECRET|SY23|scans/);
  expect(JSON.stringify(card)).not.toContain(owner.id);

  expect(await edit(owner, { phone: ' ' })).toMatchObject({ phone: null, email: 'office@example.com' });
});

test.each([
  ['phone', '960123'],
  ['phone', '01632 960123 or text'],
  ['website', 'javascript:alert(1)'],
  ['website', 'https://example.com@example.org'],
  ['website', 'ftp://example.com'],
  ['website', 'our website'],
  ['email', 'office'],
  ['postcode', 'ZZ99 9ZZ'],
  ['services', Array.from({ length: 16 }, (_, index) => `Service ${index}`)],
  ['logoUrl', 'https://example.com/logo.png'],
])('a %s of %j is refused beside its field', async (field, value) => {
  expect(await refusalOf(edit(await addOwner(server), { [field]: value }))).toMatchObject({
    status: 422,
    errors: [{ field }],
  });
});

test("a new owner keeps the old one's logo, and a replaced logo is deleted", async () => {
  const owner = await addOwner(server);
  const heir = await addTeamMember(server, owner, {});
  const logoUrl = await addLogo(owner);
  expect(await refusalOf(edit(owner, { logoUrl: await addLogo(heir) }))).toMatchObject({ status: 422 });
  await edit(owner, { logoUrl });
  await owner.api('POST /businesses/{id}/handover', {
    params: { id: owner.businessId },
    body: { userId: heir.id },
  });

  expect(await edit(heir, { logoUrl, areaText: 'Powys' })).toMatchObject({ logoUrl });
  expect(await edit(heir, { areaText: 'Gwynedd' })).toMatchObject({ logoUrl });
  expect(await edit(heir, { logoUrl: null })).toMatchObject({ logoUrl: null });
  expect(await download(server, logoUrl)).toMatchObject({ status: 404 });
});

test("a link preview has the card's words as text, and an unknown card is a 404 that still opens the app", async () => {
  const owner = await addOwner(server);
  const logoUrl = await addLogo(owner);
  await edit(owner, {
    name: `Ash "&" <b>Oak</b> $& $'`,
    services: ['Felling'],
    areaText: '"><i>Powys',
    logoUrl,
  });

  const { text } = await rawHttp(server.url, `/c/${owner.cardSlug}`);
  const name = 'Ash &quot;&amp;&quot; &lt;b&gt;Oak&lt;/b&gt; $&amp; $&#39;';
  expect(text).toContain(`<title>${name}</title>`);
  expect(text).toContain(`<meta property="og:title" content="${name}">`);
  expect(text).toContain('<meta property="og:description" content="Felling · &quot;&gt;&lt;i&gt;Powys">');
  expect(text).toContain(`<meta property="og:image" content="${server.url}${logoUrl}">`);
  expect(await rawHttp(server.url, '/c/nobody')).toMatchObject({ status: 404, text: PAGE });
});

test('the vCard keeps text as text, and carries the logo', async () => {
  const owner = await addOwner(server);
  await edit(owner, {
    name: 'Ŵyn; Sons, Ltd\r\nTEL:999',
    areaText: 'North\\South',
    phone: '+44 (0)1632 960123',
    website: 'example.com',
    logoUrl: await addLogo(owner),
  });
  const { headers, bytes } = await download(server, `/api/v1/cards/${owner.cardSlug}/vcard`);
  expect(headers['content-type']).toBe('text/vcard; charset=utf-8');

  const lines = bytes.toString().replaceAll('\r\n ', '').split('\r\n');
  const valuesOf = (name) =>
    lines.filter((line) => line.split(/[;:]/)[0] === name).map((line) => line.slice(line.indexOf(':') + 1));
  expect(valuesOf('FN')).toEqual(['Ŵyn\\; Sons\\, Ltd TEL:999']);
  expect(valuesOf('NOTE')).toEqual(['North\\\\South']);
  expect(valuesOf('TEL')).toEqual(['+441632960123']);
  expect(valuesOf('EMAIL')).toEqual([]);
  expect(valuesOf('URL')).toEqual(['https://example.com/', `${server.url}/c/${owner.cardSlug}`]);
  expect(await sharp(Buffer.from(valuesOf('PHOTO')[0], 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
  });
});
