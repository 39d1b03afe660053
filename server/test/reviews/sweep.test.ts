// Completion: each activity is counted once, and each participant is prompted once.
import { DAY_MS, endOf, type Activity } from '@nearby/core';
import { expect, test } from 'vitest';
import { sweep } from '../../src/features/reviews/sweep';
import { startTestServer, succeeded, testServer, type Person } from '../support';
import { erase, gather, meet, profileOf, setStatus, signUpMany } from './support';

const server = await testServer();
const three = async () => (await signUpMany(server, 3)) as [Person, Person, Person];

async function promptsOf(person: Person) {
  const { items } = await succeeded(person.get('/notifications?limit=100'));
  return (items as { type: string; activityId: string }[])
    .filter(({ type }) => type === 'reviewPrompt')
    .map(({ activityId }) => activityId);
}

async function countsOf(person: Person) {
  const { activitiesAttended, activitiesHosted } = await profileOf(person);
  return [activitiesAttended, activitiesHosted];
}

test('from the end, those who took part are counted, and the sweep prompts them once', async () => {
  const [host, guest, leaver] = await three();
  const activity = await gather(server, host, [guest, leaver]);
  await succeeded(leaver.post(`/activities/${activity.id}/leave`));
  const everyonesCounts = () => Promise.all([host, guest, leaver].map(countsOf));

  server.clock.set(endOf(activity).getTime() - 1);
  await server.runChores();
  expect(await promptsOf(guest)).toEqual([]);
  expect(await countsOf(host)).toEqual([0, 0]);

  server.clock.advance(1);
  const beforeSweep = await everyonesCounts();
  expect(beforeSweep).toEqual([
    [1, 1],
    [1, 0],
    [0, 0],
  ]);
  const socket = await server.connect(guest);
  await server.runChores();
  await server.runChores();

  expect(await everyonesCounts()).toEqual(beforeSweep);
  expect(await Promise.all([host, guest, leaver].map(promptsOf))).toEqual([
    [activity.id],
    [activity.id],
    [],
  ]);
  expect(await socket.waitFor('notification.created')).toMatchObject([{ type: 'reviewPrompt' }]);
  expect(await socket.waitFor('activity.updated')).toEqual([{ activityId: activity.id }]);
  socket.socket.close();
});

test('nobody is prompted without someone to review, or for a cancelled activity', async () => {
  const [host, guest, gone] = await three();
  const cancelled = await gather(server, host, [guest]);
  await succeeded(host.post(`/activities/${cancelled.id}/cancel`));
  await gather(server, host, []);
  await meet(server, host, [gone]);
  await erase(server, gone);
  await server.runChores();

  expect([await promptsOf(host), await promptsOf(guest)]).toEqual([[], []]);
  expect([await countsOf(host), await countsOf(guest)]).toEqual([
    [1, 1],
    [0, 0],
  ]);
});

test('after downtime it prompts while the window is open, and only counts once it has closed', async () => {
  const [host, guest] = await three();
  const closed = await gather(server, host, [guest]);
  server.clock.advance(1000);
  const open = await gather(server, host, [guest]);
  server.clock.set(endOf(closed).getTime() + 7 * DAY_MS);

  await server.runChores();

  expect(await promptsOf(guest)).toEqual([open.id]);
  expect(await countsOf(guest)).toEqual([2, 0]);
});

test('several servers that sweep a backlog together prompt and count exactly once', async () => {
  const hosts = await signUpMany(server, 4);
  const guest = await server.signUp();
  const backlog: Activity[] = [];
  for (const host of hosts) {
    for (let made = 0; made < 10; made += 1) backlog.push(await gather(server, host, [guest]));
  }
  server.clock.set(endOf(backlog[0]!));
  const { env, clock, context } = server;
  // On PostgreSQL it has connections of its own; the embedded database admits only one process.
  const second = await startTestServer({
    env,
    clock,
    ...(!env.DATABASE_URL && { database: context.database }),
  });

  await Promise.all([context, second.context, context, second.context].map(sweep));
  await second.close();

  expect((await promptsOf(guest)).sort()).toEqual(backlog.map(({ id }) => id).sort());
  expect([await countsOf(guest), await countsOf(hosts[0]!)]).toEqual([
    [40, 0],
    [10, 10],
  ]);
});

test('a sweep that fails leaves its work for the next one', async () => {
  const [host, guest] = await three();
  const activity = await meet(server, host, [guest]);
  const inbox = {
    ...server.context.inbox,
    send: () => Promise.reject(new Error('The inbox is down')),
  };

  await expect(sweep({ ...server.context, inbox })).rejects.toThrow('The inbox is down');
  await server.runChores();

  expect(await promptsOf(guest)).toEqual([activity.id]);
  expect(await countsOf(guest)).toEqual([1, 0]);
});

test('a hidden activity is completed when it is restored, and never twice', async () => {
  const [host, guest] = await three();
  const activity = await meet(server, host, [guest]);
  await setStatus(server, activity, 'hidden');
  await server.runChores();
  expect([await promptsOf(guest), await countsOf(guest)]).toEqual([[], [0, 0]]);

  for (let restored = 0; restored < 2; restored += 1) {
    await setStatus(server, activity, 'published');
    expect(await countsOf(guest)).toEqual([1, 0]);
    await server.runChores();
    expect([await promptsOf(guest), await countsOf(guest)]).toEqual([[activity.id], [1, 0]]);
  }
});
