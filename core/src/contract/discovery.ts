// Searching for activities, nearby or everywhere.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { CATEGORIES, TIMES_OF_DAY } from '../vocabulary';
import { activityPageSchema, positionQuerySchema, storedActivitySchema } from './activities';
import {
  between,
  idSchema,
  instantSchema,
  lineSchema,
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

/** What a search and an alert share. */
export const searchSchema = z.object({
  ...positionQuerySchema.shape,
  scope: oneOf('scope', ['nearby', 'global']).default('nearby'),
  radiusKm: queryNumber(
    between(
      `The radius must be ${radiusKm.min} to ${radiusKm.max} km.`,
      radiusKm.min,
      radiusKm.max,
    ),
  ).default(radiusKm.default),
  q: lineSchema('search', LIMITS.searchWords).optional(),
  category: z
    .preprocess(splitAtCommas, setOf('categories', oneOf('category', CATEGORIES)))
    .optional(),
  timeOfDay: z
    .preprocess(splitAtCommas, setOf('times of day', oneOf('time of day', TIMES_OF_DAY)))
    .optional(),
  /** Only those limited to the viewer's gender alone. */
  ownGender: z.boolean('ownGender must be true or false.').default(false),
  /** Needs no position, and without one looks everywhere. */
  hostId: idSchema.optional(),
});

type Located = Pick<z.output<typeof searchSchema>, 'scope' | 'lat' | 'lon' | 'hostId'>;

export const hasArea = [
  z.refine<Located>(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    error: 'Give both lat and lon.',
  }),
  z.refine<Located>(({ scope, lat, hostId }) => scope === 'global' || lat !== undefined || hostId, {
    path: ['lat'],
    error: 'Give lat and lon, or use scope=global.',
  }),
];

/** A search without its order and paging, as the count and the map take it. */
export const matchQuerySchema = searchSchema
  .extend({
    ownGender: queryFlag('ownGender').default(false),
    /** Starting at or after `from`, and before `to`. */
    from: instantSchema.optional(),
    to: instantSchema.optional(),
    /** Starting on one of these dates, by the calendar at the place. */
    date: z
      .preprocess(splitAtCommas, setOf('dates', z.iso.date('Give each date as YYYY-MM-DD.')))
      .optional(),
    /** Only those whose `viewer.joinRefusal` is null, and those that the viewer waits for. */
    joinable: queryFlag('joinable').default(false),
  })
  .check(...hasArea);
export type MatchQuery = z.output<typeof matchQuerySchema>;

export const discoverQuerySchema = matchQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  /** Global is always by start time. */
  sort: oneOf('order', DISCOVER_SORTS).default('soonest'),
});
export type DiscoverQuery = z.output<typeof discoverQuerySchema>;

export const discoverPageSchema = activityPageSchema;

/** `GET /activities/closest` takes the same query, and ignores its radius. */
export const closestActivitySchema = z.object({
  /** Null when nothing anywhere matches. */
  distanceKm: z.number().nullable(),
});
export type ClosestActivity = z.output<typeof closestActivitySchema>;

/** Counting stops at `LIMITS.counted`. */
export const matchCountSchema = z.object({ count: z.number(), hasMore: z.boolean() });
export type MatchCount = z.output<typeof matchCountSchema>;

/** At the public point, for guests too. */
export const activityPinSchema = storedActivitySchema.pick({
  id: true,
  title: true,
  category: true,
  lat: true,
  lon: true,
});
export type ActivityPin = z.output<typeof activityPinSchema>;

/** The soonest `LIMITS.mapPins`, in that order. */
export const activityMapSchema = z.object({
  items: z.array(activityPinSchema),
  hasMore: z.boolean(),
});
export type ActivityMap = z.output<typeof activityMapSchema>;
