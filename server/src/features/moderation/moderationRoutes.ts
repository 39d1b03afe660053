// Routes behind the moderator console.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { readLog } from './actionLog';
import { decide } from './deciding';
import { readQueue } from './reportQueue';
import { undo } from './undoing';

export const moderationRoutes: Routes = (app, context) => {
  serve(app, 'GET /moderation/reports', ({ viewer, query }) =>
    readQueue(context, viewer.id, query),
  );

  serve(app, 'POST /moderation/reports/:id', ({ viewer, params, body }) =>
    decide(context, viewer.id, params.id, body.action),
  );

  serve(app, 'GET /moderation/actions', ({ viewer, query }) =>
    readLog(context.database.db, viewer.id, query),
  );

  serve(app, 'POST /moderation/actions/:id/undo', ({ viewer, params }) =>
    undo(context, viewer.id, params.id),
  );
};
