// Routes behind the moderator console.
import {
  decisionSchema,
  idParamsSchema,
  moderationActionSchema,
  moderationLogSchema,
  pageQuerySchema,
  reportQueueSchema,
} from '@nearby/core';
import type { Routes } from '../../model/context';
import { readLog } from './actionLog';
import { decide, undo } from './moderationService';
import { readQueue } from './reportQueue';

export const moderationRoutes: Routes = (app, context) => {
  const config = { access: 'moderator' } as const;
  const change = { params: idParamsSchema, response: { 200: moderationActionSchema } };

  app.get(
    '/moderation/reports',
    {
      config,
      schema: {
        summary: 'List the open reports, oldest first',
        querystring: pageQuerySchema,
        response: { 200: reportQueueSchema },
      },
    },
    ({ viewer, query }) => readQueue(context, viewer.id, query),
  );

  app.post(
    '/moderation/reports/:id',
    { config, schema: { summary: 'Decide on a report', body: decisionSchema, ...change } },
    ({ viewer, params, body }) => decide(context, viewer.id, params.id, body.action),
  );

  app.get(
    '/moderation/actions',
    {
      config,
      schema: {
        summary: 'List what moderators did, newest first',
        querystring: pageQuerySchema,
        response: { 200: moderationLogSchema },
      },
    },
    ({ viewer, query }) => readLog(context.database.db, viewer.id, query),
  );

  app.post(
    '/moderation/actions/:id/undo',
    { config, schema: { summary: 'Undo a hiding or a suspension', ...change } },
    ({ viewer, params }) => undo(context, viewer.id, params.id),
  );
};
