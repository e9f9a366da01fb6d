import { beforeAll, expect, test } from 'vitest';
import { applyTo, editJob, move, openJob, postJob } from '../../testing/jobs';
import { postListing } from '../../testing/listings';
import { addMember, addOwner, addSubscriber, addTeamMember, type Member } from '../../testing/members';
import { addPair, goOnline, openThread, say } from '../../testing/messages';
import { addAdministrator, putBack, report, reportsOf, takeDown } from '../../testing/moderation';
import { finishedJob, rate } from '../../testing/ratings';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { addTipSite } from '../../testing/tip-sites';
import { download, picture, upload } from '../../testing/uploads';
import { hashPassword } from '../accounts/passwords';

const server = serverForFile();
let admin: Member;
beforeAll(async () => {
  admin = await addAdministrator(server);
});

const listed = async (route) => (await admin.api(route, { query: { limit: 100 } })).items.map(({ id }) => id);
const inboxOf = async ({ api }) => (await api('GET /notifications')).items;
const notice = (title, body = '') => expect.objectContaining({ title, body: expect.stringContaining(body) });
const relist = ({ api }, { id }) =>
  api('PATCH /listings/{id}', { params: { id }, body: { status: 'active' } });

test('a post goes once, its author and reporter are told, and the same words are refused until it is back', async () => {
  const [author, reporter] = [await addMember(server), await addMember(server, 'Grass')];
  const publish = (text) => author.api('POST /posts', { body: { text } });
  const post = await publish('Cheap tickets here');
  await report(reporter, 'post', post);
  const [down, again] = await Promise.all([1, 2].map(() => takeDown(admin, 'post', post, 'Fake tickets')));

  expect(again.id).toBe(down.id);
  expect(await listed('GET /posts')).not.toContain(post.id);
  expect(await inboxOf(author)).toEqual([notice('Your post was taken down', 'Reason: Fake tickets')]);
  expect(await inboxOf(reporter)).toEqual([notice('We looked at the post that you reported', 'We agreed')]);
  expect(await reportsOf(server, post)).toMatchObject([{ status: 'upheld' }]);
  expect(await refusalOf(publish('CHEAP tickets, here!'))).toMatchObject({ code: 'conflict' });
  expect((await admin.api('GET /admin/take-downs')).items).toMatchObject([{ excerpt: 'Cheap tickets here' }]);

  await putBack(admin, down);
  expect(await listed('GET /posts')).toContain(post.id);
  expect(await refusalOf(putBack(admin, down))).toMatchObject({ code: 'not_found' });
});

test("a listing can't be relisted or posted again, and its seller sees why", async () => {
  const seller = await addSubscriber(server);
  const listing = await postListing(seller);
  const down = await takeDown(admin, 'listing', listing, 'Stolen');
  expect(await listed('GET /listings')).not.toContain(listing.id);
  expect(await seller.api('GET /listings/{id}', { params: listing })).toMatchObject({
    takenDownBecause: 'Stolen',
  });
  expect(await refusalOf(relist(seller, listing))).toMatchObject({ code: 'conflict' });
  expect(await refusalOf(postListing(seller))).toMatchObject({ code: 'conflict' });
  await putBack(admin, down);
  expect(await listed('GET /listings')).toContain(listing.id);
});

test('a job ends its open applications and warns the booked, and putting it back restores them', async () => {
  const owner = await addOwner(server);
  const [waiting, booked, refused] = [
    await addSubscriber(server),
    await addSubscriber(server),
    await addSubscriber(server),
  ];
  const job = await postJob(owner, { places: 2 });
  await applyTo(waiting, job);
  await move(owner, await applyTo(booked, job), 'accepted');
  await move(owner, await applyTo(refused, job), 'rejected');
  const statuses = () =>
    Promise.all(
      [waiting, booked, refused].map(async (one) => (await openJob(one, job)).myApplication.status),
    );

  const down = await takeDown(admin, 'job', job);
  expect(await listed('GET /jobs')).not.toContain(job.id);
  expect(await statuses()).toEqual(['rejected', 'accepted', 'rejected']);
  expect(await inboxOf(waiting)).toContainEqual(
    notice(`Job taken down: ${job.title}`, 'ends your application'),
  );
  expect(await inboxOf(booked)).toContainEqual(notice(`Job taken down: ${job.title}`, 'not cancelled'));
  expect(await refusalOf(editJob(owner, job, { status: 'published' }))).toMatchObject({ code: 'conflict' });
  expect(await refusalOf(postJob(owner))).toMatchObject({ code: 'conflict' });

  await putBack(admin, down);
  expect(await listed('GET /jobs')).toContain(job.id);
  expect(await statuses()).toEqual(['submitted', 'accepted', 'rejected']);
});

test("a job's words can't come back by publishing an earlier draft, or by editing one field at a time", async () => {
  const owner = await addOwner(server);
  const words = { title: 'Cash job', description: 'No tickets needed' };
  const draft = await postJob(owner, { ...words, status: 'draft' });
  const other = await postJob(owner, { ...words, description: 'CS38 needed' });
  await takeDown(admin, 'job', await postJob(owner, words));

  const refused = { code: 'conflict', detail: expect.stringContaining('was taken down') };
  expect(await refusalOf(editJob(owner, draft, { status: 'published' }))).toMatchObject(refused);
  expect(await refusalOf(editJob(owner, other, { description: words.description }))).toMatchObject(refused);
  expect(await editJob(owner, draft, { status: 'published', description: 'CS30 needed' })).toMatchObject({
    status: 'published',
  });
});

test('a job that its hirer had closed stays closed when it is put back', async () => {
  const owner = await addOwner(server);
  const job = await editJob(owner, await postJob(owner), { status: 'closed' });
  await putBack(admin, await takeDown(admin, 'job', job));
  expect(await openJob(owner, job)).toMatchObject({ status: 'closed' });
});

test('a message loses its words and photo, in quotes of it too', async () => {
  const { ann, bob, thread } = await addPair(server);
  const { url } = await upload(ann, 'attachment', await picture().png().toBuffer());
  const message = await say(ann, thread, 'A threat', { photoUrls: [url] });
  await say(bob, thread, 'Stop', { replyToId: message.id });
  await takeDown(admin, 'message', message);
  const text = 'This message was taken down.';
  const { items } = await bob.api('GET /threads/{id}/messages', { params: thread });
  expect(items).toMatchObject([{ replyTo: { text } }, { text, photoUrls: [] }]);
  expect((await download(server, url, bob)).status).toBe(404);
});

test("a rating leaves the average, and can't be given again", async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  await rate(worker, await finishedJob(server, owner, worker), { stars: 5 });
  const booking = await finishedJob(server, owner, worker);
  await takeDown(admin, 'rating', await rate(worker, booking, { stars: 1 }));
  expect(await admin.api('GET /businesses/{id}/ratings', { params: { id: owner.businessId } })).toMatchObject(
    {
      items: [{ stars: 5 }],
      summary: { average: 5, count: 1 },
    },
  );
  expect(await refusalOf(rate(worker, booking, { stars: 1 }))).toMatchObject({ code: 'conflict' });
});

test("a tip site can't be found, corrected or added again", async () => {
  const member = await addMember(server);
  const params = await addTipSite(member);
  const down = await takeDown(admin, 'tipSite', params);
  expect(await listed('GET /tip-sites')).toEqual([]);
  for (const route of ['GET /tip-sites/{id}', 'GET /tip-sites/{id}/edits']) {
    expect(await refusalOf(member.api(route, { params }))).toMatchObject({ code: 'not_found' });
  }
  expect(await refusalOf(member.api('PATCH /tip-sites/{id}', { params, body: { fee: '£5' } }))).toMatchObject(
    { status: 404 },
  );
  expect((await refusalOf(addTipSite(member))).detail).toMatch(/was taken down/);
  await putBack(admin, down);
  expect(await listed('GET /tip-sites')).toEqual([params.id]);
});

test('a suspension ends sessions and sockets, and sign-in says why only after the right password', async () => {
  const { ann, bob, thread } = await addPair(server);
  const password = 'three wet larch logs';
  const passwordHash = await hashPassword(password);
  await server.services.db.updateTable('users').set({ passwordHash }).where('id', '=', ann.id).execute();
  const signIn = (typed) =>
    server.client()('POST /auth/sign-in', { body: { email: ann.email, password: typed } });
  const device = await goOnline(server, ann);
  const suspension = await takeDown(admin, 'person', ann, 'Threats');

  expect(await device.closed).toBe(4401);
  expect(await refusalOf(ann.api('GET /me'))).toMatchObject({ code: 'signed_out' });
  expect(await refusalOf(signIn('a wrong guess'))).toMatchObject({ code: 'wrong_credentials' });
  expect(await refusalOf(signIn(password))).toMatchObject({
    code: 'suspended',
    detail: expect.stringContaining('Threats'),
  });
  expect(await server.mailTo(ann.email)).toMatchObject([
    { text: expect.stringContaining('Reason: Threats') },
  ]);
  expect(await refusalOf(say(bob, thread, 'Hello'))).toMatchObject({ code: 'not_permitted' });

  await putBack(admin, suspension);
  expect(await signIn(password)).toHaveProperty('token');
});

test('suspending an owner hides all that is theirs, and lifting it brings back only what it took', async () => {
  const owner = await addOwner(server);
  const member = await addTeamMember(server, owner, { postJobs: true, message: true });
  await owner.api('PATCH /me', { body: { isListed: true } });
  const theirs = {
    'GET /posts': await owner.api('POST /posts', { body: { text: 'Hiring' } }),
    'GET /listings': await postListing(owner),
    'GET /jobs': await postJob(owner),
    'GET /workers': owner,
    'GET /businesses': { id: owner.businessId },
  };
  const shown = () =>
    Promise.all(Object.entries(theirs).map(async ([route, { id }]) => (await listed(route)).includes(id)));
  const [before, during] = [
    await postListing(owner, { title: 'Saw' }),
    await postListing(owner, { title: 'Rope' }),
  ];
  const earlier = await takeDown(admin, 'listing', before);
  const suspension = await takeDown(admin, 'person', owner, 'Private reason');
  await takeDown(admin, 'listing', during);

  expect(await shown()).toEqual([false, false, false, false, false]);
  expect(await refusalOf(putBack(admin, earlier))).toMatchObject({ code: 'conflict' });
  expect(await refusalOf(admin.api('GET /users/{id}', { params: owner }))).toMatchObject({ status: 404 });
  expect(await refusalOf(admin.api('GET /cards/{slug}', { params: { slug: owner.cardSlug } }))).toMatchObject(
    { status: 404 },
  );
  const { code, detail } = await refusalOf(postJob(member, { title: 'Another' }));
  expect([code, detail.includes('Private')]).toEqual(['suspended', false]);
  expect(
    await refusalOf(openThread(await addSubscriber(server), { businessId: owner.businessId })),
  ).toMatchObject({ status: 403 });

  await putBack(admin, suspension);
  expect(await shown()).toEqual([true, true, true, true, true]);
  expect((await listed('GET /listings')).filter((id) => id === before.id || id === during.id)).toEqual([]);
});

test("an administrator can't be suspended", async () => {
  expect(await refusalOf(takeDown(admin, 'person', admin))).toMatchObject({ code: 'conflict' });
  expect(await admin.api('GET /admin/accounts/{id}', { params: admin })).toMatchObject({
    isSuspended: false,
  });
});
