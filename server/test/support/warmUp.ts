// Fills the cache once, before test runners that start together would each do so.
import { prepareTowns } from '../../src/model/places/towns/indexFile';
import { CACHE_DIR, migratedTemplate } from './templates';

await Promise.all([migratedTemplate(), prepareTowns({ cacheDir: CACHE_DIR })]);
