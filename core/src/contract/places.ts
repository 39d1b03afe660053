// Place search and reverse look-up, from the server's own index.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { positionQuerySchema } from './activities';
import { latSchema, lineSchema, lonSchema, pageOf, pageQuerySchema, queryNumber } from './common';

export const PLACE_KINDS = ['town', 'venue', 'street', 'address'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const placeSchema = z.object({
  placeName: z.string(),
  /** Ends with region and country, to tell namesakes apart. */
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
  /** A town's or street's point is only its middle, never a meeting point. */
  kind: z.enum(PLACE_KINDS),
  /** In a big city, the city and not the borough. Null far from every town. */
  town: z.string().nullable(),
  distanceKm: z.number().optional(),
  /** The typed words that this place does not explain, such as a floor or an unknown street. */
  unmatched: z.string().optional(),
  /** Only a namesake: far from the given position, and from any town or region that was typed. */
  isElsewhere: z.literal(true).optional(),
});
export type Place = z.output<typeof placeSchema>;

export const placePageSchema = pageOf(placeSchema);

export const placeQuerySchema = pageQuerySchema.extend({
  ...positionQuerySchema.shape,
  q: lineSchema('search text', LIMITS.placeQuery),
  kind: z.literal('town', 'The kind can only be town.').optional(),
});
export type PlaceQuery = z.output<typeof placeQuerySchema>;

export const pointQuerySchema = z.object({
  lat: queryNumber(latSchema),
  lon: queryNumber(lonSchema),
});

/** `GET /places/towns`: the largest towns in a box, to label a map that has no tiles. */
export const boundsQuerySchema = z.object({
  south: queryNumber(latSchema),
  west: queryNumber(lonSchema),
  north: queryNumber(latSchema),
  east: queryNumber(lonSchema),
});
export type Bounds = z.output<typeof boundsQuerySchema>;

export const townLabelSchema = z.object({ name: z.string(), lat: z.number(), lon: z.number() });
export type TownLabel = z.output<typeof townLabelSchema>;

export const townLabelPageSchema = pageOf(townLabelSchema);
