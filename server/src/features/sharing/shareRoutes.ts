// The route behind a shared link, which needs no account.
import { z } from 'zod';
import { activityNotFound } from '../../model/activities/activityAccess';
import type { Routes } from '../../model/context';
import { publicUrlOf } from '../../platform/http/publicUrl';
import { serve } from '../../platform/http/serve';
import { renderSharePage } from './sharePage';
import { findPreview, findShared } from './shareService';

export const shareRoutes: Routes = (app, context) => {
  serve(app, 'GET /activities/:id/preview', async ({ params }) => {
    const preview = await findPreview(context, params.id);
    if (!preview) throw activityNotFound();
    return preview;
  });

  app.get(
    '/a/:id',
    {
      config: { access: 'public' },
      // Any id is taken, so that a cut-off link gets the page and not a JSON error.
      schema: { summary: 'The share page of an activity', params: z.object({ id: z.string() }) },
    },
    async (request, reply) => {
      const activity = await findShared(context, request.params.id);
      return reply
        .status(activity ? 200 : 404)
        .header('cache-control', 'no-cache')
        .type('text/html; charset=utf-8')
        .send(renderSharePage(activity, publicUrlOf(request, context.settings)));
    },
  );
};
