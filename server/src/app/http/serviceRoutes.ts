// Routes about the server itself.
import { metaSchema } from '@nearby/core';
import { z } from 'zod';
import { publicUrlOf } from '../../platform/http/publicUrl';
import type { Routes } from '../../model/context';

export const serviceRoutes: Routes = (app, { database, settings }) => {
  const config = { access: 'public' } as const;

  app.get(
    '/health',
    {
      config,
      schema: {
        summary: '200 while requests can be served, else 503',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    () => database.prepared('select 1', []).then(() => ({ status: 'ok' })),
  );

  app.get(
    '/meta',
    { config, schema: { summary: 'Read the public settings', response: { 200: metaSchema } } },
    (request) => ({
      contactEmail: settings.contactEmail ?? null,
      publicUrl: publicUrlOf(request, settings),
      homeTown: settings.homeTown,
    }),
  );

  app.get('/openapi.json', { config, schema: { summary: 'Read this document' } }, () =>
    app.swagger(),
  );
};
