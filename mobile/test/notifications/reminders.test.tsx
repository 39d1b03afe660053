// The phone's scheduled reminders follow the person's plans and settings.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { mustAllowExactAlarms } from '@/device/exactAlarms';
import { syncReminders } from '@/features/notifications/reminders/syncReminders';
import { useLocalSettings } from '@/store/localSettings';
import { answer } from '../safety/answer';
import { tap } from '../support/actions';
import { setAppState } from '../support/fakes/appState';
import { runBackgroundTasks } from '../support/fakes/backgroundTask';
import { setConnected } from '../support/fakes/netInfo';
import { notificationCentre, tapNotification } from '../support/fakes/notifications';
import { closeApp, renderApp } from '../support/renderApp';
import { hoursFromNow } from '../support/server';
import { expectReminders, hike, openApp, pending, reminderTimes } from './scene';

test('one reminder follows a move, and goes with a cancellation', async () => {
  notificationCentre.permission = 'undetermined';
  const { guest, id, moveTo, cancel } = await hike({ joined: false });
  await openApp(`/activity/${id}`, guest);
  expect(notificationCentre.timesAsked).toBe(0);

  await tap(/^Join/);
  await expectReminders(['17:00']);
  expect(notificationCentre.timesAsked).toBe(1);
  await moveTo(20);
  await expectReminders(['19:00']);
  expect(pending()[0].content).toMatchObject({
    title: 'Sunrise hike',
    body: expect.stringMatching(/^Starts at 20:00/),
  });
  await cancel();
  await expectReminders([]);
});

test('leaving takes the reminder away', async () => {
  const { guest, id } = await hike();
  await openApp(`/activity/${id}`, guest);
  await expectReminders(['17:00']);
  await tap(/^Leave/);
  await tap('Leave activity');
  await expectReminders([]);
});

test('being removed takes the reminder away', async () => {
  const { guest, remove } = await hike();
  await openApp('/inbox', guest);
  await expectReminders(['17:00']);
  await remove();
  await expectReminders([]);
});

test('Settings change the lead and turn reminders off, and sign-out leaves nothing', async () => {
  const { guest, moveTo } = await hike();
  await openApp('/settings', guest);
  await expectReminders(['17:00']);
  await tap('15 min', 'radio');
  await expectReminders(['17:45']);
  fireEvent(screen.getByLabelText('Remind me'), 'valueChange', false);
  await expectReminders([]);
  fireEvent.press(screen.getByText('Remind me'));
  await moveTo(20);
  await expectReminders(['19:45']);
  expect(notificationCentre.tray).toHaveLength(1);

  await tap('Sign out');
  await answer('Sign out?', 'Sign out');
  await expectReminders([]);
  await waitFor(() => expect(notificationCentre.tray).toEqual([]));
  expect(await runBackgroundTasks()).toEqual([]);
});

test('with a lead of one day, joining two hours ahead says nothing of tomorrow', async () => {
  const startAt = hoursFromNow(2);
  const { guest, id } = await hike({ joined: false, startAt });
  useLocalSettings.setState({ reminderLeadMin: 1440 });
  await openApp(`/activity/${id}`, guest);
  await tap(/^Join/);
  await waitFor(() => expect(pending()).toHaveLength(1));
  expect(Date.parse(startAt) - pending()[0].trigger.date!).toBe(3_600_000);
  expect(pending()[0].content.body).toMatch(/^Starts at /);
  expect(notificationCentre.shown).toEqual([]);
});

test('a tapped reminder opens its activity at that launch only', async () => {
  const { guest, id } = await hike();
  await openApp('/inbox', guest);
  await expectReminders(['17:00']);
  const [reminder] = pending();

  closeApp();
  tapNotification(reminder);
  const first = renderApp('/');
  await waitFor(() => expect(first.getPathname()).toBe(`/activity/${id}`));

  closeApp();
  // Android reports the same tap again while its process lives.
  tapNotification(reminder);
  const second = await openApp('/', guest);
  expect(notificationCentre.lastTap).toBeNull();
  expect(second.getPathname()).toBe('/');
});

test('reminders stay while the activities cannot be loaded', async () => {
  const { guest } = await hike();
  await openApp('/inbox', guest);
  await expectReminders(['17:00']);
  closeApp();
  setConnected(false);
  expect(await runBackgroundTasks()).toEqual(['failed']);
  await syncReminders();
  expect(reminderTimes()).toEqual(['17:00']);
});

test('a refusal offers Settings, and reminders are set once it is lifted there', async () => {
  Object.assign(notificationCentre, { permission: 'undetermined', answer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { guest } = await hike();
  await openApp('/settings', guest);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Open Settings' }))[0]);
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(pending()).toEqual([]);

  act(() => setAppState('background'));
  notificationCentre.permission = 'granted';
  act(() => setAppState('active'));
  await expectReminders(['17:00']);
});

test('a reminder that the phone refuses is reported, and can be tried again', async () => {
  notificationCentre.broken = true;
  const { guest } = await hike();
  await openApp('/inbox', guest);
  await screen.findByText('Your reminders could not be updated.');
  notificationCentre.broken = false;
  await tap('Retry');
  await expectReminders(['17:00']);
});

test('Android 14 alone offers exact alarms, and a reminder that was set becomes exact', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  expect(mustAllowExactAlarms()).toBe(false);
  version.mockReturnValue(34);
  expect(mustAllowExactAlarms()).toBe(Platform.OS === 'android');
  if (Platform.OS !== 'android') return version.mockRestore();

  notificationCentre.allowsExactAlarms = false;
  const opened = jest.mocked(Linking.sendIntent).mockResolvedValue();
  await openApp('/settings', (await hike()).guest);
  await expectReminders(['17:00']);
  await tap('Allow alarms');
  expect(opened).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  act(() => setAppState('background'));
  expect(notificationCentre.exact.size).toBe(0);
  notificationCentre.allowsExactAlarms = true;
  act(() => setAppState('active'));
  await waitFor(() => expect(notificationCentre.exact.size).toBe(1));

  expect(screen.queryByText('Allow alarms')).toBeNull();
  await tap(/^Reminders on time/);
  expect(opened).toHaveBeenCalledTimes(2);
  version.mockRestore();
});
