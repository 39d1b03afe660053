// Routes for blocks, reports, moderation and account deletion.
import type { Routes } from '../http/app';
import { blockRoutes } from './blockRoutes';

export const safetyRoutes: Routes = async (app, context) => {
  await blockRoutes(app, context);
};
