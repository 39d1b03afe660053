// What a first visit downloads, as the server sends it.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

const WEB = path.join(import.meta.dirname, '../mobile/dist/web');

function gzippedBytes(files: string[]) {
  expect(files).not.toEqual([]);
  return files.reduce((sum, file) => sum + statSync(path.join(WEB, `${file}.gz`)).size, 0);
}

test('the scripts before the map stay under 1 MB, and the icon font under 30 kB', () => {
  const html = readFileSync(path.join(WEB, 'index.html'), 'utf8');
  const files = readdirSync(WEB, { recursive: true, encoding: 'utf8' });
  const scripts = files.filter(
    (file) => file.endsWith('.js') && html.includes(path.basename(file)),
  );

  expect(gzippedBytes(scripts)).toBeLessThan(1_000_000);
  expect(gzippedBytes(files.filter((file) => file.endsWith('.ttf')))).toBeLessThan(30_000);
});
