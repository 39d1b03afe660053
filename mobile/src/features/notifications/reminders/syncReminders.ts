// The one place that schedules and cancels reminders.
import { hasStarted } from '@nearby/core';
import { queryClient } from '@/api/queryClient';
import { upcomingActivitiesQuery } from '@/data/myActivities';
import { currentReader } from '@/device/clock';
import { scheduleBanner, scheduledBanners, withdrawBanner } from '@/device/notifications';
import { createAccountStore, onSignOut } from '@/store/accountStorage';
import { readLocalSettings } from '@/store/localSettings';
import { hydrated } from '@/store/savedStore';
import { useSession } from '@/store/session';
import { inTurn } from '../inTurn';
import { planReminders, type Reminder } from './reminderPlan';

/** iOS refuses a time that has passed by the moment it is handed over. */
const MARGIN_MS = 2000;

const usePlan = createAccountStore('reminders', () => ({ reminders: [] as Reminder[] }));

/** Undefined while the activities are unknown, which is not the same as having none. */
async function wantedReminders(now: number, earlier: readonly Reminder[]) {
  const { notify, reminderLeadMin: leadMin } = await readLocalSettings();
  if (!useSession.getState().token || !notify.reminders) return [];
  const activities = queryClient.getQueryData(upcomingActivitiesQuery.queryKey);
  const reader = { ...currentReader(), now };
  return activities && planReminders(activities, { leadMin, reader, earlier });
}

type Worded = Awaited<ReturnType<typeof scheduledBanners>>[number];

const holds = (list: readonly Worded[], { id, title, body }: Worded) =>
  list.some((other) => other.id === id && other.title === title && other.body === body);

/**
 * Makes the device's reminders match the upcoming activities in the query cache. `afresh` also sets
 * those that it lists as set: Android keeps an alarm inexact once exact ones are allowed, and
 * silently drops it when they are forbidden.
 */
export const syncReminders = ({ afresh = false } = {}) =>
  inTurn(async () => {
    const now = Date.now() + MARGIN_MS;
    const { reminders: earlier } = await hydrated(usePlan);
    const wanted = await wantedReminders(now, earlier);
    if (!wanted) return;

    const pending = await scheduledBanners();
    const inTray = earlier.filter((old) => old.at <= now && !hasStarted(old, now));
    for (const old of [...pending, ...inTray]) {
      if (!holds(wanted, old)) await withdrawBanner(old.id);
    }
    const reminders: Reminder[] = [];
    for (const reminder of wanted) {
      // One that is due is left alone: it has been shown, or Android is late with it.
      const isSet = reminder.at <= now || (!afresh && holds(pending, reminder));
      if (isSet || (await scheduleBanner(reminder, reminder.at))) reminders.push(reminder);
    }
    await usePlan.setState({ reminders });
  });

onSignOut(syncReminders);
