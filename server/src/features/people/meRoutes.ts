// Routes for a person's own account.
import { ownUserSchema, profileSchema } from '@nearby/core';
import type { Routes } from '../../model/context';
import { readOwnUser, saveProfile } from './ownProfile';

export const meRoutes: Routes = (app, context) => {
  const config = { access: 'account' } as const;
  const response = { 200: ownUserSchema };

  app.get('/me', { config, schema: { summary: 'Read your account', response } }, (request) =>
    readOwnUser(context, request.session.userId),
  );

  app.put(
    '/me',
    { config, schema: { summary: 'Save your profile', body: profileSchema, response } },
    (request) => saveProfile(context, request.session.userId, request.body),
  );
};
