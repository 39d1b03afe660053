// What a tap on an inbox entry or on a notification does.
import { StackActions, useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import type { Subject } from '@/device/notificationShapes';
import type { StackScreens } from '@/navigation/screens';
import { useMarkRead } from '@/features/inbox/inboxQuery';

export function useOpenEntry() {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return ({ id, type, activityId, read }: Subject & { read?: boolean }) => {
    // A reminder is the device's own, and has no entry. Offline, the entry stays unread.
    if (!read && type !== 'reminder' && onlineManager.isOnline()) markRead({ id });
    // Pushed, so that another activity that is open stays beneath it.
    const screen = type === 'reviewPrompt' ? 'Review' : 'Activity';
    navigation.dispatch(StackActions.push(screen satisfies keyof StackScreens, { id: activityId }));
  };
}
