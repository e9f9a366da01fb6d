import { KIT_CATEGORIES } from '@treejobs/domain/listings/kinds';
import { expect, test } from 'vitest';
import { createRandom } from '../../demo/random';
import { expectNearestFirst, OUTWARD_CODES, someArea, someOf } from '../../testing/brute-force';
import { postListing } from '../../testing/listings';
import { addSubscriber } from '../../testing/members';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';

const server = serverForFile();

const WORDS = ['petrol', 'diesel', 'tracked', 'towed', 'Timberwolf', '100%'];
const CATEGORIES = Object.keys(KIT_CATEGORIES);
const UNITS = ['day', 'week', 'total'];

test('any search finds what brute force does, in order and on the map', async () => {
  const random = createRandom(150);
  const seller = await addSubscriber(server);
  const listings = [];
  for (let index = 0; index < 90; index++) {
    server.setTime(TEST_START + index);
    const priceUnit = random.pick(UNITS);
    const listing = await postListing(seller, {
      category: random.pick(CATEGORIES),
      mode: priceUnit === 'total' ? 'sale' : 'hire',
      priceUnit,
      pricePence: random.between(1, 5) * 1000,
      description: someOf(random, WORDS, 0.5).join(', '),
      title: 'Kit',
      postcode: random.pick(OUTWARD_CODES),
    });
    if (index % 9 > 0) listings.push(listing);
    else await seller.api('PATCH /listings/{id}', { params: listing, body: { status: 'withdrawn' } });
  }

  let total = 0;
  for (let search = 0; search < 50; search++) {
    const [category, words] = [someOf(random, CATEGORIES, 0.4), someOf(random, WORDS, 0.1)];
    const [mode, priceUnit] = [random.pick(['', '', 'hire', 'sale']), random.pick(['', '', '', ...UNITS])];
    const [min, max] = [random.pick([undefined, 2000]), random.pick([undefined, 2000, 4000])];
    const matches = listings.filter(
      (listing) =>
        (category.length === 0 || category.includes(listing.category)) &&
        [listing.mode, ''].includes(mode) &&
        [listing.priceUnit, ''].includes(priceUnit) &&
        listing.pricePence >= (min ?? 0) &&
        listing.pricePence <= (max ?? Infinity) &&
        words.every((word) => listing.description.includes(word)),
    );
    const filters = { category: category.join(), mode, priceUnit, minPricePence: min, maxPricePence: max };
    const query = { ...someArea(random), ...filters, q: words.join(' ').toUpperCase() };
    const found = await expectNearestFirst(seller, 'GET /listings', query, matches);

    const newest = await seller.api('GET /listings', { query: { ...query, sort: 'newest' } });
    expect(newest.items).toEqual(
      found.sort((a, b) => b.listedAt.localeCompare(a.listedAt)).slice(0, query.limit),
    );
    total += found.length;
  }
  expect(total).toBeGreaterThan(100);
});

test('a reversed price range is refused', async () => {
  const { api } = await addSubscriber(server);
  const problem = await refusalOf(api('GET /listings', { query: { minPricePence: 2, maxPricePence: 1 } }));
  expect(problem.errors).toMatchObject([{ field: 'maxPricePence' }]);
});
