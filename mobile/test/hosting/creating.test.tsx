import { NO_PLACE } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform, Share } from 'react-native';
import { endSession } from '@/store/session';
import { doubleTap, tap, type } from '../support/actions';
import { clipboard } from '../support/fakes/clipboard';
import { dialogs } from '../support/fakes/dateTimePicker';
import { gps } from '../support/fakes/location';
import { setConnected } from '../support/fakes/netInfo';
import {
  holdNext,
  loseAnswer,
  refuse,
  requests,
  spoil,
  spoilOnce,
  timeOut,
} from '../support/fakes/network';
import { photoLibrary } from '../support/fakes/photoLibrary';
import { pick } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { hoursFromNow, LISBON, newPerson, publish } from '../support/server';
import { draftStore, hostedBy, inDays, NEXT_YEAR, openDraftAt } from './drafts';

const DRAFT_KEY = 'nearby.account.draft';
const NEW_YORK_LINK = 'https://maps.apple.com/?ll=40.7128,-74.006';

afterEach(() => jest.restoreAllMocks());

/** The next Publish reaches the server, and the app cannot learn of it until the result is called. */
function loseNextAnswer() {
  spoilOnce('POST /activities', loseAnswer);
  return spoil('GET /me/published', timeOut);
}

const nthSunday = (month: number, nth: number) => {
  const day = ((7 - new Date(Date.UTC(NEXT_YEAR, month - 1, 1)).getUTCDay()) % 7) + 7 * nth - 6;
  return new Date(Date.UTC(NEXT_YEAR, month - 1, day)).toISOString().slice(0, 10);
};

it('goes through the eight steps without a map, naming each mistake beside its field', async () => {
  const host = await newPerson();
  const app = renderApp('/host/new', { as: host });
  await tap('Next');
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  await tap('Coffee', 'radio');

  await type('Title', 'Hi');
  await tap('Next');
  expect(screen.getByText('The title needs at least 3 characters.')).toBeOnTheScreen();
  await type('Title', 'Coffee walk');
  await tap('Next');

  await pick('Date', `${NEXT_YEAR}-06-12`);
  await pick('Starts', '19:00');
  await pick('Date', null);
  await pick('Starts', null);
  expect(dialogs.map(({ mode }) => mode)).toEqual(
    Platform.OS === 'android' ? ['date', 'time', 'date', 'time'] : [],
  );
  await tap('Other', 'radio');
  await type('Minutes', '٤٥');
  expect(screen.getByText('Ends at 21:45, local time at the place')).toBeOnTheScreen();
  await tap('Next');

  await type('Search for a place', '91, 10');
  expect(screen.getByText('The latitude must be between -90 and 90.')).toBeOnTheScreen();
  await type('Search for a place', NEW_YORK_LINK);
  await tap(/Put the pin here/);
  await screen.findByDisplayValue(/United States/);
  await tap('Next');

  await type('Spots', '51');
  await tap('Next');
  expect(screen.getByText('An activity has 2 to 50 spots, counting the host.')).toBeOnTheScreen();
  await tap('4', 'radio');
  await tap('More spots');
  expect(screen.getByText('You + 4 others')).toBeOnTheScreen();
  await tap('Next');

  await tap('Woman', 'checkbox');
  await tap('25–34', 'checkbox');
  expect(screen.getByText('Open to women aged 25–34.')).toBeOnTheScreen();
  await tap('Next');

  photoLibrary.next = { width: 4032, height: 3024 };
  await tap(/Add a photo/);
  await tap('Next');
  await tap('Publish');

  await waitFor(() => expect(app.getPathname()).toMatch(/^\/activity\//));
  expect(await hostedBy(host)).toMatchObject([
    {
      startAt: `${NEXT_YEAR}-06-12T23:00:00.000Z`,
      timezone: 'America/New_York',
      durationMin: 165,
      spots: 5,
      genders: ['woman'],
      photoUrl: expect.stringMatching(/^\/media\//),
    },
  ]);
  expect(await AsyncStorage.getItem(DRAFT_KEY)).not.toContain('Coffee walk');
});

it('comes back to the time when the place skips it, and asks which of a repeated one', async () => {
  const { host } = await openDraftAt('place', {
    ...NO_PLACE,
    date: nthSunday(3, 2),
    time: '02:30',
  });
  await type('Search for a place', NEW_YORK_LINK);
  await tap(/Put the pin here/);
  await tap('Next');
  expect(
    screen.getByText(/02:30 New York time does not exist.*clocks go forward/),
  ).toBeOnTheScreen();

  await pick('Date', nthSunday(11, 1));
  await pick('Starts', '01:30');
  await tap('Next');
  await tap('Second 01:30, after the change', 'radio');
  for (const name of ['Next', 'Next', 'Skip', 'Skip', 'Publish']) await tap(name);
  await screen.findByText(/^Published/);
  expect(await hostedBy(host)).toMatchObject([{ startAt: `${nthSunday(11, 1)}T06:30:00.000Z` }]);
});

it('warns of an overlap, and Android’s Back goes one step back', async () => {
  const host = await newPerson();
  await publish(host, { startAt: `${inDays(3)}T08:00:00Z`, durationMin: 240 });
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openDraftAt('time', {}, host);
  expect(await screen.findByText(/^Sunrise hike · /)).toBeOnTheScreen();

  if (Platform.OS === 'android')
    act(() => void listen.mock.calls.reverse().some(([, handler]) => handler()));
  else await tap('Back');
  expect(screen.getByDisplayValue('Coffee walk')).toBeOnTheScreen();
});

it('takes a double tap on Next no further than Spots', async () => {
  await openDraftAt('place');
  await doubleTap(() => tap('Next'), 'Next');
  expect(screen.getByText('How many spots?')).toBeOnTheScreen();
});

describe('the photo', () => {
  beforeEach(() => void (photoLibrary.next = { width: 40, height: 30 }));

  it('of a discarded draft does not land in the next', async () => {
    await openDraftAt('photo');
    const release = holdNext('POST /media');
    await tap(/Add a photo/);
    await waitFor(() => expect(requests('POST /media')).toHaveLength(1));
    await tap('Start over');
    await tap('Delete draft');
    await screen.findByRole('radio', { name: 'Coffee' });

    // It has gone too far to be called back.
    await act(
      () =>
        new Promise<void>((arrived) =>
          release((pass) => pass({ signal: undefined }).finally(arrived)),
        ),
    );
    expect(draftStore().getState().draft.photoUrl).toBeNull();
  });

  it('that could not be replaced goes on only once the host has chosen to keep it', async () => {
    const photoUrl = '/media/the-photo-from-earlier.jpg';
    await openDraftAt('photo', { photoUrl });
    spoilOnce('POST /media', refuse(503, 'Try again in a moment.'));
    await tap('Replace photo');
    await screen.findByText('Try again in a moment.');
    await tap('Next');
    expect(screen.getByText(/^The new photo was not uploaded/)).toBeOnTheScreen();
    await tap('Keep the earlier photo');
    await tap('Next');
    expect(draftStore().getState()).toMatchObject({
      draft: { photoUrl },
      progress: { step: 'preview' },
    });
  });
});

describe('the place', () => {
  it('offers the town of an unknown street, and takes only a real point in it', async () => {
    await openDraftAt('place', NO_PLACE);
    await type('Search for a place', 'Rua Inventada 12, Lisbon');
    await screen.findByText('Lisbon, Portugal. Next, set its pin.');
    await tap(/^Use “Rua Inventada 12”/);
    await tap('Next');
    expect(screen.getByText('Where exactly in Lisbon?')).toBeOnTheScreen();

    gps.position = LISBON;
    await tap('I am there now');
    expect(await screen.findByDisplayValue('Rua Inventada 12')).toBeOnTheScreen();
    expect(draftStore().getState().draft.point).toEqual(LISBON);
  });

  it('takes a quarter for no town abroad, and offers no namesakes of the host’s town', async () => {
    Object.assign(gps, { permission: 'granted', position: LISBON });
    await openDraftAt('place', NO_PLACE);
    await type('Search for a place', 'Rua Nova 12, Lisboa');
    await screen.findByText('Lisbon, Portugal. Next, set its pin.');
    expect(screen.queryByText('Elsewhere')).toBeNull();

    await type('Search for a place', 'Rua Nova 12, Belém');
    await screen.findByText('Elsewhere');
    expect(screen.getByText(/Belém, Pará, Brazil/)).toBeOnTheScreen();
    await tap(/^Use “Rua Nova 12”/);
    await tap('I am there now');
    await screen.findByDisplayValue('Rua Nova 12, Belém, Lisbon, Portugal');
  });

  it('leads with the typed words in the host’s town, and puts far namesakes elsewhere', async () => {
    Object.assign(gps, { permission: 'granted', position: { lat: 51.51, lon: -0.13 } });
    await openDraftAt('place', NO_PLACE);
    await type('Search for a place', 'Hyde Park');
    await screen.findByText('Elsewhere');
    await screen.findByText('London. Next, set its pin.');
    const [first, second] = screen.getAllByRole('button', { name: /Hyde Park/ });
    expect(first).toHaveTextContent(/Use “Hyde Park”/);
    expect(second).toHaveTextContent(/Chicago/);

    clipboard.text = 'https://maps.app.goo.gl/AbC123';
    await tap('Paste from a maps app');
    await screen.findByText(/^A short link holds no coordinates/);
    clipboard.text = 'GR4M+WP London';
    await tap('Paste from a maps app');
    await tap(/^Put the pin here/);
    await screen.findByDisplayValue('Hyde Park, London, United Kingdom');
    expect(draftStore().getState().draft).toMatchObject({
      placeName: 'Hyde Park',
      placeVisibility: 'public',
      point: { lat: expect.closeTo(51.5073, 3), lon: expect.closeTo(-0.1657, 3) },
    });
  });

  it('goes on offline, and publishes a home with its flat for guests only', async () => {
    const { host } = await openDraftAt('place', NO_PLACE);
    await screen.findByLabelText('Search for a place');
    act(() => setConnected(false));
    gps.position = LISBON;
    await type('Search for a place', 'Rua Inventada 12, 3º esq');
    await tap('I am there now');
    await screen.findByText(/title and description are public/);
    for (const name of ['Next', 'Next', 'Skip', 'Skip']) await tap(name);
    act(() => setConnected(true));
    await tap('Publish');
    await screen.findByText(/^Published/);
    expect(await hostedBy(host)).toMatchObject([
      { address: 'Rua Inventada 12, 3º esq, Lisbon, Portugal', placeVisibility: 'guests' },
    ]);
  });

  it('asks before the host’s words go with a pin that has moved far', async () => {
    await openDraftAt('place', { typedName: true, typedAddress: true });
    clipboard.text = NEW_YORK_LINK;
    await tap('Paste from a maps app');
    await screen.findByText('Is it still “The viewpoint, Hill Road”?');
    await tap('Next');
    await tap('No, a new place');
    expect(await screen.findByDisplayValue(/United States/)).toBeOnTheScreen();
  });

  it('keeps a recent place that was chosen while the position was on its way', async () => {
    const host = await newPerson();
    await publish(host, { placeName: 'Old haunt' });
    let arrive!: (point: typeof LISBON) => void;
    gps.position = new Promise((resolve) => (arrive = resolve));
    await openDraftAt('place', NO_PLACE, host);
    await tap('I am there now');
    await tap(/^Old haunt/);
    await act(async () => arrive({ lat: 52.52, lon: 13.405 }));
    expect(draftStore().getState().draft).toMatchObject({ point: LISBON, placeName: 'Old haunt' });
  });

  it('tells a refused location from one that is switched off', async () => {
    gps.answer = 'denied';
    await openDraftAt('place', NO_PLACE);
    await tap('I am there now');
    expect(await screen.findByText(/not allowed to use your location/)).toBeOnTheScreen();
    gps.switchedOn = false;
    await tap('I am there now');
    expect(await screen.findByText(/switched off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('is back after the app was closed, and gone after sign-out', async () => {
    const { app } = await openDraftAt('about');
    await type('Title', 'Half an idea');
    const onDisk = (await AsyncStorage.getItem(DRAFT_KEY))!;
    app.unmount();
    draftStore().setState(draftStore().getInitialState());
    await AsyncStorage.setItem(DRAFT_KEY, onDisk);

    await draftStore().persist.rehydrate();
    renderApp('/host/new');
    expect(await screen.findByDisplayValue('Half an idea')).toBeOnTheScreen();
    await act(() => endSession());
    expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
    expect(draftStore().getState().draft.title).toBe('');
  });

  it('can be started over, after a question', async () => {
    await openDraftAt('spots');
    await tap('Start over');
    await tap('Delete draft');
    expect(await screen.findByRole('radio', { name: 'Coffee' })).not.toBeChecked();
  });
});

describe('Publish', () => {
  it('takes no second tap that was meant for Skip', async () => {
    await openDraftAt('photo');
    await tap('Skip');
    const button = () => screen.getByRole('button', { name: 'Publish' });
    expect(button()).toBeDisabled();
    await waitFor(() => expect(button()).toBeEnabled());
  });

  it('says that it went through when only its answer was lost', async () => {
    const { host } = await openDraftAt('preview');
    spoilOnce('POST /activities', loseAnswer);
    await tap('Publish');
    await screen.findByText(/^Published/);
    expect(await hostedBy(host)).toHaveLength(1);
  });

  it('lets no draft be deleted that may be live', async () => {
    await openDraftAt('preview');
    const mend = loseNextAnswer();
    await tap('Publish');
    await screen.findByText(/This may have gone through all the same/);
    await tap('Start over');
    await screen.findByText(/may have been published/);
    spoilOnce('POST /activities', timeOut);
    await tap('Publish');
    await screen.findByText('Retry');
    mend();
    await tap('Start over');
    await screen.findByText('Your last draft was published');
    expect(screen.queryByText(/^(Delete draft|Retry)$/)).toBeNull();
  });

  it('makes one activity, with the latest changes, when its first answer was lost', async () => {
    const { host } = await openDraftAt('preview');
    const mend = loseNextAnswer();
    await tap('Publish');
    await screen.findByText(/Nothing that you entered is lost/);
    await tap(/^Spots:/);
    await tap('More spots');
    await tap('Preview');
    spoilOnce('POST /activities', (pass) => pass().finally(mend));
    await tap('Publish');
    await screen.findByText(/^Published/);
    expect(await hostedBy(host)).toMatchObject([{ spots: 5 }]);
  });

  it('is found on the next visit when its answer was lost', async () => {
    const { app } = await openDraftAt('preview');
    const mend = loseNextAnswer();
    await tap('Publish');
    await screen.findByText(/Nothing that you entered is lost/);
    app.unmount();
    mend();
    renderApp('/host/new');
    await tap('Create another');
    expect(await screen.findByText('1 of 8')).toBeOnTheScreen();
  });

  it('returns to the step of a start that has passed, and of a field that the server refuses', async () => {
    await openDraftAt('preview', { date: inDays(-1), photoUrl: '/media/not-this-hosts-photo.jpg' });
    await tap('Publish');
    expect(screen.getByText(/That time is in the past/)).toBeOnTheScreen();
    await pick('Date', inDays(2));
    await tap('Preview');
    await tap('Publish');
    expect(await screen.findByText('7 of 8')).toBeOnTheScreen();
    expect(screen.getByText(/must be one that you uploaded/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await openDraftAt('preview');
    const button = () => screen.findByRole('button', { name: 'Publish' });
    expect(await button()).toBeEnabled();
    act(() => setConnected(false));
    await waitFor(async () => expect(await button()).toBeDisabled());
  });
});

it('tells the limit of 10 before the first step', async () => {
  const host = await newPerson();
  for (let day = 1; day <= 10; day += 1) await publish(host, { startAt: hoursFromNow(24 * day) });
  renderApp('/host/new', { as: host });
  expect(await screen.findByText('You are hosting 10 upcoming activities')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

it('spells out a repeat’s next dates, and publishes it with approval straight from Spots', async () => {
  const date = `${NEXT_YEAR}-06-01`;
  const { host, app } = await openDraftAt('time', { date, placeVisibility: 'guests' });
  await tap('19:00', 'radio');
  await tap('Every 2 weeks', 'radio');
  expect(screen.getByText(/^Then \w+ 15 Jun, \w+ 29 Jun, \w+ 13 Jul and so on/)).toBeOnTheScreen();
  await tap('Next');
  await tap('Next');
  await screen.findByText('How many spots?');
  fireEvent.press(screen.getByText(/^Suggested. Without it, anyone who taps Join/));
  await tap('Preview');
  await tap('Publish');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share the link');
  const expected = { repeat: 'fortnightly', approval: true, placeVisibility: 'guests' };
  const dates = await hostedBy(host);
  expect(dates).toMatchObject([
    { ...expected, startAt: `${date}T18:00:00.000Z` },
    { ...expected, startAt: `${NEXT_YEAR}-06-15T18:00:00.000Z` },
  ]);
  expect(share.mock.lastCall?.[0].message).toContain(`/a/${dates[0]!.id}`);
  expect(screen.getByText(/Every other \w+day$/)).toBeOnTheScreen();
  await tap(/^Also: \w+ 15 Jun/, 'link');
  expect(app.getPathname()).toBe(`/activity/${dates[1]!.id}`);
});
