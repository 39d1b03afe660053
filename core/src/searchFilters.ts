// What a search keeps. The app filters a saved list with this, and tests hold the server's SQL to it.
import type { Activity } from './contract/activities';
import type { DiscoverQuery } from './contract/discovery';
import { haversineKm } from './distance';
import { LIMITS } from './limits';
import { publicPoint } from './publicPlace';
import type { Restrictions } from './restrictions';
import { matchesWords } from './searchWords';
import type { Gender, TimeOfDay } from './vocabulary';
import { dateIn, toMs, toWallTime, type Instant } from './zonedTime';

/** By the clock at the place. */
export function timeOfDayAt(instant: Instant, timeZone: string): TimeOfDay {
  const time = toWallTime(instant, timeZone).slice(-5);
  if (time < '05:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** The one gender that an activity is limited to, if it is. */
export const soleGender = ({ genders }: Pick<Restrictions, 'genders'>) =>
  genders.length === 1 ? genders[0] : undefined;

export type SearchFilters = Partial<Omit<DiscoverQuery, 'limit' | 'cursor'>>;

const allows = <Value>(chosen: readonly Value[] | undefined, value: Value) =>
  !chosen?.length || chosen.includes(value);

function isInArea(activity: Activity, { scope, lat, lon, radiusKm }: SearchFilters) {
  if (scope === 'global' || lat === undefined || lon === undefined) return true;
  return haversineKm({ lat, lon }, publicPoint(activity)) <= (radiusKm ?? LIMITS.radiusKm.default);
}

export function matchesSearch(
  activity: Activity,
  filters: SearchFilters,
  seeker: { gender: Gender | null; now: Instant },
) {
  const { from, to, hostId } = filters;
  const { viewer } = activity;
  const start = toMs(activity.startAt);
  return (
    activity.status === 'published' &&
    start > toMs(seeker.now) &&
    (!from || start >= toMs(from)) &&
    (!to || start < toMs(to)) &&
    (!hostId || activity.hostId === hostId) &&
    (!filters.joinable || !viewer.joinRefusal || viewer.state === 'waiting') &&
    (!filters.ownGender || soleGender(activity) === seeker.gender) &&
    allows(filters.category, activity.category) &&
    allows(filters.date, dateIn(start, activity.timezone)) &&
    allows(filters.timeOfDay, timeOfDayAt(start, activity.timezone)) &&
    isInArea(activity, filters) &&
    matchesWords(activity, filters.q)
  );
}
