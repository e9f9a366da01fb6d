import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { photoFile } from './support/files';
import { apply, freeMember, inDays, owner, PASSWORD, postJob, subscriber } from './support/people';
import { button, chooseFile, DESK, expect, field, link, shown, test } from './support/test';

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const answer = (page: Page, name: string) => button(page.getByRole('dialog'), name).click();
const expectAccessible = async (page: Page) =>
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

const invite = (hirer, email: string, permissions = {}) =>
  hirer.api('POST /businesses/{id}/invitations', {
    params: { id: hirer.businessId },
    body: { email, permissions },
  });

test('someone with no account follows an invitation, registers, joins, takes the business over and is left in charge', async ({
  site,
  open,
}) => {
  const hirer = await owner(site);
  await invite(hirer, 'typo@example.com');
  const hub = await open(hirer, '/business');
  await button(hub, 'Revoke').click();
  await answer(hub, 'Revoke invitation');
  await link(hub, 'Invite someone').click();
  await field(hub, 'Their email').fill('Nia@Example.com');
  await tick(hub, 'Post jobs').click();
  await button(hub, 'Send invitation').click();
  await expect(hub.getByRole('group', { name: /^Invitation to/ })).toHaveText([/nia@example.com/]);
  await expectAccessible(hub);

  await expect.poll(() => site.mailTo('nia@example.com')).toHaveLength(1);
  const [{ text }] = await site.mailTo('nia@example.com');
  const page = await open(null, /http\S+/.exec(text)[0]);
  await expect(shown(page, /^You've been invited to a team/)).toBeVisible();
  await link(page, 'Create a free account').click();
  await field(page, 'Email').fill('nia@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await tick(page, 'I accept the terms').click();
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill(await site.codeSentTo('nia@example.com', 2));
  await button(page, 'Continue').click();
  await button(page, 'Join the team').click();
  await field(page, 'Your name').fill('Nia New');
  await field(page, 'Home postcode').fill('SY23 1AA');
  await button(page, 'Finish').click();
  await button(page, 'Open the business hub').click();
  await expect(link(page, /^Nia New/)).toContainText('Post jobs');
  await expect(link(page, 'Invite someone')).toBeHidden();

  await hub.reload();
  await link(hub, /^Nia New/).click();
  await button(hub, 'Make owner').click();
  await answer(hub, 'Hand over');
  await expect(link(page, 'Invite someone')).toBeVisible();
  await button(hub, 'Back').click();
  await button(hub, 'Leave the team').click();
  await answer(hub, 'Leave');
  await expect(button(hub, 'Start business')).toBeVisible();
  await expect(link(page, /^Olwen Owner/)).toBeHidden();
});

test("each permission comes and goes on a member's open screens, and removal takes them all at once", async ({
  site,
  open,
}) => {
  const [hirer, worker] = [await owner(site), await subscriber(site)];
  const member = await freeMember(site, { displayName: 'Mair Member' });
  const job = await postJob(hirer);
  await apply(worker, job);
  const thread = await worker.api('POST /threads', { body: { businessId: hirer.businessId } });
  await worker.api('POST /threads/{id}/messages', {
    params: { id: thread.id },
    body: { id: randomUUID(), text: 'Is there parking?' },
  });

  const { id } = await invite(hirer, member.email);
  const jobPage = await open(member, `/join/${id}`);
  await button(jobPage, 'Join the team').click();
  await expect(shown(jobPage, "You're in the team")).toBeVisible();
  await jobPage.goto('/my-jobs/new');
  await expect(shown(jobPage, "You can't post jobs")).toBeVisible();
  await jobPage.goto(`/jobs/${job.id}`);
  const [inbox, wallet] = [await open(member, '/messages'), await open(member, '/business/credentials')];
  await expect(jobPage.getByRole('heading', { name: job.title })).toBeVisible();
  await expect(shown(wallet, 'No credentials yet')).toBeVisible();

  const signs = {
    'Post jobs': link(jobPage, 'Edit'),
    'Manage applicants': link(jobPage, 'Applicants (1)'),
    Message: link(inbox, /Is there parking/),
    'Edit credentials': link(wallet, 'Add a credential'),
  };
  const names = Object.keys(signs);
  async function expectOnly(granted: string[]) {
    for (const name of granted) await expect(signs[name]).toBeVisible();
    for (const name of names.filter((one) => !granted.includes(one))) await expect(signs[name]).toBeHidden();
  }

  const desk = await open(hirer, '/business', DESK);
  await link(desk, /^Mair Member/).click();
  for (const granted of [...names.map((name) => [name]), names]) {
    for (const name of names) await tick(desk, name).setChecked(granted.includes(name));
    await button(desk, 'Save permissions').click();
    await expect(link(desk, /^Mair Member/)).toContainText(granted.join(', '));
    await expect(button(desk, 'Save permissions')).toBeFocused();
    await expectOnly(granted);
  }
  await expectAccessible(desk);

  await button(desk, 'Remove from team').click();
  await answer(desk, 'Remove');
  await expect(shown(jobPage, 'Full details are locked')).toBeVisible();
  await expectOnly([]);
});

test('an owner fills in the card, which opens with no account and shows on their jobs', async ({
  site,
  open,
}) => {
  const hirer = await owner(site);
  const job = await postJob(hirer);
  await hirer.api('POST /credentials', {
    body: {
      ownerKind: 'business',
      type: 'public_liability',
      sumInsuredPence: 500_000_000,
      expiresOn: inDays(200),
    },
  });

  const page = await open(hirer, '/c/ystwyth-trees');
  await link(page, 'Edit card').click();
  await chooseFile(page, 'Choose a photo', await photoFile());
  await expect(button(page, 'Remove')).toBeVisible();
  await tick(page, 'Stump grinding').click();
  await field(page, 'Another service').fill('Cable bracing');
  await field(page, 'Phone').fill('960123');
  await button(page, 'Save card').click();
  await expect(page.getByRole('alert').filter({ hasText: 'area code' })).toBeVisible();
  await field(page, 'Phone').fill('01632 960123');
  await button(page, 'Save card').click();
  await expect(shown(page, 'Card saved')).toBeVisible();

  const visitor = await open(null, '/c/ystwyth-trees', { viewport: { width: 320, height: 640 } });
  await expect(shown(visitor, /^(Stump grinding|Cable bracing)$/)).toHaveCount(2);
  await expect(link(visitor, /^01632 960123/)).toHaveAttribute('href', 'tel:01632960123');
  await expect(visitor.locator('meta[property="og:image"]')).toHaveAttribute('content', /\/photos\//);
  await expectAccessible(visitor);
  const [download] = await Promise.all([
    visitor.waitForEvent('download'),
    link(visitor, 'Save to contacts').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('FN:Ystwyth Trees');
  await button(visitor, 'QR code').click();
  await expect(visitor.getByRole('img', { name: /^QR code/ })).toBeVisible();

  const phone = await open(await subscriber(site), `/jobs/${job.id}`);
  await expect(shown(phone, /£5 ?m/)).toBeVisible();
  await expect(shown(phone, 'Not rated yet')).toBeVisible();
  await expect(link(phone, 'Tip sites near this job')).toHaveAttribute(
    'href',
    `/tip-sites?lat=${job.lat}&lng=${job.lng}&near=Ceredigion`,
  );
  await link(phone, 'Business card').click();
  await button(phone, 'Message').click();
  await expect(phone).toHaveURL(/\/messages\//);
});
