// Routes for blocking people.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { block, listBlocked, unblock } from './blockService';

export const blockRoutes: Routes = (app, context) => {
  serve(app, 'GET /blocks', ({ viewer, query }) => listBlocked(context, viewer.id, query));

  serve(app, 'POST /blocks', ({ viewer, body }) => block(context, viewer.id, body.userId));

  serve(app, 'DELETE /blocks/:userId', ({ viewer, params }) =>
    unblock(context, viewer.id, params.userId),
  );
};
