// The towns that some words may name, best first.
import type { Point } from '@nearby/core';
import { at } from '../packed';
import { distancePenalty, isWholeName, Leaders, leastPenalty, namePenalty } from '../ranking';
import { FIT, mayBeMistyped, type QueryWord } from '../words';
import { type Reading, readingsOf } from './readings';
import { chordsFrom, type TownIndex } from './townIndex';
import { fitIn, mistypedRanges, type WordRange, wordRanges } from './vocabulary';

export interface TownMatch {
  id: number;
  score: number;
  /** The part of the score that the wording cost. */
  penalty: number;
}

interface TownSearch {
  count: number;
  near?: Point;
  allowTypo?: boolean;
  /** Leaves out towns that the words name only in part. */
  wholeNames?: boolean;
}

interface Scan {
  index: TownIndex;
  leaders: Leaders<TownMatch>;
  kmTo?: (town: number) => number;
  wholeNames: boolean;
}

const PENALTY = { looseNameInArea: 1, onlyAreaNamed: 1.5 };
const WELL_KNOWN_PROMINENCE = 5;

/** Large cities have hundreds of other names, so a few letters would begin one of them all. */
function otherNamePenalties(words: QueryWord[]) {
  const bytes = Buffer.byteLength(words.map(({ text }) => text).join(''));
  if (bytes <= 3) return { whole: 1.6, part: 3.5 };
  return { whole: 1, part: bytes === 4 ? 2.2 : 1.3 };
}

function rarest({ namesOfWord: { starts } }: TownIndex, ranges: WordRange[][]) {
  const sizes = ranges.map((list) =>
    list.reduce((sum, { from, to }) => sum + at(starts, to) - at(starts, from), 0),
  );
  return ranges[sizes.indexOf(Math.min(...sizes))] ?? [];
}

/**
 * Offers every name that has a word from each typed word's ranges. This loop is most of a search,
 * so it indexes the arrays itself: `at` sees too many kinds of array to be compiled well.
 */
function scanNames(scan: Scan, { town, areaPenalty }: Reading, ranges: WordRange[][]) {
  const { index, leaders, kmTo, wholeNames } = scan;
  const { namesOfWord, wordsOfName, townOfName, prominence, mainNameCount } = index;
  const otherName = otherNamePenalties(town);
  let firstWord = 0;
  const fitOf = (typedAt: number, nameAt: number) =>
    fitIn(ranges[typedAt] ?? [], wordsOfName.items[firstWord + nameAt] ?? 0);

  for (const { from, to, fit } of rarest(index, ranges)) {
    const least = leastPenalty(fit);
    const leastForOtherName = least + (fit === FIT.whole ? otherName.whole : otherName.part);
    const end = at(namesOfWord.starts, to);
    for (let entry = at(namesOfWord.starts, from); entry < end; entry++) {
      const name = namesOfWord.items[entry] ?? 0;
      const id = townOfName[name] ?? 0;
      const isMain = name < mainNameCount;
      const size = prominence[id] ?? 0;
      // Most names are ruled out by size and distance, before their words are looked at.
      const needed = leaders.threshold + (isMain ? least : leastForOtherName);
      if (size <= needed) continue;
      firstWord = wordsOfName.starts[name] ?? 0;
      const length = (wordsOfName.starts[name + 1] ?? 0) - firstWord;
      if (wholeNames ? length !== ranges.length : length < ranges.length) continue;
      const standing = kmTo ? size - distancePenalty(kmTo(id)) : size;
      if (standing <= needed) continue;

      let penalty = namePenalty(ranges.length, length, fitOf);
      if (penalty === Infinity) continue;
      const wholeName = isWholeName(penalty);
      if (!isMain) penalty += wholeName ? otherName.whole : otherName.part;
      if (areaPenalty) {
        // "New York" is not New Rochelle in New York, and its Central Park is not a village's old name.
        const isLoose = !wholeName || (!isMain && size < WELL_KNOWN_PROMINENCE);
        penalty += areaPenalty(id) + (isLoose ? PENALTY.looseNameInArea : 0);
      }
      leaders.offer({ id, score: standing - penalty, penalty });
    }
  }
}

export function findTowns(index: TownIndex, words: QueryWord[], search: TownSearch): TownMatch[] {
  const { count, near, allowTypo, wholeNames = false } = search;
  const leaders = new Leaders<TownMatch>(count);
  const scan = { index, leaders, kmTo: near && chordsFrom(index, near), wholeNames };

  for (const reading of readingsOf(index, words)) {
    const unfinished = !wholeNames && reading.town.at(-1) === words.at(-1);
    const ranges = reading.town.map((word) => wordRanges(index.vocabulary, word, unfinished));
    scanNames(scan, reading, ranges);
    for (const [position, word] of allowTypo ? reading.town.entries() : []) {
      const othersExist = ranges.every((list, other) => other === position || list.length > 0);
      if (!othersExist || !mayBeMistyped(word)) continue;
      const mistyped = mistypedRanges(
        index.vocabulary,
        word.text,
        unfinished && word === words.at(-1),
      );
      scanNames(scan, reading, ranges.with(position, mistyped));
    }
  }

  const areaName = wholeNames ? '' : words.map(({ text }) => text).join(' ');
  for (const id of index.largestTownsOf.get(areaName) ?? []) {
    const standing = at(index.prominence, id) - distancePenalty(scan.kmTo?.(id) ?? 0);
    leaders.offer({ id, score: standing - PENALTY.onlyAreaNamed, penalty: PENALTY.onlyAreaNamed });
  }
  return leaders.entries;
}
