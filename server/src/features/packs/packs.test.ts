import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { policyDocument } from '../../demo/scans';
import { digest } from '../../platform/digest';
import { addOwner, addSubscriber, addTeamMember, lapse } from '../../testing/members';
import { addPack } from '../../testing/packs';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { download, PDF, picture, upload } from '../../testing/uploads';
import { PDFS_AN_HOUR } from './pdf';

const server = serverForFile();

async function visit(path: string) {
  const { bytes, ...response } = await download(server, path);
  return { ...response, text: bytes.toString() };
}
const scan = async (member, bytes?: Buffer) =>
  (await upload(member, 'scan', bytes ?? (await picture().jpeg().toBuffer()))).url;
const statusesOf = (...paths: string[]) => Promise.all(paths.map(async (path) => (await visit(path)).status));

test('the page shows what was chosen, as text, and nothing else', async () => {
  const worker = await addSubscriber(server, 'Siân <b>Wyn</b>');
  const kept = await worker.api('POST /credentials', {
    body: { type: 'cs39', reference: 'KEPT-BACK', fileUrl: await scan(worker) },
  });
  const pack = await addPack(worker, 'user', [
    { type: 'cs38', reference: '"><script>1', route: 'attendance', fileUrl: await scan(worker) },
  ]);

  const { text, headers } = await visit(pack.path);
  for (const shown of [
    'Siân &lt;b&gt;Wyn',
    'CS38',
    '&quot;&gt;&lt;script&gt;1',
    'Attendance only',
    'Self-declared',
  ]) {
    expect(text).toContain(shown);
  }
  for (const hidden of [
    '<script',
    'CS39',
    'KEPT-BACK',
    pack.name,
    worker.id,
    worker.email,
    'SY23',
    'erified',
  ]) {
    expect(text).not.toContain(hidden);
  }
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
  });
  const ids = [pack.credentialIds[0], kept.id, kept.fileUrl.split('/').at(-1)];
  expect(await statusesOf(...ids.map((id) => `${pack.path}/scans/${id}`))).toEqual([200, 404, 404]);
});

test('status is live, and the link works to the end of its last day in London', async () => {
  const worker = await addSubscriber(server);
  const { path } = await addPack(worker, 'user', [{ type: 'pts', expiresOn: '2027-07-10' }]);
  expect((await visit(path)).text).toContain('1 running out');
  server.setTime('2027-07-31T22:30Z');
  expect((await visit(path)).text).toContain('1 out of date');
  server.setTime('2027-07-31T23:30Z');
  expect(await visit(path)).toMatchObject({ status: 410, text: expect.stringContaining('has expired') });
});

test('revoking shuts the page, the scans and the PDF for good, even on a lapsed plan', async () => {
  const worker = await addSubscriber(server, 'Wyn Worker');
  const { id, path, credentialIds } = await addPack(worker, 'user', [
    { type: 'cs38', fileUrl: await scan(worker) },
  ]);
  const other = await addPack(worker);
  await worker.api('POST /packs/{id}/revoke', { params: other });
  expect(
    (await refusalOf(worker.api('PATCH /packs/{id}', { params: other, body: { name: 'Again' } }))).code,
  ).toBe('conflict');

  await lapse(server, worker);
  const paths = [path, `${path}/pdf`, `${path}/scans/${credentialIds[0]}`];
  expect(await statusesOf(...paths)).toEqual([200, 200, 200]);
  expect(await worker.api('POST /packs/{id}/revoke', { params: { id } })).toMatchObject({
    state: 'revoked',
    path: null,
  });
  expect(await statusesOf(...paths)).toEqual([410, 410, 410]);
  const { text } = await visit(path);
  expect([text.includes('withdrawn'), text.includes('Wyn')]).toEqual([true, false]);
});

test("a pack's id, or a link cut short, opens nothing, and a failure doesn't log the link", async () => {
  const { id, path } = await addPack(await addSubscriber(server));
  expect(await statusesOf(`/p/${id}`, path.slice(0, -1), `/p/${id}${'0'.repeat(32)}`, '/p/%00')).toEqual([
    404, 404, 404, 404,
  ]);

  const { schema } = server.services.db;
  await schema.alterTable('packItems').renameTo('away').execute();
  const { status } = await visit(path).finally(() =>
    schema.alterTable('away').renameTo('packItems').execute(),
  );
  expect(status).toBe(500);
  expect(server.logged.join()).toContain('Request failed');
  expect(server.logged.join()).not.toContain(path.slice(-32));
});

test("the list says when each was last opened, which a chat app's preview doesn't count as", async () => {
  const worker = await addSubscriber(server);
  const { path } = await addPack(worker);
  const lastOpened = async () => (await worker.api('GET /packs')).items[0].lastOpenedAt;
  await (await fetch(server.url + path, { headers: { 'user-agent': 'WhatsApp/2.23.20.0' } })).text();
  expect(await lastOpened()).toBeNull();
  server.setTime('2027-07-02T08:00Z');
  await visit(path);
  expect(await lastOpened()).toBe('2027-07-02T08:00:00.000Z');
});

test('an edit keeps the link, and a deleted credential leaves the pack', async () => {
  const worker = await addSubscriber(server);
  const pack = await addPack(worker, 'user', [{ type: 'cs38' }, { type: 'cs39' }]);
  const added = await worker.api('POST /credentials', { body: { type: 'cs41' } });
  const edit = (body) => worker.api('PATCH /packs/{id}', { params: pack, body });
  expect((await edit({ credentialIds: [pack.credentialIds[0], added.id] })).path).toBe(pack.path);
  await worker.api('DELETE /credentials/{id}', { params: { id: pack.credentialIds[0] } });
  expect((await visit(pack.path)).text.match(/CS\d\d /g)).toEqual(['CS41 ']);

  for (const body of [{ credentialIds: [] }, { expiresOn: '2027-06-30' }, { expiresOn: '2028-07-02' }]) {
    expect((await refusalOf(edit(body))).errors).toMatchObject([{ field: Object.keys(body)[0] }]);
  }
});

test("a business's pack is for those who may edit its credentials, and holds no one's own", async () => {
  const owner = await addOwner(server, 'Ystwyth Trees');
  const pack = await addPack(owner, 'business', [{ type: 'arb_ac' }]);
  expect((await visit(pack.path)).text).toContain('<h1>Ystwyth Trees</h1>');

  const { api } = await addTeamMember(server, owner, { postJobs: true });
  expect((await refusalOf(api('GET /packs', { query: { ownerKind: 'business' } }))).code).toBe(
    'not_permitted',
  );
  expect((await refusalOf(api('GET /packs/{id}', { params: pack }))).code).toBe('not_permitted');
  const { credentialIds } = await addPack(owner);
  expect(
    (await refusalOf(owner.api('PATCH /packs/{id}', { params: pack, body: { credentialIds } }))).status,
  ).toBe(422);
});

test('the PDF has each scan once, and names one that it could not read', async () => {
  const worker = await addSubscriber(server, 'Ŵyn Łukasz Țăranu');
  const [photo, expiresOn] = [await scan(worker), '2028-01-01'];
  const { path } = await addPack(worker, 'user', [
    { type: 'cs38', reference: 'NPTC-1', fileUrl: photo },
    { type: 'cs39', fileUrl: photo },
    { type: 'pts', expiresOn, fileUrl: await scan(worker, PDF) },
    { type: 'tools', expiresOn, fileUrl: await scan(worker, policyDocument('Policy wording', 'T-1')) },
  ]);
  const { text } = await extractText(new Uint8Array((await download(server, `${path}/pdf`)).bytes));
  expect(text).toEqual([
    expect.stringMatching(
      /Ŵyn Łukasz Țăranu.*Self-declared.*NPTC-1.*See scan 1.*PTS[^:]*: the file could not be read/s,
    ),
    expect.stringMatching(/Scan 1: CS38.*CS39.*Page 2 of 3/s),
    expect.stringMatching(/Scan 2: Tools insurance.*Policy wording/s),
  ]);
});

test("visitors can't use up the owner's own downloads", async () => {
  const worker = await addSubscriber(server);
  const { id, path } = await addPack(worker);
  const { db, keys, clock } = server.services;
  const spent = {
    id: digest(keys, 'packPdf', worker.id, 'visitor'),
    count: PDFS_AN_HOUR,
    endsAt: clock.now() + 60_000,
  };
  await db.insertInto('throttles').values(spent).execute();
  expect(await visit(`${path}/pdf`)).toMatchObject({ status: 429, headers: { 'retry-after': '60' } });
  expect((await download(server, `/api/v1/packs/${id}/pdf`, worker)).status).toBe(200);
});
