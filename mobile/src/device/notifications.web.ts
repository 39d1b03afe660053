// Notifications in a browser, for as long as the tab is open: the browser's own, or else a toast.
import { MINUTE_MS } from '@nearby/core';
import type { Banner, NotificationPermission, Subject } from './notificationShapes';
import { toast } from './toast';

const scheduled = new Map<string, Banner & { timer: number }>();
const shown = new Set<Notification>();
let reportTap: ((subject: Subject) => void) | undefined;

export async function notificationPermission(): Promise<NotificationPermission> {
  // Safari on a phone has no notifications for a page.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askForNotifications() {
  await Notification.requestPermission();
}

/** Browsers ignore a question that does not follow a tap. */
export const mayAskWithoutTap = false;

export const whenDenied = {
  message: 'This browser blocks notifications, so they show inside Nearby. See its site settings.',
};

function showOutside(banner: Banner) {
  const notification = new Notification(banner.title, { body: banner.body, tag: banner.id });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    reportTap?.(banner);
  };
}

const showInside = (banner: Banner) =>
  toast.info(`${banner.title}: ${banner.body}`, {
    label: 'Open',
    onPress: () => reportTap?.(banner),
  });

export async function showBanner(banner: Banner) {
  if ((await notificationPermission()) !== 'granted') return showInside(banner);
  try {
    showOutside(banner);
  } catch {
    // Chrome on Android grants the permission, but only a service worker may use it.
    showInside(banner);
  }
}

export async function withdrawBanner(id: string) {
  window.clearTimeout(scheduled.get(id)?.timer);
  scheduled.delete(id);
  for (const notification of shown) if (notification.tag === id) notification.close();
}

export async function scheduleBanner(banner: Banner, at: number) {
  void withdrawBanner(banner.id);
  const wait = Math.min(at - Date.now(), MINUTE_MS);
  if (wait > 0) {
    // In short steps: a timer stands still while the computer sleeps, and overflows at 25 days.
    const timer = window.setTimeout(() => void scheduleBanner(banner, at), wait);
    scheduled.set(banner.id, { ...banner, timer });
  } else {
    await showBanner(banner);
  }
  return true;
}

export const scheduledBanners = async () => [...scheduled.values()];

export const dismissBanners = async () => shown.forEach((notification) => notification.close());

export const screenPushes = () => () => undefined;

export function watchBannerTaps(onTap: (subject: Subject) => void) {
  reportTap = onTap;
  return () => void (reportTap = undefined);
}
