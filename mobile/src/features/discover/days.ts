// The days that can be chosen, and the list's headings for them.
import { addDays, dateIn, weekdayOf, type Activity } from '@nearby/core';
import type { When } from '@/store/searchChoices';

const DAYS_AHEAD = 14;

/** On a Sunday, the weekend is the one that is ending. */
export function datesOf(when: When, today: string): string[] {
  if (when === 'any') return [];
  if (when === 'today') return [today];
  if (when === 'tomorrow') return [addDays(today, 1)];
  if (when !== 'weekend') return [when];
  const sunday = addDays(today, (7 - weekdayOf(today)) % 7);
  return [addDays(sunday, -1), sunday].filter((date) => date >= today);
}

/** In the strip's order: the weekend stands before its first day. */
export function choicesOfDay(today: string): When[] {
  const later = Array.from({ length: DAYS_AHEAD - 2 }, (_, at) => addDays(today, at + 2) as When);
  const [weekendStart] = datesOf('weekend', today);
  return (['any', 'today', 'tomorrow', ...later] as const).flatMap<When>((when) =>
    datesOf(when, today)[0] === weekendStart ? ['weekend', when] : when,
  );
}

/** A remembered date becomes tomorrow, then today, and once it has passed, any day. */
export function whenAsOf(when: When, today: string): When {
  const choices = choicesOfDay(today);
  if (choices.includes(when)) return when;
  return choices.findLast((choice) => datesOf(choice, today)[0] === when) ?? 'any';
}

/** A heading has no activity. */
export interface ListRow {
  day?: string;
  activity?: Activity;
}

/**
 * For a list by start time, in the search's zone. The chosen dates are those at each place, which far
 * away begin earlier or end later, so no heading lies outside them.
 */
export function underHeadings(activities: Activity[], timeZone: string, dates: string[] = []) {
  const days = activities.map(({ startAt }) => {
    const day = dateIn(startAt, timeZone);
    return dates.findLast((date) => date <= day) ?? dates[0] ?? day;
  });
  return activities.flatMap<ListRow>((activity, at) => {
    const day = days[at];
    return day === days[at - 1] ? { day, activity } : [{ day }, { day, activity }];
  });
}
