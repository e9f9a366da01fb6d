import type { Page } from '@playwright/test';
import { button, DESK, expect } from '../support/test';
import { test } from './demo';
import { doubleText } from './in-page';
import { failures, inspect, SMALL_PHONE, settle } from './looking';
import { VISITS } from './visits';

const PHONE = { width: 390, height: 844 };
/** Where the app starts, so there is nothing to go back to. */
const FIRST_SCREENS = ['/', '/welcome'];

/** The address was opened directly, so there is no history for Back to use. */
async function expectWayBack(page: Page) {
  if (await page.getByRole('navigation', { name: 'Main' }).isVisible()) return;
  const address = page.url();
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(address);
  await settle(page);
  await expect(failures(page)).toHaveCount(0);
}

for (const { route, visitor } of VISITS) {
  test(route, async ({ demo, open }) => {
    const arrive = (look) => open(demo.people[visitor] ?? null, demo.addressOf(route), look);

    const desk = await arrive({ ...DESK, colorScheme: 'dark' });
    await settle(desk);
    await expect(failures(desk)).toHaveCount(0);
    await inspect(desk, 'desk');

    const phone = await arrive(SMALL_PHONE);
    await settle(phone);
    await inspect(phone, 'small phone');
    await phone.setViewportSize(PHONE);
    await phone.evaluate(doubleText);
    await inspect(phone, 'double text', { withAxe: false });

    if (!FIRST_SCREENS.includes(route)) await expectWayBack(phone);
  });
}
