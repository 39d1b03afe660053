// Who an activity is open to, and how to say so.
import { languageName } from './languages';
import { listInWords } from './text';
import {
  AGE_GROUP_LABELS,
  RESTRICTABLE_GENDER_LABELS,
  type AgeGroup,
  type Gender,
  type RestrictableGender,
} from './vocabulary';

/** An empty list restricts nobody. */
export interface Restrictions {
  ageGroups: readonly AgeGroup[];
  genders: readonly RestrictableGender[];
  languages: readonly string[];
}

export interface Traits {
  ageGroup: AgeGroup;
  gender: Gender;
  languages: readonly string[];
}

export type RestrictionKind = keyof Restrictions;

const admits = (allowed: readonly string[], own: readonly string[]) =>
  allowed.length === 0 || own.some((value) => allowed.includes(value));

export function unmetRestriction(limits: Restrictions, person: Traits): RestrictionKind | null {
  if (!admits(limits.ageGroups, [person.ageGroup])) return 'ageGroups';
  if (!admits(limits.genders, [person.gender])) return 'genders';
  return admits(limits.languages, person.languages) ? null : 'languages';
}

function allowedInWords({ ageGroups, genders, languages }: Restrictions) {
  const ages = ageGroups.map((group) => AGE_GROUP_LABELS[group]);
  const people = genders.map((gender) => RESTRICTABLE_GENDER_LABELS[gender]);
  return {
    ageGroups: listInWords(ages, 'or'),
    genders: listInWords(people, 'and'),
    languages: listInWords(languages.map(languageName), 'or'),
  };
}

/** "people aged 18–24", "women", "Spanish speakers". */
export function restrictionPhrase(limits: Restrictions, kind: RestrictionKind) {
  const allowed = allowedInWords(limits)[kind];
  if (kind === 'ageGroups') return `people aged ${allowed}`;
  return kind === 'languages' ? `${allowed} speakers` : allowed;
}

/** "Open to women aged 25–34 who speak Spanish or French." */
export function describeRestrictions(limits: Restrictions) {
  const { ageGroups, genders, languages } = allowedInWords(limits);
  if (!ageGroups && !genders && !languages) return 'Open to everyone.';
  const aged = ageGroups && ` aged ${ageGroups}`;
  const speaking = languages && ` who speak ${languages}`;
  return `Open to ${genders || 'people'}${aged}${speaking}.`;
}
