// Profiles. Other people never receive a phone number, birth date or gender.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { isStandInName } from '../safety';
import { AGE_GROUPS, GENDERS, REVIEW_TAGS } from '../vocabulary';
import { languagesSchema, lineSchema, oneOf } from './common';
import { photoUrlSchema } from './media';

/** The age rule needs today's date, so it is `birthDateProblem`. */
export const profileSchema = z.object({
  displayName: lineSchema('name', LIMITS.displayName).refine(
    (name) => !isStandInName(name),
    'That name is reserved. Enter the one that people call you by.',
  ),
  birthDate: z.iso.date('Enter your birth date as a real date (YYYY-MM-DD).'),
  gender: oneOf('gender', GENDERS),
  languages: languagesSchema.min(1, 'Choose at least one language.'),
  /** Left out, the photo stays; null removes it. */
  photoUrl: photoUrlSchema.nullish(),
  /** Nameless on a guest list to everyone who has not joined. Left out, the choice stays. */
  privateGuest: z.boolean('privateGuest must be true or false.').optional(),
});
export type Profile = z.output<typeof profileSchema>;

export const profileEditSchema = profileSchema.partial();
export type ProfileEdit = z.output<typeof profileEditSchema>;

export const publicUserSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  /** Null only for a deleted account that is still listed on a past activity. */
  ageGroup: z.enum(AGE_GROUPS).nullable(),
  languages: z.array(z.string()),
  phoneVerified: z.boolean(),
  trustScore: z.number(),
  /** 0 without reviews. */
  ratingAvg: z.number(),
  /** Reviews that stand. One that its author has replaced counts in no total. */
  ratingCount: z.number(),
  reviewerCount: z.number(),
  /** How many activities those reviews come from. */
  reviewedActivityCount: z.number(),
  positiveCount: z.number(),
  negativeCount: z.number(),
  tagCounts: z.record(z.enum(REVIEW_TAGS), z.number()),
  starCounts: z.record(z.enum(['1', '2', '3', '4', '5']), z.number()),
  /** Hosted ones included. One counts from its end, until it is settled as missed. */
  activitiesAttended: z.number(),
  activitiesHosted: z.number(),
  activitiesMissed: z.number(),
  /** The month of signing up, as YYYY-MM. */
  memberSince: z.string(),
});
export type PublicUser = z.output<typeof publicUserSchema>;

export const meetingSchema = z.object({
  activityId: z.string(),
  title: z.string(),
  startAt: z.string(),
  timezone: z.string(),
});
export type Meeting = z.output<typeof meetingSchema>;

export const publicProfileSchema = publicUserSchema.extend({
  /** The last few activities at which the viewer met this person, latest first. */
  meetings: z.array(meetingSchema),
  meetingCount: z.number(),
});
export type PublicProfile = z.output<typeof publicProfileSchema>;

/** While `isNew`, the profile's fields are null or empty. */
export const ownUserSchema = publicUserSchema.extend({
  displayName: z.string().nullable(),
  phone: z.string(),
  birthDate: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  status: z.enum(['active', 'suspended', 'deleted']),
  createdAt: z.string(),
  isNew: z.boolean(),
  isModerator: z.boolean(),
  privateGuest: z.boolean(),
});
export type OwnUser = z.output<typeof ownUserSchema>;

/** Enough to show who it is. */
export const namedPersonSchema = publicUserSchema.pick({
  id: true,
  displayName: true,
  photoUrl: true,
});
export type NamedPerson = z.output<typeof namedPersonSchema>;
