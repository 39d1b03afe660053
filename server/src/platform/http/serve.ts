// Adds a route for one of the contract's calls, with its address, schemas and access.
import {
  type Call,
  type CallAnswer,
  type CallName,
  CALLS,
  type Calls,
  methodAndPath,
} from '@nearby/core';
import type { FastifyReply, FastifyRequest, RouteHandlerMethod, RouteOptions } from 'fastify';
import type { z } from 'zod';
import type { App } from './appType';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Call['access'];
  }
}

type Parsed<Name extends CallName, Part extends keyof Call> =
  Calls[Name] extends Record<Part, infer Schema> ? z.output<Schema> : unknown;

type Answer<Name extends CallName> = Calls[Name] extends { status: 204 }
  ? Promise<void>
  : CallAnswer<Name> | Promise<CallAnswer<Name>>;

type Handler<Name extends CallName> = (
  request: FastifyRequest<{
    Params: Parsed<Name, 'params'>;
    Querystring: Parsed<Name, 'query'>;
    Headers: Parsed<Name, 'headers'>;
    Body: Parsed<Name, 'body'>;
  }>,
  reply: FastifyReply,
) => Answer<Name>;

export function routeFor<Name extends CallName>(name: Name, handle: Handler<Name>): RouteOptions {
  const call: Call = CALLS[name];
  const { summary, access, params, query, headers, body, form, answer, status = 200 } = call;
  const { method, path } = methodAndPath(name);
  const handler: Handler<Name> = (request, reply) => handle(request, reply.status(status));
  return {
    method,
    url: path,
    config: { access },
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(headers && { headers }),
      ...(body && { body }),
      ...(form && { body: form, consumes: ['multipart/form-data'] }),
      ...(answer && { response: { [status]: answer } }),
    },
    // A form is a stream, which its handler checks; its schema is for the API document.
    ...(form && { validatorCompiler: () => () => true }),
    handler: handler as RouteHandlerMethod,
  };
}

export function serve<Name extends CallName>(app: App, name: Name, handle: Handler<Name>): void {
  app.route(routeFor(name, handle));
}
