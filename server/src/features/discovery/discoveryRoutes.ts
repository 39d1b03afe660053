// Routes for finding activities.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { closestActivity, countMatches, discover, mapMatches } from './discoveryService';

export const discoveryRoutes: Routes = (app, context) => {
  serve(app, 'GET /activities', ({ viewer, query }) => discover(context, viewer, query));

  serve(app, 'GET /activities/count', ({ viewer, query }) => countMatches(context, viewer, query));

  serve(app, 'GET /activities/map', ({ viewer, query }) => mapMatches(context, viewer, query));

  serve(app, 'GET /activities/closest', ({ viewer, query }) =>
    closestActivity(context, viewer, query),
  );
};
