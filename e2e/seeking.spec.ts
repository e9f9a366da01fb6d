import { formatDay } from '@treejobs/domain/dates/calendar-day';
import { addMonths } from '@treejobs/domain/dates/months';
import { apply, inDays, owner, postJob, subscriber } from './support/people';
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
  await expect(button(page, /^CS39.*1 job/)).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('searchbox').fill('oak');
  await button(page, 'Save search').click();
  await expect(shown(page, '“oak” · Jobs I qualify for')).toBeVisible();
  await field(page, 'Name').fill('Oaks for me');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(shown(page, 'Search saved')).toBeVisible();
  await postJob(hirer, { title: 'Oak deadwood' });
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
  await expect(cards(page)).toHaveCount(2);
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
