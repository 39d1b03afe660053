// expo-notifications, with the habits of its Swift and Kotlin sides.
import type { NotificationHandler } from 'expo-notifications';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date?: number; channelId?: string };
}
type Response = { notification: { request: Request } };

const mockDefaults = () => ({
  permission: 'granted' as 'granted' | 'undetermined' | 'denied',
  /** What the person answers when the system asks. */
  answer: 'granted' as 'granted' | 'denied',
  timesAsked: 0,
  /** While true, nothing can be shown or scheduled. */
  broken: false,
  channels: new Set<string>(),
  pending: new Map<string, Request>(),
  /** Everything that ever appeared, and what is still in the tray. */
  shown: [] as Request[],
  tray: [] as Request[],
  lastTap: null as Response | null,
});

const mockCentre = mockDefaults();
const mockTapListeners = new Set<(response: Response) => void>();

jest.mock('expo-notifications', () => {
  const { AppState, Platform } = require('react-native');
  const android = Platform.OS === 'android';
  let handler: NotificationHandler | undefined;

  async function getPermissionsAsync() {
    const { permission } = mockCentre;
    const status = android && permission === 'undetermined' ? 'denied' : permission;
    return { status, granted: permission === 'granted', canAskAgain: permission !== 'denied' };
  }

  async function show(request: Request) {
    const inFront = AppState.currentState === 'active';
    if (inFront && !(await handler?.handleNotification({} as never))?.shouldShowBanner) return;
    mockCentre.shown.push(request);
    mockCentre.tray.push(request);
  }

  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (given: NotificationHandler) => (handler = given),
    setNotificationChannelAsync: async (id: string) => void mockCentre.channels.add(id),
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (mockCentre.permission === 'undetermined' && (!android || mockCentre.channels.size > 0)) {
        mockCentre.timesAsked += 1;
        mockCentre.permission = mockCentre.answer;
      }
      return getPermissionsAsync();
    },
    async scheduleNotificationAsync(request: Request) {
      const { date, channelId = '' } = request.trigger;
      if (mockCentre.broken) throw new Error('Failed to schedule notification.');
      if (android && !mockCentre.channels.has(channelId)) throw new Error('No such channel.');
      if (mockCentre.permission !== 'granted') throw new Error('Source is not authorized.');
      if (date === undefined) return show(request);
      if (date <= Date.now()) {
        if (!android) throw new Error('time interval must be greater than 0');
      } else if (android || mockCentre.pending.size < 64) {
        mockCentre.pending.set(request.identifier, request);
      }
    },
    getAllScheduledNotificationsAsync: async () => [...mockCentre.pending.values()],
    cancelScheduledNotificationAsync: async (id: string) => void mockCentre.pending.delete(id),
    dismissNotificationAsync: async (id: string) =>
      void (mockCentre.tray = mockCentre.tray.filter(({ identifier }) => identifier !== id)),
    dismissAllNotificationsAsync: async () => void (mockCentre.tray = []),
    getLastNotificationResponse: () => mockCentre.lastTap,
    clearLastNotificationResponse: () => void (mockCentre.lastTap = null),
    addNotificationResponseReceivedListener(listener: (response: Response) => void) {
      mockTapListeners.add(listener);
      return { remove: () => mockTapListeners.delete(listener) };
    },
  };
});

export const notificationCentre = mockCentre;

/** With the app closed, the tap waits for the next launch. */
export function tapNotification(request: Request) {
  const response = { notification: { request } };
  mockCentre.lastTap = response;
  mockTapListeners.forEach((listener) => listener(response));
}

export const reset = () => Object.assign(mockCentre, mockDefaults());
