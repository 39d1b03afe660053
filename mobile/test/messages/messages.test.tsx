// An activity's messages: what the screen says of each, and where the unread show.
import type { Message, ThreadPage } from '@nearby/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { socket } from '@/api/socket';
import { reloadThread } from '@/data/messages';
import { queriesSaved } from '@/data/savedQueries';
import { inboxTab, openApp, shownBodies } from '../notifications/scene';
import { answer } from '../safety/answer';
import { tap, type } from '../support/actions';
import { setConnected } from '../support/fakes/netInfo';
import { bodies, holdNext, refuse, requests, spoilOnce } from '../support/fakes/network';
import { notificationCentre } from '../support/fakes/notifications';
import { closeApp, navigation, renderApp, restartApp } from '../support/renderApp';
import { hoursFromNow, join, newPerson, publish, type Person } from '../support/server';

const SEND = 'POST /activities/:id/messages';

async function scene(startAt = hoursFromNow(24)) {
  const [ana, tom] = await Promise.all([newPerson(), newPerson({ displayName: 'Tom' })]);
  const activity = await join(tom, await publish(ana, { startAt }));
  const path = `/activities/${activity.id}`;
  return {
    ana,
    tom,
    activity,
    path,
    detail: `/activity/${activity.id}`,
    thread: `/activity/${activity.id}/messages`,
    say: (author: Person, text: string) =>
      author.call<Message>('POST', `${path}/messages`, { text }),
    stored: async () =>
      (await ana.call<ThreadPage>('GET', `${path}/messages`)).items.map(({ text }) => text),
  };
}

async function send(text: string) {
  await type('Message', text);
  await tap('Send');
}

const bubble = (name: RegExp) => screen.findByLabelText(name);
const field = () => screen.getByLabelText('Message');

afterEach(() => jest.restoreAllMocks());

test('a message is sending, then failed, outlasts a closed app, and is sent once', async () => {
  const { tom, thread, stored } = await scene();
  await openApp(thread, tom);
  await screen.findByText('No messages yet');
  expect(screen.queryByText('Running late')).not.toBeOnTheScreen();
  const release = holdNext(SEND);
  await send('<b>Hello</b>');
  await screen.findByText('Sending…');
  release(refuse(503, 'Try again in a moment.'));
  await screen.findByText('Not sent');
  await type('Message', 'And also');

  await restartApp(thread);
  await tap('Send again');
  await bubble(/^You, .*: <b>Hello<\/b>$/);
  expect(screen.getAllByText('<b>Hello</b>')).toHaveLength(1);
  expect(field()).toHaveDisplayValue('And also');
  expect(new Set(requests(SEND).map(({ headers }) => headers['idempotency-key'])).size).toBe(1);
  expect(await stored()).toEqual(['<b>Hello</b>']);
});

test('a refused message stays in the field, and a chip that is tapped twice sends once', async () => {
  const { tom, thread, stored } = await scene(hoursFromNow(1));
  await openApp(thread, tom);
  await send('  ');
  await screen.findByText('Enter the message.');
  await send('x'.repeat(501));
  await screen.findByText('The message can have at most 500 characters.');
  expect(field()).toHaveDisplayValue('x'.repeat(501));
  spoilOnce(SEND, refuse(429, 'You can send 20 messages a minute.', 'too_many_messages'));
  await send('One more');
  await screen.findByText('You can send 20 messages a minute.');
  expect(field()).toHaveDisplayValue('One more');

  const chip = screen.getByLabelText('Running late');
  fireEvent.press(chip);
  fireEvent.press(chip);
  await bubble(/^You, .*: Running late$/);
  expect(await stored()).toEqual(['Running late']);
});

test('a message marks My activities and the detail as unread, until the thread is opened', async () => {
  const { ana, tom, activity, say } = await scene();
  await openApp('/mine', tom);
  await say(ana, 'Bring a coat');
  await say(ana, 'We meet inside');
  await screen.findByLabelText('Unread messages in Sunrise hike');
  const tray = () => notificationCentre.tray.map(({ content }) => content.body);
  await waitFor(() => expect(tray()).toEqual(['Ana: We meet inside']));

  act(() => navigation().navigate('Activity', { id: activity.id }));
  for (const text of ['Latest from Ana, the host', 'We meet inside', 'Unread']) {
    await screen.findByText(text);
  }
  await tap(/^Message the group/);
  await bubble(/^Ana, host, .*: Bring a coat$/);
  await say(ana, 'By the bar');
  await bubble(/: By the bar$/);
  expect(screen.getAllByText('By the bar')).toHaveLength(2);
  await waitFor(async () =>
    expect(await tom.call('GET', '/notifications')).toHaveProperty('unreadCount', 0),
  );

  act(() => navigation().navigate('Settings'));
  fireEvent(await screen.findByRole('switch', { name: 'Messages' }), 'valueChange', false);
  act(() => navigation().popToTop());
  await screen.findByLabelText('Messages in Sunrise hike');
  await say(ana, 'Silently');
  await inboxTab(1);
  expect(shownBodies()).toEqual(['Ana: Bring a coat', 'Ana: We meet inside']);
});

test('a read that began before a message loses nothing, and a reconnect catches up', async () => {
  const { ana, tom, activity, thread, say } = await scene();
  await openApp(thread, tom);
  spoilOnce('GET /activities/:id/messages', async (pass) => {
    const stale = await pass();
    await say(ana, 'Overtaking');
    await bubble(/: Overtaking$/);
    return stale;
  });
  await reloadThread(activity.id);
  await queriesSaved();
  await bubble(/: Overtaking$/);

  socket.disconnect();
  await say(ana, 'Missed');
  socket.connect();
  await bubble(/: Missed$/);
});

test('a thread can be read offline, but no longer by someone who was removed', async () => {
  const { ana, tom, path, thread, say } = await scene();
  async function reopenOffline() {
    await queriesSaved();
    closeApp();
    act(() => setConnected(false));
    renderApp(thread, { as: tom });
  }
  await say(ana, 'The code is 4711');
  await openApp(thread, tom);
  await reopenOffline();
  await bubble(/: The code is 4711$/);

  act(() => setConnected(true));
  await waitFor(() => expect(socket.connected).toBe(true));
  await ana.call('DELETE', `${path}/participants/${tom.id}`);
  await screen.findByText('Messages are for people who have joined this activity.');
  await reopenOffline();
  await screen.findByText(/This loads by itself/);
  expect(screen.queryByText('The code is 4711')).not.toBeOnTheScreen();
});

test('a host reports a guest’s message and deletes it', async () => {
  const { ana, tom, thread, say, stored } = await scene();
  await say(ana, 'Welcome');
  const rude = await say(tom, 'Rude words');
  await openApp(thread, ana);
  fireEvent.press(await bubble(/: Rude words$/));
  await tap(/^Report message/);
  await tap('Harassment', 'radio');
  await tap('Submit');
  await tap('Done');
  expect(bodies('POST /reports')).toMatchObject([{ targetId: tom.id, messageId: rude.id }]);
  fireEvent.press(await bubble(/: Rude words$/));
  await tap('Delete message');
  await answer('Delete this message?', 'Delete');
  await waitFor(() => expect(screen.queryByLabelText(/: Rude words$/)).not.toBeOnTheScreen());
  expect(await stored()).toEqual(['Welcome']);
});

test('a guest is not offered to delete the host’s message', async () => {
  const { ana, tom, thread, say } = await scene();
  await say(ana, 'Welcome');
  await openApp(thread, tom);
  fireEvent.press(await bubble(/^Ana, host, .*: Welcome$/));
  await screen.findByText('Report message');
  expect(screen.queryByText('Delete message')).not.toBeOnTheScreen();
});

test('a guest sends their plan to a friend, and reads why the host cancelled', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const year = new Date().getUTCFullYear() + 1;
  const { ana, tom, path, detail } = await scene(`${year}-01-15T19:00:00Z`);
  await openApp(detail, tom);
  await tap('Send my plan to a friend');
  expect(share.mock.calls[0][0].message?.split('\n')).toEqual([
    'My plan: Sunrise hike',
    'Host: Ana',
    'Place: The viewpoint, Hill Road (38.72230, -9.13930)',
    expect.stringMatching(/^Starts: \w+ 15 Jan \d+, 19:00 Lisbon time$/),
    expect.stringMatching(/^Ends: \w+ 15 Jan \d+, 21:00 Lisbon time$/),
  ]);

  await ana.call('POST', `${path}/cancel`, { reason: 'Storm warning' });
  await screen.findByText('The host says: “Storm warning”');
  expect(screen.queryByText('Send my plan to a friend')).not.toBeOnTheScreen();
});

test('the inbox folds a run of joins, and one tap reads them all', async () => {
  const { ana, activity } = await scene();
  for (const displayName of ['Mei', 'Rui']) await join(await newPerson({ displayName }), activity);
  await openApp('/inbox', ana);
  await inboxTab(3);
  await tap(/^Unread\. Sunrise hike: Rui and 2 others joined\./, 'link');
  await waitFor(async () =>
    expect(await ana.call('GET', '/notifications')).toHaveProperty('unreadCount', 0),
  );
});
