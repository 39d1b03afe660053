import type { PublicUser } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useReader } from '@/device/clock';
import { accountKey } from '@/store/accountStorage';
import { tap } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import { loseAnswer, spoilOnce, timeOut } from '../support/fakes/network';
import { renderApp } from '../support/renderApp';
import { newPerson, publish, publishEnded, type Person } from '../support/server';

async function openReview(names = ['Tom', 'Mei']) {
  const me = await newPerson();
  const others = await Promise.all(names.map((displayName) => newPerson({ displayName })));
  const activity = await publishEnded(others[0]!, [me, ...others.slice(1)], { spots: 9 });
  renderApp(`/activity/${activity.id}/review`, { as: me });
  return { me, others, activity };
}

const cardOf = async (name: string) => within(await screen.findByLabelText(`Review of ${name}`));

async function rate(name: string, stars: string, ...tags: string[]) {
  fireEvent.press((await cardOf(name)).getByRole('radio', { name: stars }));
  for (const tag of tags)
    fireEvent.press((await cardOf(name)).getByRole('checkbox', { name: tag }));
}

const profileOf = (person: Person) => person.call<PublicUser>('GET', `/users/${person.id}`);

afterEach(() => jest.restoreAllMocks());

test('stars are radio buttons, four tags are the most, and a skipped person waits', async () => {
  const { others } = await openReview();
  await rate('Tom', '5 stars, Great', 'Friendly', 'Punctual', 'Fun', 'Helpful');
  const tom = await cardOf('Tom');
  expect(tom.getByRole('radio', { checked: true })).toHaveAccessibleName('5 stars, Great');
  expect(tom.getByRole('checkbox', { name: 'Respectful' })).toBeDisabled();
  await rate('Mei', '3 stars, Okay');
  await tap('Skip Mei for now');
  await tap('Submit 1 review');

  await screen.findByText('Reviewed');
  expect(await profileOf(others[0]!)).toMatchObject({ trustScore: 53, tagCounts: { helpful: 1 } });
  expect(await profileOf(others[1]!)).toMatchObject({ ratingCount: 0 });
  expect(screen.getByRole('button', { name: 'Submit reviews' })).toBeDisabled();
  expect((await cardOf('Mei')).queryByRole('radio', { checked: true })).toBeNull();
});

test('a group is rated at once, apart from those who were given stars of their own', async () => {
  const { others } = await openReview(['Tom', 'Mei', 'Luis', 'Noor']);
  await rate('Mei', '3 stars, Okay');
  const everyone = within(screen.getByLabelText('Stars for everyone'));
  fireEvent.press(everyone.getByRole('radio', { name: '5 stars, Great' }));
  await tap('Skip Noor for now');
  await tap('Submit 3 reviews');

  await screen.findByText('Reviews saved.');
  const profiles = await Promise.all(others.map(profileOf));
  expect(profiles.map(({ ratingAvg }) => ratingAvg)).toEqual([5, 3, 5, 0]);
});

test('choices are saved on the device, outlast a failed submit, and are retried as they now are', async () => {
  const { others } = await openReview(['Tom']);
  await rate('Tom', '4 stars, Good', 'Fun');
  const saved = () => AsyncStorage.getItem(accountKey('reviewDrafts'));
  await waitFor(async () => expect(await saved()).toContain('{"stars":4,"tags":["fun"]}'));

  act(() => setConnected(false));
  await screen.findByText(/Submit them when you are back online/);
  expect(screen.getByRole('button', { name: 'Submit 1 review' })).toBeDisabled();
  act(() => setConnected(true));

  spoilOnce('POST /activities/:id/reviews', timeOut);
  await tap('Submit 1 review');
  await screen.findByText(/Your choices are kept\.$/);
  await rate('Tom', '3 stars, Okay');
  await tap('Retry');

  await screen.findByText(/You have reviewed everyone/);
  expect(await profileOf(others[0]!)).toMatchObject({ ratingAvg: 3, tagCounts: { fun: 1 } });
});

test('a submit whose answer was lost ends as a success', async () => {
  const { others } = await openReview(['Tom']);
  await rate('Tom', '5 stars, Great');
  spoilOnce('POST /activities/:id/reviews', loseAnswer);
  await tap('Submit 1 review');

  await screen.findByText('Review saved.');
  expect(await profileOf(others[0]!)).toMatchObject({ ratingCount: 1 });
});

test('when part of a batch was already saved, the rest is sent', async () => {
  const { me, others, activity } = await openReview();
  await rate('Tom', '5 stars, Great');
  await rate('Mei', '4 stars, Good');
  const reviews = [{ revieweeId: others[0]!.id, stars: 5 }];
  await me.call('POST', `/activities/${activity.id}/reviews`, { reviews });
  await tap('Submit 2 reviews');

  await screen.findByText(/You have reviewed everyone/);
  const profiles = await Promise.all(others.map(profileOf));
  expect(profiles.map(({ ratingCount }) => ratingCount)).toEqual([1, 1]);
});

test('the screen closes with the window', async () => {
  await openReview(['Tom']);
  await cardOf('Tom');
  act(() => useReader.setState({ now: Date.now() + 7 * 24 * 3_600_000 }));

  expect(screen.getByText('The time for reviews has run out.')).toBeOnTheScreen();
});

test('before the end it gives the reason', async () => {
  const me = await newPerson();
  renderApp(`/activity/${(await publish(me)).id}/review`, { as: me });

  await screen.findByText('Reviews open when the activity has ended.');
});
