import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addOwner, addSubscriber, type Member } from '../../testing/members';
import { serverForFile } from '../../testing/test-server';
import { download, PDF, picture, upload } from '../../testing/uploads';
import { mediaIdOf } from './attach';
import { mediaPath } from './files';
import { deletePhotos, ownPhotoIds } from './photos';
import { MEDIA_COLUMNS } from './unused';

const server = serverForFile();
const photoBy = async (member: Member) =>
  (await upload(member, 'photo', await picture().png().toBuffer())).url;

test("a record takes its author's photos and those that it already has, in order and once each", async () => {
  const [author, colleague] = [await addSubscriber(server), await addSubscriber(server)];
  const [mine, theirs] = [await photoBy(author), await photoBy(colleague)];
  const check = (urls: string[], attached: string[] = []) =>
    ownPhotoIds(server.services.db, author.id, urls, attached, 'photoUrls');

  expect(await check([theirs, mine, theirs], [mediaIdOf(theirs)])).toEqual([theirs, mine].map(mediaIdOf));
  expect(await check([])).toEqual([]);
  const scan = (await upload(author, 'scan', PDF)).url;
  for (const url of [theirs, scan, scan.replace('scans', 'photos'), mediaIdOf(mine), '']) {
    await expect(check([mine, url])).rejects.toMatchObject({ extras: { errors: [{ field: 'photoUrls' }] } });
  }
});

test('every column that holds a photo is checked before one is deleted', async () => {
  const tables = await server.services.db.introspection.getTables();
  const holders = tables.flatMap(({ name, columns }) =>
    columns.flatMap((column) => (/(photo|logo)Id$/i.test(column.name) ? [[name, column.name]] : [])),
  );
  expect(MEDIA_COLUMNS.filter(([, column]) => /(photo|logo)Id$/.test(column)).sort()).toEqual(holders.sort());
});

test('deleting removes the files of a photo that nothing shows, and keeps the rest', async () => {
  const owner = await addOwner(server);
  const urls = [
    await photoBy(owner),
    await photoBy(owner),
    await photoBy(owner),
    (await upload(owner, 'scan', PDF)).url,
  ];
  const ids = urls.map(mediaIdOf);
  await owner.api('PATCH /me', { body: { photoUrl: urls[1] } });
  await server.services.db
    .updateTable('businesses')
    .set({ logoId: ids[2] })
    .where('id', '=', owner.businessId)
    .execute();

  await deletePhotos(server.services, ids);
  const answers = await Promise.all(urls.map((url) => download(server, url, owner)));
  expect(answers.map(({ status }) => status)).toEqual([404, 200, 200, 200]);
  for (const size of ['full', 'thumb'])
    expect(existsSync(mediaPath(server.services.config.dataDir, ids[0], size))).toBe(false);
});
