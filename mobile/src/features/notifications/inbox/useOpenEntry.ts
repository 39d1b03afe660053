// What a tap on an inbox entry or on a notification does.
import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Subject } from '@/device/notificationShapes';
import { useMarkRead } from '@/features/inbox/inboxQuery';

export function useOpenEntry() {
  const markRead = useMarkRead();
  return ({ id, type, activityId, read }: Subject & { read?: boolean }) => {
    // A reminder is the device's own, and has no entry. Offline, the entry stays unread.
    if (!read && type !== 'reminder' && onlineManager.isOnline()) markRead({ id });
    if (type === 'reviewPrompt') router.push(`/activity/${activityId}/review`);
    else router.push(`/activity/${activityId}`);
  };
}
