// Routes for reading activities.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { invalidField } from '../../platform/http/errors';
import { listOwnActivities, readActivity } from '../../model/activities/activityService';

function positionOf({ lat, lon }: { lat?: number; lon?: number }) {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat === lon) return undefined;
  throw invalidField(lat === undefined ? 'lat' : 'lon', 'Give both lat and lon, or neither.');
}

export const activityRoutes: Routes = (app, context) => {
  serve(app, 'GET /activities/:id', ({ viewer, params, query }) =>
    readActivity(context, viewer, params.id, positionOf(query)),
  );

  serve(app, 'GET /me/activities', ({ viewer, query }) =>
    listOwnActivities(context, viewer, query),
  );
};
