import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'vitest';
import { restore } from '../../src/app/backup/restore';
import { untouchedStorage } from '../support';
import { expectStoryToGoOn, FIXTURES, jobOn, withServerOn } from './support';

const releases = readdirSync(FIXTURES).flatMap((name) => /^(.*)\.json$/.exec(name)?.[1] ?? []);

test.each(releases)('a backup made by release %s opens', async (release) => {
  const story = JSON.parse(readFileSync(path.join(FIXTURES, `${release}.json`), 'utf8'));
  const env = await untouchedStorage();
  await restore(jobOn(env), path.join(FIXTURES, `${release}.tar.gz`));
  await withServerOn(env, story.now, (server) => expectStoryToGoOn(server, story));
});
