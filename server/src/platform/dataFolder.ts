// Whether DATA_DIR can take writes.
import fs from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import { DiskFullError } from './db/database';

/** The database's log grows 16 MB at a time, and it panics when one of those does not fit. */
const RESERVE_BYTES = 64 * 1024 * 1024;

export function hasRoom(folder: string): boolean {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize >= RESERVE_BYTES;
}

export function assertRoom(folder: string): void {
  if (!hasRoom(folder)) throw new DiskFullError();
}

export async function prepareDataFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, fs.constants.W_OK);
  } catch (cause) {
    const advice =
      'Set DATA_DIR to a folder that this user can write, on a disk that is not read-only.';
    throw new Error(`Cannot write to ${dataDir}. ${advice}`, { cause });
  }
}
