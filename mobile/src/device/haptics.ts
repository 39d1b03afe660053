// Touch feedback. A phone that cannot give it is no reason to fail.
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const ignore = () => undefined;

export const haptics = {
  select: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
