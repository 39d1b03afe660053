// Routes for the inbox and devices.
import {
  deviceSchema,
  inboxPageSchema,
  markReadSchema,
  pageQuerySchema,
  unreadSchema,
} from '@nearby/core';
import { z } from 'zod';
import type { Routes } from '../../model/context';
import { markInboxRead, readInbox } from './inboxService';

export const notificationRoutes: Routes = (app, context) => {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'List your notifications, newest first',
        querystring: pageQuerySchema,
        response: { 200: inboxPageSchema },
      },
    },
    ({ viewer, query }) => readInbox(context, viewer.id, query),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark some notifications as read, or all of them',
        body: markReadSchema,
        response: { 200: unreadSchema },
      },
    },
    ({ viewer, body }) => markInboxRead(context, viewer.id, body.ids),
  );

  app.post(
    '/devices',
    {
      schema: {
        summary: 'Register this installation',
        body: deviceSchema,
        response: { 204: z.null() },
      },
    },
    async ({ viewer, body }, reply) => {
      await context.push.registerDevice(body.token, body.platform, viewer.id);
      return reply.status(204).send(null);
    },
  );
};
