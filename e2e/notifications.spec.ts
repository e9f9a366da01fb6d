import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { newPushToken, startExpoMock } from '../server/src/testing/expo-mock';
import { startWebPushMock } from '../server/src/testing/web-push-mock';
import { apply, owner, PASSWORD, postJob, subscriber } from './support/people';
import { button, DESK, expect, link, shown, signIn, signOut, test } from './support/test';

const [expo, webPush] = [await startExpoMock(), await startWebPushMock()];
// The headless shell shows no notifications.
test.use({ launchOptions: { executablePath: process.env.CHROMIUM_PATH } });
test.use({ settings: { EXPO_BASE_URL: expo.url, TREEJOBS_WEB_PUSH_HOSTS: webPush.host } });

const faultsOn = async (page: Page) =>
  (await new AxeBuilder({ page }).analyze()).violations.map(({ id }) => id);

test('check 6: a shortlisted worker sees "shortlisted" on the job page', async ({ site, open }) => {
  const [hirer, worker] = [await owner(site), await subscriber(site)];
  const phone = newPushToken();
  await worker.api('PUT /push/device', { body: { address: phone } });
  const job = await postJob(hirer);
  await apply(worker, job);
  const jobPage = await open(worker, `/jobs/${job.id}`);
  await expect(shown(jobPage, 'Submitted')).toBeVisible();

  const page = await open(hirer, '/my-jobs');
  await link(page, /1 applicant/).click();
  await link(page, 'Applicants (1)').click();
  await button(page, 'Shortlist').click();
  await expect(shown(page.getByRole('group', { name: 'Wyn Worker' }), 'Shortlisted')).toBeVisible();

  await expect
    .poll(() => expo.sentTo(phone))
    .toMatchObject([{ title: `Shortlisted: ${job.title}`, data: { href: `/jobs/${job.id}` } }]);
  await expect(shown(jobPage, 'Shortlisted')).toBeVisible();
});

test('the badge counts although pushes fail, and the inbox leads to each applicant', async ({
  site,
  open,
}) => {
  const [hirer, worker] = [await owner(site), await subscriber(site)];
  const phone = newPushToken();
  expo.fail(phone, { status: 503 });
  await hirer.api('PUT /push/device', { body: { address: phone } });
  const page = await open(hirer, '/notifications', DESK);
  await expect(shown(page, 'Nothing yet')).toBeVisible();

  for (const title of ['Oak reduction', 'Hedge cutting', 'Stump grinding']) {
    await apply(worker, await postJob(hirer, { title }));
  }
  await expect(link(page, 'Notifications, 3 unread')).toBeVisible();
  await expect(link(page, /^New applicant/)).toHaveCount(3);
  expect(await faultsOn(page)).toEqual([]);
  await link(page, /^New applicant: Oak reduction/).click();
  await expect(button(page, 'Shortlist')).toBeVisible();
  await link(page, 'Notifications, 2 unread').click();
  await button(page, 'Mark all as read').click();
  await expect(link(page, 'Notifications')).toBeVisible();
  await expect(shown(page, 'New')).toHaveCount(0);

  await link(page, 'Settings').click();
  const byPush = page.getByRole('switch', { name: 'Applicants by push' });
  await Promise.all([
    page.waitForResponse((answer) => answer.request().method() === 'PATCH'),
    byPush.press('Space'),
  ]);
  await page.reload();
  await expect(byPush).not.toBeChecked();
  expect(await faultsOn(page)).toEqual([]);

  await apply(worker, await postJob(hirer, { title: 'Pollarding' }));
  const emailed = async () =>
    (await site.mailTo(hirer.email)).find(({ subject }) => subject.endsWith('Pollarding'));
  await expect.poll(emailed).toBeDefined();
  await expect(link(page, 'Notifications, 1 unread')).toBeVisible();
  await page.goto(/http\S+/.exec((await emailed()).text)[0]);
  await expect(button(page, 'Shortlist')).toBeVisible();
  await expect.poll(async () => (await hirer.api('GET /notifications/unread')).count).toBe(0);
});

test('a browser turns push on, shows one and opens its screen, and gets no more once signed out offline', async ({
  site,
  open,
}) => {
  const [hirer, worker, next] = [await owner(site), await subscriber(site), await subscriber(site)];
  const job = await postJob(hirer);
  const { id } = await apply(worker, job);
  const setStatus = (status: string) =>
    hirer.api('PATCH /applications/{id}', { params: { id }, body: { status } });
  const browser = webPush.subscribe();
  const page = await open(worker, '/healthz', { serviceWorkers: 'allow' });
  const context = page.context();
  // Chromium would subscribe at Google, so that one step is played by the mock.
  await context.addInitScript(
    ({ endpoint, keys }) => {
      PushManager.prototype.subscribe = async () => ({ endpoint, toJSON: () => ({ keys }) });
    },
    { endpoint: browser.address, keys: browser.keys },
  );
  await page.goto('/notifications');
  await expect(button(page, 'Turn on')).toBeVisible();
  await context.grantPermissions(['notifications']);
  await button(page, 'Turn on').click();
  await expect(shown(page, 'Push notifications')).toHaveCount(0);

  await setStatus('shortlisted');
  await expect.poll(() => browser.received.length).toBe(1);
  const [serviceWorker] = context.serviceWorkers();
  // Polling getNotifications while the push was on its way never found it, so this waits on the call itself.
  await serviceWorker.evaluate(() => {
    const show = self.registration.showNotification.bind(self.registration);
    self.whenShown = new Promise((resolve, reject) => {
      self.registration.showNotification = (title, options) =>
        show(title, options).then(() => resolve(title), reject);
    });
  });
  const devTools = await context.newCDPSession(page);
  const registered = new Promise((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', resolve),
  );
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: site.url,
    registrationId: (await registered).registrations[0].registrationId,
    data: JSON.stringify(browser.received[0].push),
  });
  expect(await serviceWorker.evaluate(() => self.whenShown)).toBe(`Shortlisted: ${job.title}`);
  await serviceWorker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const tap = new NotificationEvent('notificationclick', { notification });
    // Only an event that the browser made may keep a worker alive or focus a tab.
    self.dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
  });
  await expect(shown(page.getByRole('group', { name: 'Your application' }), 'Shortlisted')).toBeVisible();

  await page.goto('/me');
  await page.route('**/auth/sign-out', (route) => route.abort());
  await signOut(page);
  await link(page, 'Sign in').click();
  await Promise.all([page.waitForResponse('**/push/device'), signIn(page, next.email, PASSWORD)]);
  await setStatus('accepted');
  await expect
    .poll(async () => (await site.mailTo(worker.email)).at(-1).subject)
    .toBe(`Accepted: ${job.title}`);
  expect(browser.received).toHaveLength(1);
});
