import type { OwnUser } from '@nearby/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useReader } from '@/device/clock';
import { useSession } from '@/store/session';
import { tap, type } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import {
  bodies,
  holdNext,
  loseAnswer,
  refuse,
  spoil,
  spoilOnce,
  hang,
} from '../support/fakes/network';
import { photoLibrary } from '../support/fakes/photoLibrary';
import { pick } from '../support/pickers';
import { renderApp, restartApp } from '../support/renderApp';
import { call, newPerson, newPhone, server } from '../support/server';

async function openSetup() {
  const phone = newPhone();
  await call(`${server.url}/auth/phone`, 'POST', { phone });
  renderApp('/profile-edit', {
    as: await call(`${server.url}/auth/verify`, 'POST', { phone, code: '123456' }),
  });
  await type('Display name', '  Zoë ');
}

const setDevice = (now: string, timeZone: string) =>
  act(() => useReader.setState({ now: Date.parse(now), timeZone }));

test('setup saves every answer though the app closes halfway, with a birth date from before 1970', async () => {
  await openSetup();
  const picker = await pick('Birth date', '1962-08-15');
  expect(picker.minimumDate.getFullYear()).toBeLessThan(1920);
  await tap('Next');
  await screen.findByText('Choose one of these.');
  await tap('Non-binary', 'radio');
  await restartApp('/profile-edit');
  expect(await screen.findByRole('radio', { name: 'Non-binary' })).toBeChecked();
  await tap('Next');
  await screen.findByText('2 of 2');
  await tap('Save profile');
  await screen.findByText('Choose at least one language.');
  await tap('Find another language');
  await type('Search languages', 'CESTINA');
  await tap(/Czech/, 'radio');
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

test('just after midnight in Kolkata, someone who turns 18 tomorrow is refused, and deletes their sign-up', async () => {
  await openSetup();
  await pick('Birth date', '2009-01-07');
  setDevice('2027-01-06T00:30+05:30', 'Asia/Kolkata');
  await tap('Next');
  await screen.findByText('You must be 18 or over to use Nearby.');

  await tap('Leave setup');
  await tap(/^Delete my sign-up/);
  await tap('Delete for good');
  await screen.findByText('Your account has been deleted.');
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

describe('saving an edit', () => {
  async function rename(name: string) {
    const person = await newPerson();
    renderApp('/profile-edit', { as: person });
    await type('Display name', name);
    return async () => (await person.call<OwnUser>('GET', '/me')).displayName;
  }

  test('Retry sends the name as it was corrected, and a lost answer is no failure', async () => {
    const savedName = await rename('Bne');
    spoilOnce('PATCH /me', refuse(503, 'Try again in a moment.'));
    await tap('Save');
    await screen.findByText('Try again in a moment.');
    await type('Display name', 'Ben');
    spoilOnce('PATCH /me', loseAnswer);
    await tap('Retry');
    await screen.findByText('Profile saved.');
    expect(await savedName()).toBe('Ben');
  });

  test('what is typed during a slow save stays in the form, also once the app has closed', async () => {
    const savedName = await rename('Ben');
    const release = holdNext('PATCH /me');
    await tap('Save');
    await type('Display name', 'Benedict');
    release();
    await screen.findByText('Saved, apart from what you changed meanwhile.');
    expect(await savedName()).toBe('Ben');

    await restartApp('/profile-edit');
    await screen.findByText('Your changes from last time are not saved yet.');
    await tap('Save');
    await screen.findByText('Profile saved.');
    expect(await savedName()).toBe('Benedict');
  });

  test('a form that stayed open sends only what was changed on it', async () => {
    const person = await newPerson();
    renderApp('/profile-edit', { as: person });
    await screen.findByDisplayValue('Ana');
    spoil('GET /me', hang);
    await person.call('PATCH', '/me', { displayName: 'A. N.' });
    await tap(/Spanish/, 'checkbox');
    await tap('Save');
    await screen.findByText('Profile saved.');
    expect(bodies('PATCH /me')).toEqual([{ languages: ['en', 'es'] }]);
    expect(useSession.getState().me?.displayName).toBe('A. N.');
  });
});
