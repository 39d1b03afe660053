// Every HTTP call. The server declares its routes from this table; its clients are typed by it.
import { accountCalls } from './account';
import { activityCalls } from './activities';
import { alertCalls } from './alerts';
import { hostingCalls } from './hosting';
import { joiningCalls } from './joining';
import { mediaCalls } from './media';
import { messageCalls } from './messages';
import { moderationCalls } from './moderation';
import { notificationCalls } from './notifications';
import { placeCalls } from './places';
import { reviewCalls } from './reviews';
import { safetyCalls } from './safety';
import { serviceCalls } from './service';

export const CALLS = {
  ...accountCalls,
  ...activityCalls,
  ...alertCalls,
  ...hostingCalls,
  ...joiningCalls,
  ...mediaCalls,
  ...messageCalls,
  ...moderationCalls,
  ...notificationCalls,
  ...placeCalls,
  ...reviewCalls,
  ...safetyCalls,
  ...serviceCalls,
};
export type Calls = typeof CALLS;
export type CallName = keyof Calls;
