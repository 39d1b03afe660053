// What a closed app does when the system wakes it: news, reminders and calendar entries.
import { AT_ONCE, queryClient } from '@/api/queryClient';
import { restoreSession } from '@/data/account';
import { inboxQuery } from '@/data/inbox';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { queriesSaved } from '@/data/savedQueries';
import { defineBackgroundSync, stopBackgroundSync } from '@/device/backgroundSync';
import { syncCalendar } from '@/features/calendar/syncCalendar';
import { presentMissed } from '@/features/notifications/presentNews';
import { syncReminders } from '@/features/notifications/reminders/syncReminders';
import { onSignOut } from '@/store/accountStorage';
import { useSession } from '@/store/session';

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
