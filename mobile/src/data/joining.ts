// Joining, leaving and the waitlist.
import type { ViewerState } from '@nearby/core';
import { activityWrite } from './activityWrite';

const isIn = (state: ViewerState) => state === 'joined' || state === 'waiting';

const MOVES = {
  join: ['POST /activities/:id/join', (state: ViewerState) => state === 'joined'],
  leave: ['POST /activities/:id/leave', (state: ViewerState) => !isIn(state)],
  wait: ['POST /activities/:id/waitlist', isIn],
  stopWaiting: ['DELETE /activities/:id/waitlist', (state: ViewerState) => state !== 'waiting'],
} as const;

export type Move = keyof typeof MOVES;

/** One write, so that two moves on an activity are never under way together. */
export const makeMove = activityWrite<{ id: string; move: Move }>({
  name: 'makeMove',
  send: ({ id, move }, call) => call(MOVES[move][0], { params: { id } }),
  isDone: ({ viewer }, { move }) => MOVES[move][1](viewer.state),
});
