// Blocking and unblocking. The list shows people as the blocker last saw them, so it gives away
// neither a profile that is closed to the blocker nor a later block in return.
import type { BlockedPerson, PageQuery } from '@nearby/core';
import { sql } from 'kysely';
import { signInRequired } from '../../model/accounts/sessions';
import type { Context } from '../../model/context';
import { invalidField, notFound } from '../../platform/http/errors';
import { toPage } from '../../platform/http/paging';
import { readTimeCursor } from '../../platform/http/timeCursor';
import { holdAccounts } from '../../model/roster/heldActivity';
import { leaveWaitlistsOf } from '../../model/roster/releaseSpots';
import { forgetSettledNumbers } from '../../model/accounts/formerNumbers';
import { personVisible } from '../../model/visibility';

const UNSEEN_NAME = 'Unavailable account';

export async function block(context: Context, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) throw invalidField('userId', 'You cannot block yourself.');
  await context.database.transact(async (tx) => {
    // With both held, neither can join or wait for the other's activity until the block stands.
    const pair = [blockerId, blockedId];
    const accounts = await holdAccounts(tx.db, pair, 'sole');
    const [blocker, blocked] = pair.map((id) => accounts.find((account) => account.id === id));
    if (blocker?.status !== 'active') throw signInRequired();
    // Without a birth date there is no profile: the account is new, or deleted.
    if (!blocked?.birthDate) throw notFound('That person could not be found.');

    const seen = await tx.db
      .selectFrom('users as u')
      .select(['u.displayName as seenName', 'u.photoUrl as seenPhotoUrl'])
      .where('u.id', '=', blockedId)
      .where(personVisible('u', blockerId))
      .executeTakeFirst();
    await tx.db
      .insertInto('blocks')
      .values({ blockerId, blockedId, ...seen, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await leaveWaitlistsOf(context, tx, pair);
  });
}

export async function unblock({ database }: Context, blockerId: string, blockedId: string) {
  await database.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
  await forgetSettledNumbers(database.db);
}

/** The latest block first. */
export async function listBlocked(context: Context, blockerId: string, query: PageQuery) {
  const after = readTimeCursor(query.cursor);
  const rows = await context.database.db
    .selectFrom('blocks as b')
    .innerJoin('users as u', 'u.id', 'b.blockedId')
    .leftJoin('media as photo', 'photo.url', 'b.seenPhotoUrl')
    .select(['u.id', 'b.createdAt', 'b.seenName', 'photo.url as photoUrl'])
    .where('b.blockerId', '=', blockerId)
    .where('u.displayName', 'is not', null)
    .where(after ? sql<boolean>`(b.created_at, u.id) < (${after[0]}, ${after[1]})` : sql.lit(true))
    .orderBy('b.createdAt', 'desc')
    .orderBy('u.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, {
    limit: query.limit,
    keyOf: (row) => [row.createdAt, row.id],
    toItem: ({ id, seenName, photoUrl }): BlockedPerson => ({
      id,
      displayName: seenName ?? UNSEEN_NAME,
      photoUrl,
    }),
  });
}
