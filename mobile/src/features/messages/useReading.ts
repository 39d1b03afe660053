// While a thread is in sight, what arrives in it counts as read.
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { noteAsRead, useUnreadEntryOf } from '@/data/inbox';
import { useThreadInSight } from '@/store/threadInSight';

const useAppInFront = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

export function useReading(activityId: string, hasLoaded: boolean) {
  const [isScreenInFront, isAppInFront] = [useIsFocused(), useAppInFront()];
  const isInSight = hasLoaded && isScreenInFront && isAppInFront;
  const entryId = useUnreadEntryOf(activityId);

  useEffect(() => {
    if (isInSight && entryId) noteAsRead(entryId);
  }, [isInSight, entryId]);

  useEffect(() => {
    if (!isInSight) return;
    useThreadInSight.setState({ activityId });
    return () => useThreadInSight.setState({ activityId: undefined });
  }, [isInSight, activityId]);
}
