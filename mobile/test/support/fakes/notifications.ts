// expo-notifications, with the habits of its Swift and Kotlin sides.
import type { NotificationHandler } from 'expo-notifications';
import { randomUUID as mockRandomId } from 'node:crypto';
import { runTask } from './backgroundTask';

interface Request {
  identifier: string;
  content: { title?: string; body?: string; data?: object };
  trigger: { type?: string; date?: number; channelId?: string };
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
  /** What Android lets the app set now, and which pending alarms were set as exact. */
  allowsExactAlarms: true,
  exact: new Set<string>(),
  hasPushService: true,
  pushToken: undefined as string | undefined,
  pushTask: undefined as string | undefined,
});

const mockCentre = mockDefaults();
const mockTapListeners = new Set<(response: Response) => void>();
const mockTokenListeners = new Set<(token: { data: string }) => void>();
const mockApp: { handler?: NotificationHandler } = {};

async function mockShow(request: Request) {
  const shows =
    require('react-native').AppState.currentState === 'active'
      ? (await mockApp.handler?.handleNotification({ request } as never))?.shouldShowBanner
      : request.content.title;
  if (!shows) return;
  mockCentre.shown.push(request);
  mockCentre.tray.push(request);
}

function mockAnnounceToken(data: string) {
  mockCentre.pushToken = data;
  mockTokenListeners.forEach((listener) => listener({ data }));
}

jest.mock('expo-notifications', () => {
  const { Platform } = require('react-native');
  const android = Platform.OS === 'android';

  async function getPermissionsAsync() {
    const { permission } = mockCentre;
    const status = android && permission === 'undetermined' ? 'denied' : permission;
    return { status, granted: permission === 'granted', canAskAgain: permission !== 'denied' };
  }

  return {
    AndroidImportance: { HIGH: 6 },
    BackgroundNotificationTaskResult: { NewData: 0, NoData: 1, Failed: 2 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (given: NotificationHandler) => (mockApp.handler = given),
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
      if (date === undefined) return mockShow(request);
      if (date <= Date.now()) {
        if (!android) throw new Error('time interval must be greater than 0');
      } else if (android || mockCentre.pending.size < 64) {
        mockCentre.pending.set(request.identifier, request);
        mockCentre.exact[mockCentre.allowsExactAlarms ? 'add' : 'delete'](request.identifier);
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
    async getDevicePushTokenAsync() {
      if (!mockCentre.hasPushService) throw new Error('Fetching the token failed.');
      mockAnnounceToken(mockCentre.pushToken ?? mockRandomId());
      return { data: mockCentre.pushToken };
    },
    addPushTokenListener(listener: (token: { data: string }) => void) {
      mockTokenListeners.add(listener);
      return { remove: () => mockTokenListeners.delete(listener) };
    },
    unregisterForNotificationsAsync: async () => void (mockCentre.pushToken = undefined),
    registerTaskAsync: async (name: string) => void (mockCentre.pushTask = name),
    unregisterTaskAsync: async () => void (mockCentre.pushTask = undefined),
  };
});

export const notificationCentre = mockCentre;

/** With the app closed, the tap waits for the next launch. */
export function tapNotification(request: Request) {
  const response = { notification: { request } };
  mockCentre.lastTap = response;
  mockTapListeners.forEach((listener) => listener(response));
}

export const changePushToken = mockAnnounceToken;

type Push =
  | { data: Record<string, string | undefined> }
  | { collapseId?: string; aps: { alert?: { title: string; body: string } }; body?: object };

function readPush(push: Push) {
  if ('aps' in push) return { tag: push.collapseId, ...push.aps.alert, data: push.body };
  const { tag, title, message, channelId } = push.data;
  if (channelId && !mockCentre.channels.has(channelId)) throw new Error('No such channel.');
  return { tag, title, body: message, data: push.data };
}

/** An FCM data message or an APNs payload. Resolves once the task that it wakes has run. */
export async function receivePush(push: Push) {
  const { tag: identifier = mockRandomId(), ...content } = readPush(push);
  await mockShow({ identifier, content, trigger: { type: 'push' } });
  if (mockCentre.pushTask) await runTask(mockCentre.pushTask);
}

export const reset = () => Object.assign(mockCentre, mockDefaults());
