import fc from 'fast-check';
import { expect, test } from 'vitest';
import { probesFor } from '../../src/model/places/imported/probes';
import { termsOf } from '../../src/model/places/imported/terms';
import { Query } from '../../src/model/places/query';
import { FIT, wordFit } from '../../src/model/places/words';

const wordOf = (typed: string) => new Query(typed).words[0]!;
const VENUE = { kindWords: [], street: '', point: { lat: 0, lon: 0 }, notable: false };

const mistypings = fc
  .tuple(fc.stringMatching(/^[a-f]{5,10}$/), fc.nat(), fc.constantFrom(...'abcxyz'), fc.nat(3))
  .map(([word, position, letter, kind]) => {
    const at = position % (word.length - 1);
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const typos = [
      before + after,
      before + letter + after,
      before + letter + word[at] + after,
      before + after[0] + word[at] + after.slice(1),
    ];
    return { word, typed: wordOf(typos[kind]!) };
  });

test('any one typo still fits the word, and shares an index term with it', () => {
  fc.assert(
    fc.property(mistypings, ({ word, typed }) => {
      expect(wordFit(typed, word)).toBeGreaterThanOrEqual(FIT.mistyped);
      const indexed = termsOf({ ...VENUE, forms: [word] });
      const wanted = probesFor([typed]).flat(2);
      expect(wanted.some((term) => indexed.includes(`'${term}'`))).toBe(true);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test.each([
  ['lisbxx', 'lisbon'],
  ['rom', 'ram'],
  ['1', '12'],
  ['1234', '1235'],
])('"%s" does not fit "%s"', (typed, word) => {
  expect(wordFit(wordOf(typed), word)).toBe(FIT.none);
});
