import '../support/withMaps';
import { addDays, dateIn, instantsAt, type Activity, type Page } from '@nearby/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Platform, RefreshControl } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { List } from '@/components';
import { currentReader, useReader } from '@/device/clock';
import { askForLocation } from '@/device/location';
import { changeFilters, lookAround, searchArea } from '@/store/searchChoices';
import { tap, type } from '../support/actions';
import { motion } from '../support/fakes/animation';
import { locale } from '../support/fakes/localization';
import { gps } from '../support/fakes/location';
import { panMapTo } from '../support/fakes/mapbox';
import { setConnected } from '../support/fakes/netInfo';
import { refuse, requests, spoil, timeOut } from '../support/fakes/network';
import { navigation, renderApp } from '../support/renderApp';
import { hoursFromNow, kmNorthOf } from '../support/server';
import { scene } from './scene';

let at: Awaited<ReturnType<typeof scene>>;
beforeEach(async () => {
  at = await scene();
  await at.plant('Swim', 3);
});
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

const spies: jest.SpyInstance[] = [];
const watched = <Spy extends jest.SpyInstance>(spy: Spy) => (spies.push(spy), spy);
const open = () => renderApp('/', { as: at.me });
const lists = (...titles: string[]) => waitFor(() => expect(at.listed()).toEqual(titles));
const isOn = (scope: string) => screen.findByRole('tab', { name: scope, selected: true });

function returnToApp() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

/** As Android does: the newest listener first, until one takes the press. */
function backButton() {
  const listeners = new Set<() => unknown>();
  watched(jest.spyOn(BackHandler, 'addEventListener')).mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener()));
}

describe('location', () => {
  it('is explained before the system asks', async () => {
    gps.position = at.here;
    open();
    await screen.findByText(/Nobody else sees it/);
    expect(gps.timesAsked).toBe(0);
    await tap('Continue');
    await isOn('Nearby');
    expect(await screen.findByRole('link', { name: /^Swim.* 3 km,/ })).toBeOnTheScreen();
  });

  it.each([
    [{ permission: 'denied' }, 'Nearby is not allowed to use your location.'],
    [{ switchedOn: false }, 'Location is switched off on this device.'],
  ])('with %o gives Global, and Nearby on the return from Settings', async (state, words) => {
    const toLocationSwitch = 'switchedOn' in state && Platform.OS === 'android';
    const settings = watched(jest.spyOn(Linking, toLocationSwitch ? 'sendIntent' : 'openSettings'));
    settings.mockClear().mockResolvedValue();
    Object.assign(at.allowLocation(), state);
    await askForLocation();
    open();
    await screen.findByText(words);
    await isOn('Global');
    await tap('Open Settings');
    expect(settings).toHaveBeenCalledTimes(1);

    Object.assign(gps, { permission: 'granted', switchedOn: true });
    returnToApp();
    await isOn('Nearby');
    await lists('Swim');
  });

  it('that never arrives gives way to the last known position', async () => {
    Object.assign(gps, { permission: 'granted', lastKnown: at.here });
    open();
    await screen.findByLabelText('Loading activities');
    expect(await screen.findByRole('link', { name: /^Swim.* 3 km,/ })).toBeOnTheScreen();
    await isOn('Nearby');
  });

  it('that never arrives, with none known, gives Global and another try', async () => {
    gps.permission = 'granted';
    open();
    await screen.findByText('Your position could not be found.');
    await isOn('Global');
    gps.position = at.here;
    await tap('Try again');
    await isOn('Nearby');
  });

  it('is followed when the person has moved, and no load is started twice', async () => {
    await at.plant('Sail', 60);
    at.allowLocation();
    open();
    await lists('Swim');
    expect(requests('GET /activities').filter(({ signal }) => signal?.aborted)).toEqual([]);

    gps.position = kmNorthOf(at.here, 60);
    act(() => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
    await lists('Sail');
  });

  it('is held over a short walk, until the list is back at its top', async () => {
    const scrollTo = (y: number) =>
      fireEvent.scroll(screen.UNSAFE_getByType(List), { nativeEvent: { contentOffset: { y } } });
    at.allowLocation();
    open();
    await lists('Swim');
    scrollTo(900);

    const there = kmNorthOf(at.here, 0.33);
    gps.position = there;
    await act(() => queryClient.refetchQueries({ queryKey: ['devicePosition'] }));
    await screen.findByText('That is all within 25 km.');
    expect(requests('GET /activities').at(-1)?.url).not.toContain(`lat=${there.lat}`);
    scrollTo(0);
    await screen.findByRole('link', { name: /^Swim.* 2.7 km,/ });
  });
});

it('keeps filters a draft until applied, with reduced motion too', async () => {
  await at.plant('Sail', 28, { startAt: hoursFromNow(30) });
  await at.plant('Tertulia', 1, { startAt: hoursFromNow(40), languages: ['es'] });
  at.allowLocation();
  motion.reduced = true;
  const pressBack = backButton();
  const app = open();
  await lists('Swim', 'Tertulia');

  await tap('Filters');
  await tap('Nearest first', 'radio');
  if (Platform.OS === 'android') pressBack();
  else await tap('Close');
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  expect(app.getPathname()).toBe('/');

  await tap('Filters');
  expect(screen.getByRole('radio', { name: 'Soonest first' })).toBeChecked();
  await tap('Larger radius');
  fireEvent(screen.getByLabelText('Only ones I can join'), 'valueChange', true);
  await tap('Apply · 2 matches');
  await lists('Swim', 'Sail');

  await tap('Filters, 2 on');
  await tap('Reset');
  await tap(/^Apply/);
  await lists('Swim', 'Tertulia');
});

it('says why the list did not load, and loads it on another try', async () => {
  at.allowLocation();
  const mend = spoil('GET /activities', refuse(429, 'Wait a minute.'));
  open();
  await screen.findByText('Wait a minute.');
  mend();
  await tap('Try again');
  await lists('Swim');
});

it('keeps Nearby with neither network nor position, but not what has started', async () => {
  await at.plant('Sail', 5, { startAt: hoursFromNow(48) });
  at.allowLocation();
  open();
  await lists('Swim', 'Sail');

  act(() => setConnected(false));
  gps.position = Promise.reject(new Error('Current location is unavailable.'));
  gps.position.catch(() => undefined);
  await act(() => queryClient.resetQueries({ queryKey: ['devicePosition'] }));
  await screen.findByText('Showing what was last loaded.');
  await isOn('Nearby');
  await lists('Swim', 'Sail');
  act(() => useReader.setState({ now: Date.parse(hoursFromNow(25)) }));
  expect(at.listed()).toEqual(['Sail']);
});

it('does not show today’s activities under Tomorrow after a midnight offline', async () => {
  const { now, timeZone } = currentReader();
  const inDays = (days: number, time: string) =>
    instantsAt(`${addDays(dateIn(now, timeZone), days)}T${time}`, timeZone)[0]!;
  await at.plant('Sail', 5, { startAt: inDays(1, '12:00').toISOString(), category: 'sports' });
  at.allowLocation();
  changeFilters({ when: 'tomorrow', categories: ['sports'] });
  open();
  await lists('Sail');

  act(() => setConnected(false));
  act(() => useReader.setState({ now: +inDays(1, '06:00') }));
  expect(at.listed()).toEqual([]);
});

it('goes on to the next page when everything on the first has started', async () => {
  await at.plant('Sail', 5, { startAt: hoursFromNow(48) });
  at.allowLocation();
  spoil('GET /activities', async (pass, { url = '' }) => {
    const answer = await pass({ url: url.replace(/limit=\d+/, 'limit=1') });
    const page: Page<Activity> = JSON.parse(answer.data);
    const items = page.items.map((item) => ({ ...item, startAt: hoursFromNow(-1) }));
    return url.includes('cursor=') ? answer : { ...answer, data: { ...page, items } };
  });
  open();
  await lists('Sail');
});

it('opens a pin’s card, and measures a searched area’s distances from its centre', async () => {
  await at.plant('Sail', 60);
  at.allowLocation();
  const pressBack = backButton();
  open();
  await lists('Swim');
  await tap('Show map');
  await tap(`${at.titled('Swim')}, Outdoors & hiking`);
  await lists('Swim');

  act(() => panMapTo(kmNorthOf(at.here, 59)));
  await tap('Search this area');
  await tap(`${at.titled('Sail')}, Outdoors & hiking`);
  await tap(/^Sail.* 1 km,/, 'link');
  await screen.findByText(/ 1 km from the map’s centre$/);
  await tap('Back');

  if (Platform.OS === 'android') [pressBack, pressBack].forEach((press) => press());
  else await tap('Show list');
  await tap('Remove filter: Map area');
  await lists('Swim');
});

it('gives a searched area one radius and one origin, in the header, the sheet and the order', async () => {
  await at.plant('Sail', 9, { startAt: hoursFromNow(30) });
  at.allowLocation();
  changeFilters({ sort: 'nearest' });
  searchArea({ center: kmNorthOf(at.here, 8), radiusKm: 6 });
  open();
  await lists('Sail', 'Swim');
  expect(screen.getByRole('link', { name: /^Swim.* 5 km,/ })).toBeOnTheScreen();
  expect(screen.getByText('Within 6 km of the map’s centre')).toBeOnTheScreen();
  await tap(/^Filters/);
  await screen.findByText('Within 6 km');
  await tap('Smaller radius');
  await screen.findByText('Within 5 km');
});

it('keeps a faraway town’s Today when an area of it is searched', async () => {
  const auckland = { lat: -36.85, lon: 174.76 };
  lookAround({ ...auckland, name: 'Auckland', timezone: 'Pacific/Auckland' });
  changeFilters({ when: 'today' });
  open();
  await screen.findByText('Within 25 km of Auckland');
  act(() => useReader.setState({ now: Date.parse('2031-01-06T20:00Z'), timeZone: 'UTC' }));
  act(() => void searchArea({ center: auckland, radiusKm: 7 }));
  await screen.findByText('Nothing matches');
  const asked = requests('GET /activities').filter(({ url }) => url?.includes('radiusKm=7'));
  expect(new Set(asked.map(({ url }) => url?.match(/date=[^&]*/)?.[0]))).toEqual(
    new Set(['date=2031-01-07']),
  );
});

it('keeps the town when location is denied, and measures from it in the device’s miles', async () => {
  locale.measurementSystem = 'us';
  gps.permission = 'denied';
  await askForLocation();
  lookAround({ ...at.here, name: 'Porto', timezone: 'UTC' });
  open();
  await tap('Within 16 mi of Porto. Choose a town');
  await tap('Use my location');
  await screen.findByText('Without your position, Nearby stays around Porto.');
  await tap('Close');
  await tap(/^Swim.* 1.9 mi,/, 'link');
  await screen.findByText(/ 1.9 mi from Porto$/);
});

it('searches as one types, with a filter for one’s own gender, and remembers the words', async () => {
  await at.plant('Sailing', 4, { startAt: hoursFromNow(30) });
  await at.plant('Sail', 5, { startAt: hoursFromNow(40), genders: ['woman'] });
  at.allowLocation();
  open();
  await type('Search activities', ' SAÍL ');
  await lists('Sailing', 'Sail');
  await tap('Filters');
  fireEvent(screen.getByLabelText('For women only'), 'valueChange', true);
  await tap('Apply · 1 match');
  await lists('Sail');
  expect(await screen.findByText('Women only')).toBeOnTheScreen();

  await tap('Remove filter: For women only');
  await tap('Clear search');
  await lists('Swim', 'Sailing', 'Sail');
  fireEvent(screen.getByLabelText('Search activities'), 'focus');
  await tap('SAÍL');
  await lists('Sailing', 'Sail');
});

it('saves an empty search as an alert, which tells of a match and ends in Settings', async () => {
  at.allowLocation();
  open();
  await type('Search activities', 'origami');
  await screen.findByText('Nothing matches');
  await tap('Tell me when something is on');
  await screen.findByText('You will be told');

  await at.plant('Origami', 5);
  await tap(/^Inbox/, 'tab');
  await screen.findByText(/matches one of your alerts/, {}, { timeout: 20_000 });
  act(() => navigation().navigate('Settings'));
  expect(await screen.findByLabelText('New matches')).toHaveProp('value', true);
  await tap(/^Remove alert: “origami”, Within 25 km/);
  await screen.findByText(/^None yet/);
  expect(await at.me.call('GET', '/alerts')).toMatchObject({ items: [] });
});

describe('the saved list', () => {
  it('outlasts an empty category, and is filtered offline', async () => {
    await at.plant('Chess', 5, { startAt: hoursFromNow(48), category: 'gaming' });
    at.allowLocation();
    open();
    await lists('Swim', 'Chess');
    await tap('Coffee', 'checkbox');
    await screen.findByText('Nothing matches');

    act(() => setConnected(false));
    await tap('Tech', 'checkbox');
    await screen.findByText(/^Nothing that was last loaded matches/);
    await tap('Gaming', 'checkbox');
    await lists('Chess');
  });

  it('stays on a connection that hangs, but not after a journey', async () => {
    at.allowLocation();
    open();
    await lists('Swim');
    spoil('*', timeOut);
    const pull = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    pull();
    await screen.findByText('Showing what was last loaded.');
    await lists('Swim');

    gps.position = kmNorthOf(at.here, 272);
    pull();
    await lists();
  });
});
