// Puts activities straight into the database, in any state, and reads every page of a search.
import { randomUUID } from 'node:crypto';
import { DAY_MS, geohash, searchColumns, type Activity } from '@nearby/core';
import type { Insertable } from 'kysely';
import type { ActivitiesTable } from '../../src/platform/db/tables';
import { succeeded, type Client, type TestServer } from '../support';

export type Fields = Partial<Insertable<ActivitiesTable>>;
type Query = Record<string, string | number | boolean | undefined>;

export async function plant(server: TestServer, hostId: string, list: Fields[]) {
  const now = server.clock.now();
  const rows = list
    .map((fields) => ({
      ...server.activityBody(),
      ...{ description: '', photoUrl: null, ageGroups: [], genders: [], languages: [] },
      ...{ id: randomUUID(), hostId, timezone: 'UTC', joinedCount: 1 },
      ...{ startAt: new Date(now.getTime() + DAY_MS), createdAt: now, updatedAt: now },
      ...fields,
    }))
    .map((row) => ({ ...row, ...searchColumns(row), geohash5: geohash(row, 5) }));
  await server.db.insertInto('activities').values(rows).execute();
  return rows;
}

export const takePart = (
  server: TestServer,
  userId: string,
  activityId: string,
  state = 'joined',
) =>
  server.db
    .insertInto('participations')
    .values({ activityId, userId, state, role: 'guest', turn: 1, joinedAt: server.clock.now() })
    .execute();

export async function clearActivities({ db }: TestServer) {
  for (const table of ['participations', 'activities', 'blocks'] as const) {
    await db.deleteFrom(table).execute();
  }
}

export function searchPath(query: Query, path = '/activities') {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return `${path}?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`;
}

/** Throws if a page that is not the last is short, or a cursor leads to an empty one. */
export async function everyPage(person: Client, query: Query) {
  const found: Activity[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await succeeded(person.get(searchPath({ ...query, cursor })));
    if (nextCursor && items.length !== (query.limit ?? 20)) throw new Error('A page was short.');
    if (cursor && items.length === 0) throw new Error('A cursor led to an empty page.');
    found.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return found;
}

export const idsOf = (list: { id: string }[]) => list.map(({ id }) => id);

export const titlesFound = async (person: Client, query: Query) =>
  (await everyPage(person, query)).map(({ title }) => title);
