// Activities that repeat: their next dates, edits of one date or of later ones, and how they end.
import { DAY_MS, HOUR_MS, toWallTime, type Activity, type NewActivity } from '@nearby/core';
import { afterEach, describe, expect, test } from 'vitest';
import { appoint, uploadPhoto } from '../safety/support';
import { PROFILE, succeeded, testServer, type Person } from '../support';
import { inboxOf, inboxTypes, outcome, scene, signUpMany } from '../support/scene';

const server = await testServer();
const { clock, db } = server;
const WEEK_MS = 7 * DAY_MS;

// Each test starts on the same Wednesday, with no earlier test's series running.
afterEach(() => db.updateTable('series').set({ template: null, renewAt: null }).execute());

const pathOf = ({ id }: { id: string }) => `/activities/${id}`;
const onward = (date: { id: string }) => `${pathOf(date)}?scope=following`;
const entriesOf = async (person: Person, type: string) =>
  (await inboxOf(person)).filter((entry) => entry.type === type);

/** On Thursdays at 19:00 in Berlin, from 7 January. */
async function weekly(fields: Partial<NewActivity> & { guests?: number } = {}) {
  clock.set('2027-01-06T12:00Z');
  const cast = await scene(server, {
    repeat: 'weekly',
    startAt: '2027-01-07T18:00:00Z',
    ...fields,
  });
  async function dates(): Promise<Activity[]> {
    const { items } = await succeeded(cast.host.get('/me/activities?hosting=true'));
    return items.filter(({ status }: Activity) => status === 'published');
  }
  const starts = async () =>
    (await dates()).map(({ startAt, timezone }) => toWallTime(startAt, timezone).slice(5));
  async function pass(ms: number) {
    clock.advance(ms);
    await server.runChores();
    return starts();
  }
  const [first, second] = await dates();
  return { ...cast, first, second, dates, starts, pass };
}

describe('a series', () => {
  test('has two ordinary dates, which name each other, however often Publish is sent', async () => {
    const { host, guests, first, second, read, dates } = await weekly({ guests: 1 });
    expect([first, second]).toMatchObject([
      { repeat: 'weekly', joinedCount: 2 },
      { repeat: 'weekly', joinedCount: 1, title: first.title, startAt: '2027-01-14T18:00:00.000Z' },
    ]);
    expect((await read(guests[0])).series).toEqual({
      weekday: 4,
      waitsForRoom: false,
      otherDates: [{ id: second.id, startAt: second.startAt, timezone: 'Europe/Berlin' }],
    });
    const body = server.activityBody({
      repeat: 'fortnightly',
      startAt: '2027-03-20T09:00:01.500Z',
    });
    await Promise.all([1, 2].map(() => host.post('/activities', body, { 'idempotency-key': 'k' })));
    expect((await dates()).slice(2).map(({ startAt }) => startAt)).toEqual([
      '2027-03-20T09:00:01.500Z',
      '2027-04-03T08:00:01.500Z',
    ]);
  });

  test('adds a date as one ends, and invites the guests who could still join the next', async () => {
    const { host, guests, second, pass } = await weekly({ guests: 6, spots: 8, languages: ['en'] });
    const [regular, early, removed, gone, blocker, barred] = guests;
    for (const guest of [early, removed, gone]) await guest.post(`${pathOf(second)}/join`);
    await host.delete(`${pathOf(second)}/participants/${removed.id}`);
    await gone.post(`${pathOf(second)}/leave`);
    await blocker.post('/blocks', { userId: host.id });
    await barred.put('/me', { ...PROFILE, languages: ['fr'] });

    expect(await pass(32 * HOUR_MS - 1)).toEqual(['01-07T19:00', '01-14T19:00']);
    expect(await pass(1)).toEqual(['01-14T19:00', '01-21T19:00']);
    await host.patch(pathOf(second), { spots: 9 });
    await pass(DAY_MS);
    const message = 'Hana is hosting again on Thu 14 Jan. Join if you can come.';
    expect(await entriesOf(regular, 'invited')).toMatchObject([{ activityId: second.id, message }]);
    for (const other of [host, ...guests.slice(1)])
      expect(await entriesOf(other, 'invited')).toEqual([]);
  });

  test('makes no past dates after three weeks without a server', async () => {
    const { host, guests, second, pass } = await weekly({ guests: 1 });
    await guests[0].post(`${pathOf(second)}/join`);
    expect(await pass(3 * WEEK_MS + 2 * DAY_MS)).toEqual(['02-04T19:00', '02-11T19:00']);
    expect((await host.get('/me/activities?when=past')).body.items).toHaveLength(2);
    expect(await entriesOf(guests[0], 'invited')).toHaveLength(1);
  });

  test('keeps an address private and its photo alive, and alerts only of its first date', async () => {
    const { host, first, second, dates, pass } = await weekly({
      placeVisibility: 'guests',
      guests: 1,
    });
    const follower = await server.signUp();
    await follower.post('/alerts', { hostId: host.id });
    const photoUrl = await uploadPhoto(host);
    await host.patch(onward(first), { photoUrl, approval: true });
    for (const date of [first, second]) await host.patch(pathOf(date), { photoUrl: null });
    await pass(DAY_MS + 1);
    await pass(DAY_MS);

    const [, third] = await dates();
    expect(third).toMatchObject({ address: first.address, approval: true, photoUrl });
    expect(await outcome(follower.get(photoUrl))).toBe('200');
    expect(JSON.stringify(await succeeded(follower.get(pathOf(third))))).not.toMatch(
      /Rathaus|Neptune|13\.405\b/,
    );
    expect(await inboxOf(follower)).toMatchObject([{ type: 'match', activityId: first.id }]);
  });

  test('waits at the hosting limit, says so to its host, and goes on once there is room', async () => {
    const { host, guests, path, read, starts } = await weekly({ repeat: null, guests: 1 });
    const others = [];
    while (others.length < 9)
      others.push(await server.publish(host, { startAt: clock.in(9 * WEEK_MS) }));
    const { body } = await host.patch(path, { repeat: 'weekly' });
    expect(body.series).toMatchObject({ waitsForRoom: true, otherDates: [] });
    expect((await read(guests[0])).series.waitsForRoom).toBe(false);

    await host.post(`${pathOf(others[0])}/cancel`);
    expect((await read()).series.waitsForRoom).toBe(false);
    expect(await starts()).toHaveLength(10);
    expect(await starts()).toContain('01-14T19:00');
  });
});

describe('one date', () => {
  test('that is changed or cancelled alone stays so, and is never made again', async () => {
    const { host, guests, first, second, dates, starts, pass } = await weekly({ guests: 1 });
    await guests[0].post(`${pathOf(second)}/join`);
    await host.patch(pathOf(first), { title: 'Only once', startAt: '2027-01-06T15:00:00Z' });
    await host.post(`${pathOf(second)}/cancel`);
    expect(await starts()).toEqual(['01-06T16:00', '01-21T19:00']);
    expect(await entriesOf(guests[0], 'cancelled')).toMatchObject([
      { message: 'Thu 14 Jan · This activity was cancelled.' },
    ]);
    expect(await pass(6 * HOUR_MS)).toEqual(['01-21T19:00', '01-28T19:00']);
    expect((await dates()).map(({ title }) => title)).toEqual([first.title, first.title]);
  });

  test('whose address becomes private hides it on every date there', async () => {
    const { host, second, dates, pass } = await weekly();
    const visibilities = async () => (await dates()).map((date) => date.placeVisibility);
    await host.patch(pathOf(second), { placeVisibility: 'guests' });
    expect(await visibilities()).toEqual(['guests', 'guests']);
    await pass(2 * DAY_MS);
    await host.patch(pathOf(second), { placeVisibility: 'public' });
    expect(await visibilities()).toEqual(['public', 'guests']);
  });

  test('whose address becomes private hides it on past and cancelled dates, though the pin moves', async () => {
    const { host, guests, first, second, dates, pass } = await weekly({ guests: 1 });
    await host.post(`${pathOf(second)}/cancel`);
    await pass(2 * DAY_MS);
    const [third] = await dates();
    await succeeded(
      host.patch(pathOf(third), { placeVisibility: 'guests', lat: 52.5201, lon: 13.4051 }),
    );
    await pass(2 * WEEK_MS);

    const outsider = await server.signUp();
    for (const date of [first, second, ...(await dates())]) {
      const shown = await succeeded(outsider.get(pathOf(date)));
      expect(JSON.stringify(shown)).not.toMatch(/Rathaus|Neptune|13\.405\b/);
    }
    expect(await succeeded(guests[0].get(pathOf(first)))).toMatchObject({ address: first.address });
  });

  test('that is put off by a week gets no twin at the same time', async () => {
    const { host, second, pass } = await weekly();
    await host.patch(pathOf(second), { startAt: '2027-01-21T18:00:00Z' });
    expect(await pass(2 * DAY_MS)).toEqual(['01-21T19:00', '01-28T19:00']);
  });

  test('keeps its own changes through an edit of later dates, and its own place whole', async () => {
    const { host, first, second, dates, pass } = await weekly({ placeVisibility: 'guests' });
    await host.patch(pathOf(second), { title: 'Birthday', address: 'Flat 2' });
    const edit = { title: 'Football', spots: 10, placeName: 'Park', placeVisibility: 'public' };
    await succeeded(host.patch(onward(first), edit));
    await pass(2 * DAY_MS);
    expect(await dates()).toMatchObject([
      { title: 'Birthday', spots: 10, placeName: first.placeName, placeVisibility: 'guests' },
      { ...edit, address: first.address },
    ]);
  });
});

describe('an edit of later dates', () => {
  test('moves them to the new day and time, once, and leaves earlier ones', async () => {
    const { host, guests, first, second, starts, pass } = await weekly({ guests: 1 });
    await guests[0].post(`${pathOf(second)}/join`);
    for (let tap = 0; tap < 2; tap++)
      await host.patch(onward(first), { startAt: '2027-01-08T19:00:00Z' });
    expect(await starts()).toEqual(['01-08T20:00', '01-15T20:00']);
    expect(await inboxTypes(guests[0])).toEqual(['edited', 'edited']);

    await host.patch(onward(second), { lat: 38.72, lon: -9.14, startAt: '2027-01-15T18:00:00Z' });
    expect(await starts()).toEqual(['01-08T20:00', '01-15T18:00']);
    expect(await pass(3 * DAY_MS)).toEqual(['01-15T18:00', '01-22T18:00']);
  });

  test('that one of them refuses names that date and changes none', async () => {
    const { host, guests, first, second, dates, pass } = await weekly({ guests: 1 });
    for (const guest of await signUpMany(server, 2)) await guest.post(`${pathOf(second)}/join`);
    const message =
      'Thu 14 Jan: 3 people have joined, so it needs at least 3 spots. No date was changed.';
    expect(await host.patch(onward(first), { spots: 2, description: 'Smaller' })).toMatchObject({
      status: 409,
      body: { error: { code: 'spots_taken', message } },
    });
    const unchanged = [1, 2].map(() => ({ spots: 4, description: '' }));
    expect([await dates(), await inboxOf(guests[0])]).toMatchObject([unchanged, []]);
    await pass(2 * DAY_MS);
    expect(await dates()).toMatchObject(unchanged);
  });

  test('can change how often it repeats, stop it and start it again', async () => {
    const { host, first, dates, starts, pass } = await weekly();
    await host.patch(onward(first), { repeat: 'fortnightly' });
    expect(await starts()).toEqual(['01-07T19:00', '01-21T19:00']);
    await host.patch(pathOf(first), { repeat: null });
    expect((await dates()).map(({ repeat }) => repeat)).toEqual([null, null]);
    await host.patch(pathOf(first), { repeat: 'weekly' });
    expect(await starts()).toEqual(['01-07T19:00', '01-14T19:00', '01-21T19:00']);
    expect((await dates()).map(({ repeat }) => repeat)).toEqual(['weekly', 'weekly', 'weekly']);
    expect(await pass(9 * DAY_MS)).toEqual(['01-21T19:00', '01-28T19:00']);
  });
});

describe('a series ends', () => {
  test('when a date is cancelled with the later ones', async () => {
    const { host, guests, first, second, dates, pass } = await weekly({ guests: 1 });
    await host.post(`${pathOf(second)}/cancel`);
    const [, third] = await dates();
    await guests[0].post(`${pathOf(third)}/join`);
    for (let tap = 0; tap < 2; tap++)
      await succeeded(host.post(`${pathOf(second)}/cancel?scope=following`));
    expect(await dates()).toMatchObject([{ id: first.id, repeat: null }]);
    expect(await inboxOf(guests[0])).toMatchObject([{ type: 'cancelled', activityId: third.id }]);
    expect(await pass(WEEK_MS)).toEqual([]);
  });

  test('with a last date, to which the regulars are still invited', async () => {
    const { host, guests, second, pass } = await weekly({ guests: 1 });
    await succeeded(host.patch(onward(second), { repeat: null }));
    expect(await pass(2 * DAY_MS)).toEqual(['01-14T19:00']);
    expect(await entriesOf(guests[0], 'invited')).toMatchObject([{ activityId: second.id }]);
    expect(await entriesOf(host, 'seriesStopped')).toEqual([]);
    const own = db.selectFrom('series').select('renewAt').where('hostId', '=', host.id);
    expect(await own.execute()).toEqual([{ renewAt: null }]);
  });

  test('after three dates in a row without a guest, and tells its host', async () => {
    const { host, second, pass } = await weekly();
    await (await server.signUp()).post(`${pathOf(second)}/join`);
    for (let week = 0; week < 4; week++) expect(await pass(WEEK_MS)).toHaveLength(2);
    expect(await pass(WEEK_MS)).toEqual(['02-11T19:00']);
    expect(await pass(WEEK_MS)).toEqual([]);
    expect(await entriesOf(host, 'seriesStopped')).toMatchObject([
      { message: 'Nobody joined the last 3 dates, so no more dates will be added.' },
    ]);
  });

  test('at a suspension, even if that is undone', async () => {
    const { host } = await weekly();
    const moderator = await server.signUp();
    const suspension = await (await appoint(server, moderator)).suspend(host);
    await succeeded(moderator.post(`/moderation/actions/${suspension.id}/undo`));
    clock.advance(2 * WEEK_MS);
    await server.runChores();
    const back = await server.signIn(host.phone);
    expect((await back.get('/me/activities')).body.items).toEqual([]);
    expect(await inboxTypes(back)).toEqual(['seriesStopped']);
  });

  test('when a moderator hides one of its dates', async () => {
    const { host, first, second, pass } = await weekly();
    await (await appoint(server, await server.signUp())).hide(first);
    expect(await entriesOf(host, 'seriesStopped')).toMatchObject([{ activityId: second.id }]);
    expect(await pass(2 * WEEK_MS)).toEqual([]);
  });

  test('when it is hidden, with the dates that show the same, which one undo brings back', async () => {
    const { host, first, second, dates } = await weekly();
    const moderator = await appoint(server, await server.signUp());
    const hiding = await moderator.hide(second);
    expect(await dates()).toEqual([]);
    await succeeded(moderator.undo(hiding));
    expect(await dates()).toMatchObject([{ status: 'published' }, { status: 'published' }]);

    await host.patch(pathOf(second), { title: 'Something else' });
    await moderator.hide(second);
    expect(await dates()).toMatchObject([{ id: first.id }]);
  });

  test('with its host’s account, and keeps none of their words', async () => {
    const { host } = await weekly();
    await succeeded(host.delete('/me'));
    clock.advance(2 * WEEK_MS);
    await server.runChores();
    const own = (table: 'series' | 'activities') =>
      db.selectFrom(table).selectAll().where('hostId', '=', host.id).execute();
    expect(await own('activities')).toHaveLength(2);
    expect(await own('series')).toMatchObject([{ template: null }]);
  });
});

test('hosting again, a host can tell last time’s group, once', async () => {
  const { host, guests, first, read, pass } = await weekly({ repeat: null, guests: 1 });
  const later = { startAt: clock.in(WEEK_MS) };
  const [next, another] = [await server.publish(host, later), await server.publish(host, later)];
  const tell = (caller: Person, activity: Activity) =>
    outcome(caller.post(`${pathOf(activity)}/invitations`, { pastId: first.id }));
  expect(await tell(host, next)).toBe('400 invalid');
  await pass(2 * DAY_MS);
  expect(await tell(guests[0], await server.publish(guests[0]))).toBe('400 invalid');

  expect([await tell(host, next), await tell(host, next)]).toEqual(['200', '200']);
  expect(await tell(host, another)).toBe('409 already_invited');
  expect(await entriesOf(guests[0], 'invited')).toMatchObject([{ activityId: next.id }]);
  expect((await read()).guestsInvited).toBe(true);
});
