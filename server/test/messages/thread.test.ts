// Writing, reading and hearing messages, and what blocks, moderation and deletion do to them.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { newModerator, report } from '../safety/support';
import { succeeded, testServer, type Person } from '../support';
import { allPages, idsOf, inboxOf, outcome, tally } from '../support/scene';
import { messageEntries, threadScene } from './support';

const server = await testServer();
const { clock, db } = server;

const block = (blocker: Person, { id }: Person) =>
  succeeded(blocker.post('/blocks', { userId: id }));
const quotesFor = async (person: Person) =>
  (await messageEntries(person)).map(({ message }) => message);
const GONE = ['This message is no longer available.'];

describe('sending', () => {
  test('everyone reads and hears one order, also of messages sent at once', async () => {
    const { host, guests, thread, say, pinnedFor } = await threadScene(server);
    const listener = await server.connect(guests[0]);
    await Promise.all([host, ...guests].flatMap((person) => [say(person, 'A'), say(person, 'B')]));
    await say(host, 'Inside the kiosk');
    const last = await say(guests[1], '  <b>On my way</b>\r\n\u202e🥾 ');

    expect(last).toEqual({
      id: expect.any(String),
      text: '<b>On my way</b>\n🥾',
      author: { id: guests[1].id, displayName: 'Alex', photoUrl: null },
      isByHost: false,
      createdAt: expect.any(String),
    });
    const read = await allPages(host, thread);
    expect(new Set(read.map(({ createdAt }) => createdAt)).size).toBe(8);
    expect(read[0]).toEqual(last);
    const heard = await listener.waitFor('message.created', 8);
    const byTime = (a, b) => b.createdAt.localeCompare(a.createdAt);
    expect(heard.map(({ message }) => message).sort(byTime)).toEqual(read);
    expect(await pinnedFor(guests[0])).toBe('Inside the kiosk');
  });

  test('a retry makes one message, whose key only its author learns', async () => {
    const { host, guests, thread, say, send, textsFor } = await threadScene(server);
    const [own, other] = await Promise.all([host, guests[0]].map(server.connect));
    const [first, second] = await Promise.all([1, 2].map(() => say(host, 'Hello', 'k')));
    expect(second).toEqual(first);
    expect(await outcome(send(host, 'Other words', 'k'))).toBe('409 already_sent');
    expect(await allPages(host, thread)).toEqual([{ ...first, key: 'k' }]);
    expect(await allPages(guests[0], thread)).toEqual([{ ...first, key: undefined }]);
    expect(await own.waitFor('message.created')).toMatchObject([{ message: { key: 'k' } }]);
    expect((await other.waitFor('message.created'))[0].message).not.toHaveProperty('key');

    await succeeded(host.delete(`${thread}/${first.id}`));
    expect(await outcome(send(host, 'Hello', 'k'))).toBe('409 message_deleted');
    expect(await textsFor(host)).toEqual([]);
  });

  test('an empty or overlong one, and the 21st in a minute, are refused with the reason', async () => {
    const { host, send } = await threadScene(server, { guests: 0 });
    const refusal = async (text: string) => (await send(host, text)).body.error.fields.text;
    expect(await refusal(' \n\u200b')).toBe('Enter the message.');
    expect(await refusal('🥾'.repeat(501))).toBe('The message can have at most 500 characters.');

    const elsewhere = `/activities/${(await server.publish(host)).id}/messages`;
    const flood = Array.from({ length: 11 }, () => [
      send(host, '🥾'.repeat(500)),
      host.post(elsewhere, { text: 'Hi' }),
    ]);
    expect(await tally(flood.flat())).toEqual({ 201: 20, '429 too_many_messages': 2 });
    clock.advance(MINUTE_MS);
    expect(await outcome(send(host, 'Again'))).toBe('201');
  });

  test('what a fast clock dated keeps its place, and dates nothing else in the future', async () => {
    const { host, say, textsFor } = await threadScene(server, { guests: 0 });
    clock.advance(HOUR_MS);
    for (const text of ['1', '2']) await say(host, text);
    clock.advance(-HOUR_MS);
    expect((await say(host, '3')).createdAt).toBe(clock.in(3));
    expect(await textsFor(host)).toEqual(['3', '2', '1']);
  });

  test('the inbox holds one entry for a thread, which quotes its latest message', async () => {
    const { activity, host, guests, say } = await threadScene(server);
    await say(guests[1], 'Is it on?');
    await succeeded(guests[0].post('/notifications/read'));
    await say(guests[1], 'Anyone?');
    await say(host, `Yes.\n${'Bring a coat. '.repeat(20)}`);
    await say(guests[0], 'Good');

    const { items, unreadThreads } = await succeeded(guests[0].get('/notifications'));
    expect(items).toMatchObject([{ type: 'message', read: false }]);
    expect(items[0].message).toMatch(/^Hana: Yes\. Bring a coat\. .{70,80}…$/);
    expect(unreadThreads).toEqual([{ id: items[0].id, activityId: activity.id }]);
  });

  test('authors delete their own and the host any, and the pin and the inbox follow', async () => {
    const { host, guests, thread, say, textsFor, pinnedFor } = await threadScene(server);
    const listener = await server.connect(guests[1]);
    await say(host, 'Gate 1');
    const [own, rude, wrong] = [
      await say(guests[0], 'Oops'),
      await say(guests[0], 'Rude'),
      await say(host, 'Gate 9'),
    ];
    const remove = (person: Person, { id }) => outcome(person.delete(`${thread}/${id}`));
    expect(await remove(guests[1], own)).toBe('403 not_author');
    const elsewhere = await server.publish(guests[1]);
    expect(await outcome(guests[1].delete(`/activities/${elsewhere.id}/messages/${own.id}`))).toBe(
      '404 not_found',
    );
    expect([await remove(guests[0], own), await remove(guests[0], own)]).toEqual(['204', '204']);
    for (const message of [rude, wrong]) await remove(host, message);

    expect(await listener.waitFor('thread.changed', 3)).toHaveLength(3);
    expect(await textsFor(guests[1])).toEqual(['Gate 1']);
    expect(await pinnedFor(guests[1])).toBe('Gate 1');
    expect(await quotesFor(guests[1])).toEqual(['Hana: Gate 1']);
  });
});

describe('who hears', () => {
  test('nobody who is removed, waiting or outside, although their socket watches', async () => {
    const { activity, path, host, guests, waiting, say } = await threadScene(server, {
      waiting: 2,
    });
    const people = [guests[0], waiting[1], await server.signUp()];
    const listeners = await Promise.all(people.map(server.connect));
    for (const listener of listeners) await listener.watch(activity.id);
    const alone = await threadScene(server, { guests: 0 });
    await alone.say(alone.host, 'A note to myself');
    await say(host, 'Before');
    await succeeded(host.delete(`${path}/participants/${guests[0].id}`));
    await say(host, 'After');
    await succeeded(host.patch(path, { title: 'The last event' }));

    for (const listener of listeners) await listener.waitFor('activity.updated', 2);
    const heard = listeners.map((one) =>
      one.received('message.created').map((e) => e.message.text),
    );
    expect(heard).toEqual([['Before'], [], []]);
    expect(await Promise.all(people.map(quotesFor))).toEqual([GONE, [], []]);
  });

  test('a blocked pair neither see nor hear each other, and the others read both', async () => {
    const { host, guests, say, textsFor, pinnedFor } = await threadScene(server);
    await say(host, 'Earlier');
    await block(guests[0], host);
    const listeners = await Promise.all([host, guests[0]].map(server.connect));
    await say(host, 'Host');
    await say(guests[0], 'Blocker');
    expect(await quotesFor(guests[0])).toEqual(GONE);
    expect(await quotesFor(host)).toEqual([]);
    await say(guests[1], 'Other');

    const heard = await Promise.all(listeners.map((one) => one.waitFor('message.created', 2)));
    expect(heard.flat().map((e) => e.message.text)).toEqual(['Host', 'Other', 'Blocker', 'Other']);
    expect(await textsFor(guests[0])).toEqual(['Other', 'Blocker']);
    expect(await pinnedFor(guests[0])).toBeUndefined();
    expect(await textsFor(host)).toEqual(['Other', 'Host', 'Earlier']);
    expect(await textsFor(guests[1])).toEqual(['Other', 'Blocker', 'Host', 'Earlier']);
  });
});

describe('moderation', () => {
  test('a report is against the author, and keeps five messages whatever becomes of them', async () => {
    const moderator = await newModerator(server);
    const { activity, path, host, guests, thread, say } = await threadScene(server);
    for (const text of ['1', '2', '3', '4', '5']) await say(guests[1], text);
    const { id: messageId } = await say(host, 'A threat');
    await say(guests[1], 'Later');
    expect(await outcome(report(moderator, host, { messageId }))).toBe('404 not_found');
    expect(await outcome(report(guests[0], guests[1], { messageId }))).toBe('404 not_found');
    expect(await outcome(report(host, activity, { messageId }))).toBe('400 invalid');

    await block(guests[0], host);
    await succeeded(host.delete(`${path}/participants/${guests[0].id}`));
    await succeeded(report(guests[0], activity, { messageId }));
    await succeeded(host.delete(`${thread}/${messageId}`));
    for (const guest of guests) await succeeded(report(guest, host, { messageId }));
    await succeeded(host.delete('/me'));

    const [first, late] = await moderator.reportsOn(host);
    expect(first).toMatchObject({ additions: [], thread: { activityTitle: 'Morning hike' } });
    expect(first.thread?.messages).toMatchObject([
      ...['2', '3', '4', '5'].map((text) => ({ text, authorName: 'Alex', isByReported: false })),
      { text: 'A threat', authorName: 'Hana', isByReported: true },
    ]);
    expect(late.thread?.messages.at(-1)).toMatchObject({ text: 'A threat', isByReported: true });

    await succeeded(moderator.decide(first, 'dismiss'));
    clock.advance(30 * DAY_MS);
    await server.runChores();
    const kept = db.selectFrom('reports').select('id').where('seenThread', 'is not', null);
    expect(idsOf(await kept.execute())).toEqual([late.id]);
  });

  test('for a day, a report also keeps what its author deleted, and nobody else’s', async () => {
    const moderator = await newModerator(server);
    const { host, guests, thread, say } = await threadScene(server);
    const said = [
      await say(host, 'A slur'),
      await say(guests[0], 'Oops'),
      await say(host, 'Worse'),
    ];
    for (const { id } of said) await succeeded(host.delete(`${thread}/${id}`));
    for (const [index, pauseMs] of [DAY_MS - 1, 1].entries()) {
      clock.advance(pauseMs);
      await server.runChores();
      await succeeded(report(guests[index], host, { messageId: said[2].id }));
    }
    const copies = (await moderator.reportsOn(host)).map((one) => one.thread?.messages);
    expect(copies).toMatchObject([[{ text: 'A slur' }, { text: 'Worse' }], [{ text: null }]]);
  });

  test('hiding and suspending take messages from sight until they are undone', async () => {
    const moderator = await newModerator(server);
    const { activity, host, guests, thread, say, send, textsFor } = await threadScene(server);
    await say(guests[0], 'Spam');
    const listener = await server.connect(host);

    const suspension = await moderator.suspend(guests[0]);
    expect([await textsFor(host), await quotesFor(host)]).toEqual([[], GONE]);
    await succeeded(moderator.undo(suspension));
    await listener.waitFor('thread.changed', 2);

    const hiding = await moderator.hide(activity);
    expect(await tally([host.get(thread), send(host, 'Hi')])).toEqual({ '404 not_found': 2 });
    expect(await quotesFor(host)).toEqual(GONE);
    await succeeded(moderator.undo(hiding));
    expect([await textsFor(host), await quotesFor(host)]).toEqual([['Spam'], ['Alex: Spam']]);
  });

  test('deleting an account erases its messages and its reason for cancelling', async () => {
    const { activity, path, host, guests, say, read, textsFor } = await threadScene(server);
    const listener = await server.connect(guests[0]);
    await say(host, 'My number is…');
    await say(guests[0], 'Thanks');
    await succeeded(host.post(`${path}/cancel`, { reason: 'I am in hospital' }));
    await succeeded(host.delete('/me'));

    await listener.waitFor('thread.changed');
    const stored = db.selectFrom('messages').select('text').where('activityId', '=', activity.id);
    expect(await stored.orderBy('createdAt').execute()).toEqual([
      { text: null },
      { text: 'Thanks' },
    ]);
    expect(await textsFor(guests[0])).toEqual(['Thanks']);
    expect((await read(guests[0])).cancelReason).toBe('');
  });
});

test.each([
  ['ended', 26 * HOUR_MS],
  ['was cancelled', 0],
])('a thread closes 24 hours after it %s, and is erased 30 days later', async (event, afterMs) => {
  const { path, host, guests, thread, say, send, textsFor } = await threadScene(server);
  if (!afterMs) await succeeded(host.post(`${path}/cancel`));
  clock.advance(afterMs + DAY_MS - 1);
  await say(host, 'Just in time', 'key');
  clock.advance(1);
  expect((await succeeded(host.get(thread))).closesAt).toBe(clock.in(0));
  expect((await send(host, 'Too late')).body.error).toEqual({
    code: 'thread_closed',
    message: `Messages closed 24 hours after this activity ${event}.`,
  });
  expect(await outcome(send(host, 'Just in time', 'key'))).toBe('201');

  for (const stepMs of [15 * DAY_MS, 15 * DAY_MS - 1]) {
    clock.advance(stepMs);
    await server.runChores();
    expect(await textsFor(guests[0])).toEqual(['Just in time']);
  }
  clock.advance(1);
  await server.runChores();
  expect([await textsFor(guests[0]), await quotesFor(guests[0])]).toEqual([[], []]);
});

describe('notices', () => {
  const latestFor = async (person: Person) => (await inboxOf(person))[0].message;

  test('a reason for cancelling reaches its people, but no outsider and no blocker’s inbox', async () => {
    const { path, host, guests, waiting, read } = await threadScene(server, { waiting: 1 });
    await block(guests[1], host);
    const cancel = (reason: string) => outcome(host.post(`${path}/cancel`, { reason }));
    expect(await cancel('x'.repeat(501))).toBe('400 invalid');
    expect([await cancel(' Storm warning '), await cancel('Another')]).toEqual(['200', '200']);

    for (const person of [guests[0], waiting[0]]) {
      expect(await latestFor(person)).toBe(
        'This activity was cancelled. The host says: “Storm warning”',
      );
      expect((await read(person)).cancelReason).toBe('Storm warning');
    }
    expect(await latestFor(guests[1])).toBe('This activity was cancelled.');
    expect((await read(await server.signUp())).cancelReason).toBe('');
  });

  test('moderators read that reason, and hiding takes it from the inboxes', async () => {
    const moderator = await newModerator(server);
    const { activity, path, host, guests } = await threadScene(server, { guests: 1 });
    await succeeded(host.post(`${path}/cancel`, { reason: 'An insult' }));
    await succeeded(report(guests[0], activity));
    const [open] = await moderator.reportsOn(activity);
    expect(open.reported?.description).toBe('Cancelled: An insult');
    expect(open.current).toEqual(open.reported);
    await succeeded(moderator.decide(open, 'hide'));
    expect(await latestFor(guests[0])).toBe('This activity was cancelled.');
  });

  test('a new description is quoted, except to someone who has blocked the host', async () => {
    const { path, host, guests } = await threadScene(server);
    await block(guests[1], host);
    await succeeded(host.patch(path, { durationMin: 60, description: 'Raining,\nmoved indoors' }));
    expect(await Promise.all(guests.map(latestFor))).toEqual([
      'It now lasts 1 h. The description changed: “Raining, moved indoors”',
      'It now lasts 1 h.',
    ]);
  });

  test('a join shows its guest, unless the host may not see them', async () => {
    const { host, guests } = await threadScene(server);
    await block(guests[1], host);
    expect((await inboxOf(host)).map(({ guest }) => guest)).toEqual([
      undefined,
      { id: guests[0].id, displayName: 'Alex', photoUrl: null },
    ]);
  });
});
