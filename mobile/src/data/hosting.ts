// Publishing an activity, and a host's changes to it.
import {
  changedFields,
  editBetween,
  type ActivityDetail,
  type ActivityEdit,
  type ActivityFields,
  type PublicUser,
  type Scope,
} from '@nearby/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { read } from '@/api/client';
import { hasCode, unlessGone } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { defineWrite } from '@/api/write';
import { readActivity, refreshActivity, storeActivity } from './activities';
import { activityKeys } from './activityKeys';
import { activityWrite } from './activityWrite';

const holds = (activity: ActivityDetail, edit: ActivityEdit) =>
  changedFields(activity, edit).length === 0;

export const editActivity = activityWrite<{ id: string; edit: ActivityEdit; scope?: Scope }>({
  name: 'editActivity',
  send: ({ id, edit, scope }, call) =>
    call('PATCH /activities/:id', { params: { id }, query: { scope }, body: edit }),
  isDone: (activity, { edit }) => holds(activity, edit),
});

export const cancelActivity = activityWrite<{ id: string; reason?: string; scope?: Scope }>({
  name: 'cancelActivity',
  send: ({ id, reason, scope }, call) =>
    call('POST /activities/:id/cancel', { params: { id }, query: { scope }, body: { reason } }),
  isDone: ({ status, repeat }, { scope }) => status === 'cancelled' && !(scope && repeat),
});

type GuestOf = { id: string; guest: PublicUser };

const guestOf = ({ id, guest }: GuestOf) => `${id}/${guest.id}`;

export const letIn = activityWrite<GuestOf>({
  name: 'letIn',
  subject: guestOf,
  send: ({ id, guest }, call) =>
    call('POST /activities/:id/participants/:userId', { params: { id, userId: guest.id } }),
  isDone: ({ participants }, { guest }) => participants.some(({ id }) => id === guest.id),
});

export const removeGuest = activityWrite<GuestOf>({
  name: 'removeGuest',
  subject: guestOf,
  send: ({ id, guest }, call) =>
    call('DELETE /activities/:id/participants/:userId', { params: { id, userId: guest.id } }),
  isDone: ({ participants, waiting = [] }, { guest }) =>
    ![...participants, ...waiting].some(({ id }) => id === guest.id),
});

export const tellLastGroup = defineWrite<{ id: string; pastId: string }, ActivityDetail>({
  name: 'tellLastGroup',
  send: ({ id, pastId }, call) =>
    call('POST /activities/:id/invitations', { params: { id }, body: { pastId } }),
  findOut: async ({ id, pastId }) => (await readActivity(pastId)).guestsInvited && readActivity(id),
  store: (_, { pastId }) => void refreshActivity(pastId),
});

const publishedUnder = (key: string) => read('GET /me/published', { query: { key } });

/** Only the server knows which lists a new activity belongs in. */
function storePublished(activity: ActivityDetail) {
  storeActivity(activity);
  void queryClient.invalidateQueries({ queryKey: activityKeys.all });
}

async function findPublished(key: string) {
  const activity = await unlessGone(publishedUnder(key));
  if (activity) storePublished(activity);
  return activity;
}

/** What became of a Publish: the activity, or null if it never arrived. */
export const publishedQuery = (key: string | null) =>
  queryOptions({
    queryKey: ['published', key],
    queryFn: key === null ? skipToken : () => findPublished(key),
    staleTime: 0,
    gcTime: 0,
  });

export const publishActivity = defineWrite<{ fields: ActivityFields; key: string }, ActivityDetail>(
  {
    name: 'publishActivity',
    async send({ fields, key }, call) {
      try {
        return await call('POST /activities', {
          body: fields,
          headers: { 'idempotency-key': key },
        });
      } catch (error) {
        if (!hasCode(error, 'already_published')) throw error;
        // An earlier Publish arrived though its answer was lost, and the draft has changed since.
        const first = await publishedUnder(key);
        const edit = editBetween(first, fields);
        return editActivity.send({ id: first.id, edit, scope: 'following' }, call);
      }
    },
    async findOut({ fields, key }) {
      const activity = await unlessGone(publishedUnder(key));
      return activity !== null && holds(activity, fields) && activity;
    },
    store: storePublished,
  },
);
