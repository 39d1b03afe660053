// The real `nearby serve --local` in a process of its own, on a port that it can come back to.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export async function serveOn(port: number, env: NodeJS.ProcessEnv) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/app/cli/main.ts', 'serve', '--local'],
    {
      env: { ...env, PORT: String(port), LOG_LEVEL: 'error' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) if (line.includes(url)) break;
  child.stdout.resume();
  return {
    url,
    pastUrl: url,
    async stop(signal?: NodeJS.Signals) {
      child.kill(signal);
      await exited;
    },
  };
}
