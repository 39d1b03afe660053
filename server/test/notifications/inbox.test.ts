// The inbox, devices, and the events that reach open apps.
import { DAY_MS } from '@nearby/core';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { cancelActivity } from '../../src/model/roster/cancelling';
import { holdActivity } from '../../src/model/roster/heldActivity';
import { testServer, type Person } from '../support';
import {
  allPages,
  inboxOf,
  inboxTypes,
  markDeleted,
  outcome,
  scene,
  signUpMany,
} from '../support/scene';

const server = await testServer();
const { context } = server;

describe('the inbox', () => {
  test('is newest first, and counts what is unread', async () => {
    const { path, host, guests } = await scene(server, { guests: 2 });
    const [guest, other] = guests;
    for (const durationMin of [15, 20, 25, 30, 35]) await host.patch(path, { durationMin });
    const entries = await allPages(guest, '/notifications');
    expect(entries.map((entry) => entry.message)).toEqual(
      [35, 30, 25, 20, 15].map((length) => `It now lasts ${length} min.`),
    );

    const markRead = async (person: Person, body?: object) =>
      (await person.post('/notifications/read', body)).body.unreadCount;
    expect(await markRead(other, { ids: [entries[0].id] })).toBe(5);
    expect(await markRead(guest, { ids: [] })).toBe(5);
    expect(await markRead(guest, { ids: [entries[1].id] })).toBe(4);
    expect((await guest.get('/notifications?limit=2')).body).toMatchObject({
      unreadCount: 4,
      items: [{ read: false }, { read: true }],
    });
    expect(await markRead(guest)).toBe(0);
    expect((await other.get('/notifications')).body.unreadCount).toBe(5);
    expect(await outcome(guest.get('/notifications?cursor=abc'))).toBe('400 invalid');
  });

  test('takes nothing more once the account is deleted', async () => {
    const { path, host, guests, activity } = await scene(server, { guests: 2 });
    server.clock.set(activity.startAt);
    await markDeleted(server, guests[0]);
    await host.patch(path, { description: 'We moved inside' });
    const edits = server.db
      .selectFrom('notifications')
      .select('userId')
      .where('type', '=', 'edited');
    expect(await edits.where('activityId', '=', activity.id).execute()).toEqual([
      { userId: guests[1].id },
    ]);
  });

  test('tells the host of one person’s joins and leaves once a day', async () => {
    const { path, host, guests } = await scene(server, {
      guests: 1,
      startAt: server.clock.in(3 * DAY_MS),
    });
    async function comeAndGo() {
      for (const action of ['leave', 'join', 'leave', 'join'])
        await guests[0].post(`${path}/${action}`);
      return inboxTypes(host);
    }
    expect(await comeAndGo()).toEqual(['left', 'joined']);
    server.clock.advance(DAY_MS);
    expect(await comeAndGo()).toEqual(['joined', 'left', 'left', 'joined']);
  });
});

test('an account keeps its ten latest devices, and a device follows who signs in on it', async () => {
  const [person, next] = await signUpMany(server, 2);
  const register = (owner: Person, token: string) =>
    outcome(owner.post('/devices', { token, platform: 'ios' }));
  const tokensOf = async ({ id }: Person) => {
    const devices = server.db.selectFrom('devices').select('token').where('userId', '=', id);
    return (await devices.orderBy('token').execute()).map((device) => device.token).join('');
  };
  for (const token of 'abcdefghijkll') {
    server.clock.advance(1000);
    expect(await register(person, token)).toBe('204');
  }
  expect(await tokensOf(person)).toBe('cdefghijkl');
  await register(next, 'c');
  expect([await tokensOf(person), await tokensOf(next)]).toEqual(['defghijkl', 'c']);
  expect(await register(person, '')).toBe('400 invalid');
});

describe('events', () => {
  /** Events keep their order, so once a marker has arrived, the set-up's own are past. */
  async function connectQuietly(person: Person) {
    const probe = await server.connect(person);
    context.live.activityUpdated('marker', [person.id]);
    await expect
      .poll(() => probe.received('activity.updated'))
      .toContainEqual({ activityId: 'marker' });
    return server.connect(person);
  }

  test('an edit reaches guests, waiting people and watchers, and nobody else', async () => {
    const { path, host, guests, waiting, activity } = await scene(server, {
      guests: 1,
      waiting: 1,
    });
    const people = [guests[0], waiting[0], ...(await signUpMany(server, 2))];
    const [guest, waiter, watcher, stranger] = await Promise.all(people.map(connectQuietly));
    await watcher.watch(activity.id);

    await host.patch(path, { description: 'Bring water' });

    for (const socket of [guest, waiter, watcher]) {
      expect(await socket.waitFor('activity.updated')).toEqual([{ activityId: activity.id }]);
    }
    expect(await guest.waitFor('notification.created')).toEqual(await inboxOf(guests[0]));
    const own = await server.publish(people[3]);
    expect(await stranger.waitFor('activity.updated')).toEqual([{ activityId: own.id }]);
  });

  test('someone who is removed hears of it', async () => {
    const { path, host, guests, activity } = await scene(server, { guests: 1 });
    const guest = await connectQuietly(guests[0]);
    await host.delete(`${path}/participants/${guests[0].id}`);
    expect(await guest.waitFor('activity.updated')).toEqual([{ activityId: activity.id }]);
    expect(guest.received('notification.created')).toMatchObject([{ type: 'removed' }]);
  });

  test('nothing is sent or kept of a change that rolls back', async () => {
    const { path, host, guests, activity } = await scene(server, { guests: 1 });
    const guest = await connectQuietly(guests[0]);
    const doomed = context.database.transact(async (tx) => {
      await cancelActivity((await holdActivity(context, tx, activity.id))!);
      throw new Error('Rolled back');
    });
    await expect(doomed).rejects.toThrow('Rolled back');

    // A socket's events keep their order, so this one shows that none came before it.
    await host.patch(path, { description: 'Still on' });
    expect(await guest.waitFor('activity.updated')).toHaveLength(1);
    expect(guest.received('notification.created')).toMatchObject([{ type: 'edited' }]);
    expect(await inboxTypes(guests[0])).toEqual(['edited']);
  });
});

test('an inbox keeps the newest 5 unread edits of one activity, and 500 entries in all', async () => {
  const { activity, path, host, guests } = await scene(server, { guests: 1 });
  const [guest] = guests;
  for (let table = 0; table < 8; table++) {
    await host.patch(path, { placeName: `Table ${table}` });
    if (table === 0) await guest.post('/notifications/read');
  }
  const tables = (await inboxOf(guest)).map(({ message }) => /Table (\d)/.exec(message)?.[1]);
  expect(tables.join('')).toBe('765430');

  await sql`insert into notifications (id, user_id, type, activity_id, detail, created_at)
    select gen_random_uuid(), ${guest.id}, 'promoted', ${activity.id}, '', ${server.clock.now()}
    from generate_series(1, 499)`.execute(server.db);
  await host.post(`${path}/cancel`);
  expect((await guest.get('/notifications?limit=1')).body).toMatchObject({
    items: [{ type: 'cancelled' }],
    unreadCount: 500,
  });
});
