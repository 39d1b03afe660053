// A store reviewer's fixed code, on a server that can send no SMS at all.
import { DAY_MS, MINUTE_MS } from '@nearby/core';
import { expect, test } from 'vitest';
import { addReviewer, removeReviewer } from '../../src/features/auth/reviewerAccess';
import { setModerator } from '../../src/features/people/moderatorRole';
import { httpClient, newPhone, succeeded, testServer } from '../support';
import { outcome } from '../support/scene';

const { url, nobody, clock, context, runChores } = await testServer({ local: false });

const ask = (phone: string) => nobody.post('/auth/phone', { phone });
const verify = (phone: string, code: string) => nobody.post('/auth/verify', { phone, code });

async function signIn(phone: string, code: string) {
  await succeeded(ask(phone));
  return httpClient(url, (await succeeded(verify(phone, code))).token);
}

async function newReviewer() {
  const phone = newPhone();
  return { phone, ...(await addReviewer(context, phone)) };
}

test('the code works again and again, after a deletion too, until it is removed', async () => {
  const { phone, code } = await newReviewer();
  await succeeded((await signIn(phone, code)).delete('/me'));
  const reviewer = await signIn(phone, code);
  expect(await outcome(ask(newPhone()))).toBe('503 sms_not_configured');

  await succeeded(ask(phone));
  await removeReviewer(context, phone);
  expect(await outcome(verify(phone, code))).toBe('401 wrong_code');
  expect(await outcome(reviewer.get('/me'))).toBe('401 unauthorized');
});

test('five wrong codes lock it, as they lock any number', async () => {
  const { phone, code } = await newReviewer();
  await succeeded(ask(phone));
  for (let tries = 0; tries < 5; tries++)
    await verify(phone, code === '123456' ? '000000' : '123456');
  expect(await outcome(verify(phone, code))).toBe('429 locked');
  clock.advance(15 * MINUTE_MS);
  expect(await outcome((await signIn(phone, code)).get('/me'))).toBe('200');
});

test('it is never a moderator’s, and its sessions end before it can be', async () => {
  const { phone, code } = await newReviewer();
  const appoint = () => setModerator(context, { phone, isModerator: true });
  clock.advance(30 * DAY_MS - MINUTE_MS);
  const reviewer = await signIn(phone, code);
  await succeeded(ask(phone));
  clock.advance(MINUTE_MS);
  expect(await outcome(verify(phone, code))).toBe('401 wrong_code');
  await expect(appoint()).rejects.toThrow('nearby reviewer remove');

  await runChores();
  await appoint();
  expect(await outcome(reviewer.get('/me'))).toBe('401 unauthorized');
  await expect(addReviewer(context, phone)).rejects.toThrow("a moderator's number");
});
