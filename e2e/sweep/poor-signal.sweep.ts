import type { Page } from '@playwright/test';
import { button, expect, shown } from '../support/test';
import { test } from './demo';
import { pressEveryButton } from './in-page';
import { failures, inspect, LOOK, settle } from './looking';
import { controlSignal, type Signal } from './signal';
import { VISITS } from './visits';

/** Forms and menus, which are whole without asking the server. */
const NEEDS_NO_READ =
  /\/new$|^\/(|welcome|sign-in|register|(forgot|reset)-password.*|verify.*|suspended|delete-account|me|profile|password|account|account\/email|business\/invite|connections\/scan|credentials\/import)$/;

const OFFLINE_BANNER = 'Offline. Showing what was saved on this device.';

async function waitFailAndRecover(page: Page, signal: Signal) {
  await settle(page, { mayBeLoading: true });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await inspect(page, '1 slow', { withAxe: false });

  await signal.turn('offline');
  await expect(shown(page, "You're offline").first()).toBeVisible();
  await settle(page);
  await inspect(page, '2 offline with nothing saved', { withAxe: false });

  await signal.turn('failing');
  await expect(shown(page, "That didn't load").first()).toBeVisible();
  await settle(page);
  await inspect(page, '3 failing');

  await signal.turn('good');
  await button(page, 'Try again').first().click();
}

for (const { route, visitor } of VISITS) {
  test(route, async ({ demo, open }) => {
    const page = await open(demo.people[visitor] ?? null, '/healthz', LOOK);
    const signal = await controlSignal(page);
    await page.goto(demo.addressOf(route));
    if (!NEEDS_NO_READ.test(route)) await waitFailAndRecover(page, signal);
    await expect(failures(page)).toHaveCount(0);
    await settle(page);

    await signal.turn('offline');
    await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
    await expect(shown(page, "You're offline")).toHaveCount(0);
    await inspect(page, '4 offline');
    signal.writes.length = 0;
    await page.evaluate(pressEveryButton);
    expect(signal.writes, 'writes tried with no signal').toEqual([]);
  });
}
