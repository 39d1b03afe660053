// Tells someone that they are in, and of anything that may change their mind.
import { overlaps, type ActivityDetail } from '@nearby/core';
import { queryClient } from '@/api/queryClient';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { toast } from '@/device/toast';
import { currentSignIn } from '@/store/session';

export async function announceJoin(joined: ActivityDetail) {
  // A card cannot say so beforehand, and a private guest shows only now.
  if (joined.blockedPersonGoing) {
    toast.info("You're in, but someone you blocked is going. You can leave until it starts.");
    return;
  }
  const { isOver } = currentSignIn();
  const plans = await queryClient.ensureQueryData(upcomingActivitiesQuery).catch(() => []);
  if (isOver()) return;
  const clash = plans.find(
    (other) =>
      other.id !== joined.id &&
      other.status === 'published' &&
      other.viewer.state === 'joined' &&
      overlaps(other, joined),
  );

  if (clash) toast.info(`You're in, but it overlaps with “${clash.title}”.`);
  else toast.success(`You're in. See you at “${joined.title}”.`);
}
