// Keeps the inbox current and presents its news, for as long as someone is signed in.
import { focusManager, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { forgetOlderPages } from '@/api/paging';
import { queryClient, readAgain } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { useUnderWay } from '@/api/useWrite';
import { activityKeys } from '@/data/activityKeys';
import { saveAlert } from '@/data/alerts';
import { useDeviceRegistration } from '@/data/devices';
import { inboxQuery, useReadReceipts } from '@/data/inbox';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { startBackgroundSync } from '@/device/backgroundSync';
import { screenPushes } from '@/device/notifications';
import { toast } from '@/device/toast';
import { checkPermission, offerNotifications } from './permission';
import { admitPush, presentEntry, presentMissed, presentOverdue } from './presentNews';
import { useBannerTaps } from './useBannerTaps';
import { useOverduePushes } from './useOverduePushes';

const reportUnshown = () => toast.error('A notification could not be shown. See your inbox.');

const reportNoBackground = () =>
  toast.error('Nearby cannot check for changes while it is closed. Open it before you set off.');

/** Reminders and calendar entries follow the second list, so it never lags behind the news. */
function catchUp() {
  void readAgain(inboxQuery);
  void readAgain(upcomingActivitiesQuery);
}

/** A suspended app hears nothing, although its socket may still look connected. */
function catchUpOnReturn(focused: boolean) {
  if (!focused) return;
  void checkPermission();
  void readAgain(inboxQuery);
  void queryClient.invalidateQueries({ queryKey: activityKeys.all });
}

export function useNotifications() {
  useEffect(() => {
    forgetOlderPages(inboxQuery);
    void checkPermission();
    startBackgroundSync().catch(reportNoBackground);
    return focusManager.subscribe(catchUpOnReturn);
  }, []);
  useEffect(() => screenPushes(admitPush), []);
  useDeviceRegistration();
  useReadReceipts();
  useBannerTaps();
  useOverduePushes((entry) => void presentOverdue(entry).catch(reportUnshown));

  const asksToBeTold = useUnderWay(saveAlert).length > 0;
  useEffect(() => {
    if (asksToBeTold) void offerNotifications();
  }, [asksToBeTold]);

  useSocketEvent('connect', catchUp);
  useSocketEvent('inbox.changed', () => void readAgain(inboxQuery));
  useSocketEvent('notification.created', (entry) => {
    presentEntry(entry).catch(reportUnshown);
    if (entry.type === 'message') void readAgain(inboxQuery);
    else catchUp();
  });

  const { data, dataUpdatedAt } = useInfiniteQuery(inboxQuery);
  const latest = data?.pages[0]?.items;
  useEffect(() => {
    if (latest) presentMissed(latest).catch(reportUnshown);
  }, [latest, dataUpdatedAt]);
}
