// A person's own account: reading it, and saving the profile.
import { birthDateProblem, type OwnUser, type ProfileEdit, utcDate } from '@nearby/core';
import type { Selectable } from 'kysely';
import { lockedOut, signInRequired } from '../../model/accounts/sessions';
import type { Context } from '../../model/context';
import type { UsersTable } from '../../platform/db/tables';
import { invalidField } from '../../platform/http/errors';
import { claimPhoto } from '../../model/media/photos';
import { screenProfile } from '../../model/screening';
import { holdAccounts } from '../../model/roster/heldActivity';
import { toPublicUser } from '../../model/accounts/publicUser';

function toOwnUser(row: Selectable<UsersTable> | undefined, now: Date): OwnUser {
  // The account was deleted while this request was on its way.
  if (!row?.phone) throw signInRequired();
  const { displayName, phone, birthDate, gender, status, isModerator, privateGuest } = row;
  return {
    ...toPublicUser({ ...row, createdAt: row.createdAt.toISOString() }, now),
    displayName,
    phone,
    birthDate,
    gender,
    status,
    isModerator,
    privateGuest,
    createdAt: row.createdAt.toISOString(),
    isNew: displayName === null,
  };
}

export async function readOwnUser({ database, clock }: Context, userId: string) {
  const row = await database.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  return toOwnUser(row, clock.now());
}

export async function saveProfile(context: Context, userId: string, profile: ProfileEdit) {
  const now = context.clock.now();
  const problem = profile.birthDate && birthDateProblem(profile.birthDate, utcDate(now));
  if (problem) throw invalidField('birthDate', problem);
  return context.database.transact(async ({ db }) => {
    const [account] = await holdAccounts(db, [userId], 'sole');
    if (account?.status !== 'active') throw lockedOut(context, account?.status);
    const row = await db
      .updateTable('users')
      // An edit may be empty, and SQL needs something to set.
      .set({ ...profile, status: 'active' })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirst();
    const saved = toOwnUser(row, now);
    await claimPhoto(db, userId, profile.photoUrl);
    if (profile.displayName) await screenProfile(db, saved, now);
    return saved;
  });
}
