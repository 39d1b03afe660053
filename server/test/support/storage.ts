// A fresh data folder and database, on the engine that this run tests.
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { inject } from 'vitest';
import { administer, urlOfDatabase } from './postgres';
import { blankTemplate, CACHE_DIR, migratedTemplate } from './templates';

const { folder, postgresTemplate } = inject('testRun');

export const onPostgres = postgresTemplate !== undefined;

/** Removed when the run ends. */
export const scratchFolder = () => mkdtemp(path.join(folder, 'data-'));

/** As before a first start: the embedded database has yet to be made, which takes seconds. */
export const untouchedStorage = async () =>
  onPostgres
    ? freshStorage({ migrated: false })
    : { DATA_DIR: await scratchFolder(), CACHE_DIR, DATABASE_URL: '' };

/** The environment variables that lead a server, or the `nearby` command, to the new storage. */
export async function freshStorage({ migrated = true } = {}) {
  const DATA_DIR = await scratchFolder();
  if (!postgresTemplate) {
    await cp(await (migrated ? migratedTemplate() : blankTemplate()), DATA_DIR, {
      recursive: true,
    });
    return { DATA_DIR, CACHE_DIR, DATABASE_URL: '' };
  }
  const name = `${postgresTemplate}_${randomBytes(4).toString('hex')}`;
  await administer(`create database ${name} ${migrated ? `template ${postgresTemplate}` : ''}`);
  return { DATA_DIR, CACHE_DIR, DATABASE_URL: urlOfDatabase(name) };
}
