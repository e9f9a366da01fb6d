import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toSearchText, toSignature } from './words';

const signatureOf = (text: string) => Object.values(toSignature(toSearchText(text))).map(BigInt);

function mayMatch(text: string, typed: string): boolean {
  const held = signatureOf(text);
  return signatureOf(typed).every((mask, column) => (held[column] & mask) === mask);
}

test('a signature never rules out the start of a word that is there', () => {
  const words = fc.array(fc.string({ unit: fc.constantFrom(...'abcdéŵZ019%-🌳'), minLength: 1 }), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(words, fc.nat(), fc.integer({ min: 1, max: 8 }), (all, which, length) => {
      const typed = [...all[which % all.length]].slice(0, length).join('');
      return mayMatch(all.join(' '), typed);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("it rules out nearly every long word that an advert's worth of text lacks", () => {
  const words = fc.sample(fc.noBias(fc.stringMatching(/^[a-z]{6}$/)), { seed: 1, numRuns: 550 });
  const text = words.splice(0, 50).join(' ');
  expect(words.filter((word) => mayMatch(text, word)).length).toBeLessThan(25);
});
