// Calls for publishing and managing activities.
import * as z from 'zod';
import {
  activityDetailSchema,
  activityEditSchema,
  newActivitySchema,
  participantParamsSchema,
  publishKeySchema,
} from '../contract/activities';
import { onActivity } from './activities';
import type { CallTable } from './call';

export const hostingCalls = {
  'POST /activities': {
    summary: 'Publish an activity',
    headers: z.looseObject({ 'idempotency-key': publishKeySchema.optional() }),
    body: newActivitySchema,
    answer: activityDetailSchema,
    status: 201,
  },
  'GET /me/published': {
    summary: 'Read the activity that you published under an Idempotency-Key',
    query: z.object({ key: publishKeySchema }),
    answer: activityDetailSchema,
  },
  'PATCH /activities/:id': {
    summary: 'Edit your activity',
    ...onActivity,
    body: activityEditSchema,
  },
  'POST /activities/:id/cancel': { summary: 'Cancel your activity', ...onActivity },
  'POST /activities/:id/participants/:userId': {
    summary: 'Let a waiting person into your activity',
    ...onActivity,
    params: participantParamsSchema,
  },
  'DELETE /activities/:id/participants/:userId': {
    summary: 'Remove someone from your activity, or decline their request',
    ...onActivity,
    params: participantParamsSchema,
  },
} as const satisfies CallTable;
