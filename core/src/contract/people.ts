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
  ratingCount: z.number(),
  reviewerCount: z.number(),
  positiveCount: z.number(),
  negativeCount: z.number(),
  tagCounts: z.record(z.enum(REVIEW_TAGS), z.number()),
  /** Completed activities that the person was part of, hosted ones included. */
  activitiesAttended: z.number(),
  activitiesHosted: z.number(),
});
export type PublicUser = z.output<typeof publicUserSchema>;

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
