import { readFile } from 'node:fs/promises';
import { createClient } from '@treejobs/domain/api/client';
import { strFromU8, unzipSync } from 'fflate';
import { apply, freeMember, owner, PASSWORD, postJob, subscriber } from './support/people';
import { button, expect, field, link, shown, signIn, test } from './support/test';

test('a free member changes their email, ends another session and downloads their data', async ({
  site,
  open,
}) => {
  const me = await freeMember(site);
  const page = await open(me, '/account');
  await link(page, /^Change email/).click();
  await field(page, 'New email').fill('Moved@Example.com');
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill(await site.codeSentTo('moved@example.com'));
  await button(page, 'Change email').click();
  await expect(shown(page, 'moved@example.com')).toBeVisible();

  await createClient({ origin: site.url })('POST /auth/sign-in', {
    body: { email: 'moved@example.com', password: PASSWORD },
  });
  await link(page, /^Your devices/).click();
  await button(page, 'Sign out').click();
  await expect(shown(page, "You aren't signed in anywhere else.")).toBeVisible();

  await button(page, 'Back').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  const zip = unzipSync(await readFile(await download.path()));
  expect(JSON.parse(strFromU8(zip['me/profile.json']))).toMatchObject([{ email: 'moved@example.com' }]);
});

test('an owner deletes their account from the public page, and their applicant is told', async ({
  site,
  open,
}) => {
  const [hirer, worker] = [await owner(site), await subscriber(site)];
  await apply(worker, await postJob(hirer));
  const page = await open(null, '/delete-account');
  await link(page, 'Privacy policy').click();
  await expect(page.getByRole('dialog').getByRole('heading', { name: 'What we store' })).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').click();

  await button(page, 'Sign in to continue').click();
  await signIn(page, hirer.email, PASSWORD);
  await expect(shown(page, '1 applicant: told that the job has closed.')).toBeVisible();
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await button(page.getByRole('dialog'), 'Delete for good').click();
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(link(page, 'Create a free account')).toBeVisible();

  const { items } = await worker.api('GET /notifications', {});
  expect(items.map(({ title }) => title)).toEqual([expect.stringMatching(/^Job closed/)]);
});
