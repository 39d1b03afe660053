// Routes for finding places.
import {
  boundsQuerySchema,
  LIMITS,
  pageQuerySchema,
  placePageSchema,
  placeQuerySchema,
  placeSchema,
  pointQuerySchema,
  townLabelPageSchema,
} from '@nearby/core';
import { z } from 'zod';
import type { Routes } from '../../model/context';
import { readCursor, toPage } from '../../platform/http/paging';
import { reversePlace } from '../../model/places/reversePlace';
import { searchPlaces } from '../../model/places/searchPlaces';
import { loadTowns } from '../../model/places/towns/indexFile';
import { largestTowns } from '../../model/places/towns/locate';

/** Past this, typing another letter serves better than another page. */
const MOST_RESULTS = LIMITS.page.max;
const MAP_LABELS = 40;

const offsetSchema = z.int().min(0).max(MOST_RESULTS);
const labelsQuerySchema = boundsQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(MAP_LABELS),
});

export const placeRoutes: Routes = (app, context) => {
  app.get(
    '/places',
    {
      schema: {
        summary: 'Search towns, venues, streets and addresses',
        querystring: placeQuerySchema,
        response: { 200: placePageSchema },
      },
    },
    async ({ query: { limit, cursor, ...query } }) => {
      const offset = readCursor(cursor, offsetSchema) ?? 0;
      const places = await searchPlaces(context, query, Math.min(offset + limit + 1, MOST_RESULTS));
      return toPage(places.slice(offset), {
        limit,
        keyOf: () => offset + limit,
        toItem: (place) => place,
      });
    },
  );

  app.get(
    '/places/reverse',
    {
      schema: {
        summary: 'Name a point, and tell its time zone',
        querystring: pointQuerySchema,
        response: { 200: placeSchema },
      },
    },
    ({ query }) => reversePlace(context, query),
  );

  app.get(
    '/places/towns',
    {
      schema: {
        summary: 'List the largest towns in a box, to label a map',
        querystring: labelsQuerySchema,
        response: { 200: townLabelPageSchema },
      },
    },
    async ({ query: { limit, ...bounds } }) => ({
      items: largestTowns(await loadTowns(context.settings), bounds, limit),
      nextCursor: null,
    }),
  );
};
