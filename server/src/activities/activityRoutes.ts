// Routes for reading activities.
import type { Routes } from '../http/app';

export const activityRoutes: Routes = () => {};
