// Events for open apps, on whichever server process they are connected to. Send them after commit.
import type { ClientEvents, Notification, ServerEvents } from '@nearby/core';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { Session } from '../auth/sessions';

/** What a client sends is not to be trusted to match its type. */
type Untrusted = { [Name in keyof ClientEvents]: (event: unknown, done: unknown) => void };
type EndReason = Parameters<ServerEvents['session.ended']>[0]['reason'];

export type SocketServer = Server<Untrusted, ServerEvents, DefaultEventsMap, Session>;

export interface LiveEvents {
  notificationCreated(userId: string, notification: Notification): void;
  /** To these users and to sockets that watch the activity, once each. */
  activityUpdated(activityId: string, userIds: readonly string[]): void;
  disconnectUser(userId: string, reason: 'suspended' | 'deleted'): void;
  disconnectSession(tokenHash: string, reason: 'signed_out' | 'expired'): void;
}

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (tokenHash: string) => `session:${tokenHash}`;
export const activityRoom = (activityId: string) => `activity:${activityId}`;

export function liveEventsOn(io: SocketServer): LiveEvents {
  function disconnect(room: string, reason: EndReason): void {
    io.to(room).emit('session.ended', { reason });
    io.in(room).disconnectSockets();
  }
  return {
    notificationCreated(userId, notification) {
      io.to(userRoom(userId)).emit('notification.created', notification);
    },
    activityUpdated(activityId, userIds) {
      const rooms = [activityRoom(activityId), ...userIds.map(userRoom)];
      io.to(rooms).emit('activity.updated', { activityId });
    },
    disconnectUser: (userId, reason) => disconnect(userRoom(userId), reason),
    disconnectSession: (tokenHash, reason) => disconnect(sessionRoom(tokenHash), reason),
  };
}
