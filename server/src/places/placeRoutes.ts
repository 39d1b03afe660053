// Routes for finding places.
import type { Routes } from '../http/app';

export const placeRoutes: Routes = () => {};
