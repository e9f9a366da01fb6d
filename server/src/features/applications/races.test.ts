import { expect, test } from 'vitest';
import { inTransaction } from '../../platform/database/transaction';
import { applyTo, editJob, move, openApplication, openJob, postJob } from '../../testing/jobs';
import { addOwner, addSubscriber } from '../../testing/members';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { apply } from './apply';

const server = serverForFile();
const ROUNDS = 8;

const outcomesOf = (requests) =>
  Promise.all(
    requests.map((request) =>
      request.then(
        () => 'ok',
        ({ problem }) => problem.code,
      ),
    ),
  );
const several = (count, make) => Promise.all(Array.from({ length: count }, make));

test('a double tap on Apply makes one application and one email', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const job = await postJob(owner);
  const outcomes = await outcomesOf(Array.from({ length: 6 }, () => applyTo(worker, job)));
  expect(outcomes.sort()).toEqual([...Array(5).fill('already_applied'), 'ok']);
  expect(await server.mailTo(owner.email)).toHaveLength(1);
});

test('ten simultaneous accepts for two places accept exactly two', async () => {
  const owner = await addOwner(server);
  const job = await postJob(owner, { places: 2 });
  const applications = await several(10, async () => applyTo(await addSubscriber(server), job));
  const outcomes = await outcomesOf(applications.map((application) => move(owner, application, 'accepted')));
  expect(outcomes.toSorted()).toEqual([...Array(8).fill('conflict'), 'ok', 'ok']);
  expect(await openJob(owner, job)).toMatchObject({ acceptedCount: 2 });

  const waiting = applications[outcomes.indexOf('conflict')];
  expect((await refusalOf(move(owner, waiting, 'accepted'))).detail).toContain('Raise the number of places');
  expect(await refusalOf(editJob(owner, job, { places: 1 }))).toMatchObject({
    status: 409,
    errors: [{ field: 'places' }],
  });
  await editJob(owner, job, { places: 3 });
  expect(await move(owner, waiting, 'accepted')).toMatchObject({ status: 'accepted' });
});

test('of an accept and a cut in places, only one goes through', async () => {
  const owner = await addOwner(server);
  const workers = await several(2, () => addSubscriber(server));
  await several(ROUNDS, async () => {
    const job = await postJob(owner, { places: 2 });
    const [first, second] = await Promise.all(workers.map((worker) => applyTo(worker, job)));
    await move(owner, first, 'accepted');
    const outcomes = await outcomesOf([move(owner, second, 'accepted'), editJob(owner, job, { places: 1 })]);
    expect(outcomes.sort()).toEqual(['conflict', 'ok']);
  });
});

test('of an accept and a withdrawal, only one goes through', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  await several(ROUNDS, async () => {
    const application = await applyTo(worker, await postJob(owner));
    const outcomes = await outcomesOf([
      move(owner, application, 'accepted'),
      move(worker, application, 'withdrawn'),
    ]);
    expect(outcomes.toSorted()).toEqual(['conflict', 'ok']);
    expect((await openApplication(worker, application)).status).toBe(
      outcomes[0] === 'ok' ? 'accepted' : 'withdrawn',
    );
  });
});

test('applying as a job closes never leaves an open application', async () => {
  const owner = await addOwner(server);
  const workers = await several(3, () => addSubscriber(server));
  await several(ROUNDS, async () => {
    const job = await postJob(owner);
    await outcomesOf([
      ...workers.map((worker) => applyTo(worker, job)),
      editJob(owner, job, { status: 'closed' }),
    ]);
    const { items } = await owner.api('GET /jobs/{id}/applications', { params: { id: job.id } });
    expect(items.filter(({ endedByClosure }) => !endedByClosure)).toEqual([]);
  });
});

test('a change of required tickets waits for an application that is under way, and is then refused', async () => {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const job = await postJob(owner, { requiredCertTypes: ['cs30'] });
  let edit: Promise<unknown>;
  await inTransaction(server.services, async (inside) => {
    await apply(inside, worker.id, job.id, 'Hello');
    edit = refusalOf(editJob(owner, job, { requiredCertTypes: ['cs38'] }));
    // An edit that did not wait would finish in this time. One that does passes however long it takes.
    await new Promise((resume) => setTimeout(resume, 150));
  });
  expect(await edit).toMatchObject({ status: 409 });
  expect(await openJob(owner, job)).toMatchObject({ requiredCertTypes: ['cs30'], applicantCount: 1 });
});
