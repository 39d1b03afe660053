import { NO_PLACE } from '@nearby/core';
import { act, screen } from '@testing-library/react-native';
import { api } from '@/api/client';
import { config } from '@/config';
import { tap, type } from '../support/actions';
import { tapMapAt } from '../support/fakes/mapbox';
import { draftStore, hostedBy, NEXT_YEAR, openDraftAt } from './drafts';

config.mapboxToken = 'pk.test';

// Two kilometres and one hour apart.
const TUI = { lat: 42.0472, lon: -8.6446 };
const VALENCA = { lat: 42.0281, lon: -8.644 };

afterEach(() => jest.restoreAllMocks());

it('follows the last tap on the map and keeps a typed name, in whatever order the look-ups answer', async () => {
  const { host } = await openDraftAt('place', {
    ...NO_PLACE,
    date: `${NEXT_YEAR}-06-12`,
    time: '19:00',
  });
  await screen.findByTestId('mapbox');
  const { get } = api;
  const held: (() => void)[] = [];
  jest.spyOn(api, 'get').mockImplementation(async (url, options) => {
    if (url !== '/places/reverse') return get(url, options);
    await new Promise<void>((release) => held.push(release));
    return get(url, { params: options?.params });
  });

  act(() => void tapMapAt(TUI));
  act(() => void tapMapAt(VALENCA));
  await type('Name of the meeting point', 'North gate');
  expect(held).toHaveLength(2);
  held[1]!();
  await screen.findByDisplayValue(/Portugal/);
  held[0]!();

  for (const name of ['Next', 'Next', 'Skip', 'Skip']) await tap(name);
  expect(draftStore().getState().draft.timezone).toBe('Europe/Lisbon');
  await tap('Publish');
  await screen.findByText(/^Published/);
  expect(await hostedBy(host)).toMatchObject([
    { ...VALENCA, placeName: 'North gate', startAt: `${NEXT_YEAR}-06-12T18:00:00.000Z` },
  ]);
});
