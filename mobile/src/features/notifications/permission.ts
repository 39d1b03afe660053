// Whether the device lets Nearby show notifications, and the two ways in which it is asked.
import { create } from 'zustand';
import {
  askForNotifications,
  mayAskWithoutTap,
  notificationPermission,
  whenDenied,
} from '@/device/notifications';
import type { NotificationPermission } from '@/device/notificationShapes';
import { toast } from '@/device/toast';
import { createAccountStore } from '@/store/accountStorage';
import { hydrated } from '@/store/savedStore';

/** Undefined until the device has answered. */
export const usePermission = create<{ permission?: NotificationPermission }>(() => ({}));

const useOffer = createAccountStore('notificationOffer', () => ({ made: false }));

export async function checkPermission() {
  const permission = await notificationPermission().catch(() => 'denied' as const);
  usePermission.setState({ permission });
  return permission;
}

export async function askPermission() {
  await askForNotifications().catch(() => undefined);
  if ((await checkPermission()) !== 'granted') toast.info(whenDenied.message, whenDenied.action);
}

/** Asks unprompted once only, when there first is something to be told of. */
export async function offerNotifications() {
  if (!mayAskWithoutTap || (await checkPermission()) !== 'undetermined') return;
  await hydrated(useOffer);
  if (useOffer.getState().made) return;
  useOffer.setState({ made: true });
  await askPermission();
}
