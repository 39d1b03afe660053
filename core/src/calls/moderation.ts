// Calls behind the moderator console.
import { idParamsSchema, pageQuerySchema } from '../contract/common';
import {
  decisionSchema,
  moderationActionSchema,
  moderationLogSchema,
  reportQueueSchema,
} from '../contract/moderation';
import type { CallTable } from './call';

const list = { access: 'moderator', query: pageQuerySchema } as const;
const action = {
  access: 'moderator',
  params: idParamsSchema,
  answer: moderationActionSchema,
} as const;

export const moderationCalls = {
  'GET /moderation/reports': {
    summary: 'List the open reports, oldest first',
    ...list,
    answer: reportQueueSchema,
  },
  'POST /moderation/reports/:id': {
    summary: 'Decide on a report',
    ...action,
    body: decisionSchema,
  },
  'GET /moderation/actions': {
    summary: 'List what moderators did, newest first',
    ...list,
    answer: moderationLogSchema,
  },
  'POST /moderation/actions/:id/undo': { summary: 'Undo a decision', ...action },
} as const satisfies CallTable;
