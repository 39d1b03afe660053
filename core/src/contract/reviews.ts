// Reviews. No answer names a review's author.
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

const MOST_REVIEWS = LIMITS.spots.max - 1;

export const reviewBatchSchema = z.object({
  reviews: z
    .array(reviewSchema, 'Give the reviews as a list.')
    .min(1, 'Review at least one person.')
    .max(MOST_REVIEWS, `Send at most ${MOST_REVIEWS} reviews at once.`),
});
export type ReviewBatch = z.output<typeof reviewBatchSchema>;

export const revieweeSchema = publicUserSchema.extend({
  isHost: z.boolean(),
  /** Whether the viewer has reviewed this person for this activity. */
  reviewed: z.boolean(),
});
export type Reviewee = z.output<typeof revieweeSchema>;

/** The answer to both reading and posting an activity's reviews. */
export const reviewSheetSchema = pageOf(revieweeSchema).extend({ closesAt: z.string() });
export type ReviewSheet = z.output<typeof reviewSheetSchema>;
