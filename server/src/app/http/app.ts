// Assembles the HTTP application: guards, parsing, errors, logging and every area's routes.
import { LIMITS } from '@nearby/core';
import Fastify, { errorCodes } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../../model/context';
import { addAccessControl } from '../../model/accounts/access';
import { addBrowserPolicy } from './browserPolicy';
import { refuseConnection, sendError, toHttpError } from '../../platform/http/errorAnswers';
import { notFound } from '../../platform/http/errors';
import { localModeRefusal } from '../../platform/http/localMode';
import { addOpenApi } from './openApi';
import { routes } from './routes';
import type { App } from '../../platform/http/appType';

// Fastify's own logger stays off: it writes whole URLs, and those hold positions.
function createFastify({ settings, log }: Context): App {
  return Fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    // Room for a full-size photo on a poor connection.
    requestTimeout: 120_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    return503OnClosing: false,
    clientErrorHandler: refuseConnection,
    frameworkErrors: (error, _request, reply) => sendError(reply, toHttpError(error, log)),
  }).withTypeProvider<ZodTypeProvider>();
}

/** Bodies are JSON. An empty one, whatever its declared type, is an object without fields. */
function addBodyParsing(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const asString = { parseAs: 'string' } as const;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', asString, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
  app.addContentTypeParser('*', asString, (request, body, done) =>
    done(body && !request.is404 ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}

/** Parsing an answer drops every field that the contract does not name. */
function serializerFor({ schema }: { schema: z.ZodType }) {
  let compiled: z.ZodType | undefined;
  return (answer: unknown) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
}

function addRequestLog(app: App, { log, settings }: Context): void {
  // Someone trying it out is watching the log for their code.
  const level = settings.local ? 'debug' : 'info';
  if (!log.isLevelEnabled(level)) return;
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const ms = Math.round(elapsedTime);
    log[level]({ method, route: routeOptions.url, status: statusCode, ms }, 'Request');
    done();
  });
}

export async function createApp(context: Context): Promise<App> {
  const { settings, log } = context;
  const app = createFastify(context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerFor);
  app.setErrorHandler((error, _request, reply) => sendError(reply, toHttpError(error, log)));
  app.setNotFoundHandler((_request, reply) => sendError(reply, notFound()));
  app.addHook('onRequest', (request, _reply, done) => done(localModeRefusal(request, settings)));
  await addBrowserPolicy(app, settings);
  addAccessControl(app, context);
  addBodyParsing(app);
  addRequestLog(app, context);
  await addOpenApi(app);
  for (const addRoutes of routes) app.register(async (area) => addRoutes(area as App, context));
  return app;
}
