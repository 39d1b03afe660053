// Place search: gathers a bounded number of towns and imported places, and scores them alike.
import { haversineKm, type Place, type PlaceQuery } from '@nearby/core';
import type { Context } from '../context';
import { findImported } from './imported/findImported';
import { Query } from './query';
import { scoreAll } from './score';
import { surroundingsOf } from './towns/describe';
import { findTowns } from './towns/findTowns';
import { loadTowns } from './towns/indexFile';
import { isStreetWord } from './words';

const NAMESAKES = 4;
/** A place that explains less than the best one is shown only within this much of its score. */
const CLOSE_SECOND = 2;
/** A sight is often mapped twice, as a point and as its building; a stop, once for each side. */
const SAME_PLACE_KM = { town: 0.2, venue: 0.1, address: 0.2, street: 1.5 };

const isSamePlace = (a: Place, b: Place) =>
  a.placeName === b.placeName &&
  haversineKm(a, b) <= (a.kind === b.kind ? SAME_PLACE_KM[a.kind] : 0);

/** The best `count` places. A longer list begins with the shorter one. */
export async function searchPlaces(
  { database, settings }: Pick<Context, 'database' | 'settings'>,
  { q, lat, lon, kind }: Omit<PlaceQuery, 'limit' | 'cursor'>,
  count: number,
): Promise<Place[]> {
  const query = new Query(q);
  if (query.words.length === 0) return [];
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const index = await loadTowns(settings);
  const candidates = findTowns(index, query, near);
  const towns = scoreAll({ query, near, towns: [] }, query.words.length > 1 ? candidates : [])
    .filter(({ unexplained }) => unexplained)
    .slice(0, NAMESAKES);
  const centres = [towns[0]?.candidate, near].filter((centre) => centre !== undefined);
  if (kind !== 'town') candidates.push(...(await findImported(database, query, centres)));

  const matches = scoreAll({ query, near, towns }, candidates);
  const { score: bestScore = 0, unexplained: bestLeaves = 0 } = matches[0] ?? {};
  const isAnsweredNearby = near !== undefined && !bestLeaves && matches[0]?.isNear;
  const places: Place[] = [];
  for (const match of matches) {
    const { candidate, score, unexplained, isNear } = match;
    const leavesMore = query.wordsIn(unexplained).length > query.wordsIn(bestLeaves).length;
    if (leavesMore && score < bestScore - CLOSE_SECOND) continue;
    const unmatched = query.textOf(unexplained) || undefined;
    // Beside a better match nearby, even a famous city is only a namesake.
    const isElsewhere = match.isElsewhere || (isAnsweredNearby && !isNear && !unexplained);
    const place = { ...candidate.describe(), unmatched, ...(isElsewhere && { isElsewhere }) };
    if (!places.some((other) => isSamePlace(place, other))) places.push(place);
    if (places.length === count) break;
  }
  if (!near) return places;
  // "Rua Augusta 100", with no town named, is most likely in the town where the person is.
  const isStreet = !kind && query.words.some(isStreetWord);
  const own =
    isStreet && matches.every((match) => match.isElsewhere) && surroundingsOf(index, near);
  if (own) places.unshift({ ...own.city, unmatched: q });
  return places.slice(0, count).map((to) => ({ ...to, distanceKm: haversineKm(near, to) }));
}
