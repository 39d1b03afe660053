import type { OwnUser } from '@nearby/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useReader } from '@/device/clock';
import { useSession } from '@/store/session';
import { tap, type } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import { photoLibrary } from '../support/fakes/photoLibrary';
import { pick } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { call, newPerson, newPhone, server } from '../support/server';

async function openSetup() {
  const phone = newPhone();
  await call(`${server.url}/auth/phone`, 'POST', { phone });
  renderApp('/profile-edit', {
    as: await call(`${server.url}/auth/verify`, 'POST', { phone, code: '123456' }),
  });
  await type('Display name', '  Zoë ');
  await tap('Next');
}

const setDevice = (now: string, timeZone: string) =>
  act(() => useReader.setState({ now: Date.parse(now), timeZone }));

test('setup saves every answer, with a birth date from before 1970', async () => {
  await openSetup();
  const picker = await pick('Birth date', '1962-08-15');
  expect(picker.minimumDate.getFullYear()).toBeLessThan(1920);
  await tap('Next');
  await tap('Non-binary', 'radio');
  await tap('Next');
  await tap('Next');
  await screen.findByText('Choose at least one language.');
  await tap('Find another language');
  await type('Search languages', 'CESTINA');
  await tap(/Czech/, 'radio');
  await tap('Next');
  await tap('Skip');
  await tap('Save profile');

  await screen.findByText('Edit profile');
  expect(useSession.getState().me).toMatchObject({
    displayName: 'Zoë',
    birthDate: '1962-08-15',
    gender: 'non_binary',
    languages: ['cs'],
    isNew: false,
  });
});

test('just after midnight in Kolkata, someone who turns 18 tomorrow is refused', async () => {
  await openSetup();
  await pick('Birth date', '2009-01-07');
  setDevice('2027-01-06T00:30+05:30', 'Asia/Kolkata');
  await tap('Next');
  await screen.findByText('You must be 18 or over to use Nearby.');
});

test('a birth date is the same day in Los Angeles, and an edit outlasts going offline', async () => {
  const person = await newPerson({ birthDate: '1990-05-01' });
  renderApp('/profile-edit', { as: person });
  await type('Display name', 'Ana Maria');
  setDevice('2027-01-06T20:00-08:00', 'America/Los_Angeles');
  await screen.findByText('Tuesday 1 May 1990');

  act(() => setConnected(false));
  await screen.findByText('You can save when you are back online.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  act(() => setConnected(true));
  await tap('Save');

  await screen.findByText('Profile saved.');
  const saved = await person.call<OwnUser>('GET', '/me');
  expect(saved).toMatchObject({ displayName: 'Ana Maria', birthDate: '1990-05-01' });
});

test('an HDR HEIC file named .jpg goes up as a JPEG of 1600 px, after a retry', async () => {
  const person = await newPerson();
  renderApp('/profile-edit', { as: person });
  await screen.findByText('Edit profile');
  photoLibrary.next = { width: 3024, height: 4032, decodable: false };
  await tap('Add a photo');
  await screen.findByText(/cannot be read as a photo/);

  photoLibrary.next = { width: 3024, height: 4032, hdr: true };
  act(() => setConnected(false));
  await tap('Add a photo');
  await screen.findByText(/cannot be reached/);
  act(() => setConnected(true));
  await tap('Retry');
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  await tap('Save');

  await screen.findByText('Profile saved.');
  expect(photoLibrary.saved).toEqual([{ width: 1200, height: 1600, format: 'jpeg' }]);
  expect((await person.call<OwnUser>('GET', '/me')).photoUrl).toMatch(/^\/media\/.+\.jpg$/);
});
