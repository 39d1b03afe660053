// Place search: the words as typed first, then ever looser readings until something is found.
import { haversineKm, type Place, type PlaceQuery, type Point } from '@nearby/core';
import type { Context } from '../context';
import { findImported, type Match } from './imported/findImported';
import type { TermSearch } from './imported/terms';
import { townPlace } from './towns/describe';
import { findTowns, type TownMatch } from './towns/findTowns';
import { loadTowns } from './towns/indexFile';
import { chordsFrom, pointOf, radiusKm, type TownIndex } from './towns/townIndex';
import { type Split, townInQuery } from './towns/townInQuery';
import { hasDigit, isJoiningWord, type QueryWord, queryWords, wordFit } from './words';

interface Search {
  text: string;
  words: QueryWord[];
  near?: Point;
  count: number;
  index: TownIndex;
  imported(search: TermSearch): Promise<Match[]>;
}

const MOST_WORDS = 16;
/** With fewer matches than this, the words may well end in a town. */
const FEW = 3;
/** A town that fits no better than this may be a typo for another. */
const DOUBTFUL_PENALTY = 1.5;
/** Matches this far below the best one are noise. */
const SCORE_SPREAD = 4.5;
const OUTSKIRTS_KM = 8;

const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score;

function matchingTowns({ index, words, near, count }: Search, mayBeTypo: boolean): TownMatch[] {
  const towns = findTowns(index, words, { near, count });
  const doubtful = towns.slice(0, FEW).every(({ penalty }) => penalty > DOUBTFUL_PENALTY);
  return mayBeTypo && doubtful ? findTowns(index, words, { near, count, allowTypo: true }) : towns;
}

const townMatches = ({ index }: Search, towns: TownMatch[]): Match[] =>
  towns.map(({ id, score }) => ({ place: townPlace(index, id), score }));

/** "Starbucks Lisboa", "Camden, London": the rest, looked for in and around the town. */
async function inTown(search: Search, split: Split | undefined, allowTypo = false) {
  const town = split?.towns[0];
  if (!town) return [];
  const { index } = search;
  const [near, words] = [pointOf(index, town.id), queryWords(split.rest)];
  const reachKm = radiusKm(index, town.id) * 1.5 + OUTSKIRTS_KM;
  const kmTo = chordsFrom(index, near);
  const quarters = findTowns(index, words, { near, count: search.count }).filter(
    ({ id }) => id !== town.id && kmTo(id) < reachKm,
  );
  const places = await search.imported({ words, near, nearOnly: true, allowTypo });
  return [
    ...townMatches(search, quarters),
    ...places.filter(({ place }) => haversineKm(near, place) < reachKm),
  ];
}

/** "Rue Grimaldi mon", "Torre de Belém Portugal": the last word begins a word of the address. */
async function beforeLastWord({ words, near, imported }: Search) {
  const last = words.at(-1);
  const places = await imported({ words: words.slice(0, -1), near });
  return places.filter(({ place }) =>
    queryWords(place.address).some(({ text }) => last && wordFit(last, text)),
  );
}

/** A house that is not in the index: its street, with the number marked as not found. */
async function withoutNumber(search: Search, split?: Split): Promise<Match[]> {
  const tokens = (split?.rest ?? search.text).split(/[\s,]+/);
  const numbers = tokens.filter((text) => hasDigit({ text }));
  if (numbers.length === 0) return [];
  // Keeps the 25 of "Rua 25 de Abril 7".
  const inner = (text: string, at: number) =>
    at > 0 && tokens.slice(at).some((t) => /^\D/.test(t) && t !== text);
  const isKept = (text: string, at: number) => !hasDigit({ text }) || inner(text, at);
  const rest = tokens.filter(isKept).join(' ');
  const unmatched = tokens.filter((text, at) => !isKept(text, at)).join(' ');
  if (!unmatched) return [];
  const places = split
    ? await inTown(search, { ...split, rest })
    : await search.imported({ words: queryWords(rest), near: search.near });
  return places
    .filter(({ place }) => place.kind === 'street')
    .map(({ place, score }) => ({ place: { ...place, unmatched }, score }));
}

async function looserImported(search: Search, split: Split | undefined): Promise<Match[]> {
  const { near, imported } = search;
  const words = search.words.filter((word) => !isJoiningWord(word));
  const attempts = [
    () => beforeLastWord(search),
    () => withoutNumber(search),
    async () => (split ? withoutNumber(search, split) : []),
    () => imported({ words, near, allowTypo: true }),
    () => inTown(search, split, true),
  ];
  for (const attempt of attempts) {
    const matches = await attempt();
    if (matches.length > 0) return matches;
  }
  return [];
}

function townsOnOffer(search: Search, known: Split | undefined): Match[] {
  const split =
    known ?? townInQuery(search.index, search.text, { near: search.near, allowTypo: true });
  if (!split) return [];
  return townMatches(search, split.towns).map(({ place, score }) => ({
    place: { ...place, unmatched: split.rest },
    score,
  }));
}

async function findMatches(search: Search): Promise<Match[]> {
  const { index, text, words, near } = search;
  const places = await search.imported({ words, near });
  const towns = matchingTowns(search, places.length === 0);
  const matches = [...townMatches(search, towns), ...places];
  const townFits = towns.slice(0, FEW).some(({ penalty }) => penalty <= DOUBTFUL_PENALTY);
  if (townFits || places.length >= FEW) return matches;

  const split = townInQuery(index, text, { near });
  places.push(...(await inTown(search, split)));
  if (places.length === 0) places.push(...(await looserImported(search, split)));
  if (places.length + towns.length === 0) return townsOnOffer(search, split);
  return [...townMatches(search, towns), ...places];
}

/** The best `count` places. A longer list begins with the shorter one. */
export async function searchPlaces(
  { database, settings }: Pick<Context, 'database' | 'settings'>,
  { q: text, lat, lon, kind }: Omit<PlaceQuery, 'limit' | 'cursor'>,
  count: number,
): Promise<Place[]> {
  const words = queryWords(text).slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const matches = await findMatches({
    text,
    words,
    near,
    count: Math.max(count, FEW),
    index: await loadTowns(settings),
    imported: async (search) => (kind === 'town' ? [] : findImported(database, search)),
  });
  const least = (matches.sort(byScore)[0]?.score ?? 0) - SCORE_SPREAD;
  const seen = new Set<string>();
  return matches
    .filter(({ place, score }) => {
      const key = `${place.placeName} ${place.lat} ${place.lon}`;
      return score >= least && !seen.has(key) && seen.add(key);
    })
    .slice(0, count)
    .map(({ place }) => (near ? { ...place, distanceKm: haversineKm(near, place) } : place));
}
