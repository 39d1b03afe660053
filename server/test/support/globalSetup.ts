// Migrates one database for every test file to copy, and removes all the copies afterwards.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { openDatabase } from '../../src/platform/db/openDatabase';
import { createLog } from '../../src/platform/log';
import { administer, urlOfDatabase } from './postgres';
import { migratedTemplate } from './templates';

declare module 'vitest' {
  interface ProvidedContext {
    testRun: { folder: string; postgresTemplate?: string };
  }
}

export default async function setUp(project: TestProject) {
  const folder = await mkdtemp(path.join(tmpdir(), 'nearby-test-'));
  const postgresTemplate =
    project.name === 'server-postgres' ? `nearby_${randomBytes(4).toString('hex')}` : undefined;

  async function tearDown() {
    await rm(folder, { recursive: true, force: true });
    if (!postgresTemplate) return;
    const { rows } = await administer(
      `select datname from pg_database where starts_with(datname, '${postgresTemplate}')`,
    );
    for (const { datname } of rows) await administer(`drop database ${datname} with (force)`);
  }

  try {
    if (postgresTemplate) {
      await administer(`create database ${postgresTemplate}`);
      const databaseUrl = urlOfDatabase(postgresTemplate);
      await (await openDatabase({ dataDir: folder, databaseUrl }, createLog('warn'))).close();
    } else await migratedTemplate();
  } catch (error) {
    await tearDown();
    throw error;
  }
  project.provide('testRun', { folder, postgresTemplate });
  return tearDown;
}
