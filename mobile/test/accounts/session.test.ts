import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { watchSignOuts } from '@/api/signOuts';
import { refreshMe, restoreSession, signOut } from '@/data/account';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { openSavedQueries } from '@/data/savedQueries';
import { accountKey, createAccountStore, onSignOut } from '@/store/accountStorage';
import { readLocalSettings, useLocalSettings } from '@/store/localSettings';
import { beginSession, endSession, useSession } from '@/store/session';
import { reloadStores } from '../support/fakes/memory';
import { requests, spoil, timeOut } from '../support/fakes/network';
import { keychain } from '../support/fakes/secureStore';
import { newPerson, publish } from '../support/server';

const QUERIES = accountKey('queries');

/** Signs in, loads a list whose refetch then fails, and resolves to what the device saved. */
async function saveList() {
  const person = await newPerson();
  await publish(person);
  await beginSession(person.token);
  await refreshMe();
  const list = { ...upcomingActivitiesQuery, staleTime: 0 };
  await queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => 'passing' });
  await queryClient.fetchQuery(list);
  await queryClient.prefetchQuery({ ...list, queryFn: () => Promise.reject(new Error('Down')) });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(QUERIES)).toContain('"errorUpdateCount":1'),
  );
  return { person, saved: (await AsyncStorage.getItem(QUERIES))! };
}

test('saved lists outlast a failed refetch, and open only for their own account', async () => {
  const { person, saved } = await saveList();
  expect(saved).not.toContain('passing');

  for (const [accountId, expected] of [
    [person.id, 'Sunrise hike'],
    ['someone-else', undefined],
  ]) {
    await endSession();
    await AsyncStorage.setItem(QUERIES, saved);
    await openSavedQueries(accountId!);
    expect(queryClient.getQueryData(upcomingActivitiesQuery.queryKey)?.[0]?.title).toBe(expected);
  }
});

test('sign-out runs the cleanups, even after one throws, and then erases the account', async () => {
  await saveList();
  const useDraft = createAccountStore('draft', () => ({ title: '' }));
  await waitFor(() => expect(useDraft.persist.hasHydrated()).toBe(true));
  useDraft.setState({ title: 'Picnic' });
  const seen: string[] = [];
  onSignOut(() => Promise.reject(new Error('Denied')));
  onSignOut(() => seen.push(useDraft.getState().title));

  await endSession();

  expect(seen).toEqual(['Picnic']);
  expect(useDraft.getState().title).toBe('');
  expect(queryClient.getQueryData(upcomingActivitiesQuery.queryKey)).toBeUndefined();
  const left = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(left).not.toMatch(/Picnic|Sunrise|Ana/);
});

test('sign-out keeps the notification choices, and forgets the calendar entries', async () => {
  await beginSession((await newPerson()).token);
  const notify = { ...(await readLocalSettings()).notify, joins: false };
  useLocalSettings.setState({ reminderLeadMin: 15, notify, calendarEventIds: { hike: '7' } });
  await signOut();
  await reloadStores();
  expect(useLocalSettings.getState()).toMatchObject({ reminderLeadMin: 15, notify });
  expect(useLocalSettings.getState().calendarEventIds).toEqual({});
});

test('a token that was signed out offline ends once the server can be reached', async () => {
  const person = await newPerson();
  await beginSession(person.token);
  const mend = spoil('*', timeOut);
  onlineManager.setOnline(false);
  await signOut();
  expect(useSession.getState().token).toBeNull();

  // As at the app's next start.
  const stop = watchSignOuts();
  await waitFor(() => expect(requests('POST /auth/sign-out').length).toBeGreaterThan(1));
  expect(await person.call('GET', '/me')).toMatchObject({ id: person.id });
  mend();
  onlineManager.setOnline(true);
  await waitFor(() => expect([...keychain.items.keys()]).toEqual([]));
  await expect(person.call('GET', '/me')).rejects.toThrow('401');
  stop();
});

test('a sign-in outlasts a restart from its first moment, but not a reinstall', async () => {
  const person = await newPerson();
  async function tokenAtNextStart() {
    useSession.setState(useSession.getInitialState(), true);
    await restoreSession();
    return useSession.getState().token;
  }
  await beginSession(person.token);
  expect(await tokenAtNextStart()).toBe(person.token);
  // Android erases its keystore with the app.
  if (Platform.OS === 'android') return;

  await AsyncStorage.clear();
  expect(await tokenAtNextStart()).toBeNull();
  await waitFor(() => expect([...keychain.items.keys()]).toEqual([]));
  await expect(person.call('GET', '/me')).rejects.toThrow('401');
});
