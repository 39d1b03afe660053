// Routes for blocks, reports, moderation and account deletion.
import type { Routes } from '../http/app';

export const safetyRoutes: Routes = () => {};
