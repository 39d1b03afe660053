// Finding activities: a page of them, or how far away the closest one is.
import {
  DAY_MS,
  type Activity,
  type ClosestActivity,
  type DiscoverQuery,
  type Page,
} from '@nearby/core';
import { toActivity, traitsOf, type PrivateTraits } from '../../model/activities/activityView';
import type { Context } from '../../model/context';
import type { Database } from '../../platform/db/database';
import { invalidField } from '../../platform/http/errors';
import { toPage } from '../../platform/http/paging';
import { nearestAnywhere, nearestInCells, nearestInRings, soonestInCells } from './candidates';
import { coverCircle, WHOLE_WORLD } from './cover';
import { cursorKey, lastSeen } from './discoveryCursor';
import { findActivities, matchesAreCommon, type FoundRow } from './discoveryQueries';
import { ringsAround } from './rings';
import { HIGHEST_ID, LOWEST_ID, type Search } from './search';

type Seeker = PrivateTraits & { id: string };
export type Finder = (
  database: Database,
  search: Search,
  query: DiscoverQuery,
) => Promise<FoundRow[]>;

/**
 * Rings read activities at all times, and cells only those within the window. A category leaves
 * cells less to sort, and sends rings further out.
 */
const widestSortedWindowMs = ({ category }: DiscoverQuery) => (category?.length ? 10 : 3) * DAY_MS;

const positionOf = ({ lat, lon }: DiscoverQuery) =>
  lat === undefined || lon === undefined ? undefined : { lat, lon };

const isByDistance = ({ scope, sort }: DiscoverQuery) => scope === 'nearby' && sort === 'nearest';

/** An activity that starts exactly now has started; one that starts exactly at `from` is in. */
function firstPage(seeker: Seeker, query: DiscoverQuery, now: Date): Search {
  const fromMs = query.from ? Date.parse(query.from) : 0;
  return {
    viewerId: seeker.id,
    joinableBy: query.joinable ? traitsOf(seeker, now) : undefined,
    categories: query.category,
    after:
      fromMs > now.getTime()
        ? { startMs: fromMs, id: LOWEST_ID }
        : { startMs: now.getTime(), id: HIGHEST_ID },
    before: query.to ? new Date(query.to) : undefined,
    centre: positionOf(query),
    size: query.limit + 1,
  };
}

function requestedPage(seeker: Seeker, query: DiscoverQuery, now: Date): Search {
  const search = firstPage(seeker, query, now);
  const last = lastSeen(query);
  if (query.scope === 'nearby') search.radiusKm = query.radiusKm;
  if (!last) return search;
  if (isByDistance(query)) return { ...search, beyond: { chord: last.sortKey, id: last.id } };
  const { startMs, id } = search.after;
  const isAhead = last.sortKey > startMs || (last.sortKey === startMs && last.id > id);
  return isAhead ? { ...search, after: { startMs: last.sortKey, id: last.id } } : search;
}

function candidatesFor({ centre, radiusKm, after, before, beyond }: Search, query: DiscoverQuery) {
  if (!centre || !radiusKm) return soonestInCells(WHOLE_WORLD);
  if (!isByDistance(query)) return soonestInCells(coverCircle(centre, radiusKm, 'merged'));
  return before && before.getTime() - after.startMs <= widestSortedWindowMs(query)
    ? nearestInCells(coverCircle(centre, radiusKm, 'sorted'))
    : nearestInRings(ringsAround(centre, radiusKm, beyond?.chord));
}

export const findByIndex: Finder = (database, search, query) =>
  findActivities(database, candidatesFor(search, query), search);

export async function discover(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  seeker: Seeker,
  query: DiscoverQuery,
  find = findByIndex,
): Promise<Page<Activity>> {
  const now = clock.now();
  const search = requestedPage(seeker, query, now);
  const viewpoint = { traits: traitsOf(seeker, now), now, position: search.centre };
  return toPage(await find(database, search, query), {
    limit: query.limit,
    keyOf: ({ chord, fields }) => cursorKey(query, chord ?? Date.parse(fields.startAt), fields.id),
    toItem: (row) => toActivity(row, viewpoint),
  });
}

export async function closestActivity(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  seeker: Seeker,
  query: DiscoverQuery,
): Promise<ClosestActivity> {
  const now = clock.now();
  const search = firstPage(seeker, query, now);
  if (!search.centre) throw invalidField('lat', 'Give lat and lon.');
  // A walk would have to cross the whole world to find that little or nothing matches.
  const candidates = (await matchesAreCommon(database, search))
    ? nearestAnywhere
    : nearestInCells(WHOLE_WORLD);
  const [row] = await findActivities(database, candidates, { ...search, size: 1 });
  const viewpoint = { traits: traitsOf(seeker, now), now, position: search.centre };
  return { distanceKm: (row && toActivity(row, viewpoint).distanceKm) ?? null };
}
