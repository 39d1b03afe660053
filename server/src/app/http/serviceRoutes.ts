// Routes about the server itself.
import { assertRoom } from '../../platform/dataFolder';
import { publicUrlOf } from '../../platform/http/publicUrl';
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';

export const serviceRoutes: Routes = (app, { database, settings }) => {
  serve(app, 'GET /health', async () => {
    if (database.kind === 'embedded') assertRoom(settings.dataDir);
    await database.prepared('select 1', []);
    return { status: 'ok' as const };
  });

  serve(app, 'GET /meta', (request) => ({
    contactEmail: settings.contactEmail ?? null,
    publicUrl: publicUrlOf(request, settings),
    sendsPushes: settings.pushWebhookUrl !== undefined,
    homeTown: settings.homeTown,
  }));

  serve(app, 'GET /openapi.json', () => app.swagger());
};
