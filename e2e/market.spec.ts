import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { photoFile } from './support/files';
import { freeMember, subscriber } from './support/people';
import { button, chooseFile, DESK, expect, field, link, shown, test } from './support/test';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).click();

async function expectAccessible(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('a seller lists a chipper with photos, edits it, withdraws it and relists it', async ({
  site,
  open,
}) => {
  const page = await open(await subscriber(site), '/market');
  await expect(shown(page, 'No listings near you yet')).toBeVisible();
  await link(page, 'List kit').last().click();
  await radio(page, 'Chipper').click();
  await field(page, 'Title').fill('Six-inch chipper');
  for (const name of ['front.jpg', 'side.jpg'])
    await chooseFile(page, 'Choose a photo', await photoFile(name));
  const pictureOf = (name: string) => page.getByRole('img', { name, exact: true });
  const second = await pictureOf('Photo 2').getAttribute('src');
  await button(page, 'Make cover: photo 2').click();
  await expect(pictureOf('Photo 1')).toHaveAttribute('src', second);
  await radio(page, 'For hire').click();
  await radio(page, 'a week').click();
  await field(page, 'Price').fill('12,50');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Enter pounds, like 180 or 1,250.50.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Price').fill('£420');
  await button(page, 'Publish').click();
  await expect(shown(page, '£420 a week')).toBeVisible();
  await button(page, 'Next photo').click();
  await expect(shown(page, '2 of 2')).toBeVisible();

  await link(page, 'Edit').click();
  await radio(page, 'For sale').click();
  await field(page, 'Price').fill('9,500');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'For sale · Chipper')).toBeVisible();
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw listing').click();
  await expect(button(page, 'Relist')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No listings near you yet')).toBeVisible();

  await link(page, 'Mine').click();
  await radio(page, 'Withdrawn').click();
  await link(page, /Six-inch chipper/).click();
  await button(page, 'Relist').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  await button(page, 'Back').click();
  await radio(page, 'Listed').click();
  await expect(link(page, /Six-inch chipper/)).toContainText('£9,500');
});

test('a buyer filters, finds kit on the map and messages the seller; a free member only reads', async ({
  site,
  open,
}) => {
  const seller = await subscriber(site, { displayName: 'Siân Seller' });
  const hire = { category: 'chipper', mode: 'hire', priceUnit: 'day', postcode: 'SY23 1AA' };
  for (const kit of [
    { title: 'Small chipper', pricePence: 9000 },
    { title: 'Big chipper', pricePence: 20_000 },
    { title: 'Old saw', pricePence: 8000, category: 'chainsaw', mode: 'sale', priceUnit: 'total' },
  ]) {
    await seller.api('POST /listings', { body: { ...hire, ...kit, description: 'Well kept.' } });
  }

  const page = await open(await subscriber(site), '/market');
  await button(page, 'Filters').click();
  await tick(page, 'For hire');
  await field(page, 'Price to').fill('100');
  await button(page, 'Show listings').click();
  await expect(link(page, /^For (hire|sale)/)).toHaveText([/Small chipper/]);
  await button(page, 'Map').click();
  await page.getByRole('button', { name: /^1 listing/ }).click();
  await link(page, /Small chipper/).click();
  await expect(link(page, /Siân Seller/)).toHaveAttribute('href', `/people/${seller.id}`);
  await button(page, 'Message the seller').click();
  await expect(page).toHaveURL(/\/messages\//);
  await expect(shown(page, /Small chipper/)).toBeVisible();

  const desk = await open(await freeMember(site, { postcode: 'SY24' }), '/market', DESK);
  await expect(shown(desk, 'Well kept.')).toBeVisible();
  await expect(desk.locator('body')).not.toContainText('1AA');
  await expect(link(desk, 'List kit')).toHaveAttribute('href', '/plans?then=%2Flistings%2Fnew&for=sellKit');
  await expectAccessible(desk);
});

test('an operator imports tip sites while serving; a member finds, confirms, corrects and adds one', async ({
  site,
  open,
}) => {
  const file = join(site.dataDir, 'sites.csv');
  const rows = [
    'Site;Post code;Takes;Verified',
    'Penglais Farm;sy23 1aa;chip & logs;yes',
    'Hafren Compost;SY16;brash;no',
  ];
  await writeFile(file, `\ufeff${rows.join('\r\n')}\r\nQuarry;SY25;rubble\r\n`);
  const command = [join(import.meta.dirname, '../dist/cli.js'), 'tip-sites', 'import', file];
  await expect(
    promisify(execFile)(process.execPath, command, { env: { TREEJOBS_DATA: site.dataDir } }),
  ).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('Added 2 tip sites'),
    stderr: expect.stringContaining('Line 4: "rubble"'),
  });

  const page = await open(await freeMember(site), '/tip-sites?lat=52.51&lng=-3.31&near=the%20job');
  const cards = link(page, /mile/);
  await expect(shown(page, 'the job')).toBeVisible();
  await expect(cards).toHaveText([/Hafren/, /Penglais/]);
  await button(page, 'Use my home postcode').click();
  await expect(link(page, /^Penglais/)).toHaveText(/Under a mile.*Verified/);
  await button(page, 'Filters').click();
  await tick(page, 'Hardwood logs');
  await button(page, 'Show tip sites').click();
  await expect(cards).toHaveCount(1);
  await cards.click();

  await expect(link(page, 'Directions')).toHaveAttribute('href', /google\.com\/maps\/dir\/.*SY23%201AA/);
  await button(page, 'Still taking loads').click();
  await expect(shown(page, /^Taking loads as of \d+ \w+/).first()).toBeVisible();
  await button(page, 'Closed').click();
  await button(page, 'Report closed').click();
  await expect(shown(page, /^Reported closed on \d+ \w+/).first()).toBeVisible();
  await link(page, 'Correct this site').click();
  await field(page, 'Fee').fill('£5 a load');
  await button(page, 'Save correction').click();
  await expect(shown(page, '£5 a load')).toBeVisible();
  await expect(shown(page, 'Verified')).toHaveCount(0);
  await expectAccessible(page);
  await link(page, 'History of changes').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Corrected by Wyn Worker',
    /^Added from/,
  ]);

  await page.goto('/market');
  await radio(page, 'Tip sites').click();
  await link(page, 'Add a tip site').click();
  await field(page, 'Name').fill('The farm on the hill');
  await field(page, 'Postcode').fill('SY23 1AA');
  await expect(link(page, /Penglais Farm/)).toBeVisible();
  await tick(page, 'Rings');
  await button(page, 'Add site').click();
  await button(page, 'Add it anyway').click();
  await expect(shown(page, 'Nobody has confirmed this site yet.')).toBeVisible();
});
