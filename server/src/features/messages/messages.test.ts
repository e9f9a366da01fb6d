import { randomUUID } from 'node:crypto';
import { MAX_MESSAGES_A_MINUTE } from '@treejobs/domain/messages/limits';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../platform/clock';
import { allPages } from '../../testing/jobs';
import { addOwner, addSubscriber, addTeamMember, lapse, type Member } from '../../testing/members';
import { addPair, markRead, openThread, say, unreadOf, viewThread } from '../../testing/messages';
import { remove } from '../../testing/teams';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { download, picture, upload } from '../../testing/uploads';

const server = serverForFile();

const history = ({ api }: Member, { id }: { id: string }, query = {}) =>
  api('GET /threads/{id}/messages', { params: { id }, query });

test('sending one id again makes one message, and the same words with a new id make another', async () => {
  const { ann, bob, thread } = await addPair(server);
  const id = randomUUID();
  const copies = await Promise.all([1, 2, 3].map(() => say(ann, thread, 'On site at 8', { id })));
  expect(copies).toEqual([copies[0], copies[0], copies[0]]);
  await say(ann, thread, 'On site at 8');
  expect((await history(bob, thread)).items.map(({ seq }) => seq)).toEqual([2, 1]);

  await lapse(server, ann);
  expect(await say(ann, thread, 'On site at 8', { id })).toEqual(copies[0]);
  expect(await refusalOf(say(bob, thread, 'Mine', { id }))).toMatchObject({ code: 'conflict' });
  expect((await say(bob, thread, 'Mine')).seq).toBe(3);
});

test('messages sent at once are numbered without gaps, and page both ways', async () => {
  const { ann, bob, thread } = await addPair(server);
  const numbers = Array.from({ length: 25 }, (_, index) => index + 1);
  await Promise.all(numbers.map((number) => say(number % 2 ? ann : bob, thread, `No. ${number}`)));

  const seqs = async (query: object) =>
    (await allPages((cursor) => history(ann, thread, { ...query, limit: 7, cursor }))).map(({ seq }) => seq);
  expect(await seqs({})).toEqual(numbers.toReversed());
  expect(await seqs({ after: 0 })).toEqual(numbers);
  expect(await seqs({ after: 10 })).toEqual(numbers.slice(10));
  expect(await seqs({ before: 4 })).toEqual([3, 2, 1]);
  expect(await seqs({ after: 25 })).toEqual([]);
  const cursor = Buffer.from(`${TEST_START}.5 x`).toString('base64url');
  expect((await history(ann, thread, { cursor })).items).toHaveLength(20);
});

test('text is trimmed and counted as a person counts it', async () => {
  const { ann, thread } = await addPair(server);
  expect((await say(ann, thread, '  Two\r\nlines ')).text).toBe('Two\nlines');
  await say(ann, thread, '👨‍👩‍👧'.repeat(4000));
  const detailFor = async (text: string, more = {}) => (await refusalOf(say(ann, thread, text, more))).detail;
  expect(await detailFor('x'.repeat(4001))).toBe('Use 4,000 characters or fewer.');
  expect(await detailFor(' \n ')).toBe('Write a message, or attach a photo.');
  expect(await detailFor('Hello', { id: '12' })).toContain('a UUID');
});

test('a reply quotes a message of the same thread, and photos must be the sender’s own', async () => {
  const { ann, bob, thread } = await addPair(server);
  const urls = [];
  for (const colour of ['red', 'blue']) {
    urls.push((await upload(ann, 'attachment', await picture(8, 8, colour).png().toBuffer())).url);
  }
  const photos = await say(ann, thread, '', { photoUrls: urls });
  expect(photos.photoUrls).toEqual(urls);
  const reply = await say(bob, thread, 'Which stem?', { replyToId: photos.id });
  expect(reply.replyTo).toEqual({ senderId: ann.id, senderName: 'Ann', text: '2 photos' });
  expect((await history(ann, thread, { limit: 1 })).items).toEqual([reply]);

  const other = await addPair(server);
  const secret = await say(other.ann, other.thread, 'Private');
  const fieldFor = async (more: object) => (await refusalOf(say(bob, thread, 'Hi', more))).errors[0].field;
  expect(await fieldFor({ replyToId: secret.id })).toBe('replyToId');
  expect(await fieldFor({ photoUrls: urls })).toBe('photoUrls');
  expect(await fieldFor({ photoUrls: Array(5).fill(urls[0]) })).toBe('photoUrls');
});

test('a photo opens only for its uploader until it is sent, and then only for the thread’s members', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const member = await addTeamMember(server, owner, { message: true });
  const thread = await openThread(worker, { businessId: owner.businessId });
  const bytes = await picture().png().toBuffer();
  const { url } = await upload(member, 'attachment', bytes);
  const statuses = () =>
    Promise.all([member, owner, worker].map(async (reader) => (await download(server, url, reader)).status));

  expect(await statuses()).toEqual([200, 404, 404]);
  await say(member, thread, '', { photoUrls: [url] });
  expect(await statuses()).toEqual([200, 200, 200]);
  expect((await download(server, url, worker)).headers['cache-control']).toBe('no-store');
  await remove(owner, member);
  expect(await statuses()).toEqual([404, 200, 200]);

  const asPublic = url.replace('attachments', 'photos');
  expect((await download(server, asPublic, worker)).status).toBe(404);
  const photoUrls = [(await upload(worker, 'photo', bytes)).url];
  expect((await refusalOf(say(worker, thread, '', { photoUrls }))).detail).toContain('for a message');
});

test('unread counts leave out one’s own messages, and a read mark only moves forward', async () => {
  const { ann, bob, thread } = await addPair(server);
  for (const text of ['One', 'Two', 'Three']) await say(ann, thread, text);
  await say(bob, thread, 'Written with no signal, before seeing those');
  expect([await unreadOf(ann), await unreadOf(bob)]).toEqual([1, 3]);

  await markRead(bob, thread, 2);
  await markRead(bob, thread, 1);
  expect(await viewThread(bob, thread)).toMatchObject({ unreadCount: 1 });
  await markRead(bob, thread, 999);
  await say(ann, thread, 'Four');
  expect(await unreadOf(bob)).toBe(1);
});

test('each of a team has their own unread count, which starts when they join', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const thread = await openThread(worker, { businessId: owner.businessId });
  await say(worker, thread, 'Any work going?');
  server.setTime(TEST_START + MINUTE_MS);
  const member = await addTeamMember(server, owner, { message: true });
  await say(worker, thread, 'I have a van');
  await say(member, thread, 'Next week, yes');
  expect([await unreadOf(owner), await unreadOf(member), await unreadOf(worker)]).toEqual([2, 1, 1]);
  await markRead(member, thread, 3);
  expect([await unreadOf(owner), await unreadOf(member)]).toEqual([2, 0]);
});

test('the list has the threads that were written in, latest first', async () => {
  const worker = await addSubscriber(server);
  const threads = [];
  for (const name of ['Ash', 'Beech', 'Cedar', 'Never written to']) {
    threads.push(await openThread(worker, { businessId: (await addOwner(server, name)).businessId }));
  }
  for (const [minute, index] of [1, 0, 2].entries()) {
    server.setTime(TEST_START + minute * MINUTE_MS);
    await say(worker, threads[index], `Hello ${'there '.repeat(40)}`);
  }
  const listed = await allPages((cursor) => worker.api('GET /threads', { query: { limit: 2, cursor } }));
  expect(listed.map(({ other }) => other.name)).toEqual(['Cedar', 'Ash', 'Beech']);
  expect(listed[0].lastMessage.text).toMatch(/^Hello there .{128}…$/);
});

test('a flood is refused until the minute has passed', async () => {
  const { ann, thread } = await addPair(server);
  const { db } = server.services;
  const flood = Array.from({ length: MAX_MESSAGES_A_MINUTE }, (_, index) => ({
    id: randomUUID(),
    threadId: thread.id,
    seq: index + 1,
    senderId: ann.id,
    text: 'Again',
    sentAt: TEST_START,
  }));
  await db.insertInto('messages').values(flood).execute();
  await db.updateTable('threads').set({ lastSeq: flood.length }).where('id', '=', thread.id).execute();
  expect(await refusalOf(say(ann, thread, 'More'))).toMatchObject({ code: 'too_many_attempts' });
  server.setTime(TEST_START + MINUTE_MS);
  expect((await say(ann, thread, 'More')).seq).toBe(flood.length + 1);
});
