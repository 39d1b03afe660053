// The terms under which a place is indexed: the starts of its words, each also joined to the cells
// that it lies in. A search costs as much as its terms have places, and so can stay among few.
import { foldForSearch, geohash, type Point } from '@nearby/core';
import { SHORTEST_MISTYPED, wordsOf } from '../words';

const STARTS = [1, 2, 3, 4, 6];
const LONG_STARTS = [4, 6];
const TYPO_KEY_LETTERS = 5;
/** In place of a cell, for what is found from anywhere. */
export const FAMOUS = '*';

const firstLetters = (word: string, count = 1) => [...word].slice(0, count).join('');
const startsOf = (words: string[], counts: number[]) =>
  words.flatMap((word) => counts.map((count) => firstLetters(word, count)));

/** The longest start of a typed word that is indexed. */
export function startOf(word: string) {
  const longest = STARTS.findLast((count) => count <= [...word].length);
  return firstLetters(word, longest);
}
/** One or two Latin letters begin too much to be looked for everywhere. */
export const isLong = (word: string) => Buffer.byteLength(word) > 2;
export const houseMark = (word: string) => `#${/\d{1,6}/.exec(word)?.[0] ?? ''}`;
export const cellMark = (cell: string) => `@${cell}`;
export const onStreet = (word: string) => `/${startOf(word)}`;

/** Two words that differ by one typo have one of these in common. */
export function typoKeys(word: string): string[] {
  const letters = [...firstLetters(word, TYPO_KEY_LETTERS)];
  const shortened = letters.map((_, index) => letters.toSpliced(index, 1).join(''));
  return [...shortened, ...(letters.length < TYPO_KEY_LETTERS ? [word] : [])].map(
    (key) => `~${key}`,
  );
}

// Folded words hold only letters and digits, so no term contains a quote or a backslash.
const quoted = (terms: string[]) => [...new Set(terms)].map((term) => `'${term}'`);
export const termList = (terms: string[]) => quoted(terms).join(' ');
export const anyOf = (terms: string[]) => `(${quoted(terms).join('|')})`;

interface Indexed {
  forms: string[];
  kindWords: string[];
  street: string;
  point: Point;
  houseNumber?: string;
  notable: boolean;
}

const joined = (starts: string[], ends: string[]) =>
  starts.flatMap((start) => ends.map((end) => start + end));

export function termsOf({ forms, kindWords, street, point, houseNumber, notable }: Indexed) {
  const words = [...new Set(forms.flatMap(wordsOf))];
  const cell = (precision: number) => cellMark(geohash(point, precision));
  if (houseNumber !== undefined) {
    const houses = joined(startsOf(words, LONG_STARTS), wordsOf(houseNumber).map(houseMark));
    return termList(joined(houses, ['', cell(4)]));
  }
  const areas = ['', cell(4), cell(5), ...(notable ? [FAMOUS] : [])];
  const starts = [...startsOf(words, STARTS), ...wordsOf(foldForSearch(street)).map(onStreet)];
  return termList([
    ...joined(starts, areas).filter(isLong),
    ...joined(startsOf(kindWords, LONG_STARTS), [...areas, cell(6)]),
    ...words.filter(({ length }) => length >= SHORTEST_MISTYPED).flatMap(typoKeys),
  ]);
}
