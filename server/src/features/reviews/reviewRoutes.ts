// Routes for reviews.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { submitReviews } from './reviewService';
import { readReviewSheet, readWaitingReviews } from './reviewSheet';

export const reviewRoutes: Routes = (app, context) => {
  serve(app, 'GET /activities/:id/reviews', ({ viewer, params }) =>
    readReviewSheet(context, { activityId: params.id, reviewerId: viewer.id }),
  );

  serve(app, 'POST /activities/:id/reviews', ({ viewer, params, body }) =>
    submitReviews(context, { activityId: params.id, reviewerId: viewer.id }, body),
  );

  serve(app, 'GET /me/reviews', ({ viewer }) => readWaitingReviews(context, viewer.id));
};
