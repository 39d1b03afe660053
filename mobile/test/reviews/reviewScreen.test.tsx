import type { PublicUser } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useReader } from '@/device/clock';
import { accountKey } from '@/store/accountStorage';
import { tap } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import { holdNext, loseAnswer, refuse, spoilOnce, timeOut } from '../support/fakes/network';
import { renderApp } from '../support/renderApp';
import { newPerson, publish, publishEnded, server, signUp, type Person } from '../support/server';

async function openReview(names = ['Tom', 'Mei']) {
  const me = await newPerson();
  const others = await Promise.all(names.map((displayName) => newPerson({ displayName })));
  const activity = await publishEnded(others[0]!, [me, ...others.slice(1)], { spots: 9 });
  renderApp(`/activity/${activity.id}/review`, { as: me });
  return { me, others, activity };
}

const SUBMIT = 'Submit and finish';

const cardOf = async (name: string) => within(await screen.findByLabelText(`Review of ${name}`));

async function rate(name: string, stars: string, ...tags: string[]) {
  fireEvent.press((await cardOf(name)).getByRole('radio', { name: stars }));
  for (const tag of tags)
    fireEvent.press((await cardOf(name)).getByRole('checkbox', { name: tag }));
}

const profileOf = (person: Person) => person.call<PublicUser>('GET', `/users/${person.id}`);

afterEach(() => jest.restoreAllMocks());

test('stars are radio buttons, four tags are the most, and a skipped person can be added', async () => {
  const { me, others } = await openReview();
  await rate('Tom', '5 stars, Great', 'Friendly', 'Punctual', 'Fun', 'Helpful');
  const tom = await cardOf('Tom');
  expect(tom.getByRole('radio', { checked: true })).toHaveAccessibleName('5 stars, Great');
  expect(tom.getByRole('checkbox', { name: 'Respectful' })).toBeDisabled();
  await rate('Mei', '3 stars, Okay');
  await tap('Skip Mei for now');
  await tap(SUBMIT);

  await screen.findByText('Reviewed');
  expect(await profileOf(others[0]!)).toMatchObject({ trustScore: 53, tagCounts: { helpful: 1 } });
  expect(await profileOf(others[1]!)).toMatchObject({ ratingCount: 0 });
  expect(await me.call('GET', '/me/reviews')).toMatchObject({ activityCount: 0 });
  expect(screen.queryByText(SUBMIT)).toBeNull();
  expect((await cardOf('Mei')).queryByRole('radio', { checked: true })).toBeNull();

  await rate('Mei', '4 stars, Good');
  await tap(SUBMIT);
  await screen.findByText(/You have reviewed everyone/);
});

async function pickAsMet(...names: string[]) {
  await tap(/^Everyone at once/);
  for (const name of names) await tap(name, 'checkbox');
}

function rateGroup(name: string) {
  const everyone = within(screen.getByLabelText('Stars for everyone you met'));
  fireEvent.press(everyone.getByRole('radio', { name }));
}

const starsOf = async (people: Person[]) =>
  (await Promise.all(people.map(profileOf))).map(({ ratingAvg }) => ratingAvg);

test('a group’s stars go only to those picked as met who have none of their own', async () => {
  const { others } = await openReview(['Tom', 'Mei', 'Luis', 'Noor']);
  await pickAsMet('Tom', 'Mei', 'Luis');
  await rate('Mei', '3 stars, Okay');
  rateGroup('5 stars, Great');
  await tap(SUBMIT);

  await screen.findByText(/^Thank you\. You can add the others/);
  expect(await starsOf(others)).toEqual([5, 3, 5, 0]);
});

test('after a failed submit, new stars for the group change the group and nobody else', async () => {
  const { others } = await openReview(['Tom', 'Mei', 'Luis', 'Noor']);
  await pickAsMet();
  await tap('I met them all');
  rateGroup('5 stars, Great');
  await tap('Skip Noor for now');
  spoilOnce('POST /activities/:id/reviews', refuse(500, 'Something went wrong.'));
  await tap(SUBMIT);
  await screen.findByText(/Your choices are kept\.$/);
  rateGroup('3 stars, Okay');
  await tap(SUBMIT);

  await screen.findByText(/^Thank you\. You can add the others/);
  expect(await starsOf(others)).toEqual([3, 3, 3, 0]);
});

test('an earlier review is shown and replaced, and low stars carry no praise', async () => {
  const [me, tom] = await Promise.all([newPerson(), newPerson({ displayName: 'Tom' })]);
  const [first, second] = [await publishEnded(tom, [me]), await publishEnded(me, [tom])];
  const reviews = [{ revieweeId: tom.id, stars: 4 }];
  await me.call('POST', `/activities/${first.id}/reviews`, { reviews });
  renderApp(`/activity/${second.id}/review`, { as: me });

  await screen.findByText(/^You gave 4 stars in \w+\. New stars replace them\.$/);
  await rate('Tom', '3 stars, Okay', 'Fun');
  await rate('Tom', '2 stars, Poor');
  expect(screen.queryByText('Fun')).toBeNull();
  await tap(SUBMIT);

  await screen.findByText('You gave 2 stars');
  expect(await profileOf(tom)).toMatchObject({ trustScore: 45, tagCounts: { fun: 0 } });
});

test('a saved mark can be taken back, and someone who did not go sends no stars', async () => {
  const { me, activity } = await openReview();
  async function submitted() {
    await tap(SUBMIT);
    await screen.findByText('Done');
    return me.call('GET', `/activities/${activity.id}/reviews`);
  }
  await rate('Tom', 'Didn’t come');
  expect(await submitted()).toMatchObject({
    went: true,
    items: [{ mark: 'absent' }, { mark: null }],
  });

  await tap('Change the answer for Tom');
  expect(await submitted()).toMatchObject({ items: [{ mark: 'notMet' }, { mark: null }] });

  await rate('Mei', '5 stars, Great');
  await tap('I didn’t', 'radio');
  expect(screen.queryByLabelText('Review of Mei')).toBeNull();
  expect(await submitted()).toMatchObject({
    went: false,
    items: [{ mark: null }, { stars: null }],
  });
});

test('a number that is just back is told when it can review, and can say that it went', async () => {
  const [former, tom] = await Promise.all([newPerson(), newPerson()]);
  await former.call('DELETE', '/me');
  const me = await signUp(server, {}, former.phone);
  renderApp(`/activity/${(await publishEnded(tom, [me])).id}/review`, { as: me });

  await screen.findByText(/^You can review people from /);
  expect(screen.queryByLabelText(/^Review of/)).toBeNull();
  await tap(SUBMIT);
  await screen.findByText('Your answers are saved. Thank you.');
});

test('choices are saved on the device, outlast a failed submit, and are retried as they now are', async () => {
  const { others } = await openReview(['Tom']);
  await rate('Tom', '4 stars, Good', 'Fun');
  const saved = () => AsyncStorage.getItem(accountKey('reviewDrafts'));
  await waitFor(async () => expect(await saved()).toContain('{"stars":4,"tags":["fun"]}'));

  act(() => setConnected(false));
  await screen.findByText(/Submit them when you are back online/);
  expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
  act(() => setConnected(true));

  spoilOnce('POST /activities/:id/reviews', timeOut);
  await tap(SUBMIT);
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
  await tap(SUBMIT);

  await screen.findByText(/You have reviewed everyone/);
  expect(await profileOf(others[0]!)).toMatchObject({ ratingCount: 1 });
});

test('when part of a batch was already saved, or its person has gone, the rest is sent', async () => {
  const { me, others, activity } = await openReview(['Tom', 'Mei', 'Luis']);
  await rate('Luis', 'Didn’t come');
  await others.pop()!.call('DELETE', '/me');
  await rate('Tom', '5 stars, Great');
  await rate('Mei', '4 stars, Good');
  const reviews = [{ revieweeId: others[0]!.id, stars: 5 }];
  await me.call('POST', `/activities/${activity.id}/reviews`, { reviews });
  await tap(SUBMIT);

  await screen.findByText(/You have reviewed everyone/);
  const profiles = await Promise.all(others.map(profileOf));
  expect(profiles.map(({ ratingCount }) => ratingCount)).toEqual([1, 1]);
});

test('an answer that comes after the screen was left is told in a toast', async () => {
  await openReview(['Tom']);
  await rate('Tom', '5 stars, Great');
  const release = holdNext('POST /activities/:id/reviews');
  await tap(SUBMIT);
  await tap('Later');
  release();

  await screen.findByText('Your answers are saved.');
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

test('a good review offers to follow the host, whose profile lists what they host next', async () => {
  const { me, others } = await openReview(['Tom']);
  await publish(others[0]!, { title: 'Chess' });
  await rate('Tom', '4 stars, Good');
  await tap(SUBMIT);
  await tap('Tell me when Tom hosts again');
  await screen.findByText('Alert on');
  expect(await me.call('GET', '/alerts')).toMatchObject({ items: [{ hostId: others[0]!.id }] });

  await tap(/Reviewed/, 'link');
  expect(await screen.findByRole('link', { name: 'Chess' })).toHaveTextContent(/ · 3 spots left/);
  await tap(/when Tom hosts something. Turn off/);
  await screen.findByText('Tell me');
  expect(await me.call('GET', '/alerts')).toMatchObject({ items: [] });
});
