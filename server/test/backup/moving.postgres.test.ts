import { expect, onTestFinished, test } from 'vitest';
import { freshStorage, runCommand, scratchFolder, startTestServer } from '../support';
import { actOutStory } from './story';
import { type Env, everythingIn, expectStoryToGoOn, newFile, withServerOn } from './support';

const SAMPLE = '6 accounts, 6 activities and 2 photo files';

async function move(from: Env, to: Env) {
  const file = await newFile();
  const saved = await runCommand(['backup', file], from);
  expect(saved).toMatchObject({ exitCode: 0, stdout: `Saved ${SAMPLE} to ${file}.\n` });
  expect(saved.stderr).toContain('100%');
  const restored = await runCommand(['restore', file], to);
  expect(restored).toMatchObject({ exitCode: 0, stdout: expect.stringContaining(SAMPLE) });
}

test('the commands move a running server from the embedded database to PostgreSQL and back', async () => {
  const postgres = await freshStorage({ migrated: false });
  const embedded = async () => ({ ...postgres, DATA_DIR: await scratchFolder(), DATABASE_URL: '' });
  const [first, last] = [await embedded(), await embedded()];
  const original = await startTestServer({ env: first });
  onTestFinished(original.close);
  const story = await actOutStory(original);
  const before = await everythingIn(original.db);

  await move(first, postgres);
  await withServerOn(postgres, story.now, async (server) => {
    expect(await everythingIn(server.db)).toEqual(before);
    await move(postgres, last);
    await expectStoryToGoOn(server, story);
  });
  await withServerOn(last, story.now, async (server) => {
    expect(await everythingIn(server.db)).toEqual(before);
    await expectStoryToGoOn(server, story);
  });
}, 180_000);
