import { describe, expect, test } from 'vitest';
import { findTown } from '../../src/app/demo/findTown';
import { areaAt, townAt } from '../../src/model/places/townAt';
import { testServer } from '../support';
import { placesFor } from './support';

const server = await testServer();
const { get, search, reverse } = placesFor(await server.signUp());

const MUNICH = 'Munich, Bavaria, Germany';
const NEW_YORK = 'New York City, New York, United States';
const LONDON = 'London, England, United Kingdom';
const PARIS_TEXAS = 'Paris, Texas, United States';
const DALLAS = { lat: 32.78, lon: -96.8 };

describe('searching for a town', () => {
  test.each([
    ['München', MUNICH],
    ['  MUNCHEN!! ', MUNICH],
    ['Mu\u0308nchen', MUNICH],
    ['munch', MUNICH],
    ['東京', 'Tokyo, Japan'],
    ['москва', 'Moscow, Russia'],
    ['القاهرة', 'Cairo, Egypt'],
    ['york new', NEW_YORK],
    ['newyork', NEW_YORK],
    ['york', 'York, England, United Kingdom'],
    ['manhattan', 'Manhattan, New York, United States'],
    ['st johns', "St. John's, Newfoundland and Labrador, Canada"],
    ['saint louis mo', 'St. Louis, Missouri, United States'],
    ['portland or', 'Portland, Oregon, United States'],
    ['Portland, Maine', 'Portland, Maine, United States'],
    ['paris tx', PARIS_TEXAS],
    ['paris tex', PARIS_TEXAS],
    ['texas paris', PARIS_TEXAS],
    ['london uk', LONDON],
    ['london on', 'London, Ontario, Canada'],
    ['cordoba españa', 'Córdoba, Andalusia, Spain'],
    ['camden london', 'Camden Town, England, United Kingdom'],
    ['portugal', 'Lisbon, Portugal'],
    ['saigon', 'Ho Chi Minh City, Vietnam'],
    ['lodnon', LONDON],
    ['londn', LONDON],
    ['kondon uk', LONDON],
    ['new yrok', NEW_YORK],
    ['amsterdaam', 'Amsterdam, North Holland, Netherlands'],
  ])('"%s" finds %s', async (q, address) => {
    const [first] = await search(q);
    expect(first).toMatchObject({ address, kind: 'town' });
    expect(first!.unmatched).toBeUndefined();
  });

  test('gives the point, its zone and the distance', async () => {
    expect((await search('lisboa', { lat: 41.15, lon: -8.61 }))[0]).toEqual({
      placeName: 'Lisbon',
      address: 'Lisbon, Portugal',
      town: 'Lisbon',
      kind: 'town',
      lat: 38.71667,
      lon: -9.13333,
      timezone: 'Europe/Lisbon',
      distanceKm: expect.closeTo(274, 0),
    });
  });

  test('puts the larger namesake first, unless the smaller one is much nearer', async () => {
    const firstFrom = async (near: object) => (await search('paris', near))[0]!.timezone;
    expect(await firstFrom({})).toBe('Europe/Paris');
    expect(await firstFrom({ lat: 33.6, lon: -95.5 })).toBe('America/Chicago');
    expect((await search('paris', DALLAS)).slice(0, 2).map(({ address }) => address)).toContain(
      PARIS_TEXAS,
    );
  });

  test('ranks main names above other names', async () => {
    const towns = await search('san', { limit: 10 });
    expect(towns.filter(({ placeName }) => /^san/i.test(placeName))).toHaveLength(10);
  });

  test.each([
    ['Rua Augusta 100, 1100-053 Lisboa, Portugal', 'Lisbon', 'Rua Augusta 100'],
    ['10 Downing Street, London SW1A 2AA', 'London', '10 Downing Street'],
    ['Unter den Linden 5 Berlin', 'Berlin', 'Unter den Linden 5'],
    ['350 5th Ave, New York, NY 10118', 'New York City', '350 5th Ave'],
    ['100 Queen St W, Toronto, ON M5H 2N2, Canada', 'Toronto', '100 Queen St W'],
    ['Berlin Alexanderplatz', 'Berlin', 'Alexanderplatz'],
    ['central park new york', 'New York City', 'central park'],
    ['Rua do Ouro, Lisbao', 'Lisbon', 'Rua do Ouro'],
  ])('"%s" offers only the town, and says what it did not find', async (q, town, unmatched) => {
    expect((await search(q))[0]).toMatchObject({
      placeName: town,
      address: expect.stringMatching(`^${town}`),
      kind: 'town',
      unmatched,
    });
  });

  test.each(['', ' ,.! ', 'qzxwv', 'Oxford Street', 'eiffel tower', "'; qzx -- \\ :* & |"])(
    '"%s" finds nothing',
    async (q) => expect(await search(q)).toEqual([]),
  );

  test('a street with no town named is offered in the town where the person is', async () => {
    expect(await search('Rua Augusta 100', { lat: 38.75, lon: -9.2 })).toEqual([
      expect.objectContaining({ placeName: 'Lisbon', unmatched: 'Rua Augusta 100' }),
    ]);
  });

  test.each([
    ['Hyde Park', 'London', undefined],
    ['The Red Lion', 'Red Lion', true],
    ['Hotel Berlin', 'Berlin', true],
    ['Berlin', 'Berlin', undefined],
    ['Hyde Park, Utah', 'Hyde Park', undefined],
    ['Rua Nova 12, Sintra', 'Sintra', undefined],
  ])('from London, "%s" leads with %s, and tells if it is a far namesake', async (q, ...wanted) => {
    const [first] = await search(q, { lat: 51.51, lon: -0.13 });
    expect([first?.placeName, first?.isElsewhere]).toEqual(wanted);
  });

  test.each(['Victoria Park', '12 Houston St', '350 5th Ave'])(
    'in New York, no town passes for the whole of "%s"',
    async (q) => {
      const places = await search(q, { lat: 40.75, lon: -73.98 });
      expect(places[0]?.unmatched).toBeDefined();
      expect(places.filter((place) => !place.isElsewhere && !place.unmatched)).toEqual([]);
    },
  );

  test('pages neither skip nor repeat', async () => {
    const query = { q: 'springfield', ...DALLAS, limit: 4 };
    const first = (await get('/places', query)).body;
    const second = (await get('/places', { ...query, cursor: first.nextCursor })).body;
    expect([...first.items, ...second.items]).toEqual(
      await search(query.q, { ...DALLAS, limit: 8 }),
    );
    expect(second.items).toHaveLength(4);
  });
});

describe('naming a point', () => {
  test.each([
    [40.65, -73.95, 'New York City', `Brooklyn, ${NEW_YORK}`, 'America/New_York'],
    [40.744, -74.03, 'Hoboken', 'Hoboken, New Jersey, United States', 'America/New_York'],
    [51.5362, -0.103, 'London', `Islington, ${LONDON}`, 'Europe/London'],
    [42.0281, -8.644, 'Valença', 'Valença, Viana do Castelo, Portugal', 'Europe/Lisbon'],
    [42.04, -8.646, 'Tui', 'Tui, Galicia, Spain', 'Europe/Madrid'],
  ])('%d, %d is in %s', async (lat, lon, town, address, timezone) => {
    expect(await reverse(lat, lon)).toEqual({
      placeName: town,
      address,
      town,
      kind: 'town',
      lat,
      lon,
      timezone,
    });
    expect(await townAt(server.context, { lat, lon })).toBe(town);
  });

  test.each([
    [30, -40, '1,317 km from Lajes das Flores', 'Etc/GMT+3'],
    [90, 0, '1,310 km from Longyearbyen', 'Etc/GMT'],
    [-90, 180, '1,351 km from McMurdo Station', 'Antarctica/McMurdo'],
    [-16.8, -179.99, '80 km from Labasa', 'Pacific/Fiji'],
  ])('%d, %d is %s', async (lat, lon, placeName, timezone) => {
    expect(await reverse(lat, lon)).toMatchObject({ placeName, town: null, lat, lon, timezone });
    expect(await townAt(server.context, { lat, lon })).toBeNull();
  });
});

test.each([
  [51.5362, -0.103, 'Near Islington, London', LONDON],
  [52.4995, 13.4035, 'Near Kreuzberg, Berlin', 'Berlin, Germany'],
  [40.744, -74.03, 'Near Hoboken', 'Hoboken, New Jersey, United States'],
  [-16.8, -179.99, 'Near Labasa', 'Labasa, Northern, Fiji'],
])('the area of %d, %d is "%s"', async (lat, lon, placeName, address) => {
  expect(await areaAt(server.context, { lat, lon })).toEqual({ placeName, address });
});

test.each([
  [' PORTO ', 'Porto, Portugal'],
  ['Porto Alegre', 'Porto Alegre, Rio Grande do Sul, Brazil'],
  ['Rio', 'Rio de Janeiro, Brazil'],
  ['New York', NEW_YORK],
])('the finished name "%s" means %s', async (name, address) => {
  expect(await findTown(server.context.settings, name)).toMatchObject({ address });
});

test('map labels are the largest towns in the box, also across the 180th meridian', async () => {
  const labels = async (box: object) =>
    (await get('/places/towns', box)).body.items.map(({ name }: { name: string }) => name);
  expect(await labels({ south: 37, west: -10, north: 42, east: -8, limit: 2 })).toEqual([
    'Lisbon',
    'Porto',
  ]);
  expect(await labels({ south: -22, west: 177, north: -13, east: -171 })).toEqual(
    expect.arrayContaining(['Suva', 'Apia']),
  );
});

test.each([
  ['/places', {}, 'q'],
  ['/places', { q: 'a'.repeat(121) }, 'q'],
  ['/places', { q: 'paris', lat: 91, lon: 0 }, 'lat'],
  ['/places', { q: 'paris', cursor: 'nonsense' }, 'cursor'],
  ['/places/reverse', { lat: 10 }, 'lon'],
  ['/places/towns', { south: 0, west: 0, north: 1, east: 181 }, 'east'],
])('%s refuses %j and names the field', async (route, query, field) => {
  const { status, body } = await get(route, query);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});

test('search is for people who are signed in', async () => {
  expect((await server.nobody.get('/places?q=paris')).status).toBe(401);
});
