// Routes for publishing and managing activities.
import {
  activityDetailSchema,
  activityEditSchema,
  newActivitySchema,
  participantParamsSchema,
  publishKeySchema,
} from '@nearby/core';
import { z } from 'zod';
import { readActivity } from '../../model/activities/activityService';
import { answerChange, changeSchema } from '../../model/activities/changeRoute';
import type { Routes } from '../../model/context';
import { notFound } from '../../platform/http/errors';
import { cancel, edit, removeParticipant } from './managing';
import { publish, publishedUnder } from './publishing';

export const hostingRoutes: Routes = (app, context) => {
  app.post(
    '/activities',
    {
      schema: {
        summary: 'Publish an activity',
        headers: z.looseObject({ 'idempotency-key': publishKeySchema.optional() }),
        body: newActivitySchema,
        response: { 201: activityDetailSchema },
      },
    },
    async ({ viewer, headers, body }, reply) => {
      const key = headers['idempotency-key'];
      const id = await publish(context, { hostId: viewer.id, fields: body, key });
      reply.status(201);
      return readActivity(context, viewer, id);
    },
  );

  app.get(
    '/me/published',
    {
      schema: {
        summary: 'Read the activity that you published under an Idempotency-Key',
        querystring: z.object({ key: publishKeySchema }),
        response: { 200: activityDetailSchema },
      },
    },
    async ({ viewer, query }) => {
      const published = await publishedUnder(context.database.db, viewer.id, query.key);
      if (!published) throw notFound('You have published nothing under that key.');
      return readActivity(context, viewer, published.id);
    },
  );

  app.patch(
    '/activities/:id',
    { schema: { ...changeSchema('Edit your activity'), body: activityEditSchema } },
    (request) => answerChange(context, request, (_, target) => edit(context, target, request.body)),
  );

  app.post('/activities/:id/cancel', { schema: changeSchema('Cancel your activity') }, (request) =>
    answerChange(context, request, cancel),
  );

  app.delete(
    '/activities/:id/participants/:userId',
    {
      schema: {
        ...changeSchema('Remove someone from your activity'),
        params: participantParamsSchema,
      },
    },
    (request) =>
      answerChange(context, request, (_, target) =>
        removeParticipant(context, target, request.params.userId),
      ),
  );
};
