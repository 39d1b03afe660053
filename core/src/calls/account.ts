// Calls for signing in, one's own account, and other people's profiles.
import * as z from 'zod';
import {
  codeSentSchema,
  requestCodeSchema,
  signedInSchema,
  verifyCodeSchema,
} from '../contract/auth';
import { idParamsSchema } from '../contract/common';
import {
  ownUserSchema,
  profileEditSchema,
  profileSchema,
  publicProfileSchema,
} from '../contract/people';
import { noContent, type CallTable } from './call';

export const accountCalls = {
  'POST /auth/phone': {
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: requestCodeSchema,
    answer: codeSentSchema,
  },
  'POST /auth/verify': {
    summary: 'Exchange the code for a token',
    access: 'public',
    body: verifyCodeSchema,
    answer: signedInSchema,
  },
  'POST /auth/sign-out': {
    summary: 'End this token and its sockets',
    access: 'account',
    answer: z.object({}),
  },
  'GET /me': { summary: 'Read your account', access: 'account', answer: ownUserSchema },
  'PUT /me': {
    summary: 'Save your profile',
    access: 'account',
    body: profileSchema,
    answer: ownUserSchema,
  },
  'PATCH /me': {
    summary: 'Change some fields of your profile',
    body: profileEditSchema,
    answer: ownUserSchema,
  },
  'DELETE /me': { summary: 'Delete your account', access: 'account', ...noContent },
  'GET /users/:id': {
    summary: 'Read a public profile',
    params: idParamsSchema,
    answer: publicProfileSchema,
  },
} as const satisfies CallTable;
