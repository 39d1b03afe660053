// Calls for alerts.
import { alertSchema, newAlertSchema } from '../contract/alerts';
import { idParamsSchema, pageOf, pageQuerySchema } from '../contract/common';
import { noContent, type CallTable } from './call';

export const alertCalls = {
  'GET /alerts': {
    summary: 'List your saved searches and followed hosts, newest first',
    query: pageQuerySchema,
    answer: pageOf(alertSchema),
  },
  'POST /alerts': {
    summary: 'Save a search or follow a host. Doing it again answers the same alert',
    body: newAlertSchema,
    answer: alertSchema,
    status: 201,
  },
  'DELETE /alerts/:id': { summary: 'End an alert', params: idParamsSchema, ...noContent },
} as const satisfies CallTable;
