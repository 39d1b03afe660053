// The routes behind a shared link, which need no account.
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { activityNotFound } from '../../model/activities/activityAccess';
import type { Routes } from '../../model/context';
import { PAGE_ROUTE, sendPage } from '../../platform/http/htmlPage';
import { publicUrlOf } from '../../platform/http/publicUrl';
import { serve } from '../../platform/http/serve';
import { SHARE_PAGE, UNAVAILABLE_PAGE } from './sharePage';
import { findPublic, toShared } from './shareService';

export const shareRoutes: Routes = (app, context) => {
  const { settings, clock } = context;
  const stores = [
    { label: 'Get it for iPhone', url: settings.appStoreUrl },
    { label: 'Get it for Android', url: settings.playStoreUrl },
  ].filter(({ url }) => url);

  async function sendSharePage(reply: FastifyReply, id: string) {
    const activity = await findPublic(context, id);
    if (!activity) return sendPage(reply.status(404), UNAVAILABLE_PAGE);
    const baseUrl = publicUrlOf(reply.request, settings);
    return sendPage(reply, SHARE_PAGE, { ...toShared(activity, clock.now()), baseUrl, stores });
  }

  serve(app, 'GET /activities/:id/preview', async ({ params }) => {
    const activity = await findPublic(context, params.id);
    if (!activity) throw activityNotFound();
    return activity;
  });

  app.get(
    '/a/:id',
    {
      config: { access: 'public' },
      // Any id is taken, so that a cut-off link gets the page and not a JSON error.
      schema: { summary: 'The share page of an activity', params: z.object({ id: z.string() }) },
    },
    ({ params }, reply) => sendSharePage(reply, params.id),
  );

  app.get<{ Params: { '*': string } }>('/a/*', PAGE_ROUTE, ({ params }, reply) =>
    sendSharePage(reply, params['*'].replace(/\/.*/s, '')),
  );
};
