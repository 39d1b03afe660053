// Syncs the calendar whenever the app hears of the person's activities, or of one with an entry.
import { useEffect } from 'react';
import { queryClient } from '@/api/queryClient';
import { activityKeys } from '@/features/activity/activityKeys';
import { useUpcomingActivities } from '@/features/myActivities/useUpcomingActivities';
import { useLocalSettings } from '@/store/localSettings';
import { syncCalendar } from './syncCalendar';

const isDetailWithEntry = (queryKey: readonly unknown[]) =>
  Object.keys(useLocalSettings.getState().calendarEventIds).some(
    (id) => String(activityKeys.detail(id)) === String(queryKey),
  );

export function useCalendarSync() {
  const { data: upcoming, dataUpdatedAt } = useUpcomingActivities();

  useEffect(() => {
    if (!upcoming) return;
    void syncCalendar(upcoming);
    // An activity that was added without joining is in no list of the person's.
    return queryClient.getQueryCache().subscribe((event) => {
      const answered = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (answered && isDetailWithEntry(event.query.queryKey)) void syncCalendar(upcoming);
    });
  }, [upcoming, dataUpdatedAt]);
}
