// Hosts who choose their guests: asking, letting in, declining, and requests that lapse.
import { HOUR_MS, REQUEST_LAPSED, type NewActivity } from '@nearby/core';
import { expect, test } from 'vitest';
import { PROFILE, succeeded, testServer } from '../support';
import { idsOf, inboxOf, inboxTypes, outcome, scene, signUpMany } from '../support/scene';

const server = await testServer();
const { clock } = server;

async function asked(count: number, fields: Partial<NewActivity> = {}) {
  const cast = await scene(server, { approval: true, ...fields });
  const askers = await signUpMany(server, count);
  for (const person of askers) await succeeded(person.post(`${cast.path}/join`));
  const pathOf = ({ id }: { id: string }) => `${cast.path}/participants/${id}`;
  return {
    ...cast,
    askers,
    letIn: (person: { id: string }) => outcome(cast.host.post(pathOf(person))),
    decline: (person: { id: string }) => outcome(cast.host.delete(pathOf(person))),
  };
}

test('Join asks: the person holds no spot, and the host hears once', async () => {
  const { path, host, askers, read } = await asked(1);
  expect((await askers[0].post(`${path}/leave`)).body.viewer.state).toBe('none');
  for (const call of ['waitlist', 'join']) {
    expect(await askers[0].post(`${path}/${call}`)).toMatchObject({
      status: 200,
      body: { joinedCount: 1, viewer: { state: 'waiting', joinRefusal: null } },
    });
  }
  expect(await inboxOf(host)).toMatchObject([
    { type: 'requested', message: 'Alex asked to join.' },
  ]);
  expect(idsOf((await read()).waiting)).toEqual([askers[0].id]);
});

test('only the host lets people in, in any order, and a free spot signs nobody up', async () => {
  const { path, host, askers, letIn, participantIds } = await asked(2, { spots: 2 });
  expect([await letIn(askers[1]), await letIn(askers[1])]).toEqual(['200', '200']);
  expect(await participantIds()).toEqual([host.id, askers[1].id]);
  expect(await inboxOf(askers[1])).toMatchObject([
    { type: 'promoted', message: 'The host let you in. You are going.' },
  ]);
  expect(await inboxTypes(host)).toEqual(['requested', 'requested']);
  expect(await outcome(askers[0].post(`${path}/join`))).toBe('200');
  expect(await outcome((await server.signUp()).post(`${path}/join`))).toBe('409 full');

  await askers[1].post(`${path}/leave`);
  await host.patch(path, { spots: 5 });
  expect(await participantIds()).toEqual([host.id]);
  expect(await inboxTypes(askers[0])).toEqual([]);
});

test('only guests see the guests and the address, and only the host sees who waits', async () => {
  const { host, askers, letIn, read } = await asked(2, { placeVisibility: 'guests' });
  await askers[1].post('/blocks', { userId: askers[0].id });
  await letIn(askers[0]);
  for (const outsider of [askers[1], await server.signUp()]) {
    const shown = await read(outsider);
    expect(shown).toMatchObject({ joinedCount: 2, blockedPersonGoing: false });
    expect(JSON.stringify(shown)).not.toMatch(new RegExp(`${askers[0].id}|Rathaus`));
  }
  const toGuest = await read(askers[0]);
  expect(idsOf(toGuest.participants)).toEqual([host.id, askers[0].id]);
  expect(toGuest.address).toContain('Rathaus');
  expect(toGuest).not.toHaveProperty('waiting');
});

test('letting in someone whom a guest has blocked warns that guest', async () => {
  const { askers, letIn } = await asked(2);
  await askers[0].post('/blocks', { userId: askers[1].id });
  for (const person of askers) await letIn(person);
  expect(await inboxTypes(askers[0])).toEqual(['blockedJoined', 'promoted']);
});

test('a declined person is told once, and cannot ask again', async () => {
  const { path, askers, decline } = await asked(1);
  expect([await decline(askers[0]), await decline(askers[0])]).toEqual(['200', '200']);
  expect(await inboxOf(askers[0])).toMatchObject([
    { type: 'declined', message: 'The host did not accept your request this time.' },
  ]);
  await askers[0].delete(`${path}/waitlist`);
  for (const call of ['join', 'waitlist']) {
    expect(await outcome(askers[0].post(`${path}/${call}`))).toBe('403 removed');
  }
});

test('an answer marks the host’s entry for that request as read', async () => {
  const { host, askers, letIn, decline } = await asked(3);
  await letIn(askers[0]);
  await decline(askers[2]);
  expect((await inboxOf(host)).map(({ read }) => read)).toEqual([true, false, true]);
});

test('a refused admission gives the reason and changes nothing', async () => {
  const { path, activity, askers, letIn, read } = await asked(4, { spots: 2, languages: ['en'] });
  async function expectRefusal(person: (typeof askers)[number], refusal: string) {
    const before = await read();
    expect(await letIn(person)).toBe(refusal);
    expect([await read(), await inboxOf(person)]).toEqual([before, []]);
  }
  await askers[0].put('/me', { ...PROFILE, languages: ['fr'] });
  await expectRefusal(askers[0], '403 restricted');
  await askers[1].delete(`${path}/waitlist`);
  await expectRefusal(askers[1], '409 not_waiting');
  await letIn(askers[2]);
  await expectRefusal(askers[3], '409 full');
  clock.set(activity.startAt);
  await expectRefusal(askers[3], '409 started');
});

test('turning approval off admits the queue in order', async () => {
  const { path, host, askers, participantIds, stateOf } = await asked(3, { spots: 3 });
  await host.patch(path, { approval: false });
  expect(await participantIds()).toEqual([host.id, askers[0].id, askers[1].id]);
  expect(await inboxTypes(askers[0])).toEqual(['promoted']);
  expect(await stateOf(askers[2])).toBe('waiting');
});

test('without approval too, the host can give a free spot to anyone who waits', async () => {
  const { path, host, guests, waiting, activity, stateOf } = await scene(server, {
    guests: 1,
    waiting: 2,
  });
  clock.set(Date.parse(activity.startAt) - HOUR_MS);
  await guests[0].post(`${path}/leave`);
  await host.post(`${path}/participants/${waiting[1].id}`);
  expect(await Promise.all(waiting.map(stateOf))).toEqual(['waiting', 'joined']);
});

test('a request that is unanswered at the start lapses, and says so once', async () => {
  const [{ activity, askers, letIn, read }, cancelled] = [await asked(2), await asked(1)];
  await letIn(askers[1]);
  await cancelled.host.post(`${cancelled.path}/cancel`);
  clock.set(Date.parse(activity.startAt) - 1);
  await server.runChores();
  expect(await inboxOf(askers[0])).toEqual([]);

  clock.advance(1);
  await server.runChores();
  await server.runChores();
  expect(await inboxOf(askers[0])).toMatchObject([
    { type: 'declined', message: `${REQUEST_LAPSED}.` },
  ]);
  expect((await read(askers[0])).viewer.joinRefusal.message).toBe(REQUEST_LAPSED);
  expect(await inboxTypes(askers[1])).toEqual(['promoted']);
  expect(await inboxTypes(cancelled.askers[0])).toEqual(['cancelled']);
});
