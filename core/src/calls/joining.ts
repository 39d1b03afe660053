// Calls for joining, leaving and the waitlist.
import { onActivity } from './activities';
import type { CallTable } from './call';

export const joiningCalls = {
  'POST /activities/:id/join': { summary: 'Take a spot, or ask for one', ...onActivity },
  'POST /activities/:id/leave': { summary: 'Give up your spot', ...onActivity },
  'POST /activities/:id/waitlist': { summary: 'Wait for a spot in a full activity', ...onActivity },
  'DELETE /activities/:id/waitlist': { summary: 'Stop waiting for a spot', ...onActivity },
} as const satisfies CallTable;
