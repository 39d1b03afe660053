// The inbox, devices, and the socket's events.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { TOPICS } from '../notificationTopics';
import { NOTIFICATION_TYPES } from '../vocabulary';
import { idSchema, oneOf, pageOf } from './common';
import type { Message } from './messages';
import { namedPersonSchema } from './people';

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  activityId: z.string(),
  activityTitle: z.string(),
  /** On a `joined`: who, if the reader may see them. */
  guest: namedPersonSchema.optional(),
  /** What happened, in a sentence. */
  message: z.string(),
  /** Which date of a series it is about, as `message` begins: "Thu 14 Jan". */
  day: z.string().optional(),
  /** On a `reviewPrompt`. The time left is not in `message`, where it would go stale. */
  reviewsCloseAt: z.string().optional(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.output<typeof notificationSchema>;

export const unreadSchema = z.object({ unreadCount: z.number() });

export const inboxPageSchema = pageOf(notificationSchema).extend({
  ...unreadSchema.shape,
  /** Every unread `message` entry, on whichever page it is. */
  unreadThreads: z.array(notificationSchema.pick({ id: true, activityId: true })),
});
export type InboxPage = z.output<typeof inboxPageSchema>;

/** Without `ids`, everything is marked. */
export const markReadSchema = z.object({
  ids: z
    .array(idSchema, 'Give the ids as a list.')
    .max(LIMITS.page.max, `Mark at most ${LIMITS.page.max} at once.`)
    .optional(),
});

const TOKEN_MESSAGE = 'The device token must be 1 to 4096 printable ASCII characters.';
const deviceToken = z.string(TOKEN_MESSAGE).regex(/^[\x21-\x7E]{1,4096}$/, TOKEN_MESSAGE);

export const deviceSchema = z.object({
  token: deviceToken,
  platform: oneOf('platform', ['ios', 'android', 'web']),
  topics: z
    .array(oneOf('topic', TOPICS))
    .max(TOPICS.length)
    .default([...TOPICS]),
  /** The token that the system has just withdrawn. */
  replaces: deviceToken.optional(),
});
export type Device = z.output<typeof deviceSchema>;

export interface ServerEvents {
  'notification.created': (notification: Notification) => void;
  /** Entries were marked as read, perhaps on another device. */
  'inbox.changed': () => void;
  'activity.updated': (event: { activityId: string }) => void;
  'message.created': (event: { activityId: string; message: Message }) => void;
  /** Earlier messages have gone or come back. */
  'thread.changed': (event: { activityId: string }) => void;
  /** Sent just before the server closes the socket for good. */
  'session.ended': (event: { reason: 'signed_out' | 'expired' | 'suspended' | 'deleted' }) => void;
}

/** Participants always hear of their activities; an open detail screen watches any other. */
export interface ClientEvents {
  'activity.watch': (event: { activityId: string }) => void;
  'activity.unwatch': (event: { activityId: string }) => void;
}
