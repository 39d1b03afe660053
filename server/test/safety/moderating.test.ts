// Dismissing, hiding and suspending, undoing them, and the log.
import { DAY_MS, HOUR_MS, smallPhotoUrl } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { saveProfile } from '../../src/features/people/ownProfile';
import { block } from '../../src/features/safety/blockService';
import { deleteAccount } from '../../src/features/safety/deleteAccount';
import { uploadPhoto as keepPhoto } from '../../src/model/media/photos';
import { PROFILE, succeeded, testServer, type Person } from '../support';
import {
  allPages,
  idsOf,
  inboxOf,
  inboxTypes,
  outcome,
  scene,
  signUpMany,
  tally,
} from '../support/scene';
import { newModerator, report, TINY_JPEG, trySignIn, uploadPhoto } from './support';

const server = await testServer({ env: { CONTACT_EMAIL: 'help@example.org' } });
const { clock, nobody } = server;
const moderator = await newModerator(server);

test('a request that a suspension overtakes says whom to write to', async () => {
  const [{ id }, { context }] = [await server.signUp(), server];
  await moderator.suspend({ id });
  for (const alreadyAuthenticated of [
    () => block(context, id, moderator.id),
    () => saveProfile(context, id, { displayName: 'Sam' }),
    () => keepPhoto(context, id, async () => ({ full: TINY_JPEG, small: TINY_JPEG })),
    () => deleteAccount(context, id),
  ]) {
    await expect(alreadyAuthenticated()).rejects.toThrow(/suspended.*help@example\.org/);
  }
});

test('dismissing closes that one report, once, however many moderators try', async () => {
  const [target, ...reporters] = await signUpMany(server, 3);
  for (const reporter of reporters) await succeeded(report(reporter, target));
  const [first, second] = await moderator.reportsOn(target);
  const both = [moderator, await newModerator(server)].map((m) => m.decide(first, 'dismiss'));
  expect(await tally(both)).toEqual({ 200: 1, '409 already_decided': 1 });
  expect(await outcome(moderator.decide(first, 'suspend'))).toBe('409 already_decided');
  expect(await outcome(moderator.decide(second, 'hide'))).toBe('400 invalid');
  expect(idsOf(await moderator.reportsOn(target))).toEqual([second.id]);
});

describe('hiding', () => {
  async function placesShowing(id: string, viewer: Person) {
    const lists = [
      '/activities?scope=global',
      '/activities?lat=52.52&lon=13.405',
      '/me/activities',
    ];
    const shown = [];
    for (const list of lists)
      if (idsOf(await allPages(viewer, list)).includes(id)) shown.push(list);
    for (const link of [`/activities/${id}`, `/a/${id}`]) {
      if ((await viewer.get(link)).status !== 404) shown.push(link);
    }
    return shown;
  }

  test('takes it from every list and link, tells its people, and can be undone', async () => {
    const { activity, path, host, guests, waiting } = await scene(server, {
      guests: 1,
      waiting: 1,
    });
    const people = [host, ...guests, ...waiting];
    const watcher = await server.connect(await server.signUp());
    await watcher.watch(activity.id);
    await succeeded(report(guests[0], activity));

    const hiding = await moderator.hide(activity);
    await watcher.waitFor('activity.updated');
    expect(await watcher.watch(activity.id)).toBe(false);
    expect(await moderator.reportsOn(activity)).toEqual([]);
    for (const person of people) {
      expect(await placesShowing(activity.id, person)).toEqual([]);
      expect((await inboxTypes(person))[0]).toBe('cancelled');
    }
    const changes = [
      moderator.post(`${path}/join`),
      host.patch(path, { title: 'Still here' }),
      report(waiting[0], activity),
    ];
    expect(await tally(changes)).toEqual({ '404 not_found': 3 });

    await succeeded(moderator.undo(hiding));
    for (const person of people) {
      expect(await placesShowing(activity.id, person)).toHaveLength(5);
      expect((await inboxTypes(person))[0]).toBe('restored');
    }
    expect(await outcome(moderator.undo(hiding))).toBe('409 not_in_force');
  });

  test('says who did it and whom to write to, and takes the host’s words from inboxes', async () => {
    const { activity, path, host, guests } = await scene(server, {
      guests: 1,
      title: 'Rude title',
    });
    await succeeded(host.patch(path, { placeName: 'Rude place' }));
    const socket = await server.connect(guests[0]);
    const hiding = await moderator.hide(activity);

    const [own, theirs] = [await inboxOf(host), await inboxOf(guests[0])];
    expect(own[0].message).toMatch(/^A moderator hid your activity .* help@example\.org\.$/);
    expect(theirs[0].message).toMatch(/^A moderator hid this activity .*cancelled\.$/);
    const heard = await socket.waitFor('notification.created');
    expect(JSON.stringify([own, theirs, heard])).not.toContain('Rude');
    await succeeded(moderator.undo(hiding));
    expect((await inboxOf(guests[0]))[0].activityTitle).toBe('Rude title');
  });

  test('is still offered after its host’s suspension, and the other way round', async () => {
    const { activity, path, guests } = await scene(server, { guests: 1 });
    const suspension = await moderator.suspend(activity);
    expect(suspension.followUp).toBe('hide');
    const hiding = await succeeded(moderator.decide({ id: suspension.reportId }, 'hide'));
    expect(await outcome(guests[0].get(path))).toBe('404 not_found');
    expect(hiding.followUp).toBeNull();
    expect((await moderator.hide((await scene(server)).activity)).followUp).toBe('suspend');
  });

  test('its photo goes with it, unless something else shows that photo', async () => {
    const host = await server.signUp();
    const photoUrl = await uploadPhoto(host);
    const served = () => tally([photoUrl, smallPhotoUrl(photoUrl)].map((url) => nobody.get(url)));
    const first = await server.publish(host, { photoUrl });
    const second = await server.publish(host, { photoUrl });

    await moderator.hide(first);
    expect(await served()).toEqual({ 200: 2 });
    const hiding = await moderator.hide(second);
    expect(await served()).toEqual({ '404 not_found': 2 });
    await succeeded(host.put('/me', { ...PROFILE, photoUrl }));
    expect(await served()).toEqual({ 200: 2 });
    await succeeded(host.put('/me', { ...PROFILE, photoUrl: null }));
    await succeeded(moderator.undo(hiding));
    expect(await served()).toEqual({ 200: 2 });
  });

  test('the undo cannot take a host past 10 upcoming activities', async () => {
    const host = await server.signUp();
    const hiding = await moderator.hide(await server.publish(host));
    const [{ id }] = await Promise.all(Array.from({ length: 10 }, () => server.publish(host)));
    expect(await outcome(moderator.undo(hiding))).toBe('409 hosting_limit');

    await succeeded(host.post(`/activities/${id}/cancel`));
    const both = [moderator.undo(hiding), host.post('/activities', server.activityBody())];
    expect(await tally(both)).toMatchObject({ '409 hosting_limit': 1 });
  });

  test('a spot that was freed meanwhile goes to the waitlist on the undo', async () => {
    const { activity, guests, waiting, stateOf } = await scene(server, { guests: 1, waiting: 1 });
    const hiding = await moderator.hide(activity);
    await succeeded(guests[0].delete('/me'));
    expect(await inboxTypes(waiting[0])).toEqual(['cancelled']);
    await succeeded(moderator.undo(hiding));
    expect(await stateOf(waiting[0])).toBe('joined');
  });

  test.each([
    ['its host was suspended', (host: Person) => moderator.suspend(host)],
    ['its host was deleted', (host: Person) => succeeded(host.delete('/me'))],
    ['its time has passed', () => clock.advance(2 * DAY_MS)],
  ])('it comes back cancelled if %s', async (_what, meanwhile) => {
    const { activity, host, guests, read } = await scene(server, { guests: 1 });
    const hiding = await moderator.hide(activity);
    await meanwhile(host);
    await succeeded(moderator.undo(hiding));
    await server.runChores();
    expect((await read(guests[0])).status).toBe('cancelled');
    expect(await inboxTypes(guests[0])).toEqual(['cancelled']);
  });

  test('a cancelled or ended one comes back as it was, and only its host is told', async () => {
    const [cancelled, ended] = [
      await scene(server, { guests: 1 }),
      await scene(server, { guests: 1 }),
    ];
    await succeeded(cancelled.host.post(`${cancelled.path}/cancel`));
    clock.advance(DAY_MS + 2 * HOUR_MS);
    const hidings = [
      await moderator.hide(cancelled.activity),
      await moderator.hide(ended.activity),
    ];
    expect(await outcome(ended.host.get(`${ended.path}/reviews`))).toBe('404 not_found');
    for (const hiding of hidings) await succeeded(moderator.undo(hiding));
    await server.runChores();

    expect((await cancelled.read()).status).toBe('cancelled');
    expect(await inboxTypes(cancelled.guests[0])).toEqual(['cancelled']);
    expect((await inboxTypes(cancelled.host)).slice(0, 2)).toEqual(['restored', 'cancelled']);
    expect((await ended.read()).status).toBe('completed');
    expect(await inboxTypes(ended.guests[0])).toEqual(['reviewPrompt']);
  });
});

describe('suspending', () => {
  test('ends tokens and sockets at once, with the reason, and bars the number', async () => {
    const person = await server.signUp();
    const photoUrl = await uploadPhoto(person);
    await succeeded(person.put('/me', { ...PROFILE, photoUrl }));
    const devices = [person, await server.signIn(person.phone)];
    const sockets = await Promise.all(devices.map(server.connect));
    const suspension = await moderator.suspend(person);

    for (const socket of sockets) {
      await socket.closed();
      expect(socket.received('session.ended')).toEqual([{ reason: 'suspended' }]);
    }
    expect(await outcome(person.get('/me'))).toBe('401 suspended');
    await expect(server.connect(person)).rejects.toMatchObject({ data: { code: 'suspended' } });
    expect(await outcome(trySignIn(server, person.phone))).toBe('403 suspended');
    for (const { body } of [await person.get('/me'), await trySignIn(server, person.phone)]) {
      expect(body.error.message).toContain('write to help@example.org');
    }
    expect(await outcome(moderator.get(`/users/${person.id}`))).toBe('404 not_found');
    expect(await outcome(nobody.get(photoUrl))).toBe('404 not_found');

    await succeeded(moderator.undo(suspension));
    expect(await outcome(person.get('/me'))).toBe('401 unauthorized');
    expect((await trySignIn(server, person.phone)).body.isNew).toBe(false);
  });

  test('cancels what they host and frees their spots, and the undo brings back neither', async () => {
    const hosted = await scene(server, { guests: 1 });
    const { host } = hosted;
    const joined = await scene(server, { spots: 2 });
    const next = await server.signUp();
    await succeeded(host.post(`${joined.path}/join`));
    await succeeded(next.post(`${joined.path}/waitlist`));

    const suspension = await moderator.suspend(hosted.activity);
    expect(await inboxTypes(hosted.guests[0])).toEqual(['cancelled']);
    expect((await nobody.get(`/a/${hosted.activity.id}`)).status).toBe(404);
    await succeeded(moderator.undo(suspension));
    expect((await hosted.read(hosted.guests[0])).status).toBe('cancelled');
    expect(await joined.participantIds()).toEqual([joined.host.id, next.id]);
  });

  test('one undo lifts a suspension that two reports led to', async () => {
    const person = await server.signUp();
    const [first, second] = [await moderator.suspend(person), await moderator.suspend(person)];
    await succeeded(moderator.undo(first));
    expect(await outcome(moderator.undo(second))).toBe('409 not_in_force');
    expect(await outcome(trySignIn(server, person.phone))).toBe('200');
  });

  test('of two moderators who suspend each other, one stays', async () => {
    const [one, other] = [await newModerator(server), await newModerator(server)];
    const [aboutOther, aboutOne] = [await one.openCase(other), await other.openCase(one)];
    const both = [one.decide(aboutOther, 'suspend'), other.decide(aboutOne, 'suspend')];
    expect(await tally(both)).toEqual({ 200: 1, '401 suspended': 1 });
  });
});

test('the log says who did what and when, newest first', async () => {
  const { activity, host } = await scene(server);
  const other = await newModerator(server);
  const hiding = await moderator.hide(activity);
  const decided = { id: hiding.reportId };
  expect(await outcome(other.decide(decided, 'hide'))).toBe('409 already_decided');
  await succeeded(other.decide(decided, 'suspend'));
  expect(await outcome(other.decide(decided, 'suspend'))).toBe('409 already_decided');
  clock.advance(HOUR_MS);
  await succeeded(other.undo(hiding));

  const aboutIt = { targetType: 'activity', targetId: activity.id, targetName: 'Morning hike' };
  const aboutHost = { targetType: 'user', targetId: host.id, targetName: 'Hana' };
  const by = ({ id }: Person) => ({ moderator: { id, displayName: 'Robin' }, reason: 'unsafe' });
  expect((await allPages(moderator, '/moderation/actions')).slice(0, 3)).toMatchObject([
    { action: 'restore', ...aboutIt, ...by(other), canUndo: false, createdAt: clock.in(0) },
    { action: 'suspend', ...aboutHost, ...by(other), canUndo: true },
    { action: 'hide', ...aboutIt, ...by(moderator), canUndo: false, createdAt: clock.in(-HOUR_MS) },
  ]);
});
