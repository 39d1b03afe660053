// What a calendar says about an activity.
import { endOf, placeLine, type Activity } from '@nearby/core';
import { activityLink } from '@/data/activityLink';
import type { CalendarEntry } from '@/device/calendar';

const LINK_LABEL = 'Latest details on Nearby:';

export function entryOf(activity: Activity): CalendarEntry {
  const { id, title, description, placeName, address, startAt, timezone } = activity;
  return {
    title,
    notes: `${description}\n\n${LINK_LABEL} ${activityLink(id)}`.trim(),
    location: placeLine({ placeName, address }),
    startDate: new Date(startAt),
    endDate: endOf(activity),
    timeZone: timezone,
  };
}

/**
 * Knows an entry by its link. An id alone is not proof: after Android's calendar storage is
 * reset, it can name one of the person's own events.
 */
export const isEntryOf = (activityId: string, { notes }: { notes?: string | null }) =>
  !!notes?.slice(notes.lastIndexOf(LINK_LABEL)).includes(`/a/${activityId}`);

/** Differs between two copies of an activity exactly when their entries would. */
export const entryVersion = (activity: Activity) =>
  JSON.stringify({ ...entryOf(activity), notes: activity.description });
