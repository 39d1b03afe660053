// A fresh data folder and database, on the engine that this run tests.
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { inject } from 'vitest';
import { administer, urlOfDatabase } from './postgres';

const { folder, postgresTemplate } = inject('testRun');

// Shared by every test and run, so that what is slow to build is built once.
const CACHE_DIR = path.resolve('node_modules/.cache/nearby');

export const onPostgres = postgresTemplate !== undefined;

/** Removed when the run ends. */
export const scratchFolder = () => mkdtemp(path.join(folder, 'data-'));

/** The environment variables that lead a server, or the `nearby` command, to the new storage. */
export async function freshStorage({ migrated = true } = {}) {
  const DATA_DIR = await scratchFolder();
  if (!postgresTemplate) {
    if (migrated) await cp(path.join(folder, 'template'), DATA_DIR, { recursive: true });
    return { DATA_DIR, CACHE_DIR, DATABASE_URL: '' };
  }
  const name = `${postgresTemplate}_${randomBytes(4).toString('hex')}`;
  await administer(`create database ${name} ${migrated ? `template ${postgresTemplate}` : ''}`);
  return { DATA_DIR, CACHE_DIR, DATABASE_URL: urlOfDatabase(name) };
}
