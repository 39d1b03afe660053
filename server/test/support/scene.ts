// An activity with its host, guests and waiting people, and ways to read what became of them.
import type { NewActivity, Notification } from '@nearby/core';
import { succeeded, type Client } from './client';
import type { TestServer } from './server';

export const signUpMany = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.signUp()));

type Cast = Partial<NewActivity> & { guests?: number; waiting?: number };

/** With people waiting, the guests fill it exactly. */
export async function scene(server: TestServer, { guests = 0, waiting = 0, ...fields }: Cast = {}) {
  const host = await server.signUp({ displayName: 'Hana' });
  const activity = await server.publish(host, { ...(waiting && { spots: guests + 1 }), ...fields });
  const path = `/activities/${activity.id}`;
  const cast = {
    guests: await signUpMany(server, guests),
    waiting: await signUpMany(server, waiting),
  };
  for (const guest of cast.guests) await succeeded(guest.post(`${path}/join`));
  for (const person of cast.waiting) await succeeded(person.post(`${path}/waitlist`));

  const read = (viewer: Client = host) => succeeded(viewer.get(path));
  return {
    ...cast,
    host,
    activity,
    path,
    read,
    stateOf: async (viewer: Client) => (await read(viewer)).viewer.state,
    participantIds: async (viewer?: Client) => idsOf((await read(viewer)).participants),
  };
}

export const idsOf = (items: { id: string }[]) => items.map((item) => item.id);

export const inboxOf = async (person: Client): Promise<Notification[]> =>
  (await succeeded(person.get('/notifications?limit=100'))).items;

export const inboxTypes = async (person: Client) =>
  (await inboxOf(person)).map((entry) => entry.type);

/** "200", or "409 full". */
export async function outcome(call: ReturnType<Client['request']>) {
  const { status, body } = await call;
  return status < 300 ? String(status) : `${status} ${body.error.code}`;
}

/** How often each outcome came. */
export async function tally(calls: ReturnType<Client['request']>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.all(calls.map(outcome)))
    counts[result] = (counts[result] ?? 0) + 1;
  return counts;
}

/** Every item of a list, two to a page. */
export async function allPages(person: Client, path: string) {
  const items = [];
  let cursor = '';
  do {
    const page = await succeeded(
      person.get(`${path}${path.includes('?') ? '&' : '?'}limit=2&cursor=${cursor}`),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Only the account's own row, as deletion leaves it. */
export function markDeleted({ db }: TestServer, { id }: { id: string }) {
  const erased = { phone: null, displayName: null, birthDate: null, gender: null, languages: [] };
  return db
    .updateTable('users')
    .set({ ...erased, status: 'deleted' })
    .where('id', '=', id)
    .execute();
}
