// The link to an activity's share page, which needs no account.
import { queryClient } from '@/api/queryClient';
import { config } from '@/config';
import { metaQuery } from './meta';

/** Never waits: a browser shares only straight from a tap. The app's own server has the page too. */
export function activityLink(id: string) {
  const base = queryClient.getQueryData(metaQuery.queryKey)?.publicUrl ?? config.serverUrl;
  return `${base}/a/${id}`;
}
