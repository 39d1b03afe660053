// Routes for reviews.
import type { Routes } from '../http/app';

export const reviewRoutes: Routes = () => {};
