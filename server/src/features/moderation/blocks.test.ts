import { expect, test } from 'vitest';
import { connect } from '../../testing/connections';
import { applyTo, move, openJob, postJob } from '../../testing/jobs';
import { postListing } from '../../testing/listings';
import { addOwner, addSubscriber, addTeamMember } from '../../testing/members';
import { addPair, goOnline, openThread, say, viewThread } from '../../testing/messages';
import { block, unblock } from '../../testing/moderation';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();

const CLOSED = "You can't write in this conversation at the moment.";
const idsIn = async ({ api }, route) =>
  (await api(route, { query: { limit: 100 } })).items.map(({ id }) => id);
const ask = ({ api }, { id }) => api('POST /users/{id}/connection', { params: { id } });
const soon = (read) => expect.poll(read, { interval: 5, timeout: 10_000 });

test('a block stops messages both ways, tells only the blocker why, and can be undone', async () => {
  const { ann, bob, thread } = await addPair(server);
  await say(bob, thread, 'Hello');
  await Promise.all([block(ann, bob), block(ann, bob)]);

  expect(await refusalOf(say(bob, thread, 'Hello?'))).toMatchObject({ status: 403, detail: CLOSED });
  expect((await refusalOf(say(ann, thread, 'No'))).detail).toMatch(/^You have blocked them/);
  expect(await viewThread(bob, thread)).toMatchObject({
    closedBecause: CLOSED,
    lastMessage: { text: 'Hello' },
  });
  expect((await ann.api('GET /blocks')).items).toMatchObject([{ blocked: { kind: 'person', name: 'Bob' } }]);
  expect(await bob.api('GET /blocks/{id}', { params: { id: ann.id } })).toEqual({ isBlocked: false });
  expect(await idsIn(bob, 'GET /notifications')).toEqual([]);
  expect(await idsIn(bob, 'GET /connections')).toHaveLength(1);
  expect(await idsIn(ann, 'GET /connections')).toEqual([]);

  await unblock(bob, ann);
  expect(await refusalOf(say(bob, thread, 'Now?'))).toMatchObject({ status: 403 });
  await unblock(ann, bob);
  expect(await say(bob, thread, 'Sorry')).toMatchObject({ seq: 2 });
});

test('neither sees the other typing or online', async () => {
  const { ann, bob, thread } = await addPair(server);
  const friend = await addSubscriber(server);
  await connect(bob, friend);
  const friendly = await openThread(bob, { userId: friend.id });
  await Promise.all([say(bob, thread, 'Hello'), say(bob, friendly, 'Hello')]);
  await block(ann, bob);

  const [anns, friends] = [await goOnline(server, ann), await goOnline(server, friend)];
  const bobs = await goOnline(server, bob);
  for (const { id } of [thread, friendly]) bobs.send({ type: 'typing', threadId: id });
  // Frames are handled in order, so once the friend has heard, the first has had its turn.
  await soon(() => friends.heard('typing')).toHaveLength(1);
  expect(friends.heard('presence')).toMatchObject([{ userId: bob.id }]);
  expect([...anns.heard('typing'), ...anns.heard('presence')]).toEqual([]);
  expect((await viewThread(bob, thread)).other.isOnline).toBe(false);
});

test("each loses sight of the other's posts, listings and directory entry", async () => {
  const [ann, bob, other] = [
    await addSubscriber(server),
    await addSubscriber(server),
    await addSubscriber(server),
  ];
  const made = new Map();
  for (const member of [ann, bob]) {
    await member.api('PATCH /me', { body: { isListed: true } });
    const post = await member.api('POST /posts', { body: { text: 'Big oak' } });
    made.set(member, {
      'GET /posts': post.id,
      'GET /listings': (await postListing(member)).id,
      'GET /workers': member.id,
    });
  }
  await block(ann, bob);

  for (const [reader, author] of [
    [ann, bob],
    [bob, ann],
  ]) {
    for (const [route, id] of Object.entries(made.get(author))) {
      expect(await idsIn(reader, route)).not.toContain(id);
      expect(await idsIn(other, route)).toContain(id);
    }
    const { 'GET /posts': postId, 'GET /listings': listingId } = made.get(author);
    expect(await refusalOf(reader.api('PUT /posts/{id}/like', { params: { id: postId } }))).toMatchObject({
      status: 404,
    });
    expect(await refusalOf(reader.api('GET /listings/{id}', { params: { id: listingId } }))).toMatchObject({
      status: 404,
    });
    expect(await refusalOf(openThread(reader, { listingId }))).toMatchObject({ status: 403 });
  }
});

test('a request to connect seems to go but never arrives, and a code does not work', async () => {
  const [ann, early, late] = [
    await addSubscriber(server),
    await addSubscriber(server),
    await addSubscriber(server),
  ];
  await ask(early, ann);
  await ask(ann, late);
  await Promise.all([block(ann, early), block(ann, late)]);
  const told = await idsIn(ann, 'GET /notifications');

  for (const blocked of [early, late]) expect(await ask(blocked, ann)).toEqual({ status: 'requested' });
  expect(await idsIn(ann, 'GET /connection-requests')).toEqual([]);
  expect(await idsIn(ann, 'GET /notifications')).toEqual(told);
  expect(await refusalOf(ask(ann, late))).toMatchObject({ code: 'conflict' });
  expect(await refusalOf(connect(ann, late))).toMatchObject({ code: 'not_found' });
});

test("a block with one team member shuts out that member, and the rest of the business's thread goes on", async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const member = await addTeamMember(server, owner, { message: true });
  const thread = await openThread(worker, { businessId: owner.businessId });
  await block(worker, member);

  const [members, owners, workers] = await Promise.all(
    [member, owner, worker].map((one) => goOnline(server, one)),
  );
  expect(await refusalOf(say(member, thread, 'Oi'))).toMatchObject({ detail: CLOSED });
  members.send({ type: 'typing', threadId: thread.id });
  await say(worker, thread, 'Any work?');
  await say(owner, thread, 'Monday');
  await soon(() => owners.heard('message')).toHaveLength(2);
  expect([...members.heard('message'), ...workers.heard('typing')]).toEqual([]);
});

const BETWEEN_WORKER_AND_FIRM = [
  ['the worker blocks the business', (worker, owner) => block(worker, { id: owner.businessId })],
  ['the worker blocks its owner', (worker, owner) => block(worker, owner)],
  ['its owner blocks the worker', (worker, owner) => block(owner, worker)],
] as const;

test.each(BETWEEN_WORKER_AND_FIRM)('when %s, the thread closes and a booking stands', async (_, act) => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const member = await addTeamMember(server, owner, { message: true });
  await worker.api('PATCH /me', { body: { isListed: true } });
  const job = await postJob(owner);
  const booking = await move(owner, await applyTo(worker, job), 'accepted');
  const thread = await openThread(worker, { applicationId: booking.id });
  expect(await idsIn(worker, 'GET /businesses')).toContain(owner.businessId);
  await act(worker, owner);

  for (const writer of [worker, owner, member]) {
    expect(await refusalOf(say(writer, thread, 'Hello'))).toMatchObject({ code: 'not_permitted' });
  }
  expect(await idsIn(member, 'GET /workers')).not.toContain(worker.id);
  expect(await idsIn(worker, 'GET /businesses')).not.toContain(owner.businessId);
  expect(await openJob(worker, job)).toMatchObject({ myApplication: { status: 'accepted' } });
  await move(owner, booking, 'cancelled');
  const titles = (await worker.api('GET /notifications')).items.map(({ title }) => title);
  expect(titles).toContain(`Booking cancelled: ${job.title}`);
});

test.each(BETWEEN_WORKER_AND_FIRM)(
  "when %s, its jobs are hidden and can't be applied for",
  async (_, act) => {
    const [owner, worker, other] = [
      await addOwner(server),
      await addSubscriber(server),
      await addSubscriber(server),
    ];
    for (const { api } of [worker, other])
      await api('POST /saved-searches', { body: { name: 'Near me', frequency: 'instant' } });
    const earlier = await postJob(owner);
    await move(worker, await applyTo(worker, earlier), 'withdrawn');
    await server.drainTasks();
    await act(worker, owner);
    const later = await postJob(owner, { title: 'Posted after the block' });
    await server.drainTasks();

    const ids = [earlier.id, later.id];
    for (const route of ['GET /jobs', 'GET /saved-searches/jobs']) {
      expect((await idsIn(worker, route)).filter((id) => ids.includes(id))).toEqual([]);
      expect(await idsIn(other, route)).toEqual(expect.arrayContaining(ids));
    }
    const alerted = async ({ api }) => (await api('GET /notifications')).items.map(({ href }) => href);
    expect(await alerted(worker)).not.toContain(`/jobs/${later.id}`);
    expect(await alerted(other)).toContain(`/jobs/${later.id}`);
    expect(await refusalOf(openJob(worker, later))).toMatchObject({ status: 404 });
    expect(await refusalOf(applyTo(worker, later))).toMatchObject({ status: 404 });
    expect(await refusalOf(applyTo(worker, earlier))).toMatchObject({
      detail: "You can't apply for this job at the moment.",
    });

    await Promise.all([
      unblock(worker, { id: owner.businessId }),
      unblock(worker, owner),
      unblock(owner, worker),
    ]);
    expect(await applyTo(worker, later)).toMatchObject({ status: 'submitted' });
  },
);

test('nobody blocks themselves, their own business or nothing', async () => {
  const owner = await addOwner(server);
  for (const id of [owner.id, owner.businessId]) {
    expect(await refusalOf(block(owner, { id }))).toMatchObject({ code: 'conflict' });
  }
  expect(await refusalOf(block(owner, { id: 'nobody' }))).toMatchObject({ code: 'not_found' });
});
