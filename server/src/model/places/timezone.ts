// The time zone of a point on the earth.
import type { Point } from '@nearby/core';
// The default data set merges zones whose clocks agree, and would put Amsterdam in Brussels.
import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

// Left alone, geo-tz keeps every border tile that it has ever read.
setCache({ store: new LRUCache<string, object>({ max: 1500 }) });

/** Where zones overlap (disputed land, the poles), the first by name, so the answer never varies. */
export const timezoneAt = ({ lat, lon }: Point): string =>
  find(lat, lon).toSorted()[0] ?? 'Etc/GMT';
