// Where the embedded database keeps its files.
import path from 'node:path';
import type { Settings } from '../settings';

export const databaseFolder = ({ dataDir }: Pick<Settings, 'dataDir'>) =>
  path.join(dataDir, 'database');
