// The eight steps, the fields that each one holds, and where Next leads.
import type { DraftProblems, EditableField } from '@nearby/core';

export const STEP_FIELDS = {
  category: ['category'],
  about: ['title', 'description'],
  time: ['startAt', 'durationMin', 'repeat'],
  place: ['lat', 'lon', 'placeName', 'address', 'placeVisibility'],
  spots: ['spots', 'approval'],
  restrictions: ['ageGroups', 'genders', 'languages'],
  photo: ['photoUrl'],
  preview: [],
} as const satisfies Record<string, readonly EditableField[]>;

export type StepName = keyof typeof STEP_FIELDS;

export const STEPS = Object.keys(STEP_FIELDS) as StepName[];

export interface Progress {
  step: StepName;
  /** Where Next leads after a jump away from it. */
  returnTo: StepName | null;
}

export const stepBeside = (step: StepName, by: 1 | -1) => STEPS[STEPS.indexOf(step) + by];

export const problemOn = (step: StepName, problems: DraftProblems) =>
  STEP_FIELDS[step].map((field) => problems[field]).find(Boolean);

/** Earlier steps are checked again too: the place decides what the time means, and time passes. */
export function afterNext({ step, returnTo }: Progress, problems: DraftProblems) {
  const target = returnTo ?? stepBeside(step, 1) ?? step;
  const blocked = [step, ...STEPS.slice(0, STEPS.indexOf(target))].find((other) =>
    problemOn(other, problems),
  );
  const progress: Progress = {
    step: blocked ?? target,
    returnTo: blocked === step ? returnTo : blocked ? target : null,
  };
  return { progress, blocked: blocked !== undefined };
}
