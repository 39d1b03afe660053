// Calls for an activity's messages.
import { idempotencyHeadersSchema, idParamsSchema, pageQuerySchema } from '../contract/common';
import {
  messageParamsSchema,
  messageSchema,
  newMessageSchema,
  threadPageSchema,
} from '../contract/messages';
import { noContent, type CallTable } from './call';

export const messageCalls = {
  'GET /activities/:id/messages': {
    summary: 'List the messages of an activity that you are in, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    answer: threadPageSchema,
  },
  'POST /activities/:id/messages': {
    summary: 'Write to the people of an activity that you are in',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: newMessageSchema,
    answer: messageSchema,
    status: 201,
  },
  'DELETE /activities/:id/messages/:messageId': {
    summary: 'Delete a message of your own, or any in an activity that you host',
    params: messageParamsSchema,
    ...noContent,
  },
} as const satisfies CallTable;
