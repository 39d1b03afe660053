// What the phone's and the browser's notification modules have in common.
import type { NotificationType } from '@nearby/core';

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** What a tap on a notification hands back. An inbox entry is one too. */
export interface Subject {
  id: string;
  type: NotificationType;
  activityId: string;
}

/** A second banner with the same id replaces the first. */
export interface Banner extends Subject {
  title: string;
  body: string;
}
