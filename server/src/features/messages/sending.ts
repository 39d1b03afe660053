// Adds a message to a thread: once for each Idempotency-Key, and within the author's rate.
import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE_MS, threadClosesAt, type Message } from '@nearby/core';
import { sql } from 'kysely';
import { namedPersonJson } from '../../model/accounts/publicUser';
import type { Target } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import { readersOf } from '../../model/messages';
import { rollingLimit } from '../../model/rollingLimit';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { latestBelievable } from '../../platform/clock';
import type { Db } from '../../platform/db/database';
import { HttpError } from '../../platform/http/errors';
import { changeThread } from './threadAccess';

type Sent = Pick<Message, 'text' | 'key'>;

async function sentBefore(db: Db, { activityId, userId }: Target, { text, key }: Sent) {
  if (!key) return undefined;
  const earlier = await db
    .selectFrom('messages')
    .select(['id', 'text', 'isByHost', 'createdAt', 'deletedAt'])
    .where((message) => message.and({ activityId, authorId: userId, idempotencyKey: key }))
    .executeTakeFirst();
  if (earlier?.deletedAt) {
    throw new HttpError(
      409,
      'message_deleted',
      'This message was sent, and has since been deleted.',
    );
  }
  if (!earlier || earlier.text === text) return earlier;
  throw new HttpError(409, 'already_sent', 'Another message was already sent under that key.');
}

function assertOpen({ activity, now }: HeldActivity) {
  if (now < threadClosesAt(activity)) return;
  const event = activity.cancelledAt ? 'was cancelled' : 'ended';
  const message = `Messages closed ${LIMITS.thread.openHours} hours after this activity ${event}.`;
  throw new HttpError(409, 'thread_closed', message);
}

const { messagesPerMinute } = LIMITS.perAccount;

const assertWithinRate = rollingLimit<{ userId: string }>({
  spanMs: MINUTE_MS,
  max: messagesPerMinute,
  code: 'too_many_messages',
  rule: `You can send ${messagesPerMinute} messages a minute.`,
  times: ({ userId }) => sql`select created_at from messages where author_id = ${userId}`,
});

/** What a fast clock dated would otherwise put every later message in the future, past the rate. */
async function redateFuture({ context, tx, activity, now }: HeldActivity) {
  const thread = sql`from messages where activity_id = ${activity.id}`;
  const limit = latestBelievable(now);
  const { rows } = await sql<{ readerIds: string[] }>`
    update messages m set created_at = future.turn * interval '1 millisecond'
      + greatest(${now}, (select max(created_at) ${thread} and created_at <= ${limit}))
    from (select id, row_number() over (order by created_at) as turn
      ${thread} and created_at > ${limit}) future
    where m.id = future.id
    returning ${readersOf(activity.id, sql`m.author_id`)} as reader_ids`.execute(tx.db);
  const readerIds = [...new Set(rows.flatMap((row) => row.readerIds))];
  if (rows.length > 0) tx.afterCommit(() => context.live.threadChanged(activity.id, readerIds));
}

/** It is dated after the one before, even by a server whose clock is behind. */
const append = ({ tx, activity, now }: HeldActivity, authorId: string, { text, key }: Sent) =>
  tx.db
    .insertInto('messages')
    .values({
      id: randomUUID(),
      activityId: activity.id,
      authorId,
      isByHost: authorId === activity.hostId,
      text,
      idempotencyKey: key,
      createdAt: sql<Date>`greatest(${now}, (select max(created_at) + interval '1 millisecond'
        from messages where activity_id = ${activity.id}))`,
    })
    .returning(['id', 'isByHost', 'createdAt'])
    .executeTakeFirstOrThrow();

/** The new inbox entry replaces the thread's last, so that one left unread silences nothing. */
async function tellReaders(held: HeldActivity, message: Message, readerIds: string[]) {
  const { context, tx, activity } = held;
  const actorId = message.author.id;
  const others = readerIds.filter((id) => id !== actorId);
  tx.afterCommit(() => context.live.messageCreated(activity.id, message, others));
  await sql`delete from notifications where activity_id = ${activity.id} and type = 'message'
    and user_id = any(${others}::uuid[])`.execute(tx.db);
  await context.inbox.send(others, { type: 'message', activityId: activity.id, actorId }, tx);
}

export const sendMessage = (context: Context, target: Target, sent: Sent) =>
  changeThread(context, target, async (held): Promise<Message> => {
    const { activityId, userId } = target;
    const earlier = await sentBefore(held.tx.db, target, sent);
    if (!earlier) {
      assertOpen(held);
      await redateFuture(held);
      await assertWithinRate(held.tx.db, held.now, { userId });
    }
    const { id, isByHost, createdAt } = earlier ?? (await append(held, userId, sent));
    const { author, readerIds } = await held.tx.db
      .selectFrom('users as u')
      .select([namedPersonJson('u').as('author'), readersOf(activityId, userId).as('readerIds')])
      .where('u.id', '=', userId)
      .executeTakeFirstOrThrow();
    const message = { ...sent, id, author, isByHost, createdAt: createdAt.toISOString() };
    if (!earlier) await tellReaders(held, message, readerIds);
    return message;
  });
