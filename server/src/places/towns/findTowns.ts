// The towns that some words may name, best first.
import type { Point } from '@nearby/core';
import { at } from '../packed';
import { distancePenalty, isWholeName, Leaders, namePenalty } from '../ranking';
import { FIT, type QueryWord, wordFit } from '../words';
import { chordsFrom, type TownIndex } from './townIndex';
import { fitIn, type WordRange, wordRanges } from './vocabulary';

export interface TownMatch {
  id: number;
  score: number;
  /** The part of the score that the wording cost. */
  penalty: number;
  wholeName: boolean;
}

export interface TownSearch {
  count: number;
  near?: Point;
  allowTypo?: boolean;
  /** Leaves out towns that the words only begin to name. */
  wholeNames?: boolean;
}

/** One way to read the words: these name the town, and those its region or country. */
interface Reading {
  town: QueryWord[];
  area: QueryWord[];
}

const MOST_AREA_WORDS = 6;
const AREA_PENALTY = { named: 0.2, unfinished: 0.8, first: 0.5 };

function readingsOf(words: QueryWord[]): (Reading & { penalty: number })[] {
  const readings = [{ town: words, area: words.slice(0, 0), penalty: 0 }];
  for (let size = 1; size < words.length && size <= MOST_AREA_WORDS; size++) {
    readings.push(
      { town: words.slice(0, -size), area: words.slice(-size), penalty: AREA_PENALTY.named },
      { town: words.slice(size), area: words.slice(0, size), penalty: AREA_PENALTY.first },
    );
  }
  return readings;
}

function areaPenalties({ areas, areaOf }: TownIndex, typed: QueryWord[], last?: QueryWord) {
  const known = new Map<number, number>();
  const penaltyOf = (words: string[], word: QueryWord) => {
    if (words.includes(word.text)) return 0;
    const begun = word === last && words.some((other) => wordFit(word, other) === FIT.start);
    return begun ? AREA_PENALTY.unfinished : Infinity;
  };
  return (town: number) => {
    if (typed.length === 0) return 0;
    const area = at(areaOf, town);
    let penalty = known.get(area);
    if (penalty === undefined) {
      penalty = typed.reduce((sum, word) => sum + penaltyOf(areas[area]?.words ?? [], word), 0);
      known.set(area, penalty);
    }
    return penalty;
  };
}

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

export function findTowns(index: TownIndex, words: QueryWord[], search: TownSearch): TownMatch[] {
  const { namesOfWord, wordsOfName, townOfName, prominence } = index;
  const leaders = new Leaders<TownMatch>(search.count);
  const kmTo = search.near && chordsFrom(index, search.near);
  const typo = search.allowTypo ?? false;
  const rangesOf = (unfinished: boolean) =>
    new Map(words.map((word) => [word, wordRanges(index.vocabulary, word, { unfinished, typo })]));
  const finished = rangesOf(false);
  const begun = search.wholeNames ? finished : rangesOf(true);

  for (const reading of readingsOf(words)) {
    const known = reading.town.at(-1) === words.at(-1) ? begun : finished;
    const ranges = reading.town.map((word) => known.get(word) ?? []);
    const areaPenalty = areaPenalties(index, reading.area, words.at(-1));
    const otherName = otherNamePenalties(reading.town);
    let firstWord = 0;
    const fitOf = (typedAt: number, nameAt: number) =>
      fitIn(ranges[typedAt] ?? [], at(wordsOfName.items, firstWord + nameAt));

    for (const { from, to, fit } of rarest(index, ranges)) {
      const leastForOtherName = fit === FIT.whole ? otherName.whole : otherName.part;
      const end = at(namesOfWord.starts, to);
      for (let entry = at(namesOfWord.starts, from); entry < end; entry++) {
        const name = at(namesOfWord.items, entry);
        const isMain = name < index.count;
        const id = isMain ? name : at(townOfName, name);
        // Most names are ruled out by these two bounds, before their words are looked at.
        const least = isMain ? 0 : leastForOtherName;
        let standing = at(prominence, id);
        if (standing - least <= leaders.threshold) continue;
        if (kmTo) standing -= distancePenalty(kmTo(id));
        if (standing - least <= leaders.threshold) continue;

        firstWord = at(wordsOfName.starts, name);
        let penalty = namePenalty(
          ranges.length,
          at(wordsOfName.starts, name + 1) - firstWord,
          fitOf,
        );
        if (penalty === Infinity) continue;
        const wholeName = isWholeName(penalty);
        if (!isMain) penalty += wholeName ? otherName.whole : otherName.part;
        if (search.wholeNames && !typo && !wholeName) continue;
        penalty += reading.penalty + areaPenalty(id);
        leaders.offer({ id, score: standing - penalty, penalty, wholeName });
      }
    }
  }
  return leaders.entries;
}
