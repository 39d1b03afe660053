// One-way hashes of what must be recognised again but never kept.
import { createHash, createHmac } from 'node:crypto';
import type { Db } from '../../platform/db/database';

declare module '../../platform/db/tables' {
  interface Tables {
    serverSecret: { secret: string };
  }
}

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Hashes made for different purposes cannot be matched with each other. */
export type KeyedHash = (purpose: string, value: string) => string;

/** The key is this installation's secret, which travels with its backups. */
export async function loadKeyedHash(db: Db): Promise<KeyedHash> {
  const { secret } = await db.selectFrom('serverSecret').select('secret').executeTakeFirstOrThrow();
  return (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
