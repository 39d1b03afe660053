// Every area's routes.
import { activityRoutes } from '../activities/activityRoutes';
import { authRoutes } from '../auth/authRoutes';
import { discoveryRoutes } from '../discovery/discoveryRoutes';
import { hostingRoutes } from '../hosting/hostingRoutes';
import { joiningRoutes } from '../joining/joiningRoutes';
import { mediaRoutes } from '../media/mediaRoutes';
import { moderationRoutes } from '../moderation/moderationRoutes';
import { notificationRoutes } from '../notifications/notificationRoutes';
import { meRoutes } from '../people/meRoutes';
import { profileRoutes } from '../people/profileRoutes';
import { placeRoutes } from '../places/placeRoutes';
import { reviewRoutes } from '../reviews/reviewRoutes';
import { safetyRoutes } from '../safety/safetyRoutes';
import { shareRoutes } from '../sharing/shareRoutes';
import type { Routes } from './app';
import { pageRoutes } from './pageRoutes';
import { serviceRoutes } from './serviceRoutes';

export const routes: Routes[] = [
  authRoutes,
  meRoutes,
  profileRoutes,
  mediaRoutes,
  discoveryRoutes,
  activityRoutes,
  hostingRoutes,
  joiningRoutes,
  reviewRoutes,
  placeRoutes,
  notificationRoutes,
  safetyRoutes,
  moderationRoutes,
  shareRoutes,
  serviceRoutes,
  pageRoutes,
];
