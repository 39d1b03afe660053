// Routes for public profiles.
import type { Routes } from '../http/app';

export const profileRoutes: Routes = () => {};
