// Syncs the reminders whenever anything that they depend on changes.
import { useEffect } from 'react';
import { useUpcomingActivities } from '@/data/myActivities';
import { useReader } from '@/device/clock';
import { toast } from '@/device/toast';
import { useLocalSettings } from '@/store/localSettings';
import { offerNotifications, usePermission } from '../permission';
import { isGoingTo } from './reminderPlan';
import { syncReminders } from './syncReminders';

function syncOrReport() {
  syncReminders().catch(() => toast.retry('Your reminders could not be updated.', syncOrReport));
}

export function useReminders() {
  const { data, dataUpdatedAt } = useUpcomingActivities();
  const leadMin = useLocalSettings((settings) => settings.reminderLeadMin);
  const wanted = useLocalSettings((settings) => settings.notify.reminders);
  const { permission } = usePermission();
  useEffect(() => syncOrReport(), [data, dataUpdatedAt, leadMin, wanted, permission]);

  const hasPlans = useReader(({ now }) => data?.some((activity) => isGoingTo(activity, now)));
  useEffect(() => {
    if (hasPlans) void offerNotifications();
  }, [hasPlans]);
}
