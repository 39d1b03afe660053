import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { forgetActivities, refreshActivity, storeActivity } from '@/data/activities';
import { activityKeys } from '@/data/activityKeys';
import { useSession } from '@/store/session';
import { join, newPerson, publish } from '../support/server';

const PAGED = [...activityKeys.results, 'paged'];
const PLAIN = [...activityKeys.upcoming, 'plain'];

async function scene() {
  const [host, guest] = await Promise.all([newPerson(), newPerson()]);
  const [first, second] = await Promise.all([publish(host), publish(host)]);
  useSession.setState({ token: guest.token });
  const pages = [{ items: [second] }, { items: [{ ...first, distanceKm: 3 }] }];
  queryClient.setQueryData(PAGED, { pages, pageParams: [null, 'next'] }, { updatedAt: 1000 });
  queryClient.setQueryData(PLAIN, [{ ...first, distanceKm: 700 }]);
  return { host, guest, first, second };
}

it('shows a change in every list, which keeps its own distance and its age', async () => {
  const { guest, first, second } = await scene();
  storeActivity(await join(guest, first));

  expect(queryClient.getQueryState(PAGED)).toMatchObject({
    dataUpdatedAt: 1000,
    data: { pages: [{ items: [second] }, { items: [{ joinedCount: 2, distanceKm: 3 }] }] },
  });
  expect(queryClient.getQueryData(PLAIN)).toMatchObject([
    { viewer: { state: 'joined' }, distanceKm: 700 },
  ]);
});

it.each([
  ['again', PLAIN],
  ['for the first time', [...activityKeys.upcoming, 'new']],
])('does not let a list that was loading %s undo a change', async (_when, queryKey) => {
  const { guest, first } = await scene();
  const answers: ((list: unknown) => void)[] = [];
  const queryFn = () => new Promise((resolve) => answers.push(resolve));
  const list = new QueryObserver(queryClient, { queryKey, queryFn, staleTime: 0 });
  const unsubscribe = list.subscribe(() => undefined);

  const joined = await join(guest, first);
  storeActivity(joined);
  answers[0]!([first]);
  answers[1]!([joined]);
  await waitFor(() => expect(list.getCurrentResult().isFetching).toBe(false));
  expect(list.getCurrentResult().data).toMatchObject([{ joinedCount: 2 }]);
  unsubscribe();
});

it('has the distance measured again when the place moves', async () => {
  const { host, first } = await scene();
  await host.call('PATCH', `/activities/${first.id}`, { lat: first.lat + 0.1, lon: first.lon });
  await refreshActivity(first.id);
  expect(queryClient.getQueryState(PLAIN)?.isInvalidated).toBe(true);
});

it('drops an activity that the server no longer shows', async () => {
  const { host, guest, first, second } = await scene();
  await host.call('POST', '/blocks', { userId: guest.id });
  await refreshActivity(first.id);
  expect(queryClient.getQueryData(PAGED)).toMatchObject({
    pages: [{ items: [second] }, { items: [] }],
  });
});

it('forgets a host’s activities in lists and details alike', async () => {
  const { host, first } = await scene();
  storeActivity(first);
  forgetActivities(({ hostId }) => hostId === host.id);
  expect(queryClient.getQueryData(PLAIN)).toEqual([]);
  expect(queryClient.getQueryData(['activities', 'detail', first.id])).toBeUndefined();
});
