// Routes for an activity's messages.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { deleteMessage } from './erasing';
import { readThread } from './reading';
import { sendMessage } from './sending';

export const messageRoutes: Routes = (app, context) => {
  serve(app, 'GET /activities/:id/messages', ({ viewer, params, query }) =>
    readThread(context, { activityId: params.id, userId: viewer.id }, query),
  );

  serve(app, 'POST /activities/:id/messages', ({ viewer, params, headers, body }) =>
    sendMessage(
      context,
      { activityId: params.id, userId: viewer.id },
      { text: body.text, key: headers['idempotency-key'] },
    ),
  );

  serve(app, 'DELETE /activities/:id/messages/:messageId', ({ viewer, params }) =>
    deleteMessage(context, { activityId: params.id, userId: viewer.id }, params.messageId),
  );
};
