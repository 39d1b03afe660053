// Publishing an activity, and a host's changes to it.
import {
  changedFields,
  editBetween,
  type ActivityDetail,
  type ActivityEdit,
  type ActivityFields,
  type PublicUser,
} from '@nearby/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { read } from '@/api/client';
import { hasCode, unlessGone } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { defineWrite } from '@/api/write';
import { storeActivity } from './activities';
import { activityKeys } from './activityKeys';
import { activityWrite } from './activityWrite';

const holds = (activity: ActivityDetail, edit: ActivityEdit) =>
  changedFields(activity, edit).length === 0;

export const editActivity = activityWrite<{ id: string; edit: ActivityEdit }>({
  name: 'editActivity',
  send: ({ id, edit }, call) => call('PATCH /activities/:id', { params: { id }, body: edit }),
  isDone: (activity, { edit }) => holds(activity, edit),
});

export const cancelActivity = activityWrite<{ id: string }>({
  name: 'cancelActivity',
  send: ({ id }, call) => call('POST /activities/:id/cancel', { params: { id }, body: {} }),
  isDone: ({ status }) => status === 'cancelled',
});

export const removeGuest = activityWrite<{ id: string; guest: PublicUser }>({
  name: 'removeGuest',
  subject: ({ id, guest }) => `${id}/${guest.id}`,
  send: ({ id, guest }, call) =>
    call('DELETE /activities/:id/participants/:userId', { params: { id, userId: guest.id } }),
  isDone: ({ participants }, { guest }) => !participants.some(({ id }) => id === guest.id),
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
        return editActivity.send({ id: first.id, edit: editBetween(first, fields) }, call);
      }
    },
    async findOut({ fields, key }) {
      const activity = await unlessGone(publishedUnder(key));
      return activity !== null && holds(activity, fields) && activity;
    },
    store: storePublished,
  },
);
