// The settings that stay on this device. Sign-out puts them back to these defaults.
import type { ReminderLeadMin } from '@nearby/core';
import { createAccountStore, hydrated } from './accountStorage';

export interface LocalSettings {
  reminderLeadMin: ReminderLeadMin;
  /** The calendar entry of each activity that has one, by activity id. */
  calendarEventIds: Record<string, string>;
  /** Which notifications this device shows. The inbox lists everything regardless. */
  notify: {
    reminders: boolean;
    changes: boolean;
    joins: boolean;
    reviews: boolean;
    alerts: boolean;
  };
}

export const useLocalSettings = createAccountStore<LocalSettings>('settings', () => ({
  reminderLeadMin: 60,
  calendarEventIds: {},
  notify: { reminders: true, changes: true, joins: true, reviews: true, alerts: true },
}));

/** For code outside a screen, which may run before the saved settings have been read. */
export const readLocalSettings = () => hydrated(useLocalSettings);
