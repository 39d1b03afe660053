// Events for open apps, on whichever server process they are connected to. Send them after commit.
import type { ClientEvents, Message, Notification, ServerEvents } from '@nearby/core';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { Session } from './accounts/sessions';
import type { Peers } from '../platform/peers';

/** What a client sends is not to be trusted to match its type. */
type Untrusted = { [Name in keyof ClientEvents]: (event: unknown, done: unknown) => void };
type EndReason = Parameters<ServerEvents['session.ended']>[0]['reason'];

export type SocketServer = Server<Untrusted, ServerEvents, DefaultEventsMap, Session>;

export interface LiveEvents {
  /** Each goes to its own user. */
  notificationsCreated(notifications: readonly Notification[]): void;
  inboxChanged(userId: string): void;
  /** To these users and to sockets that watch the activity, once each. */
  activityUpdated(activityId: string, userIds: readonly string[]): void;
  /** To its author and these other readers. */
  messageCreated(activityId: string, message: Message, readerIds: readonly string[]): void;
  threadChanged(activityId: string, readerIds: readonly string[]): void;
  disconnectUser(userId: string, reason: 'suspended' | 'deleted'): void;
  disconnectSession(tokenHash: string, reason: 'signed_out' | 'expired'): void;
}

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (tokenHash: string) => `session:${tokenHash}`;
export const activityRoom = (activityId: string) => `activity:${activityId}`;

function localEvents(io: SocketServer): LiveEvents {
  function disconnect(room: string, reason: EndReason): void {
    io.local.to(room).emit('session.ended', { reason });
    io.local.in(room).disconnectSockets();
  }
  // Given no room at all, Socket.IO would send to everyone.
  const toUsers = (ids: readonly string[]) => (ids.length ? io.local.to(ids.map(userRoom)) : null);
  return {
    notificationsCreated(notifications) {
      for (const notification of notifications) {
        io.local.to(userRoom(notification.userId)).emit('notification.created', notification);
      }
    },
    inboxChanged: (userId) => void io.local.to(userRoom(userId)).emit('inbox.changed'),
    activityUpdated(activityId, userIds) {
      const rooms = [activityRoom(activityId), ...userIds.map(userRoom)];
      io.local.to(rooms).emit('activity.updated', { activityId });
    },
    messageCreated(activityId, message, readerIds) {
      toUsers([message.author.id])?.emit('message.created', { activityId, message });
      const shared = { ...message, key: undefined };
      toUsers(readerIds)?.emit('message.created', { activityId, message: shared });
    },
    threadChanged(activityId, readerIds) {
      toUsers(readerIds)?.emit('thread.changed', { activityId });
    },
    disconnectUser: (userId, reason) => disconnect(userRoom(userId), reason),
    disconnectSession: (tokenHash, reason) => disconnect(sessionRoom(tokenHash), reason),
  };
}

/**
 * Each call is made here at once, and repeated on any other servers. The adapter's own
 * broadcast would wait for the database before every event, even for this process's sockets.
 */
export function liveEventsOn(io: SocketServer, peers: Peers): LiveEvents {
  const here = localEvents(io);

  function everywhere<Name extends keyof LiveEvents>(name: Name): LiveEvents[Name] {
    const deliver = here[name] as (...args: unknown[]) => void;
    const repeatElsewhere = peers(name, deliver);
    return (...args: unknown[]) => {
      deliver(...args);
      repeatElsewhere(...args);
    };
  }
  return {
    notificationsCreated: everywhere('notificationsCreated'),
    inboxChanged: everywhere('inboxChanged'),
    activityUpdated: everywhere('activityUpdated'),
    messageCreated: everywhere('messageCreated'),
    threadChanged: everywhere('threadChanged'),
    disconnectUser: everywhere('disconnectUser'),
    disconnectSession: everywhere('disconnectSession'),
  };
}
