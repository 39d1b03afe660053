// Security headers, and which other origins may call the API.
import helmet from '@fastify/helmet';
import type { Settings } from '../../platform/settings';
import type { App } from '../../platform/http/appType';
import { isLocalUrl } from '../../platform/http/localMode';

const MAPBOX = 'https://*.mapbox.com';
const SENTRY = 'https://*.sentry.io';

export async function addBrowserPolicy(app: App, settings: Settings): Promise<void> {
  const own = ["'self'", 'blob:', 'data:'];
  if (settings.publicUrl) own.push(new URL(settings.publicUrl).origin);

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // React Native for Web writes its styles into the page, and the map runs a blob worker.
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        fontSrc: own,
        imgSrc: [...own, MAPBOX],
        connectSrc: [...own, 'ws:', 'wss:', MAPBOX, SENTRY],
      },
    },
    frameguard: { action: 'deny' },
    // A Mapbox token that is restricted to a site needs to see the origin.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    strictTransportSecurity: !settings.local && { includeSubDomains: false },
    // Browsers complain about these two over plain http, which a phone on the network uses.
    crossOriginOpenerPolicy: !settings.local,
    originAgentCluster: !settings.local,
  });

  if (!settings.local) return;
  // The app's development server has a port of its own.
  await app.register(import('@fastify/cors'), {
    origin: (origin, allow) => allow(null, isLocalUrl(origin ?? '', settings)),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 600,
  });
}
