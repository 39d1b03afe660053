import { deviceTimeZone, toWallTime } from '@nearby/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { socket } from '@/api/socket';
import { activityKeys } from '@/data/activityKeys';
import { addToCalendar } from '@/features/calendar/addToCalendar';
import { syncCalendar } from '@/features/calendar/syncCalendar';
import { useLocalSettings } from '@/store/localSettings';
import { tap } from '../support/actions';
import { phoneCalendar } from '../support/fakes/calendar';
import { setConnected } from '../support/fakes/netInfo';
import { renderApp } from '../support/renderApp';
import { hoursFromNow, join, newPerson, publish, type Person } from '../support/server';

const TOKYO = { lat: 35.68, lon: 139.76, zone: 'Asia/Tokyo', offset: '+09:00' };
const BOGOTA = { lat: 4.71, lon: -74.07, zone: 'America/Bogota', offset: '-05:00' };
const { zone, offset, ...place } = deviceTimeZone() === TOKYO.zone ? BOGOTA : TOKYO;

const ADD = /Add to calendar/;
const entries = () => phoneCalendar.events;
const keptIds = () => useLocalSettings.getState().calendarEventIds;
const sync = (known: Parameters<typeof syncCalendar>[0] = []) => act(() => syncCalendar(known));

let host: Person;
let guest: Person;

beforeEach(async () => {
  [host, guest] = await Promise.all([newPerson(), newPerson({ displayName: 'Tom' })]);
});

async function open({ joined = true, ...fields } = {}) {
  const activity = await publish(host, { ...place, ...fields });
  if (joined) await join(guest, activity);
  renderApp(`/activity/${activity.id}`, { as: guest });
  return { activity, path: `/activities/${activity.id}` };
}

async function openAndAdd(fields = {}) {
  const scene = await open(fields);
  await tap(ADD);
  await screen.findByText(/^Added to your calendar/);
  return scene;
}

it('Acceptance check 12: Add to calendar puts the event there at the correct local time', async () => {
  const day = hoursFromNow(72).slice(0, 10);
  const startAt = new Date(`${day}T19:00${offset}`).toISOString();
  const { activity } = await openAndAdd({ startAt, description: 'Bring water.' });

  const [entry] = entries();
  expect(entries()).toHaveLength(1);
  expect(entry).toMatchObject({
    title: 'Sunrise hike',
    location: 'The viewpoint, Hill Road',
    startDate: startAt,
    timeZone: zone,
    endTimeZone: Platform.OS === 'android' ? zone : undefined,
  });
  expect(entry.timeZone).not.toBe(deviceTimeZone());
  expect(toWallTime(entry.startDate, entry.timeZone)).toBe(`${day}T19:00`);
  expect(toWallTime(entry.endDate, entry.timeZone)).toBe(`${day}T21:00`);
  expect(entry.notes).toMatch(new RegExp(`^Bring water\\.\\n\\n.* http.*/a/${activity.id}$`));
  expect(keptIds()).toEqual({ [activity.id]: entry.id });
});

it('shows, adds and moves an activity in a zone that is newer than the phone', async () => {
  const day = hoursFromNow(72).slice(0, 10);
  const at = (time: string) => new Date(`${day}T${time}-03:00`).toISOString();
  const { activity, path } = await openAndAdd({ lat: -45.57, lon: -72.07, startAt: at('19:00') });
  expect(activity.timezone).toBe(phoneCalendar.unknownZone);
  expect(screen.getByText(/19:00 to 21:00/)).toBeOnTheScreen();
  expect(entries()).toMatchObject([{ startDate: at('19:00') }]);

  await sync([await host.call('PATCH', path, { startAt: at('20:00') })]);
  expect(entries()).toMatchObject([{ startDate: at('20:00') }]);
});

it('keeps exactly one entry through two taps, a new time and a deletion in the calendar', async () => {
  const { path } = await open();
  await Promise.all([tap(ADD), tap(ADD)]);
  await screen.findByText('In calendar');
  await tap(ADD);
  await screen.findByText(/already in your calendar/);
  expect(entries()).toHaveLength(1);

  const alarms = [{ relativeOffset: -30 }];
  entries()[0].alarms = alarms;
  const startAt = hoursFromNow(50);
  await host.call('PATCH', path, { startAt });
  await waitFor(() => expect(entries()).toMatchObject([{ startDate: startAt, alarms }]));

  phoneCalendar.events = [];
  await tap(ADD);
  await screen.findByText(/^Added to your calendar/);
  expect(entries()).toMatchObject([{ startDate: startAt, timeZone: zone }]);
});

it('finds its entry again when the id was lost, as at sign-out', async () => {
  await openAndAdd();
  await act(async () => useLocalSettings.setState({ calendarEventIds: {} }));
  await tap(ADD);
  await screen.findByText(/already in your calendar/);
  expect(entries()).toHaveLength(1);
});

it('follows an entry that was moved to another calendar, which gives it a new id', async () => {
  const { path } = await openAndAdd();
  phoneCalendar.calendars.push({ ...phoneCalendar.calendars[0], id: '2', isPrimary: false });
  Object.assign(entries()[0], { id: '77', calendarId: '2' });
  const startAt = hoursFromNow(50);
  await host.call('PATCH', path, { startAt });
  await waitFor(() => expect(entries()).toMatchObject([{ id: '77', startDate: startAt }]));
});

it('corrects an entry whose activity moved while the phone asked for permission', async () => {
  const { path } = await open({ joined: false });
  const asTapped = await guest.call('GET', path);
  await host.call('PATCH', path, { title: 'Sunset hike' });
  await waitFor(() => {
    expect(screen.queryAllByText('Sunset hike')).not.toEqual([]);
    expect([socket.connected, queryClient.isFetching()]).toEqual([true, 0]);
  });
  await act(() => addToCalendar(asTapped));
  await waitFor(() => expect(entries()).toMatchObject([{ title: 'Sunset hike' }]));
});

it('says when an entry cannot follow, because the phone fails or access is off', async () => {
  const { path } = await openAndAdd();
  phoneCalendar.failing = 'saveEventAsync';
  await host.call('PATCH', path, { title: 'Sunset hike' });
  await screen.findByText('Your calendar could not be updated.');
  phoneCalendar.failing = '';
  await tap('Retry');
  await waitFor(() => expect(entries()).toMatchObject([{ title: 'Sunset hike' }]));

  phoneCalendar.permission = 'denied';
  await host.call('POST', `${path}/cancel`);
  await screen.findByText(/^Calendar access is off/);
});

it.each([
  ['a cancellation', (path: string) => host.call('POST', `${path}/cancel`)],
  ['a removal', (path: string) => host.call('DELETE', `${path}/participants/${guest.id}`)],
  ['leaving', () => tap('Leave').then(() => tap('Leave activity'))],
])('takes the entry out after %s', async (_, happen) => {
  const { path } = await openAndAdd();
  await happen(path);
  await waitFor(() => expect([entries(), keptIds()]).toEqual([[], {}]));
});

it('follows an activity that was added without joining, until it is hidden', async () => {
  const { path } = await openAndAdd({ joined: false });
  await host.call('PATCH', path, { title: 'Sunset hike' });
  await waitFor(() => expect(entries()).toMatchObject([{ title: 'Sunset hike' }]));
  await host.call('POST', '/blocks', { userId: guest.id });
  await sync();
  expect(entries()).toEqual([]);
});

it('changes nothing for a failed load, an old copy, or the person’s own wording', async () => {
  const { activity } = await openAndAdd();
  entries()[0].title = 'Hike with Ana';
  const before = JSON.stringify([entries(), keptIds()]);

  await sync([{ ...activity, status: 'cancelled' }]);
  await act(async () => setConnected(false));
  await sync();
  phoneCalendar.permission = 'denied';
  await sync();
  expect(JSON.stringify([entries(), keptIds()])).toBe(before);
  expect(phoneCalendar.timesAsked).toBe(1);
});

it('leaves a past entry in the calendar', async () => {
  await openAndAdd();
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(hoursFromNow(30)));
  await sync();
  later.mockRestore();
  expect([entries().length, keptIds()]).toEqual([1, {}]);
});

it('leaves an entry whose time has passed before the app hears of a cancellation', async () => {
  const { path } = await openAndAdd();
  entries()[0].endDate = hoursFromNow(-1);
  await host.call('POST', `${path}/cancel`);
  await sync();
  expect([entries().length, keptIds()]).toEqual([1, {}]);
});

it('never touches another event that has taken the entry’s id', async () => {
  const { path } = await openAndAdd();
  Object.assign(entries()[0], { title: 'Dentist', notes: '' });
  await host.call('POST', `${path}/cancel`);
  await sync();
  expect(entries()).toMatchObject([{ title: 'Dentist' }]);
});

it('saves to a writable calendar, and says so when there is none or the save fails', async () => {
  const holidays = { id: '1', allowsModifications: false, isPrimary: true, isVisible: true };
  phoneCalendar.calendars = [holidays];
  await open();
  await tap(ADD);
  await screen.findByText(/no calendar to write to/);

  phoneCalendar.calendars.push({ ...holidays, id: '2', allowsModifications: true });
  phoneCalendar.failing = 'saveEventAsync';
  await tap(ADD);
  await screen.findByText('It could not be added to your calendar.');
  expect([entries(), keptIds()]).toEqual([[], {}]);

  phoneCalendar.failing = '';
  await tap('Retry');
  await waitFor(() => expect(entries()).toMatchObject([{ calendarId: '2' }]));
});

it('offers Settings when the permission is denied', async () => {
  phoneCalendar.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open();
  await tap(ADD);
  await tap('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(entries()).toEqual([]);
});

describe('an address for guests only', () => {
  const HOME = { placeVisibility: 'guests', placeName: 'Quokka flat', address: 'Quokka Lane 9' };
  const onTheDevice = () =>
    JSON.stringify([entries(), queryClient.getQueriesData({ queryKey: activityKeys.all })]);

  it('comes with joining, and leaves the screen, the caches and the calendar on leaving', async () => {
    await open({ ...HOME, joined: false });
    await screen.findByText(/^Guests get the address/);
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
    await tap('Join');
    await screen.findByRole('button', { name: 'Directions' });
    await tap(ADD);
    await screen.findByText(/^Added to your calendar/);
    expect(entries()).toMatchObject([{ location: 'Quokka flat, Quokka Lane 9' }]);

    await tap('Leave');
    await tap('Leave activity');
    await screen.findByText(/^Guests get the address/);
    await waitFor(() => expect(onTheDevice()).not.toContain('Quokka'));
  });

  it('goes after a removal that the app did not hear of, from a past entry too', async () => {
    const { path, activity } = await openAndAdd(HOME);
    const items = [await guest.call('GET', path)];
    screen.unmount();
    entries()[0].endDate = hoursFromNow(-1);
    await host.call('DELETE', `${path}/participants/${guest.id}`);
    queryClient.removeQueries({ queryKey: activityKeys.detail(activity.id) });
    queryClient.setQueryData([...activityKeys.savedLists, 'global'], { name: '', items });
    await queryClient.invalidateQueries({ queryKey: activityKeys.upcoming });

    renderApp('/inbox');
    await waitFor(() => expect(onTheDevice()).not.toContain('Quokka'));
    expect(entries()).toMatchObject([{ location: expect.stringMatching(/^Near /) }]);
  });
});

if (Platform.OS === 'android') {
  it.each(['calendar', 'event'] as const)(
    'falls back on the system’s form when another app’s %s cannot be read',
    async (oddRow) => {
      const { activity } = await openAndAdd();
      phoneCalendar.oddRow = oddRow;
      await tap(ADD);
      await screen.findByText(/already in your calendar/);

      phoneCalendar.events = [];
      expect(await sync()).toBeUndefined();
      expect(keptIds()).toEqual({});
      await tap(ADD);
      await screen.findByText(/does not follow changes/);
      expect(phoneCalendar.proposed).toMatchObject([
        { title: 'Sunrise hike', startDate: activity.startAt, timeZone: zone },
      ]);
    },
  );
}
