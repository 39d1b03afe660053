// Routes for joining, leaving and the waitlist.
import { answerChange, changeSchema } from '../../model/activities/changeRoute';
import type { Routes } from '../../model/context';
import { enterWaitlist, join, leave, leaveWaitlist } from './joiningService';

const CHANGES = [
  ['POST', 'join', 'Take a spot', join],
  ['POST', 'leave', 'Give up your spot', leave],
  ['POST', 'waitlist', 'Wait for a spot in a full activity', enterWaitlist],
  ['DELETE', 'waitlist', 'Stop waiting for a spot', leaveWaitlist],
] as const;

export const joiningRoutes: Routes = (app, context) => {
  for (const [method, action, summary, change] of CHANGES) {
    app.route({
      method,
      url: `/activities/:id/${action}`,
      schema: changeSchema(summary),
      handler: (request) => answerChange(context, request, change),
    });
  }
};
