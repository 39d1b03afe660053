// Work that runs, with no screen of its own, for as long as someone is signed in.
import { useEffect } from 'react';
import { openSocket } from '@/api/socket';
import { useActivityUpdates } from '@/features/activity/useActivityUpdates';
import { useCalendarSync } from '@/features/calendar/useCalendarSync';
import { useNotifications } from '@/features/notifications/useNotifications';
import { useReminders } from '@/features/reminders/useReminders';

export function SignedInServices() {
  useEffect(() => openSocket(), []);
  useActivityUpdates();
  useCalendarSync();
  useNotifications();
  useReminders();
  return null;
}
