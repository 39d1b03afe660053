// Joining or asking to, leaving and the waitlist.
import type { Activity } from '@nearby/core';
import { activityWrite } from './activityWrite';

const isIn = ({ viewer }: Activity) => viewer.state === 'joined' || viewer.state === 'waiting';

const hasJoinedOrAsked = (activity: Activity) =>
  activity.approval ? isIn(activity) : activity.viewer.state === 'joined';

const MOVES = {
  join: ['POST /activities/:id/join', hasJoinedOrAsked],
  leave: ['POST /activities/:id/leave', (activity: Activity) => !isIn(activity)],
  wait: ['POST /activities/:id/waitlist', isIn],
  stopWaiting: [
    'DELETE /activities/:id/waitlist',
    ({ viewer }: Activity) => viewer.state !== 'waiting',
  ],
} as const;

export type Move = keyof typeof MOVES;

/** One write, so that two moves on an activity are never under way together. */
export const makeMove = activityWrite<{ id: string; move: Move }>({
  name: 'makeMove',
  send: ({ id, move }, call) => call(MOVES[move][0], { params: { id } }),
  isDone: (activity, { move }) => MOVES[move][1](activity),
});
