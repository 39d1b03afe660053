// Reads the totals from each test runner's JSON report.

export interface Totals {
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

export function readJest(json: string): Totals {
  const report: JestReport = JSON.parse(json);
  const [passed, failed] = [report.numPassedTests, report.numFailedTests];
  return { passed, failed, skipped: report.numTotalTests - passed - failed };
}

export function readPlaywright(json: string): Totals {
  const { stats }: PlaywrightReport = JSON.parse(json);
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped };
}
