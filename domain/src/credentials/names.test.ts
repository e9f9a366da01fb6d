import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CREDENTIAL_TYPES, credentialType, fullName, REQUIRABLE_TYPES, shortName } from './catalogue';
import { matchName, readRequirements, searchTypes } from './names';
import { resolveType } from './resolve-type';

function read(typed: string) {
  const match = matchName(typed);
  return [match.kind, ...('types' in match ? match.types.map(({ id }) => id) : [])].join(' ');
}

describe('the catalogue', () => {
  it('has each id once, and refers only to its own ids', () => {
    const ids = CREDENTIAL_TYPES.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    const referred = CREDENTIAL_TYPES.flatMap(({ covers = [], needs = [] }) => [...covers, ...needs]);
    expect(ids).toEqual(expect.arrayContaining(referred));
  });

  it('lists everything that a type covers, since covering is not followed in steps', () => {
    for (const { covers = [] } of CREDENTIAL_TYPES) {
      expect(covers).toEqual(
        expect.arrayContaining(covers.flatMap((id) => credentialType(id)?.covers ?? [])),
      );
    }
  });

  it('reads every name of a type back as that type', () => {
    for (const type of CREDENTIAL_TYPES) {
      for (const name of [type.id, type.label, shortName(type), fullName(type), ...type.aliases]) {
        expect(resolveType({ type: name, category: type.category }), name).toMatchObject({ type: type.id });
      }
    }
  });
});

describe('matchName', () => {
  it.each([
    [' cs-38 ', 'cs38'],
    ['NPTC 38', 'cs38'],
    ['NPTC CS38 ticket', 'cs38'],
    ['City & Guilds 0020-13', 'cs38'],
    ['20-13', 'cs38'],
    ['Lantra Level 2 Award in Tree Climbing & Aerial Rescue', 'cs38'],
    ['CS3031', 'cs30 cs31'],
    ['CS30-31', 'cs30 cs31'],
    ['CS30/31/38/39', 'cs30 cs31 cs38 cs39'],
    ['cs30, cs31 and cs38', 'cs30 cs31 cs38'],
    ['NPTC 30 31 38', 'cs30 cs31 cs38'],
    ['CS38, EFAW+F, PTS', 'cs38 efaw_f pts'],
    ['CS38 + FAW', 'cs38 faw'],
    ['IPAF 3a/3b', 'ipaf_3a ipaf_3b'],
    ['UA2.1, 2.2', 'ua2_1 ua2_2'],
    ['PA1 & PA6A', 'pa1 pa6'],
    ['efaw + f', 'efaw_f'],
    ['LISS/CSCS', 'liss'],
    ['CSCS card', 'cscs'],
    ['Employer’s liability', 'employers_liability'],
    ['Chipper', 'chipper'],
  ])('is sure that %j is %s', (typed, ids) => {
    expect(read(typed)).toBe(`exact ${ids}`);
  });

  it.each([
    ['202', 'cs30 cs31 cs30_31'],
    ['NPTC unit 201', 'cs30 cs30_31 brushcutter'],
    ['206', 'cs38'],
    ['206 + 306', 'cs38'],
    ['38', 'cs38'],
    ['0021-10', 'cs47'],
    ['0021-02', 'cs34 cs35'],
    ['CS30.1', 'cs30'],
    ['CS30-32', 'cs30 cs32'],
    ['CS38 refresher', 'cs38'],
    ['Lantra ITA CS30', 'cs30'],
    ['CS38/99', 'cs38'],
    ['UA2.2/3', 'ua2_2'],
    ['First aid', 'efaw faw efaw_f faw_f'],
    ['IPAF', 'ipaf_1a ipaf_1b ipaf_3a ipaf_3b'],
    ['FISA', 'fisa_refresher fisa'],
  ])('only suggests for %j', (typed, ids) => {
    expect(read(typed)).toBe(`candidates ${ids}`);
  });

  it.each(['', '/', 'NPTC', 'CS99', 'CS3', 'CS380', 'Basket weaving', 'constructor'])(
    'does not know %j',
    (typed) => {
      expect(read(typed)).toBe('unknown');
    },
  );

  it('never matches a bare unit number', () => {
    for (let unit = 1; unit < 400; unit++) {
      expect([read(`${unit}`), read(`Unit ${unit}`)].join(), `${unit}`).not.toContain('exact');
    }
  });

  it('reads any list of CS codes, whatever separates them', () => {
    const codes = fc.uniqueArray(fc.constantFrom(30, 31, 32, 38, 39, 40, 41), { minLength: 1 });
    const separator = fc.constantFrom('/', ', ', ' ', ' & ', '+', ', CS', '');
    fc.assert(
      fc.property(codes, separator, (numbers, between) => {
        expect(read(`Cs ${numbers.join(between)}`)).toBe(`exact ${numbers.map((n) => `cs${n}`).join(' ')}`);
      }),
      { seed: 38 },
    );
  });
});

describe('searchTypes', () => {
  const search = (typed: string) => searchTypes(typed).map(({ id }) => id);

  it('offers everything until something is typed', () => {
    expect(searchTypes(' ')).toEqual(CREDENTIAL_TYPES);
  });

  it('puts the match first, then names with words that start as typed', () => {
    expect(search('chipper')).toEqual(['chipper', 'chipper_machine']);
    expect(search('resc aer')).toEqual(['cs38']);
    expect(search('cs 4')).toContain('cs41');
    expect(search('zzz')).toEqual([]);
  });

  it('keeps to the types that it is given', () => {
    expect(searchTypes('harness', REQUIRABLE_TYPES).map(({ id }) => id)).toEqual(['cs39']);
  });
});

describe('readRequirements', () => {
  it('expands lists and the combined award, and drops repeats and blanks', () => {
    expect(readRequirements(['cs30_31', ' ', 'CS31/38', 'EFAW+F'])).toEqual({
      ids: ['cs30', 'cs31', 'cs38', 'efaw_f'],
    });
  });

  it.each([
    ['202', 'CS31 Felling small trees'],
    ['chainsaw', 'CS30 Chainsaw maintenance'],
    ['harness', '"harness" isn\'t in our list'],
    ['other', '"other" isn\'t in our list'],
  ])('says why it refuses %j', (name, reason) => {
    expect(readRequirements(['cs38', name])).toEqual({ message: expect.stringContaining(reason) });
  });
});
