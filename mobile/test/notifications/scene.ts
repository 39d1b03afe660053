// A guest with a plan, and what their phone holds.
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { socket } from '@/api/socket';
import { notificationCentre } from '../support/fakes/notifications';
import { renderApp } from '../support/renderApp';
import { join, newPerson, publish, type Person } from '../support/server';

/** The day after tomorrow at that hour in Reykjavik, which keeps UTC all year. */
export const at = (hour: number) =>
  `${new Date(Date.now() + 48 * 3_600_000).toISOString().slice(0, 10)}T${hour}:00:00.000Z`;

const REYKJAVIK = { lat: 64.1466, lon: -21.9426 };

export async function hike({ joined = true, startAt = at(18) } = {}) {
  const [host, guest] = [await newPerson(), await newPerson({ displayName: 'Tom' })];
  const activity = await publish(host, { startAt, ...REYKJAVIK });
  if (joined) await join(guest, activity);
  const path = `/activities/${activity.id}`;
  return {
    host,
    guest,
    id: activity.id,
    moveTo: (hour: number) =>
      host.call('PATCH', path, { startAt: `${startAt.slice(0, 11)}${hour}:00:00.000Z` }),
    cancel: () => host.call('POST', `${path}/cancel`),
    remove: () => host.call('DELETE', `${path}/participants/${guest.id}`),
  };
}

/** Resolves once the app is connected and has read the inbox. */
export async function openApp(path: string, as: Person) {
  const app = renderApp(path, { as });
  await waitFor(() => {
    expect(socket.connected).toBe(true);
    expect(queryClient.getQueryData(['inbox'])).toBeDefined();
    expect(queryClient.isFetching()).toBe(0);
  });
  return app;
}

export const pending = () => [...notificationCentre.pending.values()];

export const reminderTimes = () =>
  pending().map(({ trigger }) => new Date(trigger.date!).toISOString().slice(11, 16));

export const expectReminders = (times: string[]) =>
  waitFor(() => expect(reminderTimes()).toEqual(times));

export const shownBodies = () => notificationCentre.shown.map(({ content }) => content.body);

// A query by name would also match the tab's text, which reads "Inbox" whatever its badge.
export const inboxTab = (unread: number) =>
  waitFor(() => {
    const tab = screen.getByRole('tab', { name: 'Inbox' });
    expect(tab).toHaveAccessibleName(unread ? `Inbox, ${unread} unread` : 'Inbox');
    return tab;
  });
