// Calls for finding and reading activities.
import {
  activityDetailSchema,
  activityPageSchema,
  activityPreviewSchema,
  myActivitiesQuerySchema,
  positionQuerySchema,
} from '../contract/activities';
import { idParamsSchema } from '../contract/common';
import {
  activityMapSchema,
  closestActivitySchema,
  discoverPageSchema,
  discoverQuerySchema,
  matchCountSchema,
  matchQuerySchema,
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
  'GET /activities/count': {
    summary: 'How many activities match',
    query: matchQuerySchema,
    answer: matchCountSchema,
  },
  'GET /activities/map': {
    summary: 'A pin for each matching activity',
    query: matchQuerySchema,
    answer: activityMapSchema,
  },
  'GET /activities/:id/preview': {
    summary: 'Read what the share page shows of an activity',
    access: 'public',
    params: idParamsSchema,
    answer: activityPreviewSchema,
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
