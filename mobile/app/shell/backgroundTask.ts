// What a closed app does when the system wakes it: news, reminders and calendar entries.
import { AT_ONCE, queryClient } from '@/api/queryClient';
import { config } from '@/config';
import { restoreSession } from '@/data/account';
import { deviceQuery } from '@/data/devices';
import { inboxQuery } from '@/data/inbox';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { queriesSaved } from '@/data/savedQueries';
import { defineBackgroundSync, stopBackgroundSync } from '@/device/backgroundSync';
import { syncCalendar } from '@/features/calendar/syncCalendar';
import { presentMissed } from '@/features/notifications/presentNews';
import { syncReminders } from '@/features/notifications/reminders/syncReminders';
import { onSignOut } from '@/store/accountStorage';
import { useSession } from '@/store/session';

/** The system may have changed the token, or the server may have stopped pushing. */
async function checkPushes() {
  if (!config.remotePush) return;
  await queryClient.cancelQueries(deviceQuery);
  await queryClient.prefetchQuery({ ...deviceQuery, ...AT_ONCE });
}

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

defineBackgroundSync(async (cause) => {
  await restoreSession();
  const { me } = useSession.getState();
  if (!me || me.isNew) return;
  const jobs = [cause === 'push' ? syncNews() : checkPushes().then(syncNews), syncPlans()];
  await Promise.allSettled(jobs);
  // Otherwise an offline start would put the reminders back to the older saved list.
  await queriesSaved();
  await Promise.all(jobs);
});

onSignOut(stopBackgroundSync);
