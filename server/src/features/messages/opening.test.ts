import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/fixtures';
import { applyTo, move, postJob } from '../../testing/jobs';
import { postListing } from '../../testing/listings';
import { addMember, addOwner, addSubscriber, addTeamMember, lapse } from '../../testing/members';
import { addPair, openThread, say, viewThread } from '../../testing/messages';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { connectPair } from '../connections/contacts';

const server = serverForFile();

const codeOf = async (request: Promise<unknown>) => (await refusalOf(request)).code;

test('contacts share one thread, even if both open it at once, and strangers are told to connect', async () => {
  const [ann, bob] = [await addSubscriber(server), await addSubscriber(server)];
  expect((await refusalOf(openThread(ann, { userId: bob.id }))).detail).toContain('Connect with this person');
  expect(await codeOf(openThread(await addMember(server), { userId: bob.id }))).toBe('plan_required');
  expect(await codeOf(openThread(ann, { userId: ann.id }))).toBe('not_permitted');
  expect(await codeOf(openThread(ann, { userId: 'nobody' }))).toBe('not_found');
  expect(await codeOf(openThread(ann, {}))).toBe('invalid_input');
  expect(await codeOf(openThread(ann, { userId: bob.id, listingId: 'x' }))).toBe('invalid_input');

  await connectPair(server.services, ann.id, bob.id);
  const [hers, his] = await Promise.all([
    openThread(ann, { userId: bob.id }),
    openThread(bob, { userId: ann.id }),
  ]);
  expect(hers.id).toBe(his.id);
  expect(hers.memberIds.toSorted()).toEqual([ann.id, bob.id].sort());
});

test('a nickname shows only to whoever gave it, and removing a contact keeps the history', async () => {
  const { ann, bob, thread } = await addPair(server);
  await say(bob, thread, 'Morning');
  const params = { id: (await ann.api('GET /connections')).items[0].id };
  await ann.api('PATCH /connections/{id}', { params, body: { nickname: 'Bob the chipper' } });
  expect((await viewThread(ann, thread)).other.name).toBe('Bob the chipper');
  expect((await viewThread(bob, thread)).other.name).toBe('Ann');

  await ann.api('DELETE /connections/{id}', { params });
  expect(await openThread(ann, { userId: bob.id })).toMatchObject({
    id: thread.id,
    lastMessage: { text: 'Morning' },
  });
});

test('a business’s thread is shared by those who may message, and an owner’s personal one is not', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const talker = await addTeamMember(server, owner, { message: true });
  const silent = await addTeamMember(server, owner, { manageApplicants: true });
  const application = await applyTo(worker, await postJob(owner));

  const shared = await openThread(talker, { applicationId: application.id });
  expect(shared).toMatchObject({ isShared: true, other: { id: worker.id } });
  expect(shared.memberIds.toSorted()).toEqual([owner.id, talker.id, worker.id].sort());
  expect(await say(talker, shared, 'Can you start at 7?')).toMatchObject({
    senderName: 'Test Team Member',
    topic: { kind: 'job', title: 'Climber to reduce an oak', detail: '12–14 Jul · Ceredigion' },
  });
  expect((await openThread(owner, { userId: worker.id })).id).toBe(shared.id);
  expect(await openThread(worker, { userId: owner.id })).toMatchObject({
    id: shared.id,
    isShared: false,
    other: { kind: 'business', name: 'Test Trees Ltd' },
  });
  expect(await codeOf(viewThread(silent, shared))).toBe('not_found');
  expect(await codeOf(openThread(silent, { applicationId: application.id }))).toBe('not_permitted');

  await connectPair(server.services, owner.id, worker.id);
  const personal = await openThread(owner, { userId: worker.id });
  await say(owner, personal, 'Pint later?');
  expect(await codeOf(viewThread(talker, personal))).toBe('not_found');
  expect((await talker.api('GET /threads')).items.map(({ id }) => id)).toEqual([shared.id]);
});

test('a business reaches a worker only once they are in the directory', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  expect(await codeOf(openThread(owner, { userId: worker.id }))).toBe('not_permitted');
  await worker.api('PATCH /me', { body: { isListed: true } });
  expect((await openThread(owner, { userId: worker.id })).isShared).toBe(true);
  expect(await codeOf(openThread(await addSubscriber(server), { userId: worker.id }))).toBe('not_permitted');
});

test('only a business’s own listed job can be quoted to it, and asking tells a free member nothing', async () => {
  const [owner, other, worker] = [
    await addOwner(server),
    await addOwner(server),
    await addSubscriber(server),
  ];
  const about = ({ id }: { id: string }) => openThread(worker, { businessId: owner.businessId, jobId: id });
  expect(await codeOf(about(await postJob(owner, { status: 'draft' })))).toBe('not_found');
  expect(await codeOf(about(await postJob(other)))).toBe('not_found');

  const [job, closed, free] = [await postJob(owner), await postJob(owner), await addMember(server)];
  await owner.api('PATCH /jobs/{id}', { params: { id: closed.id }, body: { status: 'closed' } });
  expect(await codeOf(about(closed))).toBe('not_found');
  const guess = ({ businessId }) => refusalOf(openThread(free, { businessId, jobId: job.id }));
  expect(await guess(other)).toEqual(await guess(owner));

  const thread = await about(job);
  expect(thread.topic.kind).toBe('job');
  await worker.api('DELETE /threads/{id}/topic', { params: { id: thread.id } });
  expect((await say(worker, thread, 'About something else')).topic).toBeNull();
});

test('a buyer’s first message quotes the listing, and the seller sees nothing before it', async () => {
  const [seller, buyer] = [await addSubscriber(server), await addSubscriber(server)];
  const listing = await postListing(seller);
  expect(await codeOf(openThread(seller, { listingId: listing.id }))).toBe('not_permitted');
  const thread = await openThread(buyer, { listingId: listing.id });
  expect((await seller.api('GET /threads')).items).toEqual([]);

  expect((await say(buyer, thread, 'Still for sale?')).topic).toMatchObject({
    id: listing.id,
    title: listing.title,
  });
  await openThread(buyer, { listingId: listing.id });
  expect((await say(buyer, thread, 'I can collect')).topic).toBeNull();
  expect((await openThread(seller, { userId: buyer.id })).id).toBe(thread.id);
});

test('an accepted job keeps its thread open to both sides until it ends, whatever their plans', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const application = await move(owner, await applyTo(worker, await postJob(owner)), 'accepted');
  await Promise.all([lapse(server, owner), lapse(server, worker)]);
  const thread = await openThread(worker, { applicationId: application.id });

  server.setTime('2027-07-14T22:30Z');
  for (const member of [worker, owner]) await say(member, thread, 'Last load has gone');
  server.setTime('2027-07-14T23:30Z');
  for (const member of [worker, owner])
    expect(await codeOf(say(member, thread, 'Hello'))).toBe('plan_required');
  expect(await openThread(worker, { applicationId: application.id })).toMatchObject({
    lockedBecause: 'You need the Subscriber plan to message hirers.',
    lastMessage: { text: 'Last load has gone' },
  });
});

test('where looking for work is free, so is writing to a business, but not to a contact', async () => {
  const generous = await serverForTest({ isWorkSeekingFree: true });
  const [owner, free] = [await addOwner(generous), await addMember(generous)];
  expect((await say(free, await openThread(free, { businessId: owner.businessId }), 'Any work?')).seq).toBe(
    1,
  );
  await connectPair(generous.services, free.id, owner.id);
  expect(await codeOf(openThread(free, { userId: owner.id }))).toBe('plan_required');
});
