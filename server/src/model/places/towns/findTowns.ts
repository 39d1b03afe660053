// The towns worth scoring for a query, from a bounded amount of work whatever was typed.
import type { Point } from '@nearby/core';
import { at, textAt } from '../packed';
import type { Query } from '../query';
import { distancePenalty, Leaders, NAME_COST, otherTownNameCost } from '../ranking';
import type { Candidate } from '../score';
import { townPlace } from './describe';
import { bandAround } from './locate';
import { chordsFrom, radiusKm, type TownIndex } from './townIndex';
import { rangesToRead, wordRanges } from './vocabulary';

const SHORTLIST = 20;
const FAR_KM = 200;
const FAR_COST = distancePenalty(FAR_KM);
const EACH_WORD_EXPLAINED = 2.5;
/** Rare words and large towns are read first, so what this cuts off is the least likely. */
const WORK = { budget: 40_000, eachName: 10 };

function sizeOf(set: number) {
  let size = 0;
  for (let rest = set; rest; rest &= rest - 1) size += 1;
  return size;
}

/** For each area, the typed words that name its region or country. */
function areasNamed({ areas, areaVocabulary, areasOfWord }: TownIndex, { words }: Query) {
  const named = new Uint32Array(words.length > 1 ? areas.length : 0);
  for (const { from, to, bit } of words.flatMap((word) => wordRanges(areaVocabulary, word))) {
    const [start, end] = [at(areasOfWord.starts, from), at(areasOfWord.starts, to)];
    for (const area of areasOfWord.items.subarray(start, named.length && end)) {
      named[area] = (named[area] ?? 0) | bit;
    }
  }
  return named;
}

/** This loop is most of a search, so it indexes the arrays itself: `at` is not compiled well. */
function shortlist(index: TownIndex, query: Query, near?: Point) {
  const { namesOfWord, wordsOfName, townOfName, prominence, mainNameCount, areaOf } = index;
  const leaders = new Leaders<{ id: number; score: number; name: number }>(SHORTLIST);
  const [ranges, areas] = [rangesToRead(index, query), areasNamed(index, query)];
  const kmTo = near && chordsFrom(index, near);
  const [south, north] = near ? bandAround(index, near, FAR_KM) : [0, Infinity];
  let budget = WORK.budget;
  for (const { from, to, cost: fitCost, isFinished } of ranges) {
    const otherName = otherTownNameCost(query, isFinished);
    const end = at(namesOfWord.starts, to);
    for (let entry = at(namesOfWord.starts, from); entry < end && budget > 0; entry++) {
      const name = namesOfWord.items[entry] ?? 0;
      // A lone word has no rarer one to lead to its town, so all of its names are looked at.
      if (query.words.length > 1) budget -= 1;
      if (name >= mainNameCount && otherName === Infinity) continue;
      const id = townOfName[name] ?? 0;
      let score = (prominence[id] ?? 0) - (name < mainNameCount ? 0 : otherName);
      const isFar = id < south || id >= north;
      if (score - fitCost - (isFar ? FAR_COST : 0) <= leaders.threshold) continue;
      if (kmTo) score -= distancePenalty(kmTo(id));
      if (score - fitCost <= leaders.threshold) continue;

      budget -= WORK.eachName + ranges.length;
      let taken = 0;
      let isWhole = true;
      const first = wordsOfName.starts[name] ?? 0;
      for (let item = first; item < (wordsOfName.starts[name + 1] ?? 0); item++) {
        const word = wordsOfName.items[item] ?? 0;
        const range = ranges.find((r) => word >= r.from && word < r.to && !(taken & r.bit));
        taken |= range?.bit ?? 0;
        isWhole &&= range !== undefined;
        score -= range?.cost ?? (item > first ? 0 : NAME_COST.firstWordLeftOut);
      }
      const unexplained = query.words.length - sizeOf(taken | (areas[areaOf[id] ?? 0] ?? 0));
      score -= unexplained * EACH_WORD_EXPLAINED + (isWhole ? 0 : NAME_COST.anyWordLeftOut);
      // One word may yet prove to be the city around it: "camden london".
      if (isWhole || unexplained <= 1) leaders.offer({ id, score, name });
    }
  }
  return leaders.entries;
}

export function findTowns(index: TownIndex, query: Query, near?: Point): Candidate[] {
  const { items, starts } = index.wordsOfName;
  const candidate = (id: number, words: string[], isMain = true): Candidate => ({
    kind: 'town',
    lat: at(index.lat, id),
    lon: at(index.lon, id),
    names: [{ words, isMain }],
    kindWords: [],
    addressWords: index.areas[at(index.areaOf, id)]?.words ?? [],
    prominence: at(index.prominence, id),
    radiusKm: radiusKm(index, id),
    describe: () => townPlace(index, id),
  });
  const inArea = index.largestTownsOf.get(query.words.map(({ text }) => text).join(' ')) ?? [];
  return shortlist(index, query, near)
    .map(({ id, name }) => {
      const wordIds = [...items.subarray(at(starts, name), at(starts, name + 1))];
      const words = wordIds.map((word) => textAt(index.vocabulary, word));
      return candidate(id, words, name < index.mainNameCount);
    })
    .concat(inArea.map((id) => candidate(id, [])));
}
