// How people are told of things. The local gateway is the only writer of notifications.
import { randomUUID } from 'node:crypto';
import type { Device, NotificationType } from '@nearby/core';
import { holdCaller } from '../activities/activityAccess';
import type { Clock } from '../../platform/clock';
import type { Database, Tx } from '../../platform/db/database';
import type { LiveEvents } from '../liveEvents';
import { saveNotifications, toNotification } from './notificationQueries';

export interface PushPayload {
  type: NotificationType;
  activityId: string;
  /** Who did it. Nobody is told of their own action. */
  actorId?: string;
  /** For an edit: what changed, in a sentence. */
  detail?: string;
}

type OneOrMore<Item> = Item | readonly Item[];

export interface PushGateway {
  registerDevice(token: string, platform: Device['platform'], userId: string): Promise<void>;
  /** Takes effect only if `tx` commits. Several people or payloads cost as many statements as one. */
  send(userId: OneOrMore<string>, payload: OneOrMore<PushPayload>, tx: Tx): Promise<void>;
}

interface Parts {
  database: Database;
  clock: Clock;
  live: LiveEvents;
}

/** Past this, an account's longest-unused installation is forgotten. */
const DEVICES_PER_ACCOUNT = 10;

export const localPushGateway = ({ database, clock, live }: Parts): PushGateway => ({
  registerDevice: (token, platform, userId) =>
    database.transact(async (tx) => {
      await holdCaller(tx, userId, 'sole');
      const owner = { platform, userId, registeredAt: clock.now() };
      await tx.db
        .insertInto('devices')
        .values({ token, ...owner })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
        .execute();
      const surplus = tx.db
        .selectFrom('devices')
        .select('token')
        .where('userId', '=', userId)
        .where('token', '<>', token)
        .orderBy('registeredAt', 'desc')
        .offset(DEVICES_PER_ACCOUNT - 1);
      await tx.db.deleteFrom('devices').where('token', 'in', surplus).execute();
    }),

  async send(userId, payload, tx) {
    const createdAt = clock.now();
    const rows = [payload].flat().flatMap(({ detail = '', ...news }) =>
      [userId]
        .flat()
        .filter((recipient) => recipient !== news.actorId)
        .map((recipient) => ({ ...news, id: randomUUID(), userId: recipient, detail, createdAt })),
    );
    if (rows.length === 0) return;

    const saved = await saveNotifications(tx.db, rows);
    tx.afterCommit(() => live.notificationsCreated(saved.map((row) => toNotification(row))));
  },
});
