// Lays activities out under a heading for each day.
import { dateIn, formatDay, formatShortDate, type Activity, type Reader } from '@nearby/core';

export type AgendaRow =
  | { kind: 'day'; key: string; title: string }
  | { kind: 'activity'; key: string; activity: Activity };

/** The day is the one at the activity's place, like the time that its entry shows. */
export function toAgenda(activities: Activity[], reader: Reader): AgendaRow[] {
  const today = dateIn(reader.now, reader.timeZone);
  const days = new Map<string, Activity[]>();
  for (const activity of activities) {
    const date = dateIn(activity.startAt, activity.timezone);
    days.set(date, [...(days.get(date) ?? []), activity]);
  }

  return [...days].flatMap(([date, entries]): AgendaRow[] => {
    // "Tomorrow" would mislead where the reader and the place are on different dates.
    const sameToday = entries.every(({ timezone }) => dateIn(reader.now, timezone) === today);
    return [
      { kind: 'day', key: date, title: (sameToday ? formatDay : formatShortDate)(date, today) },
      ...entries.map((activity) => ({ kind: 'activity' as const, key: activity.id, activity })),
    ];
  });
}
