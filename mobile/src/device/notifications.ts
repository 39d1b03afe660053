// The phone's notifications: those that the app shows or schedules, and those that are pushed.
import { NOTIFICATION_TYPES } from '@nearby/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Banner, NotificationPermission, Subject } from './notificationShapes';

/** A push carries its entry's id in its data, since all of a thread's share one identifier. */
function subjectOf({ request }: Notifications.Notification): Subject | undefined {
  const { id = request.identifier, type: named, activityId } = request.content.data ?? {};
  const type = NOTIFICATION_TYPES.find((known) => known === named);
  const isOurs = type && typeof id === 'string' && typeof activityId === 'string';
  return isOurs ? { id, type, activityId } : undefined;
}

let admitPush: ((subject: Subject) => Promise<boolean>) | undefined;

/** Decides on the pushes that come while the app is in front. The system shows all others. */
export function screenPushes(admit: typeof admitPush) {
  admitPush = admit;
  return () => void (admitPush = undefined);
}

async function showsInFront(notification: Notifications.Notification) {
  const { trigger, content } = notification.request;
  if (!trigger || !('type' in trigger) || trigger.type !== 'push') return true;
  const subject = subjectOf(notification);
  // Android asks about a silent push too, and would show it as an empty notification.
  return Boolean(content.title && subject && (await admitPush?.(subject)));
}

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const shows = await showsInFront(notification);
    return {
      shouldShowBanner: shows,
      shouldShowList: shows,
      shouldPlaySound: shows,
      shouldSetBadge: false,
    };
  },
});

const CHANNELS = { news: 'Activity news', reminders: 'Reminders' };

/** Android only. Opening a channel again keeps what the person has chosen for it. */
export async function openChannel(id: keyof typeof CHANNELS) {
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
    const subject = subjectOf(response.notification);
    if (subject) onTap(subject);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
