import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readArea } from './area-reader';
import { createAreaWriter } from './area-writer';
import { createPostcodeLookup } from './lookup';

const unit = (postcode: string, latitude = 52.41, longitude = -4.08, admin_district = 'Ceredigion') => ({
  postcode,
  latitude,
  longitude,
  admin_district,
});

function areaFile(units) {
  const writer = createAreaWriter();
  units.forEach(writer.add);
  return writer.finish().bytes;
}

const AREAS = {
  SY: areaFile([
    unit('SY23 1AA'),
    unit('SY23 1AB', 52.42, -4.07),
    unit('SY23 4ZZ', 52.46, -3.97, 'Powys'),
    unit('SY2 1AA', 52.7, -2.73, 'Shropshire'),
  ]),
  YO: areaFile([unit('YO1 7FR', 53.96, -1.08, 'York')]),
};
const postcodes = createPostcodeLookup(async (area) => AREAS[area]);

async function suggestionsFor(typed: string) {
  const result = await postcodes.find(typed);
  expect(result.found).toBe(false);
  return result.suggestions.map(({ postcode }) => postcode);
}

describe('finding', () => {
  test.each([
    'SY23 1AA',
    'sy231aa',
    '  Sy23   1aA\n',
    'SY 23 1 AA',
    'SY23\u00a01AA\u200b',
    'SY23-1AA',
    'SY23 1AA.',
  ])('%j is SY23 1AA', async (typed) => {
    expect(await postcodes.find(typed)).toEqual({ found: true, record: unit('SY23 1AA') });
  });

  test('an outward code is the mean of its units, in their commonest district', async () => {
    expect(await postcodes.find('sy23')).toEqual({ found: true, record: unit('SY23', 52.43, -4.04) });
  });

  test('loads only the area typed, once, and tries again after a failure', async () => {
    const asked = [];
    const flaky = createPostcodeLookup(async (area) => {
      if (asked.push(area) === 1) throw new Error('No signal');
      return AREAS[area];
    });
    await expect(flaky.find('SY23 1AA')).rejects.toThrow('No signal');
    expect((await flaky.find('SY23 1AA')).found).toBe(true);
    expect((await flaky.find('SY2 1AA')).found).toBe(true);
    expect(asked).toEqual(['SY', 'SY']);
  });
});

describe('refusing', () => {
  test.each([
    ['Y01 7FR', 'YO1 7FR'],
    ['SY23 IAA', 'SY23 1AA'],
    ['SY2£ 1AA', 'SY23 1AA'],
    ['5y23 laa', 'SY23 1AA'],
    ['SY23/1AA', 'SY23 1AA'],
    ['SY2- 1AA', 'SY2 1AA'],
    ['SY2 3', 'SY23'],
  ])('%s is not accepted, and %s is only suggested', async (typed, meant) => {
    expect(await suggestionsFor(typed)).toEqual([meant]);
  });

  test('a missing unit offers its outward code', async () => {
    expect(await suggestionsFor('SY23 2XX')).toEqual(['SY23']);
    expect((await postcodes.find('SY23 2XX')).message).toMatch(/can't find SY23 2XX.*use SY23 as/);
  });

  test.each(['', 'Aberystwyth', 'ZZ9 9ZZ', 'constructor', '1'.repeat(5000)])(
    'text %# has no suggestion',
    async (typed) => {
      expect(await suggestionsFor(typed)).toEqual([]);
    },
  );

  test('says so when the data leaves out Northern Ireland', async () => {
    expect((await postcodes.find('BT1 5GS')).message).toContain('Northern Ireland');
  });
});

test('an area file gives back every unit as it was written', () => {
  const degrees = (min, max) =>
    fc.integer({ min: min * 10_000, max: max * 10_000 }).map((steps) => steps / 10_000);
  const anyUnit = fc.record({
    postcode: fc.stringMatching(/^W[12][A1]? [0-9][A-Z]{2}$/),
    latitude: degrees(49, 61),
    longitude: degrees(-9, 2),
    admin_district: fc.constantFrom('Ynys Môn', 'Powys', 'Bournemouth, Christchurch and Poole'),
  });
  fc.assert(
    fc.property(fc.array(anyUnit, { size: 'large' }), (units) => {
      const area = readArea(areaFile(units));
      const latest = new Map(units.map((each) => [each.postcode, each]));
      const listed = new Map();
      area.forEachUnit((each) => listed.set(each.postcode, each));
      expect(listed).toEqual(latest);
      for (const [postcode, expected] of latest) {
        const [outward, inward] = postcode.split(' ');
        expect(area.find({ outward, inward })).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});
