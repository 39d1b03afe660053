// A throwaway cluster of the machine's own PostgreSQL, on loopback.
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Debian keeps the server's programs off the PATH. */
const DEBIAN_ROOT = '/usr/lib/postgresql';

function program(name: string) {
  const newest = existsSync(DEBIAN_ROOT) && readdirSync(DEBIAN_ROOT).sort().at(-1);
  return newest ? path.join(DEBIAN_ROOT, newest, 'bin', name) : name;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function startPostgres(settings: Record<string, string> = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'nearby-postgres-'));
  const user = owner();
  if (user) await chown(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(program(name), ['-D', folder, ...args], { ...user, cwd: folder });

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', options.join(' '), 'start');
  /** `immediate` is a crash: the next start has to recover. */
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', '-w', '-m', mode, 'stop');

  await run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
}
