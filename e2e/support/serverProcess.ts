// Starts the test server in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { ServerUrls } from './api';

export async function startTestServer(env: NodeJS.ProcessEnv = {}) {
  const entry = fileURLToPath(new URL('testServer.ts', import.meta.url));
  // Optimising the embedded database's WebAssembly costs more than it saves in so short a life.
  const child = spawn(process.execPath, ['--liftoff-only', '--import', 'tsx', entry], {
    env: { ...process.env, ...env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => Promise.reject(new Error('The test server did not start.'))),
  ]);
  const ready: ServerUrls & { dataDir: string } = JSON.parse(line);
  return {
    ...ready,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
