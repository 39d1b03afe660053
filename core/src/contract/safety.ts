// Blocks and reports.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { REPORT_REASONS } from '../vocabulary';
import { idSchema, oneOf, paragraphSchema } from './common';
import { namedPersonSchema } from './people';

export const blockSchema = z.object({ userId: idSchema });

/** The name and photo that the blocker could see when they blocked. */
export const blockedPersonSchema = namedPersonSchema;
export type BlockedPerson = z.output<typeof blockedPersonSchema>;

export const REPORT_TARGET_TYPES = ['user', 'activity'] as const;

export const newReportSchema = z.object({
  targetType: oneOf('target type', REPORT_TARGET_TYPES),
  targetId: idSchema,
  reason: oneOf('reason', REPORT_REASONS),
  note: paragraphSchema('note', LIMITS.reportNote).default(''),
  /** A message by that person, or in that activity. The report is then against its author. */
  messageId: idSchema.optional(),
});
export type NewReport = z.output<typeof newReportSchema>;
