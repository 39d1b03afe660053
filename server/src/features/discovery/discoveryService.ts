// Finding activities: a page of them, their number, their pins, or how far away the closest one is.
import {
  LIMITS,
  type Activity,
  type ActivityMap,
  type ClosestActivity,
  type DiscoverQuery,
  type MatchCount,
  type MatchQuery,
  type Page,
} from '@nearby/core';
import { toActivity, traitsOf } from '../../model/activities/activityView';
import type { Context } from '../../model/context';
import type { Database } from '../../platform/db/database';
import { invalidField } from '../../platform/http/errors';
import { toPage } from '../../platform/http/paging';
import { hostedBy, nearestAnywhere, nearestInCells } from './candidates';
import { WHOLE_WORLD } from './cover';
import { cursorKey } from './discoveryCursor';
import {
  countFound,
  findActivities,
  findPins,
  matchesAreCommon,
  type FoundRow,
} from './discoveryQueries';
import type { Search } from './search';
import { candidatesFor, requestedPage, soonestMatches, type Seeker } from './searchPlan';
import { withWords } from './wordCandidates';

type Sources = Pick<Context, 'database' | 'clock'>;
export type Finder = (database: Database, search: Search) => Promise<FoundRow[]>;

export const findByIndex: Finder = (database, search) =>
  findActivities(database, candidatesFor(search), search);

export async function discover(
  { database, clock }: Sources,
  seeker: Seeker,
  query: DiscoverQuery,
  find = findByIndex,
): Promise<Page<Activity>> {
  const now = clock.now();
  const search = requestedPage(seeker, query, now);
  const viewpoint = { traits: traitsOf(seeker, now), now, position: search.centre };
  return toPage(await find(database, search), {
    limit: query.limit,
    keyOf: ({ chord, fields }) => cursorKey(query, chord ?? Date.parse(fields.startAt), fields.id),
    toItem: (row) => toActivity(row, viewpoint),
  });
}

export async function countMatches(
  { database, clock }: Sources,
  seeker: Seeker,
  query: MatchQuery,
): Promise<MatchCount> {
  const search = soonestMatches(seeker, query, clock.now(), LIMITS.counted + 1);
  const found = await countFound(database, candidatesFor(search), search);
  return { count: Math.min(found, LIMITS.counted), hasMore: found > LIMITS.counted };
}

export async function mapMatches(
  { database, clock }: Sources,
  seeker: Seeker,
  query: MatchQuery,
): Promise<ActivityMap> {
  const search = soonestMatches(seeker, query, clock.now(), LIMITS.mapPins + 1);
  const pins = await findPins(database, candidatesFor(search), search);
  return { items: pins.slice(0, LIMITS.mapPins), hasMore: pins.length > LIMITS.mapPins };
}

async function outwards(database: Database, search: Search) {
  if (search.hostId) return hostedBy(true);
  // A walk would have to cross the whole world to find that little or nothing matches.
  const plain = (await matchesAreCommon(database, search))
    ? nearestAnywhere
    : nearestInCells(WHOLE_WORLD);
  return search.phrases.length > 0 ? withWords(plain) : plain;
}

export async function closestActivity(
  { database, clock }: Sources,
  seeker: Seeker,
  query: MatchQuery,
): Promise<ClosestActivity> {
  const now = clock.now();
  const search = soonestMatches(seeker, { ...query, scope: 'global' }, now, 1);
  if (!search.centre) throw invalidField('lat', 'Give lat and lon.');
  const [row] = await findActivities(database, await outwards(database, search), search);
  const viewpoint = { traits: traitsOf(seeker, now), now, position: search.centre };
  return { distanceKm: (row && toActivity(row, viewpoint).distanceKm) ?? null };
}
