// Routes for public profiles.
import { idParamsSchema, publicUserSchema } from '@nearby/core';
import type { Routes } from '../../model/context';
import { notFound } from '../../platform/http/errors';
import { findProfile } from './profileQueries';

export const profileRoutes: Routes = (app, { database, clock }) => {
  app.get(
    '/users/:id',
    {
      schema: {
        summary: 'Read a public profile',
        params: idParamsSchema,
        response: { 200: publicUserSchema },
      },
    },
    async ({ viewer, params }) => {
      const lookup = { userId: params.id, viewerId: viewer.id, now: clock.now() };
      const profile = await findProfile(database.db, lookup);
      if (!profile) throw notFound('This profile is not available.');
      return profile;
    },
  );
};
