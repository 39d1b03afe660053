// What the soak's people have been told is saved. The server is later held to it.
import { DAY_MS, type Review } from '@nearby/core';
import { fakeClock, startTestServer, succeeded } from '../../support';
import { signUpMany } from '../../support/scene';

const PEOPLE = 16;
const UPCOMING = 4;
const GROUP_SIZE = 6;

export interface Member {
  id: string;
  token: string;
}

/** One guest's standing on one upcoming activity. Only that guest's own requests change it. */
export interface Seat {
  guest: Member;
  /** `left` counts as `none`. Someone who is `waiting` may be let in at any moment. */
  state: string;
  /** Where a request that got no answer would have led. */
  perhaps?: string;
  promotions: number;
  hasJoined: boolean;
}

export interface Upcoming {
  id: string;
  host: Member;
  /** Stays joined throughout, and so is told of every edit. */
  regular: Member;
  seats: Seat[];
  edit: { number: number; spots: number };
  perhaps?: Upcoming['edit'];
  /** By its text, whether a message is known to be saved. */
  messages: Map<string, boolean>;
}

/** Someone who starts weekly series, and the one person who has an alert for them. */
export interface Organiser {
  host: Member;
  follower: Member;
  series: number;
  perhaps?: number;
}

type Verdict = Review & { isAbsent: boolean };

/** One person's reviews and marks for one activity that has ended. */
export interface Sheet {
  activityId: string;
  reviewer: Member;
  others: string[];
  written: Verdict[];
  perhaps?: Verdict[];
}

export interface Ledger {
  people: Member[];
  upcoming: Upcoming[];
  sheets: Sheet[];
  organisers: Organiser[];
}

export const descriptionOf = ({ number }: Upcoming['edit']) => `Edit ${number}`;

export function recordState(seat: Seat, told: string) {
  const state = told === 'left' ? 'none' : told;
  if (state === 'joined' && [seat.state, seat.perhaps].includes('waiting')) seat.promotions++;
  seat.hasJoined ||= state === 'joined';
  Object.assign(seat, { state, perhaps: undefined });
}

/** Written two days ago, so that the ended activities are still waiting for the sweep. */
export async function seedLedger(env: Record<string, string>, endedCount: number): Promise<Ledger> {
  const clock = fakeClock(new Date(Date.now() - 2 * DAY_MS).toISOString());
  const server = await startTestServer({ env, clock });
  const people = await signUpMany(server, PEOPLE);
  const ledger: Ledger = { people, upcoming: [], sheets: [], organisers: [] };

  for (const [index, host] of people.slice(0, UPCOMING).entries()) {
    const edit = { number: 0, spots: 5 };
    const fields = { startAt: clock.in(9 * DAY_MS), description: descriptionOf(edit), spots: 5 };
    const { id } = await server.publish(host, fields);
    const regular = people[(index + 1) % UPCOMING]!;
    await succeeded(regular.post(`/activities/${id}/join`));
    const seats = people
      .slice(UPCOMING)
      .map((guest) => ({ guest, state: 'none', promotions: 0, hasJoined: false }));
    ledger.upcoming.push({ id, host, regular, seats, edit, messages: new Map() });
  }

  for (const [index, host] of people.slice(UPCOMING).entries()) {
    const follower = people[index]!;
    await succeeded(follower.post('/alerts', { hostId: host.id }));
    ledger.organisers.push({ host, follower, series: 0 });
  }

  for (let index = 0; index < endedCount; index++) {
    const group = Array.from({ length: GROUP_SIZE }, (_, at) => people[(index * 5 + at) % PEOPLE]!);
    const { id: activityId } = await server.publish(group[0]!, { spots: GROUP_SIZE });
    for (const reviewer of group) {
      await succeeded(reviewer.post(`/activities/${activityId}/join`));
      const others = group.filter((other) => other !== reviewer).map(({ id }) => id);
      ledger.sheets.push({ activityId, reviewer, others, written: [] });
    }
  }
  await server.close();
  return ledger;
}
