// Makes calendar entries follow their activities. Only the server's own answer changes an entry.
import { hasEnded, hasStarted, isPlaceHidden, toMs, type Activity } from '@nearby/core';
import { ApiError, unlessGone } from '@/api/errors';
import { readActivity } from '@/data/activities';
import {
  deleteEntry,
  mayUseCalendar,
  unlessUnlistable,
  updateEntry,
  type SavedEntry,
} from '@/device/calendar';
import { readLocalSettings } from '@/store/localSettings';
import { entryOf, entryVersion } from '@/data/activityEntry';
import { findEntry, forgetEntry, inTurn, keepEntry, lastWritten } from './keptEntries';

/** Someone may add an activity without joining it, so it is dropping out that removes an entry. */
async function neededChange(activity: Activity) {
  const written = await lastWritten(activity.id);
  const { state } = activity.viewer;
  const stateChanged = state !== written?.state;
  const droppedOut = stateChanged && state !== 'joined' && state !== 'waiting';

  if (activity.status === 'cancelled' || droppedOut) return 'remove';
  if (entryVersion(activity) !== written?.version) return 'rewrite';
  return stateChanged || hasEnded(activity, Date.now()) ? 'note' : null;
}

/** A past entry stays, but without an address that is for guests only. */
async function removeUnlessPast(activityId: string, entry: SavedEntry, activity?: Activity | null) {
  if (toMs(entry.endDate) > Date.now()) await deleteEntry(entry);
  else if (activity && isPlaceHidden(activity)) await updateEntry(entry, entryOf(activity));
  forgetEntry(activityId);
}

async function follow(activityId: string, known: Activity | undefined) {
  const written = await lastWritten(activityId);
  const entry = written && (await unlessUnlistable(findEntry(activityId, written.startAt)));
  if (!entry) return forgetEntry(activityId);
  // A copy on the device may be old, so it only tells whether to ask.
  if (known && !(await neededChange(known))) return;

  const activity = await unlessGone(readActivity(activityId));
  const change = activity && (await neededChange(activity));
  if (!activity || change === 'remove') return removeUnlessPast(activityId, entry, activity);

  keepEntry(
    activity,
    change === 'rewrite' ? await updateEntry(entry, entryOf(activity)) : entry.id,
  );
  if (hasEnded(activity, Date.now())) forgetEntry(activityId);
}

/**
 * Resolves to what the phone has refused, if anything, and never asks for permission. What fails
 * is tried again at the next sync.
 */
export async function syncCalendar(known: readonly Activity[]) {
  let problem: 'denied' | 'failed' | undefined;
  for (const activityId of Object.keys((await readLocalSettings()).calendarEventIds)) {
    const copy = known.find(({ id }) => id === activityId);
    await inTurn(async () => {
      if (await mayUseCalendar()) return follow(activityId, copy);
      const plan = copy ?? (await lastWritten(activityId));
      if (plan && !hasStarted(plan, Date.now())) problem = 'denied';
    }).catch((error: unknown) => {
      if (!(error instanceof ApiError)) problem = 'failed';
    });
  }
  return problem;
}
