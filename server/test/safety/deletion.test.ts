// Deleting an account: what goes, what stands, and what follows the number.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, HOUR_MS } from '@nearby/core';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { loadKeyedHash } from '../../src/model/accounts/hashes';
import { mediaFolder } from '../../src/model/media/mediaStore';
import { PROFILE, succeeded, testServer, type Person } from '../support';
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

const isRemembered = async ({ id }: Person) =>
  (await db.selectFrom('formerNumbers').selectAll().where('userId', '=', id).execute()).length > 0;

test('no table and no file keeps their phone, name or photos, and the scores they gave stand', async () => {
  const profile = { ...PROFILE, displayName: 'Zoë Quill', birthDate: '1979-11-23' };
  const zoe = await appoint(server, await server.signUp({ ...profile, phone: '+12025550177' }));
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
  await succeeded(report(zoe, critic, { note: 'I am Zoë Quill.' }));
  await succeeded(report(critic, zoe, { note: 'Zoë Quill was rude.' }));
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

  expect(await placesHolding(traces)).toEqual([]);
  expect(await placesHolding([zoe.id])).not.toContain('sessions');
  expect(scored).toMatchObject({ trustScore: 53, ratingCount: 1 });
  expect(await succeeded(friend.get('/me'))).toEqual(scored);
  const stored = db.selectFrom('reviews').select('reviewerId').where('revieweeId', '=', friend.id);
  expect(await stored.execute()).toEqual([{ reviewerId: null }]);
  expect(await succeeded(friend.get(hostedPath))).toMatchObject({
    title: 'Picnic with •••',
    description: '',
    placeName: '•••’s garden',
    host: { displayName: 'Deleted account', photoUrl: null },
  });
  expect(await moderator.reportsOn(critic)).toMatchObject([
    { reporterId: null, reporterName: null, note: 'I am •••.' },
  ]);
  expect(await moderator.reportsOn(hosted)).toMatchObject([
    { reported: { description: 'Call ••• or •••.' } },
  ]);
  expect(await moderator.reportsOn(zoe)).toMatchObject([{ reported: null, note: '••• was rude.' }]);
});

test('a name that is also a word spoils neither an inbox nor the notes of others', async () => {
  const [host, guest] = [await server.signUp({ displayName: 'The' }), await server.signUp()];
  const { id } = await server.publish(host, { title: 'Up the hill' });
  await succeeded(guest.post(`/activities/${id}/join`));
  await succeeded(host.patch(`/activities/${id}`, { durationMin: 45, placeName: 'My flat' }));
  await succeeded(report(guest, host, { note: 'They shouted at the others.' }));
  await remove(host);
  expect(await inboxOf(guest)).toMatchObject([
    { type: 'cancelled', activityTitle: 'Up the hill' },
    { type: 'edited', message: 'The host changed this activity.' },
  ]);
  expect(await moderator.reportsOn(host)).toMatchObject([{ note: 'They shouted at the others.' }]);
});

test('an earlier name goes too, and a title that grows by it still fits', async () => {
  const [host, critic] = [await server.signUp({ displayName: 'Qy' }), await server.signUp()];
  const { id } = await server.publish(host, { title: `Qy ${'x'.repeat(77)}` });
  await succeeded(critic.post(`/activities/${id}/join`));
  await succeeded(report(critic, host, { note: 'Qy lies.' }));
  await succeeded(host.put('/me', { ...PROFILE, displayName: 'Someone else' }));
  await remove(host);
  expect(await inboxOf(critic)).toMatchObject([{ activityTitle: `••• ${'x'.repeat(76)}` }]);
  expect(await moderator.reportsOn(host)).toMatchObject([{ reported: null, note: '••• lies.' }]);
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
  expect(await inboxOf(host)).toMatchObject([{ message: 'Someone joined.' }]);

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
  test('starts afresh, and no hash is kept, when nothing stands against the account', async () => {
    const [person, other] = await signUpMany(server, 2);
    await block(person, other);
    await succeeded(moderator.decide(await moderator.openCase(person), 'dismiss'));
    await remove(person);
    expect(await isRemembered(person)).toBe(false);

    const again = await server.signIn(person.phone);
    expect([again.isNew, again.id === person.id]).toEqual([true, false]);
    await remove(again);
  });

  test('brings blocks and open reports along, through two deletions', async () => {
    const { host, activity } = await scene(server);
    const { host: blocker, path } = await scene(server);
    await block(blocker, host);
    await succeeded(report(blocker, host));
    await succeeded(report(blocker, activity));
    await remove(host);
    expect(await allPages(blocker, '/blocks')).toEqual([]);
    await remove(await server.signIn(host.phone));

    const back = await server.signUp({ phone: host.phone, displayName: 'New name' });
    expect(await outcome(back.post(`${path}/join`))).toBe('404 not_found');
    expect(await allPages(blocker, '/blocks')).toEqual([
      { id: back.id, displayName: 'Unavailable account', photoUrl: null },
    ]);
    for (const target of [back, activity]) {
      expect(await moderator.reportsOn(target)).toMatchObject([{ person: { id: back.id } }]);
    }
    expect(await isRemembered(host)).toBe(false);
  });

  test('is forgotten when the last thing against it ends', async () => {
    const [reported, blocked, blocker] = await signUpMany(server, 3);
    const open = await moderator.openCase(reported);
    await block(blocker, blocked);
    for (const person of [reported, blocked]) await remove(person);
    expect([await isRemembered(reported), await isRemembered(blocked)]).toEqual([true, true]);

    await succeeded(moderator.decide(open, 'dismiss'));
    expect([await isRemembered(reported), await isRemembered(blocked)]).toEqual([false, true]);
    await remove(blocker);
    expect(await isRemembered(blocked)).toBe(false);
  });

  test('can still be suspended by someone who deletes before the decision', async () => {
    const person = await server.signUp();
    const open = await moderator.openCase(person);
    await remove(person);
    const suspension = await succeeded(moderator.decide(open, 'suspend'));
    expect(await outcome(trySignIn(server, person.phone))).toBe('403 suspended');

    await succeeded(moderator.undo(suspension));
    expect(await isRemembered(person)).toBe(false);
    expect((await trySignIn(server, person.phone)).body.isNew).toBe(true);
    expect(idsOf(await moderator.reportsOn(person))).toEqual([]);
  });
});
