// Editing, cancelling and removing, and who hears of each.
import { HOUR_MS, MINUTE_MS } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { succeeded, testServer } from '../support';
import { inboxOf, inboxTypes, outcome, scene } from '../support/scene';

const server = await testServer();
const { clock } = server;

test('only the host manages an activity', async () => {
  const { path, guests, read } = await scene(server, { guests: 2 });
  const before = await read();
  for (const attempt of [
    guests[0].patch(path, { title: 'Mine now' }),
    guests[0].post(`${path}/cancel`),
    guests[0].delete(`${path}/participants/${guests[1].id}`),
  ]) {
    expect(await outcome(attempt)).toBe('403 not_host');
  }
  expect(await read()).toEqual(before);
});

describe('editing', () => {
  test.each([
    [
      { startAt: '2027-06-12T17:00:00Z' },
      'The time changed to Sat 12 Jun 2027, 19:00 Berlin time.',
    ],
    [{ durationMin: 90 }, 'It now lasts 1 h 30 min.'],
    [{ lat: 52.53 }, 'The place changed: the pin for Neptune Fountain has moved.'],
    [
      { placeName: 'Gate 2', address: 'Tempelhof', description: 'Bring water' },
      'The place changed to Gate 2, Tempelhof. The description changed: “Bring water”',
    ],
  ])('%j tells guests and waiting people what changed', async (edit, message) => {
    const { path, host, guests, waiting } = await scene(server, { guests: 1, waiting: 1 });
    await host.patch(path, edit);
    expect(await inboxOf(guests[0])).toMatchObject([{ type: 'edited', message }]);
    expect(await inboxTypes(host)).toEqual(['joined']);
    expect(await inboxOf(waiting[0])).toMatchObject([{ type: 'edited', message }]);
  });

  test('a form that resends everything changes only what differs', async () => {
    const fields = { startAt: '2027-06-12T23:00:00Z', languages: ['en', 'de'], description: 'Hi' };
    const { path, host, guests, read } = await scene(server, { guests: 1, ...fields });
    const before = await read();
    const form = { ...before, startAt: '2027-06-13T01:00:00+02:00', languages: ['de', 'en'] };
    clock.advance(MINUTE_MS);

    expect((await host.patch(path, form)).body).toEqual(before);
    expect((await host.patch(path, {})).body).toEqual(before);
    expect((await host.patch(path, { ...form, title: 'New title' })).body).toEqual({
      ...before,
      title: 'New title',
      updatedAt: clock.in(0),
    });
    expect(await inboxOf(guests[0])).toEqual([]);
  });

  test('a move to another zone changes the zone, never the instant', async () => {
    const { path, host, activity } = await scene(server);
    expect((await host.patch(path, { lat: 38.7223, lon: -9.1393 })).body).toMatchObject({
      timezone: 'Europe/Lisbon',
      geohash5: 'eycs2',
      startAt: activity.startAt,
    });
  });

  test('spots stay at or above the number joined, and restrictions remove nobody', async () => {
    const { path, host } = await scene(server, { guests: 2 });
    expect(await outcome(host.patch(path, { spots: 2 }))).toBe('409 spots_taken');
    expect((await host.patch(path, { spots: 3, genders: ['man'] })).body).toMatchObject({
      spots: 3,
      joinedCount: 3,
      hostMeetsRestrictions: false,
    });
  });

  test('less and less can change as the activity goes by', async () => {
    const { path, host, guests, activity } = await scene(server, { guests: 1 });
    const { startAt } = activity;
    const edit = (fields: object) => outcome(host.patch(path, { startAt, ...fields }));

    clock.set(Date.parse(startAt) - 10 * MINUTE_MS);
    expect(await edit({ description: 'Red umbrella' })).toBe('200');
    expect(await edit({ startAt: clock.in(15 * MINUTE_MS) })).toBe('400 invalid');
    clock.set(startAt);
    expect(await edit({ description: 'We moved inside' })).toBe('200');
    expect(await edit({ startAt: clock.in(5 * HOUR_MS) })).toBe('409 started');
    expect(await edit({ durationMin: 600 })).toBe('409 started');
    clock.advance(2 * HOUR_MS);
    expect(await edit({ description: 'Thanks, all' })).toBe('409 ended');
    expect(await inboxTypes(guests[0])).toEqual(['edited', 'edited']);
  });
});

test('cancelling tells guests and waiting people once, and ends all changes', async () => {
  const { path, host, guests, waiting } = await scene(server, { guests: 1, waiting: 1 });
  const answers = await Promise.all([host.post(`${path}/cancel`), host.post(`${path}/cancel`)]);
  expect(answers.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
  expect(await outcome(host.patch(path, { spots: 9 }))).toBe('409 cancelled');
  expect(await outcome(guests[0].post(`${path}/leave`))).toBe('409 cancelled');
  for (const person of [...guests, ...waiting])
    expect(await inboxTypes(person)).toEqual(['cancelled']);
  expect(await inboxTypes(host)).toEqual(['joined']);
});

describe('removing', () => {
  test('frees the spot, tells the person once, and keeps them out', async () => {
    const { path, host, guests, stateOf } = await scene(server, { guests: 1 });
    for (let tap = 0; tap < 2; tap++) {
      expect((await host.delete(`${path}/participants/${guests[0].id}`)).body.joinedCount).toBe(1);
    }
    await guests[0].post(`${path}/leave`);
    await guests[0].delete(`${path}/waitlist`);
    expect(await outcome(guests[0].post(`${path}/join`))).toBe('403 removed');
    expect(await stateOf(guests[0])).toBe('removed');
    expect(await inboxTypes(guests[0])).toEqual(['removed']);
  });

  test('holds for someone who left a moment before, but not for a stranger', async () => {
    const { path, host, guests } = await scene(server, { guests: 1 });
    await guests[0].post(`${path}/leave`);
    expect((await host.delete(`${path}/participants/${guests[0].id}`)).body.joinedCount).toBe(1);
    expect(await outcome(guests[0].post(`${path}/join`))).toBe('403 removed');
    const stranger = await server.signUp();
    expect(await outcome(host.delete(`${path}/participants/${stranger.id}`))).toBe('404 not_found');
  });
});

test('a notice of a new place says no part of it twice', async () => {
  const { host, path, guests } = await scene(server, { guests: 1 });
  await succeeded(host.patch(path, { placeName: 'Madrid', address: 'Madrid, Spain' }));
  expect(JSON.stringify(await inboxOf(guests[0]))).toContain('changed to Madrid, Spain.');
});
