// Filing reports, and what moderators see of them.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, smallPhotoUrl } from '@nearby/core';
import { expect, test } from 'vitest';
import { PROFILE, succeeded, testServer } from '../support';
import { allPages, inboxOf, outcome, scene, signUpMany, tally } from '../support/scene';
import { newModerator, report, uploadPhoto } from './support';

const server = await testServer();
const moderator = await newModerator(server);

test('the queue is oldest first, with the content and the other reports on the target', async () => {
  const { activity, host } = await scene(server, { description: '<b>Cash</b> only' });
  const reporters = await signUpMany(server, 3);
  for (const [at, reporter] of reporters.entries()) {
    await succeeded(report(reporter, activity, { reason: 'spam', note: ` Note ${at} ` }));
  }
  const [first, ...later] = await moderator.reportsOn(activity);
  const content = {
    name: 'Morning hike',
    description: '<b>Cash</b> only',
    place: 'Neptune Fountain, Rathausstraße 1, Berlin',
    photoUrl: null,
  };
  expect(later.map(({ note }) => note)).toEqual(['Note 1', 'Note 2']);
  expect(first).toMatchObject({
    reporterId: reporters[0].id,
    reporterName: 'Alex',
    reason: 'spam',
    note: 'Note 0',
    createdAt: server.clock.in(0),
    reported: content,
    current: content,
    person: { id: host.id, displayName: 'Hana', status: 'active' },
    activity: { status: 'published', startAt: activity.startAt },
    otherReports: [{ note: 'Note 2' }, { note: 'Note 1' }],
    otherReportCount: 2,
  });
  expect((await moderator.get('/moderation/reports?limit=1')).body.openCount).toBe(3);
});

test('repeating an open report adds nothing; after a decision it is a new one', async () => {
  const [reporter, target] = await signUpMany(server, 2);
  const taps = Array.from({ length: 4 }, () => report(reporter, target));
  expect(await tally(taps)).toEqual({ 204: 4 });
  const [only, ...more] = await moderator.reportsOn(target);
  expect(more).toEqual([]);

  await succeeded(moderator.decide(only, 'dismiss'));
  await succeeded(report(reporter, target));
  expect(await moderator.reportsOn(target)).toMatchObject([
    { otherReports: [{ id: only.id, state: 'dismissed' }] },
  ]);
});

test('a further report adds its reason, note and copy to the open one', async () => {
  const [reporter, target] = await signUpMany(server, 2);
  await succeeded(report(reporter, target, { reason: 'spam' }));
  await succeeded(target.put('/me', { ...PROFILE, displayName: 'I know where you live' }));
  const further = { reason: 'unsafe', note: 'He followed me home.' } as const;
  expect(await tally([1, 2].map(() => report(reporter, target, further)))).toEqual({ 204: 2 });
  expect(await moderator.reportsOn(target)).toMatchObject([
    {
      reason: 'spam',
      reported: { name: 'Alex' },
      additions: [{ ...further, reported: { name: 'I know where you live' } }],
      otherReportCount: 0,
    },
  ]);
});

test('undoing a dismissal reopens the report, with what was added before and since', async () => {
  const [reporter, target] = await signUpMany(server, 2);
  for (const note of ['First', 'Second']) await succeeded(report(reporter, target, { note }));
  const [open] = await moderator.reportsOn(target);
  const dismissal = await succeeded(moderator.decide(open, 'dismiss'));
  expect(await moderator.reportsOn(target)).toEqual([]);
  await succeeded(report(reporter, target, { note: 'Third' }));
  await succeeded(target.delete('/me'));
  const back = await server.signUp({ phone: target.phone });

  expect(await succeeded(moderator.undo(dismissal))).toMatchObject({ action: 'reopen' });
  expect(await outcome(moderator.undo(dismissal))).toBe('409 not_in_force');
  expect(await moderator.reportsOn(back)).toMatchObject([
    { id: open.id, note: 'First', additions: [{ note: 'Second' }, { note: 'Third' }] },
  ]);
});

test('bad reports name their cause, and a note holds 500 characters', async () => {
  const { host, activity } = await scene(server);
  const other = await server.signUp();
  expect(await outcome(report(host, host))).toBe('400 invalid');
  expect(await outcome(report(host, activity))).toBe('400 invalid');
  expect(await outcome(report(other, { id: randomUUID() }))).toBe('404 not_found');
  expect(await outcome(report(other, activity, { targetType: 'user' }))).toBe('404 not_found');
  expect((await report(other, host, { note: '😀'.repeat(501) })).body.error.fields).toEqual({
    note: 'The note can have at most 500 characters.',
  });
  expect(await outcome(report(other, host, { note: '😀'.repeat(500) }))).toBe('204');
});

test('a block in either direction stops no report, and the reported person hears nothing', async () => {
  const { host, activity } = await scene(server);
  const other = await server.signUp();
  await succeeded(host.post('/blocks', { userId: other.id }));
  const reports = [report(other, host), report(other, activity), report(host, other)];
  expect(await tally(reports)).toEqual({ 204: 3 });
  expect([await inboxOf(host), await inboxOf(other)]).toEqual([[], []]);
});

test('a moderator neither sees nor decides what is about themselves', async () => {
  const reported = await newModerator(server);
  const activity = await server.publish(reported);
  for (const target of [reported, activity]) {
    const open = await moderator.openCase(target);
    expect(await reported.reportsOn(target)).toEqual([]);
    expect(await outcome(reported.decide(open, 'dismiss'))).toBe('404 not_found');
  }
  const hiding = await moderator.hide(activity);
  expect(await outcome(reported.undo(hiding))).toBe('404 not_found');
  expect(await allPages(reported, '/moderation/actions')).not.toContainEqual(hiding);
});

test('an account sends 30 a day, also in parallel, and a repeat is never refused', async () => {
  const [reporter, ...hosts] = await signUpMany(server, 5);
  const targets = await Promise.all(
    Array.from({ length: 33 }, (_, at) => server.publish(hosts[at % hosts.length])),
  );
  await succeeded(report(reporter, hosts[0]));
  server.clock.advance(HOUR_MS);
  expect(await tally(targets.map((target) => report(reporter, target)))).toEqual({
    204: 29,
    '429 too_many_reports': 4,
  });
  expect(await outcome(report(reporter, hosts[0]))).toBe('204');
  expect((await report(reporter, hosts[1])).body.error).toMatchObject({
    message: expect.stringContaining('30 reports a day'),
    retryAfterSec: 23 * 3600,
  });
  server.clock.advance(23 * HOUR_MS);
  expect(await outcome(report(reporter, hosts[1]))).toBe('204');
  expect(await outcome(report(reporter, hosts[2]))).toBe('429 too_many_reports');
});

test('an edit hides nothing from moderators, and only they can still fetch a removed photo', async () => {
  const host = await server.signUp({ displayName: 'Rude name' });
  const photoUrl = await uploadPhoto(host);
  await succeeded(host.put('/me', { ...PROFILE, displayName: 'Rude name', photoUrl }));
  const activity = await server.publish(host, { title: 'Rude title' });
  const open = await moderator.openCase(host);
  await moderator.openCase(activity);
  await succeeded(host.put('/me', { ...PROFILE, displayName: 'Nice name', photoUrl: null }));
  await succeeded(host.patch(`/activities/${activity.id}`, { title: 'Nice title' }));

  expect(await moderator.reportsOn(activity)).toMatchObject([
    { reported: { name: 'Rude title' }, current: { name: 'Nice title' } },
  ]);
  for (let weeks = 0; weeks < 2; weeks++) {
    server.clock.advance(20 * DAY_MS);
    expect(await moderator.reportsOn(host)).toMatchObject([
      { reported: { name: 'Rude name' }, current: { name: 'Nice name', photoUrl: null } },
    ]);
  }
  await server.runChores();
  const copyUrl = (await moderator.reportsOn(host))[0].reported?.photoUrl ?? '';
  const served = (url: string) => tally([url, smallPhotoUrl(url)].map((u) => server.nobody.get(u)));
  expect(await served(photoUrl)).toEqual({ '404 not_found': 2 });
  expect(await served(copyUrl)).toEqual({ 200: 2 });
  await succeeded(moderator.decide(open, 'dismiss'));
  server.clock.advance(30 * DAY_MS);
  await server.runChores();
  expect(await served(copyUrl)).toEqual({ '404 not_found': 2 });
});
