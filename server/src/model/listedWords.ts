// Finds the words of an English profanity list in a text, however they are disguised.
import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type MatchPayload,
} from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Spellings that count in any compound: a few short ones, and nearly all of five letters or more. */
const UNMISTAKABLE = /boob|fuck|porn|slut|^(?!penis|pussy|shiit).{5}/i;
const BEGINNING = /^(|bat|big|bull|dip|dog|dumb|gang|horse|jack|mother)$/i;
const ENDING =
  /^(|e?d|ers?|e?s|y|ing|ots?|(bag|faced?|hat|head|hole|hub|pic|shot|show|star|s?ucker)s?)$/i;

/** The library also finds its words inside names and harmless words: Fukuoka, Anusha, cumin. */
function isWordOfItsOwn(text: string, { startIndex, endIndex }: MatchPayload) {
  const found = text.slice(startIndex, endIndex + 1);
  const before = text.slice(0, startIndex).split(/\P{L}/u).at(-1) ?? '';
  // A last letter that is drawn out belongs to the word.
  const after = /^(.)\1*(\p{L}*)/isu.exec(text.slice(endIndex))?.[2] ?? '';
  return UNMISTAKABLE.test(found) || (BEGINNING.test(before) && ENDING.test(after));
}

/** In the list's own spellings. */
export function listedWordsIn(text: string) {
  const visible = text.replace(/\p{Cf}/gu, '');
  const words = matcher
    .getAllMatches(visible, true)
    .filter((match) => isWordOfItsOwn(visible, match))
    .map(
      (match) => englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord,
    );
  return [...new Set(words)];
}
