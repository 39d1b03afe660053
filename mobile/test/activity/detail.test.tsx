import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { doubleTap, tap } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import { hang, requests, spoil } from '../support/fakes/network';
import { getPathname, renderApp } from '../support/renderApp';
import {
  hoursFromNow,
  join,
  newPerson,
  publish,
  publishEnded,
  type Person,
} from '../support/server';

const open = (activity: { id: string }, as: Person) =>
  renderApp(`/activity/${activity.id}`, { as });
const joinButton = () => screen.queryByRole('button', { name: 'Join' });

let host: Person;
let guest: Person;

beforeEach(async () => {
  [host, guest] = await Promise.all([
    newPerson(),
    newPerson({ displayName: 'Tom', gender: 'man' }),
  ]);
});

it('joins with one request however often Join is tapped, and leaves only once confirmed', async () => {
  const activity = await publish(host);
  open(activity, guest);
  await doubleTap(() => Promise.all([tap('Join'), tap('Join')]), 'Leave');
  expect(screen.queryByText('Leave this activity?')).toBeNull();
  await screen.findByText('2 going');
  expect(requests('POST /activities/:id/join')).toHaveLength(1);

  await tap('Leave');
  await tap('Stay');
  expect(screen.getByText("You're going")).toBeOnTheScreen();
  await tap('Leave');
  await tap('Leave activity');
  expect(await screen.findByText('3 of 4 spots left')).toBeOnTheScreen();
});

it('says when a join overlaps, and changes the plans, though no list loads again', async () => {
  await publish(guest, { title: 'Chess', startAt: hoursFromNow(25) });
  const plans = () =>
    queryClient.getQueryData(upcomingActivitiesQuery.queryKey)?.map(({ title }) => title);
  open(await publish(host), guest);
  await waitFor(() => expect(plans()).toEqual(['Chess']));
  spoil('GET', hang);

  await tap('Join');
  await screen.findByText("You're in, but it overlaps with “Chess”.");
  expect(plans()).toEqual(['Sunrise hike', 'Chess']);
  await tap('Leave');
  await tap('Leave activity');
  await waitFor(() => expect(plans()).toEqual(['Chess']));
});

it('warns that leaving is for good once the restrictions have been tightened', async () => {
  const activity = await publish(host);
  await join(guest, activity);
  await host.call('PATCH', `/activities/${activity.id}`, { genders: ['woman'] });
  open(activity, guest);
  await tap('Leave');
  expect(await screen.findByText(/you could not join again/)).toBeOnTheScreen();
  expect(screen.getByText(/before the start does not count against you/)).toBeOnTheScreen();
  await tap('Stay');
});

it('answers Join on a full activity, and offers a late spot to someone who waits', async () => {
  const [activity, other] = [
    await publish(host, { spots: 2, startAt: hoursFromNow(1) }),
    await newPerson(),
  ];
  await join(other, activity);
  open(activity, guest);
  await tap('Join');
  expect(await screen.findByText('This activity is full')).toBeOnTheScreen();
  await tap('Join waitlist');
  await screen.findByText(/everyone waiting is told, and the first to tap Join/);

  await other.call('POST', `/activities/${activity.id}/leave`);
  await screen.findByText('A spot is free');
  await tap('Join');
  await screen.findByText("You're going");
});

it('asks to join, withdraws, asks again and learns the answer', async () => {
  const activity = await publish(host, { approval: true });
  open(activity, guest);
  await tap('Ask to join');
  await tap('Withdraw request');
  await tap('Withdraw');
  await tap('Ask to join');
  await screen.findByText('You have asked to join');

  await host.call('DELETE', `/activities/${activity.id}/participants/${guest.id}`);
  await screen.findByText('The host has left you off the guest list');
  expect(screen.getByRole('button', { name: 'Ask to join' })).toBeDisabled();
});

it('says that a request lapsed at the start', async () => {
  open(await publishEnded(host, [guest], { approval: true }), guest);
  await screen.findAllByText(/so your request has lapsed/);
  expect(screen.queryByRole('button', { name: 'Withdraw request' })).toBeNull();
});

it('gives the restriction as the reason, and says that the host does not meet it', async () => {
  open(await publish(host, { languages: ['es'] }), guest);
  await screen.findByText('The host does not meet these restrictions.');
  expect(screen.getByText('Open to people who speak Spanish.')).toBeOnTheScreen();
  expect(screen.getByText('This activity is only for Spanish speakers')).toBeOnTheScreen();
  expect(joinButton()).toBeDisabled();
});

it('warns of a blocked guest without naming them, then follows a removal and a cancellation', async () => {
  const blocked = await newPerson({ displayName: 'Bob' });
  const activity = await publish(host);
  await join(blocked, activity);
  await guest.call('POST', '/blocks', { userId: blocked.id });
  open(activity, guest);
  await screen.findByText('Someone you blocked is going');
  expect(screen.queryByText('Bob')).toBeNull();
  await tap('Join');
  await screen.findByText("You're going");

  await host.call('DELETE', `/activities/${activity.id}/participants/${guest.id}`);
  await screen.findByText('The host removed you from this activity');
  expect(joinButton()).toBeDisabled();

  await host.call('POST', `/activities/${activity.id}/cancel`);
  await screen.findByText('This activity will not take place.');
  expect(screen.getByRole('heading', { name: activity.title })).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(joinButton()).toBeNull();
});

it('offers no way to leave an activity that has ended', async () => {
  open(await publishEnded(host, [guest]), guest);
  await screen.findByText('This activity has ended.');
  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});

it('disables Join offline, and catches up and watches again after the socket drops', async () => {
  const activity = await publish(host);
  const { socket } = require('@/api/socket');
  open(activity, guest);
  await screen.findByText('1 going');
  await waitFor(() => expect(socket.connected).toBe(true));
  act(() => void socket.disconnect());
  await join(await newPerson(), activity);

  act(() => setConnected(false));
  await screen.findByText('Offline');
  expect(joinButton()).toBeDisabled();
  act(() => setConnected(true));
  await screen.findByText('2 going');
  await waitFor(() => expect(socket.connected).toBe(true));
  await join(await newPerson(), activity);
  await screen.findByText('3 going');
  expect(joinButton()).toBeEnabled();
});

it('leads from a wrong link back to Discover', async () => {
  open({ id: 'no-such-activity' }, guest);
  await screen.findByText('This activity is not available');
  await tap('Find something else');
  expect(getPathname()).toBe('/');
});

it('gives directions without a map, and keeps the place’s name from changing the link', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  open(await publish(host, { placeName: 'Café (A&B) #1', lat: 38.5, lon: -9 }), guest);
  await tap('Directions');
  const label = 'Caf%C3%A9%20%20A%26B%20%20%231';
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=38.500000,-9.000000&q=${label}`
      : `geo:38.500000,-9.000000?q=38.500000,-9.000000(${label})`,
  );
  expect(screen.queryByTestId('mapbox')).toBeNull();
});

it('opens a web address in the description', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  open(await publish(host, { description: 'The route is at www.example.org/loop.' }), guest);
  await tap('www.example.org/loop', 'link');
  expect(openURL).toHaveBeenLastCalledWith('https://www.example.org/loop');
});
