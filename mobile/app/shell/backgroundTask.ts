// What a closed app does when the system wakes it: news, reminders and calendar entries.
import { queryClient } from '@/api/queryClient';
import { queriesSaved } from '@/api/savedQueries';
import { defineBackgroundSync, stopBackgroundSync } from '@/device/backgroundSync';
import { syncCalendar } from '@/features/calendar/syncCalendar';
import { inboxQuery } from '@/features/inbox/inboxQuery';
import { upcomingActivitiesQuery } from '@/features/myActivities/useUpcomingActivities';
import { onSignOut } from '@/store/accountStorage';
import { restoreSession, useSession } from '@/store/session';
import { presentMissed } from '@/features/notifications/presentNews';
import { syncReminders } from '@/features/notifications/reminders/syncReminders';

// A query that waits for a connection, or to be retried, would wait until the app is opened.
const AT_ONCE = { staleTime: 0, networkMode: 'always', retry: false } as const;

async function syncNews() {
  await queryClient.cancelQueries(inboxQuery);
  const { pages } = await queryClient.fetchInfiniteQuery({ ...inboxQuery, ...AT_ONCE });
  await presentMissed(pages[0]?.items ?? []);
}

async function syncPlans() {
  await queryClient.cancelQueries(upcomingActivitiesQuery);
  const upcoming = await queryClient.fetchQuery({ ...upcomingActivitiesQuery, ...AT_ONCE });
  // Reminders first: the calendar may wait for the server, and the system ends a slow task.
  await syncReminders().finally(() => syncCalendar(upcoming));
}

defineBackgroundSync(async () => {
  await restoreSession();
  const { me } = useSession.getState();
  if (!me || me.isNew) return;
  const jobs = [syncNews(), syncPlans()];
  await Promise.allSettled(jobs);
  // Otherwise an offline start would put the reminders back to the older saved list.
  await queriesSaved();
  await Promise.all(jobs);
});

onSignOut(stopBackgroundSync);
