import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { config } from '@/config';
import { signOut } from '@/data/account';
import * as inbox from '@/features/notifications/inbox/useInbox';
import * as review from '@/features/review/useReview';
import { useSession } from '@/store/session';
import { tap, type } from '../support/actions';
import { inputLiftingSheet } from '../support/fakes/bottomSheet';
import { openLink } from '../support/fakes/links';
import { locale } from '../support/fakes/localization';
import { keychain } from '../support/fakes/secureStore';
import { getPathname, navigation, renderApp } from '../support/renderApp';
import { newPerson, newPhone, publish } from '../support/server';

async function requestCode(phone: string) {
  await type('Phone number', phone);
  await tap('Send code');
  await screen.findByText('Enter your code');
}

test('the country follows the device, and a pasted number is never cut', async () => {
  locale.regionCode = 'PT';
  renderApp();
  await tap('Country: Portugal (+351)');
  await type('Search countries', 'usa');
  await tap(/United States/, 'radio');
  await screen.findByRole('button', { name: 'Country: United States (+1)' });

  await type('Phone number', '+1 (201) 555-0123');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+1 201 555 0123');
});

test('a field lifts its sheet above the keyboard while it has the focus', async () => {
  renderApp();
  await tap(/^Country/);
  const field = await screen.findByLabelText('Search countries');
  fireEvent(field, 'focus', { nativeEvent: { target: 7 } });
  expect(inputLiftingSheet()).toBe(7);
  fireEvent(field, 'blur', { nativeEvent: { target: 7 } });
  expect(inputLiftingSheet()).toBeUndefined();
});

test('a landline is refused beside the field, which keeps what was typed', async () => {
  renderApp();
  await type('Phone number', '+44 20 7946 0018');
  await tap('Send code');
  await screen.findByText(/landline/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+44 20 7946 0018');
});

test('a code in Arabic digits signs in, and the link that opened the app survives', async () => {
  const person = await newPerson();
  const app = renderApp('/profile-edit');
  await requestCode(person.phone);
  expect(screen.getByRole('button', { name: /^Resend code in (1:00|0:\d\d)$/ })).toBeDisabled();
  await type('6-digit code', '١٢٣٤٥٦');

  await screen.findByText('Edit profile');
  expect(app.getPathname()).toBe('/profile-edit');
  expect(keychain.items.get('nearby.token')).toBe(useSession.getState().token);
});

test('changing the number and sending it again returns to the code that was sent', async () => {
  renderApp();
  await requestCode(newPhone());
  await tap('Change number');
  await tap('Send code');
  await type('6-digit code', '123456');
  await screen.findByText('Who are you?');
});

test('the fifth wrong code shows the 15-minute lock', async () => {
  renderApp();
  await requestCode(newPhone());
  for (const digit of '1234') {
    await type('6-digit code', digit.repeat(6));
    await screen.findByRole('alert');
  }
  await type('6-digit code', '555555');
  await screen.findByText('Try again in 15 minutes.');
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('a keychain that cannot be read leads to sign-in', async () => {
  keychain.broken = true;
  renderApp();
  await screen.findByText('Sign in or join');
});

test('a token that the server does not know leads to sign-in, and is forgotten', async () => {
  renderApp('/', { as: { token: 'a-token-from-long-ago' } });
  await screen.findByText('Please sign in again.');
  await waitFor(() => expect(keychain.items.size).toBe(0));
});

test('signing out ends the session on the server, and the next person starts at Discover', async () => {
  const person = await newPerson();
  const app = renderApp('/profile-edit', { as: person });
  await screen.findByText('Edit profile');

  await act(signOut);

  await screen.findByText('Sign in or join');
  await waitFor(() => expect(person.call('GET', '/me')).rejects.toThrow('401'));
  await requestCode((await newPerson()).phone);
  await type('6-digit code', '123456');
  await screen.findByRole('tab', { name: 'Discover', selected: true });
  expect(app.getPathname()).toBe('/');
});

const stack = () =>
  navigation()
    .getState()
    .routes.map(({ name }) => name);

test('a link that arrives during sign-in is followed, with Discover beneath it', async () => {
  renderApp();
  await requestCode((await newPerson()).phone);
  act(() => openLink('nearby://settings/blocked'));
  await type('6-digit code', '123456');
  await screen.findByRole('heading', { name: 'Blocked people' });
  await tap('Back');
  expect(getPathname()).toBe('/');
});

test('a shared https link opens its activity, after sign-in has offered the rules', async () => {
  const host = await newPerson();
  const [first, second] = [await publish(host), await publish(host)];
  renderApp();
  act(() => openLink(`https://nearby.example/a/${first.id}/`));
  await screen.findByText('Sign in to join Sunrise hike');

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await tap('Privacy policy', 'link');
  expect(openURL).toHaveBeenLastCalledWith(`${config.serverUrl}/privacy`);
  expect(screen.getByText(/18 or older, and accept these rules/)).toBeOnTheScreen();

  await requestCode(host.phone);
  await type('6-digit code', '123456');
  await waitFor(() => expect(getPathname()).toBe(`/activity/${first.id}`));
  act(() => openLink(`https://nearby.example/a/${second.id}?from=chat`));
  await waitFor(() => expect(getPathname()).toContain(`/activity/${second.id}`));
});

test('a link to a tab returns to it, and an unknown link leads on to Discover', async () => {
  renderApp('/settings', { as: await newPerson() });
  await screen.findByRole('heading', { name: 'Settings' });
  act(() => openLink('nearby://mine/past'));
  await waitFor(() => expect(getPathname()).toBe('/mine/past'));
  expect(stack()).toEqual(['Tabs']);

  act(() => openLink('nearby://no/such/page'));
  await tap('Go to Discover');
  await screen.findByRole('tab', { name: 'Discover', selected: true });
  expect(stack()).toEqual(['Tabs']);
});

test('a screen that throws leaves a way on: another try, back, or the other tabs', async () => {
  const fail = () => {
    throw new Error('Broken');
  };
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(inbox, 'useInbox').mockImplementation(fail),
    jest.spyOn(review, 'useReview').mockImplementation(fail),
  ];
  try {
    renderApp('/activity/any/review', { as: await newPerson() });
    await screen.findByText('Something went wrong');
    await tap('Go back');
    await tap('Inbox', 'tab');
    await screen.findByText('Something went wrong');
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  await tap('Try again');
  await screen.findByRole('heading', { name: 'Inbox' });
});

test('a link names its activity at sign-in, and outlasts leaving setup', async () => {
  const { id } = await publish(await newPerson());
  renderApp(`/activity/${id}`);
  await screen.findByText('Sign in to join Sunrise hike');
  await requestCode(newPhone());
  await type('6-digit code', '123456');
  await tap('Leave setup');
  await tap(/^Sign out/);

  await screen.findByText('Sign in to join Sunrise hike');
  await requestCode((await newPerson()).phone);
  await type('6-digit code', '123456');
  await screen.findByRole('button', { name: 'Join' });
});
