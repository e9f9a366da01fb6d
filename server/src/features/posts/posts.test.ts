import { randomUUID } from 'node:crypto';
import { LIKES_PER_HOUR, MAX_POST_CHARACTERS, POSTS_PER_HOUR } from '@treejobs/domain/posts/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock';
import { inTransaction } from '../../platform/database/transaction';
import { addMember, type Member } from '../../testing/members';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { download, picture, upload } from '../../testing/uploads';
import { setLike } from './likes';

const server = serverForFile();
let author: Member;
let reader: Member;
beforeEach(async () => {
  await server.services.db.deleteFrom('posts').execute();
  [author, reader] = [await addMember(server, 'Alys Author'), await addMember(server)];
});

const several = (count, make) => Promise.all(Array.from({ length: count }, make));
const post = (member, body = { text: 'Oak reduced today' }) => member.api('POST /posts', { body });
const like = (member, { id }) => member.api('PUT /posts/{id}/like', { params: { id } });
const unlike = (member, { id }) => member.api('DELETE /posts/{id}/like', { params: { id } });
const remove = (member, { id }) => member.api('DELETE /posts/{id}', { params: { id } });
const feedOf = async (member) => (await member.api('GET /posts')).items;
const photoOf = async (member) => (await upload(member, 'photo', await picture().png().toBuffer())).url;

describe('posting', () => {
  test('a free member posts text and four photos, which come back as written and in order', async () => {
    const photoUrls = await several(4, () => photoOf(author));
    const made = await post(author, { text: " <b>It's</b> 100%\r\n\r\ndown ", photoUrls });
    expect(made).toEqual({
      id: made.id,
      authorId: author.id,
      author: expect.objectContaining({ id: author.id, displayName: 'Alys Author', district: 'Ceredigion' }),
      text: "<b>It's</b> 100%\n\ndown",
      photoUrls,
      likeCount: 0,
      isLiked: false,
      createdAt: '2027-07-01T09:00:00.000Z',
    });
    expect(await feedOf(reader)).toEqual([made]);
    expect(JSON.stringify(made)).not.toMatch(/SY23|@example/);
  });

  test('a photo needs no words, and an emoji counts as one character', async () => {
    expect(await post(author, { photoUrls: [await photoOf(author)] })).toMatchObject({ text: '' });
    const text = '👨‍👩‍👧'.repeat(MAX_POST_CHARACTERS);
    expect(await post(author, { text })).toMatchObject({ text });
  });

  test('bad input is refused beside its field, and leaves nothing behind', async () => {
    const own = await photoOf(author);
    for (const [body, field, message] of [
      [{ text: ' \n ' }, 'text', 'Write something, or add a photo.'],
      [{ text: 'a'.repeat(MAX_POST_CHARACTERS + 1) }, 'text', 'Use 3,000 characters or fewer.'],
      [{ photoUrls: Array(5).fill(own) }, 'photoUrls', 'Add 4 photos at most.'],
      [{ photoUrls: [own, await photoOf(reader)] }, 'photoUrls', expect.stringContaining('you uploaded')],
      [{ photoUrls: ['https://example.org/a.jpg'] }, 'photoUrls', expect.stringContaining('you uploaded')],
      [{ id: '1', text: 'Hello' }, 'id', expect.stringContaining('UUID')],
    ]) {
      expect(await refusalOf(post(author, body))).toMatchObject({
        status: 422,
        errors: [{ field, message }],
      });
    }
    expect(await feedOf(author)).toEqual([]);
  });

  test('nobody posts without a name', async () => {
    await server.services.db
      .updateTable('users')
      .set({ displayName: null })
      .where('id', '=', author.id)
      .execute();
    expect((await refusalOf(post(author))).detail).toContain('Add your name');
  });

  test('retries of one id make one post, and the same words typed again make another', async () => {
    const body = { id: randomUUID(), text: 'On site at 8', photoUrls: [await photoOf(author)] };
    const answers = await several(6, () => post(author, body));
    expect(answers).toEqual(Array(6).fill((await feedOf(author))[0]));
    await post(author, { ...body, id: randomUUID() });
    expect(await feedOf(author)).toHaveLength(2);
  });

  test("an id can't be used to change a post, by its author or anyone else", async () => {
    const made = await post(author);
    const { id, text } = made;
    expect(await refusalOf(post(author, { id, text: 'Changed' }))).toMatchObject({ status: 409 });
    expect(await refusalOf(post(author, { id, text, photoUrls: [await photoOf(author)] }))).toMatchObject({
      status: 409,
    });
    expect(await refusalOf(post(reader, { id, text }))).toMatchObject({ status: 409 });
    expect(await feedOf(reader)).toEqual([made]);
  });

  test('the hourly limit holds for posts sent at once, spares a retry, and lifts', async () => {
    await several(POSTS_PER_HOUR + 4, () => post(author).catch(() => undefined));
    const { items } = await author.api('GET /posts', { query: { limit: 100 } });
    expect(items).toHaveLength(POSTS_PER_HOUR);

    server.setTime(TEST_START + 45 * MINUTE_MS);
    expect(await refusalOf(post(author))).toMatchObject({
      status: 429,
      detail: 'Too many attempts. Try again in 15 minutes.',
    });
    expect(await post(author, { id: items[0].id, text: items[0].text })).toEqual(items[0]);
    await post(reader);
    server.setTime(TEST_START + HOUR_MS);
    await post(author);
  });
});

test('pages run newest first with no gap or repeat, while posts come and go', async () => {
  for (let made = 0; made < 9; made++) {
    server.setTime(TEST_START + Math.floor(made / 3) * 1000);
    await post(author);
  }
  const all = await feedOf(reader);
  expect(all.map(({ createdAt }) => createdAt)).toEqual(
    all
      .map(({ createdAt }) => createdAt)
      .sort()
      .reverse(),
  );

  const first = await reader.api('GET /posts', { query: { limit: 4 } });
  server.setTime(TEST_START + MINUTE_MS);
  await post(author);
  await remove(author, first.items[3]);
  const rest = await reader.api('GET /posts', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items]).toEqual(all);
  expect(rest.nextCursor).toBeNull();
});

test('deleting a post takes its likes, and those of its photos that nothing else shows', async () => {
  const [only, shared] = await several(2, () => photoOf(author));
  const [doomed, kept] = [
    await post(author, { photoUrls: [only, shared] }),
    await post(author, { photoUrls: [shared] }),
  ];
  await like(reader, doomed);
  await remove(author, doomed);

  expect(await feedOf(reader)).toEqual([kept]);
  expect((await download(server, only)).status).toBe(404);
  expect((await download(server, shared)).status).toBe(200);
  expect(await server.services.db.selectFrom('likes').selectAll().execute()).toEqual([]);
  expect(await refusalOf(like(reader, doomed))).toMatchObject({ status: 404 });
});

describe('likes', () => {
  test('100 people liking at once gives exactly 100', async () => {
    const made = await post(author);
    const fans = await several(100, () => addMember(server));
    const answers = await Promise.all(fans.map((fan) => like(fan, made)));
    expect(new Set(answers.map(({ likeCount }) => likeCount)).size).toBe(100);
    expect(await feedOf(reader)).toMatchObject([{ likeCount: 100, isLiked: false }]);

    await Promise.all(
      fans.flatMap((fan, index) => [0, 1].map(() => (index < 40 ? unlike : like)(fan, made))),
    );
    expect(await feedOf(fans[99])).toMatchObject([{ likeCount: 60, isLiked: true }]);
  });

  test('like and unlike can each be repeated', async () => {
    const made = await post(author);
    await like(author, made);
    expect(await several(5, () => like(reader, made))).toEqual(
      Array(5).fill({ likeCount: 2, isLiked: true }),
    );
    expect(await several(5, () => unlike(reader, made))).toEqual(
      Array(5).fill({ likeCount: 1, isLiked: false }),
    );
  });

  test('a like that races a deletion is counted or told that the post has gone', async () => {
    await several(8, async () => {
      const made = await post(author);
      const [, liked] = await Promise.all([
        remove(author, made),
        like(reader, made).then(
          () => 200,
          ({ problem }) => problem.status,
        ),
      ]);
      expect([200, 404]).toContain(liked);
    });
    expect(await server.services.db.selectFrom('likes').selectAll().execute()).toEqual([]);
  });

  test('past the hourly limit a new like is refused, and an old one can still be taken back', async () => {
    const [old, made] = await several(2, () => post(author));
    await inTransaction(server.services, async (inside) => {
      for (let sent = 0; sent < LIKES_PER_HOUR; sent++) await setLike(inside, reader.id, old.id, true);
    });
    expect(await refusalOf(like(reader, made))).toMatchObject({ status: 429 });
    expect(await unlike(reader, old)).toMatchObject({ likeCount: 0 });
    server.setTime(TEST_START + HOUR_MS);
    expect(await like(reader, made)).toMatchObject({ likeCount: 1 });
  });
});
