// Routes for blocks, reports and account deletion.
import { newReportSchema } from '@nearby/core';
import { z } from 'zod';
import type { Routes } from '../../model/context';
import { blockRoutes } from './blockRoutes';
import { deleteAccount } from './deleteAccount';
import { fileReport } from './reportService';

export const safetyRoutes: Routes = async (app, context) => {
  await blockRoutes(app, context);
  const response = { 204: z.null() };

  app.post(
    '/reports',
    { schema: { summary: 'Report a person or an activity', body: newReportSchema, response } },
    async ({ viewer, body }, reply) => {
      await fileReport(context, viewer.id, body);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/me',
    { config: { access: 'account' }, schema: { summary: 'Delete your account', response } },
    async ({ session }, reply) => {
      await deleteAccount(context, session.userId);
      return reply.status(204).send(null);
    },
  );
};
