// Routes for saved searches and followed hosts.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { addAlert, listAlerts, removeAlert } from './alertService';

export const alertRoutes: Routes = (app, context) => {
  serve(app, 'GET /alerts', ({ viewer, query }) => listAlerts(context, viewer.id, query));

  serve(app, 'POST /alerts', ({ viewer, body }) => addAlert(context, viewer.id, body));

  serve(app, 'DELETE /alerts/:id', ({ viewer, params }) =>
    removeAlert(context, viewer.id, params.id),
  );
};
