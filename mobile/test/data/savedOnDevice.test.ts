// What release 0.1.0 left in a device's storage opens whole.
import { EMPTY_DRAFT } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import fixture from '../../../core/test/fixtures/device-0.1.0.json';
import { keychain } from '../support/fakes/secureStore';

const stateOf = (name: string) => fixture[`nearby.account.${name}`].state;
const { queries } = fixture['nearby.account.queries'].clientState;

/** Stores read their saved copy when they are first imported, so tests import them after this. */
async function installOver(changes = {}) {
  const device = { ...fixture, ...changes };
  device['nearby.account.queries'].timestamp = Date.now();
  await AsyncStorage.multiSet(
    Object.entries(device).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  keychain.items.set('nearby.token', 'a token');
}

test('the account, lists, drafts, filters and settings are all there', async () => {
  await installOver();
  const { useDraftStore } = require('@/features/hosting/draftStore');
  const { useChoices } = require('@/store/searchChoices');
  const { readLocalSettings } = require('@/store/localSettings');
  const reviews = require('@/features/review/reviewDrafts');
  const reports = require('@/features/safety/reportDrafts');
  await require('@/data/account').restoreSession();

  expect(require('@/store/session').useSession.getState()).toMatchObject({
    token: 'a token',
    me: fixture['nearby.account.me'],
  });
  const { queryClient } = require('@/api/queryClient');
  for (const { queryKey, state } of queries) {
    // Discover's list now serves every search, so the name of the one that it answered is not kept.
    const kept = queryKey[1] === 'saved' ? { items: state.data.items } : state.data;
    expect(queryClient.getQueryData(queryKey)).toMatchObject(kept);
  }
  expect(await readLocalSettings()).toMatchObject(stateOf('settings'));
  await waitFor(() => expect(useDraftStore.getState()).toMatchObject(stateOf('draft')));
  expect(Object.keys(useDraftStore.getState().draft)).toEqual(
    expect.arrayContaining(Object.keys(EMPTY_DRAFT)),
  );
  expect(useChoices.getState()).toMatchObject(stateOf('discover'));
  const [[activityId, choices]] = Object.entries(stateOf('reviewDrafts').drafts);
  expect(renderHook(() => reviews.useDraft(activityId)).result.current).toMatchObject(choices);
  const [[targetId, report]] = Object.entries(stateOf('reportDrafts').drafts);
  expect(reports.draftOf(targetId)).toEqual(report);
});

test('a saved list that does not fit the contract is left out, and the others open', async () => {
  const saved = JSON.stringify(fixture['nearby.account.queries']).replace(
    '"activityTitle"',
    '"lost"',
  );
  await installOver({ 'nearby.account.queries': JSON.parse(saved) });
  await require('@/data/account').restoreSession();
  const { queryClient } = require('@/api/queryClient');
  expect(queryClient.getQueryData(['inbox'])).toBeUndefined();
  expect(queryClient.getQueryData(['blocks'])).toBeDefined();
});

test('a store gives new keys their defaults, and takes only the upgrades that it lacks', async () => {
  const state = { filters: { miles: 10, tags: [] }, around: null };
  await AsyncStorage.setItem('old', JSON.stringify({ version: 1, state }));
  const { createSavedStore, hydrated } = require('@/store/savedStore');
  const store = createSavedStore(
    'old',
    () => ({ filters: { km: 25, tags: ['all'], words: '' }, around: 'device' }),
    {
      upgrades: [
        () => ({}),
        ({ filters: { miles, ...filters }, ...rest }) => ({
          ...rest,
          filters: { ...filters, km: miles * 1.6 },
        }),
      ],
    },
  );
  expect(await hydrated(store)).toEqual({ filters: { km: 16, tags: [], words: '' }, around: null });
  expect(JSON.parse((await AsyncStorage.getItem('old'))!).version).toBe(2);
});
