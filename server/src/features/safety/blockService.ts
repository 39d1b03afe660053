// Blocking and unblocking. The list shows people as the blocker last saw them, so it gives away
// neither a profile that is closed to the blocker nor a later block in return.
import { STAND_IN_NAMES, type BlockedPerson, type PageQuery } from '@nearby/core';
import { sql } from 'kysely';
import type { Context } from '../../model/context';
import { whileServed } from '../../model/media/servedPhotos';
import { leaveWaitlistsOf } from '../../model/roster/releaseSpots';
import { personVisible } from '../../model/visibility';
import { invalidField } from '../../platform/http/errors';
import { toPage } from '../../platform/http/paging';
import { readTimeCursor } from '../../platform/http/timeCursor';
import { holdSubject } from './subjects';

export const block = (context: Context, blockerId: string, userId: string) =>
  context.database.transact(async (tx) => {
    // With both held, neither can join or wait for the other's activity until the block stands.
    const blockedId = await holdSubject(context, tx, blockerId, userId);
    if (blockedId === blockerId) throw invalidField('userId', 'You cannot block yourself.');

    // A guest who is missing from one person's lists alone could be followed by that gap.
    await sql`update users set private_guest = true where id = ${blockerId}
      and not exists (select from blocks where blocker_id = users.id)`.execute(tx.db);
    const seen = await tx.db
      .selectFrom('users as u')
      .select(['u.displayName as seenName', 'u.photoUrl as seenPhotoUrl'])
      .where('u.id', '=', userId)
      .where(personVisible('u', blockerId))
      .executeTakeFirst();
    const formerId = blockedId === userId ? null : userId;
    await tx.db
      .insertInto('blocks')
      .values({ blockerId, blockedId, formerId, ...seen, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await leaveWaitlistsOf(context, tx, [blockerId, blockedId]);
  });

export async function unblock({ database }: Context, blockerId: string, userId: string) {
  await database.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('listedId', '=', userId)
    .execute();
}

/** The latest block first. */
export async function listBlocked(context: Context, blockerId: string, query: PageQuery) {
  const after = readTimeCursor(query.cursor);
  const rows = await context.database.db
    .selectFrom('blocks as b')
    .select(['b.listedId as id', 'b.createdAt', 'b.seenName'])
    .select(whileServed('b.seenPhotoUrl').as('photoUrl'))
    .where('b.blockerId', '=', blockerId)
    .where(
      after
        ? sql<boolean>`(b.created_at, b.listed_id) < (${after[0]}, ${after[1]})`
        : sql.lit(true),
    )
    .orderBy('b.createdAt', 'desc')
    .orderBy('b.listedId', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, {
    limit: query.limit,
    keyOf: (row) => [row.createdAt, row.id],
    toItem: ({ id, seenName, photoUrl }): BlockedPerson => ({
      id,
      displayName: seenName ?? STAND_IN_NAMES.unavailable,
      photoUrl,
    }),
  });
}
