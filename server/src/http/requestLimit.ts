// The limit on requests per account and minute, by the server's clock. Each process counts its own.
import { LIMITS, MINUTE_MS } from '@nearby/core';
import { LRUCache } from 'lru-cache';
import { after, type Clock } from '../clock';
import { tooMany } from './errors';

const { requestsPerMinute } = LIMITS.perAccount;
const MESSAGE = `An account can make ${requestsPerMinute} requests a minute. Try again shortly.`;

/** Returns a function that counts one request, and throws past the limit. */
export function requestLimit(clock: Clock): (userId: string) => void {
  const windows = new LRUCache<string, { count: number; endsAt: Date }>({ max: 50_000 });
  return (userId) => {
    const now = clock.now();
    let window = windows.get(userId);
    if (!window || now >= window.endsAt) {
      window = { count: 0, endsAt: after(now, MINUTE_MS) };
      windows.set(userId, window);
    }
    if (++window.count > requestsPerMinute) {
      throw tooMany('too_many_requests', MESSAGE, window.endsAt, now);
    }
  };
}
