// Routes for joining, leaving and the waitlist.
import { answerChange } from '../../model/activities/changeRoute';
import type { Routes } from '../../model/context';
import { serve } from '../../platform/http/serve';
import { enterWaitlist, join, leave, leaveWaitlist } from './joiningService';

const CHANGES = [
  ['POST /activities/:id/join', join],
  ['POST /activities/:id/leave', leave],
  ['POST /activities/:id/waitlist', enterWaitlist],
  ['DELETE /activities/:id/waitlist', leaveWaitlist],
] as const;

export const joiningRoutes: Routes = (app, context) => {
  for (const [call, change] of CHANGES) {
    serve(app, call, (request) => answerChange(context, request, change));
  }
};
