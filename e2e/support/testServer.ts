// The real server in a throwaway folder, and a second one on its database whose clock is slow, so
// that tests can make activities which have already ended. Prints one JSON line when ready.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLog } from '../../server/src/platform/log';
import { startServer } from '../../server/src/app/server';
import { readSettings } from '../../server/src/platform/settings';
import { CACHE_DIR, migratedTemplate } from '../../server/test/support/templates';
import { PAST_SERVER_LAG_MS } from './api';
import { startPushRelay } from './pushRelay';

const dataDir = await mkdtemp(path.join(tmpdir(), 'nearby-e2e-'));
const { WEB_DIR, CONSOLE_DIR } = process.env;
const pushRelayUrl = await startPushRelay();
const env = { WEB_DIR, CONSOLE_DIR, CACHE_DIR, PUSH_WEBHOOK_URL: pushRelayUrl };
const settings = readSettings(
  { ...env, PORT: '0', DATA_DIR: dataDir, CONTACT_EMAIL: 'help@nearby.example' },
  { local: true },
);
const log = createLog('error', process.stderr);

await cp(await migratedTemplate(), dataDir, { recursive: true });
const present = await startServer(settings, { log });
const past = await startServer(settings, {
  log,
  database: present.context.database,
  clock: { now: () => new Date(Date.now() - PAST_SERVER_LAG_MS) },
  timers: false,
});
console.log(JSON.stringify({ url: present.url, pastUrl: past.url, pushRelayUrl, dataDir }));

// The pipe on standard input closes when the runner dies, so no server outlives it.
await new Promise((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
  process.stdin.on('end', resolve).resume();
});
await past.close();
await present.close();
await rm(dataDir, { recursive: true });
process.exit(0);
