import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from './links';

const linksIn = (text) => splitLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  ['(see https://example.org/ash).', ['https://example.org/ash']],
  ['https://example.org/Ash_(tree)', ['https://example.org/Ash_(tree)']],
  ['(https://example.org/Ash_(tree))', ['https://example.org/Ash_(tree)']],
  [
    'http://example.org/a?b=1&c=2, or HTTPS://EXAMPLE.ORG!',
    ['http://example.org/a?b=1&c=2', 'HTTPS://EXAMPLE.ORG'],
  ],
  ['www.example.org\nexample.co.uk/trees', ['https://www.example.org', 'https://example.co.uk/trees']],
  ['Finished early.It was 2.5 m', []],
  ['wyn@example.org or mailto:wyn@example.org', []],
  ['javascript:alert(1) ftp://example.org file:///ash.txt data:text/html,ash', []],
])('the links in %j', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test('no text is lost or changed, and every link is a web address', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom(
      'https://',
      'ftp://',
      'javascript:',
      'www.',
      'example.org',
      '/',
      '(',
      ')',
      ' ',
      '\r\n',
      '🌳',
    ),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const text = pieces.join('');
      expect(
        splitLinks(text)
          .map((run) => run.text)
          .join(''),
      ).toBe(text);
      for (const href of linksIn(text)) expect(href).toMatch(/^https?:\/\//i);
    }),
    { seed: 11, numRuns: 500 },
  );
});
