// Runs the project's tools as child processes.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const FOR_TOOLS = {
  // Expo needs no account and no network here.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Compilers and test runners make much short-lived garbage.
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
};

interface Options {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Begins each line of output, for commands that run side by side. */
  label?: string;
}

export async function succeeds(command: string, { cwd, env, label }: Options = {}) {
  const child = spawn(command, {
    cwd,
    env: { ...process.env, ...FOR_TOOLS, ...env },
    shell: true,
    stdio: label ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  for (const output of [child.stdout, child.stderr]) {
    if (output) createInterface(output).on('line', (line) => console.log(`[${label}] ${line}`));
  }
  const [code] = await once(child, 'close');
  return code === 0;
}

export async function run(command: string, options?: Options) {
  if (await succeeds(command, options)) return;
  console.error(`\n"${command}" failed.`);
  process.exit(1);
}
