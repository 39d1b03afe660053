// Reads a backup's entries in order, and refuses anything that is not one whole backup.
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import tar from 'tar-stream';
import { migrations } from '../../platform/db/migrations';
import {
  CHECKSUM_ENTRY,
  contentOf,
  type Entry,
  FORMAT_VERSION,
  type Manifest,
  MANIFEST_ENTRY,
  manifestSchema,
  MAX_ENTRY_BYTES,
  runningChecksum,
} from './format';

export type Part =
  | { manifest: Manifest }
  | { file: string; bytes: Buffer }
  | { table: Manifest['tables'][number]; bytes: Buffer };

/** Told how many of the file's bytes have been read. It may throw, to stop the reading. */
type OnRead = (done: number, total: number) => void;

const foreign = (file: string) =>
  new Error(`${file} is not a Nearby backup, or its start is damaged.`);

const damaged = (file: string, cause: string) =>
  new Error(`${file} is damaged or incomplete (${cause}). Copy it again, or use another backup.`);

async function* entriesOf(file: string): AsyncGenerator<Entry & { bytesRead: number }> {
  const source = createReadStream(file);
  const extract = tar.extract();
  // Errors reach the loop below, since the pipeline ends `extract` with them.
  pipeline(source, createGunzip(), extract, () => undefined);
  let begun = false;
  try {
    for await (const entry of extract) {
      begun = true;
      const { name, type, size = 0 } = entry.header;
      if (type !== 'file' || size > MAX_ENTRY_BYTES) throw new Error('an entry of the wrong kind');
      yield { name, bytes: await buffer(entry), bytesRead: source.bytesRead };
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    if (syscall) throw error;
    throw begun ? damaged(file, message) : foreign(file);
  }
}

function readManifest(file: string, { name, bytes }: Entry): Manifest {
  let content: unknown;
  try {
    content = name === MANIFEST_ENTRY && JSON.parse(bytes.toString());
  } catch {
    throw damaged(file, 'its manifest cannot be read');
  }
  const label = manifestSchema.pick({ format: true, version: true }).safeParse(content).data;
  if (!label) throw foreign(file);
  const manifest = manifestSchema.safeParse(content).data;
  const known = Object.keys(migrations);
  if (label.version > FORMAT_VERSION || manifest?.migrations.some((m) => !known.includes(m))) {
    throw new Error(`${file} was made by a newer release. Upgrade Nearby to restore it.`);
  }
  if (!manifest) throw damaged(file, 'its manifest is not complete');
  return manifest;
}

function partOf(file: string, manifest: Manifest, { name, bytes }: Entry): Part {
  const content = contentOf(name);
  if (content?.file) return { file: content.file, bytes };
  const table = manifest.tables[content?.tableIndex ?? -1];
  if (table) return { table, bytes };
  throw damaged(file, `it holds ${JSON.stringify(name)}, which no backup does`);
}

/** The manifest comes first. The parts can be trusted only once the loop over them has ended. */
export async function* readArchive(file: string, onRead: OnRead): AsyncGenerator<Part> {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) throw new Error(`There is no file ${file}.`);
  const checksum = runningChecksum();
  let manifest: Manifest | undefined;
  let whole = false;

  for await (const entry of entriesOf(file)) {
    onRead(entry.bytesRead, stats.size);
    if (whole) throw damaged(file, 'it goes on after its end');
    if (manifest && entry.name === CHECKSUM_ENTRY) {
      whole = entry.bytes.toString() === checksum.finish();
      if (!whole) throw damaged(file, 'its checksum does not match');
      continue;
    }
    checksum.add(entry);
    yield manifest
      ? partOf(file, manifest, entry)
      : { manifest: (manifest = readManifest(file, entry)) };
  }
  if (!whole) throw manifest ? damaged(file, 'its end is missing') : foreign(file);
}
