// Routes for finding activities.
import type { Routes } from '../http/app';

export const discoveryRoutes: Routes = () => {};
