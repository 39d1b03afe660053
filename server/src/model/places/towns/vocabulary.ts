// Finds the words of the index that a typed word may stand for, as ranges of word ids.
import { at, firstPassing, type PackedTexts } from '../packed';
import { FIT, type QueryWord } from '../words';

export interface WordRange {
  from: number;
  to: number;
  fit: number;
}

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

export function mistypedRanges(vocabulary: PackedTexts, typed: string, unfinished: boolean) {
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
      if (isWord) ranges.push({ from, to: from + 1, fit: FIT.mistyped });
      // Without its last letter, a word is the start of far too many others.
      if (unfinished && after && to > from) ranges.push({ from, to, fit: FIT.mistypedStart });
    }
  }
  return ranges.sort((a, b) => b.fit - a.fit);
}

export function wordRanges(vocabulary: PackedTexts, word: QueryWord, unfinished: boolean) {
  const ranges: WordRange[] = [];
  for (const spelling of [...word.synonyms, word.text]) {
    const { from, to, isWord } = wordsStarting(vocabulary, spelling);
    if (isWord) ranges.push({ from, to: from + 1, fit: FIT.whole });
    if (unfinished && spelling === word.text && to > from + Number(isWord)) {
      ranges.push({ from: from + Number(isWord), to, fit: FIT.start });
    }
  }
  return ranges;
}

/** Both kinds of list have their best fits first. */
export function fitIn(ranges: readonly WordRange[], word: number): number {
  for (const { from, to, fit } of ranges) if (word >= from && word < to) return fit;
  return FIT.none;
}
