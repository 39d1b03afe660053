// What unsent choices come to, on top of what the server already holds.
import {
  TRUST,
  type Mark,
  type Rating,
  type ReviewBatch,
  type Reviewee,
  type ReviewSheet,
} from '@nearby/core';

/** With neither stars nor a mark, the person is skipped. */
export interface Choice extends Rating {
  mark: Mark | null;
}

export interface Draft {
  went?: boolean;
  /** Given to those in `met` who have no answer of their own. */
  groupStars: number;
  met: string[];
  people: Record<string, Partial<Choice>>;
}

export const NO_CHOICES: Draft = { groupStars: 0, met: [], people: {} };

function ownChoice({ people }: Draft, person: Reviewee): Choice {
  const { stars = 0, tags = [], mark = person.mark } = people[person.id] ?? {};
  return { stars, tags, mark: stars > 0 ? null : mark };
}

export function hasOwnAnswer(draft: Draft, person: Reviewee) {
  const { stars, mark } = ownChoice(draft, person);
  return stars > 0 || mark !== null;
}

export const isInGroup = (draft: Draft, person: Reviewee) =>
  draft.met.includes(person.id) && !hasOwnAnswer(draft, person);

export const choiceFor = (draft: Draft, person: Reviewee): Choice => ({
  ...ownChoice(draft, person),
  ...(isInGroup(draft, person) && { stars: draft.groupStars }),
});

/** Any change of a person's stars, to none too, takes them out of the group. */
export const withChoice = (draft: Draft, personId: string, choice: Partial<Choice>): Draft => ({
  ...draft,
  met: 'stars' in choice ? draft.met.filter((id) => id !== personId) : draft.met,
  people: { ...draft.people, [personId]: { ...draft.people[personId], ...choice } },
});

/** What a submit would send. Choices that the screen hides stay out of it. */
export function batchOf(draft: Draft, sheet: ReviewSheet) {
  const gaveStars = sheet.items.some(({ reviewed }) => reviewed);
  const went = gaveStars || (draft.went ?? sheet.went ?? true);
  const open = went && !sheet.pausedUntil ? sheet.items.filter(({ reviewed }) => !reviewed) : [];
  const batch: Required<ReviewBatch> = { reviews: [], absent: [], notMet: [], went, done: true };

  for (const person of open) {
    const { stars, tags, mark } = choiceFor(draft, person);
    if (stars > 0) {
      const praise = stars >= TRUST.tagsFromStars ? tags : [];
      batch.reviews.push({ revieweeId: person.id, stars, tags: praise });
    } else if (mark !== person.mark) {
      // A saved mark is taken back with the one that counts against nobody.
      batch[mark ?? 'notMet'].push(person.id);
    }
  }
  return batch;
}
