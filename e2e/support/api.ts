// Sets a scene through the real HTTP API: people, activities and joins.
// It uses node:http because the screen tests' runtime replaces fetch.
import { randomInt } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ActivityDetail, NewActivity, OwnUser, Point, Profile, SignedIn } from '@nearby/core';

export interface ServerUrls {
  url: string;
  /** The same database behind a clock that is two days slow. */
  pastUrl: string;
}

const HOUR_MS = 3_600_000;
export const PAST_SERVER_LAG_MS = 48 * HOUR_MS;

export const hoursFromNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export const LISBON: Point = { lat: 38.7223, lon: -9.1393 };

export const kmNorthOf = ({ lat, lon }: Point, km: number) => ({ lat: lat + km / 111.195, lon });

/** Throws on anything but success. */
export function call<Body>(url: string, method: string, body?: unknown, token?: string) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body !== undefined && { 'content-type': 'application/json' }),
  };
  return new Promise<Body>((resolve, reject) => {
    const sent = request(url, { method, headers }, (response) => {
      const { statusCode = 0 } = response;
      const answer = statusCode === 204 ? Promise.resolve(void response.resume()) : json(response);
      answer.then((value) => {
        if (statusCode < 300) resolve(value as Body);
        else reject(new Error(`${method} ${url}: ${statusCode} ${JSON.stringify(value)}`));
      }, reject);
    });
    sent.on('error', reject).end(JSON.stringify(body));
  });
}

/** A valid German mobile number. Only `--local` servers see it, and they send no SMS. */
export const newPhone = () => `+491512${randomInt(1_000_000, 10_000_000)}`;

export async function signUp(
  server: ServerUrls,
  profile: Partial<Profile> = {},
  phone = newPhone(),
) {
  await call(`${server.url}/auth/phone`, 'POST', { phone });
  const code = { phone, code: '123456' };
  const { token } = await call<SignedIn>(`${server.url}/auth/verify`, 'POST', code);
  const callerAt =
    (base: string) =>
    <Body = ActivityDetail>(method: string, path: string, body?: unknown) =>
      call<Body>(base + path, method, body, token);

  const person = { token, call: callerAt(server.url), callInThePast: callerAt(server.pastUrl) };
  const user = await person.call<OwnUser>('PUT', '/me', {
    displayName: 'Ana',
    birthDate: `${new Date().getUTCFullYear() - 30}-01-01`,
    gender: 'woman',
    languages: ['en'],
    ...profile,
  });
  return { ...person, id: user.id, phone, user };
}

export type Person = Awaited<ReturnType<typeof signUp>>;

export const activityFields = (fields: Partial<NewActivity> = {}): NewActivity => ({
  category: 'outdoors',
  title: 'Sunrise hike',
  startAt: hoursFromNow(24),
  durationMin: 120,
  placeName: 'The viewpoint',
  address: 'Hill Road',
  ...LISBON,
  spots: 4,
  ...fields,
});

export const publish = (host: Person, fields?: Partial<NewActivity>) =>
  host.call('POST', '/activities', activityFields(fields));

export const join = (guest: Person, activity: { id: string }) =>
  guest.call('POST', `/activities/${activity.id}/join`);

/** An activity that ended about a day ago, with its review window open. */
export async function publishEnded(host: Person, guests: Person[], fields?: Partial<NewActivity>) {
  const body = activityFields({ startAt: hoursFromNow(-25), ...fields });
  const { id } = await host.callInThePast('POST', '/activities', body);
  for (const guest of guests) await guest.callInThePast('POST', `/activities/${id}/join`);
  return host.call('GET', `/activities/${id}`);
}
