import { LISTING_LIMITS } from '@treejobs/domain/listings/kinds';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../platform/clock';
import { A_LISTING, postListing } from '../../testing/listings';
import { addMember, addSubscriber, lapse } from '../../testing/members';
import { refusalOf, serverForFile, TEST_START } from '../../testing/test-server';
import { download, picture, upload } from '../../testing/uploads';
import { postListing as insertListing } from './edit';
import { listingQuote } from './quote';

const server = serverForFile();

const edit = ({ api }, { id }, body) => api('PATCH /listings/{id}', { params: { id }, body });
const view = ({ api }, { id }, query = {}) => api('GET /listings/{id}', { params: { id }, query });
const idsFound = async ({ api }, query) => (await api('GET /listings', { query })).items.map(({ id }) => id);
const addPhoto = async (member) => (await upload(member, 'photo', await picture().jpeg().toBuffer())).url;

test('a free member sees a listing in full, but for its postcode', async () => {
  const [seller, free] = [await addSubscriber(server, 'Siân Seller'), await addMember(server)];
  const listing = await postListing(seller, { category: 'Stump grinder', postcode: 'sy231aa' });
  expect(listing).toMatchObject({ category: 'stumpGrinder', status: 'active', postcode: 'SY23 1AA' });
  expect(listing.seller).toMatchObject({ id: seller.id, displayName: 'Siân Seller', rating: { count: 0 } });
  expect(await view(free, listing)).toEqual({ ...listing, postcode: null });
});

describe('where the kit is kept', () => {
  /** The two real postcodes of an outward code that are furthest apart, of those tried. */
  async function farApartIn(outward: string) {
    const guesses = [...'0123456789'].flatMap((digit) =>
      [...'ABDEHJLNPRSTU'].map((a) => `${outward} ${digit}${a}A`),
    );
    const found = await Promise.all(guesses.map((guess) => server.services.postcodes.find(guess)));
    const units = found.flatMap(({ record }) => record ?? []).sort((a, b) => a.latitude - b.latitude);
    return [units[0], units.at(-1)];
  }

  test("can't be told apart within an outward code, by any figure, cursor or word", async () => {
    const [seller, thief] = [await addSubscriber(server), await addSubscriber(server)];
    const [south, north] = await farApartIn('SY20');
    expect(north.latitude - south.latitude).toBeGreaterThan(0.1);
    const listing = await postListing(seller, { postcode: south.postcode, title: 'Hideaway' });
    const twin = await postListing(seller, { postcode: north.postcode, title: 'Hideaway' });

    async function allThatCanBeSeen() {
      const seen = [];
      for (const { latitude: lat, longitude: lng, postcode } of [south, north]) {
        const query = { lat, lng, q: 'hideaway' };
        const first = await thief.api('GET /listings', { query: { ...query, limit: 1 } });
        seen.push(
          first,
          await thief.api('GET /listings', { query: { ...query, cursor: first.nextCursor } }),
          await thief.api('GET /listings/pins', { query }),
          await idsFound(thief, { ...query, maxMiles: 5 }),
          await idsFound(thief, { lat, lng, q: postcode }),
        );
        const details = await view(thief, listing, { lat, lng });
        expect(await view(thief, twin, { lat, lng })).toEqual({ ...details, id: twin.id });
        seen.push(details);
      }
      return seen;
    }

    const before = await allThatCanBeSeen();
    expect(before[2].items).toEqual([{ lat: listing.lat, lng: listing.lng, count: 2 }]);
    expect(JSON.stringify(before)).not.toContain('SY20');
    await edit(seller, listing, { postcode: north.postcode });
    await edit(seller, twin, { postcode: south.postcode });
    expect(await allThatCanBeSeen()).toEqual(before);
  });

  test('moves with the postcode to another outward code', async () => {
    const seller = await addSubscriber(server);
    const moved = await edit(seller, await postListing(seller), { postcode: 'EH10' });
    expect(moved.lat).toBeCloseTo(55.9, 1);
    expect(await idsFound(seller, { lat: 55.9, lng: -3.2, q: moved.district })).toEqual([moved.id]);
  });
});

test.each([
  [{ mode: 'sale' }, 'priceUnit'],
  [{ priceUnit: 'total' }, 'priceUnit'],
  [{ pricePence: 0 }, 'pricePence'],
  [{ title: '  ' }, 'title'],
  [{ category: 'boat' }, 'category'],
  [{ postcode: 'Y01 7FR' }, 'postcode'],
  [{ photoUrls: ['https://example.com/chipper.jpg'] }, 'photoUrls'],
  [{ photoUrls: Array(LISTING_LIMITS.photos + 1).fill('x') }, 'photoUrls'],
])('%j is refused beside %s, on a new listing and on an edit', async (fields, field) => {
  const seller = await addSubscriber(server);
  const listing = await postListing(seller);
  for (const request of [() => postListing(seller, fields), () => edit(seller, listing, fields)]) {
    expect(await refusalOf(request())).toMatchObject({ code: 'invalid_input', errors: [{ field }] });
  }
  expect((await seller.api('GET /listings/mine', {})).items).toHaveLength(1);
  expect(await view(seller, listing)).toEqual(listing);
});

test('photos keep their order, must be my own, and are deleted once nothing shows them', async () => {
  const [seller, other] = [await addSubscriber(server), await addSubscriber(server)];
  const [front, side, shared] = [await addPhoto(seller), await addPhoto(seller), await addPhoto(seller)];
  const listing = await postListing(seller, { photoUrls: [side, shared, front] });
  await postListing(seller, { photoUrls: [shared] });
  expect((await refusalOf(postListing(other, { photoUrls: [front] }))).code).toBe('invalid_input');
  expect((await edit(seller, listing, { pricePence: 12_050 })).photoUrls).toEqual([side, shared, front]);

  await edit(seller, listing, { photoUrls: [front] });
  expect((await download(server, side)).status).toBe(404);
  expect((await download(server, shared)).status).toBe(200);
  const quote = { sellerId: seller.id, title: A_LISTING.title, priceText: '£120.50 a day', photoUrl: front };
  expect(await listingQuote(server.services.db, listing.id)).toEqual(quote);
});

test('a withdrawn listing leaves the market, and counts as new again only after a week', async () => {
  const seller = await addSubscriber(server);
  const listing = await postListing(seller, { title: 'Yo-yo' });
  const mine = async (status) => (await seller.api('GET /listings/mine', { query: { status } })).items.length;
  await edit(seller, listing, { status: 'withdrawn' });
  expect(await idsFound(seller, { q: 'yo-yo' })).toEqual([]);
  expect(await listingQuote(server.services.db, listing.id)).toBeUndefined();
  expect([await mine('active'), await mine('withdrawn')]).toEqual([0, 1]);

  server.setTime(TEST_START + DAY_MS);
  expect((await edit(seller, listing, { status: 'active' })).listedAt).toBe(listing.listedAt);
  await edit(seller, listing, { status: 'withdrawn' });
  server.setTime(TEST_START + 7 * DAY_MS);
  expect((await edit(seller, listing, { status: 'active' })).listedAt).toBe('2027-07-08T09:00:00.000Z');
  await lapse(server, seller);
  expect(await idsFound(seller, { q: 'yo-yo' })).toEqual([listing.id]);
});

test('requests sent together stop at the limit of listings, and My listings pages through them all', async () => {
  const seller = await addSubscriber(server);
  await server.services.db.transaction().execute(async (db) => {
    for (let count = 2; count < LISTING_LIMITS.activeEach; count++) {
      await insertListing({ ...server.services, db }, seller.id, { ...A_LISTING, postcode: 'TR1' });
    }
  });
  const tries = await Promise.allSettled([1, 2, 3, 4, 5].map(() => postListing(seller)));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);

  const first = await seller.api('GET /listings/mine', { query: { limit: 100 } });
  const second = await seller.api('GET /listings/mine', { query: { limit: 100, cursor: first.nextCursor } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(LISTING_LIMITS.activeEach);
  expect(second.nextCursor).toBeNull();
});
