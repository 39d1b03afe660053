// Who an activity is open to, and how to say so.
import { languageName } from './languages';
import { listInWords } from './text';
import {
  AGE_GROUP_LABELS,
  AGE_GROUPS,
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

/** Neighbouring groups as one: "18–44", "45+". */
function ageSpans(chosen: readonly AgeGroup[]) {
  const isChosen = AGE_GROUPS.map((group) => chosen.includes(group));
  const firsts = AGE_GROUPS.filter((_, at) => isChosen[at] && !isChosen[at - 1]);
  const lasts = AGE_GROUPS.filter((_, at) => isChosen[at] && !isChosen[at + 1]);
  return lasts.map((last, at) => `${firsts[at]?.slice(0, 2)}${AGE_GROUP_LABELS[last].slice(2)}`);
}

const MOST_NAMED_LANGUAGES = 3;

function languagesLabel(limits: Restrictions) {
  const { languages } = limits;
  if (languages.length <= MOST_NAMED_LANGUAGES)
    return `${restrictionPhrase(limits, 'languages')} only`;
  const named = languages.slice(0, MOST_NAMED_LANGUAGES - 1).map(languageName);
  return `Speakers of ${named.join(', ')} or ${languages.length - named.length} other languages`;
}

/** Each restriction that is set, short enough for a tag: "Women only", "Ages 18–34". */
export function restrictionLabels(limits: Restrictions) {
  const people = restrictionPhrase(limits, 'genders');
  const labels: { kind: RestrictionKind; label: string }[] = [
    { kind: 'genders', label: `${people.charAt(0).toUpperCase()}${people.slice(1)} only` },
    { kind: 'ageGroups', label: `Ages ${listInWords(ageSpans(limits.ageGroups), 'or')}` },
    { kind: 'languages', label: languagesLabel(limits) },
  ];
  return labels.filter(({ kind }) => limits[kind].length > 0);
}
