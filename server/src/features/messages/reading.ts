// A page of a thread. One statement checks the reader and reads, so no removal falls in between.
import {
  instantSchema,
  threadClosesAt,
  type Message,
  type PageQuery,
  type Span,
  type ThreadPage,
} from '@nearby/core';
import { sql } from 'kysely';
import { namedPersonJson } from '../../model/accounts/publicUser';
import { activityNotFound, type Target } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import { readableMessages } from '../../model/messages';
import { activityVisible, hasJoined, personVisible } from '../../model/visibility';
import { readPrepared } from '../../platform/db/readPrepared';
import { rowJson } from '../../platform/db/rowJson';
import { readCursor, toPage } from '../../platform/http/paging';
import { membersOnly } from './threadAccess';

interface MessageRow extends Pick<Message, 'author'> {
  fields: Pick<Message, 'id' | 'text' | 'isByHost' | 'createdAt'>;
  key: string | null;
}

interface ThreadRow extends Span {
  cancelledAt: Date | null;
  isMember: boolean;
  messages: MessageRow[];
  pinned: MessageRow | null;
}

const toMessage = ({ fields, author, key }: MessageRow): Message => ({
  ...fields,
  author,
  key: key ?? undefined,
});

function threadQuery({ activityId, userId }: Target, before: string, count: number) {
  const newestFirst = (condition: unknown) => sql`
    select json_build_object(
      'fields', ${rowJson<MessageRow['fields']>('m', ['id', 'text', 'isByHost', 'createdAt'])},
      'author', ${namedPersonJson('author')},
      'key', case when m.author_id = ${userId} then m.idempotency_key end)
    from ${readableMessages(activityId, userId)} and ${condition} order by m.created_at desc`;
  return sql<ThreadRow>`
    select a.start_at, a.duration_min, a.cancelled_at, ${hasJoined('a', userId)} as is_member,
      to_json(array(${newestFirst(sql`m.created_at < ${before}::text::timestamptz`)}
        limit ${count})) as messages,
      case when ${personVisible('host', userId)}
        then (${newestFirst(sql`m.is_by_host`)} limit 1) end as pinned
    from activities a join users host on host.id = a.host_id
    where a.id = ${activityId} and ${activityVisible('a', userId)}`;
}

const cursorKey = instantSchema.transform((instant) => new Date(instant).toISOString());

export async function readThread(
  { database }: Context,
  target: Target,
  { limit, cursor }: PageQuery,
): Promise<ThreadPage> {
  const before = readCursor(cursor, cursorKey) ?? 'infinity';
  const [thread] = await readPrepared(database, threadQuery(target, before, limit + 1));
  if (!thread) throw activityNotFound();
  if (!thread.isMember) throw membersOnly();
  return {
    ...toPage(thread.messages, { limit, keyOf: (row) => row.fields.createdAt, toItem: toMessage }),
    pinned: thread.pinned && toMessage(thread.pinned),
    closesAt: threadClosesAt(thread).toISOString(),
  };
}
