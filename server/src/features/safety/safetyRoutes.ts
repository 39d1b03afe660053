// Routes for blocks, reports and account deletion.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { blockRoutes } from './blockRoutes';
import { deleteAccount } from './deleteAccount';
import { fileReport } from './reportService';

export const safetyRoutes: Routes = async (app, context) => {
  await blockRoutes(app, context);

  serve(app, 'POST /reports', ({ viewer, body }) => fileReport(context, viewer.id, body));

  serve(app, 'DELETE /me', ({ session }) => deleteAccount(context, session.userId));
};
