// Deleting one message, and erasing the texts and threads whose time is up.
import { DAY_MS, HOUR_MS, LIMITS } from '@nearby/core';
import { sql } from 'kysely';
import type { Target } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import { readersOf } from '../../model/messages';
import { after } from '../../platform/clock';
import { HttpError, notFound } from '../../platform/http/errors';
import { changeThread } from './threadAccess';

export const deleteMessage = (context: Context, target: Target, messageId: string) =>
  changeThread(context, target, async ({ tx, activity, now }) => {
    const message = await tx.db
      .selectFrom('messages as m')
      .select([
        'm.authorId',
        'm.deletedAt',
        readersOf(activity.id, sql`m.author_id`).as('readerIds'),
      ])
      .where('m.id', '=', messageId)
      .where('m.activityId', '=', activity.id)
      .executeTakeFirst();
    if (!message) throw notFound('That message could not be found.');
    if (![message.authorId, activity.hostId].includes(target.userId)) {
      throw new HttpError(403, 'not_author', 'Only its author or the host can delete a message.');
    }
    if (message.deletedAt) return;
    await tx.db
      .updateTable('messages')
      .set({ deletedAt: now })
      .where('id', '=', messageId)
      .execute();
    tx.afterCommit(() => context.live.threadChanged(activity.id, message.readerIds));
  });

export async function eraseDeletedTexts({ database: { db }, clock }: Context) {
  await db
    .updateTable('messages')
    .set({ text: null })
    .where('deletedAt', '<=', after(clock.now(), -LIMITS.thread.deletedKeptHours * HOUR_MS))
    .where('text', 'is not', null)
    .execute();
}

const KEPT_MS = LIMITS.thread.openHours * HOUR_MS + LIMITS.thread.keptDays * DAY_MS;

/** A statement for each thread, so that none runs long. Their inbox entries go with them. */
export async function eraseOldThreads({ database: { db }, clock }: Context) {
  const { rows: due } = await sql<{ id: string }>`
    select id from activities where id in (select activity_id from messages)
      and coalesce(cancelled_at, end_at) <= ${after(clock.now(), -KEPT_MS)}`.execute(db);
  for (const { id } of due) {
    await sql`
      with entries as (delete from notifications where activity_id = ${id} and type = 'message')
      delete from messages where activity_id = ${id}`.execute(db);
  }
}
