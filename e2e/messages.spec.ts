import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { photoFile } from './support/files';
import { apply, freeMember, owner, PASSWORD, type Person, postJob, subscriber } from './support/people';
import type { Site } from './support/site';
import { button, chooseFile, DESK, expect, field, link, shown, signIn, signOut, test } from './support/test';

async function contacts(site: Site) {
  const [ann, bob] = await Promise.all(
    ['Ann Ash', 'Bob Birch'].map((displayName) => subscriber(site, { displayName })),
  );
  await bob.api('POST /invites/{code}/accept', { params: await ann.api('POST /invites') });
  const thread = await ann.api('POST /threads', { body: { userId: bob.id } });
  const params = { id: thread.id };
  return {
    ann,
    bob,
    path: `/messages/${thread.id}`,
    say: ({ api }: Person, text: string) =>
      api('POST /threads/{id}/messages', { params, body: { id: randomUUID(), text } }),
    saved: async () =>
      (await bob.api('GET /threads/{id}/messages', { params })).items.map(({ text }) => text).reverse(),
  };
}

async function send(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

const bubbles = (page: Page, sender: string) => page.getByRole('group', { name: `From ${sender}` });

test('two people talk: unread counts, presence, typing that clears, a reply, a link and a photo', async ({
  site,
  open,
}) => {
  const { ann, bob, path } = await contacts(site);
  const [hers, his] = await Promise.all([open(ann, path), open(bob, '/messages', DESK)]);
  await expect(shown(his, 'No messages yet')).toBeVisible();

  await send(hers, 'Map (see https://example.org/ash).');
  await expect(shown(hers, 'Sent')).toBeVisible();
  await expect(shown(hers, 'Online')).toBeVisible();
  await expect(link(his, 'Messages, 1 unread')).toBeVisible();
  await link(his, /^Ann Ash, online, 1 unread/).click();
  await expect(link(his, 'https://example.org/ash')).toHaveAttribute('href', 'https://example.org/ash');
  await expect(link(his, 'Messages')).toBeVisible();

  await button(his, /^Reply to: Map/).press('Enter');
  await expect(field(his, 'Message')).toBeFocused();
  await his.keyboard.type('Found it');
  await expect(shown(hers, 'Bob Birch is typing…')).toBeVisible();
  await expect(shown(hers, 'Bob Birch is typing…')).toBeHidden({ timeout: 8000 });
  await his.keyboard.press('Enter');
  await expect(bubbles(hers, 'Bob Birch')).toContainText(/You.*Map \(see.*Found it/);
  await expect(hers.locator('[aria-live=polite]')).toHaveText('Bob Birch: Found it');

  await chooseFile(hers, 'Add photos', await photoFile());
  await button(hers, 'Send').click();
  await expect(bubbles(his, 'Ann Ash').locator('img')).toHaveJSProperty('complete', true);
  await expect(bubbles(his, 'Ann Ash').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  for (const page of [hers, his]) expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('a message sent offline fails after 30 seconds, outlives the tab, and Retry sends it once', async ({
  site,
  open,
}) => {
  const { ann, bob, path, say, saved } = await contacts(site);
  const page = await open(ann, path);
  await page.clock.install();
  await expect(shown(page, 'Say hello to Bob Birch')).toBeVisible();

  await page.context().setOffline(true);
  await send(page, 'On site at 8');
  await expect(shown(page, 'Sending')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(shown(page, 'Sending')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(shown(page, 'Failed')).toBeVisible();

  const missed = ['One', 'Two', 'Three'];
  for (const text of missed) await say(bob, text);
  await page.context().setOffline(false);
  await expect(bubbles(page, 'Bob Birch')).toHaveText(missed.map((text) => new RegExp(`^${text}`)));

  await field(page, 'Message').fill('Half written');
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Half written');
  await expect(shown(page, 'Failed')).toBeVisible();
  expect(await saved()).toEqual(missed);
  await button(page, 'Retry').click();
  await expect(shown(page, 'Sent')).toBeVisible();
  expect(await saved()).toEqual([...missed, 'On site at 8']);
});

test('with no socket a long thread opens at its end, polls for more and scrolls back to its start', async ({
  site,
  open,
}) => {
  const { ann, bob, path, say } = await contacts(site);
  for (let number = 1; number <= 90; number++) await say(bob, `Load ${number}`);
  const page = await open(ann, '/messages');
  await page.routeWebSocket(/live$/, (socket) => socket.close());
  await page.clock.install();
  await page.goto(path);
  await expect(shown(page, 'Load 90')).toBeInViewport();

  await say(bob, 'That is the lot');
  await page.clock.fastForward(4000);
  await expect(shown(page, 'That is the lot')).toBeInViewport();
  await expect.poll(() => ann.api('GET /threads/unread')).toEqual({ count: 0 });

  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(shown(page, 'Load 1')).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  const inPageOrder = Array.from({ length: 90 }, (_, index) => `Load ${index + 1}`);
  await expect(bubbles(page, 'Bob Birch')).toContainText(inPageOrder);

  await say(bob, 'One more');
  await page.clock.fastForward(4000);
  await expect(button(page, '1 new message')).toBeVisible();
  await expect(shown(page, 'Load 1')).toBeInViewport();
  await send(page, 'Thanks');
  await expect(shown(page, 'Thanks')).toBeInViewport();
});

test('a question about a job quotes it, and the next account on the device inherits nothing', async ({
  site,
  open,
}) => {
  const [hirer, worker, next] = await Promise.all([owner(site), subscriber(site), freeMember(site)]);
  const job = await postJob(hirer);
  await apply(worker, job);
  const page = await open(worker, `/jobs/${job.id}`, DESK);
  await button(page, 'Message the hirer').click();
  await send(page, 'Is there a MEWP?');
  await expect(bubbles(page, 'Wyn Worker')).toContainText(job.title);
  await expect(shown(page, 'Sent')).toBeVisible();

  let isSocketDeaf = true;
  await page.routeWebSocket(/live$/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => (isSocketDeaf && frame.includes('"send"')) || server.send(frame));
  });
  await page.reload();
  await page.route('**/threads/*/messages', (route) => route.abort());
  await send(page, 'Never to be sent');
  await expect(shown(page, 'Sending')).toBeVisible();
  const thread = new URL(page.url()).pathname;
  await signOut(page);
  await link(page, 'Sign in').click();
  await page.unrouteAll();
  isSocketDeaf = false;
  await signIn(page, next.email, PASSWORD);
  await link(page, 'Messages').click();
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await page.goto(thread);
  await expect(shown(page, 'Not available')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/MEWP\?|Never to be sent/);
  expect((await hirer.api('GET /threads')).items).toMatchObject([
    { lastMessage: { text: 'Is there a MEWP?' } },
  ]);
});
