import { copyFile, readdir, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { loadTowns, prepareTowns } from '../../src/model/places/towns/indexFile';
import { scratchFolder } from '../support';
import { CACHE_DIR } from '../support/templates';

test('an index file is left alone at start-up, and built again if it turns out damaged', async () => {
  const { count } = await loadTowns({ cacheDir: CACHE_DIR });
  const cacheDir = await scratchFolder();
  const names = (await readdir(CACHE_DIR)).filter((name) => /^towns-.*\.index$/.test(name));
  const sizes = () =>
    Promise.all(names.map(async (name) => (await stat(path.join(cacheDir, name))).size));
  for (const name of names) {
    await copyFile(path.join(CACHE_DIR, name), path.join(cacheDir, name));
    await truncate(path.join(cacheDir, name), 1000);
  }

  await prepareTowns({ cacheDir });
  expect(Math.max(...(await sizes()))).toBe(1000);

  expect((await loadTowns({ cacheDir })).count).toBe(count);
  expect(Math.max(...(await sizes()))).toBeGreaterThan(1000);
  expect(await readdir(cacheDir)).toHaveLength(names.length);
});
