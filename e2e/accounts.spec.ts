import { photoFile } from './support/files';
import { freeMember, owner, PASSWORD, postJob, subscriber } from './support/people';
import { button, chooseFile, expect, field, link, shown, signIn, signOut, tab, test } from './support/test';

test('a business registers from a link to a job, and ends up at that job', async ({ site, open }) => {
  const job = await postJob(await owner(site));
  const page = await open(null, `/jobs/${job.id}`);
  await link(page, 'Create a free account').click();
  await field(page, 'Email').fill(' New@Example.com ');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Email me a code').click();
  await expect(shown(page, 'Accept the terms to register.')).toBeVisible();
  await page.getByRole('checkbox', { name: /I accept the terms/ }).press('Space');
  await button(page, 'Email me a code').click();

  const code = await site.codeSentTo('new@example.com');
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert').filter({ hasText: /code/ })).toBeVisible();
  await button(page, 'Resend code').click();
  await field(page, 'Code').fill(await site.codeSentTo('new@example.com', 2));
  await button(page, 'Continue').click();

  await button(page, /^I'm a business/).click();
  await chooseFile(page, 'Choose a photo', await photoFile());
  await expect(button(page, 'Remove')).toBeVisible();
  await field(page, 'Your name').fill('Nia New');
  await field(page, 'Business name').fill('Newtown Trees');
  await field(page, 'Home postcode').fill('SY23 IAA');
  await button(page, 'Finish').click();
  await button(page, 'Use SY23 1AA, Ceredigion').click();
  await button(page, 'Finish').click();

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
  await page.goto('/me');
  await expect(page.getByRole('heading', { name: 'Newtown Trees' })).toBeVisible();
  await expect(page.locator('img[src*="/api/v1/photos/"]')).toHaveCount(1);
});

test("a refusal stays on Sign in, and a server that doesn't answer is told apart", async ({ site, open }) => {
  const { email } = await freeMember(site);
  const page = await open(null, '/sign-in');
  await signIn(page, email, 'not my password');
  await expect(page.getByRole('alert')).toContainText(/address or password/i);
  await expect(page).toHaveURL(/sign-in/);

  await page.route('**/auth/sign-in', (route) => route.abort());
  await signIn(page, email, PASSWORD);
  await expect(page.getByRole('alert')).toContainText("Can't reach sign-in");
});

test('a forgotten password is reset, then changed, which ends the session on another device', async ({
  site,
  open,
}) => {
  const { email } = await freeMember(site);
  const page = await open(null, '/sign-in');
  await link(page, 'Forgotten your password?').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill(await site.codeSentTo(email, 2));
  await field(page, 'New password').fill('second-hand chipper');
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'Jobs', exact: true })).toBeVisible();

  const other = await open(null, '/sign-in');
  await signIn(other, email, 'second-hand chipper');
  await tab(other, 'Me').click();
  await link(other, 'Edit profile').click();
  await field(other, 'Your name').fill('Half typed');

  await page.goto('/password');
  await field(page, 'Current password').fill('second-hand chipper');
  await field(page, 'New password').fill('a third good password');
  await button(page, 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  await expect(shown(other, /^Your session has ended/)).toBeVisible();
  await signIn(other, email, 'a third good password');
  await tab(other, 'Me').click();
  await link(other, 'Edit profile').click();
  await expect(field(other, 'Your name')).toHaveValue('Half typed');
});

test("the next account on a device gets none of the last one's drafts, cache or plan", async ({
  site,
  open,
}) => {
  const job = await postJob(await owner(site));
  const [paid, free] = [await subscriber(site), await freeMember(site)];
  const page = await open(paid, `/jobs/${job.id}`);
  await button(page, 'Apply').click();
  await field(page, 'Message').fill('A private draft');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await signOut(page);

  await link(page, 'Sign in').click();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect.poll(() => paid.api('GET /me').catch(({ problem }) => problem.code)).toBe('signed_out');
  await signIn(page, free.email, PASSWORD);
  await link(page, /Ash dismantle/).click();
  await expect(shown(page, 'Full details are locked')).toBeVisible();
});

test('a worker starts a business, and posting leads through the paywall', async ({ site, open }) => {
  const page = await open(await freeMember(site), '/me');
  await link(page, /^Start a business/).click();
  await field(page, 'Business name').fill('Wyn & Sons');
  await button(page, 'Start business').click();
  await link(page, 'Post a job').click();
  await expect(shown(page, 'You need the Business plan to post jobs.')).toBeVisible();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await button(page, 'Choose Business').click();

  await expect(field(page, 'Title')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Business plan')).toBeVisible();
});

test.describe('where the operator has made looking for work free', () => {
  test.use({ settings: { TREEJOBS_FREE_FOR_WORKERS: 'true' } });

  test('a free member reads a job and applies', async ({ site, open }) => {
    const job = await postJob(await owner(site));
    const page = await open(await freeMember(site), `/jobs/${job.id}`);
    await button(page, 'Apply').click();
    await field(page, 'Message').fill('Available Monday');
    await button(page, 'Send application').click();
    await expect(shown(page, 'Submitted')).toBeVisible();
  });
});
