// Outside the layers, so that it is two folders deep both here and bundled into server/dist.
import { fileURLToPath } from 'node:url';

export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));
