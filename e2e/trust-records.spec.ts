import { addMonths } from '@treejobs/domain/dates/months';
import { toTypedDay } from '@treejobs/domain/dates/typed-day';
import { PDF_FILE } from './support/files';
import { apply, inDays, owner, postJob, subscriber } from './support/people';
import { button, chooseFile, DESK, expect, field, link, pick, shown, test } from './support/test';

test('four old tickets go in at once and one is refreshed; a harness is logged and inspected', async ({
  site,
  open,
}) => {
  const page = await open(await subscriber(site), '/credentials/new?type=cs39');
  await expect(shown(page, 'Do you hold CS30, CS31, CS38 too?')).toBeVisible();
  await pick(page, 'Type', 'cs30/31/38/39', /^All 4/);
  await field(page, 'Issue date').fill('1/3/2012');
  await chooseFile(page, 'Choose a photo or PDF', PDF_FILE);
  await expect(button(page, /^Open PDF/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(link(page, /^CS3\d.*Refresher due/)).toHaveCount(4);
  await expect(link(page, /No scan|Expired/)).toHaveCount(0);

  await link(page, /^CS38/).click();
  await button(page, 'Log refresher').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Valid')).toBeVisible();
  await button(page, 'Back').click();

  await link(page, 'Add').click();
  await pick(page, 'Type', 'harness', /^Harness/);
  await field(page, 'Serial number').fill('19K0042');
  const next = field(page, 'Next LOLER inspection');
  await field(page, 'Last examined').fill('31/8/2023');
  await expect(next).toHaveValue('29/02/2024');
  await next.fill('1/12/2023');
  await field(page, 'Last examined').fill('1/9/2023');
  await expect(next).toHaveValue('1/12/2023');
  await button(page, 'Save').click();

  await link(page, /^Harness.*LOLER was due 1 Dec 2023/).click();
  await expect(shown(page, '19K0042')).toBeVisible();
  await button(page, 'Log inspection').click();
  await expect(next).toHaveValue(toTypedDay(addMonths(inDays(0), 6)));
  await field(page, 'Examiner').fill('R. Vaughan');
  await button(page, 'Save').click();
  await expect(shown(page, 'R. Vaughan')).toBeVisible();
  await expect(shown(page, 'Valid')).toBeVisible();
});

test("a job's minimum cover fails a smaller policy, until the worker raises it", async ({ site, open }) => {
  const [hirer, worker] = [await owner(site), await subscriber(site)];
  const job = await postJob(hirer);
  const desk = await open(hirer, `/my-jobs/${job.id}/edit`, DESK);
  await desk.getByRole('radio', { name: '£5m' }).click();
  await button(desk, 'Save changes').click();
  await expect(shown(desk, 'Changes saved')).toBeVisible();

  await worker.api('POST /credentials', {
    body: { type: 'PL', sumInsuredPence: '2m', expiresOn: inDays(200) },
  });
  await desk.goto(`/my-jobs/applicant/${(await apply(worker, job)).id}`);
  await expect(shown(desk, 'Compliant: no')).toBeVisible();
  await expect(shown(desk, 'Covers £2m, job asks for £5m')).toBeVisible();

  const page = await open(worker, `/jobs/${job.id}`);
  await link(page, /Not enough cover/).click();
  await field(page, 'Sum insured').fill('£5,000,000');
  await button(page, 'Save').click();
  await expect(shown(page, 'You hold everything required')).toBeVisible();
});

test('CPD is logged, totalled, charted, edited and deleted', async ({ site, open }) => {
  const worker = await subscriber(site);
  const page = await open(worker, '/cpd');
  await link(page, 'Log your first entry').click();
  await field(page, 'Topic').fill('Drop zones');
  await field(page, 'Hours').fill('1:30');
  await field(page, 'Date').fill(toTypedDay(inDays(2)));
  await page.getByRole('checkbox', { name: /^Toolbox talk/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("can't be in the future");
  await field(page, 'Date').fill(toTypedDay(inDays(-1)));
  await worker.api('POST /cpd', { body: { date: inDays(-500), hours: 6, topic: 'Rescue day' } });
  await button(page, 'Save').click();

  await expect(shown(page, '1 h 30 min')).toBeVisible();
  await expect(shown(page, '7 h 30 min')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /: 1 h 30 min, with 1 h 30 min of toolbox talks$/ }),
  ).toBeVisible();
  await button(page, 'Earlier year').click();
  await expect(page.getByRole('img', { name: /: 6 hours$/ })).toBeVisible();

  await link(page, /^Drop zones/).click();
  await field(page, 'Hours').fill('2');
  await button(page, 'Save').click();
  await expect(shown(page, '8 hours')).toBeVisible();
  await link(page, /^Rescue day/).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, '2 hours')).toHaveCount(2);
});
