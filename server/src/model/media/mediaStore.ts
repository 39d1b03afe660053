// Where photo files are kept. Several servers share one store by sharing its folder.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from '../../platform/settings';

/** Each file is named by the URL that serves it. */
export interface MediaStore {
  save(url: string, bytes: Buffer): Promise<void>;
  read(url: string): Promise<Buffer | undefined>;
  remove(url: string): Promise<void>;
}

export const mediaFolder = ({ dataDir }: Pick<Settings, 'dataDir'>) => path.join(dataDir, 'media');

export function folderMediaStore(folder: string): MediaStore {
  const fileOf = (url: string) => path.join(folder, path.basename(url));
  return {
    async save(url, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(fileOf(url), bytes, { flush: true });
    },
    read: (url) =>
      readFile(fileOf(url)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ),
    remove: (url) => rm(fileOf(url), { force: true }),
  };
}
