// Makes people and activities the way the app does: through the API.
import { DAY_MS, type NewActivity, type Profile } from '@nearby/core';
import type { RunningServer } from '../../src/app/server';
import { accountFor } from '../../src/features/auth/accounts';
import { openSession } from '../../src/model/accounts/sessions';
import { httpClient, succeeded } from './client';

export const BERLIN = { lat: 52.52, lon: 13.405 };

export const PROFILE: Profile = {
  displayName: 'Alex',
  birthDate: '1996-05-01',
  gender: 'woman',
  languages: ['en'],
};

let numbersUsed = 0;

export const newPhone = () => `+1201555${String(1000 + numbersUsed++)}`;

/** On a server under --local. The account has no profile yet, unless the number already had one. */
export async function signInAt(url: string, phone = newPhone()) {
  const nobody = httpClient(url);
  await succeeded(nobody.post('/auth/phone', { phone }));
  const { token, isNew } = await succeeded(nobody.post('/auth/verify', { phone, code: '123456' }));
  const client = httpClient(url, token);
  const { id } = await succeeded(client.get('/me'));
  return { ...client, id: id as string, token: token as string, isNew: isNew as boolean, phone };
}

export type Person = Awaited<ReturnType<typeof signInAt>>;

type Newcomer = Partial<Profile> & { phone?: string };

async function withProfile(
  person: Omit<Person, 'isNew'>,
  profile: Partial<Profile>,
): Promise<Person> {
  await succeeded(person.put('/me', { ...PROFILE, ...profile }));
  return { ...person, isNew: false };
}

export const signUpAt = async (url: string, { phone, ...profile }: Newcomer = {}) =>
  withProfile(await signInAt(url, phone), profile);

/** Sending and checking codes would be most of the work of most tests. */
export async function signUpWithoutCode(
  { url, context }: RunningServer,
  { phone = newPhone(), ...profile }: Newcomer = {},
) {
  const session = await context.database.transact(async (tx) => {
    const { id } = await accountFor(context, tx, phone);
    return { id, token: await openSession(tx.db, id, context.clock.now()) };
  });
  return withProfile({ ...httpClient(url, session.token), ...session, phone }, profile);
}

/** A valid body for POST /activities: in Berlin, a day from `now`, two hours long, four spots. */
export const activityBodyAt = (now: Date, overrides: Partial<NewActivity> = {}): NewActivity => ({
  category: 'outdoors',
  title: 'Morning hike',
  startAt: new Date(now.getTime() + DAY_MS).toISOString(),
  durationMin: 120,
  placeName: 'Neptune Fountain',
  address: 'Rathausstraße 1, Berlin',
  ...BERLIN,
  spots: 4,
  ...overrides,
});
