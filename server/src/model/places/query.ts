// What was typed, as words. A set of them is a number, with one bit for each word.
import { foldForSearch } from '@nearby/core';
import { FIT, isJoiningWord, type QueryWord, synonymsOf, wordFit, wordsOf } from './words';

export interface TypedWord extends QueryWord {
  at: number;
  bit: number;
  isLast: boolean;
  /** Which stretch between spaces, and which between commas, it comes from. */
  token: number;
  part: number;
}

const MOST_WORDS = 20;
const COMMA = /[,;、，]$/;

export const setOf = (words: TypedWord[]) => words.reduce((set, { bit }) => set | bit, 0);

export class Query {
  readonly words: TypedWord[];
  private readonly tokens: string[];
  private readonly fits = new Map<string, { typed: TypedWord; fit: number }[]>();

  constructor(typed: string) {
    this.tokens = typed.match(/[^\s,;、，]+[\s,;、，]*/g)?.map((token) => token.trim()) ?? [];
    let commas = 0;
    const words = this.tokens.flatMap((written, token) => {
      const part = COMMA.test(written) ? commas++ : commas;
      return wordsOf(foldForSearch(written)).map((text) => ({ text, token, part }));
    });
    this.words = words.slice(0, MOST_WORDS).map(({ text, token, part }, at) => {
      const isLast = at === words.length - 1;
      return { text, synonyms: synonymsOf(text), at, bit: 1 << at, isLast, token, part };
    });
  }

  wordsIn = (set: number) => this.words.filter(({ bit }) => set & bit);

  /** The typed words that may stand for a word of the index. */
  fitsOf(word: string) {
    let fits = this.fits.get(word);
    if (fits) return fits;
    this.fits.set(word, (fits = []));
    for (const typed of this.words) {
      const fit = wordFit(typed, word);
      const least = isJoiningWord(typed) && !typed.isLast ? FIT.whole : FIT.mistypedStart;
      if (fit >= least) fits.push({ typed, fit });
    }
    return fits;
  }

  /** As it was typed, with the joining words that lead up to it and whatever was not read. */
  textOf(set: number): string {
    const kept = new Set<number>();
    for (const word of this.words.toReversed()) {
      if (set & word.bit || (isJoiningWord(word) && kept.has(word.token + 1))) kept.add(word.token);
    }
    const lastRead = this.words[MOST_WORDS - 1]?.token ?? Infinity;
    const tokens = this.tokens.filter((_, token) => kept.has(token) || token > lastRead);
    return tokens.join(' ').replace(/[\s,;、，]+$/, '');
  }
}
