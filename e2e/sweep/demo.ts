import { startSite } from '../support/site';
import { test as journey } from '../support/test';
import { exploreDemo } from './visits';

/** One demo serves all of a worker's screens, since a sweep changes nothing in it. */
export const test = journey.extend({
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
