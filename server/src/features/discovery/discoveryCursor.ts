// A cursor holds the last item's sort key and id, and a checksum that ties both to their search.
import { createHash } from 'node:crypto';
import { idSchema, type DiscoverQuery } from '@nearby/core';
import { z } from 'zod';
import { readCursor } from '../../platform/http/paging';
import { LATEST_MS } from './search';

const keySchema = z.tuple([z.number().min(0).max(LATEST_MS), idSchema, z.string()]);

// The time window is left out: a client's "from now" moves between pages, and that skips nothing.
function checksum(query: DiscoverQuery, sortKey: number, id: string) {
  const { scope, lat, lon, radiusKm, sort, category = [], date = [], timeOfDay = [] } = query;
  const area = scope === 'nearby' && [lat, lon, radiusKm, sort];
  const filters = [query.q ?? '', query.joinable, query.ownGender, query.hostId];
  const signed = JSON.stringify([
    sortKey,
    id,
    area,
    [...category, ...date, ...timeOfDay].sort(),
    filters,
  ]);
  return createHash('sha256').update(signed).digest('base64url').slice(0, 8);
}

export const cursorKey = (query: DiscoverQuery, sortKey: number, id: string) => [
  sortKey,
  id,
  checksum(query, sortKey, id),
];

export function lastSeen(query: DiscoverQuery) {
  if (!query.cursor) return undefined;
  const ofThisSearch = keySchema.refine(([key, id, sum]) => sum === checksum(query, key, id));
  const key = readCursor(query.cursor, ofThisSearch);
  return key && { sortKey: key[0], id: key[1] };
}
