// Reads notifications and puts them into words.
import { LIMITS, type Notification, type NotificationType } from '@nearby/core';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../db/database';
import { personVisible } from '../safety/visibility';

export const selectNotifications = (db: Db) =>
  db
    .selectFrom('notifications as n')
    .innerJoin('activities as a', 'a.id', 'n.activityId')
    .leftJoin('users as actor', (join) =>
      join.onRef('actor.id', '=', 'n.actorId').on(personVisible('actor', sql`n.user_id`)),
    )
    .select(['n.id', 'n.sequence', 'n.userId', 'n.type', 'n.activityId', 'n.detail', 'n.read'])
    .select(['n.createdAt', 'a.title as activityTitle', 'actor.displayName as actorName']);

type NotificationRow = InferResult<ReturnType<typeof selectNotifications>>[number];

const MESSAGES: Record<NotificationType, (row: NotificationRow) => string> = {
  edited: (row) => row.detail,
  cancelled: () => 'This activity was cancelled.',
  joined: (row) => `${row.actorName ?? 'Someone'} joined.`,
  removed: () => 'The host removed you from this activity.',
  promoted: () => 'A spot opened up, and you are in.',
  restored: () => 'This activity is back on.',
  reminder: () => 'This activity starts soon.',
  reviewPrompt: () => `How was it? You have ${LIMITS.reviewWindowDays} days to review the others.`,
};

export const toNotification = (row: NotificationRow): Notification => ({
  id: row.id,
  userId: row.userId,
  type: row.type,
  activityId: row.activityId,
  activityTitle: row.activityTitle,
  message: MESSAGES[row.type](row),
  read: row.read,
  createdAt: row.createdAt.toISOString(),
});
