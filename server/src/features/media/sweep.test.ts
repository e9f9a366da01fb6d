import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../platform/clock';
import { addSubscriber } from '../../testing/members';
import { serverForFile, TEST_START } from '../../testing/test-server';
import { download, picture, upload } from '../../testing/uploads';
import { mediaIdOf } from './attach';
import { mediaPath, writeMediaFiles } from './files';
import { sweepUploads } from './sweep';

const server = serverForFile();

const pathOf = (id: string) => mediaPath(server.services.config.dataDir, id, 'full');

function sweepOnDay(day: number) {
  server.setTime(TEST_START + day * DAY_MS);
  return sweepUploads(server.services);
}

test('an upload goes once nothing has used it for 30 days, and each use starts the count again', async () => {
  const [keeper, changer] = [await addSubscriber(server), await addSubscriber(server)];
  const photo = async (member) => (await upload(member, 'photo', await picture().png().toBuffer())).url;
  const [used, neverUsed, usedLater] = [await photo(keeper), await photo(keeper), await photo(changer)];
  const onDisk = () => [used, neverUsed, usedLater].map((url) => existsSync(pathOf(mediaIdOf(url))));
  const setPhoto = ({ id }, url: string | null) =>
    server.services.db
      .updateTable('users')
      .set({ photoId: url && mediaIdOf(url) })
      .where('id', '=', id)
      .execute();

  await setPhoto(keeper, used);
  await sweepOnDay(0);
  await setPhoto(changer, usedLater);
  await sweepOnDay(10);
  await setPhoto(changer, null);
  await sweepOnDay(29);
  expect(onDisk()).toEqual([true, true, true]);

  await sweepOnDay(30);
  expect(onDisk()).toEqual([true, false, true]);
  expect((await download(server, neverUsed)).status).toBe(404);
  await sweepOnDay(58);
  expect(onDisk()).toEqual([true, false, true]);
  await sweepOnDay(59);
  expect(onDisk()).toEqual([true, false, false]);
});

test('a file with no row goes after 30 days, unless it is older than the database', async () => {
  const member = await addSubscriber(server);
  const { url } = await upload(member, 'photo', await picture().png().toBuffer());
  await member.api('PATCH /me', { body: { photoUrl: url } });
  const writtenOnDay = { [mediaIdOf(url)]: 1, [randomUUID()]: 1, [randomUUID()]: 20, [randomUUID()]: -1 };
  for (const [id, day] of Object.entries(writtenOnDay)) {
    const at = new Date(TEST_START + day * DAY_MS);
    await writeMediaFiles(server.services.config.dataDir, id, { full: Buffer.from('bytes') });
    await utimes(pathOf(id), at, at);
  }
  await sweepOnDay(32);
  expect(Object.keys(writtenOnDay).map((id) => existsSync(pathOf(id)))).toEqual([true, false, true, true]);
});
