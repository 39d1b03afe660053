// Routes for a person's own account.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { readOwnUser, saveProfile } from './ownProfile';

export const meRoutes: Routes = (app, context) => {
  serve(app, 'GET /me', (request) => readOwnUser(context, request.session.userId));

  serve(app, 'PUT /me', (request) => saveProfile(context, request.session.userId, request.body));
};
