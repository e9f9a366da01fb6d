import { formatDay } from '@treejobs/domain/dates/calendar-day';
import { addMonths } from '@treejobs/domain/dates/months';
import { apply, freeMember, inDays, owner, postJob, subscriber } from './support/people';
import { button, expect, field, link, shown, tab, test } from './support/test';

const cards = (page) => page.getByRole('link', { name: /£/ }).filter({ visible: true });

test('a worker finds what they qualify for, what one ticket would open, and saves the search', async ({
  site,
  open,
}) => {
  const [hirer, worker] = [await owner(site), await subscriber(site)];
  await worker.api('POST /credentials', { body: { type: 'CS38' } });
  await postJob(hirer, { title: 'Oak survey climb', requiredCertTypes: ['cs38'] });
  await postJob(hirer, { title: 'Oak reduction', requiredCertTypes: ['cs38', 'cs39'] });

  const page = await open(worker, '/jobs');
  await expect(link(page, /Oak reduction/)).toContainText('You need CS39');
  await page.getByRole('checkbox', { name: 'Jobs I qualify for' }).click();
  await expect(cards(page)).toHaveText([/Oak survey climb.*You qualify/]);

  await link(page, /one ticket away/i).click();
  await button(page, /^CS39.*1 job/).click();
  await expect(cards(page)).toHaveText([/Oak reduction/]);
  await expect(link(page, 'Have it? Add it now')).toHaveAttribute('href', '/credentials/new?type=cs39');
  await button(page, 'Back').click();
  await button(page, /^CS39.*1 job/).click();
  await expect(page).toHaveURL('/one-ticket-away?open=cs39');
  await page.goBack();
  await expect(button(page, /^CS39.*1 job/)).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('searchbox').fill('oak');
  await button(page, 'Save search').click();
  await expect(shown(page, '“oak” · Jobs I qualify for')).toBeVisible();
  await field(page, 'Name').fill('Oaks for me');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(shown(page, 'Search saved')).toBeVisible();
  await apply(worker, await postJob(hirer, { title: 'Oak deadwood', postcode: 'SY24' }));
  await postJob(hirer, { title: 'Beech hedge', description: 'Both sides.' });
  await expect
    .poll(async () => (await site.mailTo(worker.email)).map(({ subject }) => subject))
    .toContain('New job: Oak deadwood');

  await page.getByRole('searchbox').fill('');
  await page.getByRole('checkbox', { name: 'Jobs I qualify for' }).click();
  await expect(cards(page)).toHaveCount(4);
  await tab(page, 'Me').click();
  await link(page, /^Saved searches/).click();
  await button(page.getByRole('group', { name: 'Oaks for me' }), 'Show jobs').click();
  await expect(page.getByRole('searchbox')).toHaveValue('oak');
  await expect(cards(page)).toHaveText([/You qualify/, /You applied/]);
});

test('a worker marks days, is warned of a double booking, and turns a feed on and off', async ({
  site,
  open,
}) => {
  const [hirer, worker] = [await owner(site), await subscriber(site)];
  const nextMonth = (date: number) => addMonths(`${inDays(0).slice(0, 8)}${date}`, 1);
  const booked = await postJob(hirer, {
    title: 'Lime pollard',
    startDate: nextMonth(20),
    endDate: nextMonth(20),
  });
  const { id } = await apply(worker, booked);
  await hirer.api('PATCH /applications/{id}', { params: { id }, body: { status: 'accepted' } });
  const clashing = await postJob(hirer, { startDate: nextMonth(17), endDate: nextMonth(20) });

  const page = await open(worker, '/calendar');
  const day = (date: number, state: string) =>
    button(page, new RegExp(` ${formatDay(nextMonth(date))}, ${state}$`));
  await button(page, 'Next month').click();
  await expect(day(20, 'Booked')).toBeVisible();
  await day(10, 'Not marked').click();
  await page.getByRole('radio', { name: 'Busy' }).click();
  await button(page, 'Range').click();
  await day(15, 'Not marked').click();
  await day(17, 'Not marked').click();
  await expect(day(16, 'Busy')).toBeVisible();
  const query = { from: nextMonth(10), to: nextMonth(20) };
  await expect
    .poll(async () => (await worker.api('GET /calendar', { query })).marks.map(({ mark }) => mark))
    .toEqual(['free', 'busy', 'busy', 'busy']);

  await button(page, "Add to your phone's calendar").click();
  await button(page, 'Make a private link').click();
  const feed = await field(page, 'Calendar link').inputValue();
  expect(await (await fetch(feed)).text()).toContain('SUMMARY:Lime pollard');
  await button(page, 'Turn this link off').click();
  await expect(button(page, 'Make a private link')).toBeVisible();
  expect((await fetch(feed)).status).toBe(404);

  await page.goto(`/jobs/${clashing.id}`);
  await button(page, 'Apply').click();
  await expect(
    shown(page, /^You are booked for “Lime pollard” on 20 .* You have marked 17 .* as busy\.$/),
  ).toBeVisible();
});

test('a locked link carries on after a purchase, and its tickets and an invitation outlast a failing server', async ({
  site,
  open,
}) => {
  const [hirer, worker] = await Promise.all([owner(site), freeMember(site, { isListed: true })]);
  await postJob(hirer, { title: 'Oak reduction', requiredCertTypes: ['cs39'] });
  const job = await postJob(hirer);

  const wanted = '/one-ticket-away?lat=52.4&lng=-4.08&near=Aberystwyth';
  const page = await open(worker, `/plans?then=${encodeURIComponent(wanted)}&for=jobDetails`, {
    viewport: { width: 320, height: 640 },
  });
  await button(page, 'Choose Subscriber').click();
  await expect(page).toHaveURL(wanted);
  await expect(button(page, /^CS39.*1 job/)).toBeVisible();
  await hirer.api('POST /jobs/{id}/invitations', {
    params: { id: job.id },
    body: { workerIds: [worker.id] },
  });
  await button(page, 'Back').click();
  await expect(link(page, "You're invited to 1 job")).toBeVisible();
  await expect(shown(page, /^(Oak reduction|Ash dismantle over a barn)$/).first()).toBeInViewport();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/^(?=.*GET \/job-invitations)(?=.*GET \/jobs\/openings)/);

  const json = { status: 500, code: 'server_error', detail: 'Something went wrong.' };
  await page.route('**/api/v1/**', (route) =>
    route.fulfill({ status: 500, contentType: 'application/problem+json', json }),
  );
  await page.reload();
  await expect(shown(page, "Couldn't refresh. Showing what was saved on this device.")).toBeVisible();
  await expect(link(page, "You're invited to 1 job")).toHaveAttribute('href', `/jobs/${job.id}`);
  await page.goto(wanted);
  await expect(button(page, /^CS39.*1 job/)).toBeVisible();
});
