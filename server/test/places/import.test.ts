import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { LISBON_PLACES } from '../../src/app/demo/samplePlaces';
import { addPlaces } from '../../src/model/places/imported/addPlaces';
import { readExtract } from '../../src/model/places/osm/readExtract';
import { runCommand, scratchFolder, serverWithOwnStorage } from '../support';
import { byType, dataFrames, extractOf, headerFrame, mapBuilder } from './extract';
import { placesFor } from './support';

const server = await serverWithOwnStorage();
const { search, reverse } = placesFor(await server.signUp());
const folder = await scratchFolder();

const STREET = 'Rua 25 de Abril';

/** A made-up corner of Lisbon, with a few namesakes elsewhere. */
function lisbon() {
  const map = mapBuilder();
  const house = (number: string) => ({ 'addr:street': STREET, 'addr:housenumber': number });
  const street = { highway: 'residential', name: STREET };
  map.line(
    [
      [38.71, -9.14],
      [38.71, -9.139],
    ],
    street,
  );
  map.line(
    [
      [38.71, -9.139],
      [38.71, -9.134],
      [38.71, -9.13],
    ],
    street,
  );
  map.line(
    [
      [41.15, -8.61],
      [41.15, -8.608],
    ],
    street,
  );
  map.node([38.7102, -9.138], house('1'));
  map.node([38.7102, -9.137], house('12'));
  map.node([38.7102, -9.136], house('14 B'));
  const museum = { tourism: 'museum', name: 'Museu Oceanográfico', 'name:en': 'Sea Museum' };
  map.square([38.712, -9.14], 0.0004, { ...museum, ...house('40') });
  map.node([38.7121, -9.14], museum);
  map.node([38.7126, -9.14], { highway: 'bus_stop', name: 'Museu' });
  map.node([38.722, -9.152], { amenity: 'cafe', name: "Quiosque d'Água" });
  map.node([41.149, -8.612], { amenity: 'cafe', name: "Quiosque d'Água" });
  map.node([38.713, -9.13], { amenity: 'bench' });

  const [a, b, c, d] = map.corners([38.72, -9.15], 0.005) as [number, number, number, number];
  map.relation(
    [
      ['way', map.wayThrough([a, b, c]), 'outer'],
      ['way', map.wayThrough([a, d, c]), 'outer'],
      ['way', map.square([38.717, -9.147], 0.001), 'inner'],
    ],
    { type: 'multipolygon', leisure: 'park', name: 'Parque das Gaivotas' },
  );
  const unnamedHouse = map.square([38.705, -9.16], 0.0001, { 'addr:housenumber': '7' });
  map.relation([['way', unnamedHouse, 'house']], { type: 'associatedStreet', name: 'Beco do Sol' });
  map.wayThrough([map.node([38.7, -9.17]), 999_999], { highway: 'path', name: 'Caminho Cortado' });
  map.wayThrough([999_998, 999_999], { highway: 'path', name: 'Caminho Ausente' });
  map.line(
    [
      [-16.8, 179.999],
      [-16.8, -179.999],
    ],
    { highway: 'track', name: 'Meridian Road' },
  );
  return map.elements;
}

async function fileOf(name: string, bytes: Uint8Array | string) {
  await writeFile(path.join(folder, name), bytes);
  return path.join(folder, name);
}

const importFile = (file: string) =>
  addPlaces(
    server.context,
    readExtract(file, () => undefined),
  );

const stored = async () => ({
  places: await server.db
    .selectFrom('places')
    .select(['id', 'name', 'lat', 'lon'])
    .orderBy('id')
    .execute(),
  shapes: await server.db.selectFrom('placeShapes').selectAll().orderBy('id').execute(),
});

const extract = await fileOf('lisbon.osm.pbf', extractOf(lisbon()));

test('the command imports while the server runs, and search finds it at once', async () => {
  expect(await search('museu oceanografico')).toEqual([]);
  const { exitCode, stdout, stderr } = await runCommand(['places', 'import', extract], server.env);
  expect(stdout).toContain('Imported 6 venues, 4 streets and 5 house numbers.');
  expect([exitCode, stderr]).toEqual([0, expect.stringContaining('100%')]);
  expect(await search('museu oceanografico')).toEqual([
    expect.objectContaining({
      placeName: 'Museu Oceanográfico',
      kind: 'venue',
      town: 'Lisbon',
      timezone: 'Europe/Lisbon',
    }),
  ]);
});

describe('after an import', () => {
  const LISBON = { lat: 38.71, lon: -9.14 };

  test('a second run changes nothing, whatever the order of the file', async () => {
    await importFile(extract);
    const before = await stored();
    const backwards = byType(lisbon())
      .reverse()
      .flatMap((group) => dataFrames(group, 'raw'));
    const counts = await importFile(
      await fileOf('again.pbf', Buffer.concat([headerFrame(), ...backwards])),
    );
    expect(counts).toEqual({ venue: 6, street: 4, address: 5 });
    expect(await stored()).toEqual(before);
  });

  test.each([
    ['ocean mus', 'Museu Oceanográfico'],
    ['sea museum', 'Museu Oceanográfico'],
    ['museu ocaenografico', 'Museu Oceanográfico'],
    ['museu oceanografco lisboa', 'Museu Oceanográfico'],
    ['museu oceanografico portugal', 'Museu Oceanográfico'],
    ['quiosque dagua', "Quiosque d'Água"],
    ['parque de gaivotas', 'Parque das Gaivotas'],
    ['rua 25 de abril', STREET],
    ['rua 25 de abril 1', `${STREET} 1`],
    ['12 rua 25 de abril', `${STREET} 12`],
    ['R. 25 de Abril 14b, 1100-053 Lisboa', `${STREET} 14 B`],
    ['beco do sol 7', 'Beco do Sol 7'],
    ['caminho cortado', 'Caminho Cortado'],
  ])('"%s" finds %s', async (q, placeName) => {
    const [first] = await search(q, LISBON);
    expect([first?.placeName, first?.unmatched]).toEqual([placeName, undefined]);
  });

  test('a street is one result in each town, with a point on it and without its houses', async () => {
    expect((await search(STREET, LISBON)).map(({ kind, town, lat }) => [kind, town, lat])).toEqual([
      ['street', 'Lisbon', 38.71],
      ['street', 'Porto', 41.15],
    ]);
  });

  test('the nearer namesake is first, unless the other one’s town is named', async () => {
    expect((await search('quiosque', LISBON))[0]!.town).toBe('Lisbon');
    expect((await search('quiosque', { lat: 41.2, lon: -8.6 }))[0]!.town).toBe('Porto');
    expect((await search('quiosque porto', LISBON))[0]!.town).toBe('Porto');
  });

  test('an unknown house number offers its street, and an unknown street its town', async () => {
    expect((await search(`${STREET} 99`, LISBON))[0]).toMatchObject({
      kind: 'street',
      unmatched: '99',
    });
    expect((await search(`${STREET} 12, Coimbra`))[0]).toMatchObject({
      placeName: 'Coimbra',
      unmatched: `${STREET} 12`,
    });
  });

  test('kind=town leaves imported places out', async () => {
    expect(await search('museu oceanografico', { kind: 'town' })).toEqual([]);
  });

  test.each([
    ['in a corner of the museum', 38.7117, -9.1403, 'Museu Oceanográfico'],
    ['at a house', 38.71021, -9.137, `${STREET} 12`],
    ['40 m from that house', 38.71, -9.1366, STREET],
    ['between two far nodes of the street', 38.7101, -9.132, STREET],
    ['in the park', 38.724, -9.146, 'Parque das Gaivotas'],
    ['at the café in the park', 38.72203, -9.152, "Quiosque d'Água"],
    ['in the park’s hole', 38.717, -9.147, 'Lisbon'],
    ['a block away from everything', 38.7085, -9.135, 'Lisbon'],
    ['on a road across the 180th meridian', -16.8, -180, 'Meridian Road'],
  ])('a pin %s', async (_where, lat, lon, placeName) => {
    expect(await reverse(lat, lon)).toMatchObject({ placeName, lat, lon });
  });

  test('a renamed street and a renamed venue leave no old name behind', async () => {
    const at = { lat: 52.52, lon: 13.4 };
    const named = (name: string) =>
      (['street', 'venue'] as const).map((kind) => ({ id: 'way/5000', kind, name, at }));
    await addPlaces(server.context, named('Xylophonufer'));
    await addPlaces(server.context, named('Quarzglasufer'));
    expect(await search('xylophonufer')).toEqual([]);
    expect(await search('quarzglasufer')).toHaveLength(1);
  });

  test('among hundreds of namesakes, the one next door is found', async () => {
    const bakeries = Array.from({ length: 400 }, (_, n) => ({
      id: `bakery/${n}`,
      kind: 'venue' as const,
      name: 'Padaria Zimbro',
      at: { lat: 38 + n / 100, lon: -8 },
    }));
    await addPlaces(server.context, bakeries);
    expect((await search('zimbro pad', { lat: 41.95, lon: -8 }))[0]!.lat).toBe(41.95);
  });
});

describe('as people write a place', () => {
  const HERE = { lat: 50.94, lon: 6.96 };
  const north = (metres: number): [number, number] => [HERE.lat + metres / 111_000, HERE.lon];

  beforeAll(async () => {
    const map = mapBuilder();
    const house = (number: string) => ({
      'addr:street': 'Möwengasse',
      'addr:housenumber': number,
      'addr:postcode': '50667',
      'addr:city': 'Köln',
    });
    map.line([north(0), north(300)], { highway: 'residential', name: 'Möwengasse' });
    map.node(north(100), { amenity: 'restaurant', name: 'Zinnober', ...house('13') });
    map.node(north(50), house('2'));
    map.node(north(250), { amenity: 'cafe', name: 'Café de Paris' });
    map.node(north(150), { amenity: 'cafe', name: 'Quittenbaum' });
    for (const metres of [900, 400]) map.node(north(metres), { leisure: 'playground' });
    map.node(north(10), { leisure: 'playground', access: 'private' });
    map.node(north(500), { leisure: 'pitch', sport: 'tennis' });
    map.node(north(700), { leisure: 'pitch', sport: 'soccer' });
    // Past the ids of the other extract.
    const renumbered = map.elements.map((element) => ({
      ...element,
      id: element.id + 10_000,
      ...('refs' in element && { refs: element.refs.map((ref) => ref + 10_000) }),
    }));
    await importFile(await fileOf('cologne.osm.pbf', extractOf(renumbered)));
  });

  test.each([
    ['Zinnober, Möwengasse 13, 50667 Köln', 'Zinnober', undefined],
    ['zinnober mowengasse', 'Zinnober', undefined],
    ['Restaurant Zinnober', 'Zinnober', undefined],
    ['Zinnober, back room', 'Zinnober', 'back room'],
    ['Moewengasse 13', 'Möwengasse 13', undefined],
    ['Möwengasse 13, 2. Stock, Köln', 'Möwengasse 13', '2. Stock'],
    ['Flat 2, Möwengasse 13', 'Möwengasse 13', 'Flat 2'],
    ['Café de Paris, Möwengasse', 'Café de Paris', 'Möwengasse'],
    ['Bar Unbekannt, Möwengasse 77', 'Möwengasse', 'Bar Unbekannt, 77'],
  ])('"%s" finds %s', async (q, placeName, unmatched) => {
    const [first] = await search(q, HERE);
    expect([first?.placeName, first?.unmatched]).toEqual([placeName, unmatched]);
  });

  test.each([
    ['cafe', [150, 250]],
    ['playground', [400, 900]],
    ['football pitch', [700]],
    ['tennis court', [500]],
  ])('"%s" finds its kind, with or without a name, nearest first', async (q, metres) => {
    const near = (await search(q, HERE)).filter(({ distanceKm }) => distanceKm! < 5);
    expect(near.map(({ distanceKm }) => Math.round(distanceKm! * 100) * 10)).toEqual(metres);
  });
});

describe('a bad file is refused by its cause and changes nothing', () => {
  const map = mapBuilder();
  for (let n = 0; n < 300; n++) map.node([38.7, -9.1], { amenity: 'cafe', name: `Nunca ${n}` });
  map.line(
    [
      [38.7, -9.1],
      [38.7, -9.11],
    ],
    { highway: 'path', name: 'Nunca' },
  );
  const good = extractOf(map.elements);
  const scrambled = Buffer.from(good).fill(0x55, good.length - 20, good.length - 10);
  const offTheEarth = extractOf([{ type: 'node', id: 1, lat: 91, lon: 0 }]);

  test.each([
    ['is empty', ''],
    ['is not an OpenStreetMap extract', '<?xml version="1.0"?><osm></osm>'],
    ['is not an OpenStreetMap extract', 'ab'],
    ['is truncated', good.subarray(0, good.length - 5)],
    ['is damaged near byte', scrambled],
    ['is damaged near byte', Buffer.concat([good, Buffer.from('trailing rubbish')])],
    ['is damaged near byte', offTheEarth],
    ['needs HistoricalInformation', headerFrame(['HistoricalInformation'])],
    [
      'is compressed with zstd',
      Buffer.concat([headerFrame(), ...dataFrames(map.elements, 'zstd_data')]),
    ],
  ])('%s', async (cause, bytes) => {
    const before = await stored();
    await expect(importFile(await fileOf('bad.osm.pbf', bytes))).rejects.toThrow(
      `bad.osm.pbf ${cause}`,
    );
    expect(await stored()).toEqual(before);
  });

  test('the command names a missing file and fails', async () => {
    const { exitCode, stderr } = await runCommand(
      ['places', 'import', `${folder}/no.pbf`],
      server.env,
    );
    expect([exitCode, stderr]).toEqual([1, expect.stringContaining('no.pbf does not exist')]);
  });
});

test('a famous city is elsewhere only beside a better match nearby', async () => {
  const at = { lat: 38.7181, lon: -9.2009 };
  const found = async () =>
    (await search('Montes Claros', at)).map((place) => [place.placeName, place.isElsewhere]);
  expect((await found())[0]).toEqual(['Montes Claros', undefined]);
  await addPlaces(server.context, [LISBON_PLACES.viewpoint]);
  expect((await found()).slice(0, 2)).toEqual([
    ['Montes Claros viewpoint', undefined],
    ['Montes Claros', true],
  ]);
});
