// Messages as other features meet them: the inbox quotes them, and an account's end removes them.
import { sql, type Expression } from 'kysely';
import type { Tx } from '../platform/db/database';
import type { Context } from './context';
import { noBlockBetween, personVisible, type UserRef } from './visibility';

declare module '../platform/db/tables' {
  interface Tables {
    messages: {
      id: string;
      activityId: string;
      authorId: string;
      /** Stored, so that an index finds the pinned one however far back it is. */
      isByHost: boolean;
      /** Outlasts a deletion for a while, so that its author cannot take it from a report. */
      text: string | null;
      idempotencyKey: string | null;
      createdAt: Date;
      /** The row stays, so that no retry revives it and it counts to the rate. */
      deletedAt: Date | null;
    };
  }
}

type ActivityRef = string | Expression<unknown>;

/** `messages m` with its `author`, as far as a member of the thread may read. Conditions can follow. */
export const readableMessages = (activity: ActivityRef, reader: UserRef) => sql`
  messages m join users author on author.id = m.author_id
  where m.activity_id = ${activity} and m.deleted_at is null and ${personVisible('author', reader)}`;

/** The ids of those who read what this person writes there, their own included. */
export const readersOf = (activity: ActivityRef, author: UserRef) => sql<string[]>`array(
  select p.user_id::text from participations p
  where p.activity_id = ${activity} and p.state = 'joined'
    and ${noBlockBetween(sql`p.user_id`, author)})`;

/** Has open threads read again, for when all of a person's messages go or come back. */
export async function announceAuthor({ live }: Context, tx: Tx, authorId: string) {
  const { rows } = await sql<{ activityId: string; readerIds: string[] }>`
    select thread.activity_id, ${readersOf(sql`thread.activity_id`, authorId)} as reader_ids
    from (select distinct activity_id from messages
      where author_id = ${authorId} and deleted_at is null) thread`.execute(tx.db);
  for (const { activityId, readerIds } of rows) {
    tx.afterCommit(() => live.threadChanged(activityId, readerIds));
  }
}

export async function eraseMessages(context: Context, tx: Tx, authorId: string) {
  await announceAuthor(context, tx, authorId);
  await tx.db
    .updateTable('messages')
    .set({ text: null, idempotencyKey: null, deletedAt: context.clock.now() })
    .where('authorId', '=', authorId)
    .execute();
}
