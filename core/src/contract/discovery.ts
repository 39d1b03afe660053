// Searching for activities, nearby or everywhere.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { CATEGORIES } from '../vocabulary';
import { activityPageSchema, positionQuerySchema } from './activities';
import {
  between,
  instantSchema,
  oneOf,
  pageQuerySchema,
  queryFlag,
  queryNumber,
  setOf,
} from './common';

const { radiusKm } = LIMITS;

const splitAtCommas = (value: unknown) =>
  typeof value === 'string'
    ? value
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean)
    : value;

export const DISCOVER_SORTS = ['soonest', 'nearest'] as const;
export type DiscoverSort = (typeof DISCOVER_SORTS)[number];

export const discoverQuerySchema = pageQuerySchema
  .extend({
    ...positionQuerySchema.shape,
    scope: oneOf('scope', ['nearby', 'global']).default('nearby'),
    radiusKm: queryNumber(
      between(
        `The radius must be ${radiusKm.min} to ${radiusKm.max} km.`,
        radiusKm.min,
        radiusKm.max,
      ),
    ).default(radiusKm.default),
    category: z
      .preprocess(splitAtCommas, setOf('categories', oneOf('category', CATEGORIES)))
      .optional(),
    /** Global is always by start time. */
    sort: oneOf('order', DISCOVER_SORTS).default('soonest'),
    /** Starting at or after `from`, and before `to`. */
    from: instantSchema.optional(),
    to: instantSchema.optional(),
    /** Only those whose `viewer.joinRefusal` is null. */
    joinable: queryFlag('joinable').default(false),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    error: 'Give both lat and lon.',
  })
  .refine(({ scope, lat }) => scope === 'global' || lat !== undefined, {
    path: ['lat'],
    error: 'Give lat and lon, or use scope=global.',
  });
export type DiscoverQuery = z.output<typeof discoverQuerySchema>;

export const discoverPageSchema = activityPageSchema;

/** `GET /activities/closest` takes the same query, and ignores its radius. */
export const closestActivitySchema = z.object({
  /** Null when nothing anywhere matches. */
  distanceKm: z.number().nullable(),
});
export type ClosestActivity = z.output<typeof closestActivitySchema>;
