// A backup is a gzipped tar file: the manifest, photos, batches of rows, and a checksum of them all.
import { createHash } from 'node:crypto';
import { z } from 'zod';

export const FORMAT = 'nearby-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY = 'manifest.json';
export const CHECKSUM_ENTRY = 'checksum';
/** One entry at a time is held in memory. */
export const MAX_ENTRY_BYTES = 64 << 20;

export const PHOTO_FILE = /^[\w-]+\.jpg$/;

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  version: z.number(),
  createdAt: z.iso.datetime(),
  /** The migrations that had run, which is the schema's version. */
  migrations: z.array(z.string()).min(1),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  sequences: z.array(z.object({ name: z.string(), value: z.string().regex(/^-?\d+$/) })),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface Entry {
  name: string;
  bytes: Buffer;
}

export const photoEntry = (file: string) => `photos/${file}`;

/** It holds a JSON array of rows, each an array of its values in PostgreSQL's text form. */
export const rowsEntry = (tableIndex: number, batch: number) => `rows/${tableIndex}-${batch}.json`;

/** What an entry holds. Undefined for any name that a backup would not have. */
export function contentOf(name: string) {
  const file = /^photos\/(.*)$/.exec(name)?.[1];
  if (file && PHOTO_FILE.test(file)) return { file };
  const tableIndex = /^rows\/(\d+)-\d+\.json$/.exec(name)?.[1];
  return tableIndex ? { tableIndex: Number(tableIndex) } : undefined;
}

/** Covers each entry's name, size, content and place. */
export function runningChecksum() {
  const hash = createHash('sha256');
  return {
    add: ({ name, bytes }: Entry) => void hash.update(`${name}\n${bytes.length}\n`).update(bytes),
    finish: () => hash.digest('hex'),
  };
}

export interface Summary {
  createdAt: string;
  rowsByTable: Record<string, number>;
  photoFiles: number;
}

export const summaryOf = ({ createdAt, tables }: Manifest, photoFiles: number): Summary => ({
  createdAt,
  rowsByTable: Object.fromEntries(tables.map(({ name, rows }) => [name, rows])),
  photoFiles,
});
