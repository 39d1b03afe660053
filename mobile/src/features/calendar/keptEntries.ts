// Which activities have a calendar entry, and what each entry was last written from.
import { DAY_MS, toMs, type Activity } from '@nearby/core';
import { Mutex } from 'async-mutex';
import { entriesBetween, readEntry } from '@/device/calendar';
import { createAccountStore } from '@/store/accountStorage';
import { readLocalSettings, useLocalSettings } from '@/store/localSettings';
import { hydrated } from '@/store/savedStore';
import { entryVersion, isEntryOf } from '@/data/activityEntry';

interface Written {
  version: string;
  startAt: string;
  state: Activity['viewer']['state'];
}

const useWritten = createAccountStore<Record<string, Written | undefined>>('calendar', () => ({}));

export const lastWritten = async (activityId: string) => (await hydrated(useWritten))[activityId];

const SEARCH_MS = 31 * DAY_MS;

/**
 * By its id, or else by its link near `startAt`. The app loses the id at sign-out, and the phone
 * changes it when the entry moves to another calendar or the account is synced afresh.
 */
export async function findEntry(activityId: string, startAt: string) {
  const entryId = (await readLocalSettings()).calendarEventIds[activityId];
  const kept = entryId ? await readEntry(entryId) : null;
  if (kept && isEntryOf(activityId, kept)) return kept;
  const start = toMs(startAt);
  const near = await entriesBetween(new Date(start - SEARCH_MS), new Date(start + SEARCH_MS));
  return near.find((entry) => isEntryOf(activityId, entry));
}

export function keepEntry(activity: Activity, entryId: string) {
  const { startAt, viewer } = activity;
  const written = { version: entryVersion(activity), startAt, state: viewer.state };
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

const mutex = new Mutex();

/** One change at a time, so that two taps, or a tap and a sync, cannot make two entries. */
export const inTurn = (job: () => Promise<void>) =>
  mutex.runExclusive(() => hydrated(useWritten).then(job));
