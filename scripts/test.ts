// Runs the test suites two at a time, so that one works while another waits, and ends with one
// line of totals. In CI a skipped test is a failure.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Semaphore } from 'async-mutex';
import { run, succeeds } from './run';
import { leftOut, suites } from './testPlan';
import type { Totals } from './testReports';

const { full = false } = parseArgs({ options: { full: { type: 'boolean' } } }).values;

const REPORTS = path.resolve('test-results/reports');
const reportOf = (suite: string) => path.join(REPORTS, `${suite}.json`);

type Suite = ReturnType<typeof suites>[number];

async function runSuite({ name, command, read, ...options }: Suite) {
  const succeeded = await succeeds(command, { ...options, label: name });
  const report = reportOf(name);
  const totals = existsSync(report) ? read(readFileSync(report, 'utf8')) : undefined;
  return { name, totals, ok: succeeded && totals, seconds: Math.round(process.uptime()) };
}

rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });
await run('node --liftoff-only --import tsx server/test/support/warmUp.ts');
const lanes = new Semaphore(2);
const results = await Promise.all(
  suites(full, reportOf).map((suite) => lanes.runExclusive(() => runSuite(suite))),
);
const count = (outcome: keyof Totals) =>
  results.reduce((sum, { totals }) => sum + (totals?.[outcome] ?? 0), 0);

console.log();
for (const { name, ok, seconds } of results) {
  console.log(`${name}: ${ok ? 'ended' : 'FAILED'} after ${seconds} s`);
}
const notRun = leftOut(full);
if (notRun.length > 0) console.log(['\nNot run, and left to .ci/run:', ...notRun].join('\n- '));
const skippedInCi = Boolean(process.env.CI) && count('skipped') > 0;
if (skippedInCi) console.error('\nNo test may be skipped in CI.');
console.log(`\n${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = results.every(({ ok }) => ok) && !skippedInCi ? 0 : 1;
