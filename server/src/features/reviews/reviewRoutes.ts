// Routes for reviews.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { readReviewSheet, submitReviews } from './reviewService';

export const reviewRoutes: Routes = (app, context) => {
  serve(app, 'GET /activities/:id/reviews', ({ viewer, params }) =>
    readReviewSheet(context, { activityId: params.id, reviewerId: viewer.id }),
  );

  serve(app, 'POST /activities/:id/reviews', ({ viewer, params, body }) =>
    submitReviews(context, { activityId: params.id, reviewerId: viewer.id }, body.reviews),
  );
};
