import { describe, expect, it } from 'vitest';
import {
  addressTyped,
  foundWords,
  nameTyped,
  NO_PLACE,
  pinLookedUp,
  pinMoved,
  pinnedAtHost,
  placeChosen,
  placeOf,
  placePasted,
  placeTyped,
  planInWords,
  quotesAddress,
  strayedKm,
  typedWords,
  wordsDropped,
  wordsKept,
  type Activity,
  type ChosenPlace,
  type DraftPlace,
} from '@nearby/core';
import { destination } from './support/destination';

const PARK: ChosenPlace = {
  kind: 'venue',
  placeName: 'Bryant Park',
  address: 'New York, United States',
  town: 'New York',
  lat: 40.7536,
  lon: -73.9832,
  timezone: 'America/New_York',
};
const TOWN = { ...PARK, kind: 'town', placeName: 'New York' } as const;
const HOUSE = {
  ...PARK,
  kind: 'address',
  placeName: '9 Elm Street',
  address: '9 Elm Street, New York',
} as const;
const STREET = {
  ...PARK,
  kind: 'street',
  placeName: 'Elm Street',
  address: 'Elm Street, New York',
} as const;
const NEXT_DOOR = { lat: 40.754, lon: -73.9832 };
const DOWNTOWN = { lat: 40.7128, lon: -74.006 };
const found = { ...PARK, placeName: 'Broadway', address: 'Manhattan' };

const north = (km: number) => destination(PARK, km, 0);
const lookedUp = (draft: DraftPlace, there: ChosenPlace = found) => ({
  ...draft,
  ...pinLookedUp(draft, draft.point!, there),
});
const lookedUpAt = (point: typeof DOWNTOWN, from = placeChosen(PARK)) =>
  lookedUp(pinMoved(from, point));

describe('a moved pin', () => {
  it('keeps the chosen name nearby, and takes the look-up’s further away', () => {
    expect(lookedUpAt(NEXT_DOOR).placeName).toBe('Bryant Park');
    expect(lookedUpAt(DOWNTOWN)).toMatchObject({ placeName: 'Broadway', address: 'Manhattan' });
  });

  it('never loses a typed name', () => {
    const typed = { ...placeChosen(PARK), placeName: 'Red door', typedName: true };
    expect(lookedUpAt(DOWNTOWN, typed)).toMatchObject({
      placeName: 'Red door',
      address: 'Manhattan',
    });
  });

  it('ignores the answer for an earlier point', () => {
    expect(pinLookedUp(pinMoved(placeChosen(PARK), NEXT_DOOR), DOWNTOWN, found)).toEqual({});
  });

  it('keeps a street or a house number that the index lacks', () => {
    const town = placeChosen({
      ...PARK,
      kind: 'town',
      placeName: 'New York',
      unmatched: '9 Elm St',
    });
    expect(lookedUpAt(DOWNTOWN, town)).toMatchObject({
      placeName: '9 Elm St',
      address: `9 Elm St, ${PARK.address}`,
      middleOf: null,
    });
    const street = placeChosen({ ...PARK, kind: 'street', placeName: 'Elm St', unmatched: '9' });
    expect(lookedUpAt(NEXT_DOOR, street).placeName).toBe('Elm St 9');
  });
});

describe('the host’s own words', () => {
  const words = { placeName: 'By the big oak, red blanket', address: 'West lawn' };
  const edited = placeOf({ ...PARK, ...words, placeVisibility: 'public' } as unknown as Activity);

  it('stay without a question when an edit moves the pin 180 m', () => {
    const moved = lookedUpAt(north(0.18), edited);
    expect([moved, strayedKm(moved)]).toMatchObject([words, null]);
  });

  it('are asked about when it moves far, also in small steps or by way of another town', () => {
    const crept = [0.2, 0.4].reduce((draft, km) => lookedUpAt(north(km), draft), edited);
    expect(strayedKm(crept)).toBeCloseTo(0.4);
    const moved = lookedUpAt(north(24), placeChosen({ ...TOWN, ...north(23) }, 'yonkers', edited));
    expect([moved, strayedKm(moved)]).toMatchObject([words, expect.closeTo(24)]);

    for (const answer of [wordsKept(moved), addressTyped(moved, 'East lawn')]) {
      expect(strayedKm({ ...moved, ...answer })).toBeNull();
    }
    expect(strayedKm({ ...moved, ...nameTyped(moved, 'The elm') })).not.toBeNull();
    expect(lookedUp(wordsDropped(moved))).toMatchObject({ placeName: 'Broadway' });
  });

  it('keep a searched address under a new name, and stop covering the town once pinned', () => {
    const chosen = placeChosen({ ...TOWN, unmatched: '9 Elm St' }, '9 Elm St, NYC');
    const pinned = lookedUpAt(north(-5), chosen);
    const renamed = { ...pinned, ...nameTyped(pinned, 'Green door') };
    expect(renamed.address).toBe('9 Elm St, New York, United States');
    expect(strayedKm(renamed)).toBeNull();
    expect(strayedKm(pinMoved(renamed, north(5)))).toBeCloseTo(10);
    expect(strayedKm(pinMoved(chosen, north(24)))).toBeCloseTo(24);
  });

  it('get the town of their pin when they name none', () => {
    const typed = pinMoved(placeTyped(NO_PLACE, 'Bar Sol, 9 Elm St'), DOWNTOWN);
    const address = '9 Elm St, New York, United States';
    expect(lookedUp(typed, TOWN)).toMatchObject({ placeName: 'Bar Sol', address });
    expect(lookedUp(placePasted(NO_PLACE, DOWNTOWN, 'Bar Sol'), STREET)).toMatchObject({
      placeName: 'Bar Sol',
      address: STREET.address,
    });
  });

  it('outlast a pasted link to the same spot, but not one to another place', () => {
    expect(placePasted(edited, NEXT_DOOR, 'Bryant Park')).toMatchObject(words);
    expect(placePasted(edited, DOWNTOWN, 'City Hall').placeName).toBe('City Hall');
  });
});

it.each([
  ['Hyde Park', 'Hyde Park', 'Hyde Park', false],
  ['Bar Sol, Beco Alto 3', 'Bar Sol', 'Beco Alto 3', false],
  ['Ana’s place, Beco Alto 3', 'Ana’s place', 'Beco Alto 3', true],
  [' Beco  Alto 3 ,2º esq', 'Beco Alto 3', 'Beco Alto 3, 2º esq', true],
  ['Flat 3, 12 Baker Street', '12 Baker Street', 'Flat 3, 12 Baker Street', true],
  ['Calle Mayor, 5', 'Calle Mayor 5', 'Calle Mayor 5', true],
  ['5, rue Cler', '5 rue Cler', '5 rue Cler', true],
  ['Rua Nova, nº 12', 'Rua Nova nº 12', 'Rua Nova nº 12', true],
  ['Rua Nova n.º12', 'Rua Nova n.º12', 'Rua Nova n.º12', true],
  ['12bis rue Haute', '12bis rue Haute', '12bis rue Haute', true],
  ['Via Roma, 12/A', 'Via Roma 12/A', 'Via Roma 12/A', true],
  ['ул. Мира, д. 7а, кв. 12', 'ул. Мира д. 7а', 'ул. Мира д. 7а, кв. 12', true],
  ['Rua Nova 12, 3B, Lisboa', 'Rua Nova 12', 'Rua Nova 12, 3B, Lisboa', true],
  ['Dinner, Calle Mayor 5, 3º B', 'Dinner', 'Calle Mayor 5, 3º B', true],
  ['Bar Sol, Rua 1º de Maio 3', 'Bar Sol', 'Rua 1º de Maio 3', false],
  ['улица Мира ٥', 'улица Мира ٥', 'улица Мира ٥', true],
])('%j is named %j', (typed, placeName, address, isHome) => {
  expect(typedWords(typed)).toEqual({ placeName, address, isHome });
});

it.each([
  ['99 elm st', STREET, '99', '99 Elm Street', '99 Elm Street, New York', true],
  ['9 elm st, Apt 4B', HOUSE, 'Apt 4B', '9 Elm Street', '9 Elm Street, Apt 4B, New York', true],
  ['Bar Sol, 99 elm st', STREET, 'Bar Sol, 99', 'Bar Sol', '99 Elm Street, New York', false],
  ['bryant park, west lawn', PARK, 'west lawn', 'Bryant Park', `west lawn, ${PARK.address}`, false],
  ['9 Elm St, NYC 10018', TOWN, '9 Elm St', '9 Elm St', '9 Elm St, NYC 10018, United States', true],
])('a result for %j keeps what the index lacks', (typed, place, unmatched, ...wanted) => {
  const { placeName, address, isHome } = foundWords({ ...place, unmatched }, typed);
  expect([placeName, address, isHome]).toEqual(wanted);
});

it('a plan sent to a friend has the place as its host wrote it', () => {
  const place = { placeName: 'Km 1,5', address: 'Gate 2; ring twice' };
  const plan = {
    title: 'Run',
    host: { displayName: 'Ana' },
    startAt: '2030-01-15T19:00:00Z',
    durationMin: 60,
  };
  expect(planInWords({ ...PARK, ...place, ...plan } as Partial<Activity> as Activity)).toContain(
    'Place: Km 1,5, Gate 2; ring twice (',
  );
});

describe('the address is for guests only', () => {
  const here = pinnedAtHost(NO_PLACE, DOWNTOWN);
  const set = (placeVisibility: 'guests' | 'public') => ({
    ...NO_PLACE,
    placeVisibility,
    choseVisibility: true,
  });

  it.each([
    ['at a house', placeChosen(HOUSE), true],
    ['for a pin on a house', lookedUp(pinMoved(NO_PLACE, DOWNTOWN), HOUSE), true],
    [
      'for a house address that is typed in later',
      addressTyped(lookedUpAt(DOWNTOWN), '9 Elm St'),
      true,
    ],
    ['where the host stands, before any look-up', here, true],
    ['still, when that pin is nudged', lookedUp(pinMoved(here, NEXT_DOOR), TOWN), true],
    ['in a flat above a venue', lookedUp({ ...here, ...nameTyped(here, 'Upstairs') }), true],
    ['at a venue, once the host has said so', placeChosen(PARK, '', set('guests')), true],
    ['not at a venue', placeChosen(PARK, '', placeChosen(HOUSE)), false],
    ['not where the host stands in a venue', lookedUp(here), false],
    [
      'not once the host has said no',
      lookedUp(pinnedAtHost(set('public'), DOWNTOWN), HOUSE),
      false,
    ],
  ])('%s', (_where, { placeVisibility }, isPrivate) => {
    expect(placeVisibility).toBe(isPrivate ? 'guests' : 'public');
  });

  it('unless the description gives it away', () => {
    const address = 'Flat 3, 9 Élm Street, New York';
    expect(quotesAddress('Come to 9 elm street!', address)).toBe(true);
    expect(quotesAddress('Dinner in New York, flat 3', address)).toBe(false);
  });
});
