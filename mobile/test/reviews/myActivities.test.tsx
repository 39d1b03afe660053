import { DAY_MS, HOUR_MS, type Activity } from '@nearby/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { timeLeft } from '@/components/activity/reviewWindow';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { useReader } from '@/device/clock';
import { toAgenda } from '@/features/myActivities/agenda';
import { tap } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import { hang, spoil } from '../support/fakes/network';
import { renderApp } from '../support/renderApp';
import { join, newPerson, publish, publishEnded } from '../support/server';

const skip = (ms: number) => act(() => useReader.setState({ now: Date.now() + ms }));

afterEach(() => jest.restoreAllMocks());

test('upcoming marks waiting and cancelled ones, and filters and ends them offline', async () => {
  const [me, tom, mei] = await Promise.all([newPerson(), newPerson(), newPerson()]);
  await publish(me, { title: 'My picnic' });
  const full = await publish(tom, { title: 'Tennis', spots: 2 });
  await join(mei, full);
  await me.call('POST', `/activities/${full.id}/waitlist`);
  const called = await publish(tom, { title: 'Ramen' });
  await join(me, called);
  await tom.call('POST', `/activities/${called.id}/cancel`);
  renderApp('/mine', { as: me });

  await screen.findByText('1 of 4 spots taken');
  expect(screen.getByText('Waitlist, no. 1')).toBeOnTheScreen();
  expect(screen.getByText('Ramen')).toHaveStyle({ textDecorationLine: 'line-through' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  act(() => setConnected(false));
  await screen.findByText('Offline');
  await tap('Hosting', 'checkbox');
  await waitFor(() => expect(screen.queryByText('Tennis')).not.toBeOnTheScreen());
  expect(screen.getByText('My picnic')).toBeOnTheScreen();

  skip(2 * DAY_MS);
  await screen.findByText('You are not hosting anything');
  await tap('Past', 'tab');
  await screen.findByText('My picnic');
});

test('the badge counts the days left, and goes when the window closes', async () => {
  const [me, tom] = await Promise.all([newPerson(), newPerson()]);
  await publishEnded(tom, [me]);
  renderApp('/mine', { as: me });

  await screen.findByText('1 activity to review');
  expect(screen.getByText('Sunrise hike · 6 days left')).toBeOnTheScreen();
  await tap('Past', 'tab');
  await screen.findByRole('button', { name: 'Review participants of Sunrise hike, 6 days left' });
  skip(7 * DAY_MS);
  expect(screen.queryByText('Review participants')).toBeNull();
  expect(screen.getByText('Sunrise hike')).toBeOnTheScreen();
});

test('the nudge counts past the first page, and opens the activity that closes first', async () => {
  const [me, tom] = await Promise.all([newPerson(), newPerson()]);
  const first = await publishEnded(tom, [me]);
  for (const host of await Promise.all([newPerson(), newPerson()])) {
    await Promise.all(Array.from({ length: 10 }, () => publishEnded(host, [me])));
  }
  const app = renderApp('/mine', { as: me });

  await screen.findByText('21 activities to review');
  await tap('Review');
  expect(app.getPathname()).toBe(`/activity/${first.id}/review`);
});

test('unread messages and the people to review open without waiting for an answer', async () => {
  const [me, tom] = await Promise.all([newPerson(), newPerson({ displayName: 'Tom' })]);
  await publishEnded(tom, [me]);
  const picnic = await join(tom, await publish(me, { title: 'Picnic' }));
  await tom.call('POST', `/activities/${picnic.id}/messages`, { text: 'I bring the bread' });
  renderApp('/mine', { as: me });
  await screen.findByText('1 activity to review');
  await screen.findByLabelText('Unread messages in Picnic');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  spoil('GET', hang);
  await tap('Review');
  await screen.findByLabelText('Review of Tom');
  await tap('Back');
  await tap('Unread messages in Picnic');
  await screen.findByText('I bring the bread');
});

test('every page of upcoming activities is read', async () => {
  spoil('GET /me/activities', async (_pass, { url }) => {
    const isLast = url?.includes('cursor=more');
    return { data: { items: [{ id: isLast ? 'b' : 'a' }], nextCursor: isLast ? null : 'more' } };
  });

  expect(await queryClient.fetchQuery(upcomingActivitiesQuery)).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('days are those at the place, and are not called tomorrow across the date line', () => {
  const reader = { now: '2027-01-06T20:00Z', timeZone: 'Europe/Lisbon', uses24Hours: true };
  const at = (id: string, startAt: string, timezone: string) =>
    ({ id, startAt, timezone }) as Activity;
  const rows = toAgenda(
    [
      at('late', '2027-01-06T23:00Z', 'Europe/Lisbon'),
      at('early', '2027-01-07T01:00Z', 'Europe/Lisbon'),
      at('harlem', '2027-01-07T02:00Z', 'America/New_York'),
      at('tokyo', '2027-01-07T23:00Z', 'Asia/Tokyo'),
    ],
    reader,
  );

  expect(rows.map((row) => (row.kind === 'day' ? row.title : row.key)).join()).toBe(
    'Today,late,harlem,Tomorrow,early,Fri 8 Jan,tokyo',
  );
});

test.each([
  [7 * DAY_MS, '7 days left'],
  [2 * DAY_MS - 1, '1 day left'],
  [DAY_MS - 1, '23 hours left'],
  [HOUR_MS - 1, 'Under an hour left'],
  [0, 'Closed'],
])('%i ms before the close reads "%s"', (ms, words) => {
  expect(timeLeft(ms, 0)).toBe(words);
});
