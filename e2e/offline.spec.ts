import type { Locator, Page } from '@playwright/test';
import { PDF_FILE, photoFile } from './support/files';
import { freeMember, inDays, owner, PASSWORD, type Person, postJob, subscriber } from './support/people';
import { startRelay } from './support/relay';
import { test as base, button, expect, field, link, shown, signIn, signOut, tab } from './support/test';

const test = base.extend<{ relay: Awaited<ReturnType<typeof startRelay>> }>({
  async relay({ site }, use) {
    const relay = await startRelay(site);
    await use(relay);
    relay.stop();
  },
});

const BANNER = 'Offline. Showing what was saved on this device.';

async function addScanned(person: Person, type: string, { name, mimeType, buffer }: typeof PDF_FILE) {
  const body = new FormData();
  body.set('purpose', 'scan');
  body.set('file', new File([buffer], name, { type: mimeType }));
  const { url } = await person.api('POST /media', { body });
  return person.api('POST /credentials', { body: { type, fileUrl: url, expiresOn: inDays(200) } });
}

const installed = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);
const keptFiles = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('kept-files')).keys()).length);
const saved = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('with no network the app opens on saved jobs and scans, and the next account gets none of it', async ({
  site,
  relay,
  open,
}) => {
  const [job, worker, next] = await Promise.all([
    owner(site).then(postJob),
    subscriber(site),
    freeMember(site, { displayName: 'Nia Next', postcode: 'YO1 7FR' }),
  ]);
  const ticket = await addScanned(worker, 'cs38', await photoFile());
  const policy = await addScanned(worker, 'public_liability', PDF_FILE);
  const sold = await addScanned(worker, 'cs30', await photoFile());

  const page = await open(null, `${relay.url}/me`, { serviceWorkers: 'allow' });
  const go = (path: string) => page.goto(relay.url + path);
  async function setOffline(isOffline: boolean) {
    relay.isCut = isOffline;
    await page.context().setOffline(isOffline);
  }
  await link(page, 'Sign in').click();
  await signIn(page, worker.email, PASSWORD);
  await expect.poll(() => keptFiles(page)).toBe(3);
  await worker.api('DELETE /credentials/{id}', { params: { id: sold.id } });
  await page.reload();
  await expect.poll(() => keptFiles(page)).toBe(2);
  await installed(page);
  await expect.poll(() => saved(page)).toContain('GET /connections');

  // No tab but Me has been opened.
  await setOffline(true);
  await go('/');
  await expect(link(page, new RegExp(job.title))).toBeVisible();
  await expect(shown(page, BANNER)).toBeVisible();
  async function opensEmpty(control: Locator, url: RegExp) {
    await control.click();
    await expect(page).toHaveURL(url);
    await expect(page.getByRole('heading', { level: 2, name: /^No/ })).toBeVisible();
  }
  await opensEmpty(link(page, 'Feed'), /feed$/);
  await opensEmpty(link(page, 'Market'), /market$/);
  await opensEmpty(page.getByRole('radio', { name: 'Tip sites' }), /tip-sites$/);
  await opensEmpty(tab(page, 'Messages'), /messages$/);
  await opensEmpty(link(page, 'Connections').first(), /connections$/);
  await go('/me');
  await opensEmpty(link(page, 'My applications'), /applications$/);

  await go(`/credentials/${ticket.id}`);
  await expect(button(page, 'Delete')).toBeDisabled();
  await button(page, /^View scan/).click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 900);
  await go(`/credentials/${policy.id}`);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Open PDF/).click()]);
  expect(Buffer.concat(await (await download.createReadStream()).toArray())).toEqual(PDF_FILE.buffer);

  await go('/credentials/new?type=cs31');
  await field(page, 'Reference').fill('Typed in a wood');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.reload();
  await expect(field(page, 'Reference')).toHaveValue('Typed in a wood');

  await go('/jobs');
  await signOut(page);
  await expect.poll(() => keptFiles(page)).toBe(0);
  expect(await saved(page)).not.toContain(worker.id);
  await setOffline(false);
  await link(page, 'Sign in').click();
  await signIn(page, next.email, PASSWORD);
  await expect.poll(() => saved(page)).toContain('GET /credentials');
  await setOffline(true);
  await go(`/credentials/${ticket.id}`);
  await expect(shown(page, "That isn't one of your credentials.")).toBeVisible();
  expect(await saved(page)).not.toMatch(/Typed in a wood|CS38|Ash dismantle/);
});

test('the app can be installed, and an open tab outlives a new build and a full disk', async ({
  site,
  relay,
  open,
}) => {
  const worker = await subscriber(site);
  const page = await open(null, `${relay.url}/sign-in`, { serviceWorkers: 'allow' });
  await signIn(page, worker.email, PASSWORD);
  await installed(page);

  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const other = await page.context().newPage();
  expect(await (await other.goto(`${relay.url}/healthz`)).json()).toEqual({ status: 'ok' });
  await other.goto(`${relay.url}/terms`);
  expect(relay.asked, 'opening the app waits for no server').not.toContain('/terms');
  await other.reload();
  expect(relay.asked, 'a reload looks for a new build').toContain('/terms');
  await other.close();

  relay.isRedeployed = true;
  await devtools.send('Network.clearBrowserCache');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');

  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {}
    }
  });
  await tab(page, 'Me').click();
  await link(page, 'Edit profile').click();
  await field(page, 'Your name').fill('Wyn With No Room');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Wyn With No Room' })).toBeVisible();
});
