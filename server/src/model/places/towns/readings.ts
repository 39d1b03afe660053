// The ways to read some words as a town's name with its region or country: "portland or".
import { at } from '../packed';
import { FIT, type QueryWord, wordFit } from '../words';
import type { TownIndex } from './townIndex';
import { wordRanges } from './vocabulary';

export interface Reading {
  town: QueryWord[];
  /** With words for an area: what they cost a town, and Infinity for one that is elsewhere. */
  areaPenalty?: (town: number) => number;
}

const MOST_AREA_WORDS = 6;
const PENALTY = { afterTown: 0.2, beforeTown: 0.5, unfinished: 0.8 };

function areaPenalties(index: TownIndex, typed: QueryWord[], base: number, last?: QueryWord) {
  const known = new Map<number, number>();
  const penaltyOf = (words: string[], word: QueryWord) => {
    if (words.includes(word.text)) return 0;
    const begun = word === last && words.some((other) => wordFit(word, other) === FIT.start);
    return begun ? PENALTY.unfinished : Infinity;
  };
  return (town: number) => {
    const area = at(index.areaOf, town);
    const words = index.areas[area]?.words ?? [];
    const penalty =
      known.get(area) ?? typed.reduce((sum, word) => sum + penaltyOf(words, word), base);
    known.set(area, penalty);
    return penalty;
  };
}

export function readingsOf(index: TownIndex, words: QueryWord[]): Reading[] {
  const readings: Reading[] = [{ town: words }];
  const last = words.at(-1);
  const isAreaWord = (word: QueryWord) =>
    wordRanges(index.areaVocabulary, word, word === last).some(({ from, to }) => to > from);
  function add(town: QueryWord[], area: QueryWord[], penalty: number) {
    if (!area.every(isAreaWord)) return;
    readings.push({ town, areaPenalty: areaPenalties(index, area, penalty, last) });
  }
  for (let size = 1; size < words.length && size <= MOST_AREA_WORDS; size++) {
    add(words.slice(0, -size), words.slice(-size), PENALTY.afterTown);
    add(words.slice(size), words.slice(0, size), PENALTY.beforeTown);
  }
  return readings;
}
