// What becomes of a reminder once its time has passed.
import { HOUR_MS } from '@nearby/core';
import { queryClient } from '@/api/queryClient';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { syncReminders } from '@/features/notifications/reminders/syncReminders';
import { useSession } from '@/store/session';
import { notificationCentre } from '../support/fakes/notifications';
import { pending, reminderTimes } from './scene';

const HIKE = {
  id: 'hike',
  title: 'Sunrise hike',
  placeName: 'The viewpoint',
  startAt: '2027-01-06T18:00:00.000Z',
  timezone: 'Atlantic/Reykjavik',
  status: 'published',
  viewer: { state: 'joined' },
};

const now = jest.spyOn(Date, 'now');
beforeEach(() => useSession.setState({ token: 'any' }));

function syncAt(hour: number, change = {}) {
  now.mockReturnValue(Date.parse('2027-01-06T00:00Z') + hour * HOUR_MS);
  queryClient.setQueryData([...upcomingActivitiesQuery.queryKey], [{ ...HIKE, ...change }]);
  return syncReminders();
}

test.each([
  ['stays while it is true', {}, 1, []],
  ['goes when the time moves', { startAt: '2027-01-06T20:00:00.000Z' }, 0, ['19:00']],
  ['goes when the place moves', { placeName: 'The harbour' }, 0, []],
  ['goes with a cancellation', { status: 'cancelled' }, 0, []],
])('a reminder in the tray %s', async (_, change, left, times) => {
  await syncAt(12);
  notificationCentre.tray = pending();
  notificationCentre.pending.clear();
  await syncAt(17.25, change);
  expect([notificationCentre.tray.length, reminderTimes()]).toEqual([left, times]);
});

test('a reminder that was never allowed does not count as given', async () => {
  notificationCentre.permission = 'denied';
  await syncAt(12);
  notificationCentre.permission = 'granted';
  await syncAt(17.25);
  expect(reminderTimes()).toEqual(['17:45']);
});

test('a reminder that cannot be reworded does not keep the old place', async () => {
  await syncAt(12);
  notificationCentre.permission = 'denied';
  await syncAt(13, { placeName: 'The harbour' });
  expect(pending()).toEqual([]);
});
