// Writes entries to a new, owner-only file, which appears under its name only once it is whole.
import { randomBytes } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { constants, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { CHECKSUM_ENTRY, type Entry, MAX_ENTRY_BYTES, runningChecksum } from './format';

const OWNER_ONLY = 0o600;

export function assertNewFile(file: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const folder = path.dirname(file);
  if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
}

async function packAll(pack: tar.Pack, entries: AsyncIterable<Entry>): Promise<void> {
  const checksum = runningChecksum();
  const add = promisify(({ name, bytes }: Entry, done: (error?: Error | null) => void) => {
    pack.entry({ name, mode: OWNER_ONLY }, bytes, done).on('error', done);
  });
  for await (const entry of entries) {
    if (entry.bytes.length > MAX_ENTRY_BYTES) throw new Error(`${entry.name} is too large.`);
    checksum.add(entry);
    await add(entry);
  }
  await add({ name: CHECKSUM_ENTRY, bytes: Buffer.from(checksum.finish()) });
  pack.finalize();
}

export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const draft = `${file}.${randomBytes(4).toString('hex')}.partial`;
  const pack = tar.pack();
  const packing = packAll(pack, entries).catch((error: Error) => pack.destroy(error));
  try {
    await pipeline(
      pack,
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(draft, { flags: 'wx', mode: OWNER_ONLY, flush: true }),
    );
    // Renaming would replace a file that has appeared meanwhile, so the name is claimed first.
    assertNewFile(file);
    await writeFile(file, '', { flag: 'wx', mode: OWNER_ONLY });
    await rename(draft, file);
  } finally {
    await packing;
    await rm(draft, { force: true });
  }
}
