import { expect, test } from 'vitest';
import { applyTo, editJob, move, openApplication, postJob } from '../../testing/jobs';
import { addOwner, addSubscriber } from '../../testing/members';
import { serverForFile } from '../../testing/test-server';
import { download, PDF, upload } from '../../testing/uploads';

const server = serverForFile();

const OPEN = { download: 200, canOpenScans: true, reference: 'A/123', hasUrl: true, hasScan: true };
const ENDED = { download: 404, canOpenScans: false, reference: null, hasUrl: false, hasScan: true };

async function applied(fields = {}) {
  const [owner, worker] = [await addOwner(server), await addSubscriber(server)];
  const { url } = await upload(worker, 'scan', PDF);
  await worker.api('POST /credentials', { body: { type: 'cs38', reference: 'A/123', fileUrl: url } });
  const job = await postJob(owner, fields);
  const application = await applyTo(worker, job);

  /** The download and the applicant's file, which must always agree. */
  async function access(member = owner) {
    await member.signInAgain();
    const { canOpenScans, credentials } = await openApplication(member, application);
    const [{ reference, fileUrl, hasScan }] = credentials;
    const { status } = await download(server, url, member);
    return { download: status, canOpenScans, reference, hasUrl: fileUrl !== null, hasScan };
  }
  return { owner, worker, job, application, access };
}

test.each([
  ['rejection', ({ owner, application }) => move(owner, application, 'rejected')],
  ['withdrawal', ({ worker, application }) => move(worker, application, 'withdrawn')],
  ['closure without acceptance', ({ owner, job }) => editJob(owner, job, { status: 'closed' })],
  [
    'cancellation',
    async ({ owner, worker, application }) =>
      move(worker, await move(owner, application, 'accepted'), 'cancelled'),
  ],
])("a hirer's access ends on %s, and the owner's own does not", async (_, end) => {
  const scene = await applied();
  expect(await scene.access()).toEqual(OPEN);
  await end(scene);
  expect(await scene.access()).toEqual(ENDED);
  expect(await scene.access(scene.worker)).toEqual({ ...OPEN, canOpenScans: false });
});

test.each([
  ['accepted for a job since closed', 'accepted', {}, '2027-08-13'],
  ['never answered', 'submitted', {}, '2027-08-13'],
  ['accepted for a post with no end', 'accepted', { budgetUnit: 'year', endDate: null }, '2027-08-11'],
  [
    'accepted after such a post began',
    'accepted',
    { budgetUnit: 'year', startDate: '2027-01-01', endDate: null },
    '2027-07-31',
  ],
])('for someone %s, it lasts 30 days', async (_, status, fields, lastDay) => {
  const { owner, job, application, access } = await applied(fields);
  await move(owner, application, status);
  if (status === 'accepted') await editJob(owner, job, { status: 'closed' });
  server.setTime(`${lastDay}T22:30:00Z`);
  expect(await access()).toEqual(OPEN);
  server.setTime(`${lastDay}T23:30:00Z`);
  expect(await access()).toEqual(ENDED);
});

test('another application keeps it open only if that is to the same business', async () => {
  const { owner, worker, application, access } = await applied();
  await move(owner, application, 'rejected');
  await applyTo(worker, await postJob(await addOwner(server)));
  expect(await access()).toEqual(ENDED);
  await applyTo(worker, await postJob(owner));
  expect(await access()).toEqual(OPEN);
});

test('a scan that is on no credential is never opened to a hirer', async () => {
  const { owner, worker } = await applied();
  const { url } = await upload(worker, 'scan', PDF);
  expect((await download(server, url, owner)).status).toBe(404);
});
