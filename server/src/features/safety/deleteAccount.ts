// Deletes an account in one transaction. An empty row stays, for past activities and scores.
import { forgetSignIns } from '../../model/accounts/signInRecords';
import { lockedOut, signInRequired } from '../../model/accounts/sessions';
import { eraseAlerts } from '../../model/alerts';
import type { Context } from '../../model/context';
import type { Db, Tx } from '../../platform/db/database';
import { releaseFutureSpots } from '../../model/roster/releaseSpots';
import { stopSeries } from '../../model/series';
import { erasePhotos } from '../../model/media/photos';
import { eraseMessages } from '../../model/messages';
import { eraseTexts } from './eraseTexts';
import { rememberNumber } from '../../model/accounts/formerNumbers';

/** Answers its number, whose lock comes before the account's, as it does when signing in. */
async function holdOwnAccount(context: Context, db: Db, id: string) {
  const account = db.selectFrom('users').select(['phone', 'status']).where('id', '=', id);
  const { phone } = await account.executeTakeFirstOrThrow();
  if (!phone) throw signInRequired();
  await forgetSignIns(db, phone);

  const { status } = await account.forNoKeyUpdate().executeTakeFirstOrThrow();
  if (status !== 'active') throw lockedOut(context, status);
  return phone;
}

async function removeOwnRows(db: Db, id: string) {
  await eraseAlerts(db, id);
  for (const table of ['sessions', 'devices', 'notifications'] as const) {
    await db.deleteFrom(table).where('userId', '=', id).execute();
  }
}

/** What they wrote keeps counting, without an author; only reports keep their profile. */
async function anonymise(db: Db, id: string) {
  await db.updateTable('reviews').set({ reviewerId: null }).where('reviewerId', '=', id).execute();
  await db.updateTable('marks').set({ markerId: null }).where('markerId', '=', id).execute();
  await db.updateTable('reports').set({ reporterId: null }).where('reporterId', '=', id).execute();
  await db
    .updateTable('blocks')
    .set({ seenName: null, seenPhotoUrl: null })
    .where('blockedId', '=', id)
    .execute();
  await db
    .updateTable('users')
    .set({
      status: 'deleted',
      phone: null,
      phoneVerified: false,
      displayName: null,
      birthDate: null,
      gender: null,
      languages: [],
      photoUrl: null,
      isModerator: false,
    })
    .where('id', '=', id)
    .execute();
}

async function erase(context: Context, tx: Tx, userId: string, phone: string) {
  await releaseFutureSpots(context, tx, userId);
  await stopSeries({ context, tx }, { hostId: userId });
  await eraseTexts(context, tx.db, userId);
  await eraseMessages(context, tx, userId);
  await anonymise(tx.db, userId);
  await removeOwnRows(tx.db, userId);
  await rememberNumber(tx.db, userId, phone, context.clock.now());
  tx.afterCommit(() => context.live.disconnectUser(userId, 'deleted'));
  await erasePhotos(tx.db, context.media, userId);
}

export const deleteAccount = (context: Context, userId: string) =>
  context.database.transact(async (tx) =>
    erase(context, tx, userId, await holdOwnAccount(context, tx.db, userId)),
  );

/** For someone who cannot sign in, as when suspended. Until confirmed, it only finds the account. */
export const deleteOnRequest = (
  context: Context,
  { phone, isConfirmed }: { phone: string; isConfirmed: boolean },
) =>
  context.database.transact(async (tx) => {
    if (isConfirmed) await forgetSignIns(tx.db, phone);
    const account = await tx.db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('phone', '=', phone)
      .executeTakeFirst();
    if (!account) throw new Error(`No account has the number ${phone}.`);
    if (isConfirmed) await erase(context, tx, account.id, phone);
    return account;
  });
