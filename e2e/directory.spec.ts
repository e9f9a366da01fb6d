import AxeBuilder from '@axe-core/playwright';
import { freeMember, inDays, owner, subscriber } from './support/people';
import { button, DESK, expect, field, link, pick, shown, test } from './support/test';

/** Its name gains a count once the inbox has loaded. */
const ME_TAB = /^Me(,|$)/;

const faultsOn = async (page) =>
  (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa']).analyze())
    .violations;

test('a worker asks to be listed, and a hirer finds them by ticket and opens their profile', async ({
  site,
  open,
}) => {
  const [hirer, worker] = [await owner(site), await freeMember(site)];
  await subscriber(site, { displayName: 'Una Unticketed', isListed: true });

  const phone = await open(worker, '/directory');
  await link(phone, 'List me').click();
  const tick = phone.getByRole('checkbox', { name: /^List me in the directory/ });
  await expect(tick).not.toBeChecked();
  await expect(tick).toContainText('needs the Subscriber plan');
  await tick.click();
  await button(phone, 'Save').click();
  await expect(link(phone, /Una Unticketed/)).toBeVisible();
  await expect(link(phone, /Wyn Worker/)).toHaveCount(0);
  await phone.goto(`/people/${worker.id}`);
  await expect(shown(phone, /will be once you have a plan/)).toBeVisible();

  await worker.api('POST /entitlements/test-purchase', { body: { tier: 'subscriber', period: 'monthly' } });
  await worker.api('POST /credentials', { body: { type: 'cs38', reference: 'NPTC-4471' } });
  await worker.api('POST /cpd', { body: { date: inDays(-3), hours: 4, topic: 'Rescue practice' } });
  await hirer.api('PATCH /me', { body: { postcode: 'SY23 1AA' } });

  const desk = await open(hirer, '/directory', DESK);
  await expect(link(desk, /Una Unticketed|Wyn Worker/)).toHaveCount(2);
  await button(desk, 'Filters').click();
  await pick(desk, 'Must hold', 'cs38', /^CS38/);
  await button(desk, 'Done (1)').click();
  await button(desk, 'Show workers').click();
  await expect(link(desk, /Una Unticketed|Wyn Worker/)).toHaveText([/Wyn Worker.*CS38/]);
  await expect(shown(desk, '4 hours')).toHaveCount(2);
  await expect(button(desk, 'Connect')).toBeVisible();
  await expect(desk.getByText(/NPTC-4471/)).toHaveCount(0);
  expect(await faultsOn(desk)).toEqual([]);

  await desk.getByRole('radio', { name: 'Businesses' }).click();
  await expect(link(desk, /Ystwyth Trees/).first()).toHaveAttribute(
    'href',
    `/businesses/${hirer.businessId}`,
  );
});

test.describe('in the demo', () => {
  test.use({ command: 'demo' });

  test('the climber rates a firm from the job, and the owner rates a worker from Me', async ({ open }) => {
    const climber = await open(null, '/');
    await button(climber, /^Climber/).click();
    await link(climber, ME_TAB).click();
    await link(climber, /^My applications/).click();
    await climber
      .getByRole('link', { name: /Accepted/ })
      .first()
      .hover();
    // The list draws only the rows near the screen.
    const finished = link(climber, /Rate this job/);
    await expect(async () => {
      await climber.mouse.wheel(0, 300);
      await expect(finished).toBeAttached({ timeout: 300 });
    }).toPass();
    await finished.click();
    await link(climber.getByRole('group', { name: 'Your application' }), /^Rate Wenlock/).click();
    await button(climber, 'Send rating').click();
    await expect(shown(climber, 'Choose from 1 to 5 stars.')).toBeVisible();
    await climber.getByRole('radio', { name: /^4 stars/ }).click();
    expect(await faultsOn(climber)).toEqual([]);
    await button(climber, 'Send rating').click();
    await expect(
      climber.getByRole('group', { name: 'Your application' }).getByRole('img', { name: '4 out of 5 stars' }),
    ).toBeVisible();

    const hirer = await open(null, '/');
    await button(hirer, /^Owner/).click();
    await link(hirer, ME_TAB).click();
    await link(hirer, /^Rate Marek/).click();
    await hirer.getByRole('radio', { name: /^5 stars/ }).click();
    await field(hirer, 'Comment (optional)').fill('Neat on the chipper');
    await button(hirer, 'Send rating').click();
    await expect(link(hirer, /^Directory/)).toBeVisible();
    await expect(link(hirer, /^Rate Marek/)).toHaveCount(0);
    await expect(hirer.locator('main :focus')).toBeVisible();
    await link(hirer, /^Directory/).click();
    await hirer.getByRole('searchbox', { name: 'Search workers' }).fill('marek');
    await link(hirer, /Marek.*5\.0 from 1 rating/).click();
    await expect(shown(hirer, 'Neat on the chipper')).toBeVisible();
  });
});
