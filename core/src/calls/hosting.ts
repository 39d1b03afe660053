// Calls for publishing and managing activities.
import * as z from 'zod';
import {
  activityDetailSchema,
  activityEditSchema,
  cancellationSchema,
  invitationSchema,
  newActivitySchema,
  participantParamsSchema,
  scopeQuerySchema,
} from '../contract/activities';
import { idempotencyHeadersSchema, idempotencyKeySchema } from '../contract/common';
import { onActivity } from './activities';
import type { CallTable } from './call';

export const hostingCalls = {
  'POST /activities': {
    summary: 'Publish an activity',
    headers: idempotencyHeadersSchema,
    body: newActivitySchema,
    answer: activityDetailSchema,
    status: 201,
  },
  'GET /me/published': {
    summary: 'Read the activity that you published under an Idempotency-Key',
    query: z.object({ key: idempotencyKeySchema }),
    answer: activityDetailSchema,
  },
  'PATCH /activities/:id': {
    summary: 'Edit your activity',
    ...onActivity,
    query: scopeQuerySchema,
    body: activityEditSchema,
  },
  'POST /activities/:id/invitations': {
    summary: 'Tell the guests of one of your past activities of this one, once',
    ...onActivity,
    body: invitationSchema,
  },
  'POST /activities/:id/participants/:userId': {
    summary: 'Let a waiting person into your activity',
    ...onActivity,
    params: participantParamsSchema,
  },
  'POST /activities/:id/cancel': {
    summary: 'Cancel your activity',
    ...onActivity,
    query: scopeQuerySchema,
    body: cancellationSchema,
  },
  'DELETE /activities/:id/participants/:userId': {
    summary: 'Remove someone from your activity, or decline their request',
    ...onActivity,
    params: participantParamsSchema,
  },
} as const satisfies CallTable;
