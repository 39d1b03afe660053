// The shape of every route that changes an activity: make the change, answer with the activity.
import type { Viewer } from '../accounts/sessions';
import type { Context } from '../context';
import type { Target } from './activityAccess';
import { readChanged } from './activityService';

export async function answerChange(
  context: Context,
  { viewer, params }: { viewer: Viewer; params: { id: string } },
  change: (context: Context, target: Target) => Promise<void>,
) {
  await change(context, { activityId: params.id, userId: viewer.id });
  return readChanged(context, viewer, params.id);
}
