// Shows each inbox entry as a notification once, whichever way and however often it arrives.
import { TOPIC_OF, type Notification } from '@nearby/core';
import { getsPushes } from '@/data/devices';
import { INBOX_PAGE_SIZE } from '@/data/inbox';
import { dismissBanners, showBanner, withdrawBanner } from '@/device/notifications';
import type { Subject } from '@/device/notificationShapes';
import { createAccountStore, onSignOut } from '@/store/accountStorage';
import { readLocalSettings } from '@/store/localSettings';
import { hydrated } from '@/store/savedStore';
import { useSession } from '@/store/session';
import { useThreadInSight } from '@/store/threadInSight';
import { inTurn } from './inTurn';

/** Well over a page, the most that is ever presented. */
const REMEMBERED = 4 * INBOX_PAGE_SIZE;

const useSeen = createAccountStore('seenNews', () => ({
  /** False until this device has read the inbox, whose old entries are not news. */
  caughtUp: false,
  /** Entries that came through the socket or the inbox. */
  ids: [] as string[],
  /** Entries that need no push any more, or no second one. */
  settledIds: [] as string[],
  /** The message that is in the tray, by activity id. */
  shownMessages: {} as Record<string, string | undefined>,
}));

const remember = (ids: string[]) =>
  useSeen.setState((seen) => ({
    ids: [...seen.ids.filter((id) => !ids.includes(id)), ...ids].slice(-REMEMBERED),
  }));

/** A thread has one place in the tray, as it has in the inbox. */
async function makeRoomFor({ id, activityId }: Notification) {
  const { shownMessages } = useSeen.getState();
  const earlier = shownMessages[activityId];
  if (earlier) await withdrawBanner(earlier);
  await useSeen.setState({ shownMessages: { ...shownMessages, [activityId]: id } });
}

const isSettled = (id: string) => useSeen.getState().settledIds.includes(id);

async function isWanted({ id, type, activityId }: Subject) {
  const [{ notify }] = await Promise.all([readLocalSettings(), hydrated(useSeen)]);
  const isInSight = type === 'message' && useThreadInSight.getState().activityId === activityId;
  return !isSettled(id) && !isInSight && notify[TOPIC_OF[type]];
}

const settle = (id: string) =>
  useSeen.setState(({ settledIds }) => ({ settledIds: [...settledIds, id].slice(-REMEMBERED) }));

async function show(entry: Notification) {
  const { id, type, activityId, activityTitle: title, message: body } = entry;
  if (type === 'message') await makeRoomFor(entry);
  await showBanner({ id, type, activityId, title, body });
}

async function present(entry: Notification) {
  const { id } = entry;
  const [{ ids }, wanted, pushed] = await Promise.all([
    hydrated(useSeen),
    isWanted(entry),
    getsPushes(),
  ]);
  if (ids.includes(id) || entry.userId !== useSession.getState().me?.id) return;
  // The system shows pushes without telling the app, so a device that gets them waits for them.
  if (!entry.read && wanted && !pushed) {
    await show(entry);
    settle(id);
  }
  // A message that was read as it came needs no banner once its thread is closed.
  if (!wanted && !isSettled(id)) settle(id);
  await remember([id]);
}

/** Not in turn: the system drops a push that is not decided on within 3 seconds. */
export async function admitPush(subject: Subject) {
  const wanted = (await isWanted(subject)) && !isSettled(subject.id);
  settle(subject.id);
  return wanted;
}

/** Takes the place of a push that has not come, which is then no longer admitted. */
export const presentOverdue = (entry: Notification) =>
  inTurn(async () => {
    if (await admitPush(entry)) await show(entry);
  });

/** For an entry that came through the socket. */
export const presentEntry = (entry: Notification) => inTurn(() => present(entry));

/** For the inbox's first page, newest first. An entry that fails is tried again the next time. */
export const presentMissed = (entries: readonly Notification[]) =>
  inTurn(async () => {
    const oldestFirst = [...entries].reverse();
    if ((await hydrated(useSeen)).caughtUp) {
      for (const entry of oldestFirst) await present(entry);
    }
    if (!useSession.getState().me) return;
    // Afresh each time, or a busy thread would push an old unread entry out, and it would show again.
    remember(oldestFirst.map(({ id }) => id));
    await useSeen.setState({ caughtUp: true });
  });

onSignOut(() => inTurn(dismissBanners));
