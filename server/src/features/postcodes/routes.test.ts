import { createPostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import { expect, test } from 'vitest';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();
const find = (postcode: string) => server.client()('GET /postcodes/{postcode}', { params: { postcode } });
const fetchArea = (area: string) => fetch(`${server.url}/api/v1/postcode-areas/${area}`);

const ABERYSTWYTH = { postcode: 'SY23 1AA', latitude: 52.41, longitude: -4.08, admin_district: 'Ceredigion' };

test('finds an addition and a starter postcode without signing in', async () => {
  expect(await find('sy231aa')).toEqual(ABERYSTWYTH);
  expect(await find('YO1 7FR')).toEqual({
    postcode: 'YO1 7FR',
    latitude: expect.closeTo(53.96, 2),
    longitude: expect.closeTo(-1.09, 2),
    admin_district: 'York',
  });
});

test('a typo is a 404 that suggests the correction', async () => {
  expect(await refusalOf(find('Y01 7FR'))).toMatchObject({
    status: 404,
    detail: expect.stringContaining('Did you mean YO1 7FR?'),
  });
});

test('an area file is cacheable and holds the additions', async () => {
  const response = await fetchArea('SY');
  expect(response.headers.get('cache-control')).toMatch(/^public, max-age/);
  const browser = createPostcodeLookup(async () => new Uint8Array(await response.arrayBuffer()));
  expect(await browser.find('SY23 1AA')).toEqual({ found: true, record: ABERYSTWYTH });
});

test.each(['ZZ', 'constructor', '..%2Fofficial'])('there is no area %s', async (area) => {
  expect((await fetchArea(area)).status).toBe(404);
});
