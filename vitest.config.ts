// The server's tests run on the embedded database, and again on PostgreSQL with TEST_DATABASE_URL.
import { defineConfig } from 'vitest/config';

/** `--mode quick` leaves these out. They wait on processes, disks or thousands of requests. */
const SLOW = [
  'server/test/{backup,cli,faults,upgrade}/**',
  'server/test/places/indexFile.embedded.test.ts',
];

/** A file named `*.embedded.test.ts` or `*.postgres.test.ts` is about that engine alone. */
const serverProject = (name: string, otherEngine: string, mode: string) => ({
  test: {
    name,
    include: ['server/test/**/*.test.ts'],
    exclude: [`**/*.${otherEngine}.test.ts`, ...(mode === 'quick' ? SLOW : [])],
    globalSetup: ['server/test/support/globalSetup.ts'],
    // Files share a worker's modules, since loading the server takes longer than most of them.
    isolate: false,
    // Optimising the embedded database's WebAssembly costs more than it saves in a test.
    execArgv: ['--liftoff-only'],
    restoreMocks: true,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});

export default defineConfig(({ mode }) => ({
  test: {
    // The tests often wait for a database or a process, so no core is kept free.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/test/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      serverProject('server', 'postgres', mode),
      ...(process.env.TEST_DATABASE_URL
        ? [serverProject('server-postgres', 'embedded', mode)]
        : []),
    ],
  },
}));
