// The clock is a day ahead for a moment, and is then put right.
import { DAY_MS, endOf, HOUR_MS, LIMITS } from '@nearby/core';
import { expect, test } from 'vitest';
import { requestLimit } from '../../src/model/accounts/requestLimit';
import { profileOf, rating, review } from '../reviews/support';
import { newPhone, succeeded, testServer } from '../support';
import { inboxTypes } from '../support/scene';

const { signUp, publish, nobody, clock, context, runChores } = await testServer();

async function whileAhead(work: () => unknown) {
  clock.advance(DAY_MS);
  await work();
  clock.advance(-DAY_MS);
}

test('an activity that it completed is open again, and completes once at its real end', async () => {
  const [host, guest, late] = [await signUp(), await signUp(), await signUp()];
  const activity = await publish(host, { startAt: clock.in(5 * HOUR_MS) });
  const path = `/activities/${activity.id}`;
  const inbox = async () => (await succeeded(guest.get('/notifications'))).items;
  await succeeded(guest.post(`${path}/join`));
  await whileAhead(runChores);

  expect((await succeeded(late.post(`${path}/join`))).status).toBe('published');
  expect((await review(guest, activity, rating(host))).status).toBe(409);
  await runChores();
  expect((await succeeded(late.get('/activities?scope=global'))).items).toMatchObject([
    { id: activity.id },
  ]);
  expect(await inbox()).toEqual([]);
  expect(await profileOf(host)).toMatchObject({ activitiesAttended: 0, activitiesHosted: 0 });

  clock.set(endOf(await succeeded(host.patch(path, { startAt: clock.in(3 * DAY_MS) }))));
  await runChores();
  expect(await inbox()).toMatchObject([{ type: 'reviewPrompt' }, { type: 'edited' }]);
  for (const person of [host, guest, late])
    expect((await profileOf(person)).activitiesAttended).toBe(1);
});

test('a request that it let lapse is open again, and lapses at the real start', async () => {
  const [host, asker] = [await signUp(), await signUp()];
  const { id } = await publish(host, { startAt: clock.in(23 * HOUR_MS), approval: true });
  await succeeded(asker.post(`/activities/${id}/join`));
  await whileAhead(runChores);
  expect(await inboxTypes(asker)).toEqual(['declined']);
  await runChores();
  expect(await inboxTypes(asker)).toEqual([]);
  clock.advance(23 * HOUR_MS);
  await runChores();
  expect(await inboxTypes(asker)).toEqual(['declined']);
});

test('codes and a lock that it dated keep nobody from signing in', async () => {
  const phone = newPhone();
  await whileAhead(async () => {
    await succeeded(nobody.post('/auth/phone', { phone }));
    for (let tries = 0; tries < 5; tries++)
      await nobody.post('/auth/verify', { phone, code: '000000' });
  });
  expect((await nobody.post('/auth/phone', { phone })).status).toBe(200);
  expect((await nobody.post('/auth/verify', { phone, code: '123456' })).status).toBe(200);
});

test('a minute of requests that it began does not last a day', async () => {
  const count = requestLimit(context, 'http');
  await whileAhead(() =>
    Array.from({ length: LIMITS.perAccount.requestsPerMinute }, () => count('someone')),
  );
  expect(() => count('someone')).not.toThrow();
});
