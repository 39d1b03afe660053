// Routes for a person's own account.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { readOwnUser, saveProfile } from './ownProfile';

export const meRoutes: Routes = (app, context) => {
  serve(app, 'GET /me', (request) => readOwnUser(context, request.session.userId));

  for (const name of ['PUT /me', 'PATCH /me'] as const) {
    serve(app, name, ({ session, body }) => saveProfile(context, session.userId, body));
  }
};
