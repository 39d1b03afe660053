// Data stored by a release opens whole. State a change that you mean in intendedChanges.ts.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { restore } from '../../src/app/backup/restore';
import type { Job } from '../../src/app/backup/storage';
import project from '../../../package.json' with { type: 'json' };
import { jobOn } from '../backup/support';
import { trySignIn } from '../safety/support';
import { fakeClock, freshStorage, httpClient, startTestServer, succeeded } from '../support';
import type { TestServer } from '../support';
import { inboxOf, outcome } from '../support/scene';
import { ask, named } from './answers';
import { LOCKED_PHONE, PENDING_PHONE } from './history';
import { INTENDED_CHANGES } from './intendedChanges';
import { migrationStatements, type Release, releases } from './releases';
import { putInPlace, rowsLike, savedIn, sorted } from './rows';

const WAYS = {
  'its database': putInPlace,
  'its backup': (job: Job, { backup }: Release) => restore(job, backup),
};

describe.each(releases)('release $version', (release) => {
  const { ids, people } = release;
  const changes = INTENDED_CHANGES[release.version] ?? [];

  test('left rows in every table', async () => {
    const { manifest } = await savedIn(release);
    expect(manifest.tables.filter(({ rows }) => rows === 0)).toEqual([]);
  });

  test('its migrations have not been edited, and still come first', () => {
    const released = Object.entries(release.migrations);
    expect(Object.entries(migrationStatements).slice(0, released.length)).toEqual(released);
  });

  test('PGlite is still of the minor version that can open its folders', () => {
    const minor = (version: string) => version.split('.', 2);
    expect(minor(project.dependencies['@electric-sql/pglite'])).toEqual(minor(release.pglite));
  });

  describe.each(Object.entries(WAYS))('opening %s', (_way, prepare) => {
    let server: TestServer;
    const as = (name: string) => httpClient(server.url, people[name]!.token);
    beforeAll(async () => {
      const env = await freshStorage({ migrated: false });
      await prepare(jobOn(env), release);
      server = await startTestServer({ env, clock: fakeClock(release.now) });
    });
    afterAll(() => server?.close());

    test('keeps every row and value', async () => {
      const expected = named(release, (await savedIn(release)).tables);
      for (const { rows } of changes) rows?.(expected);
      const found = named(release, await rowsLike(server.db, expected));
      for (const table of Object.keys(expected)) {
        expect.soft(sorted(found[table]), table).toEqual(sorted(expected[table]));
      }
    });

    test('answers everyone as that release did, photos and places included', async () => {
      const expected = structuredClone(release.answers);
      for (const { answers } of changes) answers?.(expected);
      const found = await ask(server.url, release, Object.keys(expected));
      for (const question of Object.keys(expected)) {
        expect.soft(found[question], question).toMatchObject(expected[question]);
      }
    });

    test('honours its codes, locks and barred numbers', async () => {
      const verify = (phone: string) =>
        server.nobody.post('/auth/verify', { phone, code: '123456' });
      expect((await verify(PENDING_PHONE)).status).toBe(200);
      expect((await verify(LOCKED_PHONE)).status).toBe(429);
      await server.runChores();
      for (const name of ['suspended', 'deletedBarred']) {
        expect((await trySignIn(server, people[name]!.phone)).status, name).toBe(403);
      }
      expect((await server.signIn(people.hana!.phone)).id).toBe(ids.hana);
      const returned = await server.signUp({ phone: people.deletedBlocked!.phone });
      expect((await returned.get(`/users/${ids.zoe}`)).status).toBe(404);
    });

    test('goes on from there: the sweep, the waitlist, reviews and a retried Publish', async () => {
      await server.runChores();
      await succeeded(as('ben').post(`/activities/${ids.full}/leave`));
      expect((await inboxOf(as('omar'))).slice(0, 2)).toMatchObject([
        { type: 'promoted', activityId: ids.full },
        { type: 'reviewPrompt', activityId: ids.notYetSwept },
      ]);

      const reviews = [{ revieweeId: ids.omar, stars: 4, tags: ['fun'] }];
      await succeeded(as('hana').post(`/activities/${ids.quiz}/reviews`, { reviews }));
      const omar = await succeeded(as('hana').get(`/users/${ids.omar}`));
      expect(omar).toMatchObject({ trustScore: 56, ratingAvg: 4.5, reviewerCount: 2 });

      const usedKey = { 'idempotency-key': 'edited' };
      const again = as('ben').post('/activities', server.activityBody(), usedKey);
      expect(await outcome(again)).toBe('409 already_published');
    });
  });
});
