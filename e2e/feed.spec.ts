import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import Database from 'better-sqlite3';
import { photoFile } from './support/files';
import { freeMember } from './support/people';
import { button, chooseFile, DESK, expect, field, link, shown, tab, test } from './support/test';

const post = (person, text, photoUrls = []) => person.api('POST /posts', { body: { text, photoUrls } });
const feedOf = async (person) => (await person.api('GET /posts')).items;
const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

test('acceptance check 11: a quick double tap on Like adds exactly 1, with slow responses too', async ({
  site,
  open,
}) => {
  const [reader, ...fans] = await Promise.all([0, 1, 2, 3].map(() => freeMember(site)));
  const params = { id: (await post(fans[0], 'Oak reduced today')).id };
  for (const fan of fans) await fan.api('PUT /posts/{id}/like', { params });

  const page = await open(reader, '/feed');
  await expect(shown(page, '3 likes')).toBeVisible();
  const requests = [];
  page.on('request', (request) => request.url().includes('/v1/posts') && requests.push(request.method()));
  let now = Date.now();
  async function tapAfter(ms) {
    now += ms;
    await page.clock.setFixedTime(now);
    await button(page, /^Liked?$/).click();
  }
  const expectSaved = (likeCount) => expect.poll(() => feedOf(reader)).toMatchObject([{ likeCount }]);

  await tapAfter(0);
  await tapAfter(100);
  await expect(shown(page, '4 likes')).toBeVisible();
  await expectSaved(4);
  await tapAfter(600);
  await expect(shown(page, '3 likes')).toBeVisible();
  await expectSaved(3);

  // From here on the server acts at once, and its answer waits.
  const held = [];
  await page.route('**/like', async (route) => {
    const response = await route.fetch();
    held.push(() => route.fulfill({ response }));
  });
  await tapAfter(600);
  await tapAfter(100);
  await expect(shown(page, '4 likes')).toBeVisible();
  for (const likes of ['3 likes', '4 likes', '3 likes']) {
    await tapAfter(600);
    await expect(shown(page, likes)).toBeVisible();
  }
  await expect.poll(() => held.length).toBe(1);
  await held[0]();
  await expect.poll(() => held.length).toBe(2);
  await expect(shown(page, '3 likes')).toBeVisible();
  await tapAfter(600);
  await tapAfter(100);
  await held[1]();
  await expect.poll(() => held.length).toBe(3);
  await held[2]();
  await expect(shown(page, '4 likes')).toBeVisible();
  expect(requests).toEqual(['PUT', 'DELETE', 'PUT', 'DELETE', 'PUT']);

  await page.reload();
  await expect(shown(page, '4 likes')).toBeVisible();
  await page.route('**/like', (route) => route.abort());
  await tapAfter(600);
  await expect(page.getByRole('alert')).toContainText("That wasn't saved");
  await expect(shown(page, '4 likes')).toBeVisible();
});

test('a draft survives Cancel, Back and a reload, and is posted once although the reply is lost', async ({
  site,
  open,
}) => {
  const author = await freeMember(site);
  const page = await open(author, '/feed');
  const text = field(page, 'Your post');
  await link(page, 'Write the first post').click();
  await expect(text).toBeFocused();
  await button(page, 'Cancel').click();
  await link(page, 'New post').click();
  await text.fill('Never mind');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(text).toBeHidden();
  await expect(page).toHaveURL('/feed');

  await link(page, 'New post').click();
  await expect(text).toHaveValue('');
  await text.fill('Ash down');
  for (const leave of [
    () => page.goBack(),
    () => button(page, 'Cancel').click(),
    () => button(page, 'Back').click(),
    () => page.goBack(),
  ]) {
    await leave();
    await button(page, 'Keep writing').click();
    await expect(page).toHaveURL('/posts/new');
    await expect(text).toHaveValue('Ash down');
  }

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await chooseFile(
    page,
    'Choose a photo',
    await Promise.all([1, 2, 3, 4, 5].map((n) => photoFile(`${n}.jpg`))),
  );
  await expect(shown(page, /room for only 4 photos/)).toBeVisible();
  await expect(shown(page, 'Upload failed: 1.jpg')).toBeVisible();
  await expect(button(page, 'Post')).toBeDisabled();
  await button(page, 'Retry').click();
  await button(page, 'Remove photo 4').click();
  await expectAccessible(page);

  await page.route('**/v1/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await expect(shown(page, /Can't reach the server/)).toBeVisible();
  await page.reload();
  await expect(text).toHaveValue('Ash down');
  await button(page, 'Post').click();
  await expect(page.getByRole('article')).toHaveText([/Ash down/]);
  expect((await feedOf(author)).map(({ photoUrls }) => photoUrls.length)).toEqual([3]);

  await button(page, 'Photo 2 of 3').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  await page.keyboard.press('ArrowRight');
  await expect(viewer.getByRole('img', { name: 'Photo 3 of 3' })).toBeInViewport({ ratio: 0.9 });
  await button(viewer, 'Previous photo').click();
  await page.mouse.move(200, 200);
  await page.mouse.wheel(-390, 0);
  await expect(shown(viewer, '1 of 3')).toBeVisible();
  await page.keyboard.press('Escape');

  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing posted yet')).toBeVisible();
});

test('posts fold by the lines drawn, link only to the web, age each minute and are kept for offline', async ({
  site,
  open,
}) => {
  const author = await freeMember(site);
  await post(author, '1\n2\n3\n4\n5');
  await post(author, '1\n2\n3\n4\n5\n6');
  await post(author, `Wraps ${'on a phone but not at a desk, '.repeat(9)}`);
  await post(author, '<b>Read</b> this (see https://example.org/ash). javascript:alert(1)');
  const page = await open(author, '/me');
  await page.clock.install();
  await link(page, 'Feed').click();
  const [linked, wrapped, six, five] = [0, 1, 2, 3].map((nth) => page.getByRole('article').nth(nth));

  await expect(linked).toContainText('<b>Read</b> this (see https://example.org/ash). javascript:alert(1)');
  await expect(linked.getByRole('link')).toHaveCount(2);
  await expect(link(linked, /^Wyn Worker/)).toHaveAttribute('href', `/people/${author.id}`);
  await link(linked, /^Wyn Worker/).press('Tab');
  await expect(page.locator(':focus')).toHaveAttribute('href', 'https://example.org/ash');
  await expectAccessible(page);

  await expect(button(wrapped, 'See more')).toBeVisible();
  await page.setViewportSize(DESK.viewport);
  await expect(button(wrapped, 'See more')).toBeHidden();
  await expect(five).toBeVisible();
  await expect(button(five, 'See more')).toBeHidden();
  const folded = (await six.boundingBox()).height;
  await button(six, 'See more').click();
  await expect(button(six, 'See less')).toBeVisible();
  expect((await six.boundingBox()).height).toBeGreaterThan(folded);

  await page.context().setOffline(true);
  await expect(button(linked, 'Like')).toBeDisabled();
  await page.clock.fastForward('01:00:00');
  await expect(linked).toContainText('1 hour ago');
});

test('with 5,000 posts and their photos, the feed mounts only a few screens of them', async ({
  site,
  open,
}) => {
  const reader = await freeMember(site);
  const db = new Database(join(site.dataDir, 'treejobs.sqlite'));
  const addPost = db.prepare('insert into posts (id, authorId, text, createdAt) values (?, ?, ?, ?)');
  const addPhoto = db.prepare('insert into postPhotos (postId, position, photoId) values (?, ?, ?)');
  const photoIds = [];
  for (const { buffer } of await Promise.all([0, 1, 2, 3].map(() => photoFile()))) {
    const body = new FormData();
    body.set('purpose', 'photo');
    body.set('file', new Blob([buffer]));
    photoIds.push((await reader.api('POST /media', { body })).url.split('/').at(-1));
  }
  db.transaction(() => {
    for (let number = 1; number <= 5000; number++) {
      const id = randomUUID();
      addPost.run(id, reader.id, `Job ${number}`, Date.now() - number * 60_000);
      for (let position = 0; position <= number % 4; position++)
        addPhoto.run(id, position, photoIds[position]);
    }
  })();
  db.close();

  const page = await open(reader, '/feed');
  // The largest page that the API gives, or reaching the end would take 250 round trips.
  await page.route('**/v1/posts?*', (route) => route.continue({ url: `${route.request().url()}&limit=100` }));
  await expect(shown(page, 'Job 1')).toBeVisible();
  const posts = page.getByRole('article');
  const mostWhileFlinging = await posts.first().evaluate(async (first) => {
    let scroller = first;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    let most = 0;
    for (let frame = 0; frame < 100; frame++) {
      scroller.scrollTop += 250;
      await new Promise(requestAnimationFrame);
      most = Math.max(most, scroller.querySelectorAll('article').length);
    }
    // Then as a dragged scroll bar would, to the very end.
    while (!scroller.textContent.includes('Job 5000')) {
      scroller.scrollTop = scroller.scrollHeight;
      await new Promise(requestAnimationFrame);
    }
    return most;
  });
  // Reused rows keep the order of the screen, for Tab and screen readers.
  const numbers = (await posts.allTextContents()).map((text) => Number(/Job (\d+)/.exec(text)[1]));
  expect(numbers).toEqual(numbers.toSorted((a, b) => a - b));
  // Two posts fill this screen.
  expect(mostWhileFlinging).toBeLessThanOrEqual(14);
  await expect.poll(() => posts.count()).toBeLessThanOrEqual(14);
  expect(await posts.locator('img').count()).toBeLessThanOrEqual(14 * 4);

  // Deep in the feed, neither a like nor a visit to another tab fetches it again or loses the place.
  const last = posts.filter({ hasText: 'Job 5000' });
  const reads = [];
  page.on('request', (request) => /\/v1\/posts(\?|$)/.test(request.url()) && reads.push(request.url()));
  await button(last, 'Like').click();
  await tab(page, 'Me').click();
  await link(page, 'Feed').click();
  await expect(shown(last, '1 like')).toBeInViewport();
  expect(reads).toEqual([]);

  await post(reader, 'Newest of all');
  await button(page, 'Show the newest posts').click();
  await expect(shown(page, 'Newest of all')).toBeInViewport();
  expect(reads.length).toBeLessThanOrEqual(2);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await posts.allTextContents()).toContainEqual(expect.stringMatching(/Job ([3-9]\d|\d{3})/));
  }).toPass({ intervals: [100] });
  await link(page, 'New post').click();
  await field(page, 'Your post').fill('Posted from far down');
  await button(page, 'Post').click();
  await expect(shown(posts, 'Posted from far down')).toBeInViewport();
});
