import { existsSync, writeFileSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { backUp } from '../../src/app/backup/backUp';
import { restore } from '../../src/app/backup/restore';
import { snapshotsFolder } from '../../src/platform/db/snapshot';
import { withSource } from '../../src/app/backup/storage';
import { mediaFolder } from '../../src/model/media/mediaStore';
import { standInWebhook } from '../notifications/standInWebhook';
import {
  freshStorage,
  onPostgres,
  succeeded,
  serverWithOwnStorage,
  untouchedStorage,
} from '../support';
import { actOutStory } from './story';
import { everythingIn, jobOn, newFile } from './support';

// It refuses them, so pushes wait in the database.
const webhook = await standInWebhook();
webhook.answer = (response) => response.writeHead(503).end();
const server = await serverWithOwnStorage({ env: { PUSH_WEBHOOK_URL: webhook.url } });
const { env, db, context } = server;
const story = await actOutStory(server);
const besides = (file: string) => readdir(path.dirname(file));

test('a backup of a running server carries every table, in a file for its owner alone', async () => {
  const before = await everythingIn(db);
  const empty = Object.keys(before.rows).filter((table) => before.rows[table]?.length === 0);
  expect(empty, 'Add these tables to the story').toEqual([]);

  const operators = path.join(env.DATA_DIR, 'backup', 'snapshots');
  await mkdir(operators, { recursive: true });
  const file = path.join(operators, 'my backup.tar.gz');
  await backUp(jobOn(env), file);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect(await besides(file)).toEqual([path.basename(file)]);
  expect(existsSync(snapshotsFolder(context.settings))).toBe(false);

  // Its photos may be in place already, even half-written.
  const target = jobOn(await freshStorage());
  const photo = path.join(mediaFolder(target.settings), path.basename(story.photoUrl));
  await cp(mediaFolder(context.settings), mediaFolder(target.settings), { recursive: true });
  writeFileSync(photo, 'half');
  await restore(target, file);
  expect(await withSource(target, everythingIn)).toEqual(before);
  expect(await readFile(photo)).toEqual(await context.media.read(story.photoUrl));
});

test('a backup shows one instant, while requests go on being served', async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  let published = 0;
  async function write() {
    const { id } = await server.publish(host, { title: `Walk ${++published}` });
    await succeeded(guest.post(`/activities/${id}/join`));
    await succeeded(host.post(`/activities/${id}/cancel`));
    server.clock.advance(1000);
  }
  await write();
  if (!onPostgres) {
    // Writes that reach the data files after these have first been copied.
    const connection = db.connection.bind(db);
    vi.spyOn(db, 'connection').mockReturnValueOnce({
      execute: async (work) => {
        await write();
        await sql`checkpoint`.execute(db);
        return connection().execute(work);
      },
    } as ReturnType<typeof connection>);
  }

  const file = await newFile();
  let done = false;
  const saving = backUp(jobOn(env), file).finally(() => (done = true));
  while (onPostgres && !done) await write();
  const { rowsByTable } = await saving;

  const target = jobOn(await freshStorage());
  await restore(target, file);
  const restored = await withSource(target, everythingIn);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    expect(restored.rows[table], table).toHaveLength(rows);
  }
  if (!onPostgres) expect(restored).toEqual(await everythingIn(db));
  expect(published).toBeGreaterThan(1);
});

test('a backup replaces no file, not even one that appears while it runs', async () => {
  const file = await newFile();
  const appear = () => writeFileSync(file, 'mine');
  await expect(backUp(jobOn(env, appear), file)).rejects.toThrow('already exists');
  await expect(backUp(jobOn(env), file)).rejects.toThrow('already exists');
  expect(await readFile(file, 'utf8')).toBe('mine');
  expect(await besides(file)).toHaveLength(1);
  await expect(backUp(jobOn(env), `${file}s/a`)).rejects.toThrow('There is no folder');
});

test('a backup that fails halfway leaves nothing', async () => {
  const file = await newFile();
  const failing = jobOn(env, ({ label }) => {
    if (label === 'Saving rows') throw new Error('Stopped.');
  });
  await expect(backUp(failing, file)).rejects.toThrow('Stopped.');
  expect(await besides(file)).toEqual([]);
  expect(existsSync(snapshotsFolder(context.settings))).toBe(false);
});

test('wrong settings do not pass for a good backup', async () => {
  const nothingThere = backUp(jobOn(await untouchedStorage()), await newFile());
  await expect(nothingThere).rejects.toThrow('There is no Nearby data');

  await rm(mediaFolder(context.settings), { recursive: true });
  await expect(backUp(jobOn(env), await newFile())).rejects.toThrow('Set DATA_DIR');

  await mkdir(mediaFolder(context.settings));
  const summary = await backUp(jobOn(env), await newFile());
  expect(summary).toMatchObject({ photoFiles: 0, missingPhotoFiles: 2 });
});
