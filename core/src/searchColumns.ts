// What the server stores of an activity to search it by, and what a search looks for there.
import type { Restrictions } from './restrictions';
import { soleGender, timeOfDayAt } from './searchFilters';
import { searchPhrases, searchText, type Worded } from './searchWords';
import type { Gender } from './vocabulary';
import { dateIn, type Instant } from './zonedTime';

/** With its public place. */
export interface Searchable extends Worded, Pick<Restrictions, 'genders'> {
  startAt: Instant;
  timezone: string;
}

/** Kept among the words, in a form that nobody can type, so that their index finds it too. */
const genderPhrase = (gender?: Gender) => (gender ? [` =${gender}`] : []);

/** A change in what this yields needs a migration that fills the columns again. */
export const searchColumns = (activity: Searchable) => ({
  words: [searchText(activity), ...genderPhrase(soleGender(activity))].join(''),
  startDate: dateIn(activity.startAt, activity.timezone),
  timeOfDay: timeOfDayAt(activity.startAt, activity.timezone),
});

/** What `words` must contain. */
export const phrasesFor = (search: { q?: string; ownGender: boolean }, own: Gender) => [
  ...searchPhrases(search.q),
  ...genderPhrase(search.ownGender ? own : undefined),
];

/** For SQL's LIKE. No punctuation that was typed reaches a phrase, so nothing needs escaping. */
export const likePatterns = (phrases: readonly string[]) => phrases.map((phrase) => `%${phrase}%`);
