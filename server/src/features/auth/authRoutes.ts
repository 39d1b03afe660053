// Routes for signing in and out.
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { signOut } from '../../model/accounts/sessions';
import { sendCode, verifyCode } from './signIn';

export const authRoutes: Routes = (app, context) => {
  serve(app, 'POST /auth/phone', (request) => sendCode(context, request.body, request.ip));

  serve(app, 'POST /auth/verify', (request) => verifyCode(context, request.body));

  serve(app, 'POST /auth/sign-out', (request) =>
    signOut(context, request.session).then(() => ({})),
  );
};
