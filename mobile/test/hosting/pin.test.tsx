import '../support/withMaps';
import { NO_PLACE } from '@nearby/core';
import { act, screen } from '@testing-library/react-native';
import { tap, type } from '../support/actions';
import { tapMapAt } from '../support/fakes/mapbox';
import { spoil } from '../support/fakes/network';
import { draftStore, hostedBy, NEXT_YEAR, openDraftAt } from './drafts';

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
  const held: (() => void)[] = [];
  spoil('GET /places/reverse', async (pass) => {
    await new Promise<void>((release) => held.push(release));
    return pass({ signal: undefined });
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
