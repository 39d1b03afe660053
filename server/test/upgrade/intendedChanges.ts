// Every way in which released data is meant to differ today. Any other difference fails the test.
// A new table, column or field of an answer needs no entry. history.ts says who is who.
import type { Answers } from './answers';
import type { Row, Tables } from './rows';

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
      why: 'Imported places are indexed under other terms, and their answers show that they are found',
      rows: ({ places = [] }) => places.forEach((place) => delete place.terms),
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
    {
      why: 'Only the latest review of a pair counts, but both that Hana has from a deleted account.',
      rows({ users, reviews = [] }) {
        change(
          users,
          { id: '<hana>' },
          {
            trust_score: '54',
            rating_avg: '3.75',
            rating_count: '4',
            positive_count: '3',
            tag_counts:
              '{"fun": 1, "helpful": 1, "friendly": 2, "respectful": 1, "trustworthy": 1}',
          },
        );
        change(users, { id: '<ben>' }, { rating_avg: '5', rating_count: '1' });
        for (const row of reviews) {
          const isReplaced =
            row.activity_id === '<picnic>' && /ben|hana/.test(`${row.reviewer_id}`);
          row.counts_for = isReplaced ? null : row.reviewee_id!;
        }
      },
      answers(answers) {
        const tagCounts = { friendly: 2, punctual: 0, fun: 1 };
        const totals = { trustScore: 54, ratingAvg: 3.75, ratingCount: 4, positiveCount: 3 };
        change(answers, { id: '<hana>' }, { ...totals, tagCounts });
        change(answers, { id: '<ben>' }, { ratingAvg: 5, ratingCount: 1 });
        const starCounts = { 1: 0, 2: 1, 3: 0, 4: 2, 5: 1 };
        Object.assign(answers['hana /me'], { starCounts, reviewedActivityCount: 3 });
      },
    },
    {
      why: 'Nobody attends alone, and windows that are still open are settled when they close.',
      rows({ users, activities = [], completions = [] }) {
        change(users, { id: '<omar>' }, { activities_attended: '2', activities_hosted: '0' });
        for (const row of activities) row.moved_at = row.id === '<edited>' ? row.updated_at! : null;
        const closing: Row = {
          '<quiz>': '2027-01-29 18:00:03.123+00',
          '<hiddenAfterwards>': '2027-01-29 18:00:04.123+00',
        };
        for (const row of completions) row.settle_at = closing[row.activity_id!] ?? null;
      },
      answers(answers) {
        // His profile also counts the activity that the sweep has yet to reach.
        for (const unswept of [0, 1]) {
          const counts = { activitiesAttended: 2 + unswept, activitiesHosted: unswept };
          change(answers, { id: '<omar>', activitiesAttended: 3 + unswept }, counts);
        }
        change(
          answers,
          { type: 'reviewPrompt' },
          { message: 'How was it? Review the people you met.' },
        );
      },
    },
  ],
};
