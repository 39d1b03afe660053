// What a tap on an inbox entry or on a notification does.
import { StackActions, useNavigation } from '@react-navigation/native';
import { noteAsRead } from '@/data/inbox';
import type { Subject } from '@/device/notificationShapes';
import type { StackScreens } from '@/navigation/screens';

const SCREENS: Partial<Record<Subject['type'], keyof StackScreens>> = {
  reviewPrompt: 'Review',
  message: 'Messages',
  requested: 'People',
  left: 'People',
};

export function useOpenEntry() {
  const navigation = useNavigation();
  return ({ id, type, activityId, read }: Subject & { read?: boolean }) => {
    // A reminder is the device's own, and has no entry.
    if (!read && type !== 'reminder') noteAsRead(id);
    // Pushed, so that another activity that is open stays beneath it.
    navigation.dispatch(StackActions.push(SCREENS[type] ?? 'Activity', { id: activityId }));
  };
}
