// Shows each inbox entry as a notification once, whichever way and however often it arrives.
import { TOPIC_OF, type Notification } from '@nearby/core';
import { INBOX_PAGE_SIZE } from '@/data/inbox';
import { dismissBanners, showBanner, withdrawBanner } from '@/device/notifications';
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
  ids: [] as string[],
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

async function present(entry: Notification) {
  const { id, type, activityId, activityTitle: title, message: body } = entry;
  const [{ ids }, { notify }] = await Promise.all([hydrated(useSeen), readLocalSettings()]);
  if (ids.includes(id) || entry.userId !== useSession.getState().me?.id) return;
  const isInSight = type === 'message' && useThreadInSight.getState().activityId === activityId;
  if (!entry.read && !isInSight && notify[TOPIC_OF[type]]) {
    if (type === 'message') await makeRoomFor(entry);
    await showBanner({ id, type, activityId, title, body });
  }
  await remember([id]);
}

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
