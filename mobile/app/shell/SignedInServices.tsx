// Work that runs, with no screen of its own, for as long as someone is signed in.
import { useEffect } from 'react';
import { openSocket } from '@/api/socket';
import { useActivityUpdates } from '@/features/activity/useActivityUpdates';
import { useCalendarSync } from '@/features/calendar/useCalendarSync';
import { useMessageUpdates } from '@/features/messages/useMessageUpdates';
import { useReminders } from '@/features/notifications/reminders/useReminders';
import { useNotifications } from '@/features/notifications/useNotifications';

export function SignedInServices() {
  useEffect(() => openSocket(), []);
  useActivityUpdates();
  useCalendarSync();
  useMessageUpdates();
  useNotifications();
  useReminders();
  return null;
}
