import { toTypedDay } from '@treejobs/domain/dates/typed-day';
import { freeMember, inDays, owner, postJob, subscriber } from './support/people';
import { button, DESK, expect, field, link, shown, test } from './support/test';

const titles = (page) => page.getByRole('link', { name: /£/ }).filter({ visible: true });

test('each filter and the text search narrow the list', async ({ site, open }) => {
  const hirer = await owner(site);
  const wanted = {
    sector: 'rail',
    jobType: 'clearance',
    employmentType: 'contract',
    experience: 'senior',
    budgetPence: 3000,
    budgetUnit: 'hour',
  };
  await postJob(hirer, { title: 'Lineside willow', ...wanted });
  await postJob(hirer, { title: 'Lineside birch', ...wanted });
  const misses = [
    { sector: 'utility' },
    { jobType: 'fell' },
    { employmentType: 'partTime' },
    { experience: 'entry' },
    { budgetPence: 2000 },
  ];
  for (const miss of misses) await postJob(hirer, { title: 'Nearly willow', ...wanted, ...miss });

  const page = await open(await freeMember(site), '/jobs');
  await button(page, 'Filters').click();
  for (const name of ['Rail', 'Clearance', 'Contract', 'Senior'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await field(page, 'Budget from').fill('12,50');
  await expect(button(page, 'Show jobs')).toBeDisabled();
  await field(page, 'Budget from').fill('£200');
  await button(page, 'Show jobs').click();
  await expect(titles(page)).toHaveCount(2);

  await page.getByRole('searchbox').fill('WILLOW');
  await expect(titles(page)).toHaveText([/Lineside willow/]);
  await page.getByRole('searchbox').fill('sequoia');
  await expect(shown(page, 'No jobs match')).toBeVisible();
  await button(page, 'Clear search and filters').click();
  await expect(link(page, /Nearly willow/).first()).toBeVisible();
});

test('the list is nearest or newest first, and scrolls on past the first page', async ({ site, open }) => {
  const hirer = await owner(site);
  for (let count = 0; count < 45; count++) await postJob(hirer, { title: `Town job ${count}` });
  await postJob(hirer, { title: 'Far but new', postcode: 'SY20' });

  const page = await open(await freeMember(site), '/jobs');
  await expect(titles(page).first()).toContainText('Town job');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(link(page, /Far but new/)).toBeInViewport({ timeout: 300 });
  }).toPass();

  await page.getByRole('radio', { name: 'Newest' }).click();
  await expect(link(page, /Far but new/)).toBeInViewport();
  await expect(link(page, /Town job 44/)).toBeInViewport();
});

test('distances are from the device when it may be asked, and from home when not', async ({ site, open }) => {
  const hirer = await owner(site);
  await postJob(hirer, { title: 'Near home' });
  await postJob(hirer, { title: 'Near Inverness', postcode: 'IV1' });
  const worker = await freeMember(site);

  const away = await open(worker, '/jobs', {
    permissions: ['geolocation'],
    geolocation: { latitude: 57.48, longitude: -4.22 },
  });
  await expect(titles(away)).toHaveText([/Near Inverness/]);
  await button(away, 'Use my home postcode').click();
  await expect(titles(away)).toHaveText([/Near home/]);

  const denied = await open(worker, '/jobs', { permissions: [] });
  await button(denied, 'Use my location').click();
  await expect(shown(denied, /^We couldn't get your location/)).toBeVisible();
  await expect(titles(denied)).toHaveText([/Near home/]);
});

test('at a desk, a job is duplicated as a draft, edited, published and closed', async ({ site, open }) => {
  const hirer = await owner(site);
  const original = await postJob(hirer, { requiredCertTypes: ['cs41'] });
  const worker = await subscriber(site);
  const listed = async () => (await worker.api('GET /jobs')).items.map(({ title }) => title).sort();

  const page = await open(hirer, '/my-jobs', DESK);
  await link(page, 'Duplicate').click();
  await field(page, 'Title').fill('Second ash');
  await field(page, 'End date').fill(toTypedDay(inDays(1)));
  await button(page, 'Save draft').click();
  await expect(shown(page, "The end date can't be before the start.")).toBeVisible();

  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Second ash');
  await field(page, 'End date').fill(toTypedDay(inDays(9)));
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Draft')).toBeVisible();
  await expect(shown(page, /^CS41/)).toBeVisible();
  expect(await listed()).toEqual([original.title]);

  await link(page, 'Edit').click();
  await field(page, 'Budget').fill('8.20');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Published')).toBeVisible();
  await expect(shown(page, '£8.20')).toBeVisible();
  expect(await listed()).toEqual([original.title, 'Second ash']);

  await button(page, 'Close job').click();
  await button(page.getByRole('dialog'), 'Close job').click();
  await expect(shown(page, 'Closed')).toBeVisible();
  expect(await listed()).toEqual([original.title]);
});

test('offline, the saved list shows under a banner and a form keeps its draft with saving disabled', async ({
  site,
  open,
}) => {
  const job = await postJob(await owner(site));
  const page = await open(await subscriber(site), '/jobs');
  await link(page, /Ash dismantle/).click();
  await button(page, 'Apply').click();
  await field(page, 'Message').fill('Typed in a wood');
  await page.waitForLoadState('networkidle');

  await page.context().setOffline(true);
  await expect(button(page, 'Send application')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await link(page, new RegExp(job.title)).click();

  await page.context().setOffline(false);
  await button(page, 'Apply').click();
  await expect(field(page, 'Message')).toHaveValue('Typed in a wood');
  await button(page, 'Send application').click();
  await expect(shown(page, 'Submitted')).toBeVisible();
});
