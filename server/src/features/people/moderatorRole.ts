// Grants or takes the moderator role. It counts from the account's next request.
import { holdStoreReviewer } from '../../model/accounts/storeReviewers';
import type { Context } from '../../model/context';

interface RoleChange {
  phone: string;
  isModerator: boolean;
}

export async function setModerator({ database }: Pick<Context, 'database'>, change: RoleChange) {
  const { phone, isModerator } = change;
  const account = await database.transact(async ({ db }) => {
    if (isModerator && (await holdStoreReviewer(db, phone))) {
      throw new Error(
        `${phone} is a store reviewer's number. Run \`nearby reviewer remove\` first.`,
      );
    }
    return db
      .updateTable('users')
      .set({ isModerator })
      .where('phone', '=', phone)
      .returning(['displayName', 'status'])
      .executeTakeFirst();
  });
  if (account) return account;
  throw new Error(
    `No account has the number ${phone}. Sign in to the app with it first, and give this command the server's DATA_DIR and DATABASE_URL.`,
  );
}
