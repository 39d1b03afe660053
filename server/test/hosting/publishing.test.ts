// Publishing: what is stored, what is refused, retries and the hosting limit.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearby/core';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { succeeded, testServer, type Person } from '../support';
import { idsOf, outcome, tally } from '../support/scene';

const server = await testServer();
const { clock, activityBody } = server;
const hosted = async (host: Person) => (await host.get('/me/activities?hosting=true')).body.items;

test('the host takes the first spot, and the zone comes from the place', async () => {
  const host = await server.signUp();
  const { status, body } = await host.post('/activities', {
    ...activityBody({ title: '  Evening \n walk ', lat: 40.7128, lon: -74.006 }),
    startAt: '2027-06-12T19:00:00-04:00',
    timezone: 'America/Chicago',
    joinedCount: 3,
  });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    title: 'Evening walk',
    startAt: '2027-06-12T23:00:00.000Z',
    timezone: 'America/New_York',
    geohash5: 'dr5re',
    joinedCount: 1,
    status: 'published',
    participants: [{ id: host.id }],
    viewer: { state: 'joined' },
  });
});

test.each([
  [
    { lat: -90, lon: 180 },
    { lat: -90, lon: 180 },
  ],
  [
    { lat: 5e-324, lon: -1e-310 },
    { lat: 0, lon: 0 },
  ],
])('a place at the edge of the range is taken: %j', async (place, stored) => {
  expect(await server.publish(await server.signUp(), place)).toMatchObject(stored);
});

describe('bad input names its cause and changes nothing', async () => {
  const host = await server.signUp();
  const activity = await server.publish(host);

  test.each([
    ['startAt', clock.in(-MINUTE_MS), /in the past/],
    ['startAt', clock.in(30 * MINUTE_MS - 1), /at least 30 minutes/],
    ['startAt', clock.in(732 * DAY_MS), /2 years/],
    ['startAt', '2027-06-12T19:00', /offset/],
    ['startAt', '2027-02-30T19:00:00Z', /ISO 8601/],
    ['spots', 51, /2 to 50 spots/],
    ['spots', 1, /2 to 50 spots/],
    ['spots', 2.5, /2 to 50 spots/],
    ['lat', 91, /latitude/],
    ['lon', -181, /longitude/],
    ['title', 'Hi', /at least 3 characters/],
    ['title', null, /Enter the title/],
    ['description', 'x'.repeat(1001), /at most 1000/],
    ['durationMin', 14, /15 minutes/],
    ['category', 'dating', /category/],
    ['genders', ['prefer_not_to_say'], /gender/],
    ['languages', ['xx'], /ISO 639-1/],
    ['photoUrl', 'https://example.com/a.jpg', /one that you uploaded/],
  ])('%s, case %#', async (field, value, cause) => {
    for (const { status, body } of [
      await host.post('/activities', { ...activityBody(), [field]: value }),
      await host.patch(`/activities/${activity.id}`, { spots: 9, [field]: value }),
    ]) {
      expect([status, body.error.fields]).toEqual([400, { [field]: expect.stringMatching(cause) }]);
    }
    expect(await hosted(host)).toMatchObject([{ id: activity.id, spots: 4 }]);
  });
});

test('the photo must be the host’s own', async () => {
  const [host, other] = [await server.signUp(), await server.signUp()];
  const create = { width: 8, height: 8, channels: 3, background: 'red' } as const;
  const { url: photoUrl } = await succeeded(host.upload(await sharp({ create }).jpeg().toBuffer()));
  const activity = await server.publish(host, { photoUrl });
  expect(activity.photoUrl).toBe(photoUrl);
  expect(await outcome(other.post('/activities', activityBody({ photoUrl })))).toBe(
    '400 unknown_photo',
  );
  const { id } = await server.publish(other);
  expect(await outcome(other.patch(`/activities/${id}`, { photoUrl }))).toBe('400 unknown_photo');
  expect(
    (await host.patch(`/activities/${activity.id}`, { photoUrl: null })).body.photoUrl,
  ).toBeNull();
});

test('at most 10 are upcoming, also in parallel; cancelled and ended ones make room', async () => {
  const host = await server.signUp();
  const publish = () => host.post('/activities', activityBody());
  expect(await tally(Array.from({ length: 14 }, publish))).toEqual({
    201: 10,
    '409 hosting_limit': 4,
  });

  await host.post(`/activities/${(await hosted(host))[0].id}/cancel`);
  expect(await tally([publish(), publish()])).toEqual({ 201: 1, '409 hosting_limit': 1 });
  clock.advance(DAY_MS + 2 * HOUR_MS);
  expect(await outcome(publish())).toBe('201');
});

describe('a publish that is sent again with its key', () => {
  const key = { 'idempotency-key': 'draft-1' };

  test('makes one activity, also in parallel, and each host has keys of their own', async () => {
    const [host, other] = [await server.signUp(), await server.signUp()];
    const body = activityBody();
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() => succeeded(host.post('/activities', body, key))),
    );
    expect([...new Set(idsOf(answers))]).toEqual(idsOf(await hosted(host)));
    expect(await hosted(host)).toHaveLength(1);
    expect((await other.post('/activities', body, key)).body.hostId).toBe(other.id);
  });

  test('trips neither the 30-minute rule nor the limit', async () => {
    const host = await server.signUp();
    for (let count = 0; count < 9; count++) await server.publish(host);
    const body = activityBody({ startAt: clock.in(30 * MINUTE_MS) });
    const { id } = await succeeded(host.post('/activities', body, key));
    clock.advance(5 * MINUTE_MS);
    expect(await host.post('/activities', body, key)).toMatchObject({ status: 201, body: { id } });
  });

  test('with other content is refused, and the key leads to the first activity', async () => {
    const host = await server.signUp();
    expect(await outcome(host.get('/me/published?key=draft-1'))).toBe('404 not_found');
    const { id } = await succeeded(host.post('/activities', activityBody(), key));
    const again = host.post('/activities', activityBody({ spots: 6 }), key);
    expect(await outcome(again)).toBe('409 already_published');
    expect((await host.get('/me/published?key=draft-1')).body).toMatchObject({ id, spots: 4 });
    expect(await hosted(host)).toHaveLength(1);
  });

  test('is refused when the key is too long', async () => {
    const host = await server.signUp();
    const tooLong = { 'idempotency-key': 'k'.repeat(201) };
    const { status, body } = await host.post('/activities', activityBody(), tooLong);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('Idempotency-Key')]);
  });
});
