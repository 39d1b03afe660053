// What the card and the detail screen both say about an activity.
import { hasStarted, type Activity, type Instant } from '@nearby/core';

export const isCancelled = ({ status }: Pick<Activity, 'status'>) =>
  status === 'cancelled' || status === 'hidden';

export type Occupancy = Pick<Activity, 'spots' | 'joinedCount' | 'status' | 'startAt'>;

/** Whether free spots can still be taken. */
export const isOpen = (activity: Occupancy, now: Instant) =>
  !isCancelled(activity) && !hasStarted(activity, now);

export function spotsLeftInWords({ spots, joinedCount }: Occupancy) {
  return joinedCount < spots ? `${spots - joinedCount} of ${spots} spots left` : 'Full';
}
