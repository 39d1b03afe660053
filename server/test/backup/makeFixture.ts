// Adds this release's backup to the fixtures that later releases must open. It replaces none.
// Usage: node --import tsx server/test/backup/makeFixture.ts
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { backUp } from '../../src/app/backup/backUp';
import { createLog } from '../../src/platform/log';
import { startServer } from '../../src/app/server';
import { readSettings } from '../../src/platform/settings';
import release from '../../../package.json' with { type: 'json' };
import { fakeClock } from '../support/clock';
import { actOutStory } from './story';

const fixture = path.join(import.meta.dirname, 'fixtures', release.version);
const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'nearby-fixture-'));
const CACHE_DIR = 'node_modules/.cache/nearby';
const settings = readSettings({ DATA_DIR, CACHE_DIR, PORT: '0' }, { local: true });
const [clock, log] = [fakeClock(), createLog('error')];

const server = await startServer(settings, { clock, log, timers: false });
try {
  const story = await actOutStory({ ...server, clock });
  await backUp({ settings, clock, log, report: () => undefined }, `${fixture}.tar.gz`);
  await writeFile(`${fixture}.json`, `${JSON.stringify(story, null, 2)}\n`);
} finally {
  await server.close();
  await rm(DATA_DIR, { recursive: true });
}
