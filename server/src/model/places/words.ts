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

const SYNONYMS = `st saint sankt, st street, ste sainte, ft fort, mt mount, rd road, ln lane,
  dr drive doutor, sq square, av ave avda avenue avenida, bd blvd boulevard, football soccer,
  pitch court field, cafe coffee, gym fitness, 1er ier, 2 ii, 3 iii, 4 iv`
  .split(/,\s+/)
  .map((group) => group.split(' '));

const JOINING_WORDS = new Set('the of at in and de du des da do dos das del di no nr'.split(' '));

const STREET_WORDS = String.raw`street st road rd avenue ave av lane drive way square park boulevard
  blvd bd place rue rua avenida praca largo calle plaza via piazza strasse platz \d+(st|nd|rd|th)`;
const STREET_WORD = new RegExp(`^(${STREET_WORDS.replace(/\s+/g, '|')})$`);

export const wordsOf = (folded: string) => (folded ? folded.split(' ') : []);

export const synonymsOf = (word: string) =>
  SYNONYMS.flatMap((group) => (group.includes(word) ? group.filter((s) => s !== word) : []));

export const hasDigit = ({ text }: Pick<QueryWord, 'text'>) => /\d/.test(text);

export const isJoiningWord = ({ text }: QueryWord) => JOINING_WORDS.has(text);

export const isStreetWord = ({ text }: QueryWord) => STREET_WORD.test(text);

/** "12 Avenue de" names nothing in particular. */
export const saysSomething = (words: QueryWord[]) =>
  words.some((word) => !isStreetWord(word) && !isJoiningWord(word) && !hasDigit(word));

/** Most names, which need no more than lower case. */
const PLAIN_WORDS = /^[A-Za-z]+( [A-Za-z]+)*$/;
const APOSTROPHES = /['’‘`ʻʼ]/g;

/** The ways to type these names, folded. "St John's" is also "st johns", and "Köln" "koeln". */
export function nameForms(names: Iterable<string>): string[] {
  const forms = new Set<string>();
  for (const name of names) {
    const isPlain = PLAIN_WORDS.test(name);
    forms.add(isPlain ? name.toLowerCase() : foldForSearch(name));
    const respelled = isPlain ? name : name.replace(APOSTROPHES, '').replace(/[äöü]/gi, '$&e');
    if (respelled !== name) forms.add(foldForSearch(respelled));
  }
  forms.delete('');
  return [...forms];
}

function mistypedFit(typed: string, word: string) {
  const start = word.slice(0, 2);
  if (!start.includes(typed.charAt(0)) && !start.includes(typed.charAt(1))) return FIT.none;
  let at = 0;
  while (typed[at] === word[at]) at += 1;
  const [wrong, after] = [typed.charAt(at), typed.slice(at + 1)];
  const [right, rest] = [word.charAt(at), word.slice(at)];
  const swapped = after.charAt(0) + wrong + after.slice(1);
  const mended = [after, right + after, right + wrong + after, swapped];
  if (mended.includes(rest)) return FIT.mistyped;
  return mended.some((ending) => rest.startsWith(ending)) ? FIT.mistypedStart : FIT.none;
}

export const mayBeMistyped = (word: QueryWord) =>
  word.text.length >= SHORTEST_MISTYPED && !hasDigit(word);

export function wordFit(typed: QueryWord, word: string): number {
  if (word === typed.text || typed.synonyms.includes(word)) return FIT.whole;
  // House 1 is not the start of house 12.
  if (word.startsWith(typed.text)) {
    return hasDigit(typed) && /\d/.test(word.charAt(typed.text.length)) ? FIT.none : FIT.start;
  }
  return mayBeMistyped(typed) ? mistypedFit(typed.text, word) : FIT.none;
}
