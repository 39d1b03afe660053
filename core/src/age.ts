// Ages from calendar dates ("YYYY-MM-DD"). A birth date is never an instant.
import { LIMITS } from './limits';
import type { AgeGroup } from './vocabulary';

export const utcDate = (instant: Date) => instant.toISOString().slice(0, 10);

/** Someone born on 29 February turns a year older on 1 March in common years. */
export function ageOn(birthDate: string, today: string) {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function ageGroupOn(birthDate: string, today: string): AgeGroup {
  const age = ageOn(birthDate, today);
  if (age < 25) return '18-24';
  if (age < 35) return '25-34';
  if (age < 45) return '35-44';
  return age < 55 ? '45-54' : '55+';
}

/** Why this birth date cannot be saved, or null. */
export function birthDateProblem(birthDate: string, today: string) {
  const age = ageOn(birthDate, today);
  if (age < 0) return 'That birth date is in the future.';
  if (age < LIMITS.adultAge) return `You must be ${LIMITS.adultAge} or over to use Nearby.`;
  if (age > LIMITS.oldestAge) return 'Check the year of your birth date.';
  return null;
}
