// Messages between the server processes that share a database. Delivery is not guaranteed.
import type { Server } from 'socket.io';

/** Subscribes to a topic, and returns the function that sends its messages to the others. */
export type Peers = <Args extends unknown[]>(
  topic: string,
  onMessage: (...args: Args) => void,
) => (...args: Args) => void;

export const noPeers: Peers = () => () => undefined;

export const peersThrough =
  (io: Server): Peers =>
  (topic, onMessage) => {
    io.on(topic, onMessage as (...args: unknown[]) => void);
    return (...args) => void io.serverSideEmit(topic, ...args);
  };
