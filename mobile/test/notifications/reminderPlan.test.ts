// When reminders fire, and what they say.
import { HOUR_MS, MINUTE_MS } from '@nearby/core';
import { planReminders } from '@/features/notifications/reminders/reminderPlan';

const NOON = Date.parse('2027-01-06T12:00Z');

const activity = (hoursAway: number, fields = {}) => ({
  id: `in-${hoursAway}`,
  title: 'Sunrise hike',
  placeName: 'The viewpoint',
  startAt: new Date(NOON + hoursAway * HOUR_MS).toISOString(),
  timezone: 'Europe/Lisbon',
  status: 'published',
  viewer: { state: 'joined' },
  ...fields,
});

const plan = (activities, leadMin, { now = NOON, earlier = [] } = {}) =>
  planReminders(activities, {
    leadMin,
    earlier,
    reader: { now, timeZone: 'Europe/Lisbon', uses24Hours: true },
  });

test.each([
  [15, '2027-01-08T11:45Z', 'Starts at 12:00 · The viewpoint'],
  [60, '2027-01-08T11:00Z', 'Starts at 12:00 · The viewpoint'],
  [1440, '2027-01-07T12:00Z', 'Tomorrow, 12:00 · The viewpoint'],
])('a lead of %i minutes fires at %s', (leadMin, at, body) => {
  expect(plan([activity(48)], leadMin)).toMatchObject([{ at: Date.parse(at), body }]);
});

test('a start in another zone is named in that zone', () => {
  const [reminder] = plan([activity(6, { timezone: 'America/New_York' })], 60);
  expect(reminder.body).toBe('Starts at 13:00 New York time · The viewpoint');
});

test('only what the person is going to has a reminder', () => {
  const others = [
    activity(5, { status: 'cancelled' }),
    activity(5, { viewer: { state: 'waiting' } }),
    activity(5, { viewer: { state: 'removed' } }),
    activity(-1),
  ];
  expect(plan(others, 60)).toEqual([]);
});

test('a late joiner gets the longest lead that is left, or none', () => {
  const times = plan([activity(2), activity(0.5), activity(0.2)], 1440).map(({ at }) => at);
  expect(times).toEqual([NOON + 15 * MINUTE_MS, NOON + HOUR_MS]);
});

test('nobody is reminded twice, unless the start moves or they choose a shorter lead', () => {
  const earlier = plan([activity(25)], 1440);
  const later = { now: NOON + 2 * HOUR_MS, earlier };
  expect(plan([activity(25)], 1440, later)).toEqual(earlier);
  expect(plan([activity(25)], 60, later)).toMatchObject([{ at: NOON + 24 * HOUR_MS }]);
  const moved = activity(20, { id: 'in-25' });
  expect(plan([moved], 1440, later)).toMatchObject([{ at: NOON + 19 * HOUR_MS }]);
});

test('of 70 activities, the soonest 60 have reminders', () => {
  const activities = Array.from({ length: 70 }, (_, index) => activity(71 - index));
  const hours = plan(activities, 60).map(({ at }) => (at - NOON) / HOUR_MS);
  expect(hours).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
});
