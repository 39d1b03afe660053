// Shows a block, or its end, at once on every screen, and in what the device has saved.
import type { Activity, ActivityDetail, BlockedPerson } from '@nearby/core';
import { queryClient } from '@/api/queryClient';
import { forgetActivities } from '@/features/activity/activityCache';
import { activityKeys } from '@/features/activity/activityKeys';
import { cachedDetails } from '@/features/activity/cachedLists';
import { inboxQuery } from '@/features/inbox/inboxQuery';
import { hideProfile, reloadProfile } from '@/features/profile/useProfile';
import { listAsBlocked } from './blockedPeople';

/** An activity that both have joined stays as it is. */
const isApart = ({ viewer }: Activity) => viewer.state !== 'joined';

function withoutGuest(detail: ActivityDetail | undefined, userId: string) {
  if (!detail?.participants.some(({ id }) => id === userId)) return undefined;
  const participants = detail.participants.filter(({ id }) => id !== userId);
  return { ...detail, participants, blockedPersonGoing: true };
}

/** The inbox names people too. An answer that is already on its way was made before the change. */
function reloadLists() {
  for (const queryKey of [activityKeys.all, inboxQuery.queryKey]) {
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function showBlock(person: BlockedPerson) {
  listAsBlocked(person, true);
  hideProfile(person.id);
  forgetActivities((activity) => activity.hostId === person.id && isApart(activity));
  for (const { id } of cachedDetails().filter(isApart)) {
    queryClient.setQueryData<ActivityDetail>(activityKeys.detail(id), (detail) =>
      withoutGuest(detail, person.id),
    );
  }
  reloadLists();
}

/** Only the server knows what comes back: the other person may have a block of their own. */
export function showUnblock(person: BlockedPerson) {
  listAsBlocked(person, false);
  reloadProfile(person.id);
  reloadLists();
}
