// Calls for the inbox and devices.
import { pageQuerySchema } from '../contract/common';
import {
  deviceSchema,
  inboxPageSchema,
  markReadSchema,
  unreadSchema,
} from '../contract/notifications';
import { noContent, type CallTable } from './call';

export const notificationCalls = {
  'GET /notifications': {
    summary: 'List your notifications, newest first',
    query: pageQuerySchema,
    answer: inboxPageSchema,
  },
  'POST /notifications/read': {
    summary: 'Mark some notifications as read, or all of them',
    body: markReadSchema,
    answer: unreadSchema,
  },
  'POST /devices': { summary: 'Register this installation', body: deviceSchema, ...noContent },
} as const satisfies CallTable;
