// The WebSocket server: who may connect, and for how long.
import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { authenticator, endedSessions } from '../../model/accounts/sessions';
import type { Context } from '../../model/context';
import { memberOf } from '../../model/accounts/access';
import { toHttpError } from '../../platform/http/errorAnswers';
import { localModeRefusal } from '../../platform/http/localMode';
import { requestLimit } from '../../model/accounts/requestLimit';
import type { Log } from '../../platform/log';
import type { Settings } from '../../platform/settings';
import { liveEventsOn, sessionRoom, type SocketServer, userRoom } from '../../model/liveEvents';
import { gatherMessages, noPeers, peersThrough } from '../../platform/peers';
import { allowWatching } from './watching';

function admitMembers(io: SocketServer, context: Context): void {
  const authenticate = authenticator(context);
  const countRequest = requestLimit(context, 'socket');
  io.use(async (socket, next) => {
    try {
      socket.data = await authenticate(socket.handshake.auth.token);
      countRequest(memberOf(socket.data).id);
      next();
    } catch (error) {
      const { status, code, message } = toHttpError(error, context.log);
      next(Object.assign(new Error(message), { data: { status, code } }));
    }
  });
  io.on('connection', (socket) => {
    const { userId, tokenHash } = socket.data;
    void socket.join([userRoom(userId), sessionRoom(tokenHash)]);
    allowWatching(context, socket, () => countRequest(userId));
  });
}

export async function createSockets(settings: Settings, log: Log) {
  const cluster = settings.databaseUrl
    ? (await import('./clusterAdapter')).clusterAdapter(settings.databaseUrl, log)
    : undefined;
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 10_000,
    adapter: cluster?.adapter,
    allowRequest(request, decide) {
      const refusal = localModeRefusal(request, settings);
      decide(refusal?.message, !refusal);
    },
  });
  const peers = cluster ? peersThrough(io) : noPeers;
  let isAttached = false;

  if (cluster) {
    await once(cluster.events, 'listening');
    // Events were missed while it could not listen. An app catches up whenever it connects.
    cluster.events.on('listening', () => io.sockets.sockets.forEach(({ conn }) => conn.close()));
  }

  return {
    live: liveEventsOn(io, peers),
    peers,

    attach(httpServer: HttpServer, context: Context): void {
      admitMembers(io, context);
      io.attach(httpServer);
      isAttached = true;
    },

    /** For tokens that ran out, and for a revocation that this process did not hear of. */
    async closeEnded(context: Context): Promise<void> {
      const open = new Set([...io.sockets.sockets.values()].map(({ data }) => data.tokenHash));
      if (open.size === 0) return;
      for (const tokenHash of await endedSessions(context, [...open])) {
        context.live.disconnectSession(tokenHash, 'expired');
      }
    },

    /** Drops the connections without ending their sessions, so that apps connect again. */
    dropConnections(): void {
      if (isAttached) io.engine.close();
    },

    async close(): Promise<void> {
      await gatherMessages();
      await io.sockets.adapter.close();
      await cluster?.close();
    },
  };
}
