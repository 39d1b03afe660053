// Loads every file in fakes/. Each replaces one native module through jest.mock.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const folder = path.join(__dirname, 'fakes');
for (const file of readdirSync(folder)) require(path.join(folder, file));
