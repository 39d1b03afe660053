// Calls for blocks and reports.
import { pageOf, pageQuerySchema } from '../contract/common';
import { blockedPersonSchema, blockSchema, newReportSchema } from '../contract/safety';
import { noContent, type CallTable } from './call';

export const safetyCalls = {
  'GET /blocks': {
    summary: 'List the people whom you have blocked',
    query: pageQuerySchema,
    answer: pageOf(blockedPersonSchema),
  },
  'POST /blocks': { summary: 'Block someone', body: blockSchema, ...noContent },
  'DELETE /blocks/:userId': { summary: 'Unblock someone', params: blockSchema, ...noContent },
  'POST /reports': {
    summary: 'Report a person or an activity',
    body: newReportSchema,
    ...noContent,
  },
} as const satisfies CallTable;
