// Routes for blocking people.
import { blockedPersonSchema, blockSchema, pageOf, pageQuerySchema } from '@nearby/core';
import { z } from 'zod';
import type { Routes } from '../../model/context';
import { block, listBlocked, unblock } from './blockService';

export const blockRoutes: Routes = (app, context) => {
  const response = { 204: z.null() };

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'List the people whom you have blocked',
        querystring: pageQuerySchema,
        response: { 200: pageOf(blockedPersonSchema) },
      },
    },
    ({ viewer, query }) => listBlocked(context, viewer.id, query),
  );

  app.post(
    '/blocks',
    { schema: { summary: 'Block someone', body: blockSchema, response } },
    async ({ viewer, body }, reply) => {
      await block(context, viewer.id, body.userId);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock someone', params: blockSchema, response } },
    async ({ viewer, params }, reply) => {
      await unblock(context, viewer.id, params.userId);
      return reply.status(204).send(null);
    },
  );
};
