// Calls for finding places.
import { pageQuerySchema } from '../contract/common';
import {
  boundsQuerySchema,
  placePageSchema,
  placeQuerySchema,
  placeSchema,
  pointQuerySchema,
  townLabelPageSchema,
} from '../contract/places';
import type { CallTable } from './call';

const MAP_LABELS = 40;

export const placeCalls = {
  'GET /places': {
    summary: 'Search towns, venues, streets and addresses',
    query: placeQuerySchema,
    answer: placePageSchema,
  },
  'GET /places/reverse': {
    summary: 'Name a point, and tell its time zone',
    query: pointQuerySchema,
    answer: placeSchema,
  },
  'GET /places/towns': {
    summary: 'List the largest towns in a box, to label a map',
    query: boundsQuerySchema.extend({
      limit: pageQuerySchema.shape.limit.unwrap().default(MAP_LABELS),
    }),
    answer: townLabelPageSchema,
  },
} as const satisfies CallTable;
