// The answers that a device keeps, read as today's contract. A field that the contract has gained
// since a release gets a harmless value here, which stands until the server answers again.
import * as z from 'zod';
import { activitySchema } from './contract/activities';
import { metaSchema, pageOf } from './contract/common';
import { threadPageSchema } from './contract/messages';
import { inboxPageSchema, notificationSchema } from './contract/notifications';
import { ownUserSchema, publicProfileSchema, publicUserSchema } from './contract/people';
import { revieweeSchema, reviewSheetSchema, waitingReviewsSchema } from './contract/reviews';
import { blockedPersonSchema } from './contract/safety';

const gained = <Schema extends z.ZodType<object>>(
  schema: Schema,
  fields: Partial<z.output<Schema>>,
) =>
  z.preprocess(
    (saved) => (saved && typeof saved === 'object' ? { ...fields, ...saved } : saved),
    schema,
  );

const personGained = {
  reviewedActivityCount: 0,
  starCounts: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 },
  activitiesMissed: 0,
  memberSince: '',
};

const person = gained(publicUserSchema, personGained);
const viewer = gained(activitySchema.shape.viewer, {});
const activity = gained(activitySchema.extend({ host: person, viewer }), {
  placeVisibility: 'public',
  hostMeetsRestrictions: true,
  approval: false,
  repeat: null,
});
const notification = gained(notificationSchema, {});
const reviewee = gained(revieweeSchema, {
  ...personGained,
  stars: null,
  mark: null,
  earlier: null,
});

const pagesOf = <Answer extends z.ZodType>(page: Answer) =>
  z.object({ pages: z.array(page), pageParams: z.array(z.string().nullable()) });

export const SAVED_ANSWERS = {
  me: gained(ownUserSchema, { ...personGained, privateGuest: false }),
  meta: metaSchema,
  profile: gained(publicProfileSchema, {
    ...personGained,
    meetings: [],
    meetingCount: 0,
  }).nullable(),
  search: z.object({ items: z.array(activity) }),
  upcoming: z.array(activity),
  past: pagesOf(pageOf(activity)),
  toReview: waitingReviewsSchema,
  reviewSheet: gained(reviewSheetSchema.extend({ items: z.array(reviewee) }), {
    went: null,
    done: false,
    pausedUntil: null,
  }),
  inbox: pagesOf(
    gained(inboxPageSchema.extend({ items: z.array(notification) }), { unreadThreads: [] }),
  ),
  thread: pagesOf(threadPageSchema),
  blocks: pagesOf(pageOf(blockedPersonSchema)),
};
