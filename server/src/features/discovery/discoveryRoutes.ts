// Routes for finding activities.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { closestActivity, discover } from './discoveryService';

export const discoveryRoutes: Routes = (app, context) => {
  serve(app, 'GET /activities', ({ viewer, query }) => discover(context, viewer, query));

  serve(app, 'GET /activities/closest', ({ viewer, query }) =>
    closestActivity(context, viewer, query),
  );
};
