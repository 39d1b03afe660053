// Syncs the calendar whenever the app hears of the person's activities, or of one with an entry.
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { queryClient } from '@/api/queryClient';
import { activityKeys } from '@/data/activityKeys';
import { useUpcomingActivities } from '@/data/myActivities';
import { toast } from '@/device/toast';
import { useLocalSettings } from '@/store/localSettings';
import { syncCalendar } from './syncCalendar';

const reportDenied = () =>
  toast.error('Calendar access is off, so your entries no longer follow changes.', {
    label: 'Open Settings',
    onPress: () => void Linking.openSettings(),
  });

export function useCalendarSync() {
  const { data: upcoming, dataUpdatedAt } = useUpcomingActivities();
  // A new entry is checked too: the activity may have moved while the phone asked for permission.
  const added = useLocalSettings(({ calendarEventIds }) => Object.keys(calendarEventIds).join());
  const toldOfDenial = useRef(false);

  const sync = useLatestCallback(async function syncOrReport() {
    const problem = await syncCalendar(upcoming ?? []);
    if (problem === 'failed') {
      toast.retry('Your calendar could not be updated.', () => void syncOrReport());
    } else if (problem === 'denied' && !toldOfDenial.current) {
      toldOfDenial.current = true;
      reportDenied();
    }
  });

  useEffect(() => {
    if (!added) return;
    void sync();
    // An activity that was added without joining is in no list of the person's.
    const details = added.split(',').map((id) => String(activityKeys.detail(id)));
    return queryClient.getQueryCache().subscribe((event) => {
      const answered = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (answered && details.includes(String(event.query.queryKey))) void sync();
    });
  }, [added, upcoming, dataUpdatedAt, sync]);
}
