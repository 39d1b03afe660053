// Keeps every thread on the device current, for as long as someone is signed in.
import { useSocketEvent } from '@/api/socket';
import { reloadThread, reloadThreads, storeMessage } from '@/data/messages';

export function useMessageUpdates() {
  useSocketEvent('message.created', ({ activityId, message }) => storeMessage(activityId, message));
  useSocketEvent('thread.changed', ({ activityId }) => void reloadThread(activityId));
  // The person may have been removed, or the activity cancelled or hidden.
  useSocketEvent('activity.updated', ({ activityId }) => void reloadThread(activityId));
  useSocketEvent('connect', reloadThreads);
}
