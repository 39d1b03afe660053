// What moderators see and do. They get no phone number, birth date or gender either.
import * as z from 'zod';
import { ACTIVITY_STATUSES, REPORT_REASONS } from '../vocabulary';
import { oneOf, pageOf } from './common';
import { ownUserSchema } from './people';
import { REPORT_TARGET_TYPES } from './safety';

const namedSchema = z.object({ id: z.string(), displayName: z.string() });

/** A profile or an activity, as people see it. A profile has no description and no place. */
const reportedContentSchema = z.object({
  /** The person's name, or the activity's title. */
  name: z.string(),
  description: z.string(),
  place: z.string(),
  photoUrl: z.string().nullable(),
});
export type ReportedContent = z.output<typeof reportedContentSchema>;

const reportedThreadSchema = z.object({
  activityTitle: z.string(),
  /** Oldest first. The last is the reported one, whose text is null if it was already erased. */
  messages: z.array(
    z.object({
      authorName: z.string(),
      isByReported: z.boolean(),
      text: z.string().nullable(),
      createdAt: z.string(),
    }),
  ),
});
export type ReportedThread = z.output<typeof reportedThreadSchema>;

const reportSchema = z.object({
  id: z.string(),
  /** Filed by the word filter. */
  isAutomatic: z.boolean(),
  /** Both are null for an automatic one, and once the reporter's account is deleted. */
  reporterId: z.string().nullable(),
  reporterName: z.string().nullable(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  /** The target as it was then. Null if it was already deleted, or the copy has expired. */
  reported: reportedContentSchema.nullable(),
  /** For a report of a message, until the copy has expired. */
  thread: reportedThreadSchema.nullable(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: z.string(),
});
export type Report = z.output<typeof reportSchema>;

const queuedReportSchema = reportSchema.extend({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  /** What the same person has reported of the target since, oldest first. */
  additions: z.array(reportSchema),
  current: reportedContentSchema,
  /** Whom `suspend` suspends: the reported person, or the activity's host. */
  person: namedSchema.extend({
    status: ownUserSchema.shape.status,
    trustScore: z.number(),
    ratingCount: z.number(),
  }),
  /** Null for a report of a person. */
  activity: z
    .object({ status: z.enum(ACTIVITY_STATUSES), startAt: z.string(), timezone: z.string() })
    .nullable(),
  /** The latest few on the same target, open or not, newest first. */
  otherReports: z.array(reportSchema),
  otherReportCount: z.number(),
});
export type QueuedReport = z.output<typeof queuedReportSchema>;

/** Open reports, oldest first. */
export const reportQueueSchema = pageOf(queuedReportSchema).extend({ openCount: z.number() });
export type ReportQueue = z.output<typeof reportQueueSchema>;

const DECISIONS = ['dismiss', 'hide', 'suspend'] as const;
export type Decision = (typeof DECISIONS)[number];

export const decisionSchema = z.object({ action: oneOf('action', DECISIONS) });

/** An entry of the log, and the answer to a decision or an undo. */
export const moderationActionSchema = z.object({
  id: z.string(),
  /** `reopen` undoes `dismiss`, `restore` undoes `hide`, and `reinstate` undoes `suspend`. */
  action: z.enum([...DECISIONS, 'reopen', 'restore', 'reinstate']),
  moderator: namedSchema,
  reportId: z.string(),
  reason: z.enum(REPORT_REASONS),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  targetName: z.string(),
  canUndo: z.boolean(),
  /** The other sanction, while the report of an activity can still lead to it. */
  followUp: z.enum(['hide', 'suspend']).nullable(),
  createdAt: z.string(),
});
export type ModerationAction = z.output<typeof moderationActionSchema>;

/** Newest first. */
export const moderationLogSchema = pageOf(moderationActionSchema);
