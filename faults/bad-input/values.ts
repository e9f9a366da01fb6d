/** What takes the place of one part of a valid request. */
import fc from 'fast-check';

export const SEED = Number(process.env.SEED ?? 1);

/** JSON or a piece of an address, exactly as it is to be sent. */
export class Verbatim {
  constructor(readonly text: string) {}
}

const base64 = (text: string) => Buffer.from(text).toString('base64url');
const signedWith = (header: unknown) => `${base64(JSON.stringify(header))}.${base64('{}')}.${base64('x')}`;
export const nested = (depth: number) => new Verbatim('['.repeat(depth) + ']'.repeat(depth));

export const TEXTS = [
  '',
  ' \t\n',
  '\0',
  'oak\0ash',
  'oak\ud800',
  '\u202e\u200b\uffff',
  'İßﬃ𝕏 👨‍👩‍👧 木',
  `'"; -- %_\\ & | ! :* ( <b>$& {{x}} ?`,
  '__proto__',
  'constructor',
  'a\r\nBcc: b@example.com',
  '../../x',
  '00000000-0000-4000-8000-000000000000',
  // Within most limits by characters, and past what an index can hold by bytes.
  Array.from(
    { length: 60 },
    (_, at) => `e${String.fromCodePoint(0x1d167 + (at % 3), 0x300 + at).repeat(5)}`,
  ).join(''),
  'x'.repeat(3000),
];

export const LONG_TEXTS = [
  `${'a'.repeat(200_000)}!`,
  `1${' '.repeat(200_000)}x`,
  `a${'\u0301'.repeat(100_000)}`,
];

export const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e21, 1e308];
export const NUMERALS = ['NaN', 'Infinity', '-0', '0x10', '1e3', '٣', '9'.repeat(400)];

export const DAYS = [
  '0000-00-00',
  '0001-01-01',
  '1900-01-01',
  '1969-12-31',
  '2027-02-29',
  '2028-02-29',
  '2099-12-31',
  '2199-12-31',
  '9999-12-31',
  '+275760-09-13',
  '2027-07-01T25:61:00Z',
];

export const CURSORS = [...NUMBERS, ...NUMERALS, -(2 ** 31) - 1, 1 - 2 ** 53]
  .map((value) => `${value} a`)
  .concat('1 \0', '1', '1 2 3', '[1,2]')
  .map(base64);

export const TOKENS = [
  null,
  {},
  { alg: 'none' },
  { alg: 'ES256', x5c: [1, null, {}] },
  { alg: 'ES256', x5c: ['', 'AA', '\0'] },
  { alg: 'RS256', kid: {} },
].map(signedWith);

export const WRONG_TYPES: unknown[] = [
  true,
  [],
  [null],
  {},
  { toString: 1, length: 1e9 },
  new Verbatim('1e999'),
  nested(20_000),
];

/** Bytes that aren't UTF-8, half a surrogate pair, and an escape that is cut short. */
export const ESCAPES = ['%ff%fe', '%ed%a0%80', '%', '%2e%2e%2f'].map((text) => new Verbatim(text));

export const HEADERS = {
  authorization: ['Bearer', 'Bearer ÿþ', ...TOKENS.map((token) => `Bearer ${token}`)],
  'content-type': ['text/plain', 'application/json; charset=utf-16', 'multipart/form-data', ';'],
  'content-encoding': ['gzip'],
  'accept-encoding': [';q=,,*;q=x'],
  range: ['bytes=9999999999-', 'bytes=5-1,x'],
  'if-none-match': ['"'],
  'user-agent': ['ÿ('.repeat(3000)],
  origin: ['null', 'http://['],
};

let draws = 0;

/** Each call draws afresh, and the same seed gives the same run. */
export const draw = <Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number) =>
  fc.sample(arbitrary, { seed: SEED * 1_000_000 + draws++, numRuns });

export const someOf = <Value>(values: Value[], count: number): Value[] =>
  draw(fc.subarray(values, { minLength: count, maxLength: count }), 1).flat() as Value[];

export const randomValues = () => [...draw(fc.string({ unit: 'binary' }), 1), ...draw(fc.jsonValue(), 1)];
