// Who may call a route. Checked before the body is read; a route that says nothing is for members.
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { authenticator, type Session, signInRequired, type Viewer } from './sessions';
import type { Context } from '../context';
import type { App } from '../../platform/http/appType';
import { HttpError } from '../../platform/http/errors';
import { requestLimit } from './requestLimit';

declare module 'fastify' {
  interface FastifyRequest {
    /** On every route that is not public. */
    session: Session;
    /** On routes for members and moderators. */
    readonly viewer: Viewer;
  }
}

export const accessOf = (config?: FastifyContextConfig) => config?.access ?? 'member';

export function memberOf(session: Session | undefined): Viewer {
  if (!session) throw signInRequired();
  if (session.viewer) return session.viewer;
  throw new HttpError(403, 'profile_required', 'Set up your profile first.');
}

const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function addAccessControl(app: App, context: Context): void {
  const authenticate = authenticator(context);
  const countRequest = requestLimit(context, 'http');
  app.decorateRequest('session');
  app.decorateRequest('viewer', {
    getter(this: FastifyRequest) {
      return memberOf(this.session);
    },
  });

  app.addHook('onRequest', async (request, reply) => {
    const access = accessOf(request.routeOptions.config);
    if (access === 'public' || request.is404) return;
    reply.header('cache-control', 'no-store');
    request.session = await authenticate(bearerToken(request));
    countRequest(request.session.userId);
    if (access === 'account') return;
    const { isModerator } = memberOf(request.session);
    if (access === 'moderator' && !isModerator) {
      throw new HttpError(403, 'moderators_only', 'Only moderators can do that.');
    }
  });
}
