// Which activities have a calendar entry, and what each entry was last written from.
import type { Activity } from '@nearby/core';
import { readEntry } from '@/device/calendar';
import { createAccountStore, hydrated } from '@/store/accountStorage';
import { readLocalSettings, useLocalSettings } from '@/store/localSettings';
import { oneAtATime } from '@/store/oneAtATime';
import { entryVersion, isEntryOf } from './activityEntry';

interface Written {
  version: string;
  state: Activity['viewer']['state'];
}

const useWritten = createAccountStore<Record<string, Written | undefined>>('calendar', () => ({}));

export const lastWritten = async (activityId: string) => (await hydrated(useWritten))[activityId];

export async function findKeptEntry(activityId: string) {
  const entryId = (await readLocalSettings()).calendarEventIds[activityId];
  const entry = entryId ? await readEntry(entryId) : null;
  return entry && isEntryOf(activityId, entry) ? entry : null;
}

export function keepEntry(activity: Activity, entryId: string) {
  const written = { version: entryVersion(activity), state: activity.viewer.state };
  useWritten.setState({ [activity.id]: written });
  useLocalSettings.setState(({ calendarEventIds }) => ({
    calendarEventIds: { ...calendarEventIds, [activity.id]: entryId },
  }));
}

export function forgetEntry(activityId: string) {
  useWritten.setState({ [activityId]: undefined });
  const { [activityId]: forgotten, ...calendarEventIds } =
    useLocalSettings.getState().calendarEventIds;
  useLocalSettings.setState({ calendarEventIds });
}

const queue = oneAtATime();

/** One change at a time, so that two taps, or a tap and a sync, cannot make two entries. */
export const inTurn = (job: () => Promise<void>) => queue(() => hydrated(useWritten).then(job));
