// Stands between a server and PostgreSQL, so that a test can take the database away.
import { once } from 'node:events';
import net from 'node:net';

export async function databaseRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let state: 'up' | 'cut' | 'silent' = 'up';
  const relay = net.createServer((near) => {
    if (state === 'cut') return void near.destroy();
    const far = net.connect(Number(target.port || 5432), target.hostname);
    if (state === 'up') near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => socket.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  const url = new URL(target);
  url.host = `127.0.0.1:${(relay.address() as net.AddressInfo).port}`;
  return {
    url: url.href,
    cut() {
      state = 'cut';
      sockets.forEach((socket) => socket.destroy());
    },
    /** Like a machine that has lost power: its connections stay open, and never answer again. */
    silence() {
      state = 'silent';
      sockets.forEach((socket) => socket.unpipe().pause());
    },
    restore: () => void (state = 'up'),
  };
}
