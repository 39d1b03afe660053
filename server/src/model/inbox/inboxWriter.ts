// How people are told of things: the only writer of notifications.
import { randomUUID } from 'node:crypto';
import type { NotificationType } from '@nearby/core';
import type { Clock } from '../../platform/clock';
import type { Tx } from '../../platform/db/database';
import { saveNotifications, toNotification } from './notificationQueries';
import type { PushGateway } from './pushGateway';

interface News {
  type: NotificationType;
  activityId: string;
  /** Who did it. Nobody is told of their own action. */
  actorId?: string;
  /** For an edit: what changed, in a sentence. */
  detail?: string;
}

type OneOrMore<Item> = Item | readonly Item[];

export interface InboxWriter {
  /** Takes effect only if `tx` commits. Several people or payloads cost as many statements as one. */
  send(userId: OneOrMore<string>, payload: OneOrMore<News>, tx: Tx): Promise<void>;
}

export const inboxWriter = (clock: Clock, push: PushGateway): InboxWriter => ({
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
    await push.send(saved.map(toNotification), tx);
  },
});
