// Puts an activity in the phone's calendar, once, and says how that went.
import type { Activity } from '@nearby/core';
import { Linking } from 'react-native';
import { confirm, toast } from '@/components';
import * as calendar from '@/device/calendar';
import { entryOf } from '@/data/activityEntry';
import { findEntry, inTurn, keepEntry } from './keptEntries';

async function saveEntry(activity: Activity) {
  const saved = await findEntry(activity.id, activity.startAt);
  const calendarId = !saved && (await calendar.writableCalendarId());

  if (saved) {
    keepEntry(activity, await calendar.updateEntry(saved, entryOf(activity)));
    toast.success('It is already in your calendar, and up to date.');
  } else if (calendarId) {
    keepEntry(activity, await calendar.createEntry(calendarId, entryOf(activity)));
    toast.success('Added to your calendar. It follows any changes.');
  } else {
    toast.error('This phone has no calendar to write to. Add one in your calendar app.');
  }
}

async function offerSettings() {
  const agreed = await confirm({
    title: 'Allow calendar access',
    message: 'Nearby needs full access to your calendar to add this and keep it up to date.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (agreed) await Linking.openSettings();
}

export async function addToCalendar(activity: Activity) {
  if (!(await calendar.askForCalendar())) return offerSettings();
  if ((await calendar.unlessUnlistable(inTurn(() => saveEntry(activity)))) !== null) return;
  await calendar.proposeEntry(entryOf(activity));
  toast.info('An entry saved in your calendar app does not follow changes.');
}
