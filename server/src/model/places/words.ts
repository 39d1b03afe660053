// The words of a query or a name, and how closely one word fits another.
import { foldForSearch } from '@nearby/core';

export interface QueryWord {
  text: string;
  /** Whole words that mean the same: "st" is also "saint" and "street". */
  synonyms: readonly string[];
}

/** From worst to best. */
export const FIT = { none: 0, mistypedStart: 1, mistyped: 2, start: 3, whole: 4 } as const;

/** In a shorter word, one changed letter makes it another word. */
export const SHORTEST_MISTYPED = 4;

const MOST_QUERY_WORDS = 20;

const SYNONYMS = [
  'st saint sankt',
  'st street',
  'ste sainte',
  'ft fort',
  'mt mount',
  'rd road',
  'ln lane',
  'dr drive doutor',
  'sq square',
  'av ave avda avenue avenida',
  'bd blvd boulevard',
  '1er ier',
  '2 ii',
  '3 iii',
  '4 iv',
].map((group) => group.split(' '));

const JOINING_WORDS = new Set('the of at in and de du des da do dos das del di'.split(' '));

const STREET_WORDS = new Set(
  `street st road rd avenue ave av lane drive way square park boulevard blvd bd place rue rua
  avenida praca largo calle plaza via piazza strasse platz`.split(/\s+/),
);

export const wordsOf = (folded: string) => (folded ? folded.split(' ') : []);

export const queryWords = (text: string): QueryWord[] =>
  wordsOf(foldForSearch(text))
    .slice(0, MOST_QUERY_WORDS)
    .map((word) => ({
      text: word,
      synonyms: SYNONYMS.filter((group) => group.includes(word))
        .flat()
        .filter((synonym) => synonym !== word),
    }));

export const hasDigit = ({ text }: Pick<QueryWord, 'text'>) => /\d/.test(text);

export const isJoiningWord = ({ text }: QueryWord) => JOINING_WORDS.has(text);

export const isStreetWord = ({ text }: QueryWord) => STREET_WORDS.has(text);

/** "12 Avenue de" names nothing in particular. */
export const saysSomething = (words: QueryWord[]) =>
  words.some((word) => !isStreetWord(word) && !isJoiningWord(word) && !hasDigit(word));

/** Most names, which need no more than lower case. */
const PLAIN_WORDS = /^[A-Za-z]+( [A-Za-z]+)*$/;
const APOSTROPHES = /['’‘`ʻʼ]/g;

/** The distinct ways to type these names, folded. "St John's" is also "st johns". */
export function nameForms(names: Iterable<string>): string[] {
  const forms = new Set<string>();
  for (const name of names) {
    if (PLAIN_WORDS.test(name)) {
      forms.add(name.toLowerCase());
      continue;
    }
    forms.add(foldForSearch(name));
    const closedUp = name.replace(APOSTROPHES, '');
    if (closedUp !== name) forms.add(foldForSearch(closedUp));
  }
  forms.delete('');
  return [...forms];
}

function mistypedFit(typed: string, word: string) {
  let at = 0;
  while (typed[at] === word[at]) at += 1;
  const [before, after] = [typed.slice(0, at), typed.slice(at + 1)];
  const right = word.charAt(at);
  const mended = [
    before + after,
    before + right + after,
    before + right + typed.slice(at),
    before + after.charAt(0) + typed.charAt(at) + after.slice(1),
  ];
  if (mended.includes(word)) return FIT.mistyped;
  return mended.some((start) => word.startsWith(start)) ? FIT.mistypedStart : FIT.none;
}

export const mayBeMistyped = (word: QueryWord) =>
  word.text.length >= SHORTEST_MISTYPED && !hasDigit(word);

export function wordFit(typed: QueryWord, word: string, allowTypo = false): number {
  if (word === typed.text || typed.synonyms.includes(word)) return FIT.whole;
  // House 1 is not the start of house 12.
  if (word.startsWith(typed.text)) {
    return hasDigit(typed) && /\d/.test(word.charAt(typed.text.length)) ? FIT.none : FIT.start;
  }
  return allowTypo && mayBeMistyped(typed) ? mistypedFit(typed.text, word) : FIT.none;
}
