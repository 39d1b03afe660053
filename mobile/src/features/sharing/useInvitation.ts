// What is sent to a friend: no more than the share page shows, so no exact place.
import { formatFixedStart, type Activity } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { activityLink } from '@/data/activityLink';
import { metaQuery } from '@/data/meta';

export function useInvitation({ id, title, startAt, timezone }: Activity) {
  useQuery(metaQuery);
  return () => ({
    title,
    text: `${title}\n${formatFixedStart(startAt, timezone)}`,
    url: activityLink(id),
  });
}
