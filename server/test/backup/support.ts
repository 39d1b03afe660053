// Runs backups in this process, and reads back what a database or a restored server holds.
import path from 'node:path';
import { smallPhotoUrl } from '@nearby/core';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { Job } from '../../src/app/backup/storage';
import type { Db } from '../../src/platform/db/database';
import { createLog } from '../../src/platform/log';
import { readSettings } from '../../src/platform/settings';
import { BERLIN, fakeClock, httpClient, scratchFolder, succeeded } from '../support';
import { startTestServer, type TestServer } from '../support';
import { idsOf, inboxTypes } from '../support/scene';
import { AWKWARD_TEXT, type Story } from './story';

export type Env = Record<string, string>;

export const FIXTURES = path.join(import.meta.dirname, 'fixtures');
export const FIRST_RELEASE = path.join(FIXTURES, '0.1.0.tar.gz');

export const jobOn = (env: Env, report: Job['report'] = () => undefined): Job => ({
  settings: readSettings(env),
  clock: fakeClock(),
  log: createLog('error'),
  report,
});

export const newFile = async () => path.join(await scratchFolder(), 'my backup.tar.gz');

/** Every row with every column, computed ones too, and the indexes and constraints over them. */
export async function everythingIn(db: Db) {
  const read = async (query: string) =>
    (await sql.raw<{ text: string }>(query).execute(db)).rows.map(({ text }) => text).sort();
  const rows: Record<string, string[]> = {};
  for (const name of await read(`select tablename as text from pg_tables
    where schemaname = 'public' and tablename <> 'socket_io_attachments'`)) {
    // `place` is computed with sines, whose last digit differs between the engines.
    rows[name] = await read(`select (to_jsonb(whole) - 'place')::text as text from ${name} whole`);
  }
  const rules = await read(`select indexname as text from pg_indexes where schemaname = 'public'
    union all select conname from pg_constraint
    where connamespace = 'public'::regnamespace and contype <> 'n' and convalidated`);
  return { rows, rules };
}

export async function withServerOn<T>(env: Env, now: string, use: (s: TestServer) => Promise<T>) {
  const server = await startTestServer({ env, clock: fakeClock(now) });
  return use(server).finally(server.close);
}

/** Uses a restored server as the story's people would, with the tokens that they had. */
export async function expectStoryToGoOn(server: TestServer, story: Story) {
  const as = (name: keyof Story['tokens']) => httpClient(server.url, story.tokens[name]);
  const [hana, ben, zoe, mod] = [as('hana'), as('ben'), as('zoe'), as('mod')];
  const { coming, past, photoUrl } = story;
  await server.runChores();

  expect(await succeeded(zoe.get(`/users/${story.hanaId}`))).toMatchObject({
    displayName: 'Hana',
    photoUrl,
    trustScore: 56,
    ratingAvg: 4.5,
    tagCounts: { fun: 2, punctual: 1 },
    activitiesAttended: 1,
  });
  for (const url of [photoUrl, smallPhotoUrl(photoUrl)]) {
    const { width, height } = await sharp((await server.nobody.get(url)).bytes).metadata();
    expect(width / height).toBeCloseTo(8 / 6);
  }

  const near = `lat=${BERLIN.lat}&lon=${BERLIN.lon}`;
  for (const sort of ['soonest', 'nearest']) {
    const { items } = await succeeded(ben.get(`/activities?${near}&sort=${sort}`));
    expect(items.filter(({ repeat }) => !repeat)).toMatchObject([
      { id: coming, description: AWKWARD_TEXT, lat: 52.52 + 1e-13, viewer: { state: 'joined' } },
    ]);
  }
  const { items: places } = await succeeded(ben.get(`/places?q=cafe+zwiebel&${near}`));
  expect(places[0].placeName).toBe('Café Zwiebelfisch');
  const { items: reviewees } = await succeeded(ben.get(`/activities/${past}/reviews`));
  expect(idsOf(reviewees.filter((p: { reviewed: boolean }) => p.reviewed))).toEqual([story.hanaId]);
  expect((await succeeded(zoe.get('/blocks'))).items).toMatchObject([{ displayName: 'Sam' }]);
  const queue = await succeeded(mod.get('/moderation/reports'));
  expect(queue.items).toMatchObject([{ note: 'Not his photo' }]);

  // New entries must come after the restored ones.
  await succeeded(ben.post(`/activities/${coming}/leave`));
  expect(await inboxTypes(zoe)).toEqual(['promoted', 'reviewPrompt']);
  await succeeded(mod.post(`/moderation/reports/${queue.items[0].id}`, { action: 'dismiss' }));
  const log = await succeeded(mod.get('/moderation/actions'));
  expect(log.items).toMatchObject([{ action: 'dismiss' }, { action: 'hide' }]);
  expect((await server.signIn((await succeeded(hana.get('/me'))).phone)).id).toBe(story.hanaId);
}
