// Routes for finding places.
import { LIMITS } from '@nearby/core';
import { z } from 'zod';
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { readCursor, toPage } from '../../platform/http/paging';
import { reversePlace } from '../../model/places/reversePlace';
import { searchPlaces } from '../../model/places/searchPlaces';
import { loadTowns } from '../../model/places/towns/indexFile';
import { largestTowns } from '../../model/places/towns/locate';

/** Past this, typing another letter serves better than another page. */
const MOST_RESULTS = LIMITS.page.max;

const offsetSchema = z.int().min(0).max(MOST_RESULTS);

export const placeRoutes: Routes = (app, context) => {
  serve(app, 'GET /places', async ({ query: { limit, cursor, ...query } }) => {
    const offset = readCursor(cursor, offsetSchema) ?? 0;
    const places = await searchPlaces(context, query, Math.min(offset + limit + 1, MOST_RESULTS));
    return toPage(places.slice(offset), { limit, keyOf: () => offset + limit, toItem: (p) => p });
  });

  serve(app, 'GET /places/reverse', ({ query }) => reversePlace(context, query));

  serve(app, 'GET /places/towns', async ({ query: { limit, ...bounds } }) => ({
    items: largestTowns(await loadTowns(context.settings), bounds, limit),
    nextCursor: null,
  }));
};
