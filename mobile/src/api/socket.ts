// The one socket, which reconnects with backoff for as long as someone is signed in.
import type { ClientEvents, ServerEvents } from '@nearby/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { io, type Socket } from 'socket.io-client';
import useLatestCallback from 'use-latest-callback';
import { config } from '@/config';
import { ACCOUNT_DELETED, useSession } from '@/store/session';
import { read } from './client';
import { probeServer } from './connection';

export const socket: Socket<ServerEvents, ClientEvents> = io(config.serverUrl, {
  transports: ['websocket'],
  autoConnect: false,
  timeout: 10_000,
  reconnectionDelayMax: 15_000,
  auth: (send) => send({ token: useSession.getState().token }),
});

/** If the session has ended, the answer signs the person out and says why. */
const checkSession = () => void read('GET /me').catch(() => undefined);

// The token of a deleted account is refused like any other, so only this event can say why.
socket.on('session.ended', ({ reason }) => {
  if (reason === 'deleted') useSession.setState({ expectedEnd: ACCOUNT_DELETED });
});

/** Keeps the socket open until the returned function is called. */
export function openSocket() {
  const skipBackoff = (ready: boolean) => {
    if (ready && !socket.connected) socket.disconnect().connect();
  };
  const onDisconnect = (reason: Socket.DisconnectReason) => {
    if (reason === 'io server disconnect') checkSession();
    else if (reason !== 'io client disconnect' && focusManager.isFocused()) void probeServer();
  };
  // Socket.IO does not retry after the server has refused or closed the connection.
  const revival = setInterval(() => skipBackoff(!socket.active), 15_000);
  const stops = [onlineManager.subscribe(skipBackoff), focusManager.subscribe(skipBackoff)];
  socket.on('disconnect', onDisconnect).connect();

  return () => {
    clearInterval(revival);
    stops.forEach((stop) => stop());
    socket.off('disconnect', onDisconnect).disconnect();
  };
}

type Events = ServerEvents & { connect: () => void };

/** `connect` fires on every connection, the first included: the time to catch up. */
export function useSocketEvent<Name extends keyof Events>(
  name: Name,
  handler: (payload: Parameters<Events[Name]>[0]) => void,
) {
  const handle = useLatestCallback(handler);
  useEffect(() => {
    // Socket.IO's types cannot follow a generic event name.
    const untyped: Socket = socket;
    const event: string = name;
    const listener: typeof handler = (payload) => handle(payload);
    untyped.on(event, listener);
    return () => void untyped.off(event, listener);
  }, [name, handle]);
}
