import { DAY_MS, haversineKm, HOUR_MS, matchesSearch, TIMES_OF_DAY } from '@nearby/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { destination } from '../../../core/test/support/destination';
import { matchAlerts, PEOPLE_PER_STEP } from '../../src/features/alerts/matching';
import { BERLIN, succeeded, testServer, type Client } from '../support';
import { allPages, idsOf, inboxOf, outcome, signUpMany, tally } from '../support/scene';

const server = await testServer();
const HERE = { ...BERLIN, radiusKm: 25 };

beforeEach(() => server.db.deleteFrom('alerts').execute());

const save = (person: Client, alert: object = HERE) => succeeded(person.post('/alerts', alert));

async function matchesOf(person: Client) {
  await matchAlerts(server.context);
  return (await inboxOf(person)).filter(({ type }) => type === 'match').reverse();
}

const titlesOf = async (person: Client) => (await matchesOf(person)).map((m) => m.activityTitle);

test('a search is kept with a rounded centre, once however it is typed, and for its owner alone', async () => {
  const [person, other] = await signUpMany(server, 2);
  const at = { lat: 52.51234, lon: 13.40567, radiusKm: 10 };
  const alert = await save(person, { ...at, q: 'Pádel  doubles', category: 'sports,fitness' });
  expect(alert).toMatchObject({ q: 'Pádel doubles', town: 'Berlin', radiusKm: 10, host: null });
  expect(haversineKm(at, alert)).toBeLessThan(2);
  const stored = JSON.stringify(await server.db.selectFrom('alerts').selectAll().execute());
  expect(stored).not.toMatch(/52\.512|13\.405/);

  const again = { ...at, lat: 52.513, q: 'doubles padel', category: ['fitness', 'sports'] };
  expect(await save(person, again)).toEqual(alert);
  expect(await outcome(other.delete(`/alerts/${alert.id}`))).toBe('204');
  expect([await allPages(person, '/alerts'), await allPages(other, '/alerts')]).toEqual([
    [alert],
    [],
  ]);

  await succeeded(person.delete(`/alerts/${alert.id}`));
  await server.publish(other, { title: 'Padel doubles', category: 'sports' });
  expect([await allPages(person, '/alerts'), await titlesOf(person)]).toEqual([[], []]);
});

test('five searches at most, also in parallel, and hosts are counted apart', async () => {
  const [person, host] = await signUpMany(server, 2);
  const tries = [...'abcdefg'].map((q) => person.post('/alerts', { ...HERE, q }));
  expect(await tally(tries)).toEqual({ 201: 5, '409 alert_limit': 2 });
  await save(person, { hostId: host.id });
  expect(new Set(idsOf(await allPages(person, '/alerts'))).size).toBe(6);
  for (const wrong of [{}, { lat: 1 }, { hostId: person.id }, { hostId: host.id, ...HERE }]) {
    expect((await person.post('/alerts', wrong)).status).toBe(400);
  }
});

test('one match for each new activity that the person could join, however many alerts fit', async () => {
  const [person, blocked, blocker] = await signUpMany(server, 3);
  const host = await server.signUp({ displayName: 'Hana' });
  await server.publish(host, { title: 'From before' });
  server.clock.advance(1000);
  for (const alert of [HERE, { scope: 'global' }, { hostId: host.id }]) await save(person, alert);
  await succeeded(person.post('/blocks', { userId: blocked.id }));
  await succeeded(blocker.post('/blocks', { userId: person.id }));

  for (const other of [person, blocked, blocker]) await server.publish(other);
  await server.publish(host, { genders: ['man'] });
  await succeeded(host.post(`/activities/${(await server.publish(host)).id}/cancel`));
  await succeeded(person.post(`/activities/${(await server.publish(host)).id}/join`));
  const { id } = await server.publish(host, { title: 'For you' });
  expect(await inboxOf(person)).toEqual([]);
  expect(await matchesOf(person)).toMatchObject([
    { activityId: id, message: 'Hana is hosting something new.' },
  ]);

  await succeeded(host.patch(`/activities/${id}`, { description: 'Now with cake' }));
  expect(await titlesOf(person)).toEqual(['For you']);
});

test('five matches a day', async () => {
  const [person, host] = await signUpMany(server, 2);
  await save(person);
  for (const number of '123456') await server.publish(host, { title: `No. ${number}` });
  await matchAlerts(server.context);
  server.clock.advance(DAY_MS);
  await server.publish(host, { title: 'No. 7' });
  expect(await titlesOf(person)).toEqual([...'123457'].map((number) => `No. ${number}`));
});

test('a host learns nothing of a follower, who cannot tell a block from a deletion', async () => {
  const [person, blocker, leaver] = await signUpMany(server, 3);
  const before = await succeeded(blocker.get('/me'));
  for (const { id } of [blocker, leaver]) {
    expect(await save(person, { hostId: id })).toMatchObject({ host: { id }, lat: null });
  }
  expect([await succeeded(blocker.get('/me')), await inboxOf(blocker)]).toEqual([before, []]);

  await save(leaver);
  await succeeded(blocker.post('/blocks', { userId: person.id }));
  await succeeded(leaver.delete('/me'));
  expect(await allPages(person, '/alerts')).toEqual([]);
  const follow = ({ id }: { id: string }) => person.post('/alerts', { hostId: id });
  expect(await follow(blocker)).toMatchObject({ status: 404, body: (await follow(leaver)).body });
  const kept = await server.db.selectFrom('alerts').selectAll().execute();
  expect(JSON.stringify(kept)).not.toContain(leaver.id);
});

test('matching that dies halfway goes on from the database, and tells everyone once', async () => {
  const host = await server.signUp();
  const crowd = PEOPLE_PER_STEP + 20;
  await sql`
    with people as (
      insert into users (id, phone, display_name, birth_date, gender, languages, created_at)
      select gen_random_uuid(), '+99910000' || n, 'Fan', '1990-01-01', 'man', '{en}', '2020-01-01'
      from generate_series(1, ${crowd}::int) n returning id, created_at)
    insert into alerts (id, user_id, host_id, q, patterns, category, time_of_day, own_gender, created_at)
    select id, id, ${host.id}, '', '{}', '{}', '{}', false, created_at from people`.execute(
    server.db,
  );
  const { id } = await server.publish(host);
  const told = () =>
    server.db.selectFrom('notifications').select('userId').where('activityId', '=', id).execute();

  const { inbox } = server.context;
  const { send } = inbox;
  const dying = vi.spyOn(inbox, 'send').mockImplementation(async (people, ...rest) => {
    await send(people, ...rest);
    if (people.length === 20) throw new Error('Killed');
  });
  await expect(matchAlerts(server.context)).rejects.toThrow('Killed');
  expect(await told()).toHaveLength(PEOPLE_PER_STEP);

  dying.mockRestore();
  await Promise.all([server.runChores(), matchAlerts(server.context)]);
  expect(await told()).toHaveLength(crowd);
});

test('an alert matches what its search would list', async () => {
  const meridian = { lat: -16.8, lon: 180 };
  const places = fc
    .tuple(fc.integer({ min: 0, max: 60 }), fc.integer({ min: 0, max: 359 }))
    .map(([km, bearing]) => destination(meridian, km, bearing));
  const alerts = fc.record({
    at: places,
    radiusKm: fc.constantFrom(30, 100),
    q: fc.constantFrom('', 'pad', 'PADEL caf', 'ゲーム'),
    category: fc.subarray(['sports', 'gaming']),
    timeOfDay: fc.subarray(TIMES_OF_DAY),
    ownGender: fc.constantFrom(false, false, true),
  });
  const seekers = [];
  for (const { at, ...filters } of fc.sample(alerts, { seed: 1, numRuns: 25 })) {
    const person = await server.signUp();
    seekers.push({ person, alert: await save(person, { ...at, ...filters }) });
  }
  const host = await server.signUp();
  const published = [];
  for (const [n, at] of fc.sample(places, { seed: 2, numRuns: 5 }).entries()) {
    const fields = {
      title: ['Pádel and café', 'Paddling', 'ボードゲーム会'][n % 3],
      startAt: server.clock.in((1 + 5 * n) * HOUR_MS),
      ...(n % 2 ? { category: 'sports', genders: ['woman'] } : { category: 'gaming' }),
    };
    published.push(await server.publish(host, { ...at, ...fields }));
  }

  const seeker = { gender: 'woman', now: server.clock.now() } as const;
  let sent = 0;
  for (const { person, alert } of seekers) {
    const expected = published.filter((activity) => matchesSearch(activity, alert, seeker));
    expect((await matchesOf(person)).map((entry) => entry.activityId)).toEqual(idsOf(expected));
    sent += expected.length;
  }
  expect(sent).toBeGreaterThan(10);
});
