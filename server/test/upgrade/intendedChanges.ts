// Every way in which released data is meant to differ today. Any other difference fails the test.
// A new table, column or field of an answer needs no entry. history.ts says who is who.
import type { Answers } from './answers';
import type { Tables } from './rows';

interface Change {
  why: string;
  /** Edits the release's rows into what the migrations should make of them. */
  rows?(tables: Tables): void;
  /** Edits the release's answers into today's. */
  answers?(answers: Answers): void;
}

/**
 * In every object inside `root` that matches `where`, sets those of `values` that it has:
 * `change(answers, { id: '<hana>' }, { trustScore: 54 })`, `change(tables.users, ...)`.
 */
export function change(root: unknown, where: object, values: object) {
  if (typeof root !== 'object' || root === null) return;
  const item = root as Record<string, unknown>;
  for (const inner of Object.values(item)) change(inner, where, values);
  if (Object.entries(where).some(([key, value]) => item[key] !== value)) return;
  for (const [key, value] of Object.entries(values)) if (key in item) item[key] = value;
}

/** By the release that made the data, in the order in which they apply. */
export const INTENDED_CHANGES: Record<string, Change[]> = {
  '0.1.0': [
    {
      why: 'A dismissal can be undone',
      rows: (tables) =>
        change(tables.moderation_actions, { action: 'dismiss' }, { in_force: 'true' }),
      answers: (answers) => change(answers, { action: 'dismiss' }, { canUndo: true }),
    },
    {
      why: 'A hidden title leaves the inboxes',
      answers(answers) {
        for (const activityId of ['<hidden>', '<hiddenAfterwards>']) {
          change(answers, { activityId }, { activityTitle: 'Outdoors & hiking' });
        }
      },
    },
    {
      why: 'A block of a deleted account still holds, so it stays listed',
      answers: (answers) =>
        answers['zoe /blocks'].items.unshift({
          id: '<deletedBlocked>',
          displayName: 'Unavailable account',
        }),
    },
    {
      why: 'Whoever has blocked someone is a private guest',
      rows({ users = [] }) {
        for (const user of users)
          user.private_guest = String(user.id === '<zoe>' || user.id === '<rita>');
      },
    },
  ],
};
