// Serves the two single-page apps: the phone app's web build and the moderator console.
import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Routes } from '../../model/context';
import type { App } from '../../platform/http/appType';
import { notFound } from '../../platform/http/errors';
import { PAGE_ROUTE } from '../../platform/http/htmlPage';

// Expo and Vite put a hash of the content in every file name in these folders.
const HASHED_FILE = /^(_expo\/static|assets)\//;

function serveSinglePageApp(app: App, base: string, root: string): void {
  app.get(base, PAGE_ROUTE, (_request, reply) => reply.redirect(`${base}/`));
  app.get<{ Params: { '*': string } }>(`${base}/*`, PAGE_ROUTE, (request, reply) => {
    const wanted = request.params['*'];
    if (HASHED_FILE.test(wanted)) {
      return reply.sendFile(wanted, root, { maxAge: '1y', immutable: true });
    }
    if (path.extname(wanted)) return reply.sendFile(wanted, root);
    if (!existsSync(path.join(root, 'index.html'))) {
      throw notFound('This page has not been built. Run `npm run build`, then reload.');
    }
    return reply.sendFile('index.html', root);
  });
}

export const pageRoutes: Routes = async (app, { settings }) => {
  await app.register(fastifyStatic, { serve: false, preCompressed: true });
  app.get('/', PAGE_ROUTE, (_request, reply) => reply.redirect('/app/'));
  serveSinglePageApp(app, '/app', settings.webDir);
  serveSinglePageApp(app, '/console', settings.consoleDir);
};
