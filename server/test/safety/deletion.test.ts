// Deleting an account: what goes, what stands, and what follows the number.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, HOUR_MS } from '@nearby/core';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { loadKeyedHash } from '../../src/model/accounts/hashes';
import { mediaFolder } from '../../src/model/media/mediaStore';
import { BERLIN, PROFILE, signUpAt, succeeded, testServer, type Person } from '../support';
import { allPages, idsOf, inboxOf, inboxTypes, outcome, scene, signUpMany } from '../support/scene';
import { appoint, newModerator, report, trySignIn, uploadPhoto } from './support';

const server = await testServer();
const { clock, db, context } = server;
const moderator = await newModerator(server);

const remove = (person: Person) => succeeded(person.delete('/me'));
const block = (blocker: Person, { id }: Person) =>
  succeeded(blocker.post('/blocks', { userId: id }));

/** Every table, and the media folder, that holds one of these texts. */
async function placesHolding(texts: string[]) {
  const contents = { 'media folder': String(await readdir(mediaFolder(context.settings))) };
  const tables = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  for (const { name } of tables.rows) {
    const all = sql<{ line: string }>`select t::text as line from ${sql.table(name)} t`;
    Object.assign(contents, { [name]: JSON.stringify((await all.execute(db)).rows) });
  }
  return Object.entries(contents)
    .filter(([, content]) =>
      texts.some((text) => content.toLowerCase().includes(text.toLowerCase())),
    )
    .map(([name]) => name)
    .sort();
}

/** In steps, so that the moderator's session does not go idle. */
async function passDays(days: number, ...awake: Person[]) {
  for (const step of [days / 2, days / 2]) {
    clock.advance(step * DAY_MS);
    for (const person of [moderator, ...awake]) await succeeded(person.get('/me'));
  }
  await server.runChores();
}

const isRemembered = async ({ id }: Person) =>
  (await db.selectFrom('formerNumbers').selectAll().where('userId', '=', id).execute()).length > 0;

test('only reports keep their phone, name or photos, and the scores they gave stand', async () => {
  const profile = { ...PROFILE, displayName: 'Zoë Quill', birthDate: '1979-11-23' };
  const zoe = await appoint(
    server,
    await signUpAt(server.url, { ...profile, phone: '+12025550177' }),
  );
  const [friend, critic] = await signUpMany(server, 2);
  const photos = [await uploadPhoto(zoe), await uploadPhoto(zoe), await uploadPhoto(zoe)];
  await succeeded(zoe.put('/me', { ...profile, photoUrl: photos[0] }));
  await succeeded(zoe.post('/devices', { token: 'zoes-device', platform: 'ios' }));
  const hosted = await server.publish(zoe, {
    title: 'Picnic with zoë quill',
    description: 'Call (202) 555-0177 or +12025550177.',
    photoUrl: photos[1],
  });
  const hostedPath = `/activities/${hosted.id}`;
  await succeeded(friend.post(`${hostedPath}/join`));
  await succeeded(zoe.patch(hostedPath, { placeName: 'Zoë Quill’s garden' }));
  await succeeded(zoe.post(`/activities/${(await server.publish(friend)).id}/join`));
  clock.advance(DAY_MS + 2 * HOUR_MS);
  await server.runChores();
  const reviews = [{ revieweeId: friend.id, stars: 5, tags: ['fun'] }];
  await succeeded(zoe.post(`${hostedPath}/reviews`, { reviews }));
  await succeeded(report(zoe, critic, { note: 'He followed me.' }));
  await succeeded(report(critic, zoe, { note: 'She was rude.' }));
  await succeeded(report(critic, hosted));
  await block(critic, zoe);
  await succeeded(zoe.decide(await zoe.openCase(friend), 'dismiss'));
  await succeeded(moderator.undo(await moderator.hide(hosted)));
  await succeeded(report(friend, hosted));
  await server.nobody.post('/auth/phone', { phone: zoe.phone });
  await server.nobody.post('/auth/verify', { phone: zoe.phone, code: '000000' });

  const traces = [
    ...['Quill', '2025550177', '555-0177', profile.birthDate, 'zoes-device'],
    ...photos.map((url) => path.basename(url, '.jpg')),
    (await loadKeyedHash(db))('sign-in', zoe.phone),
  ];
  expect(await placesHolding(traces)).toEqual(
    expect.arrayContaining([
      ...['activities', 'blocks', 'devices', 'media', 'media folder', 'notifications'],
      ...['reports', 'sign_in_codes', 'users', 'wrong_codes'],
    ]),
  );
  const scored = await succeeded(friend.get('/me'));
  await remove(zoe);

  expect(await placesHolding(traces)).toEqual(['media', 'media folder', 'reports']);
  for (const url of photos) expect((await server.nobody.get(url)).status).toBe(404);
  expect(await placesHolding([zoe.id])).not.toContain('sessions');
  expect(scored).toMatchObject({ trustScore: 53, ratingCount: 1 });
  expect(await succeeded(friend.get('/me'))).toEqual(scored);
  const stored = db.selectFrom('reviews').select('reviewerId').where('revieweeId', '=', friend.id);
  expect(await stored.execute()).toEqual([{ reviewerId: null }]);
  expect(await succeeded(friend.get(hostedPath))).toMatchObject({
    title: 'Outdoors & hiking',
    description: '',
    host: { displayName: 'Deleted account', photoUrl: null },
  });
  expect(await moderator.reportsOn(critic)).toMatchObject([
    { reporterId: null, reporterName: null, note: 'He followed me.' },
  ]);

  for (const target of [hosted, zoe]) {
    for (const open of await moderator.reportsOn(target)) {
      await succeeded(moderator.decide(open, 'dismiss'));
    }
  }
  await passDays(29);
  expect(await placesHolding(traces)).toContain('reports');
  await passDays(1);
  expect(await placesHolding(traces)).toEqual([]);
});

test('a series, alerts, messages, marks and waiting pushes keep nothing of the account', async () => {
  const { activity, path, host, guests } = await scene(server, { guests: 1 });
  await succeeded(host.post(`${path}/messages`, { text: 'Marzipan' }));
  clock.advance(DAY_MS + 2 * HOUR_MS);
  await succeeded(host.post(`${path}/reviews`, { absent: [guests[0].id] }));
  const photoUrl = await uploadPhoto(host);
  await server.publish(host, { repeat: 'weekly', description: 'Marzipan', photoUrl });
  await succeeded(host.post('/alerts', { ...BERLIN, q: 'Marzipan' }));
  await succeeded(guests[0].post('/alerts', { hostId: host.id }));
  const [{ id: notificationId }] = await inboxOf(host);
  await db
    .insertInto('pushes')
    .values({ notificationId, attempts: 1, dueAt: clock.now() })
    .execute();

  const traces = ['Marzipan', photoUrl, notificationId];
  expect(await placesHolding(traces)).toEqual([
    'activities',
    'alerts',
    'media',
    'messages',
    'notifications',
    'pushes',
    'series',
  ]);
  await remove(host);
  expect(await placesHolding(traces)).toEqual([]);
  expect(await placesHolding([host.id])).toEqual([
    'activities',
    'former_numbers',
    'messages',
    'notifications',
    'participations',
    'series',
    'users',
  ]);
  expect(await placesHolding([activity.id])).toContain('marks');
});

test('renaming oneself to the words of a report, then deleting, changes none of it', async () => {
  const [host, guest] = [await server.signUp({ displayName: 'Vic' }), await server.signUp()];
  const activity = await server.publish(host, { description: 'I bring a knife.' });
  const note = 'Vic showed a knife.';
  for (const target of [host, activity]) await succeeded(report(guest, target, { note }));
  await succeeded(host.put('/me', { ...PROFILE, displayName: 'a knife' }));
  await remove(host);
  expect(await moderator.reportsOn(host)).toMatchObject([{ note, reported: { name: 'Vic' } }]);
  expect(await moderator.reportsOn(activity)).toMatchObject([
    { note, reported: { name: 'Morning hike', description: 'I bring a knife.' } },
  ]);
});

test('a host’s own words go whole, and two homes in one cell become the same place', async () => {
  const [host, guest] = [
    await server.signUp({ displayName: 'Helena Berg' }),
    await server.signUp(),
  ];
  const shown = [];
  for (const lat of [52.5211, 52.5218]) {
    const dinner = { category: 'food', title: 'Dinner at Helena’s', lat } as const;
    const { id } = await server.publish(host, dinner);
    await succeeded(guest.post(`/activities/${id}/join`));
    await succeeded(host.patch(`/activities/${id}`, { placeName: 'Flat 4', address: 'Oak St 9' }));
    shown.push(() => succeeded(guest.get(`/activities/${id}`)));
  }
  await remove(host);

  const [one, other] = await Promise.all(shown.map((read) => read()));
  const { placeName, address, lat, lon } = one;
  expect(other).toMatchObject({ title: 'Food & drink', placeName, address, lat, lon });
  expect(placeName).toMatch(/^Near .*Berlin$/);
  expect(await placesHolding(['Helena', 'Flat 4', 'Oak St', '52.5211', '52.5218'])).toEqual([]);
  expect((await inboxOf(guest)).at(-1)?.message).toBe('The host changed this activity.');
});

test('a guest’s avatar is gone, the spot is free, and nothing more is sent to them', async () => {
  const { path, host, guests, read } = await scene(server, { guests: 1, spots: 2 });
  const [guest] = guests;
  const socket = await server.connect(guest);
  await remove(guest);
  await socket.closed();
  expect(socket.received('session.ended')).toEqual([{ reason: 'deleted' }]);
  expect(await outcome(guest.get('/me'))).toBe('401 unauthorized');
  expect(await outcome(host.get(`/users/${guest.id}`))).toBe('404 not_found');
  expect(await read()).toMatchObject({ joinedCount: 1, participants: [{ id: host.id }] });
  expect(await inboxOf(host)).toMatchObject([
    { message: 'Someone dropped out.' },
    { message: 'Someone joined.' },
  ]);

  await succeeded(host.patch(path, { description: 'Bring water.' }));
  await succeeded(host.post(`${path}/cancel`));
  const sent = db.selectFrom('notifications').selectAll().where('userId', '=', guest.id);
  expect(await sent.execute()).toEqual([]);
});

test('a failure at the last step undoes all of it', async () => {
  const { host, guests, read } = await scene(server, { guests: 1 });
  await uploadPhoto(host);
  vi.spyOn(context.log, 'error').mockReturnValueOnce();
  vi.spyOn(context.media, 'remove').mockRejectedValueOnce(new Error('The disk is read-only.'));
  expect((await host.delete('/me')).status).toBe(500);
  expect(await read()).toMatchObject({ status: 'published', host: { displayName: 'Hana' } });
  expect(await inboxTypes(guests[0])).toEqual([]);

  await remove(host);
  expect(await inboxTypes(guests[0])).toEqual(['cancelled']);
});

describe('the number', () => {
  test('is forgotten after 30 days, with its own blocks, when nothing stands against it', async () => {
    const [person, other] = await signUpMany(server, 2);
    await block(person, other);
    await succeeded(moderator.decide(await moderator.openCase(person), 'dismiss'));
    await remove(person);
    await passDays(29, other);
    expect(await isRemembered(person)).toBe(true);
    await passDays(1);
    expect(await isRemembered(person)).toBe(false);
    expect(await placesHolding([person.id])).not.toContain('blocks');
    const late = await moderator.openCase(person);
    expect(await outcome(moderator.decide(late, 'suspend'))).toBe('409 account_deleted');
  });

  test('brings its own blocks back, and no blocked list learns the new id', async () => {
    const [person, pursuer] = await signUpMany(server, 2);
    await block(person, pursuer);
    await block(pursuer, person);
    const listed = await allPages(pursuer, '/blocks');
    await remove(person);
    expect(await allPages(pursuer, '/blocks')).toEqual(listed);
    const back = await server.signUp({ phone: person.phone });
    await succeeded(pursuer.delete(`/blocks/${back.id}`));
    expect(await allPages(pursuer, '/blocks')).toEqual(listed);

    // Blocking the new id is no test of who it is: it gets a row of its own.
    clock.advance(1000);
    await block(pursuer, back);
    expect(idsOf(await allPages(pursuer, '/blocks'))).toEqual([back.id, person.id]);
    for (const { id } of [person, back]) await succeeded(pursuer.delete(`/blocks/${id}`));
    expect(await allPages(pursuer, '/blocks')).toEqual([]);
    expect(await outcome(pursuer.get(`/users/${back.id}`))).toBe('404 not_found');
    expect(idsOf(await allPages(back, '/blocks'))).toEqual([pursuer.id]);
    expect((await back.get('/me')).body.privateGuest).toBe(true);
  });

  test.each([false, true])(
    'of a host who deletes before any report can be blocked and barred (back already: %s)',
    async (isBack) => {
      const { host, activity, guests } = await scene(server, { guests: 1 });
      await remove(host);
      if (isBack) await server.signUp({ phone: host.phone });
      await succeeded(report(guests[0], activity));
      await block(guests[0], host);
      const [open] = await moderator.reportsOn(activity);
      const suspension = await succeeded(moderator.decide(open, 'suspend'));
      expect(await outcome(trySignIn(server, host.phone))).toBe('403 suspended');

      await succeeded(moderator.undo(suspension));
      clock.advance(HOUR_MS);
      const back = await server.signUp({ phone: host.phone });
      expect(await outcome(back.get(`/users/${guests[0].id}`))).toBe('404 not_found');
      expect(idsOf(await allPages(guests[0], '/blocks'))).toEqual([host.id]);
    },
  );

  test('brings blocks and open reports along, through two deletions', async () => {
    const { host, activity } = await scene(server);
    const { host: blocker, path } = await scene(server);
    await block(blocker, host);
    await succeeded(report(blocker, host));
    await succeeded(report(blocker, activity));
    await remove(host);
    await remove(await server.signIn(host.phone));

    const back = await server.signUp({ phone: host.phone, displayName: 'New name' });
    expect(await outcome(back.post(`${path}/join`))).toBe('404 not_found');
    expect(await allPages(blocker, '/blocks')).toEqual([
      { id: host.id, displayName: 'Unavailable account', photoUrl: null },
    ]);
    for (const target of [back, activity]) {
      expect(await moderator.reportsOn(target)).toMatchObject([{ person: { id: back.id } }]);
    }
  });

  test('is forgotten when the last thing against it ends', async () => {
    const [reported, blocked, blocker] = await signUpMany(server, 3);
    const open = await moderator.openCase(reported);
    await block(blocker, blocked);
    await block(blocked, blocker);
    for (const person of [reported, blocked]) await remove(person);
    await passDays(30, blocker);
    expect([await isRemembered(reported), await isRemembered(blocked)]).toEqual([true, true]);

    await succeeded(moderator.decide(open, 'dismiss'));
    await server.runChores();
    expect([await isRemembered(reported), await isRemembered(blocked)]).toEqual([false, true]);
    await remove(blocker);
    await passDays(30);
    expect([await isRemembered(blocker), await isRemembered(blocked)]).toEqual([false, false]);
  });

  test('can still be suspended by someone who deletes before the decision', async () => {
    const person = await server.signUp();
    const open = await moderator.openCase(person);
    await remove(person);
    const suspension = await succeeded(moderator.decide(open, 'suspend'));
    await passDays(31);
    expect(await outcome(trySignIn(server, person.phone))).toBe('403 suspended');

    await succeeded(moderator.undo(suspension));
    await server.runChores();
    expect(await isRemembered(person)).toBe(false);
    expect((await trySignIn(server, person.phone)).body.isNew).toBe(true);
    expect(idsOf(await moderator.reportsOn(person))).toEqual([]);
  });
});
