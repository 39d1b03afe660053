// Calls for finding and reading activities.
import {
  activityDetailSchema,
  activityPageSchema,
  myActivitiesQuerySchema,
  positionQuerySchema,
} from '../contract/activities';
import { idParamsSchema } from '../contract/common';
import {
  closestActivitySchema,
  discoverPageSchema,
  discoverQuerySchema,
} from '../contract/discovery';
import type { CallTable } from './call';

/** Reading an activity and every change of one take its id, and answer with the activity. */
export const onActivity = { params: idParamsSchema, answer: activityDetailSchema };

export const activityCalls = {
  'GET /activities': {
    summary: 'List upcoming activities, nearby or everywhere',
    query: discoverQuerySchema,
    answer: discoverPageSchema,
  },
  'GET /activities/closest': {
    summary: 'How far away the closest matching activity is',
    query: discoverQuerySchema,
    answer: closestActivitySchema,
  },
  'GET /activities/:id': {
    summary: 'Read an activity with its participants',
    ...onActivity,
    query: positionQuerySchema,
  },
  'GET /me/activities': {
    summary: 'List the activities that you have joined, host or wait for',
    query: myActivitiesQuerySchema,
    answer: activityPageSchema,
  },
} as const satisfies CallTable;
