// Routes for public profiles.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { notFound } from '../../platform/http/errors';
import { findProfile } from './profileQueries';

export const profileRoutes: Routes = (app, { database, clock }) => {
  serve(app, 'GET /users/:id', async ({ viewer, params }) => {
    const lookup = { userId: params.id, viewerId: viewer.id, now: clock.now() };
    const profile = await findProfile(database, lookup);
    if (!profile) throw notFound('This profile is not available.');
    return profile;
  });
};
