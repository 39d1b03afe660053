// Calls about the server itself.
import * as z from 'zod';
import { metaSchema } from '../contract/common';
import type { CallTable } from './call';

export const serviceCalls = {
  'GET /health': {
    summary: '200 while requests can be served, else 503',
    access: 'public',
    answer: z.object({ status: z.string() }),
  },
  'GET /meta': { summary: 'Read the public settings', access: 'public', answer: metaSchema },
  'GET /openapi.json': { summary: 'Read this document', access: 'public' },
} as const satisfies CallTable;
