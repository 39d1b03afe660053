// Records this release's data and answers, for later releases to open. It replaces no fixture.
// Usage: node --import tsx server/test/upgrade/makeFixture.ts
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { backUp } from '../../src/app/backup/backUp';
import { createLog } from '../../src/platform/log';
import { mediaFolder } from '../../src/model/media/mediaStore';
import { startServer } from '../../src/app/server';
import { readSettings } from '../../src/platform/settings';
import project from '../../../package.json' with { type: 'json' };
import { fakeClock } from '../support/clock';
import { ask } from './answers';
import { actOutHistory } from './history';
import { FIXTURES, migrationStatements, type Recording } from './releases';
import { type Stage, stageOn } from './stage';

const NEAR = 'lat=52.52&lon=13.405';
const OWN_LISTS = [
  '/me/activities?when=upcoming',
  '/me/activities?when=past',
  '/blocks',
  '/alerts',
];
const PLACES = ['cafe+zwiebel', 'probenstrasse+12a', 'probenstrasse', 'gull+park'];

async function questionsFor({ people, ids }: Stage) {
  const everyone = Object.keys(people);
  const nameOf = (id: string) => Object.keys(ids).find((name) => ids[name] === id);
  const { db } = server.context.database;
  const users = await db.selectFrom('users').select('id').execute();
  const activities = await db.selectFrom('activities').select(['id', 'hostId']).execute();
  return [
    ...everyone.map((name) => `${name} /me`),
    ...['hana', 'ben', 'zoe', 'omar', 'rita'].flatMap((name) =>
      [...OWN_LISTS, '/notifications?limit=100', '/activities/<quiz>/reviews'].map(
        (route) => `${name} ${route}`,
      ),
    ),
    ...users.map(({ id }) => `onlooker /users/<${nameOf(id)}>`),
    ...activities
      .filter(({ id }) => nameOf(id))
      .map(({ id, hostId }) => `${nameOf(hostId)} /activities/<${nameOf(id)}>`),
    ...[NEAR, `${NEAR}&sort=nearest`, 'scope=global'].map((q) => `onlooker /activities?${q}`),
    ...PLACES.map((q) => `onlooker /places?q=${q}&${NEAR}&limit=1`),
    'onlooker /places/reverse?lat=52.53&lon=13.42',
    'hana /activities/<weekly>/messages',
    'ben /activities/<weekly>',
    'rita /users/<zoe>',
    'zoe /activities/<restored>',
    'moderator /moderation/reports',
    'moderator /moderation/actions',
    ...(await readdir(mediaFolder(settings))).map((file) => `nobody /media/${file}`),
  ];
}

const fixture = path.join(FIXTURES, project.version);
const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'nearby-fixture-'));
const CACHE_DIR = 'node_modules/.cache/nearby';
const webhook = createServer((_request, response) => response.end()).unref();
await once(webhook.listen(0, '127.0.0.1'), 'listening');
const PUSH_WEBHOOK_URL = `http://127.0.0.1:${webhook.address().port}/`;
const settings = readSettings(
  { DATA_DIR, CACHE_DIR, PUSH_WEBHOOK_URL, PORT: '0' },
  { local: true },
);
const [clock, log] = [fakeClock(), createLog('error')];

const server = await startServer(settings, { clock, log, timers: false });
try {
  const stage = stageOn(server, clock);
  await actOutHistory(stage);
  await backUp({ settings, clock, log, report: () => undefined }, `${fixture}.tar.gz`);
  const recording: Recording = {
    now: clock.now().toISOString(),
    pglite: project.dependencies['@electric-sql/pglite'],
    migrations: migrationStatements,
    ids: stage.ids,
    people: stage.people,
    answers: await ask(server.url, stage, await questionsFor(stage)),
  };
  await writeFile(`${fixture}.json.gz`, gzipSync(JSON.stringify(recording, null, 1), { level: 9 }));
} finally {
  await server.close();
  await rm(DATA_DIR, { recursive: true });
}
