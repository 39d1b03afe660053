// The limit on requests per account and minute, by the server's clock, across all its processes.
import { LIMITS, MINUTE_MS } from '@nearby/core';
import { LRUCache } from 'lru-cache';
import { after, latestBelievable } from '../../platform/clock';
import type { Context } from '../context';
import { tooMany } from '../../platform/http/errors';

const { requestsPerMinute } = LIMITS.perAccount;
const MESSAGE = `An account can make ${requestsPerMinute} requests a minute. Try again shortly.`;
/** The other processes hear of requests this many at a time, so most people's cost no message. */
const SHARED_BATCH = 20;

interface Window {
  countedHere: number;
  countedElsewhere: number;
  startedAt: Date;
  endsAt: Date;
}

/** Returns a function that counts one request, and throws past the limit. */
export function requestLimit({ clock, peers }: Context, kind: 'http' | 'socket') {
  const windows = new LRUCache<string, Window>({ max: 50_000 });

  function windowOf(userId: string, now: Date): Window {
    const current = windows.get(userId);
    if (current && now < current.endsAt && current.startedAt <= latestBelievable(now))
      return current;
    const fresh = {
      countedHere: 0,
      countedElsewhere: 0,
      startedAt: now,
      endsAt: after(now, MINUTE_MS),
    };
    windows.set(userId, fresh);
    return fresh;
  }

  const shareBatch = peers(`${kind}Requests`, (userId: string) => {
    windowOf(userId, clock.now()).countedElsewhere += SHARED_BATCH;
  });

  return (userId: string): void => {
    const now = clock.now();
    const window = windowOf(userId, now);
    if (window.countedHere + window.countedElsewhere >= requestsPerMinute) {
      throw tooMany('too_many_requests', MESSAGE, window.endsAt, now);
    }
    if (++window.countedHere % SHARED_BATCH === 0) shareBatch(userId);
  };
}
