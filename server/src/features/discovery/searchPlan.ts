// Turns a query into a search, and chooses how to find its candidates.
import {
  cellsTouching,
  DAY_MS,
  HOUR_MS,
  phrasesFor,
  type DiscoverQuery,
  type MatchQuery,
} from '@nearby/core';
import { traitsOf, type PrivateTraits } from '../../model/activities/activityView';
import { hostedBy, nearestInCells, nearestInRings, soonestInCells } from './candidates';
import { coverCircle, WHOLE_WORLD } from './cover';
import { lastSeen } from './discoveryCursor';
import { ringsAround } from './rings';
import { HIGHEST_ID, LATEST_MS, LOWEST_ID, type Search } from './search';
import { withWords } from './wordCandidates';

export type Seeker = PrivateTraits & { id: string };

/** A date begins this early in the easternmost zone, and ends this late in the westernmost. */
const DATE_REACH_MS = { before: 14 * HOUR_MS, after: DAY_MS + 12 * HOUR_MS };

/** Dates also narrow the instants, which the indexes are ordered by. */
function startWindow({ from, to, date }: MatchQuery, now: Date) {
  const fromMs = from ? Date.parse(from) : 0;
  const toMs = Math.min(to ? Date.parse(to) : Infinity, LATEST_MS);
  if (!date?.length) return { fromMs, toMs };
  const dates = date.filter((day) => Date.parse(day) + DATE_REACH_MS.after > now.getTime());
  const midnights = dates.map(Date.parse);
  return {
    dates,
    fromMs: Math.max(fromMs, Math.min(LATEST_MS, ...midnights) - DATE_REACH_MS.before),
    toMs: Math.min(toMs, Math.max(0, ...midnights) + DATE_REACH_MS.after),
  };
}

/** An activity that starts exactly now has started; one that starts exactly at `from` is in. */
export function soonestMatches(seeker: Seeker, query: MatchQuery, now: Date, size: number): Search {
  const { lat, lon } = query;
  const centre = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const { fromMs, toMs, dates } = startWindow(query, now);
  return {
    viewerId: seeker.id,
    joinableBy: query.joinable ? traitsOf(seeker, now) : undefined,
    categories: query.category,
    dates,
    timesOfDay: query.timeOfDay,
    phrases: phrasesFor(query, seeker.gender),
    hostId: query.hostId,
    after:
      fromMs > now.getTime()
        ? { startMs: fromMs, id: LOWEST_ID }
        : { startMs: now.getTime(), id: HIGHEST_ID },
    before: toMs < LATEST_MS ? new Date(toMs) : undefined,
    centre,
    radiusKm: centre && query.scope === 'nearby' ? query.radiusKm : undefined,
    byDistance: false,
    size,
  };
}

export function requestedPage(seeker: Seeker, query: DiscoverQuery, now: Date): Search {
  const search = soonestMatches(seeker, query, now, query.limit + 1);
  const last = lastSeen(query);
  if (search.radiusKm && query.sort === 'nearest') {
    return { ...search, byDistance: true, beyond: last && { chord: last.sortKey, id: last.id } };
  }
  if (!last) return search;
  const { startMs, id } = search.after;
  const isAhead = last.sortKey > startMs || (last.sortKey === startMs && last.id > id);
  return isAhead ? { ...search, after: { startMs: last.sortKey, id: last.id } } : search;
}

/**
 * Rings read activities at all times, and cells only those within the window. A category leaves
 * cells less to sort, and sends rings further out.
 */
const widestSortedWindowMs = ({ categories }: Search) => (categories?.length ? 10 : 4) * DAY_MS;

function inPlaceAndTime(search: Search) {
  const { centre, radiusKm, after, before, beyond } = search;
  if (!centre || !radiusKm) return soonestInCells(WHOLE_WORLD);
  if (!search.byDistance) return soonestInCells(coverCircle(centre, radiusKm, 'merged'));
  return before && before.getTime() - after.startMs <= widestSortedWindowMs(search)
    ? nearestInCells(coverCircle(centre, radiusKm, 'sorted'))
    : nearestInRings(ringsAround(centre, radiusKm, beyond?.chord));
}

export function candidatesFor(search: Search) {
  const { hostId, phrases, centre, radiusKm } = search;
  if (hostId) return hostedBy(search.byDistance);
  if (phrases.length === 0) return inPlaceAndTime(search);
  const shelves = centre && radiusKm ? cellsTouching(centre, radiusKm, 3) : undefined;
  return withWords(inPlaceAndTime(search), shelves);
}
