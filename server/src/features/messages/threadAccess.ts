// A thread is for the people who are in its activity now.
import { changeActivity, type Target } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { HttpError } from '../../platform/http/errors';

export const membersOnly = () =>
  new HttpError(403, 'not_participant', 'Messages are for people who have joined this activity.');

/** The activity's lock puts the change before or after any other message, leave or removal. */
export const changeThread = <Result>(
  context: Context,
  target: Target,
  change: (held: HeldActivity) => Promise<Result>,
) =>
  changeActivity(context, target, (held, caller) => {
    if (caller.state !== 'joined') throw membersOnly();
    return change(held);
  });
