// Sessions: a random token, stored as its hash, that ends after idle days or when it is revoked.
import { randomBytes } from 'node:crypto';
import { setImmediate as endOfTurn } from 'node:timers/promises';
import { DAY_MS, type Gender, HOUR_MS, howToAppeal, LIMITS } from '@nearby/core';
import { batched } from '../../platform/batched';
import { after } from '../../platform/clock';
import type { Context } from '../context';
import { DatabaseUnavailableError, type Db, type Tx } from '../../platform/db/database';
import { HttpError } from '../../platform/http/errors';
import { hashToken } from './hashes';

/** The signed-in person, once their profile is saved. */
export interface Viewer {
  id: string;
  birthDate: string;
  gender: Gender;
  languages: string[];
  isModerator: boolean;
}

export interface Session {
  userId: string;
  tokenHash: string;
  /** Undefined until the profile is saved. */
  viewer: Viewer | undefined;
}

interface SessionRow extends Omit<Viewer, 'birthDate' | 'gender'> {
  birthDate: string | null;
  gender: Gender | null;
  tokenHash: string;
  status: string;
  revoked: boolean;
  lastUsedAt: Date;
}

const FIND_SESSIONS = `
  select u.id, u.birth_date as "birthDate", u.gender, u.languages, u.is_moderator as "isModerator",
    s.token_hash as "tokenHash", u.status, s.revoked_at is not null as revoked,
    s.last_used_at as "lastUsedAt"
  from sessions s, lateral (select * from users where id = s.user_id offset 0) u
  where s.token_hash = any ((select $1::text[])::text[])`;

export const idleLimit = (now: Date) => after(now, -LIMITS.sessionIdleDays * DAY_MS);

export const signInRequired = () => new HttpError(401, 'unauthorized', 'Sign in to continue.');

export const suspended = ({ settings }: Context, status: 401 | 403) =>
  new HttpError(
    status,
    'suspended',
    `This account has been suspended by a moderator. ${howToAppeal(settings.contactEmail)}`,
  );

/** The refusal of a token that no longer works, given its account's status. */
export const lockedOut = (context: Context, status: string | undefined) =>
  status === 'suspended' ? suspended(context, 401) : signInRequired();

export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** Returns the function that turns a token into its session. */
export function authenticator(context: Context) {
  // Requests that arrive together share one statement. Nothing is kept, so nothing can be stale.
  const find = batched(endOfTurn, (hashes: string[]) =>
    context.database.prepared<SessionRow>(FIND_SESSIONS, [hashes]),
  );
  return async (token: unknown) => {
    if (typeof token !== 'string') throw signInRequired();
    const tokenHash = hashToken(token);
    return sessionOf(
      context,
      (await find(tokenHash)).find((row) => row.tokenHash === tokenHash),
    );
  };
}

async function sessionOf(context: Context, row?: SessionRow): Promise<Session> {
  const { database, clock } = context;
  const now = clock.now();
  if (row?.status !== 'active' || row.revoked || row.lastUsedAt <= idleLimit(now)) {
    throw lockedOut(context, row?.status);
  }
  const { id, tokenHash, birthDate, gender, languages, isModerator } = row;
  // At most hourly, so that reading stays free of writes, and goes on where none can be made.
  if (row.lastUsedAt <= after(now, -HOUR_MS)) {
    await database.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch((error: unknown) => {
        if (!(error instanceof DatabaseUnavailableError)) throw error;
      });
  }
  const viewer = birthDate && gender && { id, birthDate, gender, languages, isModerator };
  return { userId: id, tokenHash, viewer: viewer || undefined };
}

export async function signOut({ database, live }: Context, { tokenHash }: Session): Promise<void> {
  await database.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  live.disconnectSession(tokenHash, 'signed_out');
}

/** The rows stay, so that an old token can say "suspended", but nothing revives them. */
export async function revokeSessions({ db }: Tx, userId: string, now: Date): Promise<void> {
  await db.updateTable('sessions').set({ revokedAt: now }).where('userId', '=', userId).execute();
}

/** Which of these sessions no longer work. */
export async function endedSessions({ database, clock }: Context, tokenHashes: string[]) {
  const rows = await database.prepared<{ hash: string }>(
    `select hash from unnest($1::text[]) hash where not exists (
      select from sessions where token_hash = hash and revoked_at is null and last_used_at > $2)`,
    [tokenHashes, idleLimit(clock.now())],
  );
  return rows.map(({ hash }) => hash);
}

export async function forgetIdleSessions(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<', idleLimit(now)).execute();
  const unattached = db.deleteFrom('devices').where('sessionHash', 'is', null);
  await unattached.where('registeredAt', '<', idleLimit(now)).execute();
}
