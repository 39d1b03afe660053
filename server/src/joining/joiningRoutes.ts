// Routes for joining, leaving and the waitlist.
import type { Routes } from '../http/app';

export const joiningRoutes: Routes = () => {};
