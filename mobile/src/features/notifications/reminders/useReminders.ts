// Syncs the reminders whenever anything that they depend on changes.
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUpcomingActivities } from '@/data/myActivities';
import { useReader } from '@/device/clock';
import { toast } from '@/device/toast';
import { useLocalSettings } from '@/store/localSettings';
import { offerNotifications, usePermission } from '../permission';
import { isGoingTo } from './reminderPlan';
import { syncReminders } from './syncReminders';

function syncOrReport(options?: { afresh: boolean }) {
  syncReminders(options).catch(() =>
    toast.retry('Your reminders could not be updated.', () => syncOrReport(options)),
  );
}

/** The person may have been in the system's settings. */
function syncOnReturn(focused: boolean) {
  if (focused) syncOrReport({ afresh: true });
}

export function useReminders() {
  const { data, dataUpdatedAt } = useUpcomingActivities();
  const leadMin = useLocalSettings((settings) => settings.reminderLeadMin);
  const wanted = useLocalSettings((settings) => settings.notify.reminders);
  const { permission } = usePermission();
  useEffect(() => syncOrReport(), [data, dataUpdatedAt, leadMin, wanted, permission]);
  useEffect(() => {
    syncOnReturn(true);
    return focusManager.subscribe(syncOnReturn);
  }, []);

  const hasPlans = useReader(({ now }) => data?.some((activity) => isGoingTo(activity, now)));
  useEffect(() => {
    if (hasPlans) void offerNotifications();
  }, [hasPlans]);
}
