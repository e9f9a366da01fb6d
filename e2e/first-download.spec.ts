import { EMPTY_APP_BYTES, FIRST_DOWNLOAD_GOAL } from '../scripts/first-download';
import { owner, postJob, subscriber } from './support/people';
import { expect, link, shown, tab, test } from './support/test';

test('Jobs draws from one script within the budget, and a tab has a frame until its code comes', async ({
  site,
  open,
}) => {
  const [job, worker] = await Promise.all([owner(site).then(postJob), subscriber(site)]);
  const page = await open(worker, '/healthz');
  let release: () => void;
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  await page.route(/\/_expo\/static\/js\/web\/(?!entry-)/, (route) => released.then(() => route.continue()));

  const entry = page.waitForResponse(/\/entry-/);
  await page.goto('/jobs', { waitUntil: 'commit' });
  await expect(link(page, new RegExp(job.title))).toBeVisible();
  const headers = (await entry).headers();
  expect(headers['content-encoding']).toBe('br');
  expect(Number(headers['content-length'])).toBeLessThanOrEqual(EMPTY_APP_BYTES * FIRST_DOWNLOAD_GOAL);

  await tab(page, 'Me').click();
  await expect(page.getByRole('heading', { name: 'Me', exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  release();
  await expect(shown(page, 'Edit profile')).toBeVisible();
});
