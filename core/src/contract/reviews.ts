// Reviews and attendance. No answer names the author of a review or of a mark.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { REVIEW_TAGS } from '../vocabulary';
import { idSchema, oneOf, pageOf, setOf, wholeBetween } from './common';
import { publicUserSchema } from './people';

export const reviewSchema = z.object({
  revieweeId: idSchema,
  stars: wholeBetween('Give 1 to 5 stars.', 1, 5),
  tags: setOf('tags', oneOf('tag', REVIEW_TAGS))
    .max(LIMITS.tagsPerReview, `Pick at most ${LIMITS.tagsPerReview} tags for each person.`)
    .default([]),
});
export type Review = z.output<typeof reviewSchema>;

/** What can be said of someone in place of stars. Only `absent` counts against them. */
export const MARKS = ['notMet', 'absent'] as const;
export type Mark = (typeof MARKS)[number];

const MOST_PEOPLE = LIMITS.spots.max - 1;

const markedSchema = setOf('people', idSchema)
  .max(MOST_PEOPLE, `Mark at most ${MOST_PEOPLE} people at once.`)
  .default([]);

/** Adds to what was sent before. Stars are final; a mark gives way to stars or another mark. */
export const reviewBatchSchema = z
  .object({
    reviews: z
      .array(reviewSchema, 'Give the reviews as a list.')
      .max(MOST_PEOPLE, `Send at most ${MOST_PEOPLE} reviews at once.`)
      .default([]),
    went: z.boolean('went must be true or false.').optional(),
    absent: markedSchema,
    notMet: markedSchema,
    /** Stops the asking. More can still be sent while the window is open. */
    done: z.boolean('done must be true or false.').optional(),
  })
  .refine(
    ({ reviews, absent, notMet, went, done }) =>
      reviews.length + absent.length + notMet.length > 0 || went !== undefined || done,
    { path: ['reviews'], error: 'Review at least one person, or say whether you went.' },
  );
export type ReviewBatch = z.output<typeof reviewBatchSchema>;

export const revieweeSchema = publicUserSchema.extend({
  isHost: z.boolean(),
  /** Whether the viewer has reviewed this person for this activity. */
  reviewed: z.boolean(),
  /** The stars of that review. */
  stars: z.number().nullable(),
  mark: z.enum(MARKS).nullable(),
  /** The viewer's review from another activity, which new stars would replace. */
  earlier: z.object({ stars: z.number(), createdAt: z.string() }).nullable(),
});
export type Reviewee = z.output<typeof revieweeSchema>;

/** The answer to both reading and posting an activity's reviews. */
export const reviewSheetSchema = pageOf(revieweeSchema).extend({
  closesAt: z.string(),
  /** Null until the viewer has said. */
  went: z.boolean().nullable(),
  done: z.boolean(),
  /** While set, the viewer can only say whether they went: their number had an account lately. */
  pausedUntil: z.string().nullable(),
});
export type ReviewSheet = z.output<typeof reviewSheetSchema>;

/** The activities that wait for the viewer's reviews. */
export const waitingReviewsSchema = z.object({
  activityCount: z.number(),
  /** The one whose window closes first. */
  next: z.object({ activityId: z.string(), title: z.string(), closesAt: z.string() }).nullable(),
});
export type WaitingReviews = z.output<typeof waitingReviewsSchema>;
