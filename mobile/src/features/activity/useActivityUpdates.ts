// Follows what other people do to activities, through the socket.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { queryClient } from '@/api/queryClient';
import { socket, useSocketEvent } from '@/api/socket';
import { activityQuery, dropLostAddresses, refreshActivity } from '@/data/activities';
import { activityKeys } from '@/data/activityKeys';
import { useUpcomingActivities } from '@/data/myActivities';

/** Mounted once, for as long as someone is signed in. */
export function useActivityUpdates() {
  useSocketEvent('activity.updated', ({ activityId }) => void refreshActivity(activityId));
  const plans = useUpcomingActivities().data;
  useEffect(() => plans && dropLostAddresses(plans), [plans]);
  // Events that were sent while the socket was down are lost.
  useSocketEvent('connect', () => {
    void queryClient.invalidateQueries({ queryKey: activityKeys.all }, { cancelRefetch: false });
  });
}

/** Hears of an activity that the person is not part of, while its screen is in front. */
export function useWatchActivity(activityId: string) {
  useFocusEffect(
    useCallback(() => {
      const watch = () => void socket.emit('activity.watch', { activityId });
      if (socket.connected) watch();
      // The server forgets what a socket watched when it drops.
      socket.on('connect', watch);
      void queryClient.prefetchQuery(activityQuery(activityId));

      return () => {
        socket.off('connect', watch);
        if (socket.connected) socket.emit('activity.unwatch', { activityId });
      };
    }, [activityId]),
  );
}
