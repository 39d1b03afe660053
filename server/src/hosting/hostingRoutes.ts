// Routes for creating, editing and cancelling activities.
import type { Routes } from '../http/app';

export const hostingRoutes: Routes = () => {};
