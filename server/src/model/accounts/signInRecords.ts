// What signing in keeps about a number, under its keyed hash.
import type { Db } from '../../platform/db/database';
import { holdLock } from '../../platform/db/locks';
import { loadKeyedHash } from './hashes';

export const holdNumber = (db: Db, phoneHash: string) => holdLock(db, `guessing ${phoneHash}`);

export async function hashesFor(db: Db, phone: string, code = '') {
  const hash = await loadKeyedHash(db);
  return { hash, phoneHash: hash('sign-in', phone), codeHash: hash('code', `${phone} ${code}`) };
}

/** For a deletion: drops the number's codes, and keeps it from signing in until the commit. */
export async function forgetSignIns(db: Db, phone: string): Promise<void> {
  const { phoneHash } = await hashesFor(db, phone);
  await holdNumber(db, phoneHash);
  await db
    .updateTable('signInCodes')
    .set({ phoneHash: null, codeHash: null })
    .where('phoneHash', '=', phoneHash)
    .execute();
  await db.deleteFrom('wrongCodes').where('phoneHash', '=', phoneHash).execute();
}
