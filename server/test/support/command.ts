// Runs the real `nearby` command in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const MAIN = fileURLToPath(new URL('../../src/app/cli/main.ts', import.meta.url));
const FROM_SOURCE = ['--import', 'tsx', MAIN];

type Env = Record<string, string>;

/** The caller stops it. */
export function startNode(args: string[], env: Env) {
  const child = spawn(process.execPath, ['--liftoff-only', ...args], {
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
  return { child, output, ended, stop };
}

type Started = ReturnType<typeof startNode>;

function startCommand(args: string[], env: Env) {
  const command = startNode([...FROM_SOURCE, ...args], env);
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  return command;
}

export const runCommand = (args: string[], env: Env) => startCommand(args, env).ended;

export async function listening({ child, output, stop }: Started) {
  const url = await vi.waitUntil(
    () => {
      if (child.exitCode !== null) throw new Error(`The server ended: ${output.stderr}`);
      return /Open (\S+)\/app\//.exec(output.stdout)?.[1];
    },
    { timeout: 120_000, interval: 20 },
  );
  return { url, output, stop };
}

/** Resolves once the server listens. It is killed when the test ends, at the latest. */
export const serveCommand = (env: Env, flags = ['--local']) =>
  listening(startCommand(['serve', ...flags], env));
