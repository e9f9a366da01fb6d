import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../platform/clock';
import { inTransaction } from '../../platform/database/transaction';
import { queueDailyJobs } from '../../platform/tasks/daily';
import { allPages, applyTo, move, postJob } from '../../testing/jobs';
import { addMember, addOwner, addSubscriber, addTeamMember } from '../../testing/members';
import { addPhone } from '../../testing/push';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { notify, pushOnly } from './notify';

const server = serverForFile();

const NOTICE = { topic: 'team', title: 'You are invited', body: 'Join us.', href: '/business' };
const tell = ({ id }, changes = {}) => notify(server.services, [id], { ...NOTICE, ...changes });
const inboxOf = async ({ api }) => (await api('GET /notifications')).items;
const choose = ({ api }, body) => api('PATCH /notifications/settings', { body });

test('an application reaches the owner and whoever may manage applicants, and its status the worker', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server, 'Cerys')];
  const manager = await addTeamMember(server, owner, { manageApplicants: true });
  const poster = await addTeamMember(server, owner, { postJobs: true });
  const job = await postJob(poster, { title: 'Fell <an> ash' });
  const application = await applyTo(worker, job);
  await move(manager, application, 'shortlisted');
  server.setTime(TEST_START + MINUTE_MS);
  await server.services.db.deleteFrom('teamMembers').where('userId', '=', manager.id).execute();
  await move(worker, application, 'withdrawn');

  const applied = {
    topic: 'applicants',
    title: 'New applicant: Fell <an> ash',
    href: `/my-jobs/applicant/${application.id}`,
  };
  expect(await inboxOf(owner)).toMatchObject([{ title: 'Application withdrawn: Fell <an> ash' }, applied]);
  expect(await inboxOf(manager)).toMatchObject([applied]);
  expect(await inboxOf(poster)).toEqual([]);
  expect(await inboxOf(worker)).toMatchObject([
    {
      topic: 'applicationStatus',
      title: 'Shortlisted: Fell <an> ash',
      href: `/jobs/${job.id}`,
      isRead: false,
    },
  ]);
  expect((await server.mailTo(worker.email))[0].text).toMatch(
    new RegExp(`^http://\\S+/jobs/${job.id}$`, 'm'),
  );
});

test('the inbox pages newest first, and reading touches nobody else', async () => {
  const [member, other] = [await addMember(server), await addMember(server)];
  for (const minute of [1, 2, 3]) {
    server.setTime(TEST_START + minute * MINUTE_MS);
    await notify(server.services, [member.id, other.id], { ...NOTICE, href: `/jobs/${minute}` });
  }
  await member.api('POST /notifications/read', { body: { href: '/jobs/2' } });
  expect(
    await allPages((cursor) => member.api('GET /notifications', { query: { limit: 2, cursor } })),
  ).toMatchObject([
    { href: '/jobs/3', isRead: false },
    { href: '/jobs/2', isRead: true },
    { href: '/jobs/1', isRead: false },
  ]);
  expect(await member.api('GET /notifications/unread')).toEqual({ count: 2, hrefs: ['/jobs/3', '/jobs/1'] });

  await member.api('POST /notifications/read', { body: {} });
  expect(await member.api('GET /notifications/unread')).toEqual({ count: 0, hrefs: [] });
  expect((await other.api('GET /notifications/unread')).count).toBe(3);
});

test('one key tells a person once, even from several transactions at once', async () => {
  const member = await addMember(server);
  await Promise.all(
    [1, 2, 3].map(() => notify(server.services, [member.id, member.id], { ...NOTICE, key: 'k' })),
  );
  expect(await inboxOf(member)).toHaveLength(1);
  expect(await server.mailTo(member.email)).toHaveLength(1);
});

test('an open app is told to refresh after a commit, and nothing is left by a rollback', async () => {
  const member = await addMember(server);
  const phone = await addPhone(server, member);
  const heard = [];
  server.services.live.listen(member.id, (event) => heard.push(event));
  const doomed = inTransaction(server.services, async (inside) => {
    await notify(inside, [member.id], NOTICE);
    throw new Error('Power cut');
  });
  await expect(doomed).rejects.toThrow('Power cut');
  expect([heard, await inboxOf(member), await server.pushesTo(phone)]).toEqual([[], [], []]);

  await tell(member);
  expect(heard).toEqual([{ type: 'refresh' }]);
});

test.each([
  { topic: 'team', hasPhone: true, choice: {}, pushes: 1, emails: 0 },
  { topic: 'team', hasPhone: false, choice: {}, pushes: 0, emails: 1 },
  { topic: 'team', hasPhone: true, choice: { push: false }, pushes: 0, emails: 1 },
  { topic: 'team', hasPhone: false, choice: { email: false }, pushes: 0, emails: 0 },
  { topic: 'connections', hasPhone: false, choice: {}, pushes: 0, emails: 0 },
  { topic: 'connections', hasPhone: false, choice: { email: true }, pushes: 0, emails: 1 },
  { topic: 'reminders', hasPhone: true, choice: {}, pushes: 1, emails: 1 },
  { topic: 'reminders', hasPhone: true, choice: { push: false, email: false }, pushes: 0, emails: 0 },
])('$topic, phone $hasPhone, choosing $choice: $pushes push, $emails email', async (row) => {
  const member = await addMember(server);
  const phone = row.hasPhone && (await addPhone(server, member));
  await choose(member, { topic: row.topic, ...row.choice });
  await tell(member, { topic: row.topic });
  expect(await server.pushesTo(phone)).toHaveLength(row.pushes);
  expect(await server.mailTo(member.email)).toHaveLength(row.emails);
  expect(await inboxOf(member)).toHaveLength(1);
});

test('two switches flipped together both hold', async () => {
  const member = await addMember(server);
  await Promise.all([
    choose(member, { topic: 'team', push: false }),
    choose(member, { topic: 'team', email: false }),
  ]);
  const { topics } = await member.api('GET /notifications/settings');
  expect(topics).toContainEqual({ topic: 'team', push: false, email: false });
  expect(topics).toContainEqual({ topic: 'ratings', push: true, email: true });
});

test('chat is pushed until that is turned off, and never listed or emailed', async () => {
  const member = await addMember(server);
  const phone = await addPhone(server, member);
  const chat = (id) => pushOnly(server.services, 'messages', [{ ...NOTICE, id, userIds: [member.id] }]);
  await chat('first');
  await choose(member, { topic: 'messages', push: false });
  await chat('second');
  expect(await server.pushesTo(phone)).toMatchObject([{ data: { id: 'first' } }]);
  expect([await inboxOf(member), await server.mailTo(member.email)]).toEqual([[], []]);
  expect(await refusalOf(choose(member, { topic: 'messages', email: true }))).toMatchObject({ status: 422 });
});

test('the daily run clears out what is over 180 days old', async () => {
  const member = await addMember(server);
  await tell(member, { title: 'Old' });
  server.setTime(TEST_START + 2 * DAY_MS);
  await tell(member, { title: 'Kept' });
  server.setTime(TEST_START + 181 * DAY_MS);
  await queueDailyJobs(server.services);
  await server.drainTasks();
  await member.signInAgain();
  expect(await inboxOf(member)).toMatchObject([{ title: 'Kept' }]);
});
