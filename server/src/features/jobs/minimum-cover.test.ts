import { beforeEach, expect, test } from 'vitest';
import { applyTo, editJob, openApplication, openJob, postJob } from '../../testing/jobs';
import { addOwner, addSubscriber, type Member } from '../../testing/members';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();
const MILLION = 100_000_000;
let hirer: Member;
let worker: Member;
beforeEach(async () => {
  [hirer, worker] = [await addOwner(server), await addSubscriber(server)];
});

test('a minimum sum brings the insurance into the requirements, and goes with it', async () => {
  const job = await postJob(hirer, { requiredCertTypes: ['cs38'], minPublicLiabilityPence: '5m' });
  const both = { requiredCertTypes: ['cs38', 'public_liability'], minPublicLiabilityPence: 5 * MILLION };
  expect(job).toMatchObject(both);
  expect(await editJob(hirer, job, { title: 'Another title' })).toMatchObject(both);
  expect(await editJob(hirer, job, { requiredCertTypes: ['cs38'] })).toMatchObject({
    requiredCertTypes: ['cs38'],
    minPublicLiabilityPence: null,
  });
  expect(await editJob(hirer, job, { minPublicLiabilityPence: 5 * MILLION })).toMatchObject(both);
});

test('it is fixed once someone has applied, though a form may send it again', async () => {
  const job = await postJob(hirer, { minPublicLiabilityPence: '5m' });
  await applyTo(worker, job);
  for (const minPublicLiabilityPence of ['10m', '2m', null]) {
    expect(await refusalOf(editJob(hirer, job, { minPublicLiabilityPence }))).toMatchObject({
      code: 'conflict',
      errors: [{ field: 'minPublicLiabilityPence' }],
    });
  }
  const resent = {
    places: 2,
    requiredCertTypes: job.requiredCertTypes,
    minPublicLiabilityPence: '5,000,000',
  };
  expect(await editJob(hirer, job, resent)).toMatchObject({ places: 2 });
});

const [EXPIRED, MID_JOB, LATER, LATEST] = ['2027-06-30', '2027-07-13', '2028-01-01', '2028-06-01'];

test.each([
  ['exactly enough', [[5, LATER]], { state: 'held', sumInsuredPence: 5 * MILLION }],
  ['too little', [[2, LATER]], { state: 'tooLow', sumInsuredPence: 2 * MILLION }],
  ['no sum', [[null, LATER]], { state: 'tooLow', sumInsuredPence: null }],
  [
    'small policies that would add up',
    [
      [3, LATER],
      [2, LATEST],
    ],
    { state: 'tooLow', sumInsuredPence: 3 * MILLION },
  ],
  [
    'enough, and a smaller policy that lasts longer',
    [
      [10, LATER],
      [2, LATEST],
    ],
    { state: 'held', expiresOn: LATER },
  ],
  [
    'enough only until part-way through',
    [
      [5, MID_JOB],
      [2, LATEST],
    ],
    { state: 'held', lapsesBeforeJobEnds: true },
  ],
  [
    'a large expired policy and a small live one',
    [
      [10, EXPIRED],
      [2, LATER],
    ],
    { state: 'tooLow' },
  ],
  ['only an expired policy', [[10, EXPIRED]], { state: 'expired' }],
])('against £5m, the worker and the hirer see the same badge for %s', async (_, policies, expected) => {
  for (const [millions, expiresOn] of policies) {
    await worker.api('POST /credentials', {
      body: { type: 'PL', expiresOn, sumInsuredPence: millions && millions * MILLION },
    });
  }
  const job = await postJob(hirer, { minPublicLiabilityPence: '5m' });
  const { compliance } = await openJob(worker, job);
  expect(compliance).toMatchObject({
    ok: expected.state === 'held',
    requirements: [{ minSumPence: 5 * MILLION, ...expected }],
  });
  expect((await openApplication(hirer, await applyTo(worker, job))).compliance).toEqual(compliance);
});
