import { instantAt, toWallTime, type NewActivity } from '@nearby/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tap, type } from '../support/actions';
import { bodies, holdNext, loseAnswer, spoilOnce } from '../support/fakes/network';
import { pick } from '../support/pickers';
import { renderApp, restartApp } from '../support/renderApp';
import {
  activityFields,
  hoursFromNow,
  join,
  newPerson,
  publish,
  publishEnded,
  type Person,
} from '../support/server';
import { draftStore, hostedBy, inDays, openDraftAt } from './drafts';

afterEach(() => jest.restoreAllMocks());

async function withGuests(names: string[], fields?: Partial<NewActivity>) {
  const host = await newPerson();
  const activity = await publish(host, fields);
  const guests: Person[] = [];
  for (const displayName of names) {
    guests.push(await newPerson({ displayName }));
    await join(guests.at(-1)!, activity);
  }
  return {
    host,
    guests,
    id: activity.id,
    read: () => host.call('GET', `/activities/${activity.id}`),
  };
}

it('shows what an edit changes and who is told, and sends only that', async () => {
  const { host, guests, id } = await withGuests(['Tom', 'Mei'], {
    startAt: `${inDays(3)}T12:00:20Z`,
  });
  const app = renderApp(`/host/${id}`, { as: host });
  expect(await screen.findByRole('button', { name: 'Save changes' })).toBeDisabled();
  await tap(/^Time:/);
  await tap('3 h', 'radio');
  await tap('Preview');
  expect(screen.getByText('Was: Lasts 2 h')).toBeOnTheScreen();
  expect(screen.getByText('Tom and Mei will be told about the new time.')).toBeOnTheScreen();

  await tap('Close');
  await tap('Keep editing');
  await tap('Save changes');
  await waitFor(() => expect(app.getPathname()).toBe(`/activity/${id}`));
  expect(bodies('PATCH /activities/:id')).toEqual([{ durationMin: 180 }]);
  expect(await guests[0]!.call('GET', '/notifications')).toMatchObject({
    items: [{ type: 'edited' }],
  });
});

it('keeps spots at the number joined, also when someone joins during the save', async () => {
  const { host, id, read } = await withGuests(['Tom', 'Mei'], { spots: 5 });
  renderApp(`/host/${id}`, { as: host });
  await tap(/^Spots:/);
  await type('Spots', '2');
  expect(screen.getByText(/3 people have joined/)).toBeOnTheScreen();
  await type('Spots', '3');
  await tap('Preview');

  spoilOnce('PATCH /activities/:id', async (pass) => {
    await join(await newPerson(), { id });
    return pass();
  });
  await tap('Save changes');
  await screen.findByText('5 of 8');
  expect(screen.getByText(/4 people have joined/)).toBeOnTheScreen();
  expect(await read()).toMatchObject({ spots: 5, joinedCount: 4 });
});

it.each([
  ['10 minutes before the start', 1 / 6, true],
  ['after the start', -0.5, false],
])('changes the description %s', async (_when, hours, timeCanChange) => {
  const host = await newPerson();
  const { id, startAt } = await host.callInThePast(
    'POST',
    '/activities',
    activityFields({ startAt: hoursFromNow(hours) }),
  );
  renderApp(`/host/${id}`, { as: host });
  expect(
    await screen.findByRole('button', { name: /^Time:/, disabled: !timeCanChange }),
  ).toBeOnTheScreen();
  await tap(/^Title and description:/);
  await type('Description', 'We are by the kiosk.');
  await tap('Preview');
  await tap('Save changes');
  await screen.findByText('Your changes are saved.');
  expect(await host.call('GET', `/activities/${id}`)).toMatchObject({
    description: 'We are by the kiosk.',
    startAt,
  });
});

it('keeps what is changed during a slow save, across a closed app, and saves it without an answer', async () => {
  const { host, id, read } = await withGuests([], { spots: 4 });
  renderApp(`/host/${id}`, { as: host });
  await tap(/^Spots:/);
  await tap('More spots');
  await tap('Preview');
  const release = holdNext('PATCH /activities/:id');
  await tap('Save changes');
  await tap(/^Title and description:/);
  await type('Description', 'Bring water.');
  release();
  await screen.findByText('Saved, apart from what you changed meanwhile.');

  await host.call('PATCH', `/activities/${id}`, { spots: 8 });
  await restartApp(`/host/${id}`);
  spoilOnce('PATCH /activities/:id', loseAnswer);
  await tap('Save changes');
  await screen.findByText('Your changes are saved.');
  expect(await read()).toMatchObject({ spots: 8, description: 'Bring water.' });
});

it('lets nobody but the host edit', async () => {
  const { guests, id } = await withGuests(['Tom']);
  renderApp(`/host/${id}`, { as: guests[0] });
  expect(await screen.findByText('Only its host can edit an activity.')).toBeOnTheScreen();
});

it('removes a guest and cancels, each only after a question', async () => {
  const { host, id, read } = await withGuests(['Tom', 'Mei']);
  renderApp(`/activity/${id}`, { as: host });
  await tap('People, 2 guests');
  await tap('More for Tom');
  await tap('Remove');
  await tap('Yes, remove');
  await screen.findByText('Tom was removed.');
  await tap('Back');

  await tap('Cancel activity');
  expect(screen.getByText('1 person will be told. This cannot be undone.')).toBeOnTheScreen();
  await tap('Keep it');
  expect(await read()).toMatchObject({ status: 'published', joinedCount: 2 });
  await tap('Cancel activity');
  await type('Reason', 'Rain');
  await tap('Yes, cancel it');
  await screen.findByText('Your activity is cancelled.');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen());
  expect(await read()).toMatchObject({ status: 'cancelled', cancelReason: 'Rain' });
});

it('asks before Host again replaces a draft', async () => {
  const { host, id } = await withGuests([]);
  (await openDraftAt('about', {}, host)).app.unmount();
  renderApp(`/activity/${id}`, { as: host });
  await tap('Host again');
  await tap('Keep it');
  expect(draftStore().getState().draft.title).toBe('Coffee walk');

  await tap('Host again');
  await tap('Replace draft');
  await pick('Date', inDays(8));
  await pick('Starts', '12:00');
  await tap('Preview');
  expect(screen.getByRole('button', { name: /^Place: The viewpoint/ })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Title and description: Sunrise hike/ }),
  ).toBeOnTheScreen();
});

it('proposes the same time a week on, and tells last time’s group once', async () => {
  const [host, guest] = [await newPerson(), await newPerson()];
  const startAt = instantAt(`${inDays(-1)}T10:00`, 'Europe/Lisbon').toISOString();
  const { id } = await publishEnded(host, [guest], { startAt });
  renderApp(`/activity/${id}`, { as: host });
  await tap('Host again');
  await tap('Preview');
  await tap('Publish');
  await tap('Tell last time’s group');
  await screen.findByText('Last time’s group has been told.');
  expect(screen.queryByRole('button', { name: 'Tell last time’s group' })).toBeNull();

  const [again] = await hostedBy(host);
  expect(toWallTime(again!.startAt, 'Europe/Lisbon')).toBe(`${inDays(6)}T10:00`);
  expect((await guest.call('GET', '/notifications')).items).toContainEqual(
    expect.objectContaining({ type: 'invited', activityId: again!.id }),
  );
});

it('asks which dates of a series to edit, and which to cancel', async () => {
  const { host, id } = await withGuests([], { repeat: 'weekly' });
  const dates = async () => (await hostedBy(host)).map((date) => `${date.spots} ${date.status}`);
  renderApp(`/activity/${id}`, { as: host });
  for (const [spots, scope] of [
    ['6', 'This and later dates'],
    ['10', /^This date, /],
  ] as const) {
    await tap('Edit');
    await tap(/^Spots:/);
    await tap(spots, 'radio');
    await tap('Preview');
    await tap(scope, 'radio');
    await tap('Save changes');
    await screen.findByText(new RegExp(`of ${spots} spots left`));
  }
  expect(await dates()).toEqual(['10 published', '6 published']);

  await tap('Cancel activity');
  await tap('This and later dates', 'radio');
  await tap('Yes, cancel it');
  await screen.findByText('This and later dates are cancelled.');
  expect(await dates()).toEqual(['10 cancelled', '6 cancelled']);
});

it('lets one person in, says why another cannot be, and declines them', async () => {
  const { host, guests, id } = await withGuests(['Tom', 'Mei'], { approval: true, spots: 2 });
  renderApp('/inbox', { as: host });
  fireEvent.press(await screen.findByText('Mei asked to join.'));
  await tap('Let in Mei');
  await screen.findByText('Sunrise hike · 2 of 2');
  await tap('Let in Tom');
  await screen.findByText('Tom cannot be let in. This activity is full.');
  await tap('More for Tom');
  await tap('Decline');
  await tap('Yes, decline');
  await screen.findByText('Tom was declined.');

  const answers = guests.map(
    async (guest) => (await guest.call('GET', `/activities/${id}`)).viewer,
  );
  expect(await Promise.all(answers)).toMatchObject([{ state: 'removed' }, { state: 'joined' }]);
});
