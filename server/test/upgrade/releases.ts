// What each release left for later ones: a backup, and its own answers about that data.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { migrations } from '../../src/platform/db/migrations';
import type { Answers, Cast } from './answers';

export const FIXTURES = path.join(import.meta.dirname, 'fixtures');

export interface Recording extends Cast {
  now: string;
  pglite: string;
  migrations: Record<string, readonly string[]>;
  answers: Answers;
}

/** Steps that are functions only fill in rows, so these alone make the schema. */
export const migrationStatements = Object.fromEntries(
  Object.entries(migrations).map(([name, steps]) => [
    name,
    steps.filter((step) => typeof step === 'string'),
  ]),
);

export const releases = readdirSync(FIXTURES)
  .flatMap((name) => /^(.*)\.json\.gz$/.exec(name)?.[1] ?? [])
  .map((version) => {
    const fixture = path.join(FIXTURES, version);
    const recording: Recording = JSON.parse(`${gunzipSync(readFileSync(`${fixture}.json.gz`))}`);
    return { ...recording, version, backup: `${fixture}.tar.gz` };
  });

export type Release = (typeof releases)[number];
