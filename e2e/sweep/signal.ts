import type { Page, Route } from '@playwright/test';

/** What the app as a whole reads. These get through, so that it is the screen's own reads that are tried. */
const SHELL = /\/api\/v1\/(me|site|entitlements|(threads|notifications)\/unread)$/;

/** The one screen that has to write before it can draw. */
const MY_QR = '/api/v1/invites';

const FAULT = { status: 500, code: 'server_error', detail: 'Something went wrong on our side. Try again.' };

const ANSWERS = {
  slow: () => undefined,
  offline: (route: Route) => route.abort('internetdisconnected'),
  failing: (route: Route) =>
    route.fulfill({ status: 500, contentType: 'application/problem+json', json: FAULT }),
  good: (route: Route) => route.continue(),
};
type Condition = keyof typeof ANSWERS;

/**
 * Stands between a page and the API, starting slow. Writes are noted and dropped. The app's own code always
 * gets through, as it would from the service worker.
 */
export async function controlSignal(page: Page) {
  let condition: Condition = 'slow';
  const held: Route[] = [];
  const writes: string[] = [];

  function answer(route: Route) {
    const request = route.request();
    if (request.method() !== 'GET' && !(request.url().endsWith(MY_QR) && condition !== 'offline')) {
      writes.push(`${request.method()} ${new URL(request.url()).pathname}`);
      return route.abort();
    }
    if (condition !== 'offline' && SHELL.test(request.url())) return route.continue();
    if (condition === 'slow') held.push(route);
    return ANSWERS[condition](route);
  }
  await page.route('**/api/v1/**', answer);

  async function turn(next: Condition) {
    condition = next;
    await page.evaluate(
      (event) => dispatchEvent(new Event(event)),
      next === 'offline' ? 'offline' : 'online',
    );
    await Promise.allSettled(held.splice(0).map(answer));
  }
  return { turn, writes };
}
export type Signal = Awaited<ReturnType<typeof controlSignal>>;
