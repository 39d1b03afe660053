// Routes for publishing and managing activities.
import { readActivity } from '../../model/activities/activityService';
import { answerChange } from '../../model/activities/changeRoute';
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { notFound } from '../../platform/http/errors';
import { letIn, removeParticipant } from './guests';
import { invite } from './inviting';
import { cancel, edit } from './managing';
import { publish, publishedUnder } from './publishing';

export const hostingRoutes: Routes = (app, context) => {
  serve(app, 'POST /activities', async ({ viewer, headers, body }) => {
    const key = headers['idempotency-key'];
    const id = await publish(context, { hostId: viewer.id, fields: body, key });
    return readActivity(context, viewer, id);
  });

  serve(app, 'GET /me/published', async ({ viewer, query }) => {
    const published = await publishedUnder(context.database.db, viewer.id, query.key);
    if (!published) throw notFound('You have published nothing under that key.');
    return readActivity(context, viewer, published.id);
  });

  serve(app, 'PATCH /activities/:id', (request) =>
    answerChange(context, request, (_, target) =>
      edit(context, target, request.body, request.query.scope),
    ),
  );

  serve(app, 'POST /activities/:id/cancel', (request) =>
    answerChange(context, request, (_, target) =>
      cancel(context, target, request.body.reason, request.query.scope),
    ),
  );

  serve(app, 'POST /activities/:id/invitations', (request) =>
    answerChange(context, request, (_, target) => invite(context, target, request.body.pastId)),
  );

  serve(app, 'POST /activities/:id/participants/:userId', (request) =>
    answerChange(context, request, (_, target) => letIn(context, target, request.params.userId)),
  );

  serve(app, 'DELETE /activities/:id/participants/:userId', (request) =>
    answerChange(context, request, (_, target) =>
      removeParticipant(context, target, request.params.userId),
    ),
  );
};
