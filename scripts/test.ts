// Runs every test suite, and ends with one line of totals. In CI a skipped test is a failure.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { succeeds } from './run';

interface Totals {
  passed: number;
  failed: number;
  skipped: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numTotalTests: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number; skipped: number };
}

function readJest(json: string): Totals {
  const report: JestReport = JSON.parse(json);
  const [passed, failed] = [report.numPassedTests, report.numFailedTests];
  return { passed, failed, skipped: report.numTotalTests - passed - failed };
}

function readPlaywright(json: string): Totals {
  const { stats }: PlaywrightReport = JSON.parse(json);
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped };
}

const REPORT = path.resolve('test-results/report.json');

const SUITES = [
  {
    name: 'Rules and server',
    command: `npx vitest run --reporter=default --reporter=json --outputFile="${REPORT}"`,
    read: readJest,
  },
  {
    name: 'Screens, under the iOS and Android presets',
    command: `npx jest --json --outputFile="${REPORT}"`,
    cwd: 'mobile',
    read: readJest,
  },
  {
    name: 'The web build in a browser',
    command: 'npm run -s build && npx playwright test --reporter=list,json',
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
    read: readPlaywright,
  },
];

const totals: Totals = { passed: 0, failed: 0, skipped: 0 };
const failedSuites: string[] = [];
mkdirSync(path.dirname(REPORT), { recursive: true });

for (const { name, command, read, ...options } of SUITES) {
  console.log(`\n== ${name}`);
  rmSync(REPORT, { force: true });
  if (!(await succeeds(command, options))) failedSuites.push(name);
  if (!existsSync(REPORT)) continue;
  const { passed, failed, skipped } = read(readFileSync(REPORT, 'utf8'));
  totals.passed += passed;
  totals.failed += failed;
  totals.skipped += skipped;
}

const skippedInCi = Boolean(process.env.CI) && totals.skipped > 0;
if (skippedInCi) console.error('\nNo test may be skipped in CI.');
for (const name of failedSuites) console.error(`\nFailed: ${name}`);
console.log(`\n${totals.passed} passed, ${totals.failed} failed, ${totals.skipped} skipped`);
process.exitCode = failedSuites.length > 0 || skippedInCi ? 1 : 0;
