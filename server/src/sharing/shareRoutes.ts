// Routes for share pages.
import type { Routes } from '../http/app';

export const shareRoutes: Routes = () => {};
