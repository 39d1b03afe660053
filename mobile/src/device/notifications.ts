// The phone's own notifications. They are all local: no push service is ever contacted.
import { NOTIFICATION_TYPES } from '@nearby/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Banner, NotificationPermission, Subject } from './notificationShapes';

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const CHANNELS = { news: 'Activity news', reminders: 'Reminders' };

/** Android only. Opening a channel again keeps what the person has chosen for it. */
async function openChannel(id: keyof typeof CHANNELS) {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(id, { name: CHANNELS[id], importance });
  }
  return id;
}

export async function notificationPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 and later report "denied" before the question has ever been put.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function askForNotifications() {
  // Android 13 shows its question only once there is a channel.
  await openChannel('news');
  await Notifications.requestPermissionsAsync();
}

export const mayAskWithoutTap: boolean = true;

export const whenDenied: { message: string; action?: { label: string; onPress: () => void } } = {
  message: 'Notifications are off, so you get no reminders and see changes only in the inbox.',
  action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
};

/** False without the permission. */
async function submit(banner: Banner, trigger: Notifications.NotificationTriggerInput) {
  if ((await notificationPermission()) !== 'granted') return false;
  const { id, title, body, type, activityId } = banner;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { type, activityId } },
    trigger,
  });
  return true;
}

export const showBanner = async (banner: Banner) =>
  submit(banner, { channelId: await openChannel('news') });

/** iOS throws unless `at` is at least a second away. */
export const scheduleBanner = async (banner: Banner, at: number) =>
  submit(banner, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: at,
    channelId: await openChannel('reminders'),
  });

export async function scheduledBanners() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier: id, content: { title, body } }) => ({ id, title, body }));
}

/** Whether it is still to come or already in the tray. */
export async function withdrawBanner(id: string) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export const dismissBanners = () => Notifications.dismissAllNotificationsAsync();

/** Starts with the tap that launched the app, which Android may report again at a later launch. */
export function watchBannerTaps(onTap: (subject: Subject) => void) {
  function report(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier: id, content } = response.notification.request;
    const type = NOTIFICATION_TYPES.find((known) => known === content.data?.type);
    const activityId = content.data?.activityId;
    if (type && typeof activityId === 'string') onTap({ id, type, activityId });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
