// What an edit will mean for those who wait, as far as their host may know it.
import type { ActivityDetail, ActivityFields } from './contract/activities';
import { changedFields, topicsOf } from './edits';
import { isLastCall } from './eligibility';
import { unmetRestriction } from './restrictions';
import { countOf } from './text';
import type { Instant } from './zonedTime';

type Spots = Pick<ActivityFields, 'spots' | 'approval'>;

/** Whether an edit gives those who wait a chance that they did not have. */
export const opensSpots = (before: Spots, after: Spots) =>
  !after.approval && (before.approval || after.spots > before.spots);

const people = (count: number) => countOf(count, 'person', 'people');

/** Genders are private, so where a new limit names them the counts cannot be exact. */
export function waitlistOutlook(saved: ActivityDetail, after: ActivityFields, now: Instant) {
  const { waiting = [], genders } = saved;
  const qualified = waiting.filter(
    ({ ageGroup, languages }) =>
      ageGroup &&
      !unmetRestriction(
        { ...after, genders: [] },
        { ageGroup, languages, gender: 'prefer_not_to_say' },
      ),
  ).length;
  const narrowsGenders =
    after.genders.length > 0 &&
    (genders.length === 0 || genders.some((gender) => !after.genders.includes(gender)));
  const isLimited = topicsOf(changedFields(saved, after)).includes('restrictions');
  const shutOut = isLimited ? waiting.length - qualified : 0;
  const admitted = after.approval ? 0 : Math.min(qualified, after.spots - saved.joinedCount);
  const upTo = narrowsGenders ? 'Up to ' : '';

  return [
    shutOut > 0 &&
      `The new limits shut out ${people(shutOut)} on the waitlist, who will be taken off it and told.`,
    narrowsGenders &&
      qualified > 0 &&
      'Anyone waiting who is outside the gender limit will be taken off the waitlist and told.',
    admitted > 0 &&
      (isLastCall(after, now)
        ? opensSpots(saved, after) &&
          `${upTo}${people(qualified)} waiting will hear that a spot is free.`
        : `${upTo}${people(admitted)} will join from the waitlist.`),
  ]
    .filter(Boolean)
    .join(' ');
}
