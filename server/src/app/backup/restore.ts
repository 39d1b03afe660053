// Restores a backup into empty storage, all or nothing, and then migrates it to this release.
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { applyMigrations } from '../../platform/db/migrate';
import { folderMediaStore, mediaFolder, type MediaStore } from '../../model/media/mediaStore';
import { type Manifest, PHOTO_FILE, summaryOf } from './format';
import { insertRows, prepareTables, setSequences } from './loadRows';
import { readArchive } from './readArchive';
import { type Job, withTarget } from './storage';

const partsOf = (job: Job, file: string, label: string) =>
  readArchive(file, (done, total) => job.report({ label, done, total }));

/** Reads the whole file before anything is touched. */
async function check(job: Job, file: string) {
  const manifests: Manifest[] = [];
  const photos = new Set<string>();
  for await (const part of partsOf(job, file, 'Checking')) {
    if ('manifest' in part) manifests.push(part.manifest);
    if ('file' in part) photos.add(part.file);
  }
  return { manifest: manifests[0] as Manifest, photos };
}

/** The backup's own photos may be there already, as when only the database is being moved. */
async function photosInPlace(folder: string, photos: Set<string>): Promise<Set<string>> {
  const present = existsSync(folder) ? await readdir(folder) : [];
  if (present.some((name) => PHOTO_FILE.test(name) && !photos.has(name))) {
    throw new Error(`${folder} is not empty: it has other photos. Restore into a new DATA_DIR.`);
  }
  return new Set(present);
}

async function load(job: Job, db: Db, file: string, manifest: Manifest, media: MediaStore) {
  const { tables, rebuild } = await prepareTables(db, manifest);
  for await (const part of partsOf(job, file, 'Restoring')) {
    if ('file' in part && !(await media.read(part.file))?.equals(part.bytes)) {
      await media.save(part.file, part.bytes);
    } else if ('table' in part) {
      const table = tables.find(({ name }) => name === part.table.name);
      if (table) await insertRows(db, table, part.table, part.bytes.toString());
    }
  }
  for (const [index, statement] of rebuild.entries()) {
    await sql.raw(statement).execute(db);
    job.report({ label: 'Indexing', done: index + 1, total: rebuild.length });
  }
  await setSequences(db, manifest);
  await applyMigrations(db);
  return manifest.tables.map(({ name }) => name).filter((n) => !tables.some((t) => t.name === n));
}

export async function restore(job: Job, file: string) {
  const { manifest, photos } = await check(job, file);
  const folder = mediaFolder(job.settings);
  const media = folderMediaStore(folder);
  const inPlace = await photosInPlace(folder, photos);

  return withTarget(job, async (target) => {
    const added: string[] = [];
    const save: MediaStore['save'] = (name, bytes) => {
      if (!inPlace.has(name)) added.push(name);
      return media.save(name, bytes);
    };
    const unknownTables = await target
      .transaction()
      .execute((db) => load(job, db, file, manifest, { ...media, save }))
      .catch(async (error: unknown) => {
        for (const name of added) await media.remove(name);
        throw error;
      });
    // Without it the first searches would be slow. The data is in by now, whatever becomes of it.
    await sql`vacuum analyze`.execute(target).catch((err) => job.log.warn({ err }, 'No vacuum'));
    return { ...summaryOf(manifest, photos.size), unknownTables };
  });
}
