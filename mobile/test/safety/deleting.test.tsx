import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { socket } from '@/api/socket';
import { accountKey } from '@/store/accountStorage';
import { beginSession } from '@/store/session';
import { tap } from '../support/actions';
import {
  holdNext,
  loseAnswer,
  refuse,
  requests,
  spoilOnce,
  timeOut,
} from '../support/fakes/network';
import { keychain } from '../support/fakes/secureStore';
import { getPathname, renderApp } from '../support/renderApp';
import { newPerson } from '../support/server';
import { answer } from './answer';

afterEach(() => jest.restoreAllMocks());

test('deleting asks first, stays signed in on a failure, and then empties the device', async () => {
  const me = await newPerson();
  spoilOnce('DELETE /me', refuse(503, 'Try again in a moment.'));
  renderApp('/settings', { as: me });
  await tap('Delete account');
  await screen.findByText(
    /Kept: the reviews.*your number is kept for 30 days.*This cannot be undone/s,
  );
  await tap('Keep my account');
  await tap('Delete account');
  await tap('Delete for good');
  await screen.findByText('Try again in a moment.');
  expect(requests('DELETE /me')).toHaveLength(1);
  expect(keychain.items.get('nearby.token')).toBe(me.token);

  await tap('Retry');
  await screen.findByText('Your account has been deleted.');
  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  expect(screen.queryByText('Please sign in again.')).toBeNull();
  expect(keychain.items.has('nearby.token')).toBe(false);
  expect(await AsyncStorage.getItem(accountKey('me'))).toBeNull();
  await expect(me.call('GET', '/me')).rejects.toThrow('401');
});

test('a deletion whose answer was lost is reported as done', async () => {
  spoilOnce('DELETE /me', loseAnswer);
  renderApp('/settings', { as: await newPerson() });
  // The socket would bring the news too.
  await waitFor(() => expect(socket.connected).toBe(true));
  socket.disconnect();
  await tap('Delete account');
  await tap('Delete for good');
  await screen.findByText('Your account has been deleted.');
  expect(screen.queryByText('Retry')).toBeNull();
});

test('neither a stalled deletion, nor its Retry or its screen, reaches whoever signs in next', async () => {
  const [first, next] = [await newPerson(), await newPerson()];
  const release = holdNext('DELETE /me');
  renderApp('/settings', { as: first });
  await tap('Delete account');
  await tap('Delete for good');
  await tap('Sign out');
  await answer('Sign out?', 'Sign out');
  await screen.findByText('Sign in or join');
  await act(() => beginSession(next.token));
  await screen.findByRole('tab', { name: 'Discover' });

  await act(async () => release(timeOut));
  expect(screen.queryByText('Retry')).toBeNull();
  expect(getPathname()).toBe('/');
  expect(requests('DELETE /me')).toHaveLength(1);
  expect(await next.call('GET', '/me')).toMatchObject({ id: next.id });
});
