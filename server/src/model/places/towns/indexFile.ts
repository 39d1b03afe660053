// Keeps the towns index in the cache folder: built once, then read when it is first needed.
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { buildTownIndex } from './buildIndex';
import { townsFile } from './geonames';
import { INDEX_VERSION, type TownIndex } from './townIndex';

interface CacheSettings {
  cacheDir: string;
}

const indexPath = ({ cacheDir }: CacheSettings) =>
  path.join(cacheDir, `towns-${INDEX_VERSION}-${statSync(townsFile()).size}.index`);

async function buildInto(file: string): Promise<TownIndex> {
  await mkdir(path.dirname(file), { recursive: true });
  const bytes = serialize(await buildTownIndex());
  const draft = `${file}.${randomUUID()}.tmp`;
  await writeFile(draft, bytes, { flush: true });
  await rename(draft, file);
  // The built strings are slices that would keep the whole source file in memory.
  return deserialize(bytes) as TownIndex;
}

async function readOrBuild(file: string): Promise<TownIndex> {
  try {
    return deserialize(await readFile(file)) as TownIndex;
  } catch {
    // Missing, cut short, or written by a newer Node.
    return buildInto(file);
  }
}

const loaded = new Map<string, Promise<TownIndex>>();

export function loadTowns(settings: CacheSettings): Promise<TownIndex> {
  let index = loaded.get(settings.cacheDir);
  if (!index) {
    index = readOrBuild(indexPath(settings));
    loaded.set(settings.cacheDir, index);
    index.catch(() => loaded.delete(settings.cacheDir));
  }
  return index;
}

/** For start-up, so that no request has to wait for the build. */
export async function prepareTowns(settings: CacheSettings): Promise<void> {
  if (!existsSync(indexPath(settings))) await loadTowns(settings);
}
