// Routes for reading activities.
import {
  activityDetailSchema,
  activityPageSchema,
  idParamsSchema,
  myActivitiesQuerySchema,
  positionQuerySchema,
} from '@nearby/core';
import type { Routes } from '../../model/context';
import { invalidField } from '../../platform/http/errors';
import { listOwnActivities, readActivity } from '../../model/activities/activityService';

function positionOf({ lat, lon }: { lat?: number; lon?: number }) {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat === lon) return undefined;
  throw invalidField(lat === undefined ? 'lat' : 'lon', 'Give both lat and lon, or neither.');
}

export const activityRoutes: Routes = (app, context) => {
  app.get(
    '/activities/:id',
    {
      schema: {
        summary: 'Read an activity with its participants',
        params: idParamsSchema,
        querystring: positionQuerySchema,
        response: { 200: activityDetailSchema },
      },
    },
    ({ viewer, params, query }) => readActivity(context, viewer, params.id, positionOf(query)),
  );

  app.get(
    '/me/activities',
    {
      schema: {
        summary: 'List the activities that you have joined, host or wait for',
        querystring: myActivitiesQuerySchema,
        response: { 200: activityPageSchema },
      },
    },
    ({ viewer, query }) => listOwnActivities(context, viewer, query),
  );
};
