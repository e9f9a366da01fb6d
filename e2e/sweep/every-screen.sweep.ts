import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { startSite } from '../support/site';
import { button, DESK, expect, test as journey, shown } from '../support/test';
import { doubleText, findMisfits } from './in-page';
import { exploreDemo, VISITS } from './visits';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const PHONE = { width: 390, height: 844 };
const FAILURE = /^(That screen didn't open|That didn't load|There's nothing at this address|Not available)$/;
/** Where the app starts, so there is nothing to go back to. */
const FIRST_SCREENS = ['/', '/welcome'];

const test = journey.extend({
  demo: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const site = await startSite('demo', {});
      await use({ site, ...(await exploreDemo(site)) });
      await site.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  site: ({ demo }, use) => use(demo.site),
});

/** A screen comes in stages, with blanks between them, so it must look finished and stay as it is. */
async function settle(page: Page) {
  let before = '';
  async function isSettled() {
    const now = await page.locator('body').ariaSnapshot();
    const isSame = now === before;
    before = now;
    return isSame && now.includes('[level=1]') && !now.includes('- progressbar');
  }
  await expect.poll(isSettled, { intervals: [400] }).toBe(true);
}

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

/** Leaves a picture too, since no check sees what is merely ugly. */
async function inspect(page: Page, look: string, { withAxe = true } = {}) {
  await page.screenshot({ path: test.info().outputPath(`${look}.png`) });
  const faults = [...(await page.evaluate(findMisfits)), ...(withAxe ? await findViolations(page) : [])];
  return faults.map((fault) => `${look}, ${fault}`);
}

async function expectWayBack(page: Page) {
  if (await page.getByRole('navigation', { name: 'Main' }).isVisible()) return;
  const address = page.url();
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(address);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

for (const { route, visitor } of VISITS) {
  test(route, async ({ demo, open }) => {
    const arrive = (look) => open(demo.people[visitor] ?? null, demo.addressOf(route), look);

    const desk = await arrive({ ...DESK, colorScheme: 'dark' });
    await settle(desk);
    await expect(shown(desk, FAILURE)).toHaveCount(0);
    const faults = await inspect(desk, 'desk');

    const phone = await arrive(SMALL_PHONE);
    await settle(phone);
    faults.push(...(await inspect(phone, 'small phone')));
    await phone.setViewportSize(PHONE);
    await phone.evaluate(doubleText);
    faults.push(...(await inspect(phone, 'double text', { withAxe: false })));

    expect.soft(faults).toEqual([]);
    if (!FIRST_SCREENS.includes(route)) await expectWayBack(phone);
  });
}
