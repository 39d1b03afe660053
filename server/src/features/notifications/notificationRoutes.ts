// Routes for the inbox and devices.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { registerDevice } from './devices';
import { markInboxRead, readInbox } from './inboxService';

export const notificationRoutes: Routes = (app, context) => {
  serve(app, 'GET /notifications', ({ viewer, query }) => readInbox(context, viewer.id, query));

  serve(app, 'POST /notifications/read', ({ viewer, body }) =>
    markInboxRead(context, viewer.id, body.ids),
  );

  serve(app, 'POST /devices', ({ session, body }) => registerDevice(context, session, body));
};
