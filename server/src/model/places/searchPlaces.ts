// Place search: the words as typed first, then looser readings until something is found.
import { haversineKm, type Place, type PlaceQuery } from '@nearby/core';
import type { Context } from '../context';
import { findImported, type Match } from './imported/findImported';
import {
  inTown,
  looserMatches,
  ownTownOnOffer,
  type Search,
  townMatches,
  withUnmatched,
} from './searchSteps';
import { townPlace } from './towns/describe';
import { findTowns, type TownMatch } from './towns/findTowns';
import { loadTowns } from './towns/indexFile';
import { townInQuery } from './towns/townInQuery';
import { queryWords } from './words';

/** With fewer matches than this, the words may well end in a town. */
const FEW = 3;
/** A town that fits worse than this is probably not what was meant. */
const DOUBTFUL_PENALTY = 2;

const anyFits = (towns: TownMatch[]) =>
  towns.slice(0, FEW).some(({ penalty }) => penalty <= DOUBTFUL_PENALTY);

async function findMatches(search: Search): Promise<Match[]> {
  const { index, text, words, near, count } = search;
  const places = await search.imported({ words, near });
  let towns = findTowns(index, words, { near, count });
  if (anyFits(towns) || places.length >= FEW) return [...townMatches(search, towns), ...places];

  let split = townInQuery(index, text, { near });
  places.push(...(await inTown(search, split)));
  if (places.length === 0) {
    towns = findTowns(index, words, { near, count, allowTypo: true });
    places.push(...(await looserMatches(search, split)));
  }
  if (places.length === 0) {
    if (towns.length === 0) split ??= townInQuery(index, text, { near, allowTypo: true });
    if (split) places.push(...withUnmatched(townMatches(search, split.towns), split.rest));
    else if (towns.length === 0) return ownTownOnOffer(search);
  }
  return [...townMatches(search, towns), ...places];
}

/** The best `count` places. A longer list begins with the shorter one. */
export async function searchPlaces(
  { database, settings }: Pick<Context, 'database' | 'settings'>,
  { q: text, lat, lon, kind }: Omit<PlaceQuery, 'limit' | 'cursor'>,
  count: number,
): Promise<Place[]> {
  const words = queryWords(text);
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
  const seen = new Set<string>();
  return matches
    .sort((a, b) => b.score - a.score)
    .filter(({ place }) => {
      const key = `${place.placeName} ${place.lat} ${place.lon}`;
      return !seen.has(key) && seen.add(key);
    })
    .slice(0, count)
    .map(({ place }) => (near ? { ...place, distanceKm: haversineKm(near, place) } : place));
}

/** The town that a name most likely means. It needs no database. */
export async function findTown(settings: Context['settings'], name: string) {
  const index = await loadTowns(settings);
  const best = (allowTypo: boolean) =>
    findTowns(index, queryWords(name), { count: 1, allowTypo })[0];
  const town = best(false) ?? best(true);
  return town && townPlace(index, town.id);
}
