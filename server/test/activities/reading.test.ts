// Reading one activity, and a person's own lists.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, type Activity } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { succeeded, testServer, type Person } from '../support';
import { allPages, idsOf, markDeleted, outcome, scene } from '../support/scene';

const server = await testServer();
const { clock, db } = server;
const listed = async (person: Person, query: string) =>
  idsOf(await allPages(person, `/me/activities?${query}`));

describe('one activity', () => {
  test('lists its people in order of arrival, with nothing private', async () => {
    const { host, guests, read } = await scene(server, { guests: 2, waiting: 1 });
    const detail = await read(await server.signUp());
    expect(idsOf(detail.participants)).toEqual(idsOf([host, ...guests]));
    expect(detail).toMatchObject({ waitlistCount: 1, hostMeetsRestrictions: true });
    expect(JSON.stringify(detail)).not.toMatch(/\+1201|1996-05-01|woman|"phone"|idempotency/);
  });

  test('has a distance only when a whole position is given', async () => {
    const { path, host, read } = await scene(server);
    expect((await host.get(`${path}?lat=52.52&lon=13.505`)).body.distanceKm).toBeCloseTo(6.8, 1);
    expect(await read()).not.toHaveProperty('distanceKm');
    expect((await host.get(`${path}?lat=52.52`)).body.error.fields).toHaveProperty('lon');
  });

  test('is not found when unknown or hidden, even by its host', async () => {
    const { path, host, activity } = await scene(server);
    await db
      .updateTable('activities')
      .set({ status: 'hidden' })
      .where('id', '=', activity.id)
      .execute();
    for (const url of [path, `/activities/${randomUUID()}`, '/activities/nonsense']) {
      expect(await outcome(host.get(url))).toBe('404 not_found');
      expect(await outcome(host.post(`${url}/join`))).toBe('404 not_found');
    }
    expect(await listed(host, 'when=upcoming')).toEqual([]);
  });
});

describe('my activities', () => {
  test('are upcoming until they end, and waiting lasts only until the start', async () => {
    const { path, host, guests, waiting, activity } = await scene(server, {
      guests: 2,
      waiting: 2,
    });
    await waiting[1].delete(`${path}/waitlist`);
    const lists = (person: Person) =>
      Promise.all([listed(person, 'when=upcoming'), listed(person, 'when=past')]);
    const only = [activity.id];

    expect(await lists(waiting[0])).toEqual([only, []]);
    expect(await lists(waiting[1])).toEqual([[], []]);
    clock.set(activity.startAt);
    expect(await lists(guests[0])).toEqual([only, []]);
    expect(await lists(waiting[0])).toEqual([[], []]);
    clock.advance(2 * HOUR_MS);
    expect(await lists(guests[0])).toEqual([[], only]);
    expect(await lists(waiting[0])).toEqual([[], []]);
    expect((await host.get('/me/activities?when=past')).body.items[0].status).toBe('completed');
  });

  test('keep cancelled ones, drop those left, and filter by hosting', async () => {
    const cancelled = await scene(server, { guests: 1 });
    const [person] = cancelled.guests;
    const left = await scene(server);
    const own = await server.publish(person, { startAt: clock.in(2 * DAY_MS) });
    await cancelled.host.post(`${cancelled.path}/cancel`);
    await person.post(`${left.path}/join`);
    await person.post(`${left.path}/leave`);
    expect(await listed(person, 'hosting=false')).toEqual([cancelled.activity.id, own.id]);
    expect(await listed(person, 'hosting=true')).toEqual([own.id]);
  });

  test('page without gaps or repeats through equal start times', async () => {
    const host = await server.signUp();
    const made: Activity[] = [];
    for (const hours of [3, 1, 2, 2, 2, 2, 1]) {
      made.push(await server.publish(host, { startAt: clock.in(hours * HOUR_MS) }));
    }
    const inOrder = idsOf(made.sort((a, b) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1)));
    expect(await listed(host, 'when=upcoming')).toEqual(inOrder);
    clock.advance(DAY_MS);
    expect(await listed(host, 'when=past')).toEqual(inOrder.reverse());
    for (const query of ['cursor=abc', 'when=soon', 'limit=101']) {
      expect(await outcome(host.get(`/me/activities?${query}`))).toBe('400 invalid');
    }
  });
});

test('reviews are pending for the others who took part, while the window is open', async () => {
  const { path, host, guests, waiting, activity, read } = await scene(server, {
    guests: 3,
    waiting: 1,
  });
  const cancelled = await scene(server, { guests: 1 });
  await cancelled.host.post(`${cancelled.path}/cancel`);
  const pending = async (person: Person) => (await read(person)).viewer.reviewsPending;
  const end = Date.parse(activity.startAt) + 2 * HOUR_MS;

  clock.set(end - 1);
  expect(await pending(host)).toBe(0);
  clock.set(end);
  await guests[0].post('/blocks', { userId: host.id });
  expect([await pending(host), await pending(waiting[0])]).toEqual([3, 0]);
  expect((await cancelled.read()).viewer.reviewsPending).toBe(0);

  const reviews = [{ revieweeId: guests[1].id, stars: 5, tags: [] }];
  await succeeded(host.post(`${path}/reviews`, { reviews }));
  await markDeleted(server, guests[2]);
  clock.set(end + 7 * DAY_MS - 1);
  expect([await pending(host), await pending(guests[1])]).toEqual([1, 2]);
  expect((await host.get('/me/activities?when=past')).body.items[0].viewer.reviewsPending).toBe(1);
  clock.advance(1);
  expect(await pending(host)).toBe(0);
});
