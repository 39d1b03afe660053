// Routes for finding activities.
import { closestActivitySchema, discoverPageSchema, discoverQuerySchema } from '@nearby/core';
import type { Routes } from '../../model/context';
import { closestActivity, discover } from './discoveryService';

export const discoverRouteOptions = {
  schema: {
    summary: 'List upcoming activities, nearby or everywhere',
    querystring: discoverQuerySchema,
    response: { 200: discoverPageSchema },
  },
};

export const discoveryRoutes: Routes = (app, context) => {
  app.get('/activities', discoverRouteOptions, ({ viewer, query }) =>
    discover(context, viewer, query),
  );

  app.get(
    '/activities/closest',
    {
      schema: {
        summary: 'How far away the closest matching activity is',
        querystring: discoverQuerySchema,
        response: { 200: closestActivitySchema },
      },
    },
    ({ viewer, query }) => closestActivity(context, viewer, query),
  );
};
