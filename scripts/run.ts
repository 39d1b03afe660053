// Runs the project's tools as child processes.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Expo needs no account and no network here. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface Options {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

export async function succeeds(command: string, { cwd, env }: Options = {}) {
  const child = spawn(command, {
    cwd,
    env: { ...process.env, ...OFFLINE, ...env },
    shell: true,
    stdio: 'inherit',
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}

export async function run(command: string, options?: Options) {
  if (await succeeds(command, options)) return;
  console.error(`\n"${command}" failed.`);
  process.exit(1);
}
