// Routes for reviews.
import { idParamsSchema, reviewBatchSchema, reviewSheetSchema } from '@nearby/core';
import type { Routes } from '../../model/context';
import { readReviewSheet, submitReviews } from './reviewService';

export const reviewRoutes: Routes = (app, context) => {
  const shared = { params: idParamsSchema, response: { 200: reviewSheetSchema } };

  app.get(
    '/activities/:id/reviews',
    { schema: { summary: 'List the people whom you may review, and which are done', ...shared } },
    ({ viewer, params }) =>
      readReviewSheet(context, { activityId: params.id, reviewerId: viewer.id }),
  );

  app.post(
    '/activities/:id/reviews',
    { schema: { summary: 'Save reviews, all or none', body: reviewBatchSchema, ...shared } },
    ({ viewer, params, body }) =>
      submitReviews(context, { activityId: params.id, reviewerId: viewer.id }, body.reviews),
  );
};
