// Keeps the inbox current and presents its news, for as long as someone is signed in.
import { focusManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { toast } from '@/components/toast';
import { startBackgroundSync, stopBackgroundSync } from '@/device/backgroundSync';
import { dismissBanners } from '@/device/notifications';
import { activityKeys } from '@/features/activity/activityKeys';
import { forgetOlderPages, inboxQuery, refreshInbox } from '@/features/inbox/inboxQuery';
import { onSignOut } from '@/store/accountStorage';
import { inTurn } from './inTurn';
import { checkPermission } from './permission';
import { presentEntry, presentMissed } from './presentNews';
import { registerDevice } from './registerDevice';
import { useBannerTaps } from './useBannerTaps';

onSignOut(() => inTurn(dismissBanners));
onSignOut(stopBackgroundSync);

const reportUnshown = () => toast.error('A notification could not be shown. See your inbox.');

const reportNoBackground = () =>
  toast.error('Nearby cannot check for changes while it is closed. Open it before you set off.');

/** A suspended app hears nothing, although its socket may still look connected. */
function catchUpOnReturn(focused: boolean) {
  if (!focused) return;
  void checkPermission();
  void refreshInbox();
  void queryClient.invalidateQueries({ queryKey: activityKeys.all });
}

export function useNotifications() {
  useEffect(() => {
    forgetOlderPages();
    void checkPermission();
    startBackgroundSync().catch(reportNoBackground);
    return focusManager.subscribe(catchUpOnReturn);
  }, []);
  // As a query, so that it waits for a connection and is tried again after a failure.
  useQuery({ queryKey: ['device'], queryFn: registerDevice, staleTime: Infinity });
  useBannerTaps();

  useSocketEvent('connect', () => void refreshInbox());
  useSocketEvent('notification.created', (entry) => {
    presentEntry(entry).catch(reportUnshown);
    void refreshInbox();
  });

  const { data, dataUpdatedAt } = useInfiniteQuery(inboxQuery);
  const latest = data?.pages[0]?.items;
  useEffect(() => {
    if (latest) presentMissed(latest).catch(reportUnshown);
  }, [latest, dataUpdatedAt]);
}
