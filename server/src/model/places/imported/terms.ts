// The terms under which a place is indexed, and the text queries that find it by them.
// They only narrow the candidates: names are compared in full afterwards.
import { geohash, type Point } from '@nearby/core';
import { hasDigit, mayBeMistyped, type QueryWord, SHORTEST_MISTYPED, wordsOf } from '../words';
import { cellsAround } from './shapes';

const LONGEST_START = 6;
const TYPO_KEY_LETTERS = 5;
/** Everything but house numbers, which would crowd out their own street. */
const NAMED = '+';
const NOTABLE = '*';
/** Around a town, widest first. */
const RINGS = [
  { km: 40, precision: 3 },
  { km: 12, precision: 4 },
  { km: 2, precision: 5 },
];

const startOf = (word: string, letters = LONGEST_START) => [...word].slice(0, letters).join('');
const houseTerm = (word: string) => `#${/\d{1,6}/.exec(word)?.[0] ?? ''}`;
const cellTerm = (cell: string) => `@${cell}`;

/** Two words that differ by one typo have one of these in common. */
function typoKeys(word: string): string[] {
  const letters = [...startOf(word, TYPO_KEY_LETTERS)];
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
  point: Point;
  houseNumber?: string;
  notable: boolean;
}

export function termsOf({ forms, point, houseNumber, notable }: Indexed): string {
  const words = [...new Set(forms.flatMap(wordsOf))];
  return termList([
    ...words.flatMap((word) =>
      Array.from({ length: LONGEST_START }, (_, n) => startOf(word, n + 1)),
    ),
    ...words.filter(({ length }) => length >= SHORTEST_MISTYPED).flatMap(typoKeys),
    ...RINGS.map(({ precision }) => cellTerm(geohash(point, precision))),
    ...(houseNumber === undefined ? [NAMED] : wordsOf(houseNumber).map(houseTerm)),
    ...(notable ? [NOTABLE] : []),
  ]);
}

const ringsAround = (point: Point) =>
  RINGS.map(({ km, precision }) => anyOf(cellsAround(point, km, precision).map(cellTerm)));

export interface TermSearch {
  words: QueryWord[];
  near?: Point;
  /** Only the surroundings of `near`. */
  nearOnly?: boolean;
  allowTypo?: boolean;
}

/** `wide` finds every candidate. When that is too many, `narrow` keeps the likeliest among them. */
export function termQueries({ words, near, nearOnly, allowTypo }: TermSearch) {
  const rings = near ? ringsAround(near) : [];
  const wide = [
    ...words.map((word) =>
      anyOf([
        ...[word.text, ...word.synonyms].map((spelling) => startOf(spelling)),
        ...(allowTypo && mayBeMistyped(word) ? typoKeys(word.text) : []),
      ]),
    ),
    anyOf([NAMED, ...words.filter(hasDigit).map(({ text }) => houseTerm(text))]),
    ...(nearOnly ? rings.slice(0, 1) : []),
  ].join('&');
  return { wide, narrow: [anyOf([NOTABLE]), ...rings] };
}
