// Calls for reviews.
import { idParamsSchema } from '../contract/common';
import { reviewBatchSchema, reviewSheetSchema, waitingReviewsSchema } from '../contract/reviews';
import type { CallTable } from './call';

const onSheet = { params: idParamsSchema, answer: reviewSheetSchema };

export const reviewCalls = {
  'GET /activities/:id/reviews': {
    summary: 'List the people whom you may review, and which are done',
    ...onSheet,
  },
  'POST /activities/:id/reviews': {
    summary: 'Save reviews and who was there, all or none',
    ...onSheet,
    body: reviewBatchSchema,
  },
  'GET /me/reviews': {
    summary: 'Count the activities that wait for your reviews',
    answer: waitingReviewsSchema,
  },
} as const satisfies CallTable;
