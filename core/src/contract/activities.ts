// Activities: what a host sends, and what a viewer gets.
import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  ACTIVITY_STATUSES,
  AGE_GROUPS,
  CATEGORIES,
  PLACE_VISIBILITIES,
  REPEATS,
  RESTRICTABLE_GENDERS,
  VIEWER_STATES,
} from '../vocabulary';
import {
  idSchema,
  instantSchema,
  languagesSchema,
  latSchema,
  lineSchema,
  lonSchema,
  oneOf,
  pageOf,
  pageQuerySchema,
  paragraphSchema,
  queryFlag,
  queryNumber,
  setOf,
  wholeBetween,
} from './common';
import { photoUrlSchema } from './media';
import { publicUserSchema } from './people';

const { spots, durationMin } = LIMITS;

/** Far less than a millimetre from zero is zero: the database's trigonometry would underflow. */
const withoutDust = (degrees: number) => (Math.abs(degrees) < 1e-12 ? 0 : degrees);

/** The rules on `startAt` need the present time, so they are `startProblem`. */
export const activityFieldsSchema = z.object({
  category: oneOf('category', CATEGORIES),
  title: lineSchema('title', LIMITS.title),
  description: paragraphSchema('description', LIMITS.description),
  startAt: instantSchema,
  durationMin: wholeBetween(
    `An activity lasts from ${durationMin.min} minutes to ${durationMin.max / 1440} days.`,
    durationMin.min,
    durationMin.max,
  ),
  repeat: oneOf('repeat', REPEATS).nullable(),
  placeName: lineSchema('place name', LIMITS.placeName),
  address: lineSchema('address', LIMITS.address),
  lat: latSchema.overwrite(withoutDust),
  lon: lonSchema.overwrite(withoutDust),
  placeVisibility: oneOf('place visibility', PLACE_VISIBILITIES),
  spots: wholeBetween(
    `An activity has ${spots.min} to ${spots.max} spots, counting the host.`,
    spots.min,
    spots.max,
  ),
  approval: z.boolean('approval must be true or false.'),
  ageGroups: setOf('age groups', oneOf('age group', AGE_GROUPS)),
  genders: setOf('genders', oneOf('gender limit', RESTRICTABLE_GENDERS)),
  languages: languagesSchema,
  photoUrl: photoUrlSchema.nullable(),
});
export type ActivityFields = z.output<typeof activityFieldsSchema>;

const fields = activityFieldsSchema.shape;

export const newActivitySchema = activityFieldsSchema.extend({
  description: fields.description.default(''),
  repeat: fields.repeat.default(null),
  placeVisibility: fields.placeVisibility.default('public'),
  approval: fields.approval.default(false),
  ageGroups: fields.ageGroups.default([]),
  genders: fields.genders.default([]),
  languages: fields.languages.default([]),
  photoUrl: fields.photoUrl.default(null),
});
export type NewActivity = z.input<typeof newActivitySchema>;

export const activityEditSchema = activityFieldsSchema.partial();
export type ActivityEdit = z.output<typeof activityEditSchema>;

export const cancellationSchema = z.object({
  reason: paragraphSchema('reason', LIMITS.cancelReason).default(''),
});

/** Without it, only the one date of a series changes. */
export const scopeQuerySchema = z.object({ scope: oneOf('scope', ['following']).optional() });
export type Scope = z.output<typeof scopeQuerySchema>['scope'];

export const invitationSchema = z.object({ pastId: idSchema });

/** The one list of an activity's own fields. The server reads each from the column of its name. */
export const storedActivitySchema = z.object({
  id: z.string(),
  hostId: z.string(),
  category: z.enum(CATEGORIES),
  title: z.string(),
  description: z.string(),
  photoUrl: z.string().nullable(),
  startAt: z.string(),
  durationMin: z.number(),
  /** Null too on the dates that remain of a series that has stopped. */
  repeat: z.enum(REPEATS).nullable(),
  timezone: z.string(),
  placeName: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  geohash5: z.string(),
  /** With `guests`, whoever has not joined gets a stand-in for the place: see `isPlaceHidden`. */
  placeVisibility: z.enum(PLACE_VISIBILITIES),
  spots: z.number(),
  joinedCount: z.number(),
  /** Join then only asks: the person waits until the host lets them in. */
  approval: z.boolean(),
  ageGroups: z.array(z.enum(AGE_GROUPS)),
  genders: z.array(z.enum(RESTRICTABLE_GENDERS)),
  languages: z.array(z.string()),
  status: z.enum(ACTIVITY_STATUSES),
  updatedAt: z.string(),
});
export type StoredActivity = z.output<typeof storedActivitySchema>;

export const activitySchema = storedActivitySchema.extend({
  host: publicUserSchema,
  hostMeetsRestrictions: z.boolean(),
  /** To its `publicPoint`. */
  distanceKm: z.number().optional(),
  viewer: z.object({
    state: z.enum(VIEWER_STATES),
    joinRefusal: z.object({ code: z.string(), message: z.string() }).nullable(),
    /** From 1, while `state` is waiting. */
    waitlistPosition: z.number().nullable(),
    /** People whom the viewer can still review; 0 outside the window. */
    reviewsPending: z.number(),
  }),
});
export type Activity = z.output<typeof activitySchema>;

export const activityPageSchema = pageOf(activitySchema);

export const seriesSchema = z.object({
  /** The usual one. 0 is Sunday. */
  weekday: z.number(),
  /** Those that are still to start, soonest first. */
  otherDates: z.array(storedActivitySchema.pick({ id: true, startAt: true, timezone: true })),
  /** For the host alone: the next date waits for room under the hosting limit. */
  waitsForRoom: z.boolean(),
});
export type Series = z.output<typeof seriesSchema>;

/** The answer to reading one activity, and to every change of one. */
export const activityDetailSchema = activitySchema.extend({
  /** The host first. Shorter than `joinedCount` by those whom the viewer may not know of. */
  participants: z.array(publicUserSchema),
  waitlistCount: z.number(),
  /** For the host alone, first come first. */
  waiting: z.array(publicUserSchema).optional(),
  /** For the host alone: when those who wait last heard that a spot is free. */
  spotOfferedAt: z.string().optional(),
  blockedPersonGoing: z.boolean(),
  /** What the host told those who had joined or were waiting. Empty for everyone else. */
  cancelReason: z.string(),
  series: seriesSchema.nullable(),
  /** For the host alone: its guests have had their one invitation to a later activity. */
  guestsInvited: z.boolean(),
});
export type ActivityDetail = z.output<typeof activityDetailSchema>;

/** What the share page tells anyone with the link. */
export const activityPreviewSchema = storedActivitySchema
  .pick({
    id: true,
    title: true,
    category: true,
    photoUrl: true,
    startAt: true,
    timezone: true,
    status: true,
  })
  .extend({ town: z.string().nullable() });
export type ActivityPreview = z.output<typeof activityPreviewSchema>;

/** Where the viewer is, for `distanceKm`. */
export const positionQuerySchema = z.object({
  lat: queryNumber(fields.lat).optional(),
  lon: queryNumber(fields.lon).optional(),
});

/** An activity is upcoming until it ends. Upcoming is soonest first; past is latest first. */
export const myActivitiesQuerySchema = pageQuerySchema.extend({
  when: oneOf('when parameter', ['upcoming', 'past']).default('upcoming'),
  hosting: queryFlag('hosting').default(false),
});
export type MyActivitiesQuery = z.output<typeof myActivitiesQuerySchema>;

export const participantParamsSchema = z.object({ id: idSchema, userId: idSchema });
