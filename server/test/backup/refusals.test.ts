import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import tar from 'tar-stream';
import { describe, expect, test } from 'vitest';
import type { Entry, Manifest } from '../../src/app/backup/format';
import { restore } from '../../src/app/backup/restore';
import { withSource } from '../../src/app/backup/storage';
import { writeArchive } from '../../src/app/backup/writeArchive';
import {
  freshStorage,
  onPostgres,
  scratchFolder,
  startTestServer,
  untouchedStorage,
} from '../support';
import { everythingIn, FIRST_RELEASE, jobOn, newFile } from './support';

const good = await readFile(FIRST_RELEASE);
const entries: Entry[] = [];
const extract = tar.extract();
extract.end(gunzipSync(good));
for await (const entry of extract) {
  entries.push({ name: entry.header.name, bytes: await buffer(entry) });
}
const content = entries.slice(0, -1);

function packed(list: (Entry & { type?: 'symlink' })[]) {
  const pack = tar.pack();
  for (const { bytes, ...header } of list) pack.entry(header, bytes);
  pack.finalize();
  return buffer(pack).then(gzipSync);
}

/** With a checksum that matches. */
async function sealed(list: Entry[]) {
  const file = await newFile();
  await writeArchive(file, Readable.from(list));
  return readFile(file);
}

const replacing = (list: Entry[], from: string, to: string) =>
  list.map(({ name, bytes }) => ({
    name,
    bytes: bytes.includes(from) ? Buffer.from(bytes.toString().replaceAll(from, to)) : bytes,
  }));

function withManifest(change: (manifest: Manifest) => object) {
  const manifest = JSON.parse(String(entries[0]?.bytes));
  const bytes = Buffer.from(JSON.stringify({ ...manifest, ...change(manifest) }));
  return sealed([{ name: 'manifest.json', bytes }, ...content.slice(1)]);
}

const named = (name: string) => ({ name, bytes: Buffer.alloc(0) });

async function fileOf(bytes: Uint8Array | string) {
  const file = await newFile();
  await writeFile(file, bytes);
  return file;
}

// These are refused before any database is opened.
describe('a bad file', () => {
  async function expectRefusal(bytes: Uint8Array | string, message: string | RegExp) {
    const DATA_DIR = await scratchFolder();
    await expect(restore(jobOn({ DATA_DIR }), await fileOf(bytes))).rejects.toThrow(message);
    expect(await readdir(DATA_DIR)).toEqual([]);
  }

  const FOREIGN = 'is not a Nearby backup';
  test.each<[string, () => Promise<Buffer> | Buffer | string, string]>([
    ['empty', () => '', FOREIGN],
    ['text', () => 'select 1;', FOREIGN],
    ['other gzipped data', () => gzipSync('select 1;'.repeat(99)), FOREIGN],
    ['another archive', () => packed([named('holiday.jpg')]), FOREIGN],
    ['another format', () => withManifest(() => ({ format: 'other' })), FOREIGN],
    ['a newer format', () => withManifest(() => ({ version: 2, tables: 0 })), 'newer release'],
    [
      'a newer schema',
      () => withManifest(({ migrations }) => ({ migrations: [...migrations, '999-later'] })),
      'newer release',
    ],
    ['edited', () => packed(replacing(entries, 'Picnic', 'Picnik')), 'checksum does not match'],
    ['short of a photo', () => packed(entries.filter((_, i) => i !== 1)), 'checksum does not'],
    ['short of its end', () => packed(content), 'end is missing'],
    ['two backups in one', () => Buffer.concat([good, good]), 'goes on after its end'],
    [
      'holding a link',
      () => packed([...content, { ...named('photos/a.jpg'), type: 'symlink' }]),
      'wrong kind',
    ],
  ])('that is %s is refused', async (_, make, message) => expectRefusal(await make(), message));

  test.each(['photos/../a.jpg', '../a.jpg', '/a.jpg', 'photos/..\\a.jpg', 'rows/99-0.json'])(
    'with an entry named %s is refused',
    async (name) => expectRefusal(await sealed([...content, named(name)]), 'which no backup does'),
  );

  test('that is cut short, or has one bit flipped, anywhere, is refused', async () => {
    // The first ten bytes are gzip's header, which holds nothing of the backup.
    const places = Array.from({ length: 40 }, (_, i) => 10 + Math.floor((i * good.length) / 41));
    for (const at of [...places, good.length - 5, good.length - 1]) {
      const flipped = good.map((byte, index) => (index === at ? byte ^ 4 : byte));
      for (const bytes of [good.subarray(0, at), flipped]) {
        await expectRefusal(bytes, /damaged or incomplete|not a Nearby backup/);
      }
    }
  });
});

test('rows that break the rules are refused, and what came before them is undone', async () => {
  const env = await freshStorage({ migrated: false });
  const before = await withSource(jobOn(env), everythingIn);
  const file = await fileOf(await sealed(replacing(content, '"waiting"', '"queuing"')));
  await expect(restore(jobOn(env), file)).rejects.toThrow('known_state');
  expect(await withSource(jobOn(env), everythingIn)).toEqual(before);
  expect(await readdir(path.join(env.DATA_DIR, 'media'))).toEqual([]);
});

test('storage that is in use, or holds data or other photos, is left as it is', async () => {
  const server = await startTestServer();
  const job = jobOn(server.env);
  await server.signUp();
  const before = await everythingIn(server.db);
  await expect(restore(job, FIRST_RELEASE)).rejects.toThrow(onPostgres ? 'not empty' : 'is using');
  await server.close();
  await expect(restore(job, FIRST_RELEASE)).rejects.toThrow('The database is not empty');
  expect(await withSource(job, everythingIn)).toEqual(before);

  const unused = await untouchedStorage();
  await mkdir(path.join(unused.DATA_DIR, 'media'));
  await writeFile(path.join(unused.DATA_DIR, 'media', 'other.jpg'), 'photo');
  await expect(restore(jobOn(unused), FIRST_RELEASE)).rejects.toThrow('it has other photos');
  expect(await readdir(unused.DATA_DIR, { recursive: true })).toEqual(['media', 'media/other.jpg']);
});
