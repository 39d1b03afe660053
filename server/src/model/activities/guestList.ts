// Who is going and who is waiting, as far as one viewer may know it.
import { unmetRestriction, type Traits } from '@nearby/core';
import { sql } from 'kysely';
import { personJson, toPublicUser, type PersonRow } from '../accounts/publicUser';
import { blockedFirst, participantVisible, personVisible, type UserRef } from '../visibility';
import type { CardRow } from './activityView';

export interface Going {
  person: PersonRow;
  isPrivate: boolean;
  isVisible: boolean;
  isBlocked: boolean;
}

/**
 * `Going[]`, over `activities a`. No block hides a guest from the host, who answers for who comes
 * and may need to remove them.
 */
export const peopleGoing = (viewer: UserRef) => sql`(
  select coalesce(json_agg(json_build_object(
    'person', ${personJson('u')},
    'isPrivate', u.private_guest,
    'isVisible', p.role = 'host' or (a.host_id = ${viewer} and u.status = 'active')
      or ${participantVisible('p', 'u', viewer)},
    'isBlocked', u.status = 'active' and ${blockedFirst(viewer, sql`u.id`)}) order by p.turn), '[]')
  from participations p join users u on u.id = p.user_id
  where p.activity_id = a.id and p.state = 'joined')`;

/** To someone whom a restriction bars, the list would say what each guest is. */
export function guestListFor(row: CardRow & { going: Going[] }, traits: Traits, now: Date) {
  const { fields, viewerState } = row;
  const isBarred =
    fields.approval || viewerState === 'removed' || unmetRestriction(fields, traits) !== null;
  const disclosed = row.going.filter(
    ({ person, isPrivate }) =>
      viewerState === 'joined' || person.id === fields.hostId || !(isBarred || isPrivate),
  );
  return {
    participants: disclosed
      .filter(({ isVisible }) => isVisible)
      .map(({ person }) => toPublicUser(person, now)),
    blockedPersonGoing: disclosed.some(({ isBlocked }) => isBlocked),
  };
}

export interface Waiting {
  people: PersonRow[];
  offeredAt: string | null;
}

/** `Waiting` for the host and null for anyone else, over `activities a`. */
export const waitingForHost = (viewer: UserRef) => sql`case when a.host_id = ${viewer} then (
  select json_build_object(
    'people', coalesce(json_agg(${personJson('u')} order by p.turn), '[]'),
    'offeredAt', max((select max(created_at) from notifications
      where a.joined_count < a.spots and not a.approval
        and user_id = u.id and activity_id = a.id and type = 'spotOpen')))
  from participations p join users u on u.id = p.user_id
  where p.activity_id = a.id and p.state = 'waiting' and ${personVisible('u', viewer)}) end`;

export const waitlistFor = ({ people, offeredAt }: Waiting, now: Date) => ({
  waiting: people.map((person) => toPublicUser(person, now)),
  ...(offeredAt && { spotOfferedAt: new Date(offeredAt).toISOString() }),
});
