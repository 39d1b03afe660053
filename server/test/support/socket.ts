// A real socket that records what it hears.
import { io } from 'socket.io-client';
import { vi } from 'vitest';

export async function connectSocket(url: string, token: unknown, extraHeaders = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    extraHeaders,
    forceNew: true,
    reconnection: false,
  });
  const heard: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => heard.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });

  const until = <T>(check: () => T) => vi.waitUntil(check, { timeout: 15_000, interval: 5 });
  const received = (name: string) =>
    heard.filter((event) => event.name === name).map((event) => event.payload);

  return {
    socket,
    /** The payloads of this event so far. */
    received,
    /** Waits until the event has come `count` times, and returns its payloads. */
    async waitFor(name: string, count = 1) {
      await until(() => received(name).length >= count);
      return received(name);
    },
    /** Resolves to whether the server allowed it. */
    watch: (activityId: string): Promise<boolean> =>
      socket.emitWithAck('activity.watch', { activityId }),
    unwatch: (activityId: string) => socket.emitWithAck('activity.unwatch', { activityId }),
    closed: () => until(() => socket.disconnected),
  };
}
