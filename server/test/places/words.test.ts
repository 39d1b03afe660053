import fc from 'fast-check';
import { expect, test } from 'vitest';
import { termQueries, termsOf } from '../../src/model/places/imported/terms';
import { FIT, queryWords, wordFit } from '../../src/model/places/words';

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
    return { word, typed: queryWords(typos[kind]!)[0]! };
  });

test('any one typo still fits the word, and shares an index term with it', () => {
  fc.assert(
    fc.property(mistypings, ({ word, typed }) => {
      expect(wordFit(typed, word, true)).toBeGreaterThanOrEqual(FIT.mistyped);
      const indexed = termsOf({ forms: [word], point: { lat: 0, lon: 0 }, notable: false });
      const [wanted] = termQueries({ words: [typed], allowTypo: true }).wide.split('&');
      expect(wanted!.match(/'.+?'/g)!.some((term) => indexed.includes(term))).toBe(true);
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
  expect(wordFit(queryWords(typed)[0]!, word, true)).toBe(FIT.none);
});
