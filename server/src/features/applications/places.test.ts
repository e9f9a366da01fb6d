import { isReserve } from '@treejobs/domain/staffing/rules';
import { expect, test } from 'vitest';
import { allPages, applyTo, editJob, move, openJob, postJob } from '../../testing/jobs';
import { addOwner, addSubscriber } from '../../testing/members';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();

const headings = async ({ api }) =>
  (await api('GET /notifications')).items.map(({ title }) => title.split(':')[0]).sort();

async function filledJob() {
  const [owner, booked, reserve, rejected] = [
    await addOwner(server),
    await addSubscriber(server),
    await addSubscriber(server),
    await addSubscriber(server),
  ];
  const job = await postJob(owner);
  const booking = await applyTo(booked, job);
  await applyTo(reserve, job);
  await move(owner, await applyTo(rejected, job), 'rejected');
  await move(owner, booking, 'accepted');

  const isListed = async () =>
    (await allPages((cursor) => reserve.api('GET /jobs', { query: { cursor } }))).some(
      ({ id }) => id === job.id,
    );
  async function isStillReserve() {
    const seen = await openJob(reserve, job);
    return isReserve(seen.myApplication.status, seen, server.services.clock.today());
  }
  return { owner, booked, reserve, rejected, job, booking, isListed, isStillReserve };
}

test('a full job leaves the list, and only those still waiting are told that they are reserves', async () => {
  const { booked, reserve, rejected, job, isListed, isStillReserve } = await filledJob();
  expect([await isListed(), await isStillReserve()]).toEqual([false, true]);
  expect(await headings(reserve)).toEqual(["You're a reserve"]);
  expect(await headings(booked)).toEqual(['Accepted']);
  expect(await headings(rejected)).toEqual(['Not this time']);
  expect(await refusalOf(applyTo(await addSubscriber(server), job))).toMatchObject({ status: 404 });
});

test.each([
  ["the worker's cancellation", ({ booked, booking }) => move(booked, booking, 'cancelled')],
  ["the hirer's cancellation", ({ owner, booking }) => move(owner, booking, 'cancelled')],
  ['an undone accept', ({ owner, booking }) => move(owner, booking, 'shortlisted')],
  ['another place', ({ owner, job }) => editJob(owner, job, { places: 2 })],
])('%s brings it back and tells the reserves', async (_, free) => {
  const scene = await filledJob();
  await free(scene);
  expect([await scene.isListed(), await scene.isStillReserve()]).toEqual([true, false]);
  expect(await headings(scene.reserve)).toEqual(['A place has come free', "You're a reserve"]);
  expect(await headings(scene.booked)).not.toContain('A place has come free');
});

test('cutting the places to those accepted fills it again, and other edits leave it full', async () => {
  const { owner, job, isListed, reserve } = await filledJob();
  await editJob(owner, job, { places: 3 });
  await editJob(owner, job, { places: 2 });
  await editJob(owner, job, { places: 1 });
  expect(await editJob(owner, job, { title: 'Reworded' })).toMatchObject({ isFull: true });
  expect(await isListed()).toBe(false);
  expect(await headings(reserve)).toEqual(['A place has come free', "You're a reserve", "You're a reserve"]);
});

test('a reserve who withdrew is told why they cannot apply again', async () => {
  const { reserve, job } = await filledJob();
  await move(reserve, (await openJob(reserve, job)).myApplication, 'withdrawn');
  expect((await refusalOf(applyTo(reserve, job))).detail).toBe('Every place on this job has been filled.');
});

test('a cancellation does not bring back a closed job', async () => {
  const { owner, booked, booking, job, isListed, reserve } = await filledJob();
  await editJob(owner, job, { status: 'closed' });
  await move(booked, booking, 'cancelled');
  expect(await isListed()).toBe(false);
  expect(await headings(reserve)).toEqual(['Job closed', "You're a reserve"]);
});
