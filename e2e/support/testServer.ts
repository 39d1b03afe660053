// The real server in a throwaway folder, and a second one on its database whose clock is slow, so
// that tests can make activities which have already ended. Prints one JSON line when ready.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { migrations } from '../../server/src/platform/db/migrations';
import { openDatabase } from '../../server/src/platform/db/openDatabase';
import { createLog } from '../../server/src/platform/log';
import { startServer } from '../../server/src/app/server';
import { readSettings } from '../../server/src/platform/settings';
import { PAST_SERVER_LAG_MS } from './api';

const dataDir = await mkdtemp(path.join(tmpdir(), 'nearby-e2e-'));
const { WEB_DIR, CONSOLE_DIR } = process.env;
// One towns index serves every run.
const CACHE_DIR = fileURLToPath(new URL('../../node_modules/.cache/nearby', import.meta.url));
const env = { WEB_DIR, CONSOLE_DIR, CACHE_DIR };
const settings = readSettings(
  { ...env, PORT: '0', DATA_DIR: dataDir, CONTACT_EMAIL: 'help@nearby.example' },
  { local: true },
);
const log = createLog('error', process.stderr);

/** Copying an empty database is several times quicker than creating one. */
async function emptyDatabase() {
  const version = createHash('sha256').update(JSON.stringify(migrations)).digest('hex');
  const template = path.join(CACHE_DIR, `empty-${version.slice(0, 16)}`);
  if (existsSync(template)) return template;
  await mkdir(CACHE_DIR, { recursive: true });
  const draft = await mkdtemp(`${template}-`);
  await (await openDatabase({ dataDir: draft, databaseUrl: undefined }, log)).close();
  // Another worker may have finished first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

await cp(await emptyDatabase(), dataDir, { recursive: true });
const present = await startServer(settings, { log });
const past = await startServer(settings, {
  log,
  database: present.context.database,
  clock: { now: () => new Date(Date.now() - PAST_SERVER_LAG_MS) },
  timers: false,
});
console.log(JSON.stringify({ url: present.url, pastUrl: past.url, dataDir }));

// The pipe on standard input closes when the runner dies, so no server outlives it.
await new Promise((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
  process.stdin.on('end', resolve).resume();
});
await past.close();
await present.close();
await rm(dataDir, { recursive: true });
process.exit(0);
