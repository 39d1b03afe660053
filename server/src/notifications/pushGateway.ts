// How people are told of things. The local gateway is the only writer of notifications.
import { randomUUID } from 'node:crypto';
import type { Device, NotificationType } from '@nearby/core';
import type { Clock } from '../clock';
import type { Database, Tx } from '../db/database';
import type { LiveEvents } from '../realtime/liveEvents';
import { selectNotifications, toNotification } from './notificationQueries';

export interface PushPayload {
  type: NotificationType;
  activityId: string;
  /** Who did it. Nobody is told of their own action. */
  actorId?: string;
  /** For an edit: what changed, in a sentence. */
  detail?: string;
}

export interface PushGateway {
  registerDevice(token: string, platform: Device['platform'], userId: string): Promise<void>;
  /** Takes effect only if `tx` commits. Several people cost as many statements as one. */
  send(userId: string | readonly string[], payload: PushPayload, tx: Tx): Promise<void>;
}

interface Parts {
  database: Database;
  clock: Clock;
  live: LiveEvents;
}

export const localPushGateway = ({ database, clock, live }: Parts): PushGateway => ({
  async registerDevice(token, platform, userId) {
    const owner = { platform, userId, registeredAt: clock.now() };
    await database.db
      .insertInto('devices')
      .values({ token, ...owner })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
      .execute();
  },

  async send(userId, { type, activityId, actorId, detail = '' }, tx) {
    const shared = { type, activityId, actorId, detail, createdAt: clock.now() };
    const rows = [userId]
      .flat()
      .filter((recipient) => recipient !== actorId)
      .map((recipient) => ({ id: randomUUID(), userId: recipient, ...shared }));
    if (rows.length === 0) return;

    await tx.db.insertInto('notifications').values(rows).execute();
    const ids = rows.map((row) => row.id);
    const saved = await selectNotifications(tx.db).where('n.id', 'in', ids).execute();
    tx.afterCommit(() => {
      for (const row of saved) live.notificationCreated(row.userId, toNotification(row));
    });
  },
});
