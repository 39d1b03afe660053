// The steps of a place search, each a different reading of what was typed.
import { haversineKm, type Point } from '@nearby/core';
import type { Match } from './imported/findImported';
import type { TermSearch } from './imported/terms';
import { timezoneAt } from './timezone';
import { townPlace } from './towns/describe';
import { findTowns, type TownMatch } from './towns/findTowns';
import { cityOf, localityAt } from './towns/locate';
import { chordsFrom, pointOf, radiusKm, type TownIndex } from './towns/townIndex';
import type { Split } from './towns/townInQuery';
import {
  hasDigit,
  isJoiningWord,
  isStreetWord,
  type QueryWord,
  queryWords,
  saysSomething,
  wordFit,
} from './words';

export interface Search {
  text: string;
  words: QueryWord[];
  near?: Point;
  count: number;
  index: TownIndex;
  imported(search: TermSearch): Promise<Match[]>;
}

const OUTSKIRTS = { radii: 1.5, km: 8 };
const QUARTERS = 10;
const UNMATCHED_PENALTY = 3;

export const townMatches = ({ index }: Search, towns: TownMatch[]): Match[] =>
  towns.map(({ id, score }) => ({ place: townPlace(index, id), score }));

export const withUnmatched = (matches: Match[], unmatched: string): Match[] =>
  matches.map(({ place, score }) => ({
    place: { ...place, unmatched },
    score: score - UNMATCHED_PENALTY,
  }));

/** "Starbucks Lisboa", "Camden, London": the rest, looked for in and around the town. */
export async function inTown(search: Search, split: Split | undefined, allowTypo = false) {
  const town = split?.towns[0];
  if (!town) return [];
  const { index } = search;
  const [near, words] = [pointOf(index, town.id), queryWords(split.rest)];
  const reachKm = radiusKm(index, town.id) * OUTSKIRTS.radii + OUTSKIRTS.km;
  const kmTo = chordsFrom(index, near);
  const quarters = findTowns(index, words, { near, count: QUARTERS }).filter(
    ({ id }) => id !== town.id && kmTo(id) < reachKm,
  );
  const places = await search.imported({ words, near, nearOnly: true, allowTypo });
  return [
    ...townMatches(search, quarters),
    ...places.filter(({ place }) => haversineKm(near, place) < reachKm),
  ];
}

/** "Rue Grimaldi mo", "Torre de Belém Portugal": the last word begins a word of the address. */
async function beforeLastWord({ words, near, imported }: Search) {
  const last = words.at(-1);
  const places = await imported({ words: words.slice(0, -1), near });
  return places.filter(({ place }) =>
    queryWords(place.address).some(({ text }) => last && wordFit(last, text)),
  );
}

/** A number is at either end, so the 25 of "Rua 25 de Abril 7" stays with the street. */
function splitOffNumber(text: string) {
  const tokens = text.split(/[\s,]+/).filter(Boolean);
  const isName = (token: string) => !hasDigit({ text: token });
  const [start, end] = [tokens.findIndex(isName), tokens.findLastIndex(isName) + 1];
  return {
    street: tokens.slice(start, end).join(' '),
    number: [...tokens.slice(0, start), ...tokens.slice(end)].join(' '),
  };
}

/** A house that is not in the index: its street, with the number marked as not found. */
async function withoutNumber(search: Search, split?: Split): Promise<Match[]> {
  const { street, number } = splitOffNumber(split?.rest ?? search.text);
  if (!number || !saysSomething(queryWords(street))) return [];
  const places = split
    ? await inTown(search, { ...split, rest: street })
    : await search.imported({ words: queryWords(street), near: search.near });
  return withUnmatched(
    places.filter(({ place }) => place.kind === 'street'),
    number,
  );
}

/** "Rua Augusta 100", with no town named, is most likely in the town where the person is. */
export function ownTownOnOffer({ index, near, words, text }: Search): Match[] {
  if (!near || !words.some(isStreetWord)) return [];
  const locality = localityAt(index, near, timezoneAt(near));
  if (locality === undefined) return [];
  return withUnmatched([{ place: townPlace(index, cityOf(index, locality)), score: 0 }], text);
}

/** The first of ever looser readings that finds something. */
export async function looserMatches(search: Search, split: Split | undefined): Promise<Match[]> {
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
