// What the system does to the app: links, notifications, Back, swipes and a network that hangs.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { queriesSaved } from '@/data/savedQueries';
import { AppShell } from '../../app/shell/AppShell';
import { openDraftAt } from '../hosting/drafts';
import { hike, openApp } from '../notifications/scene';
import { tap, type } from '../support/actions';
import { openLink } from '../support/fakes/links';
import { holdNext, spoil } from '../support/fakes/network';
import { notificationCentre, tapNotification } from '../support/fakes/notifications';
import { closeApp, getPathname, navigation, renderApp } from '../support/renderApp';
import { newPhone } from '../support/server';

const onAndroid = Platform.OS === 'android';

test('a sheet or question does not cover what a notification or link opens', async () => {
  const { guest, id, moveTo } = await hike();
  await openApp(`/activity/${id}`, guest);
  await tap(/^Report/);
  const isSheetShown = () => screen.queryAllByRole('radio').length > 0;
  await waitFor(() => expect(isSheetShown()).toBe(true));

  act(() => openLink('nearby://settings/about'));
  await waitFor(() => expect([getPathname(), isSheetShown()]).toEqual(['/settings/about', false]));
  act(() => navigation().goBack());
  await waitFor(() => expect(isSheetShown()).toBe(true));

  await moveTo(20);
  await waitFor(() => expect(notificationCentre.tray).toHaveLength(1));
  act(() => tapNotification(notificationCentre.tray[0]));
  await waitFor(() => expect(isSheetShown()).toBe(false));

  await tap('Leave');
  await screen.findByText('Leave activity');
  act(() => openLink('nearby://settings/about'));
  await waitFor(() => expect(screen.queryAllByText('Leave activity').length).toBe(0));
  expect(await guest.call('GET', `/activities/${id}`)).toMatchObject({
    viewer: { state: 'joined' },
  });
});

test('a link opens a closed app on what it saved, through a network that hangs and then crawls', async () => {
  const { guest, id, moveTo } = await hike();
  await openApp('/inbox', guest);
  await queriesSaved();
  closeApp();
  await moveTo(20);

  const mute = createServer().listen(0, '127.0.0.1').unref();
  await once(mute, 'listening');
  const url = `http://127.0.0.1:${(mute.address() as AddressInfo).port}`;
  // Each request waits a hundredth of its own limit, so one without a limit would wait for ever.
  const mend = spoil('*', (pass, { timeout = 0 }) => pass({ url, timeout: timeout / 100 }));
  openLink(`https://nearby.example/a/${id}`);
  render(<AppShell />);
  await screen.findByText(/18:00 to 20:00/);
  await screen.findByText('Offline');

  const release = holdNext('GET /activities/:id');
  mend();
  await waitFor(() => expect(screen.queryAllByText('Offline').length).toBe(0));
  expect(screen.getByText(/:00 to 2.:00/)).toBeOnTheScreen();
  release();
  await screen.findByText(/20:00 to 22:00/);
  act(() => navigation().goBack());
  expect(getPathname()).toBe('/');
  mute.close();
});

if (onAndroid) {
  async function pressBack() {
    // A screen is found before its effects have run.
    await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
    act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  }

  test('Back in sign-in closes the sheet, returns to the number, and only then leaves', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    renderApp();
    await tap(/^Country/);
    await screen.findByLabelText('Search countries');
    await pressBack();
    await type('Phone number', newPhone());
    const typed = screen.getByLabelText('Phone number').props.value;
    await tap('Send code');
    await screen.findByText('Enter your code');
    await pressBack();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(typed);
    expect(exit).not.toHaveBeenCalled();
    await pressBack();
    expect(exit).toHaveBeenCalledTimes(1);
  });

  test('Back in Create goes step by step, then closes it and keeps the draft', async () => {
    await openDraftAt('time');
    await screen.findByText(/^3 of/);
    await pressBack();
    expect(screen.getByDisplayValue('Coffee walk')).toBeOnTheScreen();
    await pressBack();
    expect(screen.getByText(/^1 of/)).toBeOnTheScreen();
    await pressBack();
    await waitFor(() => expect(getPathname()).toBe('/'));
    act(() => navigation().navigate('NewActivity'));
    await screen.findByText('Draft: Coffee walk');
  });
} else {
  test('only a swipe from the edge closes Create, where iOS 26 would take any', async () => {
    await openDraftAt('time');
    let native = await screen.findByText(/^3 of/);
    while (!('screenId' in native.props && 'fullScreenSwipeEnabled' in native.props)) {
      native = native.parent!;
    }
    expect(String(native.props.fullScreenSwipeEnabled)).toBe('false');
  });
}
