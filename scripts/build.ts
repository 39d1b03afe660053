// Builds what the `nearby` package ships, each part only if its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { run } from './run';

const TARGETS = [
  {
    name: 'the server',
    workspace: 'server',
    command: 'npm run -s bundle',
    output: 'server/dist',
  },
  {
    name: 'the moderator console',
    workspace: 'console',
    command: 'npm run -s build',
    output: 'console/dist',
  },
  {
    name: 'the app (a minute or two the first time)',
    workspace: 'mobile',
    command: 'npx expo export --platform web --output-dir dist/web',
    output: 'mobile/dist/web',
  },
];

const BUILD_SETTINGS = ['APP_VARIANT', 'SERVER_URL', 'MAPBOX_TOKEN', 'SENTRY_DSN'];
const NOT_SOURCE = new Set([
  '.expo',
  'android',
  'dist',
  'generated',
  'ios',
  'node_modules',
  'test',
]);

const filesIn = (folder: string, skip = new Set<string>()): string[] =>
  readdirSync(folder)
    .filter((name) => !skip.has(name))
    .sort()
    .map((name) => path.join(folder, name))
    .flatMap((entry) => (statSync(entry).isDirectory() ? filesIn(entry) : entry));

function fingerprint(workspace: string) {
  const hash = createHash('sha256');
  const sources = ['package-lock.json', ...filesIn('core/src'), ...filesIn(workspace, NOT_SOURCE)];
  for (const file of sources) hash.update(file).update(readFileSync(file));
  return hash.update(BUILD_SETTINGS.map((name) => process.env[name]).join('\n')).digest('hex');
}

/** The server sends these in place of the originals. */
function compress(folder: string) {
  for (const file of filesIn(folder).filter((name) => /\.(js|css|json|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

for (const { name, workspace, command, output } of TARGETS) {
  const stamp = path.join(output, '.sources');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint(workspace)) continue;
  console.log(`Building ${name}…`);
  const sources = fingerprint(workspace);
  rmSync(output, { recursive: true, force: true });
  await run(command, { cwd: workspace });
  if (workspace !== 'server') compress(output);
  writeFileSync(stamp, sources);
}
