// Routes for signing in and out.
import { codeSentSchema, requestCodeSchema, signedInSchema, verifyCodeSchema } from '@nearby/core';
import { z } from 'zod';
import type { Routes } from '../../model/context';
import { signOut } from '../../model/accounts/sessions';
import { sendCode, verifyCode } from './signIn';

export const authRoutes: Routes = (app, context) => {
  app.post(
    '/auth/phone',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send a sign-in code by SMS',
        body: requestCodeSchema,
        response: { 200: codeSentSchema },
      },
    },
    (request) => sendCode(context, request.body, request.ip),
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange the code for a token',
        body: verifyCodeSchema,
        response: { 200: signedInSchema },
      },
    },
    (request) => verifyCode(context, request.body),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'account' },
      schema: { summary: 'End this token and its sockets', response: { 200: z.object({}) } },
    },
    (request) => signOut(context, request.session).then(() => ({})),
  );
};
