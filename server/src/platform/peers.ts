// Messages between the server processes that share a database. Delivery is not guaranteed.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Server } from 'socket.io';
import { batched } from './batched';

/** Each sending is a database statement, so messages that come this close share one. */
export const gatherMessages = () => sleep(10);

/** Subscribes to a topic, and returns the function that sends its messages to the others. */
export type Peers = <Args extends unknown[]>(
  topic: string,
  onMessage: (...args: Args) => void,
) => (...args: Args) => void;

export const noPeers: Peers = () => () => undefined;

type Message = [topic: string, args: unknown[]];

export function peersThrough(io: Server): Peers {
  const listeners = new Map<string, (...args: unknown[]) => void>();
  io.on('peers', (messages: Message[]) => {
    for (const [topic, args] of messages) listeners.get(topic)?.(...args);
  });
  const send = batched(gatherMessages, (messages: Message[]) =>
    io.serverSideEmit('peers', messages),
  );
  return (topic, onMessage) => {
    listeners.set(topic, onMessage as (...args: unknown[]) => void);
    return (...args) => void send([topic, args]);
  };
}
