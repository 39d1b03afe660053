// What `npm test` runs, and what it leaves to `npm test -- --full`, which CI runs.
import { readJest, readPlaywright } from './testReports';

const LEFT_TO_FULL = [
  'upgrades, backups, commands, soaks and bad input (SLOW in vitest.config.ts)',
  'the Android preset, and the screens that deal with native modules',
  'the browser tests',
];

const QUICK_SCREENS =
  '--selectProjects ios --testPathPattern "mobile/test/(?!calendar|notifications|phone)"';

export const leftOut = (full: boolean) => [
  ...(process.env.TEST_DATABASE_URL ? [] : ['the server on PostgreSQL']),
  ...(full ? [] : LEFT_TO_FULL),
];

/** In the order in which they start. */
export function suites(full: boolean, reportOf: (suite: string) => string) {
  const unlessFull = (options: string) => (full ? '' : options);
  const browser = {
    name: 'browser',
    command: 'npm run -s build && npx playwright test --reporter=list,json',
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('browser') },
    read: readPlaywright,
  };
  return [
    ...(full ? [browser] : []),
    {
      name: 'server',
      command: `npx vitest run --reporter=default --reporter=json --outputFile="${reportOf('server')}" ${unlessFull('--mode quick')}`,
      read: readJest,
    },
    {
      name: 'screens',
      command: `npx jest --json --outputFile="${reportOf('screens')}" ${unlessFull(QUICK_SCREENS)}`,
      cwd: 'mobile',
      read: readJest,
    },
  ];
}
