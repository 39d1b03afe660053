// Every area's routes.
import { activityRoutes } from '../../features/activities/activityRoutes';
import { alertRoutes } from '../../features/alerts/alertRoutes';
import { authRoutes } from '../../features/auth/authRoutes';
import { discoveryRoutes } from '../../features/discovery/discoveryRoutes';
import { hostingRoutes } from '../../features/hosting/hostingRoutes';
import { joiningRoutes } from '../../features/joining/joiningRoutes';
import { mediaRoutes } from '../../features/media/mediaRoutes';
import { messageRoutes } from '../../features/messages/messageRoutes';
import { moderationRoutes } from '../../features/moderation/moderationRoutes';
import { notificationRoutes } from '../../features/notifications/notificationRoutes';
import { meRoutes } from '../../features/people/meRoutes';
import { profileRoutes } from '../../features/people/profileRoutes';
import { placeRoutes } from '../../features/places/placeRoutes';
import { policyRoutes } from '../../features/policies/policyRoutes';
import { reviewRoutes } from '../../features/reviews/reviewRoutes';
import { safetyRoutes } from '../../features/safety/safetyRoutes';
import { appLinkRoutes } from '../../features/sharing/appLinkRoutes';
import { shareRoutes } from '../../features/sharing/shareRoutes';
import type { Routes } from '../../model/context';
import { pageRoutes } from './pageRoutes';
import { serviceRoutes } from './serviceRoutes';

export const routes: Routes[] = [
  authRoutes,
  meRoutes,
  profileRoutes,
  mediaRoutes,
  discoveryRoutes,
  alertRoutes,
  activityRoutes,
  hostingRoutes,
  joiningRoutes,
  messageRoutes,
  reviewRoutes,
  placeRoutes,
  notificationRoutes,
  safetyRoutes,
  moderationRoutes,
  shareRoutes,
  appLinkRoutes,
  policyRoutes,
  serviceRoutes,
  pageRoutes,
];
