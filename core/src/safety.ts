// Words and rules that protect people, where the app and the server both need them.
import { foldForSearch } from './text';

/** What is shown where an account has no name to show. */
export const STAND_IN_NAMES = {
  deleted: 'Deleted account',
  unavailable: 'Unavailable account',
  new: 'New account',
} as const;

const lettersOf = (name: string) => foldForSearch(name).replace(/[^a-z]/g, '');

/** Under such a name, however it is spaced or decorated, a person would seem to be gone. */
export const isStandInName = (name: string) =>
  Object.values(STAND_IN_NAMES).some((standIn) => lettersOf(standIn) === lettersOf(name));

/** Follows whatever tells a person of a moderator's decision against them. */
export const howToAppeal = (contactEmail?: string) =>
  `If you think this is a mistake, write to ${contactEmail ?? 'whoever runs this service'}.`;
