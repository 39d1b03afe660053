// Who turned up: how that is decided when the review window closes, and the words for it.
import type { PublicUser } from './contract/people';
import { HOUR_MS, LIMITS } from './limits';
import { countOf } from './text';
import { formatMonth } from './timeWords';
import { toMs, type Instant } from './zonedTime';

/** What was said of one person at one activity. */
export interface Testimony {
  /** Their own word, or null if they gave none. */
  went: boolean | null;
  markedAbsentBy: number;
  ratedBy: number;
}

interface Occasion {
  startAt: Instant;
  /** When its time or place last changed. */
  movedAt: Instant | null;
}

const movedLate = ({ startAt, movedAt }: Occasion) =>
  movedAt !== null && toMs(startAt) - toMs(movedAt) <= LIMITS.attendance.lateMoveHours * HOUR_MS;

/** One person's mark never outweighs the word of the one whom it is about. */
export function hasMissed({ went, markedAbsentBy, ratedBy }: Testimony, occasion: Occasion) {
  if (movedLate(occasion)) return false;
  if (went === false) return true;
  const overruled = markedAbsentBy >= LIMITS.attendance.marksToOverrule;
  return markedAbsentBy > ratedBy && (overruled || went === null);
}

/** What a person is told when the window closes; empty if there is no news. It names nobody. */
export function reviewSummary({ ratedBy, missed }: { ratedBy: number; missed: boolean }) {
  const reviewed = ratedBy > 0 && `${countOf(ratedBy, 'person', 'people')} reviewed you.`;
  const absent = missed && 'You were counted as absent, which does not change your trust score.';
  return [reviewed, absent].filter(Boolean).join(' ');
}

export type AttendanceRecord = Pick<PublicUser, 'activitiesAttended' | 'activitiesMissed'>;

/** "Came to 9 of 10", or null before the first activity. */
export function attendanceInWords({ activitiesAttended, activitiesMissed }: AttendanceRecord) {
  const joined = activitiesAttended + activitiesMissed;
  return joined === 0 ? null : `Came to ${activitiesAttended} of ${joined}`;
}

/** Empty for a copy that a device saved before profiles had the month. */
export const membershipInWords = ({ memberSince }: Pick<PublicUser, 'memberSince'>) =>
  memberSince && `Member since ${formatMonth(memberSince)}`;

/** The line under a name in a host's lists. */
export const trackRecord = (person: AttendanceRecord & Pick<PublicUser, 'memberSince'>) =>
  attendanceInWords(person) ?? membershipInWords(person);
