// Opens what a tapped notification is about, and never twice for one tap.
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { watchBannerTaps } from '@/device/notifications';
import type { Subject } from '@/device/notificationShapes';
import { createAccountStore } from '@/store/accountStorage';
import { hydrated } from '@/store/savedStore';
import { useOpenEntry } from './inbox/useOpenEntry';

const REMEMBERED = 50;

const useTapped = createAccountStore('tappedNotifications', () => ({ ids: [] as string[] }));

export function useBannerTaps() {
  const open = useOpenEntry();
  const follow = useLatestCallback(async (subject: Subject) => {
    await hydrated(useTapped);
    const { ids } = useTapped.getState();
    if (ids.includes(subject.id)) return;
    useTapped.setState({ ids: [...ids, subject.id].slice(-REMEMBERED) });
    open(subject);
  });
  useEffect(() => watchBannerTaps((subject) => void follow(subject)), [follow]);
}
