// The one place that schedules and cancels reminders.
import { queryClient } from '@/api/queryClient';
import { currentReader } from '@/device/clock';
import { scheduleBanner, scheduledBanners, unscheduleBanner } from '@/device/notifications';
import { upcomingActivitiesQuery } from '@/features/myActivities/useUpcomingActivities';
import { inTurn } from '@/features/notifications/inTurn';
import { createAccountStore, hydrated, onSignOut } from '@/store/accountStorage';
import { readLocalSettings } from '@/store/localSettings';
import { useSession } from '@/store/session';
import { planReminders, type Reminder } from './reminderPlan';

/** iOS refuses a time that has passed by the moment it is handed over. */
const MARGIN_MS = 2000;

const usePlan = createAccountStore('reminders', () => ({ reminders: [] as Reminder[] }));

/** Undefined while the activities are unknown, which is not the same as having none. */
async function wantedReminders(now: number) {
  const [settings, earlier] = await Promise.all([readLocalSettings(), hydrated(usePlan)]);
  if (!useSession.getState().token || !settings.notify.reminders) return [];
  const activities = queryClient.getQueryData(upcomingActivitiesQuery.queryKey);
  return (
    activities &&
    planReminders(activities, {
      leadMin: settings.reminderLeadMin,
      reader: { ...currentReader(), now },
      earlier: earlier.reminders,
    })
  );
}

/** Makes the device's scheduled reminders match the upcoming activities in the query cache. */
export const syncReminders = () =>
  inTurn(async () => {
    const now = Date.now() + MARGIN_MS;
    const reminders = await wantedReminders(now);
    if (!reminders) return;

    const pending = await scheduledBanners();
    for (const { id } of pending) {
      if (!reminders.some((reminder) => reminder.id === id)) await unscheduleBanner(id);
    }
    // One that is due is left alone: it has been shown, or Android is late with it.
    for (const reminder of reminders.filter(({ at }) => at > now)) {
      const set = pending.find(({ id }) => id === reminder.id);
      if (set?.title !== reminder.title || set.body !== reminder.body) {
        await scheduleBanner(reminder, reminder.at);
      }
    }
    await usePlan.setState({ reminders });
  });

onSignOut(syncReminders);
