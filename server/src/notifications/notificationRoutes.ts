// Routes for the inbox and devices.
import type { Routes } from '../http/app';

export const notificationRoutes: Routes = () => {};
