// An activity's thread of messages.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, pageOf, paragraphSchema } from './common';
import { namedPersonSchema } from './people';

export const newMessageSchema = z.object({ text: paragraphSchema('message', LIMITS.message) });

export const messageParamsSchema = z.object({ id: idSchema, messageId: idSchema });

export const messageSchema = z.object({
  id: z.string(),
  text: z.string(),
  author: namedPersonSchema,
  isByHost: z.boolean(),
  /** Gives the order: no two in a thread are the same. */
  createdAt: z.string(),
  /** For its author alone: the Idempotency-Key that it was sent with. */
  key: z.string().optional(),
});
export type Message = z.output<typeof messageSchema>;

/** Newest first. */
export const threadPageSchema = pageOf(messageSchema).extend({
  /** The host's latest message. */
  pinned: messageSchema.nullable(),
  /** From then on it takes no messages. */
  closesAt: z.string(),
});
export type ThreadPage = z.output<typeof threadPageSchema>;
