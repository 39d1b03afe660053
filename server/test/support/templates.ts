// What is slow to make, kept for every test runner and every run: empty embedded databases to copy.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { databaseFolder } from '../../src/platform/db/databaseFolder';
import { openDurablePglite } from '../../src/platform/db/durablePglite';
import { migrations } from '../../src/platform/db/migrations';
import { openDatabase } from '../../src/platform/db/openDatabase';
import { createLog } from '../../src/platform/log';

const ROOT = path.join(import.meta.dirname, '../../..');

/** The towns index is here too. */
export const CACHE_DIR = path.join(ROOT, 'node_modules/.cache/nearby');

async function template(madeFrom: unknown, make: (dataDir: string) => Promise<void>) {
  const version = createHash('sha256').update(JSON.stringify(madeFrom)).digest('hex');
  const folder = path.join(CACHE_DIR, `template-${version.slice(0, 16)}`);
  if (existsSync(folder)) return folder;
  await mkdir(CACHE_DIR, { recursive: true });
  const draft = await mkdtemp(`${folder}-`);
  await make(draft);
  // Another process may have finished first.
  await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
  return folder;
}

/** A data folder whose database has no tables. */
export async function blankTemplate() {
  const sources = [
    'node_modules/@electric-sql/pglite/package.json',
    'server/src/platform/db/durablePglite.ts',
  ];
  const engine = await Promise.all(sources.map((file) => readFile(path.join(ROOT, file), 'utf8')));
  return template(engine, async (dataDir) => {
    await (await openDurablePglite(databaseFolder({ dataDir }))).close();
  });
}

export async function migratedTemplate() {
  const blank = await blankTemplate();
  return template([blank, migrations], async (dataDir) => {
    await cp(blank, dataDir, { recursive: true });
    await (await openDatabase({ dataDir, databaseUrl: undefined }, createLog('warn'))).close();
  });
}
