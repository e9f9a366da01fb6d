import { expect, test } from 'vitest';
import { createRandom } from '../../demo/random';
import { postJob } from '../../testing/jobs';
import { fits } from '../../testing/marketplace';
import { addOwner } from '../../testing/members';
import { addSeekers } from '../../testing/saved-searches';
import { serverForFile } from '../../testing/test-server';

const server = serverForFile();

test('publishing among 50,000 saved searches alerts exactly those that brute force would', async () => {
  const { db } = server.services;
  const seekers = await addSeekers(server.services, createRandom(1), 5000, 10);
  const { id } = await postJob(await addOwner(server), {
    title: 'oak',
    description: 'larch',
    sector: 'rail',
    jobType: 'fell',
    budgetPence: 2500,
    budgetUnit: 'hour',
    requiredCertTypes: ['efaw'],
    minPublicLiabilityPence: '2m',
  });
  await server.drainTasks();

  const job = await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const expected = { instant: [], daily: [], never: [] };
  for (const { id, searches, held } of seekers) {
    const asked = searches.filter((search) => fits(job, search, held)).map(({ frequency }) => frequency);
    expected[['instant', 'daily'].find((frequency) => asked.includes(frequency)) ?? 'never'].push(id);
  }
  expect(Math.min(...Object.values(expected).map(({ length }) => length))).toBeGreaterThan(500);

  const people = (rows) => rows.map(({ userId }) => userId).sort();
  const told = await db
    .selectFrom('notifications')
    .select('userId')
    .where('href', '=', `/jobs/${id}`)
    .execute();
  const waiting = await db.selectFrom('jobAlerts').select('userId').where('awaitsDigest', '=', 1).execute();
  expect(people(told)).toEqual(expected.instant.sort());
  expect(people(waiting)).toEqual(expected.daily.sort());
}, 120_000);
