import type { Activity } from '@nearby/core';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { ConfirmHost } from '@/components/confirm';
import { useToast } from '@/device/toast';
import { useSession } from '@/store/session';
import { tap } from '../support/actions';
import { requests } from '../support/fakes/network';
import { hoursFromNow, join, newPerson, publish } from '../support/server';

const card = (activity: Activity) => (
  <QueryClientProvider client={queryClient}>
    <NavigationContainer>
      <ActivityCard activity={activity} />
    </NavigationContainer>
  </QueryClientProvider>
);

async function scene() {
  const [host, guest] = await Promise.all([
    newPerson(),
    newPerson({ gender: 'prefer_not_to_say' }),
  ]);
  const { id } = await publish(host);
  useSession.setState({ token: guest.token, me: guest.user });
  return { host, guest, activity: await guest.call('GET', `/activities/${id}`) };
}

it('reads as one link, with Join beside it', async () => {
  const { activity } = await scene();
  render(card({ ...activity, distanceKm: 3.14 }));
  const name = /^Sunrise hike, Outdoors & hiking, .* 2 h, The viewpoint, 3.1 km, 3 spots left$/;
  const button = screen.getByRole('button', { name: 'Join Sunrise hike' });
  expect(screen.getByRole('link', { name })).not.toContainElement(button);
});

it.each<[string, Partial<Activity>, string[]]>([
  ['Full', { joinedCount: 4 }, ['Waitlist for Sunrise hike', 'Join Sunrise hike']],
  ['Women only', { genders: ['woman'] }, []],
  ['Cancelled', { status: 'cancelled' }, []],
  ['Happening now', { startAt: hoursFromNow(-1) }, []],
  ['Ended', { startAt: hoursFromNow(-3) }, []],
])('says "%s", and offers only what can be done', async (words, change, offered) => {
  const { activity } = await scene();
  render(card({ ...activity, ...change }));
  expect(screen.getByText(words)).toBeOnTheScreen();
  const buttons = screen.queryAllByRole('button', { disabled: false });
  expect(buttons.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual(
    offered,
  );
});

it('gives only a rough distance to an address that is for guests only', async () => {
  const { activity } = await scene();
  render(card({ ...activity, placeVisibility: 'guests', distanceKm: 0.2 }));
  expect(screen.getByText(/about 1 (km|mi)/, { includeHiddenElements: true })).toBeTruthy();
});

it('joins the activity that was tapped, though the card is recycled at once', async () => {
  const { host, activity } = await scene();
  render(card(activity));
  await tap('Join Sunrise hike');
  screen.rerender(card({ ...activity, id: 'another', title: 'Chess' }));
  expect(screen.getByRole('button', { name: 'Join Chess' })).toBeEnabled();

  await waitFor(async () =>
    expect(await host.call('GET', `/activities/${activity.id}`)).toMatchObject({ joinedCount: 2 }),
  );
  await waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));
  expect(queryClient.getQueryData(['activities', 'detail', activity.id])).toMatchObject({
    viewer: { state: 'joined' },
  });
});

it('says that its host is outside its restrictions, and asks before joining', async () => {
  const { activity } = await scene();
  const shown = { ...activity, languages: ['en'], hostMeetsRestrictions: false };
  render(
    <>
      {card(shown)}
      <ConfirmHost />
    </>,
  );
  expect(screen.getByText('The host does not meet these restrictions.')).toBeOnTheScreen();
  await tap('Join Sunrise hike');
  await tap('Not now');
  expect(requests('POST /activities/:id/join')).toEqual([]);
  await tap('Join Sunrise hike');
  await tap('Join anyway');
  await waitFor(() => expect(requests('POST /activities/:id/join')).toHaveLength(1));
});

it('says each restriction in full, met or not, apart from the host’s name', async () => {
  const { activity } = await scene();
  render(card({ ...activity, genders: ['woman', 'non_binary'], ageGroups: ['25-34', '35-44'] }));
  const link = screen.getByRole('link');
  for (const words of ['Women and non-binary people only', 'Ages 25–44']) {
    expect(link).toContainElement(screen.getByText(words));
    expect(screen.getByText(words)).not.toHaveProp('numberOfLines');
  }
  expect(link).not.toContainElement(screen.getByText('Ana'));
});

it('warns, after one-tap Join, that someone whom you blocked is going', async () => {
  const [{ guest, activity }, blocked] = await Promise.all([scene(), newPerson()]);
  await join(blocked, activity);
  await guest.call('POST', '/blocks', { userId: blocked.id });
  render(card(activity));
  await tap('Join Sunrise hike');
  await waitFor(() => expect(useToast.getState().message).toMatch('someone you blocked is going'));
});
