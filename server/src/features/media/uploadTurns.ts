// Bounds the uploads in flight, and lets accounts take turns at the one decoder.
import { LIMITS } from '@nearby/core';
import { Mutex } from 'async-mutex';
import { HttpError } from '../../platform/http/errors';

const { uploadsAtOnce } = LIMITS.perAccount;

export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

const tryShortly = (message: string) =>
  new HttpError(429, 'too_many_uploads', `${message} Try again shortly.`, { retryAfterSec: 5 });

export function uploadTurns() {
  const accounts = new Map<string, { uploads: number; queue: Mutex }>();
  // Decoding is the server's largest use of memory.
  const decoder = new Mutex();
  let uploads = 0;

  return async function admit<T>(userId: string, upload: (inTurn: InTurn) => Promise<T>) {
    const account = accounts.get(userId) ?? { uploads: 0, queue: new Mutex() };
    if (account.uploads >= uploadsAtOnce) {
      throw tryShortly(`You can upload ${uploadsAtOnce} photos at once.`);
    }
    if (uploads >= LIMITS.photo.serverUploadsAtOnce) {
      throw tryShortly(`The server takes ${LIMITS.photo.serverUploadsAtOnce} photos at once.`);
    }
    accounts.set(userId, account);
    account.uploads++;
    uploads++;
    try {
      // Only the head of an account's own queue waits for the decoder.
      return await upload((work) => account.queue.runExclusive(() => decoder.runExclusive(work)));
    } finally {
      uploads--;
      if (--account.uploads === 0) accounts.delete(userId);
    }
  };
}
