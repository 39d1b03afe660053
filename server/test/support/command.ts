// Runs the real `nearby` command in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

type Env = Record<string, string>;

function startCommand(args: string[], env: Env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, output, ended, stop };
}

export const runCommand = (args: string[], env: Env) => startCommand(args, env).ended;

/** Resolves once the server listens. It is killed when the test ends, at the latest. */
export async function serveCommand(env: Env, flags = ['--local']) {
  const { child, output, stop } = startCommand(['serve', ...flags], env);
  const url = await vi.waitUntil(
    () => {
      if (child.exitCode !== null) throw new Error(`The server ended: ${output.stderr}`);
      return /Open (\S+)\/app\//.exec(output.stdout)?.[1];
    },
    { timeout: 45_000, interval: 20 },
  );
  return { url, output, stop };
}
