// Finds the words of the index that a typed word may stand for, as ranges of word ids.
import { at, firstPassing, type PackedTexts } from '../packed';
import type { Query, TypedWord } from '../query';
import { FIT_COST } from '../ranking';
import { FIT, mayBeMistyped } from '../words';
import type { TownIndex } from './townIndex';

const rangeOf = ({ bit }: TypedWord, fit: number, from: number, to = from + 1) => ({
  from,
  to,
  bit,
  cost: at(FIT_COST, fit),
  isFinished: fit === FIT.whole || fit === FIT.mistyped,
});
type WordRange = ReturnType<typeof rangeOf>;

/** Only the last few words that are in hardly any name are tried as typos. */
const TYPOS = { words: 2, inFewerNamesThan: 4, longest: 20 };

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяі',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

/** Below zero when the word sorts before all that begin with `start`, zero when it is one. */
function compareStart({ text, starts }: PackedTexts, word: number, start: string) {
  const offset = starts[word] ?? 0;
  const length = (starts[word + 1] ?? 0) - offset;
  for (let index = 0; index < start.length; index++) {
    if (index === length) return -1;
    const difference = text.charCodeAt(offset + index) - start.charCodeAt(index);
    if (difference !== 0) return difference;
  }
  return 0;
}

function wordsStarting(
  vocabulary: PackedTexts,
  start: string,
  within = { from: 0, to: vocabulary.starts.length - 1 },
) {
  const compare = (word: number) => compareStart(vocabulary, word, start);
  const from = firstPassing(within.from, within.to, (word) => compare(word) >= 0);
  if (from === within.to || compare(from) > 0) return { from, to: from, isWord: false };
  return {
    from,
    to: firstPassing(from, within.to, (word) => compare(word) > 0),
    isWord: at(vocabulary.starts, from + 1) - at(vocabulary.starts, from) === start.length,
  };
}

function mistypedRanges(vocabulary: PackedTexts, word: TypedWord) {
  const typed = word.text;
  const alphabet = [...(ALPHABETS.find((letters) => letters.includes(typed.charAt(0))) ?? '')];
  const ranges: WordRange[] = [];
  for (let cut = 0; cut <= typed.length; cut++) {
    const [before, wrong, after] = [typed.slice(0, cut), typed.charAt(cut), typed.slice(cut + 1)];
    const within = wordsStarting(vocabulary, before);
    if (within.from === within.to) break;
    const endings = [after, after.charAt(0) + wrong + after.slice(1)];
    for (const letter of alphabet) endings.push(letter + after, letter + wrong + after);
    for (const ending of endings) {
      const { from, to, isWord } = wordsStarting(vocabulary, before + ending, within);
      if (isWord) ranges.push(rangeOf(word, FIT.mistyped, from));
      // Without its last letter, a word is the start of far too many others.
      if (word.isLast && after && to > from)
        ranges.push(rangeOf(word, FIT.mistypedStart, from, to));
    }
  }
  return ranges.sort((a, b) => a.cost - b.cost);
}

export function wordRanges(vocabulary: PackedTexts, word: TypedWord) {
  return [...word.synonyms, word.text].flatMap((spelling) => {
    const { from, to, isWord } = wordsStarting(vocabulary, spelling);
    const whole = isWord ? [rangeOf(word, FIT.whole, from)] : [];
    const isBegun = word.isLast && spelling === word.text && to > from + whole.length;
    return isBegun ? [...whole, rangeOf(word, FIT.start, from + whole.length, to)] : whole;
  });
}

/** The rarest words first, and typos last. */
export function rangesToRead({ vocabulary, namesOfWord: { starts } }: TownIndex, query: Query) {
  const namesIn = (...ranges: WordRange[]) =>
    ranges.reduce((sum, { from, to }) => sum + at(starts, to) - at(starts, from), 0);
  const asTyped = query.words.map((word) => wordRanges(vocabulary, word));
  const mistyped = query.words
    .filter((word) => mayBeMistyped(word) && word.text.length <= TYPOS.longest)
    .filter((word) => namesIn(...(asTyped[word.at] ?? [])) < TYPOS.inFewerNamesThan)
    .slice(-TYPOS.words)
    .flatMap((word) => mistypedRanges(vocabulary, word));
  return [...asTyped.flat().sort((a, b) => namesIn(a) - namesIn(b)), ...mistyped];
}
