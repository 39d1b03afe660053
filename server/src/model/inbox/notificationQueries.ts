// Stores and reads notifications, and puts them into words.
import {
  beginningOf,
  CATEGORY_LABELS,
  formatFixedDay,
  isolated,
  LIMITS,
  onDay,
  reviewsCloseAt,
  type Category,
  type InboxPage,
  type NamedPerson,
  type Notification,
  type NotificationType,
  type Span,
} from '@nearby/core';
import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Db } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import type { Tables } from '../../platform/db/tables';
import { namedPersonJson } from '../accounts/publicUser';
import { readableMessages } from '../messages';
import { activityVisible, hasJoined, personVisible } from '../visibility';
import { trimInboxes } from './trimInboxes';

type Stored = Selectable<Tables['notifications']>;

interface NotificationRow extends Stored, Span {
  activityTitle: string;
  category: Category;
  timezone: string;
  isInSeries: boolean;
  /** Nothing that the host wrote is shown of an activity that the reader may not see. */
  isHidden: boolean;
  actorName: string | null;
  guest: NamedPerson | null;
  cancelReason: string;
  lastMessage: { authorName: string; text: string } | null;
}

const reader = sql`n.user_id`;

/** Looked up at each reading, so that an entry quotes nothing that its reader may no longer read. */
const lastMessage = sql`case when n.type = 'message' and ${hasJoined('a', reader)}
  and ${activityVisible('a', reader)} then (
  select json_build_object('authorName', author.display_name, 'text', m.text)
  from ${readableMessages(sql`a.id`, reader)} and m.author_id <> ${reader}
  order by m.created_at desc limit 1) end`;

/**
 * `source` yields rows of `notifications`. An actor whom the reader may not see has no name.
 * `offset 0` has each row looked up, where the planner would read all users for one entry.
 */
const withNames = (source: RawBuilder<unknown>) => sql<NotificationRow>`
  select n.*, a.title as activity_title, a.category, not ${activityVisible('a', reader)} as is_hidden,
    a.start_at, a.duration_min, actor.display_name as actor_name,
    a.timezone, a.series_id is not null as is_in_series,
    a.cancel_reason, ${lastMessage} as last_message,
    case when n.type = 'joined' and actor.id is not null then ${namedPersonJson('actor')} end as guest
  from ${source} n
  cross join lateral (select * from activities where id = n.activity_id offset 0) a
  left join lateral (select * from users actor
    where id = n.actor_id and ${personVisible('actor', reader)} offset 0) actor on true`;

type NewNotification = Insertable<Tables['notifications']>;

/**
 * The rows travel as one value, so a long waitlist cannot run out of parameters. A deleted account
 * stays listed on an activity that has started, but is told nothing more.
 */
export const saveNotifications = (db: Db, entries: readonly NewNotification[]) =>
  insertEntries(db, { json: JSON.stringify(entries) });

const insertEntries = statement<{ json: string }, NotificationRow>(
  ({ json }) => sql`
    with saved as (
      insert into notifications (id, user_id, type, activity_id, actor_id, detail, created_at)
      select * from json_to_recordset(${json}) entry (id uuid, "userId" uuid,
        type text, "activityId" uuid, "actorId" uuid, detail text, "createdAt" timestamptz)
      where (select status from users where id = entry."userId") <> 'deleted'
      returning *),
    trimmed as (${trimInboxes(sql`saved`)})
    ${withNames(sql`saved`)} order by n.sequence`,
);

export const inboxRows = statement<
  { userId: string; before: number; count: number },
  NotificationRow
>(
  ({ userId, before, count }) => sql`${withNames(sql`notifications`)}
    where n.user_id = ${userId} and n.sequence < ${before}
    order by n.sequence desc limit ${count}`,
);

/** It stops being news once it is read, or has no message left to quote. */
export type PendingEntry = Notification & { isNews: boolean };

export async function readNotifications(db: Db, ids: readonly string[]): Promise<PendingEntry[]> {
  const entries = sql<NotificationRow>`${withNames(sql`notifications`)}
    where n.id = any(${ids}::uuid[]) order by n.sequence`;
  return (await entries.execute(db)).rows.map((row) => ({
    ...toNotification(row),
    isNews: !row.read && (row.type !== 'message' || row.lastMessage !== null),
  }));
}

const countUnread = statement<{ userId: string }, Pick<InboxPage, 'unreadCount' | 'unreadThreads'>>(
  ({ userId }) => sql`
    select count(*) as unread_count,
      coalesce(json_agg(json_build_object('id', id, 'activityId', activity_id))
        filter (where type = 'message'), '[]') as unread_threads
    from notifications where user_id = ${userId} and not read`,
);

export const readUnread = async ({ db }: Database, userId: string) =>
  (await countUnread(db, { userId }))[0] ?? { unreadCount: 0, unreadThreads: [] };

/** Without `ids`, the whole inbox. */
export async function markRead(db: Db, userId: string, ids?: readonly string[]) {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where(sql<boolean>`not read`)
    .$if(ids !== undefined, (query) => query.where(sql<boolean>`id = any(${ids})`))
    .execute();
}

/** A host whom the reader may not see has no name here, and no say. */
const reasonGiven = ({ cancelReason, actorName, isHidden }: NotificationRow) =>
  cancelReason && actorName && !isHidden ? ` The host says: “${isolated(cancelReason)}”` : '';

const dayOf = ({ startAt, timezone }: NotificationRow) => formatFixedDay(startAt, timezone);

const MESSAGES: Record<NotificationType, (row: NotificationRow) => string> = {
  edited: (row) => (!row.isHidden && row.detail) || 'The host changed this activity.',
  cancelled: (row) => row.detail || `This activity was cancelled.${reasonGiven(row)}`,
  joined: (row) => `${isolated(row.actorName ?? 'Someone')} joined.`,
  blockedJoined: () => 'Someone you blocked has joined. You can leave until it starts.',
  left: (row) => `${isolated(row.actorName ?? 'Someone')} dropped out.`,
  requested: (row) => `${isolated(row.actorName ?? 'Someone')} asked to join.`,
  declined: (row) => row.detail || 'The host did not accept your request this time.',
  invited: (row) =>
    `${isolated(row.actorName ?? 'The host')} is hosting again on ${dayOf(row)}. Join if you can come.`,
  seriesStopped: (row) => row.detail,
  spotOpen: () => 'A spot is free. The first to tap Join gets it.',
  removed: (row) => row.detail || 'The host removed you from this activity.',
  match: (row) =>
    row.actorName
      ? `${isolated(row.actorName)} is hosting something new.`
      : 'This is new, and matches one of your alerts.',
  promoted: (row) => row.detail || 'A spot opened up, and you are in.',
  message: ({ lastMessage: last }) =>
    last
      ? `${isolated(last.authorName)}: ${isolated(beginningOf(last.text, LIMITS.quoted))}`
      : 'This message is no longer available.',
  restored: (row) => row.detail || 'This activity is back on.',
  reminder: () => 'This activity starts soon.',
  reviewPrompt: () => 'How was it? Review the people you met.',
  reviewSummary: (row) => row.detail,
};

const UNDATED: readonly NotificationType[] = ['invited', 'match', 'seriesStopped'];

const whichDate = (row: NotificationRow) =>
  row.isInSeries && !UNDATED.includes(row.type) ? dayOf(row) : undefined;

export const toNotification = (row: NotificationRow): Notification => ({
  id: row.id,
  userId: row.userId,
  type: row.type,
  activityId: row.activityId,
  activityTitle: row.isHidden ? CATEGORY_LABELS[row.category] : row.activityTitle,
  ...(row.guest && { guest: row.guest }),
  message: onDay(whichDate(row), MESSAGES[row.type](row)),
  day: whichDate(row),
  ...(row.type === 'reviewPrompt' && { reviewsCloseAt: reviewsCloseAt(row).toISOString() }),
  read: row.read,
  createdAt: row.createdAt.toISOString(),
});
