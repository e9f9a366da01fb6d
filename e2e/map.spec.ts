import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { mockGoogleMaps } from './support/google-maps';
import { freeMember, owner, postJob } from './support/people';
import type { Site } from './support/site';
import { button, DESK, expect, link, shown, test } from './support/test';

const ABERYSTWYTH = 'SY23 1AA';
const BORTH = 'SY24';
const NEWTOWN = 'SY16';
const MAP_FAILED = "The map didn't load, so here is the list.";

const map = (page: Page) => page.getByRole('region', { name: 'Map', exact: true });
const panel = (page: Page) => page.getByRole('region', { name: 'jobs at this pin' });

async function postJobs(site: Site, postcodes: Record<string, string>) {
  const hirer = await owner(site);
  for (const [title, postcode] of Object.entries(postcodes)) await postJob(hirer, { title, postcode });
}

/** Two jobs at one pin and a third a few miles off, which make one cluster when the map opens. */
const NEIGHBOURS = { 'Oak reduction': ABERYSTWYTH, 'Ash dismantle': ABERYSTWYTH, 'Hedge laying': BORTH };

async function splitNeighbours(page: Page) {
  await button(map(page), '3 jobs, zoom in').click();
  await expect(button(map(page), '2 jobs')).toBeInViewport();
  await button(map(page), '1 job').click();
  await expect(link(panel(page), /Hedge laying/)).toBeVisible();
}

test('three jobs at one postcode can all be opened from the map', async ({ site, open }) => {
  const titles = ['Oak reduction', 'Ash dismantle', 'Hedge laying'];
  await postJobs(site, Object.fromEntries(titles.map((title) => [title, ABERYSTWYTH])));
  const page = await open(await freeMember(site), '/');
  await button(page, 'Map').click();
  await button(map(page), '3 jobs').click();

  for (const title of titles) {
    await link(panel(page), new RegExp(title)).click();
    await expect(page).toHaveURL(/\/jobs\/[\w-]+$/);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.goBack();
  }
});

test('jobs beyond the first page of the list are on the map', async ({ site, open }) => {
  const nearer = Array.from({ length: 25 }, (_, n) => [`Ash dismantle ${n + 1}`, ABERYSTWYTH]);
  await postJobs(site, { 'The furthest job': NEWTOWN, ...Object.fromEntries(nearer) });
  const page = await open(await freeMember(site), '/');
  await expect(link(page, /Ash dismantle/).first()).toBeVisible();
  await expect(link(page, /The furthest job/)).toHaveCount(0);

  await button(page, 'Map').click();
  await expect(button(map(page), '25 jobs')).toBeVisible();
  await button(map(page), '1 job').click();
  await expect(link(panel(page), /The furthest job/)).toBeVisible();
});

test('a cluster zooms in until it splits, and recentring joins it again', async ({ site, open }) => {
  await postJobs(site, NEIGHBOURS);
  const page = await open(await freeMember(site), '/');
  await button(page, 'Map').click();
  await splitNeighbours(page);
  await button(map(page), 'Recentre the map').click();
  await expect(button(map(page), '3 jobs, zoom in')).toBeVisible();
});

test('the map works by keyboard and breaks no accessibility rule', async ({ site, open }) => {
  await postJobs(site, NEIGHBOURS);
  const page = await open(await freeMember(site), '/', { ...DESK, reducedMotion: 'reduce' });
  await button(page, 'Map').click();
  await button(map(page), '3 jobs, zoom in').press('Enter');
  await expect(button(map(page), '1 job')).toBeVisible();
  await expect(map(page)).toBeFocused();

  // To the map, and then to its most northerly pin.
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(link(panel(page), /Hedge laying/)).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('[data-testid=pin-map]')
    .analyze();
  expect(violations).toEqual([]);
});

test('a drag that starts on a pin moves the map, and the wheel zooms it', async ({ site, open }) => {
  await postJobs(site, { 'Oak reduction': ABERYSTWYTH });
  const page = await open(await freeMember(site), '/', { ...DESK, reducedMotion: 'reduce' });
  await button(page, 'Map').click();
  const pin = button(map(page), '1 job');
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 124, y + 24, { steps: 10 });
  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 90);
  await page.mouse.up();

  await expect(shown(map(page), '10 miles')).toBeVisible();
  await page.mouse.wheel(0, -200);
  await expect(shown(map(page), '5 miles')).toBeVisible();
  await expect(panel(page)).toHaveCount(0);
});

test.describe('with a Google Maps key', () => {
  test.use({ settings: { TREEJOBS_GOOGLE_MAPS_WEB_KEY: 'test-maps-key' } });

  async function openGoogleMap({ site, open }, behaviour) {
    await postJobs(site, NEIGHBOURS);
    const page = await open(await freeMember(site), '/');
    const google = await mockGoogleMaps(page, behaviour);
    await page.clock.install();
    await button(page, 'Map').click();
    await expect.poll(() => google.keysAsked).toEqual(['test-maps-key']);
    return { page, google };
  }

  test('Google Maps shows the pins, and stays', async ({ site, open }) => {
    const { page } = await openGoogleMap({ site, open }, 'working');
    await expect(button(page.getByTestId('google-map'), '3 jobs, zoom in')).toBeVisible();
    await splitNeighbours(page);
    await page.clock.fastForward(15_000);
    await page.getByTestId('google-map').click({ position: { x: 20, y: 100 } });
    await expect(panel(page)).toHaveCount(0);
    await expect(map(page)).toBeVisible();
  });

  for (const behaviour of ['refused', 'unreachable', 'stalled', 'blank']) {
    test(`the list shows when Google is ${behaviour}, and the map can be tried again`, async ({
      site,
      open,
    }) => {
      const { page, google } = await openGoogleMap({ site, open }, behaviour);
      const isSilent = behaviour === 'stalled' || behaviour === 'blank';
      if (isSilent) {
        await expect(map(page)).toBeVisible();
        await page.clock.fastForward(15_000);
      }
      // Sooner than the map would give up by itself.
      await expect(shown(page, MAP_FAILED)).toBeVisible({ timeout: 10_000 });
      await expect(link(page, /Hedge laying/)).toBeVisible();

      google.behaviour = 'working';
      await button(page, 'Map').click();
      await splitNeighbours(page);
    });
  }
});
