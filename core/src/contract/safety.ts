// Blocks and reports.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { REPORT_REASONS } from '../vocabulary';
import { idSchema, oneOf, paragraphSchema } from './common';

export const blockSchema = z.object({ userId: idSchema });

export const newReportSchema = z.object({
  targetType: oneOf('target type', ['user', 'activity']),
  targetId: idSchema,
  reason: oneOf('reason', REPORT_REASONS),
  note: paragraphSchema('note', LIMITS.reportNote).default(''),
});
export type NewReport = z.output<typeof newReportSchema>;
