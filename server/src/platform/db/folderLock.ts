// Lets one process at a time use a data folder. The lock is a listening local socket, so the
// system ends it with its process, however that ends, and no process id is ever trusted.
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const ATTEMPTS = 4;
const ON_WINDOWS = process.platform === 'win32';

export class FolderInUseError extends Error {
  constructor(dataDir: string) {
    super(`Another process is using ${dataDir}. Stop it, or choose another DATA_DIR.`);
  }
}

export interface FolderLock {
  /** Takes the connections that other commands of the same user make to the lock's holder. */
  onConnection(handler: (socket: net.Socket) => void): void;
  release(): Promise<void>;
}

/** Hands `use` a short name for the folder of sockets: a socket's path may be 103 bytes at most. */
async function inLockFolder<T>(dataDir: string, use: (folder: string) => Promise<T>): Promise<T> {
  const folder = path.resolve(dataDir, 'lock');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await chmod(folder, 0o700);
  const shortcuts = await mkdtemp(path.join(tmpdir(), 'nearby-'));
  try {
    await symlink(folder, path.join(shortcuts, 'lock'));
    return await use(path.join(shortcuts, 'lock'));
  } finally {
    await rm(shortcuts, { recursive: true });
  }
}

async function windowsPipe(dataDir: string): Promise<string> {
  await mkdir(dataDir, { recursive: true });
  const folder = (await realpath(dataDir)).toLowerCase();
  return `\\\\.\\pipe\\nearby-${createHash('sha256').update(folder).digest('hex')}`;
}

async function connectIfAlive(address: string): Promise<net.Socket | undefined> {
  const socket = net.connect(address);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (['ECONNREFUSED', 'ECONNRESET', 'ENOENT'].includes(code)) return undefined;
    throw error;
  }
}

async function listen(address: string, file?: string): Promise<FolderLock> {
  const sockets = new Set<net.Socket>();
  let handle = (socket: net.Socket): void => void socket.destroy();
  const server = net.createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    handle(socket);
  });
  await once(server.listen(address).unref(), 'listening');
  return {
    onConnection: (handler) => void (handle = handler),
    async release() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
      if (file) await rm(file, { force: true });
    },
  };
}

// Each contender listens first and looks for others second, so two can never both see nobody.
async function contend(folder: string): Promise<FolderLock | undefined> {
  const ownName = randomBytes(6).toString('hex');
  const lock = await listen(path.join(folder, ownName), path.join(await realpath(folder), ownName));
  const names = await readdir(folder);
  let alone = names.includes(ownName);
  for (const name of names.filter((other) => other !== ownName)) {
    const rival = await connectIfAlive(path.join(folder, name));
    rival?.destroy();
    if (rival) alone = false;
    else await rm(path.join(folder, name), { force: true });
  }
  if (alone) return lock;
  await lock.release();
  return undefined;
}

export async function lockFolder(dataDir: string): Promise<FolderLock> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const lock = ON_WINDOWS
      ? await listen(await windowsPipe(dataDir)).catch(() => undefined)
      : await inLockFolder(dataDir, contend);
    if (lock) return lock;
    // Two that start together both step back, and then one comes first.
    await sleep(Math.random() * 100);
  }
  throw new FolderInUseError(dataDir);
}

/** A connection to the process that holds the folder, if one does. */
export async function connectToHolder(dataDir: string): Promise<net.Socket | undefined> {
  if (ON_WINDOWS) return connectIfAlive(await windowsPipe(dataDir));
  return inLockFolder(dataDir, async (folder) => {
    for (const name of await readdir(folder)) {
      const socket = await connectIfAlive(path.join(folder, name));
      if (socket) return socket;
    }
    return undefined;
  });
}
