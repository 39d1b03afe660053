// The system's push token, by which the operator's relay reaches this phone through APNs or FCM.
import * as Notifications from 'expo-notifications';
import { openChannel } from './notifications';

let latestToken: string | undefined;

export async function pushToken(): Promise<string> {
  // Pushes name this channel, and may come before anything else has opened it.
  await openChannel('news');
  const { data } = await Notifications.getDevicePushTokenAsync();
  latestToken = data;
  return data;
}

/** Both systems also announce the token each time that it is asked for, which is no change. */
export function watchPushToken(onChange: () => void) {
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    if (data === latestToken) return;
    latestToken = data;
    onChange();
  });
  return () => subscription.remove();
}

export const giveUpPushToken = () => Notifications.unregisterForNotificationsAsync();
