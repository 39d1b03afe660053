import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { accountKey } from '@/store/accountStorage';
import { tap } from '../support/actions';
import { refuse, requests, spoilOnce } from '../support/fakes/network';
import { keychain } from '../support/fakes/secureStore';
import { renderApp } from '../support/renderApp';
import { newPerson } from '../support/server';

afterEach(() => jest.restoreAllMocks());

test('deleting asks first, stays signed in on a failure, and then empties the device', async () => {
  const me = await newPerson();
  spoilOnce('DELETE /me', refuse(503, 'Try again in a moment.'));
  renderApp('/settings', { as: me });
  await tap('Delete account');
  await screen.findByText(/This cannot be undone/);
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
