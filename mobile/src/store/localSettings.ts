// The settings that stay on this device. The notification choices outlast a sign-out.
import type { ReminderLeadMin, Topic } from '@nearby/core';
import { accountKey, onSignOut } from './accountStorage';
import { createSavedStore, hydrated } from './savedStore';

export interface LocalSettings {
  reminderLeadMin: ReminderLeadMin;
  /** The calendar entry of each activity that has one, by activity id. */
  calendarEventIds: Record<string, string>;
  /** Which notifications this device shows. The inbox lists everything regardless. */
  notify: Record<Topic, boolean>;
}

export const useLocalSettings = createSavedStore<LocalSettings>(
  'nearby.settings',
  () => ({
    reminderLeadMin: 60,
    calendarEventIds: {},
    notify: {
      reminders: true,
      changes: true,
      messages: true,
      joins: true,
      reviews: true,
      alerts: true,
    },
  }),
  { formerKey: accountKey('settings') },
);

/** For code outside a screen, which may run before the saved settings have been read. */
export const readLocalSettings = () => hydrated(useLocalSettings);

onSignOut(async () => {
  await readLocalSettings();
  await useLocalSettings.setState({ calendarEventIds: {} });
});
