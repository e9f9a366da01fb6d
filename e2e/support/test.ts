import {
  type BrowserContextOptions,
  test as base,
  expect,
  type FileChooser,
  type Page,
} from '@playwright/test';
import { type Site, startSite } from './site';

export { expect };

export const DESK = { viewport: { width: 1360, height: 860 } };

interface Fixtures {
  command: 'serve' | 'demo';
  settings: Record<string, string>;
  /** Each test has a server of its own. */
  site: Site;
  /** A browser of its own, signed in as this person or as nobody. */
  open: (person: { token: string } | null, path: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  command: ['serve', { option: true }],
  settings: [{}, { option: true }],
  async site({ command, settings }, use) {
    const site = await startSite(command, settings);
    await use(site);
    await site.stop();
  },
  async open({ browser, site }, use) {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await use(async (person, path, options) => {
      const localStorage = person ? [{ name: 'treejobs-session', value: person.token }] : [];
      const storageState = { cookies: [], origins: [{ origin: site.url, localStorage }] };
      const page = await (
        await browser.newContext({ baseURL: site.url, storageState, ...options })
      ).newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },
});

/** Screens under the top one stay in the page, so text is looked for only where it can be seen. */
export const shown = (within: Pick<Page, 'getByText'>, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });
export const button = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const link = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('link', { name, exact: true });
/** A tab's name grows an unread count. */
export const tab = (page: Page, name: string) => link(page, new RegExp(`^${name}(,|$)`));
export const field = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('textbox', { name, exact: true });

/** Picks from a searchable list. */
export async function pick(page: Page, label: string, search: string, option: string | RegExp) {
  await button(page, new RegExp(`^${label}:`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(search);
  await sheet
    .getByRole('radio', { name: option })
    .or(sheet.getByRole('checkbox', { name: option }))
    .first()
    .click();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

export async function signIn(page: Page, email: string, password: string) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signOut(page: Page) {
  await tab(page, 'Me').click();
  await button(page, /^Sign out/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}
