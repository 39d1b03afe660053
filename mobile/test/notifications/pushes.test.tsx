// A build with REMOTE_PUSH, whose server posts to a webhook.
import { TOPICS } from '@nearby/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { socket } from '@/api/socket';
import { config } from '@/config';
import { signOut } from '@/data/account';
import { setAppState } from '../support/fakes/appState';
import { runBackgroundTasks } from '../support/fakes/backgroundTask';
import { reloadStores } from '../support/fakes/memory';
import { setConnected } from '../support/fakes/netInfo';
import { bodies, holdNext, refuse, requests, spoil } from '../support/fakes/network';
import {
  changePushToken,
  notificationCentre,
  tapNotification,
} from '../support/fakes/notifications';
import { closeApp, getPathname } from '../support/renderApp';
import { deliver, postsAbout } from './relay';
import { expectReminders, hike, inboxTab, openApp, reminderTimes, shownBodies } from './scene';

const MOVED = expect.stringContaining('20:00');
const CANCELLED = 'This activity was cancelled.';

beforeEach(() => void (config.remotePush = true));

const registered = (device: object) =>
  waitFor(() => {
    expect(bodies('POST /devices').at(-1)).toMatchObject(device);
    expect(queryClient.isFetching()).toBe(0);
  });

test('a push to a closed app shows once, takes the reminder away, and opens at a tap', async () => {
  const { guest, id, cancel } = await hike();
  await openApp('/inbox', guest);
  await expectReminders(['17:00']);
  expect(bodies('POST /devices')).toEqual([
    { token: notificationCentre.pushToken, platform: Platform.OS, topics: TOPICS },
  ]);
  closeApp();
  await reloadStores();
  setAppState('background');

  await cancel();
  await deliver((await postsAbout(id, 1))[0]);
  expect([shownBodies(), reminderTimes()]).toEqual([[CANCELLED], []]);

  tapNotification(notificationCentre.tray.pop()!);
  setAppState('active');
  await openApp('/', guest);
  await waitFor(() => expect(getPathname()).toBe(`/activity/${id}`));
  await waitFor(async () =>
    expect(await guest.call('GET', '/notifications')).toMatchObject({ unreadCount: 0 }),
  );
  expect(shownBodies()).toEqual([CANCELLED]);
});

test('in front, socket and repeated push show once, and nothing of a thread in sight', async () => {
  const { host, guest, id, moveTo } = await hike();
  await openApp('/inbox', guest);
  await moveTo(20);
  await inboxTab(1);
  await host.call('POST', `/activities/${id}/messages`, { text: 'Bring water' });
  const posts = await postsAbout(id, 2);
  for (const post of [...posts, ...posts]) await deliver(post);
  expect(shownBodies()).toEqual(posts.map(({ body }) => body));

  act(() => tapNotification(notificationCentre.tray.find(({ identifier }) => identifier === id)!));
  await waitFor(() => expect(getPathname()).toBe(`/activity/${id}/messages`));
  // The server pushes nothing that it knows to be read.
  spoil('POST /notifications/read', refuse(503, 'Try again.'));
  await host.call('POST', `/activities/${id}/messages`, { text: 'And a hat' });
  await deliver((await postsAbout(id, 3))[2]);
  expect(shownBodies()).toHaveLength(2);
});

test('in front, news whose push is overdue shows all the same, and only once', async () => {
  const { guest, id, cancel } = await hike();
  await openApp('/settings', guest);
  await cancel();
  await waitFor(() => expect(shownBodies()).toEqual([CANCELLED]));
  await deliver((await postsAbout(id, 1))[0]);
  expect(shownBodies()).toEqual([CANCELLED]);
});

test('the server follows quick toggles and a new token, and a silent push moves the reminder', async () => {
  const { guest, id, moveTo } = await hike();
  await openApp('/settings', guest);
  const release = holdNext('POST /devices');
  fireEvent(screen.getByLabelText('Messages'), 'valueChange', false);
  await waitFor(() => expect(requests('POST /devices')).toHaveLength(2));
  fireEvent(screen.getByLabelText('Changes'), 'valueChange', false);
  release();
  await registered({ topics: ['reminders', 'joins', 'reviews', 'alerts'] });
  const replaces = notificationCentre.pushToken;
  const token = id.padEnd(4096, 'x');
  act(() => changePushToken(token));
  await registered({ token, replaces });

  socket.disconnect();
  await moveTo(20);
  const [post] = await postsAbout(id, 1);
  expect(post.devices).toEqual([{ token, platform: Platform.OS, silent: true }]);
  await deliver(post);
  expect([shownBodies(), reminderTimes()]).toEqual([[], ['19:00']]);
});

test('after a sign-out without a connection, pushes no longer reach the phone', async () => {
  const { guest } = await hike();
  await openApp('/inbox', guest);
  expect(notificationCentre.pushToken).toBeDefined();
  act(() => setConnected(false));
  await act(signOut);
  expect([notificationCentre.pushToken, notificationCentre.pushTask]).toEqual([
    undefined,
    undefined,
  ]);
});

test('a phone that gets no token shows the news itself', async () => {
  notificationCentre.hasPushService = false;
  const { guest, moveTo } = await hike();
  await openApp('/inbox', guest);
  await registered({ topics: [] });
  await moveTo(20);
  await waitFor(() => expect(shownBodies()).toEqual([MOVED]));
});

test('a closed app shows the news itself once the server has stopped pushing', async () => {
  const { guest, moveTo } = await hike();
  await openApp('/inbox', guest);
  closeApp();
  setAppState('background');
  spoil('GET /meta', async (pass) => {
    const answer = await pass();
    return { ...answer, data: { ...JSON.parse(answer.data), sendsPushes: false } };
  });
  await moveTo(20);
  expect(await runBackgroundTasks()).toEqual(['success']);
  expect(shownBodies()).toEqual([MOVED]);
});
