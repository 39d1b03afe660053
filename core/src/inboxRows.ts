// The inbox as it is shown: a run of joins to one activity is one row.
import type { Notification } from './contract/notifications';
import type { NamedPerson } from './contract/people';
import { countOf, isolated } from './text';

/** Its newest entry, speaking for all of them. */
export interface InboxRow extends Notification {
  unreadIds: string[];
  /** Of those who joined, the ones whom the reader may see. */
  guests: NamedPerson[];
}

/** The dates of a series share a title, so news of one says which. */
export const onDay = (day: string | undefined, message: string) =>
  day ? `${day} · ${message}` : message;

type Run = [Notification, ...Notification[]];

const continues = ([first]: Run, entry: Notification) =>
  first.type === 'joined' && entry.type === 'joined' && first.activityId === entry.activityId;

function joinsInWords([first, second]: NamedPerson[], count: number) {
  if (!first) return `${count} people joined.`;
  const rest = second && count === 2 ? isolated(second.displayName) : countOf(count - 1, 'other');
  return `${isolated(first.displayName)} and ${rest} joined.`;
}

function toRow(run: Run): InboxRow {
  const [newest] = run;
  const onePerGuest = [...new Map(run.map(({ id, guest }) => [guest?.id ?? id, guest])).values()];
  const guests = onePerGuest.filter((guest) => guest !== undefined);
  const unreadIds = run.filter(({ read }) => !read).map(({ id }) => id);
  const message =
    onePerGuest.length > 1
      ? onDay(newest.day, joinsInWords(guests, onePerGuest.length))
      : newest.message;
  return { ...newest, message, guests, unreadIds, read: unreadIds.length === 0 };
}

export function foldInbox(entries: readonly Notification[]) {
  const runs: Run[] = [];
  for (const entry of entries) {
    const run = runs.at(-1);
    if (run && continues(run, entry)) run.push(entry);
    else runs.push([entry]);
  }
  return runs.map(toRow);
}
