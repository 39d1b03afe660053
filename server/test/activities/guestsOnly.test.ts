// An address for guests only: whatever an outsider can learn is the same for every door in a cell.
import { CALLS, geohash, HOUR_MS, standInPoint } from '@nearby/core';
import { expect, test } from 'vitest';
import { destination } from '../../../core/test/support/destination';
import { searchPath } from '../discovery/support';
import { succeeded, testServer, type Client } from '../support';
import { inboxOf, scene, signUpMany } from '../support/scene';

const server = await testServer();

const CENTRE = standInPoint({ lat: 38.7165, lon: -9.1305 });
const home = (bearing: number, placeName: string, address: string) => ({
  ...destination(CENTRE, 0.25, bearing),
  placeName,
  address,
});
const HOMES = [
  home(45, 'Quokka flat', 'Rua Xisto 12, 3 Dto'),
  home(225, 'Wombat house', 'Beco Zimbro 7'),
];
const SECRETS = /Quokka|Wombat|Xisto|Zimbro/;

/** Around the cell, with the edge of the circle between the two homes. */
const SEARCHES = [45, 225].flatMap((bearing) =>
  [4.9, 5.1].flatMap((km) =>
    [
      {},
      { sort: 'nearest' },
      { q: 'dinner', sort: 'nearest' },
      { q: 'quokka' },
      { q: 'zimbro' },
    ].map((filter) => ({ ...destination(CENTRE, km, bearing), radiusKm: 5, ...filter })),
  ),
);

/** From the contract, so that a new route is asked too. An own profile has its own number. */
const EVERY_READ = Object.keys(CALLS)
  .filter((call) => call.startsWith('GET ') && !['GET /me', 'GET /openapi.json'].includes(call))
  .map((call) => call.slice('GET '.length));

/** Acts out one dinner, and returns everything that reached people who were not in it. */
async function seenByOutsiders(door: (typeof HOMES)[number]) {
  const [stranger, leaver, removed] = await signUpMany(server, 3);
  const barred = await server.signUp({ gender: 'man' });
  for (const q of ['dinner', 'quokka'])
    await succeeded((q === 'dinner' ? stranger : leaver).post('/alerts', { ...CENTRE, q }));
  const fields = {
    ...door,
    title: 'Dinner',
    placeVisibility: 'guests',
    genders: ['woman'],
    spots: 4,
  };
  const { host, path, activity } = await scene(server, { ...fields, guests: 1 });
  // Further and later, so that the dinner's page has a cursor.
  const other = await server.publish(host, {
    ...destination(CENTRE, 3, 0),
    startAt: server.clock.in(99 * HOUR_MS),
  });
  await server.runChores();

  for (const person of [leaver, removed]) await succeeded(person.post(`${path}/join`));
  await succeeded(host.patch(path, { address: `${door.address}, ring twice` }));
  const seen: unknown[] = [await succeeded(leaver.post(`${path}/leave`))];
  await succeeded(host.delete(`${path}/participants/${removed.id}`));
  await succeeded(host.patch(path, { spots: 2 }));
  const waiting = await server.signUp();
  seen.push(await succeeded(waiting.post(`${path}/waitlist`)));
  const socket = await server.connect(waiting);
  await succeeded(
    host.patch(path, { placeName: `${door.placeName} roof`, lat: door.lat + 0.0001 }),
  );
  seen.push(await socket.waitFor('notification.created'), await socket.waitFor('activity.updated'));
  socket.socket.close();

  async function read(person: Client, url: string) {
    const body = await succeeded(person.get(url));
    // The rest of a cursor is the id and a checksum over it.
    const sortKey =
      body.nextCursor && JSON.parse(Buffer.from(body.nextCursor, 'base64url').toString())[0];
    seen.push(sortKey ? { ...body, nextCursor: sortKey } : body);
  }
  const near = { lat: 38.71, lon: -9.14 };
  for (const person of [stranger, leaver, removed, barred, waiting]) {
    for (const url of [searchPath(near, path), '/me/activities', '/notifications'])
      await read(person, url);
    await read(person, searchPath({ ...near, sort: 'nearest', limit: 1 }));
    await read(person, searchPath({ ...near, hostId: host.id }));
    for (const route of EVERY_READ) {
      const url = route.replace('users/:id', `users/${host.id}`).replace(':id', activity.id);
      seen.push((await person.get(searchPath({ ...near, q: 'dinner' }, url))).body);
    }
    const report = { targetType: 'activity', targetId: activity.id, reason: 'spam' };
    seen.push((await person.post('/reports', report)).body);
    seen.push((await person.post(`${path}/messages`, { text: 'Where?' })).body);
    seen.push((await person.patch(path, HOMES[0])).body);
    seen.push((await person.post(`${path}/join`)).body);
  }
  for (const search of SEARCHES) {
    for (const route of ['', '/count', '/map', '/closest'])
      await read(stranger, searchPath(search, `/activities${route}`));
  }
  for (const url of [`/a/${activity.id}`, `${path}/preview`]) await read(server.nobody, url);
  for (const { id } of [activity, other]) await succeeded(host.post(`/activities/${id}/cancel`));
  await read(waiting, '/notifications');
  return JSON.stringify(seen, null, 1).replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, 'ID');
}

test('no route, cursor, socket event, notice, alert or page tells two homes in one cell apart', async () => {
  expect(geohash(HOMES[0], 6)).toBe(geohash(HOMES[1], 6));
  const first = await seenByOutsiders(HOMES[0]);
  expect(await seenByOutsiders(HOMES[1])).toBe(first);
  expect(first).not.toMatch(SECRETS);
  for (const part of [/"nextCursor": 0\.0/, /"match"/, /The place changed/, /"Near .*Lisbon"/]) {
    expect(first).toMatch(part);
  }
});

test('joining gives the door at once, in every answer, and leaving takes it away', async () => {
  const { activity, path } = await scene(server, { ...HOMES[0], placeVisibility: 'guests' });
  expect(activity).toMatchObject({ ...HOMES[0], placeVisibility: 'guests' });
  const guest = await server.signUp();
  expect(await succeeded(guest.post(`${path}/join`))).toMatchObject(HOMES[0]);
  for (const list of ['/me/activities', `/activities?hostId=${activity.hostId}`]) {
    expect((await succeeded(guest.get(list))).items).toMatchObject([HOMES[0]]);
  }
  expect(await succeeded(guest.post(`${path}/leave`))).toMatchObject(CENTRE);
});

test('the host turns it on and off, and an edit of something else keeps the door', async () => {
  const { host, path, waiting, read } = await scene(server, { guests: 1, waiting: 1 });
  await succeeded(host.patch(path, HOMES[1]));
  expect(JSON.stringify(await inboxOf(waiting[0]))).toMatch(SECRETS);

  await succeeded(host.patch(path, { placeVisibility: 'guests' }));
  expect(await succeeded(host.patch(path, { title: 'Supper' }))).toMatchObject(HOMES[1]);
  expect(JSON.stringify([await inboxOf(waiting[0]), await read(waiting[0])])).not.toMatch(SECRETS);

  await succeeded(host.patch(path, { placeVisibility: 'public' }));
  expect(await read(waiting[0])).toMatchObject(HOMES[1]);
});

test('where a border runs through the cell, the zone does not tell the side', async () => {
  // Rio de Onor, in Portugal, and Rihonor de Castilla, in Spain.
  const centre = standInPoint({ lat: 41.9425, lon: -6.6155 });
  const stranger = await server.signUp();
  const zones = { guests: new Set(), outsiders: new Set() };
  for (const bearing of [0, 180]) {
    const door = destination(centre, 0.3, bearing);
    const { activity, read } = await scene(server, { ...door, placeVisibility: 'guests' });
    zones.guests.add(activity.timezone);
    zones.outsiders.add((await read(stranger)).timezone);
  }
  expect([zones.guests.size, zones.outsiders.size]).toEqual([2, 1]);
});

test('deleting the host’s account erases the door and the searchable words', async () => {
  const fields = { ...HOMES[0], description: 'Quokka party', placeVisibility: 'guests' };
  const { host, activity } = await scene(server, { ...fields, guests: 1 });
  await succeeded(host.delete('/me'));
  const row = await server.db
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', activity.id)
    .execute();
  expect(row).toMatchObject([{ ...CENTRE, guestPlace: null }]);
  expect(JSON.stringify(row)).not.toMatch(/quokka/i);
});
