import type { ActivityDetail, Page, PublicUser } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { refreshActivity } from '@/data/activities';
import { activityKeys } from '@/data/activityKeys';
import { saveList } from '@/data/savedLists';
import { accountKey } from '@/store/accountStorage';
import { tap } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import { hang, refuse, requests, spoil, spoilOnce } from '../support/fakes/network';
import { navigation, renderApp } from '../support/renderApp';
import { join, newPerson, publish, publishEnded, type Person } from '../support/server';
import { answer } from './answer';

const pair = () => Promise.all([newPerson(), newPerson({ displayName: 'Tom' })]);

const blockedBy = async (person: Person) =>
  (await person.call<Page<PublicUser>>('GET', '/blocks')).items.map(({ id }) => id);

const cachedDetail = ({ id }: { id: string }) =>
  queryClient.getQueryData<ActivityDetail>(activityKeys.detail(id));

async function savedCopyOf(queryKey: string[]) {
  const saved = JSON.parse((await AsyncStorage.getItem(accountKey('queries')))!);
  const query = saved.clientState.queries.find(
    (other: { queryKey: unknown }) => String(other.queryKey) === String(queryKey),
  );
  return query?.state.data;
}

async function chooseBlock() {
  await tap('Block or report');
  await tap(/^Block Tom/);
}

afterEach(() => jest.restoreAllMocks());

test('a block empties the caches and their saved copies without waiting for a reload', async () => {
  const [me, tom] = await pair();
  const [his, shared, third] = await Promise.all([
    publish(tom),
    publish(tom).then((activity) => join(me, activity)),
    newPerson().then(publish),
  ]);
  await join(tom, third);
  renderApp(`/user/${tom.id}`, { as: me });
  await chooseBlock();
  const list = ['activities', 'saved', 'nearby'];
  const items = await Promise.all(
    [his, shared].map(({ id }) => me.call('GET', `/activities/${id}`)),
  );
  saveList('nearby', items, Date.now());
  await Promise.all([his, shared, third].map(({ id }) => refreshActivity(id)));
  await waitFor(async () => expect(await savedCopyOf(['users', tom.id])).toHaveProperty('id'));

  spoil('GET', hang);
  await answer('Block Tom?', 'Block');

  await screen.findByText('You blocked Tom');
  expect(await blockedBy(me)).toEqual([tom.id]);
  expect(cachedDetail(his)).toBeUndefined();
  expect(cachedDetail(shared)?.participants).toHaveLength(2);
  expect(cachedDetail(third)).toMatchObject({
    participants: [{ id: third.hostId }],
    blockedPersonGoing: true,
  });
  await waitFor(async () => {
    expect(await savedCopyOf(list)).toMatchObject({ items: [{ id: shared.id }] });
    expect(await savedCopyOf(['users', tom.id])).toBeNull();
  });
});

test('declining the question blocks nobody', async () => {
  const [me, tom] = await pair();
  renderApp(`/user/${tom.id}`, { as: me });
  await chooseBlock();
  await tap('Cancel');

  await waitFor(() => expect(screen.queryByText('Block Tom?')).not.toBeOnTheScreen());
  expect(requests('POST /blocks')).toEqual([]);
});

test('unblocking from the list needs a connection, and brings the profile back', async () => {
  const [me, tom] = await pair();
  await me.call('POST', '/blocks', { userId: tom.id });
  renderApp(`/user/${tom.id}`, { as: me });
  await screen.findByText('You blocked Tom');
  act(() => navigation().navigate('Blocked'));
  await screen.findByText('Tom');

  act(() => setConnected(false));
  expect(screen.getByRole('button', { name: 'Unblock Tom' })).toBeDisabled();
  act(() => setConnected(true));
  await tap('Unblock Tom');
  await answer('Unblock Tom?', 'Unblock');
  await screen.findByText('Nobody is blocked');
  expect(await blockedBy(me)).toEqual([]);

  await tap('Go back');
  await screen.findByText('Trust score');
});

test('only a saved review of one or two stars offers Report and Block', async () => {
  const [me, tom] = await pair();
  const mei = await newPerson({ displayName: 'Mei' });
  const activity = await publishEnded(tom, [me, mei]);
  renderApp(`/activity/${activity.id}/review`, { as: me });
  const stars = (name: RegExp) => screen.findAllByRole('radio', { name });
  fireEvent.press((await stars(/^2 stars/))[0]!);
  fireEvent.press((await stars(/^3 stars/))[1]!);
  expect(screen.queryByRole('button', { name: 'Report Tom' })).toBeNull();
  await tap('Submit and finish');

  await tap('Block Tom');
  await answer('Block Tom?', 'Block');
  await screen.findByRole('button', { name: 'Unblock Tom' });
  expect(await blockedBy(me)).toEqual([tom.id]);
  expect(screen.getByRole('button', { name: 'Report Tom' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /(Report|Block) Mei/ })).toBeNull();
});

test('a first block turns Private guest on, and Settings turns it off', async () => {
  const [me, tom] = await pair();
  const privateGuest = () => screen.getByRole('switch', { name: 'Private guest' });
  renderApp(`/user/${tom.id}`, { as: me });
  await chooseBlock();
  await answer('Block Tom?', 'Block');
  await screen.findByText('Tom is blocked.');
  act(() => navigation().navigate('Settings'));
  await waitFor(() => expect(privateGuest()).toBeChecked());

  spoilOnce('PATCH /me', refuse(503, 'Try again in a moment.'));
  fireEvent(privateGuest(), 'valueChange', false);
  await screen.findByText('Try again in a moment.');
  await waitFor(() => expect(privateGuest()).toBeChecked());
  await tap('Retry');
  await waitFor(async () =>
    expect(await me.call('GET', '/me')).toHaveProperty('privateGuest', false),
  );
  await waitFor(() => expect(privateGuest()).not.toBeChecked());
});

test('when someone whom the person blocked joins, the inbox leads to the warning and to Leave', async () => {
  const [me, tom] = await pair();
  const activity = await join(me, await publish(await newPerson()));
  await me.call('POST', '/blocks', { userId: tom.id });
  await join(tom, activity);
  renderApp('/inbox', { as: me });
  await tap(/Someone you blocked has joined/, 'link');
  await screen.findByText('Someone you blocked is going');
  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});
