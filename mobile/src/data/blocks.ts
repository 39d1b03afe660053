// The people whom the person has blocked. A block, or its end, shows at once on every screen.
import { LIMITS, type Activity, type BlockedPerson } from '@nearby/core';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { read } from '@/api/client';
import { byCursor, everyPage, itemsOf, withItems } from '@/api/paging';
import { queryClient, readAgain } from '@/api/queryClient';
import { defineWrite } from '@/api/write';
import { activityQuery, cachedDetails, forgetActivities } from './activities';
import { activityKeys } from './activityKeys';
import { alertsQuery } from './alerts';
import { inboxQuery } from './inbox';
import { reloadThreads } from './messages';
import { hideProfile, reloadProfile } from './people';

const readPage = (cursor?: string, signal?: AbortSignal) =>
  read('GET /blocks', { query: { cursor, limit: LIMITS.page.max }, signal });

const blockedQuery = infiniteQueryOptions({
  queryKey: ['blocks'],
  queryFn: ({ pageParam, signal }) => readPage(pageParam ?? undefined, signal),
  ...byCursor,
});

export const BLOCKED_KEY = blockedQuery.queryKey;

/** The latest first. */
export const useBlockedPeople = () =>
  useInfiniteQuery({ ...blockedQuery, select: itemsOf<BlockedPerson> });

/** The person, if they are among the blocks that have loaded. */
export const useBlocked = (userId: string) =>
  useBlockedPeople().data?.find(({ id }) => id === userId);

const isBlocked = async (person: BlockedPerson) =>
  (await everyPage(readPage)).some(({ id }) => id === person.id);

/** The inbox and the alerts name people too. */
function reloadLists() {
  for (const queryKey of [BLOCKED_KEY, activityKeys.all, inboxQuery.queryKey, alertsQuery.queryKey])
    void readAgain({ queryKey });
  reloadThreads();
}

function listAsBlocked(person: BlockedPerson, blocked: boolean) {
  const change = (people: BlockedPerson[], pageIndex: number) => {
    const others = people.filter(({ id }) => id !== person.id);
    return blocked && pageIndex === 0 ? [person, ...others] : others;
  };
  queryClient.setQueryData(BLOCKED_KEY, (list) => list && withItems(list, change));
}

/** An activity that both have joined stays as it is. */
const isApart = ({ viewer }: Activity) => viewer.state !== 'joined';

function hideAsGuest(userId: string) {
  for (const detail of cachedDetails().filter(isApart)) {
    const participants = detail.participants.filter(({ id }) => id !== userId);
    if (participants.length === detail.participants.length) continue;
    queryClient.setQueryData(activityQuery(detail.id).queryKey, {
      ...detail,
      participants,
      blockedPersonGoing: true,
    });
  }
}

export const block = defineWrite<BlockedPerson, null>({
  name: 'block',
  subject: ({ id }) => id,
  send: ({ id }, call) => call('POST /blocks', { body: { userId: id } }),
  findOut: async (person) => (await isBlocked(person)) && null,
  store(_, person) {
    reloadLists();
    listAsBlocked(person, true);
    hideProfile(person.id);
    forgetActivities((activity) => activity.hostId === person.id && isApart(activity));
    hideAsGuest(person.id);
  },
  reload: reloadLists,
});

export const unblock = defineWrite<BlockedPerson, null>({
  name: 'unblock',
  subject: ({ id }) => id,
  send: ({ id }, call) => call('DELETE /blocks/:userId', { params: { userId: id } }),
  findOut: async (person) => !(await isBlocked(person)) && null,
  // Only the server knows what comes back: the other person may have a block of their own.
  store(_, person) {
    reloadLists();
    listAsBlocked(person, false);
    reloadProfile(person.id);
  },
  reload: reloadLists,
});
