// Real server processes from the bundle that ships, which starts twice as fast as the source.
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect } from 'vitest';
import { listening, startNode } from '../support';

// Inside node_modules, so that the bundle finds its libraries.
const CACHE = path.resolve('node_modules/.cache');

/** Await it at the top of a test file. Whatever still runs after the file's tests is killed. */
export async function serverProcesses() {
  await mkdir(CACHE, { recursive: true });
  const folder = await mkdtemp(path.join(CACHE, 'nearby-bundle-'));
  const started: ReturnType<typeof startNode>[] = [];
  afterAll(async () => {
    await Promise.all(started.map(({ stop }) => stop('SIGKILL')));
    await rm(folder, { recursive: true });
  });
  const options = [`--outdir=${folder}`, '--out-extension:.js=.mjs'];
  await promisify(execFile)('npm', ['run', '-s', 'bundle', '-w', 'server', '--', ...options]);

  function launch(env: Record<string, string>, flags = ['--local']) {
    const server = startNode([path.join(folder, 'nearby.mjs'), 'serve', ...flags], env);
    started.push(server);
    return server;
  }
  return { launch, serve: (...args: Parameters<typeof launch>) => listening(launch(...args)) };
}

export function expectNoErrorsLogged({ output }: Awaited<ReturnType<typeof listening>>) {
  const errors = output.stdout.split('\n').filter((line) => /^\{"level":[56]0/.test(line));
  expect([errors, output.stderr]).toEqual([[], '']);
}
