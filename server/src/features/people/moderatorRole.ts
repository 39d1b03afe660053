// Grants or takes the moderator role. It counts from the account's next request.
import type { Context } from '../../model/context';

interface RoleChange {
  phone: string;
  isModerator: boolean;
}

export async function setModerator({ database }: Pick<Context, 'database'>, change: RoleChange) {
  const { phone, isModerator } = change;
  const account = await database.db
    .updateTable('users')
    .set({ isModerator })
    .where('phone', '=', phone)
    .returning(['displayName', 'status'])
    .executeTakeFirst();
  if (account) return account;
  throw new Error(
    `No account has the number ${phone}. Sign in to the app with it first, and give this command the server's DATA_DIR and DATABASE_URL.`,
  );
}
