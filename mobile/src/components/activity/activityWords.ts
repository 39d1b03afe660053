// What the card and the detail screen both say about an activity.
import { cancelledRefusal, frozenRefusal, type Activity, type Instant } from '@nearby/core';

export const isCancelled = (activity: Pick<Activity, 'status'>) => !!cancelledRefusal(activity);

export type Occupancy = Pick<Activity, 'spots' | 'joinedCount' | 'status' | 'startAt'>;

/** Whether free spots can still be taken. */
export const isOpen = (activity: Occupancy, now: Instant) => !frozenRefusal(activity, now);

export const HOST_IS_OUTSIDE = 'The host does not meet these restrictions.';
